"""The copy of the directory that phones download."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import fetch_all, get_schema_columns
from heshu.directory.models import Department, DirectoryRevision, Person
from heshu.directory.queries import DEPARTMENT_NAME, RANK_ORDER
from heshu.directory.schemas import DirectoryResponse, PersonResponse


async def get_directory_etag(db_session: AsyncSession) -> str:
    """Call this before `load_directory`, so that a concurrent change leaves the ETag outdated, never the content."""
    revisions = await db_session.scalars(select(DirectoryRevision.revision))
    return f'"{revisions.one()}"'


async def load_directory(db_session: AsyncSession) -> DirectoryResponse:
    active_people = (
        select(*get_schema_columns(Person, PersonResponse), DEPARTMENT_NAME)
        .outerjoin_from(Person, Department)
        .where(Person.active)
        .order_by(*RANK_ORDER)
    )
    return DirectoryResponse(
        departments=list(await db_session.scalars(select(Department).order_by(Department.tree_order))),
        people=await fetch_all(db_session, PersonResponse, active_people),
    )
