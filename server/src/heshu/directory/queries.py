"""Lookups of people that other features share."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from heshu.core.database import DictBundle, get_schema_columns
from heshu.core.errors import ConflictError, NotFoundError
from heshu.directory.errors import DirectoryErrorCode
from heshu.directory.models import Department, Person, Role
from heshu.directory.schemas import PersonSummary

# Both require an outer join from Person to Department.
RANK_ORDER = (Department.tree_order, Person.sort_order, Person.id)
DEPARTMENT_NAME = func.coalesce(Department.name, "").label("department_name")


def bundle_person_summary(name: str) -> DictBundle:
    """Select a `PersonSummary` as the column `name`. The statement must outer join `Person.department`."""
    return DictBundle(name, *get_schema_columns(Person, PersonSummary), DEPARTMENT_NAME)


def select_people() -> Select[Person]:
    """Select people in rank order, with their departments loaded."""
    return select(Person).outerjoin(Person.department).options(contains_eager(Person.department)).order_by(*RANK_ORDER)


def select_subtree_ids(department_ids: Collection[UUID]) -> Select[UUID]:
    """Select `department_ids` and the ids of all their descendants."""
    subtree = select(Department.id).where(Department.id.in_(department_ids)).cte(recursive=True)
    subtree = subtree.union(select(Department.id).where(Department.parent_id == subtree.c.id))
    return select(subtree.c.id)


async def get_person(db_session: AsyncSession, person_id: UUID) -> Person:
    person = await db_session.scalar(select_people().where(Person.id == person_id))
    if person is None:
        raise NotFoundError(f"person_id={person_id} does not exist")
    return person


async def find_person_by_phone(db_session: AsyncSession, phone: str) -> Person | None:
    return await db_session.scalar(select_people().where(Person.phone == phone))


async def list_active_people_with_role(db_session: AsyncSession, role: Role) -> list[Person]:
    return list(await db_session.scalars(select_people().where(Person.active, Person.roles.contains([role]))))


async def lock_active_people(db_session: AsyncSession, person_ids: Iterable[UUID]) -> list[Person]:
    """Return the people in the order of `person_ids`, each once, or raise if one is absent or deactivated.

    The shared lock makes a concurrent deactivation wait, so that it sees the work that the caller assigns.
    Call this before locking a feature's own rows: deactivation locks in that order too.
    """
    unique_ids = list(dict.fromkeys(person_ids))
    statement = select_people().where(Person.id.in_(unique_ids)).with_for_update(read=True, of=Person)
    people = await db_session.scalars(statement.execution_options(populate_existing=True))
    people_by_id = {person.id: person for person in people}
    for person_id in unique_ids:
        person = people_by_id.get(person_id)
        if person is None:
            raise NotFoundError(f"person_id={person_id} does not exist")
        if not person.active:
            raise ConflictError(
                DirectoryErrorCode.PERSON_INACTIVE, f"person_id={person_id} is deactivated", {"name": person.name}
            )
    return [people_by_id[person_id] for person_id in unique_ids]
