"""Extraction of people's rows from the tables of a file."""

import re
from dataclasses import dataclass, field
from itertools import zip_longest

from heshu.core.errors import InvalidInputError
from heshu.directory.text import normalize_text
from heshu.personnel.errors import PersonnelErrorCode
from heshu.personnel.roster.cells import (
    get_name_key,
    is_valid_phone,
    normalize_phone_cell,
    parse_department_path,
    parse_leader_flag,
)
from heshu.personnel.roster.columns import (
    DEPARTMENT_COLUMNS,
    MAX_HEADER_ROW_NUMBER,
    Column,
    find_column_indexes,
    has_column_header,
    is_header_row,
)
from heshu.personnel.roster.fill_down import RowValues, fill_grouped_departments, replace_ditto_marks
from heshu.personnel.roster.limits import check_row_count
from heshu.personnel.roster.schemas import MAX_CELL_LENGTH, MAX_PATH_LENGTH, RosterRow, RosterRowErrorCode
from heshu.personnel.roster.tables import Table, read_tables

_FORMULA_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!"}
_TOTAL_LABELS = {"合计", "总计", "小计", "total"}
_ANY_COMMA = re.compile("[,，]")
_EMBEDDED_PHONE = re.compile(r"(?<![0-9])1[0-9]{10}(?![0-9])")


@dataclass(frozen=True)
class ParsedRoster:
    rows: list[RosterRow]
    ignored_columns: list[str]
    ignored_sheets: list[str]
    filled_department_count: int


@dataclass(frozen=True)
class _Block:
    """A header and the rows up to the next one. Printed rosters repeat the header on each page."""

    sheet_name: str
    header_cells: list[str]
    cells_by_row_number: dict[int, list[str]] = field(default_factory=dict)


def parse_roster(content: bytes) -> ParsedRoster:
    tables = read_tables(content)
    blocks = _find_blocks(tables)
    sheet_names = {block.sheet_name for block in blocks}
    rows: list[RosterRow] = []
    ignored_headers: list[str] = []
    filled_department_count = 0
    for block in blocks:
        column_indexes = find_column_indexes(block.header_cells)
        values_by_row_number = _read_person_values(block, column_indexes)
        row_values = list(values_by_row_number.values())
        replace_ditto_marks(row_values)
        filled_department_count += fill_grouped_departments(row_values)
        rows += _create_rows(block, values_by_row_number, sheet_name=block.sheet_name if len(sheet_names) > 1 else "")
        ignored_headers += [
            normalize_text(cell)
            for index, cell in enumerate(block.header_cells)
            if index not in column_indexes.values()
        ]
    if not rows:
        raise InvalidInputError(PersonnelErrorCode.ROSTER_EMPTY, "file has no rows below its header")
    return ParsedRoster(
        rows=rows,
        ignored_columns=[header for header in dict.fromkeys(ignored_headers) if header],
        ignored_sheets=[table.name for table in tables if table.name not in sheet_names],
        filled_department_count=filled_department_count,
    )


def _find_blocks(tables: list[Table]) -> list[_Block]:
    """Return the blocks that have rows. Of a header with two tiers, that leaves the lower tier."""
    blocks = []
    row_count = 0
    for table in tables:
        block = None
        for row_number, cells in enumerate(table.rows, start=1):
            if not any(cells):
                continue
            if is_header_row(cells):
                block = _Block(table.name, cells)
                blocks.append(block)
            elif block and _is_lower_header_tier(block, cells):
                block = _Block(table.name, _merge_header_tiers(block.header_cells, cells))
                blocks.append(block)
            elif block:
                # A line that is typed entirely with the other kind of comma is read as one cell.
                block.cells_by_row_number[row_number] = _ANY_COMMA.split(cells[0]) if len(cells) == 1 else cells
                row_count += 1
                check_row_count(row_count)
            elif row_number > MAX_HEADER_ROW_NUMBER:
                break
    if not blocks:
        raise InvalidInputError(
            PersonnelErrorCode.ROSTER_HEADER_NOT_FOUND,
            "file has no header row with both a name column (姓名, Name) and a phone column (手机号, Mobile)",
        )
    return [block for block in blocks if block.cells_by_row_number]


