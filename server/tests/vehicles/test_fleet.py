import pytest

from tests.helpers import get_body, get_error
from tests.vehicles.helpers import post_action

VEHICLE_PATH = "/vehicles/{vehicleId}"
DRIVER_PATH = "/drivers/{driverId}"


@pytest.mark.parametrize("plate", ["溪A·0001", "溪a 0001", "溪Ａ０００１"])
async def test_duplicate_plate_is_rejected_in_any_notation(assignment, manager_client, plate):
    response = await manager_client.post("/vehicles", json={"plate": plate, "seats": 4})

    assert get_error(response) == (409, "duplicate_plate")


async def test_edit_can_keep_the_plate(assignment, manager_client):
    await manager_client.patch(VEHICLE_PATH.format(**assignment), json={"plate": "溪A·0001", "seats": 7})

    [vehicle] = get_body(await manager_client.get("/fleet"))["vehicles"]
    assert vehicle["seats"] == 7


async def test_seats_cannot_drop_below_the_passengers_of_a_reservation(approved_request, assignment, manager_client):
    response = await manager_client.patch(VEHICLE_PATH.format(**assignment), json={"seats": 2})

    assert get_error(response) == (409, "insufficient_seats")


async def test_person_is_a_driver_at_most_once(assignment, manager_client, driver_client):
    response = await manager_client.post("/drivers", json={"personId": driver_client.person_id})

    assert get_error(response) == (409, "duplicate_driver")


async def test_driver_note_is_editable(assignment, manager_client):
    await manager_client.patch(DRIVER_PATH.format(**assignment), json={"note": "准驾 A1"})

    [driver] = get_body(await manager_client.get("/fleet"))["drivers"]
    assert driver["note"] == "准驾 A1"


async def test_office_admin_cannot_add_a_vehicle(admin_client):
    assert get_error(await admin_client.post("/vehicles", json={"plate": "溪A·0009", "seats": 4})) == (403, "forbidden")


@pytest.mark.parametrize("path", [VEHICLE_PATH, DRIVER_PATH])
async def test_retirement_is_rejected_with_the_reservations(approved_request, assignment, manager_client, path):
    response = await manager_client.patch(path.format(**assignment), json={"active": False})

    assert get_error(response) == (409, "has_reservations")
    assert [item["id"] for item in response.json()["details"]["reservations"]] == [approved_request["id"]]


@pytest.mark.parametrize("path", [VEHICLE_PATH, DRIVER_PATH])
async def test_retirement_succeeds_after_reassignment(
    approved_request, assignment, other_assignment, manager_client, path
):
    await post_action(manager_client, approved_request, "reassign", other_assignment)

    response = await manager_client.patch(path.format(**assignment), json={"active": False})

    assert get_body(response)["active"] is False


@pytest.mark.parametrize(
    ("path", "expected_code"), [(VEHICLE_PATH, "vehicle_retired"), (DRIVER_PATH, "driver_retired")]
)
async def test_retirement_blocks_approval(pending_request, assignment, manager_client, path, expected_code):
    await manager_client.patch(path.format(**assignment), json={"active": False})

    response = await post_action(manager_client, pending_request, "approve", assignment)

    assert get_error(response) == (409, expected_code)


@pytest.mark.parametrize("path", [VEHICLE_PATH, DRIVER_PATH])
async def test_reinstatement_allows_approval(create_approved_request, assignment, manager_client, path):
    await manager_client.patch(path.format(**assignment), json={"active": False})

    await manager_client.patch(path.format(**assignment), json={"active": True})

    assert (await create_approved_request())["state"] == "approved"
