import asyncio
from contextlib import asynccontextmanager

from heshu.worker.runner import run_worker
from tests.helpers import WAIT_TIMEOUT_SECONDS

PHONE = "19900030000"
OTHER_PHONE = "19900030001"
# With the default signature, two segments.
LONG_BODY = "会" * 76


def generate_phones(count):
    return [f"1990003{index:04d}" for index in range(count)]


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
