"""Changes to a sent meeting's time or place."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.core.database import get_entity
from heshu.directory.models import Person
from heshu.meetings.invitations import list_invitation_details
from heshu.meetings.invitees import count_invitees, lock_meeting_with_invitees
from heshu.meetings.messaging import discard_outdated_messages, enqueue_meeting_sms, notify_invitees
from heshu.meetings.models import Invitation, InvitationStatus, Meeting
from heshu.meetings.schemas import MeetingAmendment, SmsPreview
from heshu.meetings.sms_text import build_sms_preview, validate_notice_length
from heshu.meetings.states import check_is_open, validate_start_time
from heshu.notifications.models import NotificationKind
from heshu.sms.models import SmsKind


async def preview_amendment(
    db_session: AsyncSession, *, meeting_id: UUID, amendment: MeetingAmendment, now: datetime
) -> SmsPreview:
    meeting = await get_entity(db_session, Meeting, meeting_id)
    start_at, place = _get_amended_schedule(meeting, amendment)
    check_is_open(meeting, now)
    validate_start_time(start_at, now)
    return await build_sms_preview(
        db_session,
        meeting=Meeting(title=meeting.title, start_at=start_at, place=place),
        kind=SmsKind.MEETING_CHANGE,
        recipient_count=await count_invitees(db_session, meeting_id),
    )


async def amend_meeting(
    db_session: AsyncSession, *, meeting_id: UUID, amendment: MeetingAmendment, actor: Person, now: datetime
) -> Meeting:
    """Change the time or place and text every invitee, because one who declined may now attend or send a substitute."""
    meeting = await lock_meeting_with_invitees(db_session, meeting_id)
    start_at, place = _get_amended_schedule(meeting, amendment)
    if (start_at, place) == (meeting.start_at, meeting.place):
        return meeting
    check_is_open(meeting, now)
    validate_start_time(start_at, now)

    if start_at != meeting.start_at:
        await _reset_responses(db_session, meeting_id)
    else:
        await _request_reconfirmation(db_session, meeting_id)
    before = {"startAt": meeting.start_at, "place": meeting.place}
    meeting.start_at = start_at
    meeting.place = place
    meeting.amended_at = now
    # The previous custom body is never kept, because it states the old time or place.
    meeting.custom_sms_body = amendment.sms_body
    await validate_notice_length(db_session, meeting)

    await discard_outdated_messages(db_session, meeting=meeting, now=now)
    invitations = await list_invitation_details(db_session, meeting_id)
    await enqueue_meeting_sms(
        db_session,
        meeting=meeting,
        invitations=invitations,
        kind=SmsKind.MEETING_CHANGE,
        audit_action=AuditAction.MEETING_AMENDED,
        actor=actor,
        now=now,
        before=before,
        after={"startAt": start_at, "place": place},
    )
    notify_invitees(
        db_session, meeting=meeting, invitations=invitations, kind=NotificationKind.MEETING_CHANGED, now=now
    )
    return meeting


def _get_amended_schedule(meeting: Meeting, amendment: MeetingAmendment) -> tuple[datetime, str]:
    return amendment.start_at or meeting.start_at, amendment.place or meeting.place


async def _reset_responses(db_session: AsyncSession, meeting_id: UUID) -> None:
    await db_session.execute(
        update(Invitation)
        .where(Invitation.meeting_id == meeting_id)
        .values(
            status=InvitationStatus.UNCONFIRMED,
            channel=None,
            response_id=None,
            responded_at=None,
            decline_reason="",
            substitute="",
            recorded_by_name=None,
            needs_reconfirmation=False,
            needs_call=False,
            unanswered_call_at=None,
        )
    )


async def _request_reconfirmation(db_session: AsyncSession, meeting_id: UUID) -> None:
    await db_session.execute(
        update(Invitation)
        .where(Invitation.meeting_id == meeting_id, Invitation.status != InvitationStatus.UNCONFIRMED)
        .values(needs_reconfirmation=True)
    )
