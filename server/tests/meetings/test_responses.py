from uuid import uuid4

from heshu.notifications.models import Notification
from tests.helpers import get_body, get_error
from tests.meetings.helpers import LATER_START_AT, MEETING_FIELDS, TIME_UNTIL_START, create_draft, put_response


def build_queued_fields(previous_response_id=None):
    """Return the fields that the app adds to a response given while it shows `MEETING_FIELDS`."""
    precondition = {
        "startAt": MEETING_FIELDS["startAt"],
        "place": MEETING_FIELDS["place"],
        "responseId": previous_response_id,
    }
    return {"id": str(uuid4()), "precondition": precondition}


async def test_response_in_the_app_has_the_app_channel(staff_client, meeting_url):
    invitation = get_body(await put_response(staff_client, meeting_url, "confirmed"))

    assert (invitation["status"], invitation["channel"]) == ("confirmed", "app")


async def test_response_in_the_app_replaces_an_equal_sms_reply(staff_client, meeting_url, send_reply):
    await send_reply("1")

    assert get_body(await put_response(staff_client, meeting_url, "confirmed"))["channel"] == "app"


async def test_decline_carries_a_reason_and_a_substitute(staff_client, meeting_url):
    invitation = get_body(
        await put_response(staff_client, meeting_url, "declined", declineReason="出差", substitute="王磊")
    )

    assert (invitation["declineReason"], invitation["substitute"]) == ("出差", "王磊")


async def test_confirmation_removes_an_earlier_decline_reason(staff_client, meeting_url):
    await put_response(staff_client, meeting_url, "declined", declineReason="出差")

    assert get_body(await put_response(staff_client, meeting_url, "confirmed"))["declineReason"] == ""


async def test_response_resolves_the_notification(staff_client, meeting_url, fetch_rows):
    await put_response(staff_client, meeting_url, "confirmed")

    [notification] = await fetch_rows(Notification)
    assert notification.read_at is not None


async def test_uninvited_person_cannot_respond(admin_client, meeting_url):
    assert get_error(await put_response(admin_client, meeting_url, "confirmed")) == (404, "not_found")


async def test_invitee_cannot_respond_to_a_draft(admin_client, staff_client, invitee):
    meeting_url = await create_draft(admin_client, [invitee])

    assert get_error(await put_response(staff_client, meeting_url, "confirmed")) == (404, "not_found")


async def test_response_to_a_cancelled_meeting_is_rejected(admin_client, staff_client, meeting_url):
    await admin_client.post(f"{meeting_url}/cancel")

    assert get_error(await put_response(staff_client, meeting_url, "confirmed")) == (409, "meeting_cancelled")


async def test_response_after_the_start_is_rejected(staff_client, meeting_url, clock):
    clock.advance_time(TIME_UNTIL_START)

    assert get_error(await put_response(staff_client, meeting_url, "confirmed")) == (409, "meeting_started")


async def test_repeated_response_after_the_start_changes_nothing(staff_client, meeting_url, clock):
    invitation = get_body(await put_response(staff_client, meeting_url, "confirmed"))
    clock.advance_time(TIME_UNTIL_START)

    assert get_body(await put_response(staff_client, meeting_url, "confirmed")) == invitation


async def test_queued_response_is_rejected_after_a_new_time(admin_client, staff_client, meeting_url):
    await admin_client.post(f"{meeting_url}/amend", json={"startAt": LATER_START_AT})

    response = await put_response(staff_client, meeting_url, "confirmed", **build_queued_fields())

    assert get_error(response) == (409, "meeting_time_changed")


async def test_queued_response_is_rejected_after_a_newer_one(staff_client, meeting_url, send_reply):
    await send_reply("2")

    response = await put_response(staff_client, meeting_url, "confirmed", **build_queued_fields())

    assert get_error(response) == (409, "newer_response_exists")


async def test_queued_response_that_equals_a_newer_one_changes_nothing(staff_client, meeting_url, send_reply):
    await send_reply("1")

    response = await put_response(staff_client, meeting_url, "confirmed", **build_queued_fields())

    assert get_body(response)["channel"] == "sms"


async def test_second_queued_response_replaces_the_first(staff_client, meeting_url):
    first_fields = build_queued_fields()
    await put_response(staff_client, meeting_url, "confirmed", **first_fields)

    response = await put_response(staff_client, meeting_url, "declined", **build_queued_fields(first_fields["id"]))

    assert get_body(response)["status"] == "declined"


async def test_queued_response_to_the_old_place_needs_reconfirmation(admin_client, staff_client, meeting_url):
    await admin_client.post(f"{meeting_url}/amend", json={"place": "大礼堂"})

    invitation = get_body(await put_response(staff_client, meeting_url, "confirmed", **build_queued_fields()))

    assert (invitation["status"], invitation["needsReconfirmation"]) == ("confirmed", True)


async def test_replayed_queued_response_changes_nothing(staff_client, meeting_url):
    fields = build_queued_fields()
    invitation = get_body(await put_response(staff_client, meeting_url, "confirmed", **fields))

    assert get_body(await put_response(staff_client, meeting_url, "confirmed", **fields)) == invitation


async def test_phone_response_names_who_recorded_it(admin_client, invitation_url):
    invitation = get_body(await admin_client.put(f"{invitation_url}/response", json={"status": "confirmed"}))

    assert (invitation["channel"], invitation["recordedByName"]) == ("phone", admin_client.person.name)


async def test_unanswered_call_is_noted_without_a_response(admin_client, invitation_url):
    invitation = get_body(await admin_client.post(f"{invitation_url}/unanswered-call"))

    assert invitation["status"] == "unconfirmed"
    assert invitation["unansweredCallAt"] is not None


async def test_response_clears_the_unanswered_call(admin_client, staff_client, meeting_url, invitation_url):
    await admin_client.post(f"{invitation_url}/unanswered-call")

    assert get_body(await put_response(staff_client, meeting_url, "confirmed"))["unansweredCallAt"] is None
