import re
import subprocess
from zipfile import ZipFile

from dev.settings import ADMIN_PHONE
from tests.documents.helpers import PDF_FILE
from tests.helpers import get_body, wait_until
from tests.meetings.helpers import get_tally
from tests.operations.deployment import get_environment
from tests.operations.helpers import send_upcoming_meeting
from tests.sms.helpers import OTHER_PHONE, PHONE

DEVELOPMENT_CODE = re.compile(rf"{ADMIN_PHONE}|development-only|Fake[A-Z]|AdjustableClock|(from|import) dev\b".encode())


async def sign_in(deployment, fake_gateway, phone):
    client = deployment.create_client()
    get_body(await client.post("/auth/request-code", json={"phone": phone}))
    [message] = await wait_until(lambda: [message for message in fake_gateway.messages if message.phone == phone])
    code = re.search(r"\d{6}", message.text)[0]
    token = get_body(await client.post("/auth/verify", json={"phone": phone, "code": code}))["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    return client


def test_wheel_holds_only_the_product_package(wheel_path):
    with ZipFile(wheel_path) as wheel:
        assert {name.split("/")[0] for name in wheel.namelist() if ".dist-info/" not in name} == {"heshu"}


def test_wheel_holds_no_fake_or_test_login(wheel_path):
    with ZipFile(wheel_path) as wheel:
        assert [name for name in wheel.namelist() if DEVELOPMENT_CODE.search(wheel.read(name))] == []


def test_installation_does_not_import_the_checkout(installation_directory, tmp_path):
    command = [installation_directory / "bin" / "python", "-c", "import heshu; print(heshu.__file__)"]

    assert subprocess.check_output(command, cwd=tmp_path, text=True).startswith(str(installation_directory))


async def test_new_installation_routes_a_document_and_sends_a_meeting_notice(empty_settings, deployment, fake_gateway):
    deployment.environment |= get_environment(empty_settings)
    await deployment.run_command("migrate")
    await deployment.run_command("create-admin", "--name", "林晓雯", "--phone", PHONE)
    await deployment.start_web_process()
    await deployment.start_worker()

    admin_client = await sign_in(deployment, fake_gateway, PHONE)
    department = get_body(await admin_client.post("/departments", json={"name": "县政府"}))
    fields = {"name": "陈致远", "phone": OTHER_PHONE, "departmentId": department["id"], "isLeader": True}
    leader = get_body(await admin_client.post("/people", json=fields))
    leader_client = await sign_in(deployment, fake_gateway, OTHER_PHONE)
    assert len(get_body(await leader_client.get("/directory"))["people"]) == 2

    form = {"title": "关于春节值班的请示", "mode": "sign", "recipientIds": [leader["id"]]}
    document = get_body(await admin_client.post("/documents", data=form, files={"file": PDF_FILE}))
    approval = await leader_client.post(f"/route-steps/{document['steps'][0]['id']}/approve", json={})
    assert get_body(approval)["state"] == "completed"
    assert (await admin_client.get(f"/documents/{document['id']}/slip")).content.startswith(b"%PDF")

    meeting_url = await send_upcoming_meeting(admin_client, personIds=[leader["id"]])
    meeting = get_body(await admin_client.get(meeting_url))
    await wait_until(lambda: fake_gateway.messages[-1].text == meeting["smsText"])
    await fake_gateway.send_reply(OTHER_PHONE, "1", message_id=1)
    assert len((await get_tally(admin_client, meeting_url))["confirmed"]) == 1
