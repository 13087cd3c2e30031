import asyncio
from datetime import datetime

import pytest

from tests.dining.helpers import book_meal, get_cutoff, list_booked_menu_ids, list_menus
from tests.helpers import get_body, get_error

LUNCH_FIELDS = {"date": "2027-01-12", "meal": "lunch", "items": ["米饭"]}


async def copy_previous_week(client, date):
    return get_body(await client.post("/menus/copy-previous-week", json={"date": date}))["copiedCount"]


async def test_default_cutoff_is_16_00_beijing_time_on_the_previous_day(menu):
    assert get_cutoff(menu) == datetime.fromisoformat("2027-01-11T16:00:00+08:00")


async def test_menu_can_be_published_for_a_sunday(manager_client):
    response = await manager_client.post("/menus", json=LUNCH_FIELDS | {"date": "2027-01-17"})

    assert (response.status_code, response.json()["date"]) == (201, "2027-01-17")


async def test_one_of_two_simultaneous_menus_for_a_meal_is_published(manager_client):
    responses = await asyncio.gather(*(manager_client.post("/menus", json=LUNCH_FIELDS) for _ in range(2)))

    assert sorted(map(get_error, responses)) == [(201, None), (409, "duplicate_menu")]


@pytest.mark.parametrize("items", [[], [" "], ["菜" * 31], ["菜"] * 21])
async def test_invalid_dishes_are_rejected(manager_client, items):
    response = await manager_client.post("/menus", json=LUNCH_FIELDS | {"items": items})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("cutoff_at", ["2027-01-04T09:00:00+08:00", "2027-01-13T09:00:00+08:00"])
async def test_cutoff_can_be_in_the_past_or_after_the_meal(publish_menu, cutoff_at):
    assert get_cutoff(await publish_menu(cutoffAt=cutoff_at)) == datetime.fromisoformat(cutoff_at)


async def test_staff_cannot_publish_a_menu(staff_client):
    assert get_error(await staff_client.post("/menus", json=LUNCH_FIELDS)) == (403, "forbidden")


async def test_menus_are_listed_by_day_and_meal(staff_client, publish_menu):
    next_day_breakfast = await publish_menu(date="2027-01-13", meal="breakfast")
    dinner = await publish_menu(meal="dinner")
    lunch = await publish_menu(meal="lunch")

    menus = await list_menus(staff_client)

    assert [menu["id"] for menu in menus] == [lunch["id"], dinner["id"], next_day_breakfast["id"]]


async def test_list_covers_four_weeks_from_this_monday(staff_client, publish_menu):
    for date in ["2027-01-10", "2027-01-11", "2027-02-07", "2027-02-08"]:
        await publish_menu(date=date)

    assert [menu["date"] for menu in await list_menus(staff_client)] == ["2027-01-11", "2027-02-07"]


async def test_editing_the_dishes_keeps_the_cutoff_and_the_bookings(manager_client, staff_client, menu):
    await book_meal(staff_client, menu)

    await manager_client.patch(f"/menus/{menu['id']}", json={"items": ["酸菜鱼"]})

    assert await list_menus(staff_client) == [menu | {"items": ["酸菜鱼"], "isBooked": True}]


async def test_copy_moves_dishes_and_cutoff_one_week_forward(manager_client, publish_menu):
    await publish_menu(date="2027-01-17", items=["黄焖鸡"], cutoffAt="2027-01-15T17:00:00+08:00")

    await copy_previous_week(manager_client, "2027-01-20")

    [copy] = await list_menus(manager_client, startDate="2027-01-18")
    assert (copy["date"], copy["items"]) == ("2027-01-24", ["黄焖鸡"])
    assert get_cutoff(copy) == datetime.fromisoformat("2027-01-22T17:00:00+08:00")


async def test_copy_keeps_a_menu_that_is_already_published(manager_client, publish_menu, menu):
    await publish_menu(date="2027-01-19", items=["腊八粥"])

    copied_count = await copy_previous_week(manager_client, "2027-01-18")

    [kept_menu] = await list_menus(manager_client, startDate="2027-01-18")
    assert (copied_count, kept_menu["items"]) == (0, ["腊八粥"])


async def test_copy_skips_past_days(manager_client, publish_menu, clock):
    await publish_menu(date="2027-01-05")
    await publish_menu(date="2027-01-06")
    clock.set_time(datetime.fromisoformat("2027-01-13T09:00:00+08:00"))

    await copy_previous_week(manager_client, "2027-01-13")

    assert [menu["date"] for menu in await list_menus(manager_client)] == ["2027-01-13"]


async def test_copy_does_not_copy_bookings(manager_client, staff_client, menu):
    await book_meal(staff_client, menu)

    assert await copy_previous_week(manager_client, "2027-01-18") == 1
    assert await list_booked_menu_ids(staff_client) == [menu["id"]]
