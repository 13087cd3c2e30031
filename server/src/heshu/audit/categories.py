"""The groups of actions by which the log is filtered."""

from enum import StrEnum, auto

from heshu.audit.models import AuditAction


class AuditCategory(StrEnum):
    DIRECTORY = auto()
    AUTH = auto()
    SMS = auto()
    ACCESS = auto()
    EXPORT = auto()
    SYSTEM = auto()


ACTIONS_BY_CATEGORY = {
    AuditCategory.DIRECTORY: [
        AuditAction.PERSON_CREATED,
        AuditAction.PERSON_UPDATED,
        AuditAction.PERSON_DEACTIVATED,
        AuditAction.PERSON_REACTIVATED,
        AuditAction.PEOPLE_REORDERED,
        AuditAction.DEPARTMENT_CREATED,
        AuditAction.DEPARTMENT_UPDATED,
        AuditAction.DEPARTMENT_DELETED,
        AuditAction.DEPARTMENTS_REORDERED,
        AuditAction.ROSTER_IMPORTED,
        AuditAction.HANDOVER_COMPLETED,
    ],
    AuditCategory.AUTH: [
        AuditAction.SIGNED_IN,
        AuditAction.SIGNED_OUT,
        AuditAction.AUTH_SESSIONS_REVOKED,
        AuditAction.SIGN_IN_CODE_ISSUED,
    ],
    AuditCategory.SMS: [
        AuditAction.MEETING_SENT,
        AuditAction.MEETING_RESENT,
        AuditAction.MEETING_AMENDED,
        AuditAction.MEETING_CANCELLED,
        AuditAction.MEETING_INVITEES_ADDED,
        AuditAction.TEST_SMS_SENT,
    ],
    AuditCategory.ACCESS: [
        AuditAction.DOOR_CREATED,
        AuditAction.DOOR_UPDATED,
        AuditAction.READER_KEY_ROTATED,
        AuditAction.ACCESS_GRANTED,
        AuditAction.ACCESS_REVOKED,
    ],
    AuditCategory.EXPORT: [
        AuditAction.DIRECTORY_EXPORTED,
        AuditAction.TALLY_EXPORTED,
        AuditAction.VEHICLE_USAGE_EXPORTED,
        AuditAction.MEAL_COUNTS_EXPORTED,
        AuditAction.ACCESS_EVENTS_EXPORTED,
    ],
    AuditCategory.SYSTEM: [
        AuditAction.SETTINGS_UPDATED,
        AuditAction.DOCUMENT_PURGED,
        AuditAction.ODOMETER_READINGS_CORRECTED,
        AuditAction.MENU_DELETED,
    ],
}
