"""The worker's main loop. Any number of workers can run; all but the holder of the lock stand by."""

import asyncio
from collections.abc import Callable
from functools import partial

import structlog
from sqlalchemy.ext.asyncio import AsyncConnection

from heshu.agency.settings import set_signature_position
from heshu.core.context import AppContext
from heshu.sms.gateway import SmsGateway
from heshu.sms.transactions import commit_with_retry, suppress_database_errors
from heshu.worker.callbacks import create_sms_callbacks
from heshu.worker.claims import fail_unsendable_sms
from heshu.worker.lock import open_lock_connection, record_heartbeats, try_acquire_lock
from heshu.worker.periodic_jobs import run_periodic_jobs
from heshu.worker.sms_sender import POLL_INTERVAL_SECONDS, send_queued_sms

LOCK_RETRY_INTERVAL_SECONDS = 1
GATEWAY_RETRY_INTERVAL_SECONDS = 2


async def run_worker(context: AppContext, sms_gateway: SmsGateway, stop_event: asyncio.Event) -> None:
    """Run until `stop_event` is set and the messages in flight are recorded."""
    while not stop_event.is_set():
        with suppress_database_errors():
            async with open_lock_connection(context.engine) as lock_connection:
                if await _wait_for_lock(lock_connection, stop_event):
                    await _run_active_worker(context, sms_gateway, lock_connection, stop_event)
        if not stop_event.is_set():
            await asyncio.sleep(LOCK_RETRY_INTERVAL_SECONDS)


async def _wait_for_lock(lock_connection: AsyncConnection, stop_event: asyncio.Event) -> bool:
    structlog.get_logger().info("worker_standing_by")
    while not stop_event.is_set():
        if await try_acquire_lock(lock_connection):
            structlog.get_logger().info("worker_active")
            return True
        await asyncio.sleep(LOCK_RETRY_INTERVAL_SECONDS)
    return False


async def _run_active_worker(
    context: AppContext, sms_gateway: SmsGateway, lock_connection: AsyncConnection, stop_event: asyncio.Event
) -> None:
    """Own the gateway connection, the outbox and the periodic jobs until the lock is lost or `stop_event` is set."""
    await commit_with_retry(context, partial(set_signature_position, is_trailing=sms_gateway.has_trailing_signature))
    async with sms_gateway.open_connection(create_sms_callbacks(context)), asyncio.TaskGroup() as task_group:
        heartbeat_task = task_group.create_task(record_heartbeats(lock_connection, context.clock))

        def should_stop() -> bool:
            return stop_event.is_set() or heartbeat_task.done()

        task_group.create_task(run_periodic_jobs(context, should_stop=should_stop))
        await _poll_outbox(context, sms_gateway, should_stop=should_stop)
        heartbeat_task.cancel()


async def _poll_outbox(context: AppContext, sms_gateway: SmsGateway, *, should_stop: Callable[[], bool]) -> None:
    while not should_stop():
        with suppress_database_errors():
            async with context.db_session_factory.begin() as db_session:
                await fail_unsendable_sms(db_session, now=context.clock.get_time())
        is_gateway_available = await send_queued_sms(context, sms_gateway, should_stop=should_stop)
        if not is_gateway_available:
            structlog.get_logger().warning("sms_gateway_unavailable")
        await asyncio.sleep(POLL_INTERVAL_SECONDS if is_gateway_available else GATEWAY_RETRY_INTERVAL_SECONDS)
