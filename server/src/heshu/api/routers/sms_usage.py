from fastapi import APIRouter

from heshu.api.dependencies import DbSession, Now, OfficeAdmin
from heshu.core.clock import get_local_date, parse_month
from heshu.core.schemas import InputMonth
from heshu.meetings import sms_usage
from heshu.sms.schemas import SmsUsageResponse

router = APIRouter(tags=["sms_usage"])


@router.get("/sms/usage")
async def get_sms_usage(
    db_session: DbSession, _actor: OfficeAdmin, now: Now, month: InputMonth | None = None
) -> SmsUsageResponse:
    """`month` defaults to the current month in Beijing."""
    day_in_month = parse_month(month) if month else get_local_date(now)
    return await sms_usage.get_sms_usage(db_session, day_in_month)
