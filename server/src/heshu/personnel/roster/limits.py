"""Size limits of a roster file."""

import re
from io import BytesIO
from zipfile import BadZipFile, ZipFile

from xlsxwriter.utility import xl_cell_to_rowcol

from heshu.core.errors import ContentTooLargeError
from heshu.personnel.errors import PersonnelErrorCode
from heshu.personnel.roster.schemas import MAX_ROW_COUNT

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_EXPANDED_BYTES = 50 * 1024 * 1024
MAX_CELL_COUNT = 2_000_000

# The start tag of a cell with content. A cell that only has a format is self-closing.
_CELL_TAG = re.compile(rb"""<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]{1,3})([0-9]{1,10})["'][^<>/]*>""")


def check_file_size(content: bytes) -> None:
    if len(content) > MAX_FILE_BYTES:
        raise ContentTooLargeError(PersonnelErrorCode.ROSTER_TOO_LARGE, f"file exceeds {MAX_FILE_BYTES} bytes")


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ContentTooLargeError(
            PersonnelErrorCode.ROSTER_TOO_MANY_ROWS,
            f"file has more than {MAX_ROW_COUNT} rows",
            {"maxRowCount": MAX_ROW_COUNT},
        )


def check_cell_count(cell_count: int) -> None:
    if cell_count > MAX_CELL_COUNT:
        raise ContentTooLargeError(
            PersonnelErrorCode.ROSTER_WORKBOOK_TOO_LARGE, f"cell_count={cell_count} exceeds {MAX_CELL_COUNT}"
        )


def check_xlsx_expansion(content: bytes) -> None:
    """Reject a workbook that would exhaust memory, before calamine loads it.

    Calamine allocates the whole rectangle around a sheet's values, so one stray value in the last row and column
    of a small file would abort the process.
    """
    with ZipFile(BytesIO(content)) as archive:
        if "xl/workbook.xml" not in archive.namelist():
            raise BadZipFile("archive has no xl/workbook.xml")
        expanded_bytes = sum(member.file_size for member in archive.infolist())
        if expanded_bytes > MAX_EXPANDED_BYTES:
            raise ContentTooLargeError(
                PersonnelErrorCode.ROSTER_WORKBOOK_TOO_LARGE,
                f"expanded_bytes={expanded_bytes} exceeds {MAX_EXPANDED_BYTES}",
            )
        xml_names = [name for name in archive.namelist() if name.endswith(".xml")]
        check_cell_count(sum(_count_spanned_cells(archive.read(name)) for name in xml_names))


def _count_spanned_cells(sheet_xml: bytes) -> int:
    """Return the area of the rectangle from A1 to the last row and column with content."""
    row_count = 0
    column_names = set()
    for match in _CELL_TAG.finditer(sheet_xml):
        column_names.add(match[1].decode())
        row_count = max(row_count, int(match[2]))
    column_count: int = max((xl_cell_to_rowcol(f"{name}1")[1] + 1 for name in column_names), default=0)
    return row_count * column_count
