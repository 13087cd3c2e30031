from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

from tests.helpers import get_error
from tests.personnel.roster.helpers import build_csv, serialize_workbook, upload_file


async def test_file_over_5_mb_is_rejected(admin_client):
    response = await upload_file(admin_client, b"x" * (5 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "roster_too_large")


async def test_file_over_20000_rows_is_rejected(admin_client):
    response = await upload_file(admin_client, build_csv("姓名,手机", *["方圆,19900003002"] * 20_001))

    assert get_error(response) == (413, "roster_too_many_rows")


async def test_workbook_that_expands_beyond_50_mb_is_rejected(admin_client):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/workbook.xml", b" " * (50 * 1024 * 1024 + 1))

    response = await upload_file(admin_client, output.getvalue())

    assert get_error(response) == (413, "roster_workbook_too_large")


async def test_workbook_with_a_value_in_the_last_cell_is_rejected(admin_client):
    workbook = Workbook()
    workbook.active["A1"] = "姓名"
    workbook.active["XFD1048576"] = 1

    response = await upload_file(admin_client, serialize_workbook(workbook))

    assert get_error(response) == (413, "roster_workbook_too_large")
