import pytest

from tests.helpers import get_body
from tests.vehicles.helpers import build_request_body, get_instant, post_action


@pytest.fixture
async def driver_client(create_client):
    return await create_client(name="马长顺")


@pytest.fixture
async def other_driver_client(create_client):
    return await create_client(name="罗建军")


@pytest.fixture
def create_assignment(manager_client):
    """Return a function that adds a five-seat vehicle and a driver, and returns the body that assigns both."""

    async def create_assignment(plate, client):
        vehicle = get_body(await manager_client.post("/vehicles", json={"plate": plate, "seats": 5}))
        driver = get_body(await manager_client.post("/drivers", json={"personId": client.person_id}))
        return {"vehicleId": vehicle["id"], "driverId": driver["id"]}

    return create_assignment


@pytest.fixture
async def assignment(create_assignment, driver_client):
    return await create_assignment("溪A·0001", driver_client)


@pytest.fixture
async def other_assignment(create_assignment, other_driver_client):
    return await create_assignment("溪A·0002", other_driver_client)


@pytest.fixture
def create_request(staff_client):
    async def create_request(*hours, **overrides):
        return get_body(await staff_client.post("/vehicle-requests", json=build_request_body(*hours, **overrides)))

    return create_request


@pytest.fixture
def create_approved_request(create_request, manager_client, assignment):
    async def create_approved_request(*hours, assignment=assignment, **overrides):
        request = await create_request(*hours, **overrides)
        return get_body(await post_action(manager_client, request, "approve", assignment))

    return create_approved_request


@pytest.fixture
async def pending_request(create_request):
    return await create_request(9, 11)


@pytest.fixture
async def approved_request(create_approved_request):
    """A request from 09:00 to 11:00 tomorrow, with `assignment`."""
    return await create_approved_request(9, 11)


@pytest.fixture
def started_request(approved_request, clock):
    clock.set_time(get_instant(10))
    return approved_request
