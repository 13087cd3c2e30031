"""The headcount workbook of a day or a week."""

from datetime import date, datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.clock import get_week_start
from heshu.core.spreadsheets import Cell, Sheet, build_workbook
from heshu.dining.counts import count_meals, list_diners
from heshu.dining.schemas import MealCounts
from heshu.directory.models import Person

_COUNT_COLUMN_WIDTHS = {"早餐": 8, "午餐": 8, "晚餐": 8, "合计": 8}


class MealCountPeriod(StrEnum):
    DAY = auto()
    WEEK = auto()


def list_period_days(day: date, period: MealCountPeriod) -> list[date]:
    if period is MealCountPeriod.DAY:
        return [day]
    return [get_week_start(day) + timedelta(days=offset) for offset in range(7)]


async def export_meal_counts(db_session: AsyncSession, *, days: list[date], actor: Person, now: datetime) -> bytes:
    total_rows: list[list[Cell]] = []
    department_rows: list[list[Cell]] = []
    diner_rows: list[list[Cell]] = []
    for day in days:
        counts = await count_meals(db_session, day)
        diners = await list_diners(db_session, day)
        total_rows.append(_build_row(day, [], counts.totals))
        department_rows += [_build_row(day, [item.department_name], item) for item in counts.departments]
        diner_rows += [_build_row(day, [diner.department_name, diner.name], diner) for diner in diners]

    record_audit_event(
        db_session,
        action=AuditAction.MEAL_COUNTS_EXPORTED,
        actor=actor,
        now=now,
        after={"startDate": days[0], "endDate": days[-1]},
    )
    return await build_workbook(
        Sheet("汇总", {"日期": 12} | _COUNT_COLUMN_WIDTHS, total_rows),
        Sheet("按部门", {"日期": 12, "部门": 28} | _COUNT_COLUMN_WIDTHS, department_rows),
        Sheet("订餐名单", {"日期": 12, "部门": 28, "姓名": 14} | _COUNT_COLUMN_WIDTHS, diner_rows),
    )


def _build_row(day: date, labels: list[str], counts: MealCounts) -> list[Cell]:
    meal_counts = [counts.breakfast, counts.lunch, counts.dinner]
    return [day.isoformat(), *labels, *meal_counts, sum(meal_counts)]
