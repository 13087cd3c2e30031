"""Structured logging. A log entry never holds a phone number, code, token or document content."""

import logging
import traceback

import structlog

# uvicorn reports start-up failures to this logger, and no request data.
_SERVER_LOGGER_NAME = "uvicorn.error"


class _LibraryLogHandler(logging.Handler):
    """Log where a library's record came from. Its message is omitted: a parser's warning can quote the upload."""

    def emit(self, record: logging.LogRecord) -> None:
        fields: dict[str, object] = {"logger": record.name, "source": f"{record.pathname}:{record.lineno}"}
        if record.name == _SERVER_LOGGER_NAME:
            fields["message"] = record.getMessage().strip()
        if record.exc_info and record.exc_info[1]:
            fields |= _describe_exception(record.exc_info[1])
        structlog.get_logger().log(record.levelno, "library_record", **fields)


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ]
    )
    logging.basicConfig(level=logging.WARNING, handlers=[_LibraryLogHandler()])
    logging.captureWarnings(True)


def log_exception(event: str, error: BaseException) -> None:
    structlog.get_logger().error(event, **_describe_exception(error))


def _describe_exception(error: BaseException) -> dict[str, object]:
    """Return the type and stack of `error`. Its message is omitted, because it can quote user data."""
    if isinstance(error, BaseExceptionGroup):
        return _describe_exception(error.exceptions[0])
    frames = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in traceback.extract_tb(error.__traceback__)]
    return {"error_type": type(error).__name__, "frames": frames}
