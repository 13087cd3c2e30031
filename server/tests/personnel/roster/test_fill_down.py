import pytest

from heshu.directory.people import create_admin
from tests.helpers import START_TIME
from tests.personnel.roster.helpers import preview_file, preview_lines


async def preview_departments(client, department_cells, *, header="部门"):
    lines = [f"职员{index},1990000300{index},{cells}" for index, cells in enumerate(department_cells)]
    return await preview_lines(client, *lines, header=f"姓名,手机号,{header}")


def get_paths(preview):
    return ["/".join(row["departmentPath"]) for row in preview["rows"]]


async def test_department_written_once_applies_to_its_group(admin_client):
    preview = await preview_departments(admin_client, ["县水利局", "", "县民政局", ""])

    assert get_paths(preview) == ["县水利局", "县水利局", "县民政局", "县民政局"]


async def test_preview_counts_the_filled_rows(admin_client):
    preview = await preview_departments(admin_client, ["县水利局", "", "县民政局", ""])

    assert preview["filledDepartmentCount"] == 2


async def test_section_is_filled_only_within_its_unit(admin_client):
    preview = await preview_departments(admin_client, ["县水利局,", ",河道股", ",", "县民政局,"], header="单位,科室")

    assert get_paths(preview) == ["县水利局", "县水利局/河道股", "县水利局/河道股", "县民政局"]


@pytest.mark.parametrize(
    "department_cells", [["县水利局", "县水利局", "", ""], ["县水利局", "县民政局", ""], ["", ""], ["同上"]]
)
async def test_omitted_department_is_an_error(admin_client, department_cells):
    preview = await preview_departments(admin_client, department_cells)

    assert preview["rows"][-1]["errorCode"] == "missing_department"


async def test_ditto_mark_repeats_the_cell_above(admin_client):
    preview = await preview_departments(admin_client, ["县水利局", "同上", "〃"])

    assert get_paths(preview) == ["县水利局"] * 3


async def test_exported_people_without_a_department_do_not_gain_one(admin_client, context):
    async with context.db_session_factory.begin() as db_session:
        await create_admin(db_session, name="方启明", phone="19900000001", now=START_TIME)
        await create_admin(db_session, name="林晓", phone="19900000002", now=START_TIME)

    preview = await preview_file(admin_client, (await admin_client.get("/directory/export")).content)

    assert [row["action"] for row in preview["rows"]] == ["unchanged"] * 3
