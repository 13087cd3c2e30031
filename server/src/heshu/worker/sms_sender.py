"""Sending of the outbox."""

from sqlalchemy import select

from heshu.agency.settings import get_agency_settings
from heshu.auth.codes import format_code_sms, issue_code
from heshu.core.context import AppContext
from heshu.sms.gateway import SmsGateway, SmsRejectedError
from heshu.sms.models import SmsFailureReason, SmsLog, SmsStatus
from heshu.sms.text import add_signature


async def send_queued_sms(context: AppContext, sms_gateway: SmsGateway) -> None:
    """Send queued messages, and return when none is left."""
    while await _send_next_sms(context, sms_gateway):
        pass


async def _send_next_sms(context: AppContext, sms_gateway: SmsGateway) -> bool:
    now = context.clock.get_time()
    async with context.db_session_factory.begin() as db_session:
        sms_log = await db_session.scalar(
            select(SmsLog)
            .where(SmsLog.status == SmsStatus.QUEUED, SmsLog.claimed_at.is_(None), SmsLog.expires_at > now)
            .order_by(SmsLog.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if sms_log is None:
            return False
        sms_log.claimed_at = now
        text = sms_log.text
        if text is None:
            assert sms_log.person_id is not None
            secret_key = context.settings.secret_key
            code = await issue_code(
                db_session, phone=sms_log.phone, person_id=sms_log.person_id, secret_key=secret_key, now=now
            )
            text = add_signature((await get_agency_settings(db_session)).sms_signature, format_code_sms(code))

    try:
        sms_log.provider_id = await sms_gateway.send(sms_log.phone, text)
        sms_log.status = SmsStatus.SENT
        sms_log.sent_at = context.clock.get_time()
    except SmsRejectedError:
        sms_log.status = SmsStatus.FAILED
        sms_log.failure_reason = SmsFailureReason.REJECTED
    async with context.db_session_factory.begin() as db_session:
        db_session.add(sms_log)
    return True
