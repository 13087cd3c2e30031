"""Queuing of messages in the caller's transaction. The worker sends them after the commit."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.agency.settings import get_agency_settings
from heshu.sms.models import SmsKind, SmsLog, SmsStatus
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
    segment_count = len(split_segments(text))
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
    """Delete the messages that match `condition` and that the worker has not claimed."""
    await db_session.execute(
        delete(SmsLog).where(condition, SmsLog.status == SmsStatus.QUEUED, SmsLog.claimed_at.is_(None))
    )
