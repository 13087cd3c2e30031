from datetime import timedelta

import pytest

from tests.helpers import get_error
from tests.meetings.helpers import get_tally, send_meeting
from tests.sms.helpers import PHONE


@pytest.fixture
async def meeting_url(admin_client, create_person, send_queued_sms):
    invitee = await create_person(phone=PHONE)
    meeting_url = await send_meeting(admin_client, [invitee])
    await send_queued_sms()
    return meeting_url


@pytest.fixture
def post_report(meeting_url, webhook_client, sms_gateway):
    provider_id = sms_gateway.messages[0].provider_id
    return lambda status, **fields: webhook_client.post(
        "/sms/status", json={"providerId": provider_id, "status": status, **fields}
    )


@pytest.mark.parametrize("path", ["/sms/inbound", "/sms/status"])
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}, {"Authorization": "Bearer 密".encode()}])
async def test_webhook_requires_the_secret(anonymous_client, path, headers):
    assert get_error(await anonymous_client.post(path, json={}, headers=headers)) == (401, "unauthenticated")


async def test_reply_written_with_json_numbers_is_applied(meeting_url, webhook_client, admin_client):
    await webhook_client.post("/sms/inbound", json={"from": int(f"86{PHONE}"), "body": 2, "id": 7})

    [invitation] = (await get_tally(admin_client, meeting_url))["declined"]
    assert invitation["channel"] == "sms"


@pytest.mark.parametrize("status", ["delivered", "failed"])
async def test_report_appears_in_the_tally(meeting_url, post_report, admin_client, status):
    await post_report(status)

    [invitation] = (await get_tally(admin_client, meeting_url))["unconfirmedStaff"]
    assert invitation["smsStatus"] == status


async def test_failure_report_keeps_the_gateway_code(post_report, get_sms_log):
    await post_report("failed", failureCode="MK:0001")

    sms_log = await get_sms_log()
    assert (sms_log.failure_reason, sms_log.failure_code) == ("undelivered", "MK:0001")


@pytest.mark.parametrize(
    ("first_status", "later_status"), [("delivered", "sent"), ("delivered", "failed"), ("failed", "sent")]
)
async def test_final_status_never_changes(post_report, get_sms_log, first_status, later_status):
    await post_report(first_status)

    response = await post_report(later_status)

    assert (response.status_code, (await get_sms_log()).status) == (204, first_status)


async def test_report_for_an_unknown_id_is_acknowledged(webhook_client):
    response = await webhook_client.post("/sms/status", json={"providerId": "unknown", "status": "delivered"})

    assert response.status_code == 204


async def test_report_does_not_match_an_old_message_with_a_reused_id(post_report, get_sms_log, clock):
    clock.advance_time(timedelta(days=4))

    await post_report("failed")

    assert (await get_sms_log()).status == "sent"
