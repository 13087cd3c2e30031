from datetime import datetime

import pytest

from heshu.access import export
from heshu.access.events import delete_access_events
from heshu.audit.models import AuditAction, AuditEvent
from heshu.core.pagination import PAGE_SIZE
from tests.access.helpers import create_door, create_token, list_events
from tests.helpers import get_body, get_error, get_home, read_workbook_rows

MIDNIGHT = datetime.fromisoformat("2027-01-12T00:00:00+08:00")


@pytest.fixture(autouse=True)
async def create_events(manager_client, granted_client, scan_token, clock):
    """Log an entry shortly before midnight in Beijing, then two denials after it. All are on one UTC day."""
    clock.set_time(datetime.fromisoformat("2027-01-11T23:55:00+08:00"))
    await scan_token(await create_token(granted_client))
    clock.set_time(MIDNIGHT)
    await scan_token(await create_token(granted_client), await create_door(manager_client, "档案室"))
    await scan_token("unreadable")


async def list_reasons(manager_client, **params):
    return [event["reason"] for event in await list_events(manager_client, **params)]


async def test_events_are_listed_newest_first_with_names(manager_client):
    events = await list_events(manager_client)

    names = [(event["personName"], event["doorName"]) for event in events]
    assert names == [(None, "东门"), ("赵文静", "档案室"), ("赵文静", "东门")]


async def test_door_filter_omits_other_doors(manager_client, door):
    assert await list_reasons(manager_client, doorId=door["id"]) == ["malformed_token", None]


async def test_person_filter_omits_events_without_that_person(manager_client, granted_client):
    assert await list_reasons(manager_client, personId=granted_client.person_id) == ["no_grant", None]


async def test_result_filter_omits_the_other_result(manager_client):
    assert await list_reasons(manager_client, result="denied") == ["malformed_token", "no_grant"]


async def test_date_filter_uses_days_in_beijing(manager_client):
    assert await list_reasons(manager_client, endDate="2027-01-11") == [None]
    assert await list_reasons(manager_client, startDate="2027-01-12") == ["malformed_token", "no_grant"]


async def test_second_page_continues_after_the_first(manager_client, scan_token):
    for index in range(PAGE_SIZE):
        await scan_token(f"unreadable {index}")

    cursor = get_body(await manager_client.get("/access/events"))["nextCursor"]

    assert await list_reasons(manager_client, cursor=cursor) == ["malformed_token", "no_grant", None]


async def test_counts_follow_the_filter(manager_client, door):
    counts = get_body(await manager_client.get("/access/events/counts", params={"doorId": door["id"]}))

    assert counts == {"allowedCount": 1, "deniedCount": 1}


async def test_home_shows_door_figures_only_to_a_manager(manager_client, granted_client):
    manager_summary = (await get_home(manager_client))["access"]
    staff_summary = (await get_home(granted_client))["access"]

    assert manager_summary == {"grantedDoorCount": 0, "doorCount": 2, "todayDeniedCount": 2}
    assert staff_summary == {"grantedDoorCount": 1, "doorCount": None, "todayDeniedCount": None}


async def test_export_has_the_filtered_events(manager_client):
    response = await manager_client.get("/access/events/export", params={"result": "denied"})

    assert [row[1:] for row in read_workbook_rows(response, "通行记录")[1:]] == [
        (None, None, "东门", "拒绝", "无法识别的二维码"),
        ("赵文静", "综合办公室", "档案室", "拒绝", "未获授权"),
    ]


async def test_export_is_audited(manager_client, fetch_rows):
    await manager_client.get("/access/events/export", params={"startDate": "2027-01-12"})

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.ACCESS_EVENTS_EXPORTED)
    assert event.after == {"startDate": "2027-01-12", "rowCount": 2}


async def test_export_over_the_limit_is_rejected(manager_client, monkeypatch):
    monkeypatch.setattr(export, "MAX_EXPORTED_EVENTS", 2)

    assert get_error(await manager_client.get("/access/events/export")) == (409, "too_many_access_events")


async def test_staff_cannot_read_the_log(granted_client):
    assert get_error(await granted_client.get("/access/events")) == (403, "forbidden")


async def test_retention_deletes_only_older_events(manager_client, context):
    async with context.db_session_factory.begin() as db_session:
        await delete_access_events(db_session, before=MIDNIGHT)

    assert await list_reasons(manager_client) == ["malformed_token", "no_grant"]
