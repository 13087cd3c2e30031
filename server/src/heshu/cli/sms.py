"""Console commands for the SMS outbox."""

import asyncio
from datetime import timedelta
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.cli.options import PhoneOption
from heshu.cli.transaction import run_in_transaction, run_with_context
from heshu.core.context import AppContext
from heshu.notifications.sms_fallback import cancel_fallback_sms
from heshu.sms import outbox
from heshu.sms.models import SmsKind, SmsLog, SmsStatus

# Two segments, like most meeting notices, so that the phone also shows whether it joins them.
TEST_SMS_BODY = (
    "这是一条测试短信，用于检查短信通道是否畅通，无需回复。"
    "本条短信分两段发送，如果您的手机把它显示为完整的一条，并且单位签名只出现一次，说明通道设置正确。"
)
POLL_INTERVAL_SECONDS = 0.2


def fail_queued_sms() -> None:
    """Fail every queued SMS. Run it after restoring a disk snapshot, whose queued messages may have been sent."""

    async def discard_pending_sms(db_session: AsyncSession, context: AppContext) -> int:
        await cancel_fallback_sms(db_session, now=context.clock.get_time())
        return await outbox.fail_queued_sms(db_session)

    failed_count = run_in_transaction(discard_pending_sms)
    typer.echo(f"Marked {failed_count} queued SMS as failed. Meeting notices can be retried from their tally.")


def send_test_sms(
    phone: PhoneOption,
    timeout_seconds: Annotated[int, typer.Option(min=1, max=3600, help="Time to wait for the delivery report.")] = 30,
) -> None:
    """Send one message through the outbox and the running worker, and print its result."""

    async def send_and_wait(context: AppContext) -> SmsLog:
        sms_log = await _enqueue_test_sms(context, phone=phone, lifetime=timedelta(seconds=timeout_seconds))
        return await _wait_for_final_status(context, sms_log)

    sms_log = run_with_context(send_and_wait)
    if sms_log.status is SmsStatus.DELIVERED:
        typer.echo(f"Delivered: provider_id={sms_log.provider_id}")
    elif sms_log.status is SmsStatus.SENT:
        typer.echo(f"Accepted, but no report arrived in {timeout_seconds} seconds: provider_id={sms_log.provider_id}")
    else:
        raise SystemExit(f"Not delivered: {_describe_failure(sms_log)}")


async def _enqueue_test_sms(context: AppContext, *, phone: str, lifetime: timedelta) -> SmsLog:
    now = context.clock.get_time()
    async with context.db_session_factory.begin() as db_session:
        [sms_log] = await outbox.enqueue_sms(
            db_session,
            kind=SmsKind.TEST,
            body=TEST_SMS_BODY,
            recipients=[outbox.SmsRecipient(phone)],
            expires_at=now + lifetime,
            now=now,
        )
        record_audit_event(db_session, action=AuditAction.TEST_SMS_SENT, actor=None, now=now, after={"phone": phone})
    return sms_log


async def _wait_for_final_status(context: AppContext, sms_log: SmsLog) -> SmsLog:
    while sms_log.status in (SmsStatus.QUEUED, SmsStatus.SENT) and context.clock.get_time() < sms_log.expires_at:
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
        async with context.db_session_factory() as db_session:
            sms_log = await db_session.get_one(SmsLog, sms_log.id)
    return sms_log


def _describe_failure(sms_log: SmsLog) -> str:
    if sms_log.status is SmsStatus.FAILED and sms_log.claimed_at:
        return f"{sms_log.failure_reason} ({sms_log.failure_code})"
    if sms_log.deferred_at:
        return f"the gateway is unavailable ({sms_log.failure_code})"
    if sms_log.claimed_at:
        return "the gateway has not responded"
    return "no worker claimed the message; start `heshu worker`"
