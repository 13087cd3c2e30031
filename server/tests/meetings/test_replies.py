import asyncio

import pytest

from heshu.meetings.models import SmsReply
from heshu.meetings.replies import parse_reply
from tests.meetings.helpers import (
    LATER_START_AT,
    RESEND_INTERVAL,
    TIME_UNTIL_START,
    get_only_invitation,
    put_response,
    send_meeting,
)


@pytest.fixture
async def second_meeting_url(admin_client, meeting_url, invitee, send_queued_sms):
    """A meeting whose notice `invitee` received after that of `meeting_url`."""
    second_meeting_url = await send_meeting(admin_client, [invitee], startAt=LATER_START_AT)
    await send_queued_sms()
    return second_meeting_url


@pytest.mark.parametrize("body", ["1", "１", " 1\n", "1。", "“1”", "\u30001！", "1~"])
def test_width_spaces_and_punctuation_are_ignored(body):
    assert parse_reply(body) == "confirmed"


@pytest.mark.parametrize("body", ["", "收到", "12", "1 2", "3", "1点到", "1.5", "TD"])
def test_other_text_is_not_a_response(body):
    assert parse_reply(body) is None


@pytest.mark.parametrize(("body", "expected_status"), [("1", "confirmed"), ("2", "declined")])
async def test_digit_sets_the_status_with_the_sms_channel(get_invitation, send_reply, body, expected_status):
    await send_reply(body)

    invitation = await get_invitation()
    assert (invitation["status"], invitation["channel"]) == (expected_status, "sms")


async def test_country_code_of_the_sender_is_ignored(invitee, get_invitation, send_reply):
    await send_reply("1", sender=f"+86{invitee.phone}")

    assert (await get_invitation())["status"] == "confirmed"


async def test_other_replies_appear_beside_the_invitee_and_change_nothing(get_invitation, send_reply):
    for body in ["收到", "1", "晚到十分钟"]:
        await send_reply(body)

    invitation = await get_invitation()
    assert (invitation["status"], invitation["replies"]) == ("confirmed", ["收到", "晚到十分钟"])


async def test_blank_reply_does_not_appear_beside_the_invitee(get_invitation, send_reply):
    await send_reply(" ")

    assert (await get_invitation())["replies"] == []


async def test_reply_replaces_a_response_from_the_app(staff_client, meeting_url, get_invitation, send_reply):
    await put_response(staff_client, meeting_url, "confirmed")

    await send_reply("2")

    assert (await get_invitation())["status"] == "declined"


async def test_repeated_decline_keeps_the_reason(staff_client, meeting_url, get_invitation, send_reply):
    await put_response(staff_client, meeting_url, "declined", declineReason="出差")

    await send_reply("2")

    assert (await get_invitation())["declineReason"] == "出差"


async def test_redelivered_reply_does_not_replace_a_later_one(get_invitation, send_reply):
    await send_reply("1", message_id="first")
    await send_reply("2", message_id="second")

    await send_reply("1", message_id="first")

    assert (await get_invitation())["status"] == "declined"


async def test_simultaneous_redeliveries_are_stored_once(meeting_url, send_reply, fetch_rows):
    await asyncio.gather(*(send_reply("1", message_id="first") for _ in range(4)))

    assert len(await fetch_rows(SmsReply)) == 1


async def test_reply_from_an_unknown_number_is_only_stored(meeting_url, send_reply, fetch_rows):
    await send_reply("1", sender="19900009999")

    assert [reply.invitation_id for reply in await fetch_rows(SmsReply)] == [None]


async def test_reply_after_the_start_is_ignored(get_invitation, send_reply, clock):
    clock.advance_time(TIME_UNTIL_START)

    await send_reply("1")

    assert (await get_invitation())["status"] == "unconfirmed"


async def test_reply_goes_to_the_invitation_texted_most_recently(
    admin_client, second_meeting_url, get_invitation, send_reply
):
    await send_reply("1")

    assert (await get_invitation())["status"] == "unconfirmed"
    assert (await get_only_invitation(admin_client, second_meeting_url))["status"] == "confirmed"


@pytest.mark.parametrize(("is_resend_delivered", "expected_status"), [(True, "confirmed"), (False, "unconfirmed")])
async def test_resend_redirects_replies_unless_it_failed(
    admin_client,
    invitee,
    meeting_url,
    second_meeting_url,
    clock,
    sms_gateway,
    send_queued_sms,
    send_reply,
    is_resend_delivered,
    expected_status,
):
    clock.advance_time(RESEND_INTERVAL)
    sms_gateway.failing_phones = set() if is_resend_delivered else {invitee.phone}
    await admin_client.post(f"{meeting_url}/resend")
    await send_queued_sms()

    await send_reply("1")

    assert (await get_only_invitation(admin_client, meeting_url))["status"] == expected_status


async def test_reply_to_the_only_invitation_needs_no_call(get_invitation, send_reply):
    await send_reply("1")

    assert (await get_invitation())["needsCall"] is False


async def test_reply_with_two_open_invitations_needs_a_call(admin_client, second_meeting_url, send_reply):
    await send_reply("1")

    assert (await get_only_invitation(admin_client, second_meeting_url))["needsCall"] is True


async def test_reply_after_a_text_about_another_meeting_needs_a_call(
    admin_client, second_meeting_url, get_invitation, send_queued_sms, send_reply
):
    await admin_client.post(f"{second_meeting_url}/cancel")
    await send_queued_sms()

    await send_reply("1")

    assert (await get_invitation())["needsCall"] is True


async def test_reply_before_the_change_notice_is_sent_needs_reconfirmation(
    admin_client, meeting_url, get_invitation, send_reply
):
    await admin_client.post(f"{meeting_url}/amend", json={"startAt": LATER_START_AT})

    await send_reply("1")

    assert (await get_invitation())["needsReconfirmation"] is True


async def test_reply_to_the_change_notice_is_a_reconfirmation(
    admin_client, meeting_url, get_invitation, send_queued_sms, send_reply
):
    await send_reply("1")
    await admin_client.post(f"{meeting_url}/amend", json={"place": "大礼堂"})
    await send_queued_sms()

    await send_reply("1")

    assert (await get_invitation())["needsReconfirmation"] is False
