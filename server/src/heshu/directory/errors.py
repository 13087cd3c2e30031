from enum import StrEnum, auto


class DirectoryErrorCode(StrEnum):
    DUPLICATE_PHONE = auto()
    DUPLICATE_DEPARTMENT_NAME = auto()
    DEPARTMENT_CYCLE = auto()
    DEPARTMENT_TOO_DEEP = auto()
    DEPARTMENT_NOT_EMPTY = auto()
    LAST_ADMIN = auto()
    ORDER_OUTDATED = auto()
    PERSON_INACTIVE = auto()
    PHONE_REQUIRED = auto()
    PHONE_ALREADY_TRANSFERRED = auto()
    SUCCESSOR_PHONE_REQUIRED = auto()
    SUCCESSOR_IS_PREDECESSOR = auto()
    SUCCESSOR_IS_ACTOR = auto()
