import asyncio
from datetime import datetime

from tests.dining.helpers import book_meal, cancel_meal, list_menus
from tests.helpers import get_body, get_error

# The `menu` fixture is the lunch of 2027-01-12.
NEXT_DAY_START = datetime.fromisoformat("2027-01-13T00:00:00+08:00")


async def delete_menu(client, menu):
    return await client.delete(f"/menus/{menu['id']}")


async def list_notifications(client):
    return get_body(await client.get("/notifications"))["items"]


async def test_booked_menu_can_be_deleted_until_its_day_ends(manager_client, staff_client, menu, clock):
    await book_meal(staff_client, menu)
    clock.set_time(datetime.fromisoformat("2027-01-12T23:59:59+08:00"))

    await delete_menu(manager_client, menu)

    assert await list_menus(staff_client) == []


async def test_booked_menu_of_a_past_day_cannot_be_deleted(manager_client, staff_client, menu, clock):
    await book_meal(staff_client, menu)
    clock.set_time(NEXT_DAY_START)

    assert get_error(await delete_menu(manager_client, menu)) == (409, "meal_served")


async def test_unbooked_menu_of_a_past_day_can_be_deleted(manager_client, menu, clock):
    clock.set_time(NEXT_DAY_START)

    await delete_menu(manager_client, menu)

    assert await list_menus(manager_client) == []


async def test_deletion_notifies_a_person_who_booked(manager_client, staff_client, menu):
    await book_meal(staff_client, menu)

    await delete_menu(manager_client, menu)

    [notification] = await list_notifications(staff_client)
    assert (notification["kind"], notification["subjectTitle"]) == ("meal_cancelled", "1月12日午餐")


async def test_deletion_does_not_notify_a_person_who_cancelled(manager_client, staff_client, menu):
    await book_meal(staff_client, menu)
    await cancel_meal(staff_client, menu)

    await delete_menu(manager_client, menu)

    assert await list_notifications(staff_client) == []


async def test_booking_concurrent_with_deletion_is_notified_or_rejected(manager_client, staff_client, menu):
    booking_response, _ = await asyncio.gather(book_meal(staff_client, menu), delete_menu(manager_client, menu))

    notification_count = len(await list_notifications(staff_client))
    assert (booking_response.status_code, notification_count) in [(200, 1), (404, 0)]


async def test_staff_cannot_delete_a_menu(staff_client, menu):
    assert get_error(await delete_menu(staff_client, menu)) == (403, "forbidden")
