from enum import StrEnum, auto


class AuthErrorCode(StrEnum):
    NOT_REGISTERED = auto()
    INVALID_CODE = auto()
    PHONE_LOCKED = auto()
    CODE_RECENTLY_SENT = auto()
    CODE_LIMIT_REACHED = auto()
    ADDRESS_THROTTLED = auto()
