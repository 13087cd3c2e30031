from tests.helpers import get_home
from tests.meetings.helpers import LATER_START_AT, TIME_UNTIL_START, put_response, send_meeting


async def get_summary(client):
    return (await get_home(client))["meetings"]


async def test_unconfirmed_count_omits_answered_and_cancelled_meetings(
    admin_client, staff_client, invitee, meeting_url
):
    await put_response(staff_client, await send_meeting(admin_client, [invitee]), "confirmed")
    await admin_client.post(f"{await send_meeting(admin_client, [invitee])}/cancel")

    assert (await get_home(staff_client))["unconfirmedMeetingCount"] == 1


async def test_next_meeting_is_the_earliest_that_has_not_started(
    admin_client, staff_client, invitee, meeting_url, clock
):
    await send_meeting(admin_client, [invitee], title="周五", startAt="2027-01-15T09:00:00+08:00")
    await send_meeting(admin_client, [invitee], title="周三", startAt=LATER_START_AT)
    clock.advance_time(TIME_UNTIL_START)

    assert (await get_summary(staff_client))["nextMeeting"]["title"] == "周三"


async def test_week_ends_on_sunday_in_beijing(admin_client, staff_client, invitee):
    await send_meeting(admin_client, [invitee], startAt="2027-01-17T23:00:00+08:00")
    await send_meeting(admin_client, [invitee], startAt="2027-01-18T07:00:00+08:00")

    assert (await get_summary(staff_client))["weekCount"] == 1


async def test_only_an_administrator_sees_the_unconfirmed_invitee_count(admin_client, staff_client, meeting_url):
    assert (await get_summary(admin_client))["unconfirmedInviteeCount"] == 1
    assert (await get_summary(staff_client))["unconfirmedInviteeCount"] is None
