"""The order of sibling departments, and the rank order of a department's people."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.database import get_entity
from heshu.core.errors import ConflictError
from heshu.directory.departments import find_parent, list_children, update_tree_order
from heshu.directory.errors import DirectoryErrorCode
from heshu.directory.locking import lock_directory, lock_people
from heshu.directory.models import Department, Person


async def reorder_departments(
    db_session: AsyncSession, *, parent_id: UUID | None, department_ids: list[UUID], actor: Person, now: datetime
) -> None:
    await lock_directory(db_session)
    _apply_order(
        db_session,
        parent=await find_parent(db_session, parent_id),
        entities=await list_children(db_session, parent_id),
        ordered_ids=department_ids,
        action=AuditAction.DEPARTMENTS_REORDERED,
        actor=actor,
        now=now,
    )
    await update_tree_order(db_session)


async def reorder_people(
    db_session: AsyncSession, *, department_id: UUID, person_ids: list[UUID], actor: Person, now: datetime
) -> None:
    people = await lock_people(db_session, Person.department_id == department_id, Person.active)
    _apply_order(
        db_session,
        parent=await get_entity(db_session, Department, department_id),
        entities=people,
        ordered_ids=person_ids,
        action=AuditAction.PEOPLE_REORDERED,
        actor=actor,
        now=now,
    )


def _apply_order(
    db_session: AsyncSession,
    *,
    parent: Department | None,
    entities: Sequence[Department | Person],
    ordered_ids: list[UUID],
    action: AuditAction,
    actor: Person,
    now: datetime,
) -> None:
    """Number `entities`, which are in their current order, by `ordered_ids`."""
    entities_by_id = {entity.id: entity for entity in entities}
    if sorted(ordered_ids) != sorted(entities_by_id):
        raise ConflictError(
            DirectoryErrorCode.ORDER_OUTDATED,
            f"the {len(ordered_ids)} given ids are not a permutation of the {len(entities)} current ids",
        )
    if ordered_ids == list(entities_by_id):
        return
    for index, entity_id in enumerate(ordered_ids):
        entities_by_id[entity_id].sort_order = index
    record_audit_event(
        db_session,
        action=action,
        actor=actor,
        now=now,
        subject_id=parent.id if parent else None,
        subject_name=parent.name if parent else None,
        before={"order": [entity.name for entity in entities]},
        after={"order": [entities_by_id[entity_id].name for entity_id in ordered_ids]},
    )
