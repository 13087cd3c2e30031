"""Cancellation of a sent meeting."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.core.database import get_entity
from heshu.directory.models import Person
from heshu.meetings.invitations import list_invitation_details
from heshu.meetings.invitees import lock_meeting_with_invitees
from heshu.meetings.messaging import discard_outdated_messages, enqueue_meeting_sms, notify_invitees
from heshu.meetings.models import InvitationStatus, Meeting, MeetingState
from heshu.meetings.schemas import InvitationDetail, SmsPreview
from heshu.meetings.sms_text import build_sms_preview
from heshu.meetings.states import check_is_open
from heshu.notifications.models import NotificationKind
from heshu.sms.models import SmsKind


async def preview_cancellation(db_session: AsyncSession, *, meeting_id: UUID, now: datetime) -> SmsPreview:
    meeting = await get_entity(db_session, Meeting, meeting_id)
    check_is_open(meeting, now)
    invitations = await _list_undeclined_invitations(db_session, meeting_id)
    return await build_sms_preview(
        db_session, meeting=meeting, kind=SmsKind.MEETING_CANCELLATION, recipient_count=len(invitations)
    )


async def cancel_meeting(db_session: AsyncSession, *, meeting_id: UUID, actor: Person, now: datetime) -> Meeting:
    meeting = await lock_meeting_with_invitees(db_session, meeting_id)
    if meeting.state is MeetingState.CANCELLED:
        return meeting
    check_is_open(meeting, now)
    meeting.state = MeetingState.CANCELLED

    await discard_outdated_messages(db_session, meeting=meeting, now=now)
    invitations = await _list_undeclined_invitations(db_session, meeting_id)
    await enqueue_meeting_sms(
        db_session,
        meeting=meeting,
        invitations=invitations,
        kind=SmsKind.MEETING_CANCELLATION,
        audit_action=AuditAction.MEETING_CANCELLED,
        actor=actor,
        now=now,
    )
    notify_invitees(
        db_session, meeting=meeting, invitations=invitations, kind=NotificationKind.MEETING_CANCELLED, now=now
    )
    return meeting


async def _list_undeclined_invitations(db_session: AsyncSession, meeting_id: UUID) -> list[InvitationDetail]:
    invitations = await list_invitation_details(db_session, meeting_id)
    return [invitation for invitation in invitations if invitation.status is not InvitationStatus.DECLINED]
