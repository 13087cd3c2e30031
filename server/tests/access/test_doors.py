import asyncio

from heshu.access.models import Door
from heshu.audit.models import AuditEvent
from tests.access.helpers import create_door
from tests.helpers import get_body, get_error


async def test_reader_key_is_stored_hashed(door, fetch_rows):
    [stored_door] = await fetch_rows(Door)

    assert door["readerKey"] not in stored_door.reader_key_hash


async def test_door_list_has_grant_counts_and_no_key(manager_client, granted_client, door):
    doors = get_body(await manager_client.get("/doors"))

    assert doors == [{"id": door["id"], "name": "东门", "grantCount": 1, "lastHeartbeatAt": None}]


async def test_one_of_two_simultaneous_doors_with_a_name_is_created(manager_client):
    responses = await asyncio.gather(*(manager_client.post("/doors", json={"name": "东门"}) for _ in range(2)))

    assert sorted(map(get_error, responses)) == [(201, None), (409, "duplicate_door_name")]


async def test_door_cannot_take_the_name_of_another(manager_client, door):
    await create_door(manager_client, "西门")

    response = await manager_client.patch(f"/doors/{door['id']}", json={"name": "西门"})

    assert get_error(response) == (409, "duplicate_door_name")


async def test_rotation_replaces_the_reader_key(manager_client, door, scan_token, token):
    rotated_door = get_body(await manager_client.post(f"/doors/{door['id']}/rotate-key"))

    assert get_error(await scan_token(token, door)) == (401, "unauthenticated")
    assert get_body(await scan_token(token, rotated_door))["result"] == "allowed"


async def test_door_changes_are_audited_without_the_key(manager_client, door, fetch_rows):
    await manager_client.patch(f"/doors/{door['id']}", json={"name": "正门"})
    await manager_client.post(f"/doors/{door['id']}/rotate-key")

    events = await fetch_rows(AuditEvent, AuditEvent.subject_id == door["id"])

    assert {event.action: (event.before, event.after) for event in events} == {
        "door_created": ({}, {"name": "东门"}),
        "door_updated": ({"name": "东门"}, {"name": "正门"}),
        "reader_key_rotated": ({}, {}),
    }


async def test_office_admin_cannot_add_a_door(admin_client):
    assert get_error(await admin_client.post("/doors", json={"name": "东门"})) == (403, "forbidden")
