import asyncio

from heshu.audit.models import AuditAction, AuditEvent
from heshu.notifications.models import Notification
from heshu.sms.models import SmsLog
from tests.helpers import get_body, get_error
from tests.meetings.helpers import TIME_UNTIL_START, create_draft


async def test_invitee_receives_the_previewed_text(admin_client, meeting_url, invitee, sms_gateway):
    preview = get_body(await admin_client.get(f"{meeting_url}/preview"))

    assert sms_gateway.get_texts(invitee.phone) == [preview["smsText"]]


async def test_sending_notifies_the_invitee(meeting_url, invitee, fetch_rows):
    [notification] = await fetch_rows(Notification)

    assert (notification.person_id, notification.kind) == (invitee.id, "meeting_sent")


async def test_sending_is_audited_with_its_cost(meeting_url, fetch_rows):
    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.MEETING_SENT)

    assert event.after == {"recipientCount": 1, "estimatedCost": "0.06"}


async def test_simultaneous_sends_queue_one_notice(admin_client, invitee, fetch_rows):
    meeting_url = await create_draft(admin_client, [invitee])

    responses = await asyncio.gather(*(admin_client.post(f"{meeting_url}/send") for _ in range(4)))

    assert {response.status_code for response in responses} == {200}
    assert len(await fetch_rows(SmsLog)) == 1


async def test_draft_without_invitees_cannot_be_sent(admin_client):
    assert get_error(await admin_client.post(f"{await create_draft(admin_client)}/send")) == (409, "no_invitees")


async def test_draft_whose_time_has_passed_cannot_be_sent(admin_client, invitee, clock):
    meeting_url = await create_draft(admin_client, [invitee])
    clock.advance_time(TIME_UNTIL_START)

    assert get_error(await admin_client.post(f"{meeting_url}/send")) == (409, "meeting_started")


async def test_only_added_invitees_are_texted(
    admin_client, meeting_url, invitee, create_person, send_queued_sms, sms_gateway
):
    added_person = await create_person()

    await admin_client.post(f"{meeting_url}/invitees", json={"personIds": [str(invitee.id), str(added_person.id)]})
    await send_queued_sms()

    assert [message.phone for message in sms_gateway.messages] == [invitee.phone, added_person.phone]


async def test_preview_of_added_invitees_excludes_those_already_invited(admin_client, meeting_url, invitee):
    selection = {"personIds": [str(invitee.id), admin_client.person_id]}

    preview = get_body(await admin_client.post(f"{meeting_url}/invitees/preview", json=selection))

    assert preview["recipientCount"] == 1


async def test_simultaneous_additions_invite_a_person_once(admin_client, meeting_url, fetch_rows):
    selection = {"personIds": [admin_client.person_id]}

    responses = await asyncio.gather(*(admin_client.post(f"{meeting_url}/invitees", json=selection) for _ in range(3)))

    assert [get_body(response)["inviteeCount"] for response in responses] == [2, 2, 2]
    assert len(await fetch_rows(SmsLog, SmsLog.phone == admin_client.person.phone)) == 1


async def test_invitees_cannot_be_added_to_a_cancelled_meeting(admin_client, meeting_url):
    await admin_client.post(f"{meeting_url}/cancel")

    response = await admin_client.post(f"{meeting_url}/invitees", json={"personIds": [admin_client.person_id]})

    assert get_error(response) == (409, "meeting_cancelled")
