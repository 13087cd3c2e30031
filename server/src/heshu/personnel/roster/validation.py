"""Normalization and validation of one row, whether it was read from a file or sent by a client."""

from pydantic import TypeAdapter, ValidationError

from heshu.directory.departments import MAX_DEPARTMENT_DEPTH
from heshu.directory.schemas import DepartmentName, Duties, JobTitle, OfficePhone, PersonName
from heshu.directory.text import normalize_name, normalize_text
from heshu.personnel.roster import cells
from heshu.personnel.roster.schemas import RosterRow, RosterRowErrorCode

# A row's fields do not show these errors, so they hold until the client clears `error_code`.
_CELL_ERROR_CODES = {
    RosterRowErrorCode.EXTRA_CELLS,
    RosterRowErrorCode.MIXED_DELIMITERS,
    RosterRowErrorCode.FORMULA_ERROR,
    RosterRowErrorCode.INVALID_LEADER_FLAG,
}
_LENGTH_RULES: list[tuple[str, TypeAdapter[str], RosterRowErrorCode]] = [
    ("name", TypeAdapter(PersonName), RosterRowErrorCode.NAME_TOO_LONG),
    ("title", TypeAdapter(JobTitle), RosterRowErrorCode.TITLE_TOO_LONG),
    ("office_phone", TypeAdapter(OfficePhone), RosterRowErrorCode.OFFICE_PHONE_TOO_LONG),
    ("duties", TypeAdapter(Duties), RosterRowErrorCode.DUTIES_TOO_LONG),
]
_DEPARTMENT_NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(DepartmentName)


def normalize_row(row: RosterRow) -> RosterRow:
    return row.model_copy(
        update={
            "name": normalize_name(row.name),
            "phone": cells.normalize_phone_cell(row.phone),
            "title": row.title and normalize_text(row.title),
            "office_phone": row.office_phone and normalize_text(row.office_phone),
            "duties": row.duties and normalize_text(row.duties),
        }
    )


def find_field_error(row: RosterRow, *, stored_name: str) -> RosterRowErrorCode | None:
    """Return the first error of a normalized row. `stored_name` is the name of the number's holder, or empty."""
    if row.error_code in _CELL_ERROR_CODES:
        return row.error_code
    if not row.name:
        return RosterRowErrorCode.MISSING_NAME
    if _has_replacement_character(row.name) and not _has_replacement_character(stored_name):
        return RosterRowErrorCode.CORRUPTED_NAME
    if not row.phone:
        return RosterRowErrorCode.MISSING_PHONE
    if cells.SCIENTIFIC_NOTATION.fullmatch(row.phone):
        return RosterRowErrorCode.PHONE_IN_SCIENTIFIC_NOTATION
    if not cells.is_valid_phone(row.phone):
        return RosterRowErrorCode.INVALID_PHONE
    for field, adapter, error_code in _LENGTH_RULES:
        value = getattr(row, field)
        if value and not _is_valid(adapter, value):
            return error_code
    return None


def find_path_error(path: cells.DepartmentPath) -> RosterRowErrorCode | None:
    if not path:
        return RosterRowErrorCode.MISSING_DEPARTMENT
    if len(path) > MAX_DEPARTMENT_DEPTH:
        return RosterRowErrorCode.DEPARTMENT_TOO_DEEP
    if not all(_is_valid(_DEPARTMENT_NAME_ADAPTER, name) for name in path):
        return RosterRowErrorCode.DEPARTMENT_NAME_TOO_LONG
    return None


def _has_replacement_character(name: str) -> bool:
    """Excel writes `?` for a rare character when it saves a CSV file in GBK."""
    return "?" in name or "\N{REPLACEMENT CHARACTER}" in name


def _is_valid(adapter: TypeAdapter[str], value: str) -> bool:
    try:
        adapter.validate_python(value)
    except ValidationError:
        return False
    return True
