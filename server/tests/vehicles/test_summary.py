import pytest

from tests.helpers import get_home
from tests.vehicles.helpers import get_instant


async def get_summary(client):
    return (await get_home(client))["vehicles"]


async def test_requester_sees_their_pending_count_and_next_start(pending_request, approved_request, staff_client):
    summary = await get_summary(staff_client)

    assert (summary["pendingCount"], summary["nextStartAt"]) == (1, approved_request["startAt"])


async def test_driver_sees_only_their_assignments(pending_request, approved_request, driver_client):
    expected_summary = {"pendingCount": 0, "nextStartAt": None, "isDriver": True, "assignedCount": 1, "fleet": None}

    assert await get_summary(driver_client) == expected_summary


async def test_manager_sees_the_fleet_figures(pending_request, started_request, manager_client):
    summary = await get_summary(manager_client)

    assert summary["fleet"] == {"pendingReviewCount": 1, "todayRequestCount": 1, "vehicleCount": 1}


@pytest.mark.parametrize(("hour", "expected_count"), [(-0.5, 0), (0, 1)])
async def test_today_starts_at_midnight_in_beijing(approved_request, manager_client, clock, hour, expected_count):
    clock.set_time(get_instant(hour))

    assert (await get_summary(manager_client))["fleet"]["todayRequestCount"] == expected_count


async def test_pending_request_that_has_ended_is_not_counted(pending_request, manager_client, clock):
    clock.set_time(get_instant(11))

    assert (await get_summary(manager_client))["fleet"]["pendingReviewCount"] == 0
