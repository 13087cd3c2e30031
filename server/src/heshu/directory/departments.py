"""Changes to the department tree."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.database import get_entity
from heshu.core.errors import ConflictError
from heshu.directory.errors import DirectoryErrorCode
from heshu.directory.locking import lock_directory
from heshu.directory.models import Department, Person
from heshu.directory.schemas import DepartmentCreate

MAX_DEPARTMENT_DEPTH = 8


async def create_department(
    db_session: AsyncSession, *, fields: DepartmentCreate, actor: Person | None, now: datetime
) -> Department:
    """Add a department after its siblings."""
    await lock_directory(db_session)
    parent = await get_entity(db_session, Department, fields.parent_id) if fields.parent_id else None
    siblings = list(await db_session.scalars(select(Department).where(Department.parent_id == fields.parent_id)))
    if any(sibling.name == fields.name for sibling in siblings):
        raise ConflictError(
            DirectoryErrorCode.DUPLICATE_DEPARTMENT_NAME,
            f"name={fields.name!r} already exists under parent_id={fields.parent_id}",
            {"name": fields.name},
        )
    sort_order = max((sibling.sort_order + 1 for sibling in siblings), default=0)
    department = Department(name=fields.name, parent_id=fields.parent_id, sort_order=sort_order)
    db_session.add(department)
    await update_tree_order(db_session)
    record_audit_event(
        db_session,
        action=AuditAction.DEPARTMENT_CREATED,
        actor=actor,
        now=now,
        subject_id=department.id,
        subject_name=department.name,
        after={"name": department.name, "parentName": parent.name if parent else ""},
    )
    return department


async def update_tree_order(db_session: AsyncSession) -> None:
    """Recompute every `Department.tree_order` after a change to the tree, and check the depth limit."""
    children_by_parent_id: defaultdict[UUID | None, list[Department]] = defaultdict(list)
    for department in await db_session.scalars(select(Department).order_by(Department.sort_order)):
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
