from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_local_date
from heshu.core.schemas import ApiModel, Money
from heshu.sms.models import SmsLog, SmsStatus
from heshu.sms.usage import TOTAL_COST, build_month_condition

STALL_TIMEOUT = timedelta(minutes=1)
FAILURE_PERIOD = timedelta(days=1)
# Fewer failures are more likely to be wrong numbers than a fault of the account.
MIN_FAILED_PHONE_COUNT = 3


class SmsSummary(ApiModel):
    month_cost: Money
    is_stalled: bool
    is_gateway_failing: bool


async def get_sms_summary(db_session: AsyncSession, *, now: datetime) -> SmsSummary:
    month_cost = select(TOTAL_COST).where(build_month_condition(get_local_date(now)))
    result = await db_session.execute(
        select(
            month_cost.label("month_cost"),
            _build_stalled_condition(now).label("is_stalled"),
            _build_failing_condition(now).label("is_gateway_failing"),
        )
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


def _build_failing_condition(now: datetime) -> ColumnElement[bool]:
    """The gateway has failed several numbers since it last accepted a message, as when the account has no balance."""
    last_sent_at = select(func.max(SmsLog.sent_at)).correlate(None).scalar_subquery()
    failed_phone_count = select(func.count(SmsLog.phone.distinct())).where(
        SmsLog.status == SmsStatus.FAILED,
        SmsLog.sent_at.is_(None),
        SmsLog.claimed_at > func.greatest(last_sent_at, now - FAILURE_PERIOD),
    )
    return failed_phone_count.scalar_subquery() >= MIN_FAILED_PHONE_COUNT
