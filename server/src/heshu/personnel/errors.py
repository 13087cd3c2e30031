from enum import StrEnum, auto


class PersonnelErrorCode(StrEnum):
    ROSTER_TOO_LARGE = auto()
