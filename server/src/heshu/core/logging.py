"""Structured logging. A log entry never holds a phone number, code, token or document content."""

import traceback

import structlog


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ]
    )


def log_exception(event: str, error: BaseException) -> None:
    """Log the type and stack of `error`. Its message is omitted, because it can quote user data."""
    stack = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in traceback.extract_tb(error.__traceback__)]
    structlog.get_logger().error(event, error_type=type(error).__name__, stack=stack)
