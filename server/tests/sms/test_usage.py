from datetime import datetime, timedelta

import pytest

from tests.helpers import get_body, get_error
from tests.meetings.helpers import send_meeting
from tests.sms.helpers import LONG_BODY, OTHER_PHONE, PHONE, generate_phones


@pytest.fixture
def get_usage(admin_client):
    async def get_usage(**parameters):
        return get_body(await admin_client.get("/sms/usage", params=parameters))

    return get_usage


def get_totals(usage):
    return usage["messageCount"], usage["segmentCount"], usage["cost"]


async def test_cost_is_segments_times_unit_price(send_sms, get_usage):
    await send_sms(generate_phones(10), LONG_BODY)

    assert get_totals(await get_usage(month="2027-01")) == (10, 20, "1.20")


async def test_each_message_keeps_its_price(send_sms, get_usage, admin_client):
    await send_sms()
    await admin_client.patch("/agency/settings", json={"smsUnitPrice": "0.10"})
    await send_sms()

    assert (await get_usage())["cost"] == "0.16"


async def test_queued_and_rejected_messages_cost_nothing(send_sms, enqueue_sms, sms_gateway, get_usage):
    sms_gateway.failing_phones = {PHONE}
    await send_sms()
    await enqueue_sms([OTHER_PHONE])

    assert get_totals(await get_usage()) == (0, 0, "0.00")


async def test_history_has_six_months_that_end_at_midnight_in_beijing(send_sms, get_usage, clock):
    clock.set_time(datetime.fromisoformat("2027-01-31T23:55:00+08:00"))
    await send_sms()
    clock.advance_time(timedelta(minutes=5))
    await send_sms(generate_phones(2))

    history = (await get_usage())["history"]

    assert [usage["month"] for usage in history] == ["2026-09", "2026-10", "2026-11", "2026-12", "2027-01", "2027-02"]
    assert [usage["messageCount"] for usage in history] == [0, 0, 0, 0, 1, 2]


async def test_usage_is_divided_between_meetings_and_other_kinds(
    admin_client, anonymous_client, send_queued_sms, get_usage
):
    await send_meeting(admin_client, [admin_client.person], title="防汛调度会", smsBody=LONG_BODY)
    await anonymous_client.post("/auth/request-code", json={"phone": admin_client.person.phone})
    await send_queued_sms()

    usage = await get_usage()

    assert [(meeting["title"], meeting["cost"]) for meeting in usage["meetings"]] == [("防汛调度会", "0.12")]
    assert [(other["kind"], other["cost"]) for other in usage["others"]] == [("sign_in_code", "0.06")]


async def test_invalid_month_is_rejected(admin_client):
    assert get_error(await admin_client.get("/sms/usage?month=2027-13")) == (422, "validation_failed")
