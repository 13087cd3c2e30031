"""A month's SMS usage by meeting. It is assembled here, because `sms` does not import `meetings`."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.meetings.models import Meeting
from heshu.sms import usage
from heshu.sms.schemas import MeetingSmsUsage, SmsUsageResponse


async def get_sms_usage(db_session: AsyncSession, month: date) -> SmsUsageResponse:
    history = await usage.list_monthly_usage(db_session, month)
    return SmsUsageResponse(
        **dict(history[-1]),
        history=history,
        meetings=await _list_meeting_usage(db_session, month),
        others=await usage.list_other_usage(db_session, month),
    )


async def _list_meeting_usage(db_session: AsyncSession, month: date) -> list[MeetingSmsUsage]:
    """Return each meeting's usage, latest start first."""
    usage_by_meeting_id = await usage.get_usage_by_meeting_id(db_session, month)
    statement = select(Meeting).where(Meeting.id.in_(list(usage_by_meeting_id))).order_by(Meeting.start_at.desc())
    return [
        MeetingSmsUsage(
            **dict(usage_by_meeting_id[meeting.id]),
            meeting_id=meeting.id,
            title=meeting.title,
            start_at=meeting.start_at,
        )
        for meeting in await db_session.scalars(statement)
    ]
