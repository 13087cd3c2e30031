from datetime import datetime, timedelta

from sqlalchemy import and_, bindparam, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_local_date, get_month_range
from heshu.core.database import NOW_PARAMETER, build_enum_literal, fetch_one
from heshu.core.schemas import ApiModel, Money
from heshu.sms.models import SmsLog, SmsStatus
from heshu.sms.usage import TOTAL_COST

STALL_TIMEOUT = timedelta(minutes=1)
FAILURE_PERIOD = timedelta(days=1)
# Fewer failures are more likely to be wrong numbers than a fault of the account.
MIN_FAILED_PHONE_COUNT = 3


class SmsSummary(ApiModel):
    month_cost: Money
    is_stalled: bool
    is_gateway_failing: bool


_IS_QUEUED = SmsLog.status == build_enum_literal(SmsStatus.QUEUED)
_HAS_DEFERRED_MESSAGE = exists().where(_IS_QUEUED, SmsLog.deferred_at.is_not(None))
_HAS_OVERDUE_MESSAGE = exists().where(_IS_QUEUED, SmsLog.created_at < NOW_PARAMETER - STALL_TIMEOUT)
# A large notice on a slow account is overdue without being stalled.
_HAS_RECENT_PROGRESS = exists().where(SmsLog.sent_at > NOW_PARAMETER - STALL_TIMEOUT)
_STALLED_STATEMENT = select(
    or_(_HAS_DEFERRED_MESSAGE, and_(_HAS_OVERDUE_MESSAGE, ~_HAS_RECENT_PROGRESS)).label("is_stalled")
)
_LAST_SENT_AT = select(func.max(SmsLog.sent_at)).correlate(None).scalar_subquery()
# The numbers that the gateway has failed since it last accepted a message, as when the account has no balance.
_FAILED_PHONE_COUNT = select(func.count(SmsLog.phone.distinct())).where(
    SmsLog.status == SmsStatus.FAILED,
    SmsLog.sent_at.is_(None),
    SmsLog.claimed_at > func.greatest(_LAST_SENT_AT, NOW_PARAMETER - FAILURE_PERIOD),
)
_SUMMARY_STATEMENT = _STALLED_STATEMENT.add_columns(
    select(TOTAL_COST)
    .where(SmsLog.sent_at >= bindparam("month_start"), SmsLog.sent_at < bindparam("month_end"))
    .label("month_cost"),
    (_FAILED_PHONE_COUNT.scalar_subquery() >= MIN_FAILED_PHONE_COUNT).label("is_gateway_failing"),
)


async def get_sms_summary(db_session: AsyncSession, *, now: datetime) -> SmsSummary:
    month_start, month_end = get_month_range(get_local_date(now))
    parameters = {"now": now, "month_start": month_start, "month_end": month_end}
    return await fetch_one(db_session, SmsSummary, _SUMMARY_STATEMENT, parameters)


async def is_sms_stalled(db_session: AsyncSession, *, now: datetime) -> bool:
    """Return whether messages are waiting for an unavailable gateway or for a worker that is not running."""
    return bool(await db_session.scalar(_STALLED_STATEMENT, {"now": now}))
