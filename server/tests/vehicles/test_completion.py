from tests.helpers import get_body, get_error
from tests.vehicles.helpers import READINGS, post_action


async def test_driver_completes_with_odometer_readings(started_request, driver_client):
    request = get_body(await post_action(driver_client, started_request, "complete", READINGS))

    assert (request["state"], request["distanceKm"]) == ("completed", 52)


async def test_manager_can_complete(started_request, manager_client):
    assert get_body(await post_action(manager_client, started_request, "complete", READINGS))["state"] == "completed"


async def test_requester_cannot_complete(started_request, staff_client):
    assert get_error(await post_action(staff_client, started_request, "complete", READINGS)) == (403, "forbidden")


async def test_early_completion_frees_the_vehicle(started_request, driver_client, create_approved_request):
    await post_action(driver_client, started_request, "complete", READINGS)

    assert (await create_approved_request(10.5, 12))["state"] == "approved"


async def test_completion_updates_the_vehicles_odometer(started_request, driver_client):
    request = get_body(await post_action(driver_client, started_request, "complete", READINGS))

    assert request["vehicle"]["odometerKm"] == READINGS["endOdometerKm"]


async def test_completion_before_the_start_is_rejected(approved_request, driver_client):
    response = await post_action(driver_client, approved_request, "complete", READINGS)

    assert get_error(response) == (409, "vehicle_request_not_started")


async def test_end_reading_below_the_start_reading_is_rejected(started_request, driver_client):
    response = await post_action(driver_client, started_request, "complete", READINGS | {"endOdometerKm": 1})

    assert get_error(response) == (422, "validation_failed")


async def test_repeated_completion_changes_nothing(started_request, driver_client):
    first_result = get_body(await post_action(driver_client, started_request, "complete", READINGS))

    assert get_body(await post_action(driver_client, started_request, "complete", READINGS)) == first_result


async def test_second_completion_does_not_replace_the_readings(started_request, driver_client, manager_client):
    await post_action(manager_client, started_request, "complete", READINGS)

    response = await post_action(driver_client, started_request, "complete", READINGS | {"endOdometerKm": 50000})

    assert get_error(response) == (409, "vehicle_request_state_changed")
