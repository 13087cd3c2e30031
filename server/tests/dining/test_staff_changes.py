import asyncio
from uuid import UUID

from heshu.dining.models import BookingState, MealBooking
from tests.dining.helpers import book_meal, get_cutoff
from tests.helpers import deactivate_person

IS_BOOKED = MealBooking.state == BookingState.BOOKED


async def test_deactivation_cancels_tomorrows_locked_booking(admin_client, staff_client, menu, clock, fetch_rows):
    await book_meal(staff_client, menu)
    clock.set_time(get_cutoff(menu))

    await deactivate_person(admin_client, staff_client.person)

    assert await fetch_rows(MealBooking, IS_BOOKED) == []


async def test_deactivation_keeps_only_the_locked_bookings_of_today(
    admin_client, staff_client, publish_menu, clock, fetch_rows
):
    lunch = await publish_menu(date="2027-01-11", meal="lunch", cutoffAt="2027-01-11T10:00:00+08:00")
    dinner = await publish_menu(date="2027-01-11", meal="dinner", cutoffAt="2027-01-11T15:00:00+08:00")
    await book_meal(staff_client, lunch)
    await book_meal(staff_client, dinner)
    clock.set_time(get_cutoff(lunch))

    await deactivate_person(admin_client, staff_client.person)

    assert [booking.menu_id for booking in await fetch_rows(MealBooking, IS_BOOKED)] == [UUID(lunch["id"])]


async def test_deactivation_keeps_the_bookings_of_others(admin_client, staff_client, menu, fetch_rows):
    await book_meal(admin_client, menu)

    await deactivate_person(admin_client, staff_client.person)

    assert len(await fetch_rows(MealBooking, IS_BOOKED)) == 1


async def test_booking_during_a_deactivation_does_not_remain(admin_client, staff_client, menu, fetch_rows):
    await asyncio.gather(deactivate_person(admin_client, staff_client.person), book_meal(staff_client, menu))

    assert await fetch_rows(MealBooking, IS_BOOKED) == []
