"""Reading of a CSV file or an Excel workbook as tables of text."""

import csv
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice

import charset_normalizer
from python_calamine import (
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from heshu.core.errors import ApiError, InvalidInputError, UnsupportedMediaTypeError
from heshu.personnel.errors import PersonnelErrorCode
from heshu.personnel.roster.columns import MAX_HEADER_ROW_NUMBER, is_header_row
from heshu.personnel.roster.limits import check_cell_count, check_file_size, check_xlsx_expansion

_XLSX_SIGNATURE = b"PK\x03\x04"
# A password-protected xlsx file has this signature too.
_XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
_ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
_DELIMITERS = ",;\t，|"


@dataclass(frozen=True)
class Table:
    """`rows` starts at row 1 and includes empty rows, so that row numbers match the user's spreadsheet."""

    name: str
    rows: Iterable[list[str]]


def read_tables(content: bytes) -> list[Table]:
    """Return the visible, non-empty sheets of a workbook, or the one table of a text file."""
    check_file_size(content)
    if not content.startswith((_XLSX_SIGNATURE, _XLS_SIGNATURE)):
        return [Table(name="", rows=_read_text_rows(content))]
    if _ENCRYPTED_STREAM_NAME in content:
        raise InvalidInputError(PersonnelErrorCode.ROSTER_ENCRYPTED, "workbook is password-protected")
    try:
        return _read_workbook(content)
    except ApiError:
        raise
    # A damaged file raises many exception types, among them a Rust panic, which does not derive from Exception.
    except BaseException as error:
        raise UnsupportedMediaTypeError(
            PersonnelErrorCode.ROSTER_UNREADABLE, f"file is not a valid xlsx or xls workbook: {error}"
        ) from error


def _read_text_rows(content: bytes) -> Iterator[list[str]]:
    match = charset_normalizer.from_bytes(content, cp_isolation=["utf_8", "gb18030", "utf_16"], threshold=1.0).best()
    if match is None:
        raise UnsupportedMediaTypeError(
            PersonnelErrorCode.ROSTER_UNREADABLE, "file is neither a workbook nor text in UTF-8, GB18030 or UTF-16"
        )
    text = str(match)
    reader = csv.reader(StringIO(text, newline=""), delimiter=_find_delimiter(text), skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise InvalidInputError(
            PersonnelErrorCode.ROSTER_UNBALANCED_QUOTE,
            f"row_number={row_number} has an unbalanced or misplaced quotation mark: {error}",
            {"rowNumber": row_number},
        ) from error


def _find_delimiter(text: str) -> str:
    """Return the delimiter of the header row. `csv.Sniffer` is misled by the titles above it."""
    lines = list(islice(StringIO(text, newline=""), MAX_HEADER_ROW_NUMBER))
    for delimiter in _DELIMITERS:
        if any(is_header_row(line.split(delimiter)) for line in lines):
            return delimiter
    return ","


def _read_workbook(content: bytes) -> list[Table]:
    if content.startswith(_XLSX_SIGNATURE):
        check_xlsx_expansion(content)
    tables = []
    cell_count = 0
    with CalamineWorkbook.from_filelike(BytesIO(content)) as workbook:
        for metadata in workbook.sheets_metadata:
            if metadata.visible != SheetVisibleEnum.Visible or metadata.typ != SheetTypeEnum.WorkSheet:
                continue
            sheet = workbook.get_sheet_by_name(metadata.name, load_merged_cells=True)
            if sheet.end is not None:
                last_row_index, last_column_index = sheet.end
                cell_count += (last_row_index + 1) * (last_column_index + 1)
                check_cell_count(cell_count)
                tables.append(Table(name=sheet.name, rows=_read_sheet_rows(sheet)))
    return tables


def _read_sheet_rows(sheet: CalamineSheet) -> list[list[str]]:
    """Return the cells as text. A cell that is merged over several rows is repeated in each."""
    values = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    rows = [[_format_cell(value) for value in row] for row in values]
    for (first_row_index, column_index), (last_row_index, _) in sheet.merged_cell_ranges:
        for row in rows[first_row_index + 1 : last_row_index + 1]:
            if column_index < len(row):
                row[column_index] = rows[first_row_index][column_index]
    return rows


def _format_cell(value: object) -> str:
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return str(value)
