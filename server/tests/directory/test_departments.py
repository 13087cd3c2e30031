import asyncio
from uuid import uuid4

import pytest

from heshu.directory.departments import MAX_DEPARTMENT_DEPTH
from tests.directory.helpers import list_department_names
from tests.helpers import deactivate_person, get_body, get_error


@pytest.fixture
async def finance(admin_client, create_department):
    return await create_department("财政局")


@pytest.fixture
async def budget(create_department, finance):
    return await create_department("预算股", finance.id)


async def move_department(client, department, parent_id):
    return await client.patch(f"/departments/{department.id}", json={"parentId": parent_id and str(parent_id)})


async def test_renaming_keeps_the_parent(admin_client, finance, budget):
    renamed = get_body(await admin_client.patch(f"/departments/{budget.id}", json={"name": "国库股"}))

    assert (renamed["name"], renamed["parentId"]) == ("国库股", str(finance.id))


async def test_renaming_keeps_the_position(admin_client, department, finance):
    await admin_client.patch(f"/departments/{department.id}", json={"name": "秘书科"})

    assert await list_department_names(admin_client) == ["秘书科", "财政局"]


async def test_sibling_name_is_rejected(admin_client, finance):
    response = await admin_client.post("/departments", json={"name": " 财政局 "})

    assert get_error(response) == (409, "duplicate_department_name")


async def test_name_can_repeat_under_another_parent(admin_client, department, budget):
    response = await admin_client.post("/departments", json={"name": "预算股", "parentId": str(department.id)})

    assert response.status_code == 201


async def test_moved_department_follows_its_new_siblings(admin_client, department, finance, budget):
    await move_department(admin_client, department, finance.id)

    assert await list_department_names(admin_client) == ["财政局", "预算股", "综合办公室"]


async def test_null_parent_moves_to_the_top_level(admin_client, budget):
    assert get_body(await move_department(admin_client, budget, None))["parentId"] is None


async def test_move_under_an_unknown_parent_is_rejected(admin_client, budget):
    assert get_error(await move_department(admin_client, budget, uuid4())) == (404, "not_found")


async def test_move_under_a_descendant_is_rejected(admin_client, finance, budget):
    assert get_error(await move_department(admin_client, finance, budget.id)) == (409, "department_cycle")


async def test_simultaneous_moves_cannot_form_a_cycle(admin_client, department, finance):
    responses = await asyncio.gather(
        move_department(admin_client, department, finance.id), move_department(admin_client, finance, department.id)
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "department_cycle")]


async def test_move_that_puts_a_descendant_too_deep_is_rejected(admin_client, create_department, finance, budget):
    parent_id = None
    for _ in range(MAX_DEPARTMENT_DEPTH - 1):
        parent_id = (await create_department("科室", parent_id)).id

    assert get_error(await move_department(admin_client, finance, parent_id)) == (409, "department_too_deep")


async def test_department_with_an_active_person_cannot_be_deleted(admin_client, department):
    assert get_error(await admin_client.delete(f"/departments/{department.id}")) == (409, "department_not_empty")


async def test_department_with_a_child_cannot_be_deleted(admin_client, finance, budget):
    assert get_error(await admin_client.delete(f"/departments/{finance.id}")) == (409, "department_not_empty")


async def test_department_with_only_deactivated_people_is_deleted(admin_client, create_person, finance):
    await deactivate_person(admin_client, await create_person(department_id=finance.id))

    await admin_client.delete(f"/departments/{finance.id}")

    assert await list_department_names(admin_client) == ["综合办公室"]


async def test_reordering_moves_sub_departments_with_their_parent(admin_client, department, finance, budget):
    await admin_client.put("/departments/order", json={"departmentIds": [str(finance.id), str(department.id)]})

    assert await list_department_names(admin_client) == ["财政局", "预算股", "综合办公室"]


async def test_order_without_every_sibling_is_rejected(admin_client, finance):
    response = await admin_client.put("/departments/order", json={"departmentIds": [str(finance.id)]})

    assert get_error(response) == (409, "order_outdated")
