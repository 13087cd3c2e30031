from datetime import datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from heshu.core.spreadsheets import Sheet, build_workbook


async def export_cell(value):
    content = await build_workbook(Sheet("名单", {"值": 20}, [[value]]))
    return load_workbook(BytesIO(content)).active["A2"]


@pytest.mark.parametrize("text", ["=1+1", "{=SUM(A1)}", "19900000001", "https://example.com"])
async def test_text_stays_text(text):
    cell = await export_cell(text)

    assert (cell.data_type, cell.value, cell.hyperlink) == ("s", text, None)


async def test_instant_is_written_in_beijing_time():
    cell = await export_cell(datetime.fromisoformat("2027-01-10T17:30:00+00:00"))

    assert cell.value.isoformat() == "2027-01-11T01:30:00"
