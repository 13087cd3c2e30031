from datetime import timedelta

from sqlalchemy import event

from heshu.directory.models import Role
from tests.meetings.helpers import get_names, get_tally, put_response, send_meeting


async def count_tally_statements(context, admin_client, meeting_url):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", record_statement)
    await get_tally(admin_client, meeting_url)
    event.remove(context.engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_unconfirmed_leaders_are_listed_separately(admin_client, invitee, create_client, create_person):
    confirming_client = await create_client(name="陈致远", is_leader=True)
    other_leader = await create_person(name="沈静宜", is_leader=True)
    meeting_url = await send_meeting(admin_client, [invitee, confirming_client.person, other_leader])
    await put_response(confirming_client, meeting_url, "confirmed")

    tally = await get_tally(admin_client, meeting_url)

    assert get_names(tally["unconfirmedLeaders"]) == ["沈静宜"]
    assert get_names(tally["unconfirmedStaff"]) == [invitee.name]
    assert get_names(tally["confirmed"]) == ["陈致远"]


async def test_invitees_are_in_rank_order(admin_client, create_person):
    people = [await create_person(name=name) for name in ["赵一", "安二", "孙三"]]

    tally = await get_tally(admin_client, await send_meeting(admin_client, reversed(people)))

    assert get_names(tally["unconfirmedStaff"]) == ["赵一", "安二", "孙三"]


async def test_every_administrator_sees_the_tally(meeting_url, invitee, create_client):
    tally = await get_tally(await create_client(roles=[Role.OFFICE_ADMIN]), meeting_url)

    assert get_names(tally["unconfirmedStaff"]) == [invitee.name]


async def test_tally_reports_notices_that_stay_queued(admin_client, invitee, clock):
    meeting_url = await send_meeting(admin_client, [invitee])
    clock.advance_time(timedelta(minutes=5))

    assert (await get_tally(admin_client, meeting_url))["isSmsStalled"] is True


async def test_statement_count_does_not_depend_on_the_invitee_count(context, admin_client, create_person):
    people = [await create_person() for _ in range(12)]
    small_meeting_url = await send_meeting(admin_client, people[:1])
    large_meeting_url = await send_meeting(admin_client, people)

    small_count = await count_tally_statements(context, admin_client, small_meeting_url)
    large_count = await count_tally_statements(context, admin_client, large_meeting_url)

    assert large_count == small_count
