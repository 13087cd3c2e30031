"""Matching of inbound SMS to invitations."""

import re
import unicodedata
from datetime import datetime

from sqlalchemy import and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import acquire_transaction_lock
from heshu.core.phone import normalize_phone
from heshu.directory.models import Person
from heshu.meetings.models import Invitation, InvitationStatus, Meeting, ResponseChannel, SmsReply
from heshu.meetings.responses import store_response
from heshu.meetings.schemas import InvitationResponse
from heshu.meetings.states import build_open_condition
from heshu.sms.models import SmsFailureReason, SmsLog, SmsStatus

STATUSES_BY_DIGIT = {"1": InvitationStatus.CONFIRMED, "2": InvitationStatus.DECLINED}
_SINGLE_DIGIT_REPLY = re.compile(r"[\W_]*([12])[\W_]*")

# A reply can arrive before the worker has recorded that the gateway accepted the message.
_TEXTED_AT = func.coalesce(SmsLog.sent_at, SmsLog.claimed_at)
_WAS_TEXTED = and_(
    _TEXTED_AT.is_not(None),
    or_(SmsLog.status != SmsStatus.FAILED, SmsLog.failure_reason == SmsFailureReason.OUTCOME_UNKNOWN),
)


def parse_reply(body: str) -> InvitationStatus | None:
    match = _SINGLE_DIGIT_REPLY.fullmatch(unicodedata.normalize("NFKC", body))
    return STATUSES_BY_DIGIT[match[1]] if match else None


async def record_sms_reply(
    db_session: AsyncSession, *, phone: str, body: str, message_id: str | None, now: datetime
) -> None:
    """Store the reply, and apply a 1 or a 2 to the sender's open invitation that was texted most recently."""
    phone = normalize_phone(phone)
    await acquire_transaction_lock(db_session, f"sms_reply:{message_id or phone}")
    if message_id and await db_session.scalar(select(exists().where(SmsReply.message_id == message_id))):
        return

    open_invitations = await _lock_open_invitations(db_session, phone, now)
    status = parse_reply(body)
    db_session.add(
        SmsReply(
            message_id=message_id or None,
            phone=phone,
            body=body,
            is_recognized=status is not None,
            invitation_id=open_invitations[0].id if open_invitations else None,
            received_at=now,
        )
    )
    if status is None or not open_invitations:
        return

    invitation = open_invitations[0]
    # A digit cannot carry a reason or a substitute, so a repeated decline keeps those already given.
    response = InvitationResponse(
        status=status, decline_reason=invitation.decline_reason, substitute=invitation.substitute
    )
    await store_response(db_session, invitation=invitation, response=response, channel=ResponseChannel.SMS, now=now)
    await _mark_uncertain_response(db_session, invitation, phone=phone, open_invitation_count=len(open_invitations))


async def _lock_open_invitations(db_session: AsyncSession, phone: str, now: datetime) -> list[Invitation]:
    """Return the open invitations of `phone`, most recently texted first, with their meetings locked."""
    statement = (
        select(Invitation)
        .join(Person, Person.id == Invitation.person_id)
        .join(Meeting, Meeting.id == Invitation.meeting_id)
        .where(Person.phone == phone, Person.active, build_open_condition(now))
    )
    await db_session.execute(
        statement.with_only_columns(Meeting.id).order_by(Meeting.id).with_for_update(key_share=True, of=Meeting)
    )
    last_texted_at = select(func.max(_TEXTED_AT)).where(SmsLog.invitation_id == Invitation.id, _WAS_TEXTED)
    ordering = (last_texted_at.scalar_subquery().desc().nulls_last(), Meeting.sent_at.desc())
    return list(await db_session.scalars(statement.order_by(*ordering)))


async def _mark_uncertain_response(
    db_session: AsyncSession, invitation: Invitation, *, phone: str, open_invitation_count: int
) -> None:
    meeting = await db_session.get_one(Meeting, invitation.meeting_id)
    latest_sms = await db_session.scalar(
        select(SmsLog)
        .where(SmsLog.phone == phone, SmsLog.meeting_id.is_not(None), _WAS_TEXTED)
        .order_by(_TEXTED_AT.desc())
        .limit(1)
    )
    invitation.needs_call = open_invitation_count > 1 or (
        latest_sms is not None and latest_sms.meeting_id != meeting.id
    )
    if latest_sms and meeting.amended_at:
        invitation.needs_reconfirmation = latest_sms.created_at < meeting.amended_at
