import pytest

from heshu.audit.models import AuditAction, AuditEvent
from heshu.notifications.models import Notification
from heshu.sms.models import SmsLog
from tests.helpers import get_body, get_error
from tests.meetings.helpers import LATER_START_AT, TIME_UNTIL_START, put_response, send_meeting

NEW_PLACE = {"place": "大礼堂"}
NEW_TIME = {"startAt": LATER_START_AT}


async def test_change_notice_gives_title_time_and_place(
    admin_client, meeting_url, invitee, send_queued_sms, sms_gateway
):
    await admin_client.post(f"{meeting_url}/amend", json=NEW_PLACE)
    await send_queued_sms()

    expected_text = "【合署】会议变更：安全生产部署会改为1月12日（周二）上午9:00在大礼堂召开。参加请回复1，请假回复2。"
    assert sms_gateway.get_texts(invitee.phone)[-1] == expected_text


async def test_amendment_preview_gives_the_text_that_is_sent(admin_client, meeting_url, fetch_rows):
    preview = get_body(await admin_client.post(f"{meeting_url}/amend/preview", json=NEW_TIME))

    await admin_client.post(f"{meeting_url}/amend", json=NEW_TIME)

    [sms_log] = await fetch_rows(SmsLog, SmsLog.kind == "meeting_change")
    assert (sms_log.text, sms_log.segments) == (preview["smsText"], preview["segmentCount"])


async def test_new_time_resets_the_responses(admin_client, staff_client, meeting_url, get_invitation):
    await put_response(staff_client, meeting_url, "declined", declineReason="出差")

    await admin_client.post(f"{meeting_url}/amend", json=NEW_TIME)

    invitation = await get_invitation()
    assert (invitation["status"], invitation["channel"], invitation["declineReason"]) == ("unconfirmed", None, "")


async def test_new_place_keeps_and_marks_the_responses(admin_client, staff_client, meeting_url, get_invitation):
    await put_response(staff_client, meeting_url, "confirmed")

    await admin_client.post(f"{meeting_url}/amend", json=NEW_PLACE)

    invitation = await get_invitation()
    assert (invitation["status"], invitation["needsReconfirmation"]) == ("confirmed", True)


async def test_same_response_after_a_new_place_clears_the_mark(admin_client, staff_client, meeting_url):
    await put_response(staff_client, meeting_url, "confirmed")
    await admin_client.post(f"{meeting_url}/amend", json=NEW_PLACE)

    assert get_body(await put_response(staff_client, meeting_url, "confirmed"))["needsReconfirmation"] is False


async def test_change_notice_does_not_count_as_a_send(admin_client, meeting_url, get_invitation):
    await admin_client.post(f"{meeting_url}/amend", json=NEW_PLACE)

    assert (await get_invitation())["sendCount"] == 1


async def test_amendment_replaces_a_custom_body_for_later_resends(admin_client, invitee):
    meeting_url = await send_meeting(admin_client, [invitee], smsBody="请到第一会议室开会。")

    meeting = get_body(await admin_client.post(f"{meeting_url}/amend", json=NEW_PLACE))

    assert meeting["smsBody"] == "定于1月12日（周二）上午9:00在大礼堂召开安全生产部署会。"


async def test_added_invitee_receives_the_body_given_with_the_amendment(
    admin_client, meeting_url, send_queued_sms, sms_gateway
):
    await admin_client.post(f"{meeting_url}/amend", json=NEW_PLACE | {"smsBody": "请带材料到大礼堂开会。"})

    await admin_client.post(f"{meeting_url}/invitees", json={"personIds": [admin_client.person_id]})
    await send_queued_sms()

    expected_text = "【合署】请带材料到大礼堂开会。参加请回复1，请假回复2。"
    assert sms_gateway.get_texts(admin_client.person.phone) == [expected_text]


async def test_amendment_with_a_body_over_the_sms_limit_is_rejected(admin_client, meeting_url):
    response = await admin_client.post(f"{meeting_url}/amend", json=NEW_PLACE | {"smsBody": "会" * 500})

    assert get_error(response) == (422, "sms_too_long")


async def test_amendment_is_audited_with_the_changed_value(admin_client, meeting_url, fetch_rows):
    await admin_client.post(f"{meeting_url}/amend", json=NEW_PLACE)

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.MEETING_AMENDED)
    assert (event.before, event.after["place"]) == ({"place": "第一会议室"}, "大礼堂")


async def test_amendment_to_a_past_time_is_rejected(admin_client, meeting_url):
    response = await admin_client.post(f"{meeting_url}/amend", json={"startAt": "2027-01-10T09:00:00+08:00"})

    assert get_error(response) == (422, "meeting_time_in_past")


async def test_cancellation_gives_title_time_and_place(
    admin_client, meeting_url, invitee, send_queued_sms, sms_gateway
):
    await admin_client.post(f"{meeting_url}/cancel")
    await send_queued_sms()

    expected_text = "【合署】原定于1月12日（周二）上午9:00在第一会议室召开的安全生产部署会已取消。"
    assert sms_gateway.get_texts(invitee.phone)[-1] == expected_text


@pytest.mark.parametrize(("status", "expected_count"), [("confirmed", 1), ("declined", 0)])
async def test_cancellation_skips_only_those_who_declined(
    admin_client, staff_client, meeting_url, fetch_rows, status, expected_count
):
    await put_response(staff_client, meeting_url, status)
    preview = get_body(await admin_client.get(f"{meeting_url}/cancel/preview"))

    await admin_client.post(f"{meeting_url}/cancel")

    sms_logs = await fetch_rows(SmsLog, SmsLog.kind == "meeting_cancellation")
    assert len(sms_logs) == preview["recipientCount"] == expected_count


@pytest.mark.parametrize(("action", "expected_kind"), [("amend", "meeting_change"), ("cancel", "meeting_cancellation")])
async def test_queued_notices_are_dropped(admin_client, invitee, fetch_rows, action, expected_kind):
    meeting_url = await send_meeting(admin_client, [invitee])

    await admin_client.post(f"{meeting_url}/{action}", json=NEW_PLACE)

    assert [sms_log.kind for sms_log in await fetch_rows(SmsLog)] == [expected_kind]


@pytest.mark.parametrize(("action", "expected_kind"), [("amend", "meeting_changed"), ("cancel", "meeting_cancelled")])
async def test_new_notification_replaces_the_unread_one(admin_client, meeting_url, fetch_rows, action, expected_kind):
    await admin_client.post(f"{meeting_url}/{action}", json=NEW_PLACE)

    [notification] = await fetch_rows(Notification, Notification.read_at.is_(None))
    assert notification.kind == expected_kind


@pytest.mark.parametrize("action", ["amend", "cancel"])
async def test_repeated_request_sends_nothing_more(admin_client, meeting_url, send_queued_sms, sms_gateway, action):
    for _ in range(2):
        get_body(await admin_client.post(f"{meeting_url}/{action}", json=NEW_PLACE))
        await send_queued_sms()

    assert len(sms_gateway.messages) == 2


@pytest.mark.parametrize("action", ["amend", "cancel"])
async def test_started_meeting_cannot_be_changed(admin_client, meeting_url, clock, action):
    clock.advance_time(TIME_UNTIL_START)

    assert get_error(await admin_client.post(f"{meeting_url}/{action}", json=NEW_PLACE)) == (409, "meeting_started")
