import asyncio
import inspect
from contextlib import asynccontextmanager

import psycopg

from heshu.worker.runner import run_worker

PHONE = "19900030000"
OTHER_PHONE = "19900030001"
# With the default signature, two segments.
LONG_BODY = "会" * 76

# Only ends a test that would otherwise hang.
WAIT_TIMEOUT_SECONDS = 90


def generate_phones(count):
    return [f"1990003{index:04d}" for index in range(count)]


async def wait_until(get_value):
    """Poll the function or coroutine function `get_value`, and return its first true value."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(0.02)


def terminate_connections(database_url):
    """End every other client connection to the test database that `database_url` names, and wait for that."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, timeout => 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
        )


@asynccontextmanager
async def start_worker(context, sms_gateway):
    """Run a worker in this process, and stop it gracefully afterwards."""
    stop_event = asyncio.Event()
    worker_task = asyncio.create_task(run_worker(context, sms_gateway, stop_event))
    try:
        yield stop_event
    finally:
        stop_event.set()
        await asyncio.wait_for(worker_task, WAIT_TIMEOUT_SECONDS)
