import asyncio

import pytest

from tests.helpers import get_body, get_error
from tests.meetings.helpers import RESEND_INTERVAL, TIME_UNTIL_START, create_draft, put_response


@pytest.fixture
def resend_after_interval(admin_client, meeting_url, clock):
    async def resend_after_interval():
        clock.advance_time(RESEND_INTERVAL)
        return get_body(await admin_client.post(f"{meeting_url}/resend"))

    return resend_after_interval


@pytest.fixture
def fail_queued_sms(invitee, sms_gateway, send_queued_sms):
    async def fail_queued_sms():
        sms_gateway.failing_phones = {invitee.phone}
        await send_queued_sms()
        sms_gateway.failing_phones = set()

    return fail_queued_sms


def get_reasons(result):
    return [exclusion["reason"] for exclusion in result["exclusions"]]


async def test_resend_reaches_an_unconfirmed_invitee(invitee, resend_after_interval):
    assert (await resend_after_interval())["sentPersonIds"] == [str(invitee.id)]


@pytest.mark.parametrize("status", ["confirmed", "declined"])
async def test_resend_ignores_an_invitee_who_responded(staff_client, meeting_url, resend_after_interval, status):
    await put_response(staff_client, meeting_url, status)

    assert await resend_after_interval() == {"sentPersonIds": [], "excludedPersonIds": [], "exclusions": []}


async def test_first_send_counts_toward_the_limit_of_three(invitee, resend_after_interval, send_queued_sms):
    for _ in range(2):
        await resend_after_interval()
        await send_queued_sms()

    result = await resend_after_interval()

    assert (result["excludedPersonIds"], get_reasons(result)) == ([str(invitee.id)], ["limitReached"])


async def test_failed_send_does_not_count(resend_after_interval, fail_queued_sms, get_invitation):
    await resend_after_interval()
    await fail_queued_sms()

    invitation = await get_invitation()

    assert (invitation["smsStatus"], invitation["sendCount"]) == ("failed", 1)


async def test_notice_under_a_minute_old_is_not_resent(admin_client, meeting_url):
    assert get_reasons(get_body(await admin_client.post(f"{meeting_url}/resend"))) == ["recentlySent"]


async def test_queued_notice_is_not_resent(resend_after_interval):
    await resend_after_interval()

    assert get_reasons(await resend_after_interval()) == ["queued"]


async def test_simultaneous_resends_send_once(admin_client, meeting_url, clock, get_invitation):
    clock.advance_time(RESEND_INTERVAL)

    await asyncio.gather(*(admin_client.post(f"{meeting_url}/resend") for _ in range(4)))

    assert (await get_invitation())["sendCount"] == 2


async def test_draft_cannot_be_resent(admin_client, invitee):
    meeting_url = await create_draft(admin_client, [invitee])

    assert get_error(await admin_client.post(f"{meeting_url}/resend")) == (409, "meeting_not_sent")


async def test_started_meeting_cannot_be_resent(admin_client, meeting_url, clock):
    clock.advance_time(TIME_UNTIL_START)

    assert get_error(await admin_client.post(f"{meeting_url}/resend")) == (409, "meeting_started")


async def test_simultaneous_retries_queue_a_failed_notice_once(
    admin_client, invitation_url, resend_after_interval, fail_queued_sms, get_invitation
):
    await resend_after_interval()
    await fail_queued_sms()

    await asyncio.gather(*(admin_client.post(f"{invitation_url}/retry") for _ in range(3)))

    invitation = await get_invitation()
    assert (invitation["smsStatus"], invitation["sendCount"]) == ("queued", 2)


@pytest.mark.parametrize(("action", "expected_kind"), [("amend", "meeting_change"), ("cancel", "meeting_cancellation")])
async def test_retry_repeats_the_kind_of_message_that_failed(
    admin_client, meeting_url, invitation_url, fail_queued_sms, action, expected_kind
):
    await admin_client.post(f"{meeting_url}/{action}", json={"place": "大礼堂"})
    await fail_queued_sms()

    invitation = get_body(await admin_client.post(f"{invitation_url}/retry"))

    assert (invitation["smsStatus"], invitation["smsKind"]) == ("queued", expected_kind)
