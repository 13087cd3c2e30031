"""The effects of a deactivation, a reactivation or a handover on invitations."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.schemas import ApiModel
from heshu.directory.models import Person
from heshu.meetings.groups import replace_group_member
from heshu.meetings.invitations import find_invitation
from heshu.meetings.invitees import create_invitations
from heshu.meetings.models import Invitation, Meeting, MeetingState
from heshu.meetings.schemas import InviteeSelection
from heshu.meetings.sending import add_invitees
from heshu.notifications.recording import resolve_notifications
from heshu.sms.models import SmsLog
from heshu.sms.outbox import delete_queued_sms


class TransferableInvitation(ApiModel):
    meeting_id: UUID
    title: str
    start_at: datetime


async def release_invitations(db_session: AsyncSession, *, person: Person, now: datetime) -> None:
    """Remove a deactivated person from the tallies and sends of meetings that have not started."""
    await _update_upcoming_invitations(db_session, person=person, is_released=True, now=now)
    await delete_queued_sms(db_session, and_(SmsLog.person_id == person.id, SmsLog.meeting_id.is_not(None)))


async def restore_invitations(db_session: AsyncSession, *, person: Person, now: datetime) -> None:
    """Return a reactivated person to the meetings that have not started. Those held in the meantime stay released."""
    await _update_upcoming_invitations(db_session, person=person, is_released=False, now=now)


async def list_transferable_invitations(
    db_session: AsyncSession, *, person: Person, now: datetime
) -> list[TransferableInvitation]:
    meetings = await db_session.scalars(_select_upcoming_meetings(person, now).order_by(Meeting.start_at))
    return [
        TransferableInvitation(meeting_id=meeting.id, title=meeting.title, start_at=meeting.start_at)
        for meeting in meetings
    ]


async def transfer_invitations(
    db_session: AsyncSession, *, predecessor: Person, successor: Person, actor: Person, now: datetime
) -> None:
    """Invite the successor instead of the predecessor. A successor who is already invited keeps their response."""
    statement = _select_upcoming_meetings(predecessor, now).order_by(Meeting.id)
    statement = statement.with_for_update(key_share=True, of=Meeting).execution_options(populate_existing=True)
    for meeting in await db_session.scalars(statement):
        await _remove_invitation(db_session, meeting=meeting, person=predecessor, now=now)
        if meeting.state is MeetingState.SENT:
            selection = InviteeSelection(person_ids=[successor.id])
            await add_invitees(db_session, meeting_id=meeting.id, selection=selection, actor=actor, now=now)
        elif not await find_invitation(db_session, meeting_id=meeting.id, person_id=successor.id):
            create_invitations(db_session, meeting_id=meeting.id, person_ids=[successor.id])
    await replace_group_member(db_session, old_person_id=predecessor.id, new_person_id=successor.id)


async def _update_upcoming_invitations(
    db_session: AsyncSession, *, person: Person, is_released: bool, now: datetime
) -> None:
    # A draft whose time has passed can still be rescheduled.
    meeting_ids = select(Meeting.id).where((Meeting.start_at > now) | (Meeting.state == MeetingState.DRAFT))
    await db_session.execute(
        update(Invitation)
        .where(Invitation.person_id == person.id, Invitation.meeting_id.in_(meeting_ids))
        .values(is_released=is_released)
    )


def _select_upcoming_meetings(person: Person, now: datetime) -> Select[Meeting]:
    return (
        select(Meeting)
        .join(Invitation)
        .where(Invitation.person_id == person.id, Meeting.start_at > now, Meeting.state != MeetingState.CANCELLED)
    )


async def _remove_invitation(db_session: AsyncSession, *, meeting: Meeting, person: Person, now: datetime) -> None:
    await db_session.execute(delete(Invitation).filter_by(meeting_id=meeting.id, person_id=person.id))
    await delete_queued_sms(db_session, and_(SmsLog.meeting_id == meeting.id, SmsLog.person_id == person.id))
    await resolve_notifications(db_session, subject_id=meeting.id, person_ids=[person.id], now=now)
