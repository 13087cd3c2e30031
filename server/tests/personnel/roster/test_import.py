import asyncio
from unittest.mock import Mock

import pytest

from heshu.audit.models import AuditAction, AuditEvent
from heshu.personnel.roster import writing
from tests.helpers import get_body, get_error
from tests.personnel.roster.helpers import (
    import_lines,
    import_rows,
    list_names,
    list_people,
    preview_line,
    preview_lines,
)

LINES = ["江海涛,19900003001,县水利局,局长,是", "曾圆,19900003002,县水利局,科员,否"]


async def test_preview_changes_nothing(admin_client):
    expected_directory = get_body(await admin_client.get("/directory"))

    await preview_lines(admin_client, *LINES)

    assert get_body(await admin_client.get("/directory")) == expected_directory


async def test_import_stores_every_column(admin_client):
    await import_lines(
        admin_client, "曾圆,19900003002,县水利局,局长,是,0000-5550100,防汛", header="姓名,手机,部门,职务,领导,座机,分工"
    )

    [person] = await list_people(admin_client, phone="19900003002")
    fields = ("name", "namePinyin", "departmentName", "title", "isLeader", "officePhone", "duties")
    assert [person[field] for field in fields] == [
        "曾圆",
        ["zeng", "yuan"],
        "县水利局",
        "局长",
        True,
        "0000-5550100",
        "防汛",
    ]


async def test_rows_with_only_the_core_fields_import(admin_client):
    fields = ("rowNumber", "action", "name", "phone", "departmentPath", "title", "isLeader", "errorCode")
    preview = await preview_lines(admin_client, *LINES)
    rows = [{field: row[field] for field in fields} for row in preview["rows"]]

    assert await import_rows(admin_client, rows) == (2, 0)


async def test_repeated_import_changes_nothing(admin_client, fetch_rows):
    preview = await preview_lines(admin_client, *LINES)
    await import_rows(admin_client, preview["rows"])
    expected_etag = (await admin_client.get("/directory")).headers["ETag"]
    expected_event_count = len(await fetch_rows(AuditEvent))

    assert await import_rows(admin_client, preview["rows"]) == (0, 0)
    assert (await admin_client.get("/directory")).headers["ETag"] == expected_etag
    assert len(await fetch_rows(AuditEvent)) == expected_event_count


async def test_simultaneous_imports_add_each_person_once(admin_client):
    preview = await preview_lines(admin_client, *LINES)

    results = await asyncio.gather(*(import_rows(admin_client, preview["rows"]) for _ in range(3)))

    assert sorted(results) == [(0, 0), (0, 0), (2, 0)]


async def test_failure_after_the_first_batch_rolls_everything_back(admin_client, monkeypatch):
    expected_directory = get_body(await admin_client.get("/directory"))
    lines = [f"新人{index},{19900003000 + index},县水利局" for index in range(150)]
    monkeypatch.setattr(writing, "get_name_pinyin", Mock(side_effect=[["xin"]] * 149 + [RuntimeError("last row")]))

    with pytest.raises(RuntimeError, match="last row"):
        await import_lines(admin_client, *lines)

    assert get_body(await admin_client.get("/directory")) == expected_directory


async def test_preview_lists_the_changes_of_an_update(admin_client):
    await import_lines(admin_client, *LINES)

    row = await preview_line(admin_client, "曾圆,19900003002,县民政局/救助股,股长,否")

    assert row["action"] == "update"
    assert row["changes"] == [
        {"field": "title", "before": "科员", "after": "股长"},
        {"field": "departmentName", "before": "县水利局", "after": "县民政局/救助股"},
    ]


async def test_absent_column_leaves_its_field_alone(admin_client):
    await import_lines(admin_client, *LINES)

    await import_lines(admin_client, "江海涛,19900003001,防汛", header="姓名,手机,分工")

    [person] = await list_people(admin_client, duties="防汛")
    assert (person["departmentName"], person["title"], person["isLeader"]) == ("县水利局", "局长", True)


async def test_empty_cell_clears_its_field(admin_client):
    await import_lines(admin_client, *LINES)

    await import_lines(admin_client, "江海涛,19900003001,县水利局,,")

    [person] = await list_people(admin_client, name="江海涛")
    assert (person["title"], person["isLeader"]) == ("", False)


async def test_person_missing_from_the_file_stays_active(admin_client):
    await import_lines(admin_client, *LINES)

    await import_lines(admin_client, "江海涛,19900003001,县水利局,书记,是")

    assert await list_names(admin_client, "县水利局") == ["江海涛", "曾圆"]


async def test_import_grants_no_role(admin_client):
    row = await preview_line(admin_client, LINES[0])

    await import_rows(admin_client, [row | {"roles": ["officeAdmin"]}])

    [person] = await list_people(admin_client, name="江海涛")
    assert person["roles"] == ["staff"]


async def test_update_is_audited_with_its_values(admin_client, fetch_rows):
    await import_lines(admin_client, *LINES)

    await import_lines(admin_client, "曾圆,19900003002,县水利局,股长,否")

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.PERSON_UPDATED)
    assert (event.subject_name, event.before, event.after) == ("曾圆", {"title": "科员"}, {"title": "股长"})


async def test_summary_is_the_newest_audit_event(admin_client):
    await import_lines(admin_client, *LINES)

    event = get_body(await admin_client.get("/audit-events"))["items"][0]

    assert (event["action"], event["after"]) == ("roster_imported", {"addedCount": 2, "updatedCount": 0})


async def test_staff_cannot_import(staff_client):
    assert get_error(await staff_client.post("/people/import", json={"rows": []})) == (403, "forbidden")
