"""The whole directory in memory, so that the number of queries does not depend on the number of rows."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.directory.locking import lock_directory
from heshu.directory.models import Department, Person
from heshu.directory.queries import select_people
from heshu.personnel.roster.cells import DepartmentPath

# Other requests run between batches.
_FETCH_BATCH_SIZE = 1000


@dataclass(frozen=True)
class DirectorySnapshot:
    # In rank order, deactivated people included.
    people: list[Person]
    # In depth-first order.
    departments_by_path: dict[DepartmentPath, Department]
    # The id None has the empty path.
    paths_by_department_id: dict[UUID | None, DepartmentPath]

    def get_department_path(self, person: Person) -> DepartmentPath:
        return self.paths_by_department_id[person.department_id]


async def load_directory_snapshot(db_session: AsyncSession) -> DirectorySnapshot:
    """Lock the directory, so that people and departments are consistent until the transaction ends, and read it."""
    await lock_directory(db_session)
    # Authentication loaded the caller and their department before the lock, so loaded rows are refreshed.
    statement = select(Department).order_by(Department.tree_order).execution_options(populate_existing=True)
    departments = list(await db_session.scalars(statement))
    paths_by_id: dict[UUID | None, DepartmentPath] = {None: ()}
    for department in departments:
        paths_by_id[department.id] = (*paths_by_id[department.parent_id], department.name)
    people = await db_session.stream_scalars(
        select_people().execution_options(populate_existing=True, yield_per=_FETCH_BATCH_SIZE)
    )
    return DirectorySnapshot(
        people=[person async for batch in people.partitions() for person in batch],
        departments_by_path={paths_by_id[department.id]: department for department in departments},
        paths_by_department_id=paths_by_id,
    )
