from io import BytesIO

from openpyxl import Workbook

from tests.helpers import get_body

HEADER = "姓名,手机号,部门,职务,是否领导"


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_xlsx(rows_by_sheet_name, *, merged_ranges=(), hidden_sheet_names=()):
    """`merged_ranges` apply to the first sheet."""
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        sheet.sheet_state = "hidden" if sheet_name in hidden_sheet_names else "visible"
        for row in rows:
            sheet.append(row)
    for merged_range in merged_ranges:
        workbook.worksheets[0].merge_cells(merged_range)
    return serialize_workbook(workbook)


def serialize_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


async def upload_file(client, content):
    return await client.post("/people/import/preview", files={"file": ("名单", content)})


async def preview_file(client, content):
    return get_body(await upload_file(client, content))


async def preview_lines(client, *lines, header=HEADER):
    return await preview_file(client, build_csv(header, *lines))


async def preview_line(client, line, *, header=HEADER):
    [row] = (await preview_lines(client, line, header=header))["rows"]
    return row


async def import_rows(client, rows):
    """Return the added count and the updated count."""
    result = get_body(await client.post("/people/import", json={"rows": rows}))
    return result["addedCount"], result["updatedCount"]


async def import_lines(client, *lines, header=HEADER, resolution=None):
    preview = await preview_lines(client, *lines, header=header)
    return await import_rows(client, [row | {"resolution": resolution} for row in preview["rows"]])


async def list_people(client, **expected_fields):
    people = get_body(await client.get("/directory"))["people"]
    return [person for person in people if expected_fields.items() <= person.items()]


async def list_names(client, department_name):
    return [person["name"] for person in await list_people(client, departmentName=department_name)]
