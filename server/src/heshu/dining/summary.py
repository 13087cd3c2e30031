"""Dining's part of the Home screen."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_local_date, get_week_start
from heshu.core.database import NOW_PARAMETER, fetch_one
from heshu.core.schemas import ApiModel
from heshu.dining.models import BookingState, Meal, MealBooking, Menu
from heshu.directory.models import Person, Role


class DiningSummary(ApiModel):
    today_meal_count: int
    next_cutoff_at: datetime | None
    # Null unless the caller is an affairsManager.
    today_lunch_count: int | None = None
    is_next_week_published: bool | None = None


_TODAY_BOOKING_COUNT = (
    select(func.count())
    .join_from(MealBooking, Menu)
    .where(Menu.date == bindparam("today"), MealBooking.state == BookingState.BOOKED)
)
_STAFF_SUMMARY = select(
    _TODAY_BOOKING_COUNT.where(MealBooking.person_id == bindparam("person_id")).label("today_meal_count"),
    select(func.min(Menu.cutoff_at))
    .where(Menu.date >= bindparam("today"), Menu.cutoff_at > NOW_PARAMETER)
    .label("next_cutoff_at"),
)
_MANAGER_SUMMARY = _STAFF_SUMMARY.add_columns(
    _TODAY_BOOKING_COUNT.where(Menu.meal == Meal.LUNCH).label("today_lunch_count"),
    exists()
    .where(Menu.date.between(bindparam("next_monday"), bindparam("next_sunday")))
    .label("is_next_week_published"),
)


async def get_dining_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> DiningSummary:
    today = get_local_date(now)
    next_monday = get_week_start(today) + timedelta(weeks=1)
    return await fetch_one(
        db_session,
        DiningSummary,
        _MANAGER_SUMMARY if Role.AFFAIRS_MANAGER in person.roles else _STAFF_SUMMARY,
        {
            "person_id": person.id,
            "now": now,
            "today": today,
            "next_monday": next_monday,
            "next_sunday": next_monday + timedelta(days=6),
        },
    )
