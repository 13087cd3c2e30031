"""Transactions that record what a gateway has already done, and so must outlast a database outage."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.context import AppContext
from heshu.core.logging import log_exception

TRANSIENT_DATABASE_ERRORS = (OperationalError, PoolTimeoutError)
RETRY_INTERVAL_SECONDS = 0.5

ResultT = TypeVar("ResultT")


async def commit_with_retry(context: AppContext, operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run the idempotent `operation` in a transaction, repeating it until it commits."""
    while True:
        try:
            async with context.db_session_factory.begin() as db_session:
                return await operation(db_session)
        except TRANSIENT_DATABASE_ERRORS as error:
            log_exception("database_unavailable", error)
            await asyncio.sleep(RETRY_INTERVAL_SECONDS)
