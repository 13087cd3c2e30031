"""The worker's main loop."""

import asyncio

from heshu.core.context import AppContext
from heshu.sms.gateway import SmsGateway
from heshu.worker.sms_sender import send_queued_sms

POLL_INTERVAL_SECONDS = 0.2


async def run_worker(context: AppContext, sms_gateway: SmsGateway) -> None:
    """Run until cancelled."""
    while True:
        await send_queued_sms(context, sms_gateway)
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
