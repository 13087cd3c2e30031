"""The preview of an import."""

import asyncio

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.personnel.roster.cells import format_department_path
from heshu.personnel.roster.parsing import parse_roster
from heshu.personnel.roster.plan import RowPlan
from heshu.personnel.roster.planning import plan_import
from heshu.personnel.roster.schemas import (
    RosterFieldChange,
    RosterFilePreview,
    RosterPreview,
    RosterRow,
    RosterRowPreview,
)
from heshu.personnel.roster.snapshot import DirectorySnapshot, load_directory_snapshot


async def preview_file(db_session: AsyncSession, content: bytes) -> RosterFilePreview:
    roster = await asyncio.to_thread(parse_roster, content)
    preview = await preview_rows(db_session, roster.rows)
    return RosterFilePreview(
        **dict(preview),
        ignored_columns=roster.ignored_columns,
        ignored_sheets=roster.ignored_sheets,
        filled_department_count=roster.filled_department_count,
    )


async def preview_rows(db_session: AsyncSession, rows: list[RosterRow]) -> RosterPreview:
    snapshot = await load_directory_snapshot(db_session)
    return await asyncio.to_thread(_build_preview, rows, snapshot)


def _build_preview(rows: list[RosterRow], snapshot: DirectorySnapshot) -> RosterPreview:
    plan = plan_import(rows, snapshot)
    return RosterPreview(
        rows=[_build_row_preview(row_plan, snapshot) for row_plan in plan.rows],
        new_department_paths=plan.new_department_paths,
        reordered_department_paths=list(plan.reordered_people_by_path),
    )


def _build_row_preview(row_plan: RowPlan, snapshot: DirectorySnapshot) -> RosterRowPreview:
    fields = dict(row_plan.row) | {"error_code": row_plan.error_code}
    if row_plan.row.department_path and row_plan.department_path:
        fields["department_path"] = row_plan.department_path
    return RosterRowPreview(
        **fields,
        action=row_plan.action,
        changes=_list_changes(row_plan, snapshot),
        conflict=row_plan.conflict,
        duplicate_row_index=row_plan.duplicate_row_index,
    )


def _list_changes(row_plan: RowPlan, snapshot: DirectorySnapshot) -> list[RosterFieldChange]:
    person = row_plan.person
    if person is None:
        return []
    changes = [
        RosterFieldChange(field=to_camel(field), before=getattr(person, field), after=value)
        for field, value in row_plan.changed_values.items()
    ]
    if row_plan.changes_department:
        before = format_department_path(snapshot.get_department_path(person))
        after = format_department_path(row_plan.department_path)
        changes.append(RosterFieldChange(field="departmentName", before=before, after=after))
    return changes
