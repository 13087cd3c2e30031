from enum import StrEnum, auto


class PersonnelErrorCode(StrEnum):
    ROSTER_TOO_LARGE = auto()
    ROSTER_TOO_MANY_ROWS = auto()
    ROSTER_WORKBOOK_TOO_LARGE = auto()
    ROSTER_UNREADABLE = auto()
    ROSTER_ENCRYPTED = auto()
    ROSTER_UNBALANCED_QUOTE = auto()
    ROSTER_HEADER_NOT_FOUND = auto()
    ROSTER_DUPLICATE_COLUMN = auto()
    ROSTER_EMPTY = auto()
