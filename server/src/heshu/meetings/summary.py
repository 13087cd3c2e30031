"""The meetings part of the Home screen."""

from datetime import datetime, timedelta

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_day_start, get_local_date, get_week_start
from heshu.core.schemas import ApiModel
from heshu.directory.models import Person, Role
from heshu.meetings.invitees import select_invitee_count
from heshu.meetings.models import Invitation, InvitationStatus, Meeting, MeetingState
from heshu.meetings.queries import build_list_item, select_meetings_for
from heshu.meetings.schemas import MeetingListItem
from heshu.meetings.states import build_open_condition, is_meeting_open


class MeetingsSummary(ApiModel):
    unconfirmed_count: int
    week_count: int
    next_meeting: MeetingListItem | None
    unconfirmed_invitee_count: int | None = Field(description="Over all open meetings. Set for an officeAdmin.")


async def get_meetings_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> MeetingsSummary:
    week_start = get_day_start(get_week_start(get_local_date(now)))
    statement = select_meetings_for(person).where(
        Invitation.id.is_not(None), Meeting.state == MeetingState.SENT, Meeting.start_at >= week_start
    )
    meetings = list(await db_session.scalars(statement.order_by(Meeting.start_at, Meeting.id)))
    open_meetings = [meeting for meeting in meetings if is_meeting_open(meeting, now)]
    statuses = [meeting.own_invitation.status for meeting in open_meetings if meeting.own_invitation]
    is_admin = Role.OFFICE_ADMIN in person.roles
    return MeetingsSummary(
        unconfirmed_count=statuses.count(InvitationStatus.UNCONFIRMED),
        week_count=sum(meeting.start_at < week_start + timedelta(weeks=1) for meeting in meetings),
        next_meeting=build_list_item(open_meetings[0], viewer=person, now=now) if open_meetings else None,
        unconfirmed_invitee_count=await _count_unconfirmed_invitees(db_session, now) if is_admin else None,
    )


async def _count_unconfirmed_invitees(db_session: AsyncSession, now: datetime) -> int:
    result = await db_session.execute(
        select_invitee_count()
        .join(Meeting, Meeting.id == Invitation.meeting_id)
        .where(build_open_condition(now), Invitation.status == InvitationStatus.UNCONFIRMED)
    )
    return result.scalar_one()
