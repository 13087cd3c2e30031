"""The meetings part of the Home screen."""

from datetime import datetime, timedelta

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_day_start, get_local_date, get_week_start
from heshu.core.schemas import ApiModel
from heshu.directory.models import Person, Role
from heshu.meetings.invitees import select_invitee_count
from heshu.meetings.models import Invitation, InvitationStatus, Meeting, MeetingState
from heshu.meetings.queries import build_list_item
from heshu.meetings.schemas import MeetingListItem
from heshu.meetings.states import build_open_condition


class MeetingsSummary(ApiModel):
    unconfirmed_count: int
    week_count: int
    next_meeting: MeetingListItem | None
    unconfirmed_invitee_count: int | None = Field(description="Over all open meetings. Set for an officeAdmin.")


async def get_meetings_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> MeetingsSummary:
    week_start = get_day_start(get_week_start(get_local_date(now)))
    result = await db_session.execute(
        select(Meeting, Invitation)
        .join(Invitation)
        .where(Invitation.person_id == person.id, Meeting.state == MeetingState.SENT, Meeting.start_at >= week_start)
        .order_by(Meeting.start_at, Meeting.id)
    )
    rows = result.all()
    open_rows = [(meeting, invitation) for meeting, invitation in rows if meeting.start_at > now]
    is_admin = Role.OFFICE_ADMIN in person.roles
    return MeetingsSummary(
        unconfirmed_count=sum(invitation.status is InvitationStatus.UNCONFIRMED for _, invitation in open_rows),
        week_count=sum(meeting.start_at < week_start + timedelta(weeks=1) for meeting, _ in rows),
        next_meeting=build_list_item(*open_rows[0], viewer=person, now=now) if open_rows else None,
        unconfirmed_invitee_count=await _count_unconfirmed_invitees(db_session, now) if is_admin else None,
    )


async def _count_unconfirmed_invitees(db_session: AsyncSession, now: datetime) -> int:
    result = await db_session.execute(
        select_invitee_count()
        .join(Meeting, Meeting.id == Invitation.meeting_id)
        .where(build_open_condition(now), Invitation.status == InvitationStatus.UNCONFIRMED)
    )
    return result.scalar_one()
