from datetime import datetime

from tests.helpers import get_body


async def book_meal(client, menu):
    return await client.put(f"/menus/{menu['id']}/booking", json={"state": "booked"})


async def cancel_meal(client, menu):
    return await client.put(f"/menus/{menu['id']}/booking", json={"state": "cancelled"})


async def list_menus(client, **params):
    return get_body(await client.get("/menus", params=params))["menus"]


async def list_booked_menu_ids(client):
    return [menu["id"] for menu in await list_menus(client) if menu["isBooked"]]


def get_cutoff(menu):
    return datetime.fromisoformat(menu["cutoffAt"])
