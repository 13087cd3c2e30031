import asyncio

import pytest

from tests.directory.helpers import post_handover
from tests.helpers import deactivate_person, get_body
from tests.meetings.helpers import (
    TIME_UNTIL_START,
    create_draft,
    get_names,
    list_invitations,
    put_response,
    send_meeting,
)


@pytest.fixture
def deactivate_invitee(admin_client, invitee):
    return lambda: deactivate_person(admin_client, invitee)


@pytest.fixture
def complete_handover(admin_client, invitee):
    """Return a function that passes the post and number of `invitee` to a new person named 继任者."""

    async def complete_handover():
        get_body(await post_handover(admin_client, invitee, successorName="继任者", transferPhone=True))

    return complete_handover


async def test_deactivated_person_leaves_an_upcoming_tally(admin_client, meeting_url, deactivate_invitee):
    await deactivate_invitee()

    assert await list_invitations(admin_client, meeting_url) == []


async def test_deactivated_person_stays_in_a_past_tally(admin_client, meeting_url, invitee, clock, deactivate_invitee):
    clock.advance_time(TIME_UNTIL_START)

    await deactivate_invitee()

    assert get_names(await list_invitations(admin_client, meeting_url)) == [invitee.name]


async def test_reactivated_person_returns_with_their_response(
    admin_client, staff_client, invitee, meeting_url, deactivate_invitee, get_invitation
):
    await put_response(staff_client, meeting_url, "confirmed")
    await deactivate_invitee()

    get_body(await admin_client.post(f"/people/{invitee.id}/reactivate"))

    assert (await get_invitation())["status"] == "confirmed"


@pytest.fixture
async def missed_meeting_url(admin_client, meeting_url, invitee, clock, deactivate_invitee):
    """A meeting that was held between the deactivation and the reactivation of `invitee`."""
    await deactivate_invitee()
    clock.advance_time(TIME_UNTIL_START)
    get_body(await admin_client.post(f"/people/{invitee.id}/reactivate"))
    return meeting_url


async def test_reactivated_person_stays_out_of_a_meeting_held_in_the_meantime(admin_client, missed_meeting_url):
    assert await list_invitations(admin_client, missed_meeting_url) == []


async def test_second_deactivation_does_not_add_the_person_to_a_missed_meeting(
    admin_client, missed_meeting_url, deactivate_invitee
):
    await deactivate_invitee()

    assert await list_invitations(admin_client, missed_meeting_url) == []


async def test_second_deactivation_keeps_the_person_in_a_past_tally(
    admin_client, meeting_url, invitee, clock, deactivate_invitee
):
    await deactivate_invitee()
    await admin_client.post(f"/people/{invitee.id}/reactivate")
    clock.advance_time(TIME_UNTIL_START)

    await deactivate_invitee()

    assert get_names(await list_invitations(admin_client, meeting_url)) == [invitee.name]


async def test_department_selection_omits_a_deactivated_person(admin_client, department, deactivate_invitee):
    await deactivate_invitee()

    meeting_url = await send_meeting(admin_client, [], departmentIds=[str(department.id)])

    assert get_names(await list_invitations(admin_client, meeting_url)) == [admin_client.person.name]


async def test_deactivation_drops_a_queued_notice(
    admin_client, invitee, deactivate_invitee, send_queued_sms, sms_gateway
):
    await send_meeting(admin_client, [invitee])

    await deactivate_invitee()
    await send_queued_sms()

    assert sms_gateway.messages == []


async def test_person_deactivated_during_the_send_is_not_texted(
    admin_client, invitee, deactivate_invitee, send_queued_sms, sms_gateway
):
    meeting_url = await create_draft(admin_client, [invitee, admin_client.person])

    await asyncio.gather(deactivate_invitee(), admin_client.post(f"{meeting_url}/send"))
    await send_queued_sms()

    assert [message.phone for message in sms_gateway.messages] == [admin_client.person.phone]


async def test_moved_invitation_starts_unconfirmed(staff_client, meeting_url, complete_handover, get_invitation):
    await put_response(staff_client, meeting_url, "confirmed")

    await complete_handover()

    invitation = await get_invitation()
    assert (invitation["person"]["name"], invitation["status"]) == ("继任者", "unconfirmed")


async def test_successor_receives_the_notice(meeting_url, invitee, complete_handover, send_queued_sms, sms_gateway):
    [notice] = sms_gateway.get_texts(invitee.phone)

    await complete_handover()
    await send_queued_sms()

    assert sms_gateway.get_texts(invitee.phone).count(notice) == 2


async def test_invitation_of_a_deactivated_person_can_be_moved(deactivate_invitee, complete_handover, get_invitation):
    await deactivate_invitee()

    await complete_handover()

    assert (await get_invitation())["person"]["name"] == "继任者"


async def test_invitation_of_a_draft_moves_without_a_notice(admin_client, invitee, complete_handover):
    meeting_url = await create_draft(admin_client, [invitee])

    await complete_handover()

    [invitation] = await list_invitations(admin_client, meeting_url)
    assert (invitation["person"]["name"], invitation["sendCount"]) == ("继任者", 0)


async def test_successor_who_is_already_invited_keeps_their_response(admin_client, invitee, create_client):
    successor_client = await create_client()
    meeting_url = await send_meeting(admin_client, [invitee, successor_client.person])
    await put_response(successor_client, meeting_url, "confirmed")

    await post_handover(admin_client, invitee, successorId=successor_client.person_id)

    [invitation] = await list_invitations(admin_client, meeting_url)
    assert (invitation["personId"], invitation["status"]) == (successor_client.person_id, "confirmed")
