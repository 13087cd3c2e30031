from dev.pass_tokens import sign_pass_token
from tests.helpers import get_body


async def create_door(manager_client, name):
    return get_body(await manager_client.post("/doors", json={"name": name}))


async def set_grant(manager_client, door, person_id, *, active=True):
    return await manager_client.put(f"/doors/{door['id']}/grants/{person_id}", json={"active": active})


async def get_pass(client):
    return get_body(await client.get("/access/pass"))


async def list_granted_person_ids(manager_client, door):
    return get_body(await manager_client.get(f"/doors/{door['id']}/grants"))


async def list_events(manager_client, **params):
    return get_body(await manager_client.get("/access/events", params=params))["items"]


async def create_token(client, *, window_offset=0, person=None):
    """Sign a token with the client's key. `person` defaults to the client's."""
    access_pass = await get_pass(client)
    return sign_pass_token(access_pass, person_id=(person or client.person).id, window_offset=window_offset)
