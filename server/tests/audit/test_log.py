from datetime import datetime, timedelta

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from heshu.audit.categories import ACTIONS_BY_CATEGORY
from heshu.audit.models import AuditAction, AuditEvent
from heshu.audit.recording import record_audit_event
from heshu.core.pagination import PAGE_SIZE
from tests.helpers import START_TIME, deactivate_person, get_body, get_error


async def list_events(client, **params):
    return get_body(await client.get("/audit-events", params=params))["items"]


async def add_department(client, name):
    get_body(await client.post("/departments", json={"name": name}))


async def test_newest_event_has_its_actor_and_only_the_changed_values(admin_client, create_person):
    person = await create_person(title="科员")
    await admin_client.patch(f"/people/{person.id}", json={"name": person.name, "title": "股长"})

    event = (await list_events(admin_client))[0]

    assert (event["actorName"], event["subjectName"]) == (admin_client.person.name, person.name)
    assert (event["before"], event["after"]) == ({"title": "科员"}, {"title": "股长"})


async def test_category_filter_selects_its_actions(admin_client):
    events = await list_events(admin_client, category="auth")

    assert [event["action"] for event in events] == ["signed_in"]


async def test_entity_filter_matches_the_actor_and_the_subject(admin_client, staff_client):
    events = await list_events(admin_client, entityId=staff_client.person_id)

    assert [event["action"] for event in events] == ["signed_in", "person_created"]


async def test_date_filter_uses_beijing_days(admin_client, clock):
    clock.set_time(datetime.fromisoformat("2027-01-11T23:59:00+08:00"))
    await add_department(admin_client, "县水利局")
    clock.advance_time(timedelta(minutes=2))
    await add_department(admin_client, "县民政局")

    events = await list_events(admin_client, date="2027-01-12")

    assert [event["subjectName"] for event in events] == ["县民政局"]


async def test_pages_hold_simultaneous_events_once_each(admin_client, create_person, fetch_rows):
    for _ in range(PAGE_SIZE):
        await create_person()

    first_page = get_body(await admin_client.get("/audit-events"))
    events = first_page["items"] + await list_events(admin_client, cursor=first_page["nextCursor"])

    assert sorted(event["id"] for event in events) == sorted(str(event.id) for event in await fetch_rows(AuditEvent))


async def test_affairs_manager_cannot_read_the_log(manager_client):
    assert get_error(await manager_client.get("/audit-events")) == (403, "forbidden")


@pytest.mark.parametrize(
    "statement", ["UPDATE audit_events SET actor_name = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"]
)
async def test_database_rejects_a_change_to_the_log(context, statement):
    async with context.engine.connect() as connection:
        with pytest.raises(DBAPIError, match="append-only"):
            await connection.execute(text(statement))


def test_every_action_has_exactly_one_category():
    assert sorted(action for actions in ACTIONS_BY_CATEGORY.values() for action in actions) == sorted(AuditAction)


async def test_deactivation_records_the_active_flag(admin_client, staff_client):
    await deactivate_person(admin_client, staff_client.person)

    events = await list_events(admin_client, entityId=staff_client.person_id, category="directory")

    assert (events[0]["before"], events[0]["after"]) == ({"active": True}, {"active": False})


async def test_undeclared_field_cannot_be_recorded(context):
    async with context.db_session_factory() as db_session:
        with pytest.raises(ValueError, match="'nickname' is not a valid AuditField"):
            record_audit_event(
                db_session, action=AuditAction.PERSON_UPDATED, actor=None, now=START_TIME, after={"nickname": "小方"}
            )
