import asyncio

from tests.helpers import deactivate_person, get_body, get_error
from tests.vehicles.helpers import get_request, list_request_ids, post_action


async def test_deactivation_cancels_pending_and_future_requests(
    pending_request, approved_request, staff_client, manager_client, admin_client
):
    await deactivate_person(admin_client, staff_client.person)

    states = [(await get_request(manager_client, request))["state"] for request in (pending_request, approved_request)]
    assert states == ["cancelled", "cancelled"]


async def test_deactivating_a_driver_requeues_their_future_requests(
    approved_request, driver_client, manager_client, admin_client
):
    await deactivate_person(admin_client, driver_client.person)

    request = await get_request(manager_client, approved_request)
    assert (request["state"], request["vehicleId"], request["driverId"]) == ("pending", None, None)


async def test_started_request_survives_deactivation(
    started_request, staff_client, driver_client, manager_client, admin_client
):
    await deactivate_person(admin_client, staff_client.person)
    await deactivate_person(admin_client, driver_client.person)

    assert (await get_request(manager_client, started_request))["state"] == "approved"


async def test_deactivated_driver_is_not_listed(assignment, driver_client, manager_client, admin_client):
    await deactivate_person(admin_client, driver_client.person)

    assert get_body(await manager_client.get("/fleet"))["drivers"] == []


async def test_deactivated_driver_cannot_be_reinstated(assignment, driver_client, manager_client, admin_client):
    await deactivate_person(admin_client, driver_client.person)

    response = await manager_client.patch(f"/drivers/{assignment['driverId']}", json={"active": True})

    assert get_error(response) == (409, "person_inactive")


async def test_approval_concurrent_with_the_drivers_deactivation_leaves_the_request_queued(
    pending_request, assignment, driver_client, manager_client, admin_client
):
    await asyncio.gather(
        post_action(manager_client, pending_request, "approve", assignment),
        deactivate_person(admin_client, driver_client.person),
    )

    assert await list_request_ids(manager_client, scope="manager", tab="pending") == [pending_request["id"]]