def _is_lower_header_tier(block: _Block, cells: list[str]) -> bool:
    """Recognize `办公` and `手机` under `联系电话` in a CSV file, where the cells under the other headers are empty."""
    return (
        not block.cells_by_row_number
        and has_column_header(cells, Column.PHONE)
        and is_header_row(_merge_header_tiers(block.header_cells, cells))
    )


def _merge_header_tiers(upper_cells: list[str], lower_cells: list[str]) -> list[str]:
    return [lower or upper for upper, lower in zip_longest(upper_cells, lower_cells, fillvalue="")]


def _read_person_values(block: _Block, column_indexes: dict[Column, int]) -> dict[int, RowValues]:
    """Return the recognized cells of each row that describes a person, by row number."""
    values_by_row_number = {}
    for row_number, cells in block.cells_by_row_number.items():
        values = {
            column: normalize_text(cells[index]) if index < len(cells) else ""
            for column, index in column_indexes.items()
        }
        if _describes_person(values, cells):
            values_by_row_number[row_number] = values
    return values_by_row_number


def _create_rows(block: _Block, values_by_row_number: dict[int, RowValues], *, sheet_name: str) -> list[RosterRow]:
    rows = []
    for row_number, values in values_by_row_number.items():
        row = _create_row(values, row_number=row_number, sheet_name=sheet_name)
        cells = block.cells_by_row_number[row_number]
        row.error_code = _find_cell_error(values, cells=cells, column_count=len(block.header_cells))
        rows.append(row)
    return rows


def _describes_person(values: RowValues, cells: list[str]) -> bool:
    """Return False for a note, a total or a vacant post. A row with a mobile number in any column is never dropped."""
    if any(map(_EMBEDDED_PHONE.search, cells)) or is_valid_phone(normalize_phone_cell(values[Column.PHONE])):
        return True
    is_total = any(get_name_key(cell).rstrip(":") in _TOTAL_LABELS for cell in cells)
    is_note = ":" in get_name_key(values[Column.NAME])
    return not is_total and not is_note and any(map(str.isalnum, values[Column.NAME] + values[Column.PHONE]))


def _create_row(values: RowValues, *, row_number: int, sheet_name: str) -> RosterRow:
    """A truncated value still exceeds its field's limit, so it is reported and never stored."""
    texts = {column: value[:MAX_CELL_LENGTH] for column, value in values.items()}
    # A unit without sections often has its own name in both columns.
    department_cells = dict.fromkeys(values[column] for column in DEPARTMENT_COLUMNS if column in values)
    department_path = [name[:MAX_CELL_LENGTH] for name in parse_department_path(department_cells)[:MAX_PATH_LENGTH]]
    return RosterRow(
        row_number=row_number,
        sheet_name=sheet_name[:MAX_CELL_LENGTH],
        name=texts[Column.NAME],
        phone=texts[Column.PHONE],
        department_path=department_path if department_cells else None,
        title=texts.get(Column.TITLE),
        is_leader=parse_leader_flag(texts[Column.IS_LEADER]) if Column.IS_LEADER in texts else None,
        office_phone=texts.get(Column.OFFICE_PHONE),
        duties=texts.get(Column.DUTIES),
    )


def _find_cell_error(values: RowValues, *, cells: list[str], column_count: int) -> RosterRowErrorCode | None:
    if any(cell.strip() for cell in cells[column_count:]):
        return RosterRowErrorCode.EXTRA_CELLS
    # In a short row, a comma inside a cell can be a mistyped delimiter that shifted the later cells.
    if len(cells) < column_count and any(map(_ANY_COMMA.search, cells)):
        return RosterRowErrorCode.MIXED_DELIMITERS
    if _FORMULA_ERRORS.intersection(values.values()):
        return RosterRowErrorCode.FORMULA_ERROR
    if parse_leader_flag(values.get(Column.IS_LEADER, "")) is None:
        return RosterRowErrorCode.INVALID_LEADER_FLAG
    return None
