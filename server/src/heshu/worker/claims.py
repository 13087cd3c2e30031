"""Claims on queued messages. A claim is committed before the gateway is called, so no message is sent twice."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.agency.settings import get_agency_settings
from heshu.auth.codes import format_code_sms, issue_code
from heshu.core.context import AppContext
from heshu.core.database import NOW_PARAMETER
from heshu.sms.models import CURRENT_DATABASE_ID, SmsFailureReason, SmsKind, SmsLog, SmsStatus
from heshu.sms.text import add_signature

# The subquery makes PostgreSQL evaluate the id once instead of for each row.
_IS_RESTORED = SmsLog.database_id != select(CURRENT_DATABASE_ID).scalar_subquery()
_MAY_HAVE_BEEN_SENT = or_(SmsLog.claimed_at.is_not(None), _IS_RESTORED)
_NEXT_SMS = (
    select(SmsLog.id)
    .where(SmsLog.status == SmsStatus.QUEUED, ~_MAY_HAVE_BEEN_SENT, SmsLog.expires_at > NOW_PARAMETER)
    .order_by((SmsLog.kind == SmsKind.SIGN_IN_CODE).desc(), SmsLog.created_at)
    .limit(bindparam("limit"))
    .with_for_update(skip_locked=True)
    .cte()
)
_CLAIM_STATEMENT = (
    update(SmsLog)
    .where(SmsLog.id == _NEXT_SMS.c.id)
    .values(claimed_at=NOW_PARAMETER)
    .returning(SmsLog)
    .execution_options(synchronize_session=False)
)


@dataclass(frozen=True)
class ClaimedSms:
    id: UUID
    phone: str
    text: str


async def claim_queued_sms(context: AppContext, *, limit: int) -> list[ClaimedSms]:
    """Claim up to `limit` unexpired messages: sign-in codes first, then the oldest."""
    parameters = {"now": context.clock.get_time(), "limit": limit}
    async with context.db_session_factory.begin() as db_session:
        sms_logs = list(await db_session.scalars(_CLAIM_STATEMENT, parameters))
        # RETURNING does not keep the order of the CTE.
        sms_logs.sort(key=lambda sms_log: (sms_log.kind is not SmsKind.SIGN_IN_CODE, sms_log.created_at))
        return [
            ClaimedSms(sms_log.id, sms_log.phone, sms_log.text or await _create_code_text(db_session, context, sms_log))
            for sms_log in sms_logs
        ]


async def fail_unsendable_sms(db_session: AsyncSession, *, now: datetime) -> None:
    """Fail expired messages, stale claims and the messages of a restored outbox.

    The caller holds the worker lock and has no message in flight, so every remaining claim is stale.
    """
    await db_session.execute(
        update(SmsLog)
        .where(SmsLog.status == SmsStatus.QUEUED, or_(_MAY_HAVE_BEEN_SENT, SmsLog.expires_at <= now))
        .values(
            status=SmsStatus.FAILED,
            failure_reason=case(
                (_MAY_HAVE_BEEN_SENT, SmsFailureReason.OUTCOME_UNKNOWN), else_=SmsFailureReason.EXPIRED
            ),
        )
    )


async def _create_code_text(db_session: AsyncSession, context: AppContext, sms_log: SmsLog) -> str:
    assert sms_log.person_id is not None
    code = await issue_code(
        db_session,
        phone=sms_log.phone,
        person_id=sms_log.person_id,
        secret_key=context.settings.secret_key,
        now=context.clock.get_time(),
    )
    agency_settings = await get_agency_settings(db_session)
    return add_signature(agency_settings.sms_signature, format_code_sms(code))
