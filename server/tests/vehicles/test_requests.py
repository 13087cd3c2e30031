import asyncio
from uuid import uuid4

import pytest

from heshu.core.pagination import PAGE_SIZE
from tests.helpers import get_body, get_error
from tests.vehicles.helpers import build_request_body, get_instant, get_request, list_request_ids, post_action


async def test_new_request_is_pending(staff_client):
    response = await staff_client.post("/vehicle-requests", json=build_request_body())

    assert (response.status_code, response.json()["state"]) == (201, "pending")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(build_request_body(9, 9), id="zero duration"),
        pytest.param(build_request_body(9, 8), id="end before start"),
        pytest.param(build_request_body(0, 30 * 24 + 1), id="over 30 days"),
        pytest.param(build_request_body(passengers=0), id="no passengers"),
        pytest.param(build_request_body(destination=" "), id="blank destination"),
        pytest.param(build_request_body(purpose="事" * 201), id="long purpose"),
        pytest.param(build_request_body(startAt="2027-01-12T09:00:00"), id="no UTC offset"),
    ],
)
async def test_invalid_request_is_rejected(staff_client, body):
    assert get_error(await staff_client.post("/vehicle-requests", json=body)) == (422, "validation_failed")


async def test_request_that_has_ended_is_rejected(staff_client):
    response = await staff_client.post("/vehicle-requests", json=build_request_body(-20, -18))

    assert get_error(response) == (409, "vehicle_request_ended")


async def test_concurrent_replays_create_one_request(staff_client, create_request):
    request_id = str(uuid4())

    await asyncio.gather(*(create_request(id=request_id) for _ in range(4)))

    assert await list_request_ids(staff_client) == [request_id]


async def test_id_of_another_persons_request_is_a_conflict(pending_request, manager_client):
    response = await manager_client.post("/vehicle-requests", json=build_request_body(id=pending_request["id"]))

    assert get_error(response) == (409, "id_conflict")


async def test_requester_sees_the_vehicle_and_the_drivers_phone(approved_request, staff_client, driver_client):
    request = await get_request(staff_client, approved_request)

    assert request["vehicle"]["plate"] == "溪A·0001"
    assert request["driver"]["person"] == {"name": "马长顺", "phone": driver_client.person.phone}


async def test_request_is_hidden_from_a_colleague(approved_request, admin_client):
    response = await admin_client.get(f"/vehicle-requests/{approved_request['id']}")

    assert get_error(response) == (404, "not_found")


async def test_allowed_actions_depend_on_the_reader(approved_request, staff_client, driver_client, manager_client):
    requests = [await get_request(client, approved_request) for client in (staff_client, driver_client, manager_client)]

    expected_actions = [["cancel"], ["complete"], ["reassign", "cancel", "complete"]]
    assert [request["allowedActions"] for request in requests] == expected_actions


async def test_requester_scope_omits_other_peoples_requests(pending_request, manager_client):
    assert await list_request_ids(manager_client, scope="requester") == []


async def test_driver_scope_lists_only_the_callers_assignments(
    approved_request, create_approved_request, other_assignment, driver_client
):
    await create_approved_request(assignment=other_assignment)

    assert await list_request_ids(driver_client, scope="driver") == [approved_request["id"]]


async def test_manager_scope_requires_the_role(staff_client):
    assert get_error(await staff_client.get("/vehicle-requests?scope=manager")) == (403, "forbidden")


async def test_queue_is_paged_by_earliest_start(create_request, manager_client):
    latest_request = await create_request(20, 21)
    for _ in range(PAGE_SIZE):
        await create_request(9, 11)

    cursor = get_body(await manager_client.get("/vehicle-requests?scope=manager&tab=pending"))["nextCursor"]

    second_page = await list_request_ids(manager_client, scope="manager", tab="pending", cursor=cursor)
    assert second_page == [latest_request["id"]]


async def test_cancelled_request_moves_to_the_closed_tab(pending_request, staff_client):
    await post_action(staff_client, pending_request, "cancel")

    assert await list_request_ids(staff_client, tab="open") == []
    assert await list_request_ids(staff_client, tab="closed") == [pending_request["id"]]


async def test_pending_request_moves_to_the_closed_tab_at_its_end(pending_request, manager_client, clock):
    clock.set_time(get_instant(11))

    assert await list_request_ids(manager_client, scope="manager", tab="pending") == []
    assert await list_request_ids(manager_client, scope="manager", tab="closed") == [pending_request["id"]]


async def test_approved_request_stays_open_until_it_is_completed(approved_request, driver_client, clock):
    clock.set_time(get_instant(12))

    assert await list_request_ids(driver_client, scope="driver", tab="open") == [approved_request["id"]]


async def test_cancellation_frees_the_vehicle_and_the_driver(approved_request, staff_client, create_approved_request):
    await post_action(staff_client, approved_request, "cancel")

    assert (await create_approved_request(9, 11))["state"] == "approved"


async def test_repeated_cancellation_succeeds(pending_request, staff_client):
    await post_action(staff_client, pending_request, "cancel")

    assert get_body(await post_action(staff_client, pending_request, "cancel"))["state"] == "cancelled"


async def test_requester_cannot_cancel_after_the_start(started_request, staff_client):
    assert get_error(await post_action(staff_client, started_request, "cancel")) == (409, "vehicle_request_started")


async def test_manager_can_cancel_after_the_start(started_request, manager_client):
    assert get_body(await post_action(manager_client, started_request, "cancel"))["state"] == "cancelled"


async def test_driver_cannot_cancel(approved_request, driver_client):
    assert get_error(await post_action(driver_client, approved_request, "cancel")) == (403, "forbidden")
