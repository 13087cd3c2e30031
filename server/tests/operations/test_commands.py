import asyncio
import re
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import make_url
from typer.testing import CliRunner

from dev.fake_socket_gateway import Fault
from heshu.audit.models import AuditAction, AuditEvent
from heshu.cli.app import app as cli_app
from heshu.cli.gateways import create_sms_gateway, load_gateway_settings
from tests.documents.helpers import create_routing
from tests.helpers import get_error
from tests.meetings.helpers import get_tally
from tests.operations.helpers import run_fallback_job, send_upcoming_meeting
from tests.sms.helpers import PHONE, start_worker


@pytest.fixture(autouse=True)
def set_environment(monkeypatch, environment):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
async def worker(context):
    async with start_worker(context, create_sms_gateway(load_gateway_settings(), context)):
        yield


@pytest.fixture
def ascii_database_url(settings):
    """SQL_ASCII is the default encoding of a server that was installed in the C locale."""
    database_name = f"heshu_test_{uuid4().hex}"
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name} ENCODING 'SQL_ASCII' LOCALE 'C' TEMPLATE template0")
        yield make_url(settings.database_url).set(database=database_name).render_as_string(hide_password=False)
        connection.execute(f"DROP DATABASE {database_name}")


async def run_command(*arguments, **environment):
    """A command starts its own event loop, so it runs in a thread."""
    return await asyncio.to_thread(CliRunner().invoke, cli_app, arguments, env=environment, catch_exceptions=False)


def get_cause(result):
    """Return the single line with which a command failed."""
    assert result.exit_code == 1
    [cause] = result.output.splitlines()
    return cause


@pytest.mark.parametrize("command", ["serve", "worker"])
@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", None),
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "changeme" * 4),
        ("SMS_WEBHOOK_SECRET", ""),
        ("SMS_GATEWAY", None),
        ("SMS_GATEWAY", "fake"),
        ("SMS_CMPP_ACCOUNT", "1234567"),
        ("DATABASE_URL", "sqlite:///heshu.db"),
        ("DATABASE_URL", "postgresql://localhost:port/heshu"),
        ("ACCESS_EVENT_RETENTION_DAYS", "30"),
    ],
)
async def test_invalid_setting_stops_the_start(command, name, value):
    assert get_cause(await run_command(command, **{name: value})).startswith(f"Invalid settings. {name}: ")


async def test_rejected_secret_is_not_printed():
    assert "hunter2" not in get_cause(await run_command("serve", SECRET_KEY="hunter2"))


async def test_setting_that_is_not_json_stops_the_start():
    assert "Expected JSON" in get_cause(await run_command("serve", SMS_GATEWAY="http", SMS_HTTP_HEADERS="Key: 1"))


@pytest.mark.parametrize("name", ["FILES_DIRECTORY", "TMPDIR"])
async def test_absent_directory_stops_the_start(tmp_path, name):
    directory = str(tmp_path / "absent")

    result = await run_command("serve", **{name: directory})

    assert get_cause(result) == f"{name}={directory} is not a writable directory"


async def test_unreachable_database_stops_the_start(tmp_path):
    result = await run_command("migrate", DATABASE_URL=f"postgresql:///heshu?host={tmp_path}")

    assert get_cause(result).startswith("Cannot connect to DATABASE_URL")


async def test_unknown_connection_option_stops_the_start():
    result = await run_command("migrate", DATABASE_URL="postgresql:///heshu?ssl=true")

    assert get_cause(result) == 'Cannot connect to DATABASE_URL: invalid connection option "ssl"'


async def test_database_in_another_encoding_is_not_migrated(ascii_database_url):
    result = await run_command("migrate", DATABASE_URL=ascii_database_url)

    assert get_cause(result) == "The database has encoding=SQL_ASCII, expected UTF8"


