"""Changes to the department tree."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.database import get_entity, lock_entity
from heshu.core.errors import ConflictError
from heshu.directory.errors import DirectoryErrorCode
from heshu.directory.locking import lock_directory
from heshu.directory.models import Department, Person
from heshu.directory.queries import select_subtree_ids
from heshu.directory.schemas import DepartmentCreate, DepartmentUpdate

MAX_DEPARTMENT_DEPTH = 8


async def create_department(
    db_session: AsyncSession, *, fields: DepartmentCreate, actor: Person | None, now: datetime
) -> Department:
    """Add a department after its siblings."""
    await lock_directory(db_session)
    department = Department()
    await _set_name_and_parent(db_session, department=department, name=fields.name, parent_id=fields.parent_id)
    db_session.add(department)
    await update_tree_order(db_session)
    await record_department_change(
        db_session, action=AuditAction.DEPARTMENT_CREATED, department=department, before={}, actor=actor, now=now
    )
    return department


async def update_department(
    db_session: AsyncSession, *, department_id: UUID, changes: DepartmentUpdate, actor: Person, now: datetime
) -> Department:
    """Rename a department, or move it with its sub-departments to the end of another parent."""
    await lock_directory(db_session)
    department = await lock_entity(db_session, Department, department_id)
    name = changes.name or department.name
    parent_id = changes.parent_id if "parent_id" in changes.model_fields_set else department.parent_id
    if (name, parent_id) == (department.name, department.parent_id):
        return department
    if parent_id in set(await db_session.scalars(select_subtree_ids([department_id]))):
        raise ConflictError(
            DirectoryErrorCode.DEPARTMENT_CYCLE,
            f"parent_id={parent_id} is in the subtree of department_id={department_id}",
        )

    before = await _get_audit_values(db_session, department)
    await _set_name_and_parent(db_session, department=department, name=name, parent_id=parent_id)
    await update_tree_order(db_session)
    await record_department_change(
        db_session, action=AuditAction.DEPARTMENT_UPDATED, department=department, before=before, actor=actor, now=now
    )
    return department


async def delete_department(db_session: AsyncSession, *, department_id: UUID, actor: Person, now: datetime) -> None:
    """Delete a department that has no sub-department and no active person. Deactivated people lose their reference."""
    await lock_directory(db_session)
    department = await lock_entity(db_session, Department, department_id)
    has_people = await db_session.scalar(select(exists().where(Person.department_id == department_id, Person.active)))
    if has_people or await list_children(db_session, department_id):
        raise ConflictError(
            DirectoryErrorCode.DEPARTMENT_NOT_EMPTY,
            f"department_id={department_id} has active people or sub-departments",
        )
    record_audit_event(
        db_session,
        action=AuditAction.DEPARTMENT_DELETED,
        actor=actor,
        now=now,
        subject_id=department.id,
        subject_name=department.name,
        before=await _get_audit_values(db_session, department),
    )
    await db_session.delete(department)


async def find_parent(db_session: AsyncSession, parent_id: UUID | None) -> Department | None:
    """Return None for the top level. Raise `NotFoundError` for an unknown `parent_id`."""
    return await get_entity(db_session, Department, parent_id) if parent_id else None


async def list_children(db_session: AsyncSession, parent_id: UUID | None) -> list[Department]:
    statement = select(Department).where(Department.parent_id == parent_id).order_by(Department.sort_order)
    return list(await db_session.scalars(statement.execution_options(populate_existing=True)))


async def update_tree_order(db_session: AsyncSession) -> None:
    """Recompute every `Department.tree_order` after a change to the tree, and check the depth limit."""
    children_by_parent_id: defaultdict[UUID | None, list[Department]] = defaultdict(list)
    # Authentication loaded the caller's department before the directory was locked, so loaded rows are refreshed.
    statement = select(Department).order_by(Department.sort_order).execution_options(populate_existing=True)
    for department in await db_session.scalars(statement):
        children_by_parent_id[department.parent_id].append(department)

    def iterate_subtree(parent_id: UUID | None, depth: int) -> Iterator[Department]:
        for child in children_by_parent_id[parent_id]:
            if depth > MAX_DEPARTMENT_DEPTH:
                raise ConflictError(
                    DirectoryErrorCode.DEPARTMENT_TOO_DEEP,
                    f"depth={depth} of department_id={child.id} exceeds {MAX_DEPARTMENT_DEPTH}",
                    {"maxDepth": MAX_DEPARTMENT_DEPTH},
                )
            yield child
            yield from iterate_subtree(child.id, depth + 1)

    for index, department in enumerate(iterate_subtree(None, depth=1)):
        department.tree_order = index


async def record_department_change(
    db_session: AsyncSession,
    *,
    action: AuditAction,
    department: Department,
    before: dict[str, object],
    actor: Person | None,
    now: datetime,
) -> None:
    """Audit the name and the parent of `department` where they differ from `before`."""
    record_audit_event(
        db_session,
        action=action,
        actor=actor,
        now=now,
        subject_id=department.id,
        subject_name=department.name,
        before=before,
        after=await _get_audit_values(db_session, department),
    )


async def _set_name_and_parent(
    db_session: AsyncSession, *, department: Department, name: str, parent_id: UUID | None
) -> None:
    await find_parent(db_session, parent_id)
    children = await list_children(db_session, parent_id)
    if any(child.name == name for child in children):
        raise ConflictError(
            DirectoryErrorCode.DUPLICATE_DEPARTMENT_NAME,
            f"name={name!r} already exists under parent_id={parent_id}",
            {"name": name},
        )
    if department not in children:
        department.sort_order = max((child.sort_order + 1 for child in children), default=0)
    department.name = name
    department.parent_id = parent_id


async def _get_audit_values(db_session: AsyncSession, department: Department) -> dict[str, object]:
    parent = await find_parent(db_session, department.parent_id)
    return {"name": department.name, "parentName": parent.name if parent else ""}
