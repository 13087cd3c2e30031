"""The advisory lock that selects the one active worker, and that worker's heartbeat."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from heshu.core.clock import Clock
from heshu.sms.models import WorkerHeartbeat
from heshu.sms.transactions import suppress_database_errors

LOCK_NAME = "worker"
HEARTBEAT_INTERVAL_SECONDS = 1
# PostgreSQL releases the lock of a frozen or disconnected machine after this time without a heartbeat.
HEARTBEAT_TIMEOUT = "30s"


@asynccontextmanager
async def open_lock_connection(engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
    async with engine.connect() as connection:
        try:
            await connection.execution_options(isolation_level="AUTOCOMMIT")
            await connection.execute(select(func.set_config("idle_session_timeout", HEARTBEAT_TIMEOUT, False)))
            yield connection
        finally:
            # A connection that returned to the pool would keep the lock.
            await connection.invalidate()


async def try_acquire_lock(connection: AsyncConnection) -> bool:
    return bool(await connection.scalar(select(func.pg_try_advisory_lock(func.hashtextextended(LOCK_NAME, 0)))))


async def record_heartbeats(connection: AsyncConnection, clock: Clock) -> None:
    """Write heartbeats through the connection that holds the lock. Return when it fails, which loses the lock."""
    with suppress_database_errors():
        while True:
            now = clock.get_time()
            await connection.execute(
                insert(WorkerHeartbeat)
                .values(lock_name=LOCK_NAME, recorded_at=now)
                .on_conflict_do_update(index_elements=["lock_name"], set_={"recorded_at": now})
            )
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
