import asyncio
from uuid import uuid4

import pytest

from heshu.audit.models import AuditAction, AuditEvent
from tests.access.helpers import create_door, get_pass, list_events, list_granted_person_ids, set_grant
from tests.helpers import get_body, get_error


async def set_grants(manager_client, door, clients, *, active):
    body = {"personIds": [client.person_id for client in clients], "active": active}
    return get_body(await manager_client.patch(f"/doors/{door['id']}/grants", json=body))


async def test_grant_names_the_person_and_the_door(manager_client, staff_client, door):
    grant = get_body(await set_grant(manager_client, door, staff_client.person_id))

    assert grant == {"personId": staff_client.person_id, "doorId": door["id"], "active": True}


async def test_pass_lists_only_granted_doors(manager_client, granted_client):
    revoked_door = await create_door(manager_client, "档案室")
    await set_grant(manager_client, revoked_door, granted_client.person_id)
    await set_grant(manager_client, revoked_door, granted_client.person_id, active=False)

    assert [door["name"] for door in (await get_pass(granted_client))["doors"]] == ["东门"]


async def test_pass_shows_the_latest_entry(manager_client, granted_client, scan_token, token):
    await scan_token(token)

    [event] = await list_events(manager_client)
    [door] = (await get_pass(granted_client))["doors"]
    assert door["lastEntryAt"] == event["at"]


async def test_batch_grant_counts_only_new_grants(manager_client, granted_client, staff_client, door):
    result = await set_grants(manager_client, door, [granted_client, staff_client], active=True)

    assert result == {"changedCount": 1}
    assert len(await list_granted_person_ids(manager_client, door)) == 2


async def test_batch_revocation_keeps_other_grants(manager_client, granted_client, staff_client, door):
    await set_grants(manager_client, door, [manager_client, staff_client], active=True)

    await set_grants(manager_client, door, [manager_client, staff_client], active=False)

    assert await list_granted_person_ids(manager_client, door) == [granted_client.person_id]


@pytest.mark.parametrize("active", [True, False])
async def test_grant_of_an_absent_person_is_not_found(manager_client, door, active):
    assert get_error(await set_grant(manager_client, door, uuid4(), active=active)) == (404, "not_found")


async def test_staff_cannot_grant_themselves_a_door(staff_client, door):
    assert get_error(await set_grant(staff_client, door, staff_client.person_id)) == (403, "forbidden")


async def test_simultaneous_grants_are_audited_once(manager_client, staff_client, door, fetch_rows):
    await asyncio.gather(*(set_grant(manager_client, door, staff_client.person_id) for _ in range(3)))

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.ACCESS_GRANTED)
    assert (event.actor_id, event.subject_id) == (manager_client.person.id, staff_client.person.id)
    assert (event.before, event.after) == ({}, {"doorName": "东门"})


async def test_revocation_is_audited(manager_client, granted_client, door, fetch_rows):
    await set_grant(manager_client, door, granted_client.person_id, active=False)

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.ACCESS_REVOKED)
    assert (event.subject_name, event.before, event.after) == ("赵文静", {"doorName": "东门"}, {})
