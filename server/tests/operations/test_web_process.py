import json

import psycopg
import pytest

from heshu.auth.models import UnlistedPhoneRequest
from tests.helpers import get_error
from tests.sms.helpers import PHONE


@pytest.fixture
def failing_person_inserts(settings, admin_client):
    """Make PostgreSQL reject new people, with a message that quotes the row."""
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute("ALTER TABLE people ADD CONSTRAINT reject_all CHECK (false) NOT VALID")
        yield
        connection.execute("ALTER TABLE people DROP CONSTRAINT reject_all")


async def stop_and_read_log(deployment, process):
    process.terminate()
    await process.wait()
    return [json.loads(line) for line in deployment.read_output(process).splitlines()]


async def test_request_log_has_route_templates_only(deployment, staff_client):
    process = await deployment.start_web_process()
    client = deployment.create_client(staff_client.headers)

    await client.post("/access/readers/private-value")
    await client.get("/documents", params={"tab": "sent", "search": "private-value"})
    await client.get("/private-value")

    entries = await stop_and_read_log(deployment, process)
    routes = [entry["route"] for entry in entries if entry["event"] == "request"]
    assert routes == ["/health", "/access/readers/{reader_key}", "/documents", None]
    assert "private-value" not in str(entries)


@pytest.mark.usefixtures("failing_person_inserts")
async def test_unexpected_error_is_logged_without_its_message(deployment, admin_client, department):
    process = await deployment.start_web_process()
    fields = {"name": "陈致远", "phone": PHONE, "departmentId": str(department.id)}

    response = await deployment.create_client(admin_client.headers).post("/people", json=fields)

    entries = await stop_and_read_log(deployment, process)
    assert get_error(response) == (500, "internal_error")
    assert "IntegrityError" in [entry.get("error_type") for entry in entries]
    assert PHONE not in str(entries)


@pytest.mark.parametrize(
    ("proxy_environment", "expected_address"),
    [({}, "192.0.2.7"), ({"TRUSTED_PROXIES": "198.51.100.0/24"}, "127.0.0.1")],
)
async def test_only_a_trusted_proxy_sets_the_client_address(
    deployment, fetch_rows, proxy_environment, expected_address
):
    deployment.environment |= proxy_environment
    await deployment.start_web_process()
    client = deployment.create_client({"X-Forwarded-For": "203.0.113.1, 192.0.2.7"})

    await client.post("/auth/request-code", json={"phone": PHONE})

    assert [request.client_address for request in await fetch_rows(UnlistedPhoneRequest)] == [expected_address]
