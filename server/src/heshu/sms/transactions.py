"""Handling of database outages in the worker, which has no client to retry for it."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.context import AppContext
from heshu.core.logging import log_exception

RETRY_INTERVAL_SECONDS = 0.5

ResultT = TypeVar("ResultT")


@contextmanager
def suppress_database_errors() -> Iterator[None]:
    """Log and suppress a transient database error, in a block that its caller repeats."""
    try:
        yield
    except (OperationalError, PoolTimeoutError) as error:
        log_exception("database_unavailable", error)


async def commit_with_retry(context: AppContext, operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run the idempotent `operation` in a transaction, repeating it until it commits."""
    while True:
        with suppress_database_errors():
            async with context.db_session_factory.begin() as db_session:
                return await operation(db_session)
        await asyncio.sleep(RETRY_INTERVAL_SECONDS)
