from enum import StrEnum, auto


class DocumentErrorCode(StrEnum):
    FILE_TOO_LARGE = auto()
