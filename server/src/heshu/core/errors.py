"""Errors that the API returns as `{code, message, details}`.

`message` is for developers. The app selects its own text by `code` and interpolates `details` into it.
Each feature declares its codes in its own `errors` module.
"""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any, ClassVar


class CommonErrorCode(StrEnum):
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    VALIDATION_FAILED = auto()
    REQUEST_TOO_LARGE = auto()
    ID_CONFLICT = auto()
    DATABASE_UNAVAILABLE = auto()
    STORAGE_FULL = auto()
    INTERNAL_ERROR = auto()


class ApiError(Exception):
    status_code: ClassVar[HTTPStatus]

    def __init__(self, error_code: StrEnum, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.error_code = error_code
        self.message = message
        self.details = details


class AuthenticationError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN

    def __init__(self, message: str) -> None:
        super().__init__(CommonErrorCode.FORBIDDEN, message)


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, message: str, error_code: StrEnum = CommonErrorCode.NOT_FOUND) -> None:
        super().__init__(error_code, message)


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class ContentTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UnsupportedMediaTypeError(ApiError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
