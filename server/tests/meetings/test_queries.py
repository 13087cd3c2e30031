from datetime import timedelta

import pytest

from heshu.core.pagination import PAGE_SIZE
from tests.helpers import get_body, get_error
from tests.meetings.helpers import LATER_START_AT, TIME_UNTIL_START, create_draft, put_response, send_meeting


async def list_meetings(client, tab):
    return get_body(await client.get("/meetings", params={"tab": tab}))["items"]


async def list_titles(client, tab):
    return [meeting["title"] for meeting in await list_meetings(client, tab)]


async def test_upcoming_tab_lists_own_sent_meetings_by_start_time(admin_client, staff_client, invitee):
    await send_meeting(admin_client, [invitee], title="周三", startAt=LATER_START_AT)
    await send_meeting(admin_client, [invitee], title="周二")
    await send_meeting(admin_client, [admin_client.person], title="他人的会议")
    await create_draft(admin_client, [invitee], title="草稿")

    assert await list_titles(staff_client, "upcoming") == ["周二", "周三"]


async def test_consecutive_viewers_each_get_their_own_invitation(admin_client, create_client):
    clients = [await create_client(), await create_client()]
    await send_meeting(admin_client, [client.person for client in clients])

    items = [item for client in clients for item in await list_meetings(client, "upcoming")]

    assert [item["invitation"]["personId"] for item in items] == [client.person_id for client in clients]


async def test_unconfirmed_tab_omits_meetings_with_a_response(admin_client, staff_client, invitee, meeting_url):
    await send_meeting(admin_client, [invitee], title="未答复")
    await put_response(staff_client, meeting_url, "confirmed")

    assert await list_titles(staff_client, "unconfirmed") == ["未答复"]


@pytest.mark.parametrize(("hours_since_start", "expected_tab"), [(1, "upcoming"), (2, "past")])
async def test_meeting_moves_to_the_past_tab_after_two_hours(
    staff_client, meeting_url, clock, hours_since_start, expected_tab
):
    clock.advance_time(TIME_UNTIL_START + timedelta(hours=hours_since_start))

    assert [tab for tab in ["upcoming", "past"] if await list_meetings(staff_client, tab)] == [expected_tab]


async def test_created_tab_pages_through_every_draft(admin_client):
    for _ in range(PAGE_SIZE + 1):
        await create_draft(admin_client)

    first_page = get_body(await admin_client.get("/meetings", params={"tab": "created"}))
    last_page = get_body(
        await admin_client.get("/meetings", params={"tab": "created", "cursor": first_page["nextCursor"]})
    )

    assert len({meeting["id"] for meeting in first_page["items"] + last_page["items"]}) == PAGE_SIZE + 1


async def test_only_an_administrator_sees_the_unconfirmed_count(admin_client, staff_client, meeting_url):
    [admin_item] = await list_meetings(admin_client, "upcoming")
    [staff_item] = await list_meetings(staff_client, "upcoming")

    assert (admin_item["unconfirmedCount"], staff_item["unconfirmedCount"]) == (1, None)


@pytest.mark.parametrize("path", ["", "/invitees"])
async def test_meeting_is_hidden_from_an_uninvited_colleague(meeting_url, create_client, path):
    colleague_client = await create_client()

    assert get_error(await colleague_client.get(meeting_url + path)) == (404, "not_found")


async def test_draft_is_hidden_from_its_invitees(admin_client, staff_client, invitee):
    assert get_error(await staff_client.get(await create_draft(admin_client, [invitee]))) == (404, "not_found")


async def test_invitee_has_no_administrator_action(staff_client, meeting_url):
    assert get_body(await staff_client.get(meeting_url))["allowedActions"] == ["addToCalendar", "respond"]


async def test_started_meeting_allows_only_its_tally(admin_client, meeting_url, clock):
    clock.advance_time(TIME_UNTIL_START)

    assert get_body(await admin_client.get(meeting_url))["allowedActions"] == ["viewTally"]
