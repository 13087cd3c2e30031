"""Changes to people that involve no other feature."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.database import get_entity
from heshu.core.errors import ConflictError
from heshu.directory.errors import DirectoryErrorCode
from heshu.directory.locking import lock_directory
from heshu.directory.models import Department, Person, Role
from heshu.directory.pinyin import get_name_pinyin
from heshu.directory.queries import find_person_by_phone, list_active_people_with_role
from heshu.directory.schemas import PersonCreate, PersonResponse

_AUDITED_FIELDS = {
    "name",
    "phone",
    "department_name",
    "title",
    "office_phone",
    "duties",
    "is_leader",
    "roles",
    "active",
}


async def create_person(
    db_session: AsyncSession, *, fields: PersonCreate, actor: Person | None, now: datetime
) -> Person:
    """Add a person with the lowest rank of their department."""
    await lock_directory(db_session)
    person = Person(
        **fields.model_dump(by_alias=False),
        department=await get_entity(db_session, Department, fields.department_id),
        sort_order=await get_next_sort_order(db_session, fields.department_id),
    )
    await insert_person(db_session, person=person, actor=actor, now=now)
    return person


async def create_admin(db_session: AsyncSession, *, name: str, phone: str, now: datetime) -> Person:
    """Add an officeAdmin without a department, for the console."""
    await lock_directory(db_session)
    person = Person(name=name, phone=phone, department=None, roles=[Role.STAFF, Role.OFFICE_ADMIN])
    await insert_person(db_session, person=person, actor=None, now=now)
    return person


async def insert_person(db_session: AsyncSession, *, person: Person, actor: Person | None, now: datetime) -> None:
    """Requires the directory lock."""
    if person.phone:
        await check_phone_available(db_session, person.phone)
    person.name_pinyin = get_name_pinyin(person.name)
    person.updated_at = now
    db_session.add(person)
    await db_session.flush()
    record_person_change(db_session, action=AuditAction.PERSON_CREATED, person=person, before={}, actor=actor, now=now)


async def check_admin_exists(db_session: AsyncSession) -> None:
    """Call this after a change to roles or to the active flag. The error rolls that change back."""
    if not await list_active_people_with_role(db_session, Role.OFFICE_ADMIN):
        raise ConflictError(
            DirectoryErrorCode.LAST_ADMIN, f"no active person with role={Role.OFFICE_ADMIN} would remain"
        )


async def check_phone_available(db_session: AsyncSession, phone: str) -> None:
    holder = await find_person_by_phone(db_session, phone)
    if holder is not None:
        raise ConflictError(
            DirectoryErrorCode.DUPLICATE_PHONE,
            f"phone is held by person_id={holder.id} name={holder.name!r}",
            {"personId": holder.id, "name": holder.name, "active": holder.active},
        )


async def get_next_sort_order(db_session: AsyncSession, department_id: UUID) -> int:
    statement = select(func.max(Person.sort_order) + 1).where(Person.department_id == department_id)
    return await db_session.scalar(statement) or 0


def get_audit_values(person: Person) -> dict[str, object]:
    return PersonResponse.model_validate(person).model_dump(include=_AUDITED_FIELDS)


def record_person_change(
    db_session: AsyncSession,
    *,
    action: AuditAction,
    person: Person,
    before: dict[str, object],
    actor: Person | None,
    now: datetime,
) -> None:
    """Set `person.updated_at`, and audit the fields that differ from `before`, a result of `get_audit_values`."""
    person.updated_at = now
    record_audit_event(
        db_session,
        action=action,
        actor=actor,
        now=now,
        subject_id=person.id,
        subject_name=person.name,
        before=before,
        after=get_audit_values(person),
    )
