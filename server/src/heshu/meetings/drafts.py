"""Creation and editing of a meeting before it is sent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import lock_entity
from heshu.directory.models import Person
from heshu.meetings.invitees import create_invitations, lock_selected_people
from heshu.meetings.models import Invitation, Meeting, MeetingState
from heshu.meetings.schemas import MeetingCreate, MeetingUpdate
from heshu.meetings.sms_text import validate_notice_length
from heshu.meetings.states import check_state, validate_start_time


async def create_draft(db_session: AsyncSession, *, fields: MeetingCreate, actor: Person, now: datetime) -> Meeting:
    validate_start_time(fields.start_at, now)
    person_ids = await lock_selected_people(db_session, fields)
    meeting = Meeting(
        title=fields.title,
        start_at=fields.start_at,
        place=fields.place,
        content=fields.content,
        custom_sms_body=fields.sms_body,
        state=MeetingState.DRAFT,
        created_by=actor.id,
    )
    await validate_notice_length(db_session, meeting)
    db_session.add(meeting)
    await db_session.flush()
    create_invitations(db_session, meeting_id=meeting.id, person_ids=person_ids)
    return meeting


async def update_draft(db_session: AsyncSession, *, meeting_id: UUID, fields: MeetingUpdate, now: datetime) -> Meeting:
    """Replace the fields and invitees. A new title, time or place discards a custom SMS body, which states the old."""
    validate_start_time(fields.start_at, now)
    person_ids = await lock_selected_people(db_session, fields)
    meeting = await _lock_draft(db_session, meeting_id)
    if (meeting.title, meeting.start_at, meeting.place) != (fields.title, fields.start_at, fields.place):
        meeting.custom_sms_body = None
    meeting.title = fields.title
    meeting.start_at = fields.start_at
    meeting.place = fields.place
    meeting.content = fields.content
    await db_session.execute(delete(Invitation).where(Invitation.meeting_id == meeting_id))
    create_invitations(db_session, meeting_id=meeting_id, person_ids=person_ids)
    return meeting


async def set_sms_body(db_session: AsyncSession, *, meeting_id: UUID, sms_body: str | None) -> Meeting:
    meeting = await _lock_draft(db_session, meeting_id)
    meeting.custom_sms_body = sms_body
    await validate_notice_length(db_session, meeting)
    return meeting


async def delete_draft(db_session: AsyncSession, meeting_id: UUID) -> None:
    await db_session.delete(await _lock_draft(db_session, meeting_id))


async def _lock_draft(db_session: AsyncSession, meeting_id: UUID) -> Meeting:
    meeting = await lock_entity(db_session, Meeting, meeting_id)
    check_state(meeting, MeetingState.DRAFT)
    return meeting
