"""The directory's part of the Home screen."""

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import fetch_one
from heshu.core.schemas import ApiModel
from heshu.directory.models import Department, Person, Role


class DirectorySummary(ApiModel):
    person_count: int
    department_count: int
    has_affairs_manager: bool


_SUMMARY_STATEMENT = select(
    select(func.count()).where(Person.active).label("person_count"),
    select(func.count(Department.id)).label("department_count"),
    exists().where(Person.active, Person.roles.contains([Role.AFFAIRS_MANAGER])).label("has_affairs_manager"),
)


async def get_directory_summary(db_session: AsyncSession) -> DirectorySummary:
    return await fetch_one(db_session, DirectorySummary, _SUMMARY_STATEMENT)
