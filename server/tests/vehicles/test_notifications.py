import pytest

from heshu.notifications.models import Notification
from tests.vehicles.helpers import READINGS, post_action


@pytest.fixture
def get_unread_kinds(fetch_rows):
    async def get_unread_kinds(client):
        conditions = (Notification.person_id == client.person.id, Notification.read_at.is_(None))
        return [notification.kind for notification in await fetch_rows(Notification, *conditions)]

    return get_unread_kinds


async def test_request_notifies_the_manager(manager_client, create_request, get_unread_kinds):
    await create_request()

    assert await get_unread_kinds(manager_client) == ["vehicle_requested"]


async def test_approval_resolves_the_managers_notification(approved_request, manager_client, get_unread_kinds):
    assert await get_unread_kinds(manager_client) == []


async def test_approval_notifies_the_requester(approved_request, staff_client, get_unread_kinds):
    assert await get_unread_kinds(staff_client) == ["vehicle_approved"]


async def test_only_the_drivers_notification_is_urgent(approved_request, driver_client, fetch_rows):
    [notification] = await fetch_rows(Notification, Notification.is_urgent)

    assert (notification.person_id, notification.kind) == (driver_client.person.id, "driver_assigned")


async def test_rejection_notifies_the_requester(pending_request, manager_client, staff_client, get_unread_kinds):
    await post_action(manager_client, pending_request, "reject", {"reason": "当天无车"})

    assert await get_unread_kinds(staff_client) == ["vehicle_rejected"]


async def test_reassignment_notifies_the_requester_and_both_drivers(
    approved_request,
    other_assignment,
    manager_client,
    staff_client,
    driver_client,
    other_driver_client,
    get_unread_kinds,
):
    await post_action(manager_client, approved_request, "reassign", other_assignment)

    assert await get_unread_kinds(staff_client) == ["vehicle_changed"]
    assert await get_unread_kinds(driver_client) == ["driver_unassigned"]
    assert await get_unread_kinds(other_driver_client) == ["driver_assigned"]


async def test_cancellation_notifies_the_driver(approved_request, staff_client, driver_client, get_unread_kinds):
    await post_action(staff_client, approved_request, "cancel")

    assert await get_unread_kinds(driver_client) == ["driver_unassigned"]


async def test_cancellation_by_a_manager_notifies_the_requester(
    approved_request, manager_client, staff_client, get_unread_kinds
):
    await post_action(manager_client, approved_request, "cancel")

    assert await get_unread_kinds(staff_client) == ["vehicle_cancelled"]


async def test_actor_is_not_notified(approved_request, staff_client, get_unread_kinds):
    await post_action(staff_client, approved_request, "cancel")

    assert await get_unread_kinds(staff_client) == []


async def test_completion_resolves_the_drivers_notification(started_request, driver_client, get_unread_kinds):
    await post_action(driver_client, started_request, "complete", READINGS)

    assert await get_unread_kinds(driver_client) == []
