from datetime import date

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.api.dependencies import DbSession, Now, OfficeAdmin
from heshu.core.clock import get_local_date, parse_month
from heshu.core.schemas import InputMonth
from heshu.meetings.queries import get_meetings_by_id
from heshu.sms import usage
from heshu.sms.schemas import MeetingSmsUsage, SmsUsageResponse

router = APIRouter(tags=["sms_usage"])


@router.get("/sms/usage")
async def get_sms_usage(
    db_session: DbSession, _actor: OfficeAdmin, now: Now, month: InputMonth | None = None
) -> SmsUsageResponse:
    """`month` defaults to the current month in Beijing."""
    day_in_month = parse_month(month) if month else get_local_date(now)
    history = await usage.list_monthly_usage(db_session, day_in_month)
    return SmsUsageResponse(
        **dict(history[-1]),
        history=history,
        meetings=await _list_meeting_usage(db_session, day_in_month),
        others=await usage.list_other_usage(db_session, day_in_month),
    )


async def _list_meeting_usage(db_session: AsyncSession, month: date) -> list[MeetingSmsUsage]:
    """Add each meeting's title and time here, because `sms` does not import `meetings`. The latest is first."""
    usage_by_meeting_id = await usage.get_usage_by_meeting_id(db_session, month)
    meetings_by_id = await get_meetings_by_id(db_session, list(usage_by_meeting_id))
    return [
        MeetingSmsUsage(
            **dict(usage_by_meeting_id[meeting.id]),
            meeting_id=meeting.id,
            title=meeting.title,
            start_at=meeting.start_at,
        )
        for meeting in sorted(meetings_by_id.values(), key=lambda meeting: meeting.start_at, reverse=True)
    ]
