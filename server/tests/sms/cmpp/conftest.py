import pytest

from dev.fake_cmpp_gateway import FakeCmppGateway


@pytest.fixture
async def fake_gateway():
    async with FakeCmppGateway("3.0") as fake_gateway:
        yield fake_gateway
