from enum import StrEnum, auto


class DiningErrorCode(StrEnum):
    CUTOFF_PASSED = auto()
