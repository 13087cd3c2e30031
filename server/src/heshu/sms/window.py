import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from heshu.sms.gateway import SmsWindowFullError

# A cancellation cannot delete a claimed message, so one that has to wait longer is returned to the outbox.
SLOT_TIMEOUT_SECONDS = 0.25


class SendWindow:
    """Limits the number of messages that await a gateway's response."""

    def __init__(self, size: int) -> None:
        self._semaphore = asyncio.Semaphore(size)

    @asynccontextmanager
    async def acquire_slot(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(SLOT_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            raise SmsWindowFullError(f"no free slot within {SLOT_TIMEOUT_SECONDS} seconds") from None
        try:
            yield
        finally:
            self._semaphore.release()
