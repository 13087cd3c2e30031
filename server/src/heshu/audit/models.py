from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from heshu.core.database import Entity


class AuditAction(StrEnum):
    SIGNED_IN = auto()
    SIGNED_OUT = auto()
    AUTH_SESSIONS_REVOKED = auto()
    SIGN_IN_CODE_ISSUED = auto()
    PERSON_CREATED = auto()
    PERSON_UPDATED = auto()
    PERSON_DEACTIVATED = auto()
    PERSON_REACTIVATED = auto()
    PEOPLE_REORDERED = auto()
    DEPARTMENT_CREATED = auto()
    DEPARTMENT_UPDATED = auto()
    DEPARTMENT_DELETED = auto()
    DEPARTMENTS_REORDERED = auto()
    ROSTER_IMPORTED = auto()
    HANDOVER_COMPLETED = auto()
    SETTINGS_UPDATED = auto()
    DOCUMENT_PURGED = auto()
    ODOMETER_READINGS_CORRECTED = auto()
    MENU_DELETED = auto()
    MEETING_SENT = auto()
    MEETING_RESENT = auto()
    MEETING_AMENDED = auto()
    MEETING_CANCELLED = auto()
    MEETING_INVITEES_ADDED = auto()
    TEST_SMS_SENT = auto()
    DOOR_CREATED = auto()
    DOOR_UPDATED = auto()
    READER_KEY_ROTATED = auto()
    ACCESS_GRANTED = auto()
    ACCESS_REVOKED = auto()
    DIRECTORY_EXPORTED = auto()
    TALLY_EXPORTED = auto()
    VEHICLE_USAGE_EXPORTED = auto()
    MEAL_COUNTS_EXPORTED = auto()
    ACCESS_EVENTS_EXPORTED = auto()


class AuditEvent(Entity):
    """An append-only record. The actor is null for a console command."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "at", "id"),
        Index(None, "action", "at", "id"),
        Index(None, "actor_id", "at", "id"),
        Index(None, "subject_id", "at", "id"),
    )

    at: Mapped[datetime]
    action: Mapped[AuditAction]
    actor_id: Mapped[UUID | None]
    actor_name: Mapped[str | None]
    subject_id: Mapped[UUID | None]
    subject_name: Mapped[str | None]
    before: Mapped[dict[str, Any]] = mapped_column(JSONB)
    after: Mapped[dict[str, Any]] = mapped_column(JSONB)
