"""Sending of the outbox through a sliding window of concurrent gateway calls."""

import asyncio
from collections.abc import Callable
from datetime import datetime
from typing import Required, TypedDict
from uuid import UUID

import structlog
from sqlalchemy import update

from heshu.core.clock import Clock
from heshu.core.context import AppContext
from heshu.core.logging import log_exception
from heshu.sms.gateway import (
    SmsGateway,
    SmsGatewayUnavailableError,
    SmsOutcomeUnknownError,
    SmsRejectedError,
    SmsWindowFullError,
)
from heshu.sms.models import SmsFailureReason, SmsLog, SmsStatus
from heshu.sms.transactions import commit_with_retry, suppress_database_errors
from heshu.worker.claims import ClaimedSms, claim_queued_sms

POLL_INTERVAL_SECONDS = 0.2

# The condition keeps a repeated write from undoing a delivery report.
_RECORD_STATEMENT = update(SmsLog).where(SmsLog.sent_at.is_(None)).execution_options(synchronize_session=False)


class SendResult(TypedDict, total=False):
    """The columns of `SmsLog` that one gateway call changes."""

    id: Required[UUID]
    status: SmsStatus
    provider_id: str
    sent_at: datetime
    failure_reason: SmsFailureReason | None
    failure_code: str | None
    claimed_at: None
    deferred_at: datetime


async def send_queued_sms(
    context: AppContext, sms_gateway: SmsGateway, *, should_stop: Callable[[], bool] = lambda: False
) -> bool:
    """Send until the outbox is empty, the gateway is unavailable or `should_stop()` is true.

    Messages in flight are completed and recorded in every case. Return False if the gateway was unavailable.
    """
    tasks: set[asyncio.Task[SendResult]] = set()
    results: list[SendResult] = []
    is_gateway_available = True
    async with asyncio.TaskGroup() as task_group:
        while True:
            # The window is refilled before `results` are recorded, so that the gateway does not wait for that write.
            claim_limit = _get_task_limit(context.settings.sms_window_size, results) - len(tasks)
            if claim_limit > 0 and is_gateway_available and not should_stop():
                with suppress_database_errors():
                    for message in await claim_queued_sms(context, limit=claim_limit):
                        tasks.add(task_group.create_task(_send_message(sms_gateway, message, context.clock)))
            if not tasks and not results:
                return is_gateway_available
            if results:
                await _record_results(context, results)

            results = await _pop_results(tasks)
            if any("deferred_at" in result for result in results):
                is_gateway_available = False


def _get_task_limit(window_size: int, latest_results: list[SendResult]) -> int:
    """Claim a second window while the gateway is responding, so that a free slot does not wait for the database."""
    is_gateway_responding = any("status" in result for result in latest_results)
    return 2 * window_size if is_gateway_responding else window_size


async def _pop_results(tasks: set[asyncio.Task[SendResult]]) -> list[SendResult]:
    """Wait up to one poll interval for a task to complete, and remove the completed ones from `tasks`."""
    if not tasks:
        return []
    done_tasks, _ = await asyncio.wait(tasks, timeout=POLL_INTERVAL_SECONDS, return_when=asyncio.FIRST_COMPLETED)
    tasks.difference_update(done_tasks)
    return [task.result() for task in done_tasks]


async def _send_message(sms_gateway: SmsGateway, message: ClaimedSms, clock: Clock) -> SendResult:
    try:
        provider_id = await sms_gateway.send(message.phone, message.text)
    except SmsWindowFullError:
        return SendResult(id=message.id, claimed_at=None)
    except SmsGatewayUnavailableError as error:
        return SendResult(id=message.id, claimed_at=None, deferred_at=clock.get_time(), failure_code=error.failure_code)
    except SmsRejectedError as error:
        failure_reason, failure_code = SmsFailureReason.REJECTED, error.failure_code
    except SmsOutcomeUnknownError as error:
        failure_reason, failure_code = SmsFailureReason.OUTCOME_UNKNOWN, error.failure_code
    except Exception as error:
        # One message that an adapter cannot handle must not stop the others.
        log_exception("sms_gateway_failed", error)
        failure_reason, failure_code = SmsFailureReason.OUTCOME_UNKNOWN, type(error).__name__
    else:
        return SendResult(
            id=message.id,
            status=SmsStatus.SENT,
            provider_id=provider_id,
            sent_at=clock.get_time(),
            failure_reason=None,
            failure_code=None,
        )
    structlog.get_logger().warning("sms_failed", sms_id=str(message.id), reason=failure_reason, code=failure_code)
    return SendResult(id=message.id, status=SmsStatus.FAILED, failure_reason=failure_reason, failure_code=failure_code)


async def _record_results(context: AppContext, results: list[SendResult]) -> None:
    # `delete_queued_sms` also locks in `id` order, which prevents a deadlock.
    sorted_results = sorted(results, key=lambda result: result["id"])
    await commit_with_retry(context, lambda db_session: db_session.execute(_RECORD_STATEMENT, sorted_results))
