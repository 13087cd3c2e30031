import pytest

from tests.helpers import get_body


@pytest.fixture
def publish_menu(manager_client):
    """Return a function that publishes tomorrow's lunch, or a menu with the given fields."""

    async def publish_menu(**overrides):
        fields = {"date": "2027-01-12", "meal": "lunch", "items": ["红烧排骨", "番茄蛋汤"]} | overrides
        return get_body(await manager_client.post("/menus", json=fields))

    return publish_menu


@pytest.fixture
async def menu(publish_menu):
    return await publish_menu()
