from enum import StrEnum, auto


class AccessErrorCode(StrEnum):
    DUPLICATE_DOOR_NAME = auto()
    TOO_MANY_ACCESS_EVENTS = auto()
