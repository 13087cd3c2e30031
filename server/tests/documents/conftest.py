import pytest

from tests.documents.helpers import create_routing


@pytest.fixture
async def sender_client(create_client):
    return await create_client(name="林晓雯", title="科长")


@pytest.fixture
async def recipient_clients(create_client):
    return [
        await create_client(name="周卫东", title="主任"),
        await create_client(name="陈致远", title="副县长"),
        await create_client(name="沈静宜", title="县长"),
    ]


@pytest.fixture
async def sign_routing(sender_client, recipient_clients):
    return await create_routing(sender_client, recipient_clients)


@pytest.fixture
async def read_routing(sender_client, recipient_clients):
    return await create_routing(sender_client, recipient_clients, mode="read")
