from enum import StrEnum, auto


class MeetingErrorCode(StrEnum):
    MEETING_STARTED = auto()
