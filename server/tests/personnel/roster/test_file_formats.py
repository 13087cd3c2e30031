from pathlib import Path

import pytest

from tests.helpers import get_error
from tests.personnel.roster.helpers import (
    HEADER,
    build_csv,
    build_xlsx,
    preview_file,
    preview_lines,
    upload_file,
)

FIXTURES_DIRECTORY = Path(__file__).parent / "fixtures"
LINES = [
    "江海涛,19900003001,县水利局,局长,是",
    "方圆,19900003002,县水利局,科员,否",
    "司马玥,19900003003,县民政局/救助股,股长,否",
]
TEXT = "\r\n".join([HEADER, *LINES])
CELLS = [line.split(",") for line in [HEADER, *LINES]]
EXPECTED_ROWS = [
    ("add", "江海涛", "19900003001", ["县水利局"], "局长", True),
    ("add", "方圆", "19900003002", ["县水利局"], "科员", False),
    ("add", "司马玥", "19900003003", ["县民政局", "救助股"], "股长", False),
]

EQUIVALENT_FILES = {
    "utf-8": TEXT.encode(),
    "utf-8 with a byte order mark": TEXT.encode("utf-8-sig"),
    "gb18030": TEXT.encode("gb18030"),
    "utf-16 with tabs": TEXT.replace(",", "\t").encode("utf-16"),
    "semicolons": TEXT.replace(",", ";").encode(),
    "full-width commas": TEXT.replace(",", "，").encode(),
    "one line with full-width commas": build_csv(HEADER, LINES[0].replace(",", "，"), *LINES[1:]),
    "notes below the rows": build_csv(TEXT, "注：如有变动，请联系办公室", "制表人：林晓,,,日期：2027年1月,"),
    "carriage returns": TEXT.replace("\n", "").encode(),
    "titles above the header": build_csv("清河县通讯录", "请填写姓名、手机号", "", TEXT),
    "empty rows and a repeated header": build_csv(HEADER, LINES[0], ",,,,", HEADER, *LINES[1:]),
    "a total and a vacant post": build_csv(TEXT, "—,,县水利局,副局长,是", "合 计,3 人"),
    "English headers in another order": build_csv(
        "Leader,Job Title,DEPARTMENT,Mobile (required),Name",
        "Yes,局长,县水利局,19900003001,江海涛",
        "no,科员,县水利局,19900003002,方圆",
        ",股长,县民政局 > 救助股,19900003003,司马玥",
    ),
    "padded values": build_csv(
        "姓　名,手机号码 *,科室,职 务,领导",
        "江 海 涛,199 0000 3001,县水利局,局　长,√",
        "方　圆,+86 199-0000-3002, 县水利局,科员,",
        "司马 玥,19900003003.0,县民政局／救助股,股长,",
    ),
    "a path in two columns": build_csv(
        "科室,单位,姓名,联系电话,职务,是否领导",
        ",县水利局,江海涛,19900003001,局长,是",
        "县水利局,县水利局,方圆,19900003002,科员,否",
        "救助股,县民政局,司马玥,19900003003,股长,否",
    ),
    "a two-tier header": build_csv(
        "姓名,联系电话,,部门,职务,是否领导", ",办公,手机,,,", *(line.replace(",", ",5550100,", 1) for line in LINES)
    ),
    "xlsx with merged departments": build_xlsx({"名单": CELLS}, merged_ranges=["C2:C3"]),
    "xlsx with a two-tier header": build_xlsx(
        {"名单": [["姓名", "联系方式", "任职情况"], *CELLS]}, merged_ranges=["A1:A2", "C1:E1"]
    ),
    "xlsx with several sheets": build_xlsx({"水利": CELLS[:3], "民政": [CELLS[0], CELLS[3]]}),
    "xlsx with a hidden sheet": build_xlsx({"名单": CELLS, "旧名单": CELLS}, hidden_sheet_names=["旧名单"]),
    "xls with merged departments": (FIXTURES_DIRECTORY / "merged-cells.xls").read_bytes(),
}

REJECTED_FILES = {
    "no phone column": (build_csv("姓名,部门", "方圆,县水利局"), (422, "roster_header_not_found")),
    "no header": (build_csv(*LINES), (422, "roster_header_not_found")),
    "no content": (b"", (422, "roster_header_not_found")),
    "only a header": (build_csv(HEADER), (422, "roster_empty")),
    "two lists side by side": (
        build_csv("姓名,手机,姓名,手机", "方圆,19900003002,江海涛,19900003001"),
        (422, "roster_duplicate_column"),
    ),
    "an unclosed quote": (build_csv(HEADER, f'"{LINES[0]}', LINES[1]), (422, "roster_unbalanced_quote")),
    "binary content": (b"\xff\xd8\xff\xe0\x00\xff\xff", (415, "roster_unreadable")),
    "a truncated xlsx": (build_xlsx({"名单": CELLS})[:2000], (415, "roster_unreadable")),
    "a truncated xls": ((FIXTURES_DIRECTORY / "merged-cells.xls").read_bytes()[:2000], (415, "roster_unreadable")),
    "a password": ((FIXTURES_DIRECTORY / "encrypted.xlsx").read_bytes(), (422, "roster_encrypted")),
}


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
async def test_equivalent_files_give_the_same_rows(admin_client, variant):
    preview = await preview_file(admin_client, EQUIVALENT_FILES[variant])

    fields = ("action", "name", "phone", "departmentPath", "title", "isLeader")
    assert [tuple(row[field] for field in fields) for row in preview["rows"]] == EXPECTED_ROWS


@pytest.mark.parametrize("variant", REJECTED_FILES)
async def test_unusable_file_is_rejected_with_its_cause(admin_client, variant):
    content, expected_error = REJECTED_FILES[variant]

    assert get_error(await upload_file(admin_client, content)) == expected_error


async def test_row_numbers_count_titles_and_empty_rows(admin_client):
    content = build_xlsx({"名单": [[], ["通讯录"], CELLS[0], CELLS[1], [], CELLS[2]]})

    preview = await preview_file(admin_client, content)

    assert [row["rowNumber"] for row in preview["rows"]] == [4, 6]


async def test_rows_from_several_sheets_name_their_sheet(admin_client):
    preview = await preview_file(admin_client, EQUIVALENT_FILES["xlsx with several sheets"])

    assert [row["sheetName"] for row in preview["rows"]] == ["水利", "水利", "民政"]


async def test_sheet_without_a_header_is_reported(admin_client):
    preview = await preview_file(admin_client, build_xlsx({"名单": CELLS, "续表": CELLS[1:], "空表": []}))

    assert preview["ignoredSheets"] == ["续表"]


async def test_unrecognized_columns_are_reported_without_their_values(admin_client):
    preview = await preview_lines(admin_client, "1,方圆,19900003002,借调", header="序号,姓名,手机,备注")

    assert preview["ignoredColumns"] == ["序号", "备注"]
    assert "借调" not in str(preview)


async def test_mobile_column_is_preferred_to_a_general_phone_column(admin_client):
    preview = await preview_lines(admin_client, "方圆,5550100,19900003002", header="姓名,电话,手机")

    assert preview["rows"][0]["phone"] == "19900003002"
