import pytest

from tests.access.helpers import create_door, create_token, set_grant
from tests.helpers import get_body


@pytest.fixture
async def door(manager_client):
    return await create_door(manager_client, "东门")


@pytest.fixture
async def granted_client(create_client, manager_client, door):
    """A person who may open `door`."""
    client = await create_client(name="赵文静")
    get_body(await set_grant(manager_client, door, client.person_id))
    return client


@pytest.fixture
async def token(granted_client):
    return await create_token(granted_client)


@pytest.fixture
def scan_token(anonymous_client, door):
    """Return a function that posts a token to the JSON endpoint, as the reader of `door` or of another door."""

    async def scan_token(token, door=door):
        headers = {"Authorization": f"Bearer {door['readerKey']}"}
        return await anonymous_client.post("/access/validate", json={"token": token}, headers=headers)

    return scan_token
