import asyncio
from datetime import datetime, timedelta

import pytest

from heshu.audit.models import AuditAction, AuditEvent
from tests.dining.helpers import book_meal, cancel_meal, list_menus
from tests.helpers import get_error, list_notifications

# `publish_menu` defaults to the lunch of 2027-01-12.
END_INSTANTS_BY_MEAL = {
    "breakfast": datetime.fromisoformat("2027-01-12T09:00:00+08:00"),
    "lunch": datetime.fromisoformat("2027-01-12T13:00:00+08:00"),
    "dinner": datetime.fromisoformat("2027-01-12T19:00:00+08:00"),
}


async def delete_menu(client, menu):
    return await client.delete(f"/menus/{menu['id']}")


@pytest.mark.parametrize(("meal", "end_at"), END_INSTANTS_BY_MEAL.items())
async def test_booked_menu_can_be_deleted_until_its_meal_ends(
    manager_client, staff_client, publish_menu, clock, meal, end_at
):
    menu = await publish_menu(meal=meal)
    await book_meal(staff_client, menu)
    clock.set_time(end_at - timedelta(minutes=5))

    await delete_menu(manager_client, menu)

    assert await list_menus(staff_client) == []


@pytest.mark.parametrize(("meal", "end_at"), END_INSTANTS_BY_MEAL.items())
async def test_booked_menu_of_a_served_meal_cannot_be_deleted(
    manager_client, staff_client, publish_menu, clock, meal, end_at
):
    menu = await publish_menu(meal=meal)
    await book_meal(staff_client, menu)
    clock.set_time(end_at)

    assert get_error(await delete_menu(manager_client, menu)) == (409, "meal_served")


async def test_menu_states_the_end_of_its_meal(menu):
    assert datetime.fromisoformat(menu["endAt"]) == END_INSTANTS_BY_MEAL["lunch"]


async def test_unbooked_menu_of_a_served_meal_can_be_deleted(manager_client, menu, clock):
    clock.set_time(END_INSTANTS_BY_MEAL["lunch"])

    await delete_menu(manager_client, menu)

    assert await list_menus(manager_client) == []


async def test_deletion_is_audited_with_its_booking_count(manager_client, staff_client, menu, fetch_rows):
    await book_meal(staff_client, menu)

    await delete_menu(manager_client, menu)

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.MENU_DELETED)
    assert event.before == {"mealDate": "2027-01-12", "meal": "lunch", "bookingCount": 1}


async def test_deletion_notifies_a_person_who_booked(manager_client, staff_client, menu):
    await book_meal(staff_client, menu)

    await delete_menu(manager_client, menu)

    [notification] = await list_notifications(staff_client)
    assert (notification["kind"], notification["subjectTitle"]) == ("meal_cancelled", "2027-01-12 lunch")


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
