from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_local_date
from heshu.core.schemas import ApiModel, Money
from heshu.sms.models import SmsLog, SmsStatus
from heshu.sms.usage import TOTAL_COST, build_month_condition

STALL_TIMEOUT = timedelta(minutes=1)


class SmsSummary(ApiModel):
    month_cost: Money
    is_stalled: bool


async def get_sms_summary(db_session: AsyncSession, *, now: datetime) -> SmsSummary:
    month_cost = select(TOTAL_COST).where(build_month_condition(get_local_date(now)))
    result = await db_session.execute(
        select(month_cost.label("month_cost"), _build_stalled_condition(now).label("is_stalled"))
    )
    return SmsSummary.model_validate(result.one())


async def is_sms_stalled(db_session: AsyncSession, *, now: datetime) -> bool:
    """Return whether messages are waiting for an unavailable gateway or for a worker that is not running."""
    return bool(await db_session.scalar(select(_build_stalled_condition(now))))


def _build_stalled_condition(now: datetime) -> ColumnElement[bool]:
    is_queued = SmsLog.status == SmsStatus.QUEUED
    has_deferred_message = exists().where(is_queued, SmsLog.deferred_at.is_not(None))
    has_overdue_message = exists().where(is_queued, SmsLog.created_at < now - STALL_TIMEOUT)
    # A large notice on a slow account is overdue without being stalled.
    has_recent_progress = exists().where(SmsLog.sent_at > now - STALL_TIMEOUT)
    return or_(has_deferred_message, and_(has_overdue_message, ~has_recent_progress))
