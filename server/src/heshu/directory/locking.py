from uuid import UUID

from sqlalchemy import ColumnExpressionArgument
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import acquire_transaction_lock
from heshu.directory.models import Person
from heshu.directory.queries import get_person, select_people


async def lock_directory(db_session: AsyncSession) -> None:
    """Serialize changes to people and departments. Every such change calls this before it reads.

    Their invariants span many rows: an acyclic department tree, rank order, at least one officeAdmin.
    """
    await acquire_transaction_lock(db_session, "directory")


async def lock_people(db_session: AsyncSession, *conditions: ColumnExpressionArgument[bool]) -> list[Person]:
    """Lock the directory and the matching people for a change, and return them in rank order.

    This waits for transactions that assign them work through `lock_active_people`, which locks in the same order.
    """
    await lock_directory(db_session)
    statement = select_people().where(*conditions).with_for_update(key_share=True, of=Person)
    return list(await db_session.scalars(statement.execution_options(populate_existing=True)))


async def lock_person(db_session: AsyncSession, person_id: UUID) -> Person:
    await lock_people(db_session, Person.id == person_id)
    return await get_person(db_session, person_id)
