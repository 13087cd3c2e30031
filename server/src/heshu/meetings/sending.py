"""The first notice: to a draft's invitees, and to invitees who are added later."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.core.database import get_entity, lock_entity
from heshu.core.errors import ConflictError
from heshu.directory.models import Person
from heshu.meetings.errors import MeetingErrorCode
from heshu.meetings.invitations import list_invitation_details
from heshu.meetings.invitees import (
    count_invitees,
    create_invitations,
    lock_meeting_with_invitees,
    lock_selected_people,
    validate_invitee_count,
)
from heshu.meetings.messaging import enqueue_meeting_sms, notify_invitees
from heshu.meetings.models import Invitation, Meeting, MeetingState
from heshu.meetings.schemas import InvitationDetail, InviteeSelection, SmsPreview
from heshu.meetings.sms_text import build_sms_preview, validate_notice_length
from heshu.meetings.states import check_is_open, check_not_started, check_state
from heshu.notifications.models import NotificationKind


async def preview_notice(db_session: AsyncSession, meeting_id: UUID) -> SmsPreview:
    meeting = await get_entity(db_session, Meeting, meeting_id)
    invitee_count = await count_invitees(db_session, meeting_id)
    return await build_sms_preview(db_session, meeting=meeting, recipient_count=invitee_count)


async def send_meeting(db_session: AsyncSession, *, meeting_id: UUID, actor: Person, now: datetime) -> Meeting:
    meeting = await lock_meeting_with_invitees(db_session, meeting_id)
    if meeting.state is MeetingState.SENT:
        return meeting
    check_state(meeting, MeetingState.DRAFT)
    check_not_started(meeting, now)
    # The signature may have become longer since the draft was saved.
    await validate_notice_length(db_session, meeting)
    invitations = await list_invitation_details(db_session, meeting_id)
    if not invitations:
        raise ConflictError(MeetingErrorCode.NO_INVITEES, f"meeting_id={meeting_id} has no active invitee")

    meeting.state = MeetingState.SENT
    meeting.sent_at = now
    await _send_first_notice(
        db_session, meeting, invitations, audit_action=AuditAction.MEETING_SENT, actor=actor, now=now
    )
    return meeting


async def preview_added_invitees(
    db_session: AsyncSession, *, meeting_id: UUID, selection: InviteeSelection, now: datetime
) -> SmsPreview:
    meeting, new_person_ids = await _lock_new_invitees(db_session, meeting_id, selection, now)
    return await build_sms_preview(db_session, meeting=meeting, recipient_count=len(new_person_ids))


async def add_invitees(
    db_session: AsyncSession, *, meeting_id: UUID, selection: InviteeSelection, actor: Person, now: datetime
) -> Meeting:
    """Invite and text the selected people who are not invited yet."""
    meeting, new_person_ids = await _lock_new_invitees(db_session, meeting_id, selection, now)
    if not new_person_ids:
        return meeting
    create_invitations(db_session, meeting_id=meeting_id, person_ids=new_person_ids)
    invitations = await list_invitation_details(db_session, meeting_id)
    new_invitations = [invitation for invitation in invitations if invitation.person_id in new_person_ids]
    await _send_first_notice(
        db_session, meeting, new_invitations, audit_action=AuditAction.MEETING_INVITEES_ADDED, actor=actor, now=now
    )
    return meeting


async def _lock_new_invitees(
    db_session: AsyncSession, meeting_id: UUID, selection: InviteeSelection, now: datetime
) -> tuple[Meeting, set[UUID]]:
    selected_ids = await lock_selected_people(db_session, selection)
    meeting = await lock_entity(db_session, Meeting, meeting_id)
    check_is_open(meeting, now)
    invited_ids = set(await db_session.scalars(select(Invitation.person_id).filter_by(meeting_id=meeting_id)))
    validate_invitee_count(len(selected_ids | invited_ids))
    return meeting, selected_ids - invited_ids


async def _send_first_notice(
    db_session: AsyncSession,
    meeting: Meeting,
    invitations: Sequence[InvitationDetail],
    *,
    audit_action: AuditAction,
    actor: Person,
    now: datetime,
) -> None:
    await enqueue_meeting_sms(
        db_session, meeting=meeting, invitations=invitations, audit_action=audit_action, actor=actor, now=now
    )
    notify_invitees(db_session, meeting=meeting, invitations=invitations, kind=NotificationKind.MEETING_SENT, now=now)
