"""Writing of an import plan to the database, with an audit event for each change."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.directory.departments import record_department_change, update_tree_order
from heshu.directory.locking import lock_people
from heshu.directory.models import Department, Person, Role
from heshu.directory.people import get_audit_values, record_person_change
from heshu.directory.pinyin import get_name_pinyin
from heshu.meetings.staff_changes import restore_invitations
from heshu.personnel.roster.cells import DepartmentPath
from heshu.personnel.roster.plan import RosterPlan, RowPlan
from heshu.personnel.roster.ranking import sort_by_rank
from heshu.personnel.roster.schemas import RosterConflictKind, RosterRowAction
from heshu.personnel.roster.snapshot import DirectorySnapshot
from heshu.personnel.updates import change_phone

# A flush occupies the event loop while it builds its statements, so a large import is written in small batches.
_WRITE_BATCH_SIZE = 100


async def apply_plan(
    db_session: AsyncSession, *, plan: RosterPlan, snapshot: DirectorySnapshot, actor: Person, now: datetime
) -> None:
    updated_people = [row_plan.person for row_plan in plan.rows if row_plan.action is RosterRowAction.UPDATE]
    await lock_people(db_session, Person.id.in_([person.id for person in updated_people if person]))
    departments_by_path = await _create_departments(
        db_session, new_paths=plan.new_department_paths, snapshot=snapshot, actor=actor, now=now
    )
    for path, people in plan.reordered_people_by_path.items():
        _record_reordering(db_session, department=departments_by_path[path], people=people, actor=actor, now=now)
    for row_count, row_plan in enumerate(plan.rows, start=1):
        department = departments_by_path.get(row_plan.department_path)
        if row_plan.action is RosterRowAction.ADD:
            await _add_person(db_session, row_plan=row_plan, department=department, actor=actor, now=now)
        elif person := row_plan.person:
            await _update_person(
                db_session, person=person, row_plan=row_plan, department=department, actor=actor, now=now
            )
        if row_count % _WRITE_BATCH_SIZE == 0:
            await db_session.flush()
    for person, sort_order in plan.unlisted_sort_orders.items():
        person.sort_order = sort_order


async def _create_departments(
    db_session: AsyncSession,
    *,
    new_paths: list[DepartmentPath],
    snapshot: DirectorySnapshot,
    actor: Person,
    now: datetime,
) -> dict[DepartmentPath, Department]:
    """Add each department after its siblings, and return all departments."""
    departments_by_path = dict(snapshot.departments_by_path)
    last_sort_orders = {department.parent_id: department.sort_order for department in departments_by_path.values()}
    for path in new_paths:
        parent = departments_by_path.get(path[:-1])
        parent_id = parent.id if parent else None
        last_sort_orders[parent_id] = last_sort_orders.get(parent_id, -1) + 1
        department = Department(id=uuid4(), name=path[-1], parent_id=parent_id, sort_order=last_sort_orders[parent_id])
        db_session.add(department)
        departments_by_path[path] = department
    await update_tree_order(db_session)
    for department in (departments_by_path[path] for path in new_paths):
        await record_department_change(
            db_session, action=AuditAction.DEPARTMENT_CREATED, department=department, before={}, actor=actor, now=now
        )
    return departments_by_path


async def _add_person(
    db_session: AsyncSession, *, row_plan: RowPlan, department: Department | None, actor: Person, now: datetime
) -> None:
    row, conflict = row_plan.row, row_plan.conflict
    if conflict and conflict.kind is RosterConflictKind.PERSON_INACTIVE:
        await _release_phone(db_session, person=conflict.person, actor=actor, now=now)
    # Column defaults apply only at flush, and the audit event needs every value before that.
    person = Person(
        id=uuid4(),
        name=row.name,
        name_pinyin=get_name_pinyin(row.name),
        phone=row.phone,
        department=department,
        sort_order=row_plan.sort_order,
        title=row.title or "",
        office_phone=row.office_phone or "",
        duties=row.duties or "",
        is_leader=bool(row.is_leader),
        roles=[Role.STAFF],
        active=True,
    )
    db_session.add(person)
    record_person_change(db_session, action=AuditAction.PERSON_CREATED, person=person, before={}, actor=actor, now=now)


async def _release_phone(db_session: AsyncSession, *, person: Person, actor: Person, now: datetime) -> None:
    before = get_audit_values(person)
    person.phone = None
    record_person_change(
        db_session, action=AuditAction.PERSON_UPDATED, person=person, before=before, actor=actor, now=now
    )
    # The unique constraint requires this update to precede the insertion of the new holder.
    await db_session.flush()


async def _update_person(
    db_session: AsyncSession,
    *,
    person: Person,
    row_plan: RowPlan,
    department: Department | None,
    actor: Person,
    now: datetime,
) -> None:
    if row_plan.sort_order is not None:
        person.sort_order = row_plan.sort_order
    if row_plan.action is RosterRowAction.UNCHANGED:
        return
    before = get_audit_values(person)
    action = AuditAction.PERSON_UPDATED if person.active else AuditAction.PERSON_REACTIVATED
    if not person.active:
        # An import never grants a role, so a returning person does not regain theirs.
        person.roles = [Role.STAFF]
    if row_plan.row.phone != person.phone:
        await change_phone(db_session, person=person, phone=row_plan.row.phone, now=now)
    for field, value in row_plan.changed_values.items():
        setattr(person, field, value)
    person.name_pinyin = get_name_pinyin(person.name)
    person.department = department
    record_person_change(db_session, action=action, person=person, before=before, actor=actor, now=now)
    if action is AuditAction.PERSON_REACTIVATED:
        await restore_invitations(db_session, person=person, now=now)


def _record_reordering(
    db_session: AsyncSession, *, department: Department, people: list[Person], actor: Person, now: datetime
) -> None:
    """Call this before the sort orders change. `people` is in the new order."""
    record_audit_event(
        db_session,
        action=AuditAction.PEOPLE_REORDERED,
        actor=actor,
        now=now,
        subject_id=department.id,
        subject_name=department.name,
        before={"order": [person.name for person in sort_by_rank(people)]},
        after={"order": [person.name for person in people]},
    )
