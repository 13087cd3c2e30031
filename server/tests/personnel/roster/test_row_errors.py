import pytest

from tests.helpers import get_body, read_workbook_rows
from tests.personnel.roster.helpers import import_rows, preview_file, preview_line, preview_lines

LINES_BY_ERROR_CODE = {
    "extra_cells": "方圆,19900003002,县水利局,书记,局长,是",
    "mixed_delimiters": "方圆,19900003002,县水利局，局长,是",
    "formula_error": "方圆,19900003002,县水利局,#N/A,否",
    "invalid_leader_flag": "方圆,19900003002,县水利局,科员,x",
    "missing_name": ",19900003002,县水利局",
    "corrupted_name": "方?,19900003002,县水利局",
    "name_too_long": f"{'方' * 500},19900003002,县水利局",
    "missing_phone": "方圆,,县水利局",
    "invalid_phone": "方圆,19900003002/19900003003,县水利局",
    "phone_in_scientific_notation": "方圆,1.99E+10,县水利局",
    "missing_department": "方圆,19900003002,",
    "department_name_too_long": f"方圆,19900003002,{'局' * 41}",
    "department_too_deep": f"方圆,19900003002,{'局/' * 30}",
    "title_too_long": f"方圆,19900003002,县水利局,{'长' * 41}",
}


async def export_error_rows(client, rows):
    return await client.post("/people/import/error-export", json={"rows": [row | {"reason": "有误"} for row in rows]})


@pytest.mark.parametrize("error_code", LINES_BY_ERROR_CODE)
async def test_invalid_row_names_its_cause(admin_client, error_code):
    row = await preview_line(admin_client, LINES_BY_ERROR_CODE[error_code])

    assert (row["action"], row["errorCode"]) == ("error", error_code)


async def test_invalid_rows_sent_back_unchanged_are_skipped(admin_client):
    preview = await preview_lines(admin_client, *LINES_BY_ERROR_CODE.values(), "江海涛,19900003001,县水利局")

    assert await import_rows(admin_client, preview["rows"]) == (1, 0)


async def test_repeated_number_refers_to_its_first_row(admin_client):
    preview = await preview_lines(admin_client, "方圆,19900003002,县水利局", "江海涛,199 0000 3002,县水利局")

    assert [(row["errorCode"], row["duplicateRowIndex"]) for row in preview["rows"]] == [
        (None, None),
        ("duplicate_phone", 0),
    ]


async def test_corrected_row_previews_as_valid(admin_client):
    row = await preview_line(admin_client, LINES_BY_ERROR_CODE["missing_department"])

    response = await admin_client.post(
        "/people/import/preview-rows", json={"rows": [row | {"departmentPath": ["县民政局/救助股"]}]}
    )

    [corrected_row] = get_body(response)["rows"]
    assert (corrected_row["action"], corrected_row["departmentPath"]) == ("add", ["县民政局", "救助股"])


async def test_corrected_row_imports_with_its_previewed_action_and_error_code(admin_client):
    row = await preview_line(admin_client, LINES_BY_ERROR_CODE["phone_in_scientific_notation"])

    assert await import_rows(admin_client, [row | {"phone": "199 0000 3002"}]) == (1, 0)


async def test_error_export_has_only_the_columns_of_the_file(admin_client):
    row = await preview_line(admin_client, "方圆,1.99E+10", header="姓名,手机")

    response = await export_error_rows(admin_client, [row])

    assert read_workbook_rows(response) == [("原行号", "姓名", "手机号", "错误原因"), (2, "方圆", "1.99E+10", "有误")]


async def test_exported_invalid_leader_flag_is_still_an_error(admin_client):
    row = await preview_line(admin_client, LINES_BY_ERROR_CODE["invalid_leader_flag"])
    response = await export_error_rows(admin_client, [row])

    preview = await preview_file(admin_client, response.content)

    assert preview["rows"][0]["errorCode"] == "invalid_leader_flag"
