"""Monthly usage. A message counts from the time the gateway accepts it, at the price at which it was queued."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_month_range
from heshu.core.database import fetch_all
from heshu.sms.models import SmsLog
from heshu.sms.schemas import KindSmsUsage, MonthlySmsUsage, SmsUsage

HISTORY_MONTH_COUNT = 6

TOTAL_COST = func.coalesce(func.sum(SmsLog.segments * SmsLog.unit_price), 0)

_USAGE_COLUMNS = (
    func.count().label("message_count"),
    func.coalesce(func.sum(SmsLog.segments), 0).label("segment_count"),
    TOTAL_COST.label("cost"),
)


def build_month_condition(month: date) -> ColumnElement[bool]:
    start_at, end_at = get_month_range(month)
    return and_(SmsLog.sent_at >= start_at, SmsLog.sent_at < end_at)


async def list_monthly_usage(db_session: AsyncSession, last_month: date) -> list[MonthlySmsUsage]:
    """Return the `HISTORY_MONTH_COUNT` months that end with `last_month`, oldest first."""
    months = [last_month]
    while len(months) < HISTORY_MONTH_COUNT:
        months.append(months[-1].replace(day=1) - timedelta(days=1))
    statements = [
        select(literal(f"{month:%Y-%m}").label("month"), *_USAGE_COLUMNS).where(build_month_condition(month))
        for month in months
    ]
    return await fetch_all(db_session, MonthlySmsUsage, union_all(*statements).order_by("month"))


async def get_usage_by_meeting_id(db_session: AsyncSession, month: date) -> dict[UUID, SmsUsage]:
    rows = await db_session.execute(
        select(SmsLog.meeting_id, *_USAGE_COLUMNS)
        .where(build_month_condition(month), SmsLog.meeting_id.is_not(None))
        .group_by(SmsLog.meeting_id)
    )
    return {row.meeting_id: SmsUsage.model_validate(row) for row in rows}


async def list_other_usage(db_session: AsyncSession, month: date) -> list[KindSmsUsage]:
    """Return the usage that belongs to no meeting, by kind, with the highest cost first."""
    statement = (
        select(SmsLog.kind, *_USAGE_COLUMNS)
        .where(build_month_condition(month), SmsLog.meeting_id.is_(None))
        .group_by(SmsLog.kind)
        .order_by(TOTAL_COST.desc(), SmsLog.kind)
    )
    return await fetch_all(db_session, KindSmsUsage, statement)
