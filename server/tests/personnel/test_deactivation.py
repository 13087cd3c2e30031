import asyncio

from heshu.audit.models import AuditAction, AuditEvent
from heshu.directory.models import Role
from tests.directory.helpers import list_person_names
from tests.helpers import deactivate_person, get_body, get_error


async def test_deactivation_signs_out_every_device(admin_client, staff_client, create_client):
    clients = [staff_client, await create_client(staff_client.person)]

    await deactivate_person(admin_client, staff_client.person)

    assert [get_error(await client.get("/me")) for client in clients] == [(401, "unauthenticated")] * 2


async def test_deactivated_person_leaves_the_directory(admin_client, staff_client):
    await deactivate_person(admin_client, staff_client.person)

    assert await list_person_names(admin_client) == [admin_client.person.name]


async def test_admin_lists_deactivated_people(admin_client, staff_client):
    await deactivate_person(admin_client, staff_client.person)

    people = get_body(await admin_client.get("/people/deactivated"))

    assert [person["phone"] for person in people] == [staff_client.person.phone]


async def test_affairs_manager_lists_deactivated_people_without_contact_details(
    admin_client, manager_client, create_person
):
    await deactivate_person(admin_client, await create_person(name="曾敏", office_phone="5550032", duties="报销审核"))

    [person] = get_body(await manager_client.get("/people/deactivated"))

    assert (person["name"], person["phone"], person["officePhone"], person["duties"]) == ("曾敏", None, "", "")


async def test_repeated_deactivation_takes_effect_once(admin_client, staff_client, fetch_rows):
    await asyncio.gather(*(deactivate_person(admin_client, staff_client.person) for _ in range(2)))

    assert len(await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.PERSON_DEACTIVATED)) == 1


async def test_last_admin_cannot_be_deactivated(admin_client):
    response = await admin_client.post(f"/people/{admin_client.person_id}/deactivate")

    assert get_error(response) == (409, "last_admin")
    assert get_body(await admin_client.get("/me"))["active"]


async def test_simultaneous_deactivations_leave_one_admin(admin_client, create_client):
    clients = [admin_client, await create_client(roles=[Role.OFFICE_ADMIN])]

    responses = await asyncio.gather(*(client.post(f"/people/{client.person_id}/deactivate") for client in clients))

    assert sorted(map(get_error, responses)) == [(200, None), (409, "last_admin")]


async def test_reactivation_restores_the_person_at_their_rank(admin_client, create_person):
    person = await create_person(name="甲")
    await create_person(name="乙")
    await deactivate_person(admin_client, person)

    await admin_client.post(f"/people/{person.id}/reactivate")

    assert await list_person_names(admin_client) == [admin_client.person.name, "甲", "乙"]


async def test_reactivation_does_not_restore_old_tokens(admin_client, staff_client):
    await deactivate_person(admin_client, staff_client.person)

    get_body(await admin_client.post(f"/people/{staff_client.person_id}/reactivate"))

    assert get_error(await staff_client.get("/me")) == (401, "unauthenticated")
