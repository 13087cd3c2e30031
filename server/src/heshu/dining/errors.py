from enum import StrEnum, auto


class DiningErrorCode(StrEnum):
    CUTOFF_PASSED = auto()
    DUPLICATE_MENU = auto()
    MENU_HAS_BOOKINGS = auto()
