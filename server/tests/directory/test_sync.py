import pytest

from tests.directory.helpers import list_person_names
from tests.helpers import deactivate_person


async def get_etag(client):
    return (await client.get("/directory")).headers["ETag"]


@pytest.mark.parametrize("header_template", ["{}", "W/{}", '"other", {}'])
async def test_current_etag_gets_304_without_a_body(staff_client, header_template):
    headers = {"If-None-Match": header_template.format(await get_etag(staff_client))}

    response = await staff_client.get("/directory", headers=headers)

    assert (response.status_code, response.content) == (304, b"")


async def test_outdated_etag_gets_the_directory(staff_client, create_person):
    etag = await get_etag(staff_client)
    await create_person(name="曾敏")

    response = await staff_client.get("/directory", headers={"If-None-Match": etag})

    assert response.json()["people"][-1]["name"] == "曾敏"


async def test_renaming_a_department_changes_the_etag(admin_client, department):
    etag = await get_etag(admin_client)

    await admin_client.patch(f"/departments/{department.id}", json={"name": "秘书科"})

    assert await get_etag(admin_client) != etag


async def test_deactivation_changes_the_etag(admin_client, staff_client):
    etag = await get_etag(admin_client)

    await deactivate_person(admin_client, staff_client.person)

    assert await get_etag(admin_client) != etag


async def test_edit_without_a_difference_keeps_the_etag(admin_client):
    etag = await get_etag(admin_client)

    await admin_client.patch(f"/people/{admin_client.person_id}", json={"name": admin_client.person.name})

    assert await get_etag(admin_client) == etag


async def test_people_follow_the_depth_first_order_of_departments(
    create_client, create_person, create_department, department
):
    finance = await create_department("财政局")
    child = await create_department("文电科", department.id)
    await create_person(name="丙", department_id=finance.id)
    await create_person(name="乙", department_id=child.id)
    client = await create_client(name="甲")

    assert await list_person_names(client) == ["甲", "乙", "丙"]
