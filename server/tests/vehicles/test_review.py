import asyncio

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from heshu.vehicles.models import VehicleRequest
from tests.helpers import get_body, get_error
from tests.vehicles.helpers import get_instant, get_request, post_action

OVERLAP_CASES = [("vehicleId", "vehicle_overlap"), ("driverId", "driver_overlap")]


async def get_options(client, request):
    return get_body(await client.get(f"/vehicle-requests/{request['id']}/assignment-options"))


async def test_approval_assigns_the_vehicle_and_the_driver(pending_request, manager_client, assignment):
    request = get_body(await post_action(manager_client, pending_request, "approve", assignment))

    assert request.items() >= {"state": "approved", **assignment}.items()


@pytest.mark.parametrize(("shared_field", "expected_code"), OVERLAP_CASES)
async def test_overlap_blocks_approval(
    approved_request, create_request, manager_client, other_assignment, shared_field, expected_code
):
    body = other_assignment | {shared_field: approved_request[shared_field]}

    response = await post_action(manager_client, await create_request(10, 12), "approve", body)

    assert get_error(response) == (409, expected_code)


@pytest.mark.parametrize("hours", [(7, 9), (11, 13)])
async def test_back_to_back_requests_are_allowed(approved_request, create_approved_request, hours):
    assert (await create_approved_request(*hours))["state"] == "approved"


async def test_overnight_request_blocks_the_next_morning(
    create_approved_request, create_request, manager_client, assignment
):
    await create_approved_request(20, 24 + 10)

    response = await post_action(manager_client, await create_request(24 + 9, 24 + 11), "approve", assignment)

    assert get_error(response) == (409, "vehicle_overlap")


async def test_passengers_may_fill_every_seat(create_approved_request):
    assert (await create_approved_request(passengers=5))["state"] == "approved"


async def test_more_passengers_than_seats_blocks_approval(create_request, manager_client, assignment):
    response = await post_action(manager_client, await create_request(passengers=6), "approve", assignment)

    assert get_error(response) == (409, "insufficient_seats")


async def test_one_of_concurrent_conflicting_approvals_succeeds(create_request, manager_client, assignment):
    requests = [await create_request() for _ in range(8)]

    responses = await asyncio.gather(
        *(post_action(manager_client, request, "approve", assignment) for request in requests)
    )

    errors = [get_error(response) for response in responses if not response.is_success]
    assert errors == [(409, "vehicle_overlap")] * 7


@pytest.mark.parametrize("shared_field", ["vehicleId", "driverId"])
async def test_database_rejects_an_overlap(
    context, approved_request, create_approved_request, other_assignment, shared_field
):
    body = other_assignment | {shared_field: approved_request[shared_field]}
    await create_approved_request(11, 13, assignment=body)

    with pytest.raises(IntegrityError, match="exclusion constraint"):
        async with context.db_session_factory.begin() as db_session:
            await db_session.execute(update(VehicleRequest).values(start_at=get_instant(9)))


async def test_repeated_approval_changes_nothing(approved_request, manager_client, assignment):
    assert get_body(await post_action(manager_client, approved_request, "approve", assignment)) == approved_request


async def test_second_approval_does_not_replace_the_assignment(approved_request, manager_client, other_assignment):
    response = await post_action(manager_client, approved_request, "approve", other_assignment)

    assert get_error(response) == (409, "vehicle_request_state_changed")


async def test_cancellation_concurrent_with_approval_takes_effect(
    pending_request, staff_client, manager_client, assignment
):
    await asyncio.gather(
        post_action(manager_client, pending_request, "approve", assignment),
        post_action(staff_client, pending_request, "cancel"),
    )

    assert (await get_request(staff_client, pending_request))["state"] == "cancelled"


async def test_request_that_has_ended_cannot_be_approved(pending_request, manager_client, assignment, clock):
    clock.set_time(get_instant(11))

    response = await post_action(manager_client, pending_request, "approve", assignment)

    assert get_error(response) == (409, "vehicle_request_ended")


async def test_requester_cannot_approve(pending_request, staff_client, assignment):
    assert get_error(await post_action(staff_client, pending_request, "approve", assignment)) == (403, "forbidden")


async def test_requester_sees_the_reason_for_a_rejection(pending_request, staff_client, manager_client):
    await post_action(manager_client, pending_request, "reject", {"reason": "当天无车"})

    request = await get_request(staff_client, pending_request)
    assert (request["state"], request["reason"]) == ("rejected", "当天无车")


async def test_rejection_requires_a_reason(pending_request, manager_client):
    response = await post_action(manager_client, pending_request, "reject", {"reason": " "})

    assert get_error(response) == (422, "validation_failed")


async def test_reassignment_can_keep_the_vehicle(approved_request, manager_client, assignment, other_assignment):
    body = assignment | {"driverId": other_assignment["driverId"]}

    request = get_body(await post_action(manager_client, approved_request, "reassign", body))

    assert (request["vehicle"]["plate"], request["driver"]["person"]["name"]) == ("溪A·0001", "罗建军")


async def test_overlap_blocks_reassignment(approved_request, create_approved_request, manager_client, other_assignment):
    await create_approved_request(10, 12, assignment=other_assignment)

    response = await post_action(manager_client, approved_request, "reassign", other_assignment)

    assert get_error(response) == (409, "vehicle_overlap")


@pytest.mark.parametrize("resource", ["vehicles", "drivers"])
async def test_options_name_the_conflicting_request(
    approved_request, other_assignment, create_request, manager_client, resource
):
    options = await get_options(manager_client, await create_request(10, 12))

    reserved_option, free_option = options[resource]
    assert (reserved_option["conflict"]["id"], free_option["conflict"]) == (approved_request["id"], None)


async def test_options_mark_a_vehicle_with_too_few_seats(assignment, create_request, manager_client):
    options = await get_options(manager_client, await create_request(passengers=6))

    assert [option["hasEnoughSeats"] for option in options["vehicles"]] == [False]


async def test_options_list_a_retired_vehicle_last(pending_request, assignment, other_assignment, manager_client):
    await manager_client.patch(f"/vehicles/{assignment['vehicleId']}", json={"active": False})

    options = await get_options(manager_client, pending_request)

    assert [option["vehicle"]["active"] for option in options["vehicles"]] == [True, False]
