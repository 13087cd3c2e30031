import asyncio
import inspect
from datetime import datetime
from io import BytesIO

import psycopg
from httpx import ASGITransport, AsyncClient
from openpyxl import load_workbook

# A Monday morning. The clock of every test starts here and keeps running.
START_TIME = datetime.fromisoformat("2027-01-11T09:00:00+08:00")
# Only ends a test that would otherwise hang.
WAIT_TIMEOUT_SECONDS = 90


class PersonClient(AsyncClient):
    """An in-process HTTP client that is signed in as `person`."""

    def __init__(self, app, person, token):
        super().__init__(
            transport=ASGITransport(app), base_url="http://localhost", headers={"Authorization": f"Bearer {token}"}
        )
        self.person = person
        self.person_id = str(person.id)


def get_body(response):
    """Return the JSON body of a response that must have succeeded."""
    assert response.is_success, f"status={response.status_code} body={response.text}"
    return response.json()


def get_error(response):
    """Return the status code and the error code."""
    return response.status_code, response.json().get("code")


async def get_home(client):
    return get_body(await client.get("/home"))


async def list_notifications(client):
    return get_body(await client.get("/notifications"))["items"]


async def deactivate_person(admin_client, person):
    return get_body(await admin_client.post(f"/people/{person.id}/deactivate"))


def read_workbook_rows(response, sheet_name=None):
    """Return the value tuples of an exported sheet, header included. The default is the first sheet."""
    assert response.is_success, f"status={response.status_code} body={response.text}"
    workbook = load_workbook(BytesIO(response.content))
    return list(workbook[sheet_name or workbook.sheetnames[0]].values)


async def wait_until(get_value):
    """Poll the function or coroutine function `get_value`, and return its first true value."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(0.02)


def terminate_connections(database_url):
    """End every other client connection to the test database that `database_url` names, and wait for that."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, timeout => 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
        )
