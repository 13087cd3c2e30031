"""The copy of the directory that phones download."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.directory.models import Department, DirectoryRevision, Person
from heshu.directory.queries import select_people
from heshu.directory.schemas import DirectoryResponse


async def get_directory_etag(db_session: AsyncSession) -> str:
    """Call this before `load_directory`, so that a concurrent change leaves the ETag outdated, never the content."""
    revisions = await db_session.scalars(select(DirectoryRevision.revision))
    return f'"{revisions.one()}"'


async def load_directory(db_session: AsyncSession) -> DirectoryResponse:
    return DirectoryResponse(
        departments=list(await db_session.scalars(select(Department).order_by(Department.tree_order))),
        people=list(await db_session.scalars(select_people().where(Person.active))),
    )
