import pytest

from tests.helpers import get_body
from tests.vehicles.helpers import post_action

# Hours from the start of Tuesday 2027-01-12 to the start of Monday 2027-01-18.
NEXT_MONDAY_HOUR = 6 * 24


async def get_request_ids_by_plate(client, date):
    schedules = get_body(await client.get("/vehicle-schedules", params={"date": date}))
    return {item["vehicle"]["plate"]: [request["id"] for request in item["requests"]] for item in schedules}


async def test_every_vehicle_has_a_schedule(approved_request, other_assignment, manager_client):
    expected_ids = {"溪A·0001": [approved_request["id"]], "溪A·0002": []}

    assert await get_request_ids_by_plate(manager_client, "2027-01-12") == expected_ids


@pytest.mark.parametrize("date", ["2027-01-17", "2027-01-18"])
async def test_request_from_sunday_to_monday_is_in_both_weeks(create_approved_request, manager_client, date):
    request = await create_approved_request(NEXT_MONDAY_HOUR - 2, NEXT_MONDAY_HOUR + 2)

    assert await get_request_ids_by_plate(manager_client, date) == {"溪A·0001": [request["id"]]}


async def test_week_ends_at_midnight_in_beijing(create_approved_request, manager_client):
    await create_approved_request(NEXT_MONDAY_HOUR, NEXT_MONDAY_HOUR + 2)

    assert await get_request_ids_by_plate(manager_client, "2027-01-17") == {"溪A·0001": []}


async def test_cancelled_request_is_omitted(approved_request, manager_client):
    await post_action(manager_client, approved_request, "cancel")

    assert await get_request_ids_by_plate(manager_client, "2027-01-12") == {"溪A·0001": []}
