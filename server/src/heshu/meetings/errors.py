from enum import StrEnum, auto


class MeetingErrorCode(StrEnum):
    MEETING_STARTED = auto()
    MEETING_CANCELLED = auto()
    MEETING_NOT_SENT = auto()
    MEETING_ALREADY_SENT = auto()
    MEETING_TIME_IN_PAST = auto()
    MEETING_TIME_CHANGED = auto()
    NEWER_RESPONSE_EXISTS = auto()
    NO_INVITEES = auto()
    TOO_MANY_INVITEES = auto()
    SMS_TOO_LONG = auto()
    DUPLICATE_GROUP_NAME = auto()
    TOO_MANY_GROUPS = auto()
