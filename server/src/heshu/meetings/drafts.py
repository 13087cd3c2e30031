"""Creation and editing of a meeting before it is sent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import lock_entity
from heshu.directory.models import Person
from heshu.meetings.invitees import create_invitations, lock_selected_people
from heshu.meetings.models import Invitation, Meeting, MeetingState
from heshu.meetings.schemas import MeetingFields
from heshu.meetings.sms_text import validate_notice_length
from heshu.meetings.states import check_state, validate_start_time


async def create_draft(db_session: AsyncSession, *, fields: MeetingFields, actor: Person, now: datetime) -> Meeting:
    person_ids = await lock_selected_people(db_session, fields)
    meeting = Meeting(state=MeetingState.DRAFT, created_by=actor.id)
    await _apply_fields(db_session, meeting=meeting, fields=fields, now=now)
    db_session.add(meeting)
    await db_session.flush()
    create_invitations(db_session, meeting_id=meeting.id, person_ids=person_ids)
    return meeting


async def update_draft(db_session: AsyncSession, *, meeting_id: UUID, fields: MeetingFields, now: datetime) -> Meeting:
    person_ids = await lock_selected_people(db_session, fields)
    meeting = await _lock_draft(db_session, meeting_id)
    await _apply_fields(db_session, meeting=meeting, fields=fields, now=now)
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


async def _apply_fields(db_session: AsyncSession, *, meeting: Meeting, fields: MeetingFields, now: datetime) -> None:
    validate_start_time(fields.start_at, now)
    meeting.title = fields.title
    meeting.start_at = fields.start_at
    meeting.place = fields.place
    meeting.content = fields.content
    meeting.custom_sms_body = fields.sms_body
    await validate_notice_length(db_session, meeting)
