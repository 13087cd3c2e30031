from enum import StrEnum, auto


class DocumentErrorCode(StrEnum):
    FILE_TOO_LARGE = auto()
    IMAGE_TOO_LARGE = auto()
    UNSUPPORTED_FILE_TYPE = auto()
    FILE_DAMAGED = auto()
    FILE_PASSWORD_PROTECTED = auto()
    FILE_PURGED = auto()
    TOO_MANY_RECIPIENTS = auto()
    DUPLICATE_TASK = auto()
    STEP_NOT_PENDING = auto()
    STEP_NOT_REASSIGNABLE = auto()
    WRONG_STEP_ACTION = auto()
    SENDER_CANNOT_SIGN = auto()
    DOCUMENT_WITHDRAWN = auto()
    DOCUMENT_NOT_ROUTING = auto()
    DOCUMENT_NOT_DRAFT = auto()
    DOCUMENT_ALREADY_ACTED_ON = auto()
    DOCUMENT_NOT_RESUBMITTABLE = auto()
    REMINDER_RATE_LIMITED = auto()
    SELF_DELEGATION = auto()
    INVALID_DELEGATION_DATES = auto()
