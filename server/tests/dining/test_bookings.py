import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.dining.helpers import book_meal, cancel_meal, get_cutoff, list_booked_menu_ids
from tests.helpers import get_body, get_error


async def test_booking_names_the_person_and_the_menu(staff_client, menu):
    booking = get_body(await book_meal(staff_client, menu))

    assert (booking["personId"], booking["menuId"], booking["state"]) == (staff_client.person_id, menu["id"], "booked")


async def test_booking_shows_only_in_its_owners_list(staff_client, manager_client, menu):
    await book_meal(staff_client, menu)

    assert await list_booked_menu_ids(staff_client) == [menu["id"]]
    assert await list_booked_menu_ids(manager_client) == []


async def test_cancelling_removes_the_booking(staff_client, menu):
    await book_meal(staff_client, menu)

    await cancel_meal(staff_client, menu)

    assert await list_booked_menu_ids(staff_client) == []


async def test_booking_is_open_until_the_cutoff(staff_client, menu, clock):
    clock.set_time(get_cutoff(menu) - timedelta(minutes=1))

    assert (await book_meal(staff_client, menu)).status_code == 200


async def test_booking_locks_at_the_cutoff(staff_client, menu, clock):
    clock.set_time(get_cutoff(menu))

    assert get_error(await book_meal(staff_client, menu)) == (409, "cutoff_passed")


async def test_cutoff_error_includes_the_menu_date(staff_client, menu, clock):
    clock.set_time(get_cutoff(menu))

    response = await book_meal(staff_client, menu)

    assert response.json()["details"] == {"menuDate": menu["date"]}


async def test_cancelling_locks_at_the_cutoff(staff_client, menu, clock):
    await book_meal(staff_client, menu)
    clock.set_time(get_cutoff(menu))

    assert get_error(await cancel_meal(staff_client, menu)) == (409, "cutoff_passed")


@pytest.mark.parametrize("send_request", [book_meal, cancel_meal])
async def test_replay_after_the_cutoff_returns_the_first_result(staff_client, menu, clock, send_request):
    first_booking = get_body(await send_request(staff_client, menu))
    clock.set_time(get_cutoff(menu))

    assert get_body(await send_request(staff_client, menu)) == first_booking


async def test_later_cutoff_reopens_booking(manager_client, staff_client, menu, clock):
    clock.set_time(get_cutoff(menu))

    await manager_client.patch(f"/menus/{menu['id']}", json={"cutoffAt": "2027-01-12T09:00:00+08:00"})

    assert (await book_meal(staff_client, menu)).status_code == 200


async def test_simultaneous_bookings_of_one_person_create_one_booking(staff_client, menu):
    responses = await asyncio.gather(*(book_meal(staff_client, menu) for _ in range(5)))

    assert len({get_body(response)["id"] for response in responses}) == 1


async def test_booking_an_absent_menu_is_not_found(staff_client):
    assert get_error(await book_meal(staff_client, {"id": uuid4()})) == (404, "not_found")
