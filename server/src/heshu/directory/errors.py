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
