"""Who may open which door. Each change is audited with the person as its subject."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.models import AccessGrant, Door
from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.database import get_entity, lock_entity
from heshu.directory.models import Person
from heshu.directory.queries import lock_active_people


async def list_granted_person_ids(db_session: AsyncSession, door_id: UUID) -> list[UUID]:
    door = await get_entity(db_session, Door, door_id)
    statement = select(AccessGrant.person_id).where(AccessGrant.door_id == door.id, AccessGrant.active)
    return list(await db_session.scalars(statement))


async def set_grants(
    db_session: AsyncSession, *, door_id: UUID, person_ids: Collection[UUID], active: bool, actor: Person, now: datetime
) -> int:
    """Grant or revoke a door, and return the number of people whose grant changed."""
    if active:
        people = await lock_active_people(db_session, person_ids)
    else:
        people = list(await db_session.scalars(select(Person).where(Person.id.in_(person_ids))))
    # This lock serializes changes to the door's grants. It does not block scans.
    door = await lock_entity(db_session, Door, door_id)
    granted_ids = set(await list_granted_person_ids(db_session, door_id))
    changed_people = [person for person in people if (person.id in granted_ids) != active]
    if not changed_people:
        return 0

    await db_session.execute(
        insert(AccessGrant).on_conflict_do_update(index_elements=["person_id", "door_id"], set_={"active": active}),
        [{"person_id": person.id, "door_id": door_id, "active": active} for person in changed_people],
    )
    door_values = {"doorName": door.name}
    for person in changed_people:
        record_audit_event(
            db_session,
            action=AuditAction.ACCESS_GRANTED if active else AuditAction.ACCESS_REVOKED,
            actor=actor,
            now=now,
            subject_id=person.id,
            subject_name=person.name,
            before=None if active else door_values,
            after=door_values if active else None,
        )
    return len(changed_people)
