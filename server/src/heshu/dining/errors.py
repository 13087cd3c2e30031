from enum import StrEnum, auto


class DiningErrorCode(StrEnum):
    CUTOFF_PASSED = auto()
    DUPLICATE_MENU = auto()
    MEAL_SERVED = auto()
