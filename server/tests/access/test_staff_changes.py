import asyncio

from tests.access.helpers import list_granted_person_ids, set_grant
from tests.directory.helpers import post_handover
from tests.helpers import deactivate_person, get_body, get_error


async def transfer_grants(admin_client, predecessor_client, successor_client):
    fields = {"successorId": successor_client.person_id, "transferGrants": True}
    get_body(await post_handover(admin_client, predecessor_client.person, **fields))


async def test_pass_of_a_deactivated_person_is_denied(admin_client, granted_client, scan_token, token):
    await deactivate_person(admin_client, granted_client.person)

    assert get_body(await scan_token(token)) == {"result": "denied", "reason": "person_inactive"}


async def test_deactivation_revokes_grants(admin_client, manager_client, granted_client, door):
    await deactivate_person(admin_client, granted_client.person)

    assert await list_granted_person_ids(manager_client, door) == []


async def test_deactivated_person_cannot_be_granted_a_door(admin_client, manager_client, staff_client, door):
    await deactivate_person(admin_client, staff_client.person)

    assert get_error(await set_grant(manager_client, door, staff_client.person_id)) == (409, "person_inactive")


async def test_grant_during_a_deactivation_does_not_remain(admin_client, manager_client, staff_client, door):
    await asyncio.gather(
        deactivate_person(admin_client, staff_client.person), set_grant(manager_client, door, staff_client.person_id)
    )

    assert await list_granted_person_ids(manager_client, door) == []


async def test_handover_moves_grants(admin_client, manager_client, granted_client, staff_client, door):
    await transfer_grants(admin_client, granted_client, staff_client)

    assert await list_granted_person_ids(manager_client, door) == [staff_client.person_id]


async def test_grants_held_at_deactivation_move_only_once(
    admin_client, manager_client, granted_client, staff_client, door
):
    await deactivate_person(admin_client, granted_client.person)

    await transfer_grants(admin_client, granted_client, staff_client)
    await transfer_grants(admin_client, granted_client, manager_client)

    assert await list_granted_person_ids(manager_client, door) == [staff_client.person_id]


async def test_grant_revoked_before_the_deactivation_does_not_move(
    admin_client, manager_client, granted_client, staff_client, door
):
    await set_grant(manager_client, door, granted_client.person_id, active=False)
    await deactivate_person(admin_client, granted_client.person)

    await transfer_grants(admin_client, granted_client, staff_client)

    assert await list_granted_person_ids(manager_client, door) == []
