"""Headcounts of one day. A person counts in their current department."""

from datetime import date

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import fetch_all
from heshu.dining.models import BookingState, Meal, MealBooking, Menu
from heshu.dining.schemas import DepartmentMealCounts, MealCounts, MealCountsResponse, PersonMealCounts
from heshu.directory.models import Department, Person
from heshu.directory.queries import DEPARTMENT_NAME, RANK_ORDER

_COUNTS_BY_DEPARTMENT = (
    select(
        Department.id.label("department_id"),
        DEPARTMENT_NAME,
        *(func.count().filter(Menu.meal == meal).label(meal.value) for meal in Meal),
    )
    .select_from(MealBooking)
    .join(Menu)
    .join(Person)
    .outerjoin(Person.department)
    .where(MealBooking.state == BookingState.BOOKED)
    .group_by(Department.id)
)


async def count_meals(db_session: AsyncSession, day: date) -> MealCountsResponse:
    statement = _COUNTS_BY_DEPARTMENT.where(Menu.date == day).order_by(Department.tree_order)
    departments = await fetch_all(db_session, DepartmentMealCounts, statement)
    totals = MealCounts(
        breakfast=sum(department.breakfast for department in departments),
        lunch=sum(department.lunch for department in departments),
        dinner=sum(department.dinner for department in departments),
    )
    return MealCountsResponse(totals=totals, departments=departments)


async def list_diners(db_session: AsyncSession, day: date) -> list[PersonMealCounts]:
    """Return everyone with a booking on `day`, in rank order."""
    statement = (
        _COUNTS_BY_DEPARTMENT.add_columns(Person.id.label("person_id"), Person.name)
        .where(Menu.date == day)
        .group_by(Person.id)
        .order_by(*RANK_ORDER)
    )
    return await fetch_all(db_session, PersonMealCounts, statement)
