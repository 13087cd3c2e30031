"""Queuing of messages in the caller's transaction. The worker sends them after the commit."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.agency.settings import get_agency_settings
from heshu.sms.models import SmsFailureReason, SmsKind, SmsLog, SmsStatus
from heshu.sms.text import add_signature, split_segments


@dataclass(frozen=True)
class SmsRecipient:
    phone: str
    person_id: UUID | None = None
    invitation_id: UUID | None = None


async def enqueue_sms(
    db_session: AsyncSession,
    *,
    kind: SmsKind,
    body: str,
    recipients: Iterable[SmsRecipient],
    expires_at: datetime,
    now: datetime,
    meeting_id: UUID | None = None,
) -> list[SmsLog]:
    """Queue `body` for each recipient, with the agency's current signature and unit price."""
    agency_settings = await get_agency_settings(db_session)
    text = add_signature(agency_settings.sms_signature, body)
    segment_count = len(split_segments(text, has_trailing_signature=agency_settings.has_trailing_signature))
    sms_logs = [
        SmsLog(
            kind=kind,
            phone=recipient.phone,
            text=None if kind is SmsKind.SIGN_IN_CODE else text,
            person_id=recipient.person_id,
            meeting_id=meeting_id,
            invitation_id=recipient.invitation_id,
            segments=segment_count,
            unit_price=agency_settings.sms_unit_price,
            status=SmsStatus.QUEUED,
            created_at=now,
            expires_at=expires_at,
        )
        for recipient in recipients
    ]
    db_session.add_all(sms_logs)
    return sms_logs


async def delete_queued_sms(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the queued messages that match `condition`.

    A claimed message may have reached the gateway, so it expires instead: if the worker releases it, it is not sent.
    """
    conditions = (condition, SmsLog.status == SmsStatus.QUEUED)
    # The worker also locks in `id` order, which prevents a deadlock.
    locked_ids = select(SmsLog.id).where(*conditions).order_by(SmsLog.id).with_for_update()
    await db_session.execute(
        update(SmsLog)
        .where(SmsLog.id.in_(locked_ids))
        .values(expires_at=SmsLog.created_at)
        .execution_options(synchronize_session=False)
    )
    await db_session.execute(delete(SmsLog).where(*conditions, SmsLog.claimed_at.is_(None)))


async def fail_queued_sms(db_session: AsyncSession) -> int:
    """Give every queued message an unknown outcome, so that only a manual retry sends it. Return their number."""
    failed_ids = await db_session.scalars(
        update(SmsLog)
        .where(SmsLog.status == SmsStatus.QUEUED)
        .values(status=SmsStatus.FAILED, failure_reason=SmsFailureReason.OUTCOME_UNKNOWN)
        .returning(SmsLog.id)
    )
    return len(failed_ids.all())