async def test_rejected_migration_names_the_cause(empty_settings):
    result = await run_command(
        "migrate", DATABASE_URL=empty_settings.database_url, PGOPTIONS="-c default_transaction_read_only=on"
    )

    assert get_cause(result) == "Cannot migrate the database: cannot execute CREATE TABLE in a read-only transaction"


@pytest.mark.parametrize("command", ["serve", "worker"])
async def test_unmigrated_database_stops_the_start(empty_settings, command):
    assert "heshu migrate" in get_cause(await run_command(command, DATABASE_URL=empty_settings.database_url))


async def test_database_of_a_newer_version_is_not_migrated(empty_settings):
    with psycopg.connect(empty_settings.database_url) as connection:
        connection.execute("CREATE TABLE alembic_version AS SELECT '9999' AS version_num")

    assert "newer version" in get_cause(await run_command("migrate", DATABASE_URL=empty_settings.database_url))


async def test_create_admin_names_the_holder_of_a_duplicate_phone(create_person):
    await create_person(name="林晓雯", phone=PHONE)

    assert "林晓雯" in get_cause(await run_command("create-admin", "--name", "周卫东", "--phone", f"+86 {PHONE}"))


@pytest.mark.parametrize(("name", "phone"), [("周卫东", "12345"), (" ", PHONE)])
async def test_create_admin_rejects_an_invalid_option(name, phone):
    assert (await run_command("create-admin", "--name", name, "--phone", phone)).exit_code == 2


async def test_console_code_signs_in_while_the_gateway_is_unreachable(
    create_person, anonymous_client, sms_gateway, send_queued_sms
):
    await create_person(phone=PHONE)
    code = re.search(r"\d{6}", (await run_command("issue-code", "--phone", PHONE)).output)[0]
    sms_gateway.is_unreachable = True
    await anonymous_client.post("/auth/request-code", json={"phone": PHONE})
    await send_queued_sms()

    response = await anonymous_client.post("/auth/verify", json={"phone": PHONE, "code": code})

    assert response.status_code == 200


async def test_console_code_is_audited(create_person, fetch_rows):
    person = await create_person(phone=PHONE)

    await run_command("issue-code", "--phone", PHONE)

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.SIGN_IN_CODE_ISSUED)
    assert event.subject_id == person.id


async def test_purge_document_removes_the_file(admin_client, staff_client):
    document = await create_routing(admin_client, [staff_client])

    result = await run_command("purge-document", document["id"])

    assert result.exit_code == 0
    assert get_error(await admin_client.get(document["fileUrl"])) == (404, "file_purged")


async def test_fail_queued_sms_leaves_a_notice_failed_and_unsent(admin_client, sms_gateway, send_queued_sms):
    meeting_url = await send_upcoming_meeting(admin_client, personIds=[admin_client.person_id])

    await run_command("fail-queued-sms")
    await send_queued_sms()

    [invitation] = (await get_tally(admin_client, meeting_url))["unconfirmedStaff"]
    assert (invitation["smsStatus"], sms_gateway.messages) == ("failed", [])


async def test_fail_queued_sms_cancels_a_pending_reminder(context, admin_client, staff_client):
    await create_routing(admin_client, [staff_client], urgency="urgent")

    await run_command("fail-queued-sms")

    assert await run_fallback_job(context) == []


@pytest.mark.usefixtures("worker")
@pytest.mark.parametrize(
    ("fault", "expected_exit_code", "expected_text"),
    [(Fault.EARLY_REPORT, 0, "Delivered: provider_id="), (Fault.REJECT, 1, "Not delivered: rejected (result 13)")],
)
async def test_send_test_sms_prints_the_gateway_result(fake_gateway, fault, expected_exit_code, expected_text):
    fake_gateway.faults_by_phone[PHONE] = fault

    result = await run_command("send-test-sms", "--phone", PHONE)

    assert result.exit_code == expected_exit_code
    assert expected_text in result.output


async def test_send_test_sms_names_a_missing_worker():
    assert "heshu worker" in get_cause(await run_command("send-test-sms", "--phone", PHONE, "--timeout-seconds", "1"))
