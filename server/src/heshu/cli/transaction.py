"""Running a console command's coroutine against the configured database."""

from collections.abc import Awaitable, Callable
from typing import TypeVar

import uvloop
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.cli.startup import check_database, load_settings
from heshu.core.clock import SystemClock
from heshu.core.context import AppContext, create_app_context
from heshu.core.errors import ApiError
from heshu.core.settings import Settings

ResultT = TypeVar("ResultT")


def run_with_context(operation: Callable[[AppContext], Awaitable[ResultT]]) -> ResultT:
    """Return the result of `operation`. An `ApiError` ends the process with its message."""
    settings = load_settings(Settings)
    check_database(settings)

    async def run_operation() -> ResultT:
        context = create_app_context(settings, clock=SystemClock())
        try:
            return await operation(context)
        finally:
            await context.engine.dispose()

    try:
        return uvloop.run(run_operation())
    except ApiError as error:
        raise SystemExit(f"{error.error_code}: {error.message}") from None


def run_in_transaction(operation: Callable[[AsyncSession, AppContext], Awaitable[ResultT]]) -> ResultT:
    """Commit `operation` and return its result."""

    async def run_transaction(context: AppContext) -> ResultT:
        async with context.db_session_factory.begin() as db_session:
            return await operation(db_session, context)

    return run_with_context(run_transaction)
