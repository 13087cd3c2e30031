"""Export of tables as xlsx workbooks."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from io import BytesIO

from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from heshu.core.clock import get_local_time

Cell = str | int | Decimal | datetime | None


@dataclass(frozen=True)
class Sheet:
    """`name` is a constant, because Excel restricts sheet names. `column_widths` maps each header to its width."""

    name: str
    column_widths: dict[str, int]
    rows: Sequence[Sequence[Cell]]


async def build_workbook(*sheets: Sheet) -> bytes:
    return await asyncio.to_thread(_write_workbook, sheets)


def _write_workbook(sheets: Sequence[Sheet]) -> bytes:
    output = BytesIO()
    with Workbook(output, {"in_memory": True, "default_date_format": "yyyy-mm-dd hh:mm:ss"}) as workbook:
        header_format = workbook.add_format({"bold": True, "bottom": 1})
        for sheet in sheets:
            worksheet = workbook.add_worksheet(sheet.name)
            worksheet.freeze_panes(1, 0)
            for column_index, (header, width) in enumerate(sheet.column_widths.items()):
                worksheet.set_column(column_index, column_index, width)
                worksheet.write_string(0, column_index, header, header_format)
            for row_index, row in enumerate(sheet.rows, start=1):
                for column_index, cell in enumerate(row):
                    _write_cell(worksheet, row_index, column_index, cell)
    return output.getvalue()


def _write_cell(worksheet: Worksheet, row_index: int, column_index: int, cell: Cell) -> None:
    if isinstance(cell, str):
        # The generic `write` would turn text that starts with "=" into a formula.
        worksheet.write_string(row_index, column_index, cell)
    elif isinstance(cell, datetime):
        worksheet.write_datetime(row_index, column_index, get_local_time(cell).replace(tzinfo=None))
    elif cell is not None:
        worksheet.write_number(row_index, column_index, cell)
