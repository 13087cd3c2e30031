import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from heshu.core.context import AppContext
from heshu.sms.gateway import SmsGateway
from heshu.worker.runner import run_worker


class SuspendableWorker:
    """The worker of a development server, which runs in the server's own process."""

    def __init__(self, context: AppContext, sms_gateway: SmsGateway) -> None:
        self._context = context
        self._sms_gateway = sms_gateway
        self._run_lock = asyncio.Lock()
        self._stop_event = asyncio.Event()

    async def run_until_cancelled(self) -> None:
        while True:
            async with self._run_lock:
                self._stop_event.clear()
                await run_worker(self._context, self._sms_gateway, self._stop_event)

    @asynccontextmanager
    async def suspend_worker(self) -> AsyncIterator[None]:
        """Stop the worker for the duration of the block. It then starts again, with new connections and job timers."""
        self._stop_event.set()
        async with self._run_lock:
            yield
