import pytest

from heshu.audit.models import AuditAction, AuditEvent
from tests.helpers import get_body, get_error
from tests.vehicles.helpers import READINGS, get_instant, post_action

CORRECTED_READINGS = READINGS | {"endOdometerKm": 48226}


@pytest.fixture
async def completed_request(started_request, driver_client):
    return get_body(await post_action(driver_client, started_request, "complete", READINGS))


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


async def test_late_completion_of_an_earlier_request_keeps_the_vehicles_odometer(
    approved_request, create_approved_request, manager_client, clock
):
    later_request = await create_approved_request(14, 16)
    clock.set_time(get_instant(16))
    await post_action(manager_client, later_request, "complete", {"startOdometerKm": 48262, "endOdometerKm": 48300})

    request = get_body(await post_action(manager_client, approved_request, "complete", READINGS))

    assert request["vehicle"]["odometerKm"] == 48300


async def test_correction_updates_the_distance_and_the_vehicles_odometer(completed_request, manager_client):
    request = get_body(await post_action(manager_client, completed_request, "correct-readings", CORRECTED_READINGS))

    assert (request["distanceKm"], request["vehicle"]["odometerKm"]) == (16, 48226)


async def test_repeated_correction_is_audited_once(completed_request, manager_client, fetch_rows):
    for _ in range(2):
        await post_action(manager_client, completed_request, "correct-readings", CORRECTED_READINGS)

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.ODOMETER_READINGS_CORRECTED)
    assert (event.before, event.after) == ({"endOdometerKm": 48262}, {"endOdometerKm": 48226})


async def test_driver_cannot_correct_the_readings(completed_request, driver_client):
    response = await post_action(driver_client, completed_request, "correct-readings", CORRECTED_READINGS)

    assert get_error(response) == (403, "forbidden")


async def test_correction_requires_a_completed_request(started_request, manager_client):
    response = await post_action(manager_client, started_request, "correct-readings", CORRECTED_READINGS)

    assert get_error(response) == (409, "vehicle_request_state_changed")
