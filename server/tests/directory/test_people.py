import asyncio

import pytest

from heshu.audit.models import AuditAction, AuditEvent
from heshu.directory.models import Role
from tests.directory.helpers import list_member_names
from tests.helpers import deactivate_person, get_body, get_error

PHONE = "19900000032"


@pytest.fixture
def post_person(admin_client, department):
    defaults = {"name": "曾敏", "phone": PHONE, "departmentId": str(department.id)}
    return lambda **fields: admin_client.post("/people", json=defaults | fields)


@pytest.fixture
def patch_person(admin_client):
    return lambda person, **fields: admin_client.patch(f"/people/{person.id}", json=fields)


async def test_pasted_number_is_normalized(post_person):
    assert get_body(await post_person(phone="+86 199-0000-００３２"))["phone"] == PHONE


@pytest.mark.parametrize("phone", ["1990000003", "199000000321", "29900000032"])
async def test_invalid_number_is_rejected(post_person, phone):
    assert get_error(await post_person(phone=phone)) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("name", "expected_pinyin"),
    [
        ("曾敏", ["zeng", "min"]),
        ("单国强", ["shan", "guo", "qiang"]),
        ("卜凡", ["bu", "fan"]),
        ("尉迟兰", ["yu", "chi", "lan"]),
    ],
)
async def test_pinyin_uses_the_surname_reading(post_person, name, expected_pinyin):
    assert get_body(await post_person(name=name))["namePinyin"] == expected_pinyin


async def test_pasted_name_loses_its_padding(post_person):
    assert get_body(await post_person(name="\u202d曾\u3000敏\n"))["name"] == "曾敏"


async def test_invisible_name_is_rejected(post_person):
    assert get_error(await post_person(name="\u200b")) == (422, "validation_failed")


async def test_duplicate_number_error_names_the_holder(post_person, create_person):
    await create_person(name="郑薇", phone=PHONE)

    response = await post_person()

    assert get_error(response) == (409, "duplicate_phone")
    assert response.json()["details"]["name"] == "郑薇"


async def test_deactivated_person_still_holds_their_number(admin_client, post_person, create_person):
    await deactivate_person(admin_client, await create_person(phone=PHONE))

    assert get_error(await post_person()) == (409, "duplicate_phone")


async def test_simultaneous_creates_with_one_number_add_one_person(post_person):
    responses = await asyncio.gather(post_person(), post_person())

    assert sorted(map(get_error, responses)) == [(201, None), (409, "duplicate_phone")]


async def test_edit_leaves_omitted_fields_alone(patch_person, create_person):
    person = await create_person(title="科员", duties="差旅费报销")

    updated = get_body(await patch_person(person, title=""))

    assert (updated["title"], updated["duties"]) == ("", "差旅费报销")


async def test_name_correction_updates_the_pinyin(patch_person, create_person):
    assert get_body(await patch_person(await create_person(), name="郑薇"))["namePinyin"] == ["zheng", "wei"]


async def test_edit_is_audited_with_the_changed_values(patch_person, create_person, create_department, fetch_rows):
    finance = await create_department("财政局")

    await patch_person(await create_person(), departmentId=str(finance.id))

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.PERSON_UPDATED)
    assert (event.before, event.after) == ({"departmentName": "综合办公室"}, {"departmentName": "财政局"})


async def test_edit_to_a_colleagues_number_is_rejected(patch_person, create_person):
    await create_person(phone=PHONE)

    assert get_error(await patch_person(await create_person(), phone=PHONE)) == (409, "duplicate_phone")


async def test_number_change_signs_the_person_out(patch_person, staff_client):
    await patch_person(staff_client.person, phone=PHONE)

    assert get_error(await staff_client.get("/me")) == (401, "unauthenticated")


async def test_number_change_texts_the_old_number(patch_person, create_person, send_queued_sms, sms_gateway):
    person = await create_person()

    await patch_person(person, phone=PHONE)
    await send_queued_sms()

    [message] = sms_gateway.messages
    assert message.phone == person.phone
    assert "尾号0032" in message.text


async def test_edit_with_the_same_number_keeps_the_session(patch_person, staff_client):
    await patch_person(staff_client.person, phone=staff_client.person.phone, title="科长")

    assert get_body(await staff_client.get("/me"))["title"] == "科长"


async def test_staff_role_cannot_be_removed(patch_person, manager_client):
    assert get_body(await patch_person(manager_client.person, roles=[]))["roles"] == ["staff"]


async def test_last_admin_cannot_be_demoted(patch_person, admin_client):
    assert get_error(await patch_person(admin_client.person, roles=["staff"])) == (409, "last_admin")


async def test_simultaneous_demotions_leave_one_admin(admin_client, create_client):
    clients = [admin_client, await create_client(roles=[Role.OFFICE_ADMIN])]

    responses = await asyncio.gather(
        *(client.patch(f"/people/{client.person_id}", json={"roles": []}) for client in clients)
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "last_admin")]


async def test_moved_person_gets_the_lowest_rank(admin_client, patch_person, create_person, create_department):
    finance = await create_department("财政局")
    for name in "甲乙":
        await create_person(name=name, department_id=finance.id)

    await patch_person(admin_client.person, departmentId=str(finance.id))

    assert await list_member_names(admin_client, finance) == ["甲", "乙", admin_client.person.name]


async def test_reordering_sets_the_rank_order(admin_client, create_person, create_department):
    finance = await create_department("财政局")
    person_ids = [str((await create_person(name=name, department_id=finance.id)).id) for name in "甲乙丙"]

    await admin_client.put(f"/departments/{finance.id}/people/order", json={"personIds": person_ids[::-1]})

    assert await list_member_names(admin_client, finance) == ["丙", "乙", "甲"]


async def test_rank_order_with_a_repeated_person_is_rejected(admin_client, department):
    body = {"personIds": [admin_client.person_id] * 2}

    response = await admin_client.put(f"/departments/{department.id}/people/order", json=body)

    assert get_error(response) == (409, "order_outdated")
