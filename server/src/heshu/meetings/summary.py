"""The meetings part of the Home screen."""

from datetime import datetime, timedelta

from pydantic import Field
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_day_start, get_local_date, get_week_start
from heshu.core.database import NOW_PARAMETER
from heshu.core.schemas import ApiModel
from heshu.directory.models import Person, Role
from heshu.meetings.models import Invitation, InvitationStatus, Meeting, MeetingState
from heshu.meetings.queries import UNCONFIRMED_COUNT, VIEWER_MEETINGS, build_list_item
from heshu.meetings.schemas import MeetingListItem
from heshu.meetings.states import build_open_condition, is_meeting_open


class MeetingsSummary(ApiModel):
    unconfirmed_count: int
    week_count: int
    next_meeting: MeetingListItem | None
    unconfirmed_invitee_count: int | None = Field(description="Over all open meetings. Set for an officeAdmin.")


_INVITED_MEETINGS = VIEWER_MEETINGS.where(
    Invitation.id.is_not(None),
    Meeting.state == MeetingState.SENT,
    Meeting.start_at >= bindparam("week_start", literal_execute=True),
).order_by(Meeting.start_at, Meeting.id)
# Counted by meeting, because PostgreSQL reads all invitations for a join.
_UNCONFIRMED_INVITEE_COUNT = select(func.sum(UNCONFIRMED_COUNT)).where(build_open_condition(NOW_PARAMETER))


async def get_meetings_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> MeetingsSummary:
    week_start = get_day_start(get_week_start(get_local_date(now)))
    meetings = list(await db_session.scalars(_INVITED_MEETINGS, {"viewer_id": person.id, "week_start": week_start}))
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
    return int(await db_session.scalar(_UNCONFIRMED_INVITEE_COUNT, {"now": now}) or 0)
