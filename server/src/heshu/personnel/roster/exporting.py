"""Export of the directory and of a preview's error rows, as workbooks that the import reads."""

import asyncio
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.spreadsheets import Sheet, build_workbook
from heshu.directory.models import Person
from heshu.personnel.roster.cells import format_department_path
from heshu.personnel.roster.columns import Column
from heshu.personnel.roster.schemas import RosterErrorRow, RosterRow, RosterRowErrorCode
from heshu.personnel.roster.snapshot import DirectorySnapshot, load_directory_snapshot

_COLUMN_WIDTHS = {
    Column.NAME: 12,
    Column.PHONE: 15,
    Column.DEPARTMENT: 30,
    Column.TITLE: 20,
    Column.IS_LEADER: 10,
    Column.OFFICE_PHONE: 16,
    Column.DUTIES: 40,
}
_LEADER_TEXTS = {True: "是", False: "否", None: None}
# Not a valid flag, so the row is an error again if it is imported uncorrected.
_UNKNOWN_LEADER_TEXT = "待确认"


async def export_directory(db_session: AsyncSession, *, actor: Person, now: datetime) -> bytes:
    """Return the active people in rank order."""
    sheet = await asyncio.to_thread(_build_directory_sheet, await load_directory_snapshot(db_session))
    record_audit_event(
        db_session, action=AuditAction.DIRECTORY_EXPORTED, actor=actor, now=now, after={"rowCount": len(sheet.rows)}
    )
    return await build_workbook(sheet)


async def export_error_rows(rows: list[RosterErrorRow]) -> bytes:
    return await build_workbook(await asyncio.to_thread(_build_error_sheet, rows))


def _build_directory_sheet(snapshot: DirectorySnapshot) -> Sheet:
    people = [person for person in snapshot.people if person.active]
    # People without a department come first, where the import cannot fill their empty cell from the row above.
    people.sort(key=lambda person: person.department_id is not None)
    records = [_get_cells(person, snapshot.get_department_path(person)) for person in people]
    return Sheet(
        name="通讯录",
        column_widths={column.value: width for column, width in _COLUMN_WIDTHS.items()},
        rows=[[cells[column] for column in _COLUMN_WIDTHS] for cells in records],
    )


def _build_error_sheet(rows: list[RosterErrorRow]) -> Sheet:
    records = [_get_error_cells(row) for row in rows]
    # A column that the original file lacks is omitted, because importing it empty would clear the stored values.
    columns = [column for column in _COLUMN_WIDTHS if any(cells[column] is not None for cells in records)]
    return Sheet(
        name="错误行",
        column_widths={"原行号": 8, **{column.value: _COLUMN_WIDTHS[column] for column in columns}, "错误原因": 50},
        rows=[
            [row.row_number, *(cells[column] for column in columns), row.reason]
            for row, cells in zip(rows, records, strict=True)
        ],
    )


def _get_error_cells(row: RosterErrorRow) -> dict[Column, str | None]:
    cells = _get_cells(row, row.department_path)
    if row.error_code is RosterRowErrorCode.INVALID_LEADER_FLAG:
        cells[Column.IS_LEADER] = _UNKNOWN_LEADER_TEXT
    return cells


def _get_cells(source: Person | RosterRow, department_path: Sequence[str] | None) -> dict[Column, str | None]:
    return {
        Column.NAME: source.name,
        Column.PHONE: source.phone,
        Column.DEPARTMENT: None if department_path is None else format_department_path(department_path),
        Column.TITLE: source.title,
        Column.IS_LEADER: _LEADER_TEXTS[source.is_leader],
        Column.OFFICE_PHONE: source.office_phone,
        Column.DUTIES: source.duties,
    }
