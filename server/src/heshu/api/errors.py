"""Conversion of every exception to the `{code, message, details}` response."""

import errno
from enum import StrEnum
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from heshu.access.errors import AccessErrorCode
from heshu.auth.errors import AuthErrorCode
from heshu.core.errors import ApiError, CommonErrorCode
from heshu.core.logging import log_exception
from heshu.dining.errors import DiningErrorCode
from heshu.directory.errors import DirectoryErrorCode
from heshu.documents.errors import DocumentErrorCode
from heshu.meetings.errors import MeetingErrorCode
from heshu.personnel.errors import PersonnelErrorCode
from heshu.vehicles.errors import VehicleErrorCode

_ERROR_CODES_BY_STATUS: dict[int, CommonErrorCode] = {
    HTTPStatus.NOT_FOUND: CommonErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: CommonErrorCode.REQUEST_TOO_LARGE,
}


class ErrorResponse(BaseModel):
    code: (
        CommonErrorCode
        | AccessErrorCode
        | AuthErrorCode
        | DiningErrorCode
        | DirectoryErrorCode
        | DocumentErrorCode
        | MeetingErrorCode
        | PersonnelErrorCode
        | VehicleErrorCode
    )
    message: str
    details: dict[str, Any] | None = None


def create_error_response(error: ApiError) -> JSONResponse:
    """A route returns this, instead of raising `error`, when its transaction must still commit."""
    return _create_response(error.status_code, error.error_code, error.message, error.details)


def _create_response(
    status_code: int, error_code: StrEnum, message: str, details: dict[str, Any] | None = None
) -> JSONResponse:
    content: dict[str, Any] = {"code": error_code, "message": message}
    if details is not None:
        content["details"] = jsonable_encoder(details)
    return JSONResponse(content, status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        fields = {".".join(map(str, item["loc"])): item["msg"] for item in error.errors()}
        message = "; ".join(f"{field}: {cause}" for field, cause in fields.items())
        return _create_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, CommonErrorCode.VALIDATION_FAILED, message, {"fields": fields}
        )

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports a failure to spool an upload to the temporary directory as a malformed body.
        if isinstance(error.__cause__, OSError):
            return await handle_os_error(request, error.__cause__)
        error_code = _ERROR_CODES_BY_STATUS.get(error.status_code, CommonErrorCode.VALIDATION_FAILED)
        response = _create_response(error.status_code, error_code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OSError)
    async def handle_os_error(_request: Request, error: OSError) -> JSONResponse:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT, errno.EFBIG):
            raise error
        log_exception("storage_full", error)
        message = "FILES_DIRECTORY or the temporary directory has no free space"
        return _create_response(HTTPStatus.INSUFFICIENT_STORAGE, CommonErrorCode.STORAGE_FULL, message)

    @app.exception_handler(DataError)
    async def handle_data_error(_request: Request, _error: DataError) -> JSONResponse:
        message = "input contains a value that PostgreSQL cannot store, such as the character U+0000"
        return _create_response(HTTPStatus.UNPROCESSABLE_ENTITY, CommonErrorCode.VALIDATION_FAILED, message)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        log_exception("database_unavailable", error)
        message = "the database transaction failed; retry the request"
        return _create_response(HTTPStatus.SERVICE_UNAVAILABLE, CommonErrorCode.DATABASE_UNAVAILABLE, message)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, error: Exception) -> JSONResponse:
        log_exception("request_failed", error)
        message = "unexpected server error"
        return _create_response(HTTPStatus.INTERNAL_SERVER_ERROR, CommonErrorCode.INTERNAL_ERROR, message)
