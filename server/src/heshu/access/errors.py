from enum import StrEnum, auto


class AccessErrorCode(StrEnum):
    DUPLICATE_DOOR_NAME = auto()
