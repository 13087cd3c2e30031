from uuid import uuid4

import pytest

from tests.helpers import get_body, get_error
from tests.meetings.helpers import MEETING_FIELDS, create_draft, post_draft


async def get_invitee_names(client, meeting_url):
    return [person["name"] for person in get_body(await client.get(f"{meeting_url}/invitees"))]


async def test_new_meeting_is_a_draft(admin_client, invitee):
    response = await post_draft(admin_client, [invitee])

    assert (response.status_code, response.json()["state"]) == (201, "draft")


async def test_department_includes_sub_departments_and_each_person_once(admin_client, create_department, create_person):
    bureau = await create_department("财政局")
    section = await create_department("预算股", bureau.id)
    director = await create_person(name="局长", department_id=bureau.id)
    await create_person(name="股长", department_id=section.id)

    meeting_url = await create_draft(admin_client, [director, director], departmentIds=[str(bureau.id)])

    assert await get_invitee_names(admin_client, meeting_url) == ["局长", "股长"]


@pytest.mark.parametrize("field", ["personIds", "departmentIds"])
async def test_unknown_invitee_is_rejected(admin_client, field):
    assert get_error(await post_draft(admin_client, **{field: [str(uuid4())]})) == (404, "not_found")


async def test_department_over_the_invitee_limit_is_rejected(admin_client, invitee, department, monkeypatch):
    monkeypatch.setattr("heshu.meetings.invitees.MAX_INVITEE_COUNT", 1)

    assert get_error(await post_draft(admin_client, departmentIds=[str(department.id)])) == (422, "too_many_invitees")


async def test_start_time_in_the_past_is_rejected(admin_client):
    response = await post_draft(admin_client, startAt="2027-01-11T08:00:00+08:00")

    assert get_error(response) == (422, "meeting_time_in_past")


async def test_update_replaces_the_invitees(admin_client, invitee, create_person):
    meeting_url = await create_draft(admin_client, [invitee])
    other_person = await create_person()

    await admin_client.put(meeting_url, json=MEETING_FIELDS | {"personIds": [str(other_person.id)]})

    assert await get_invitee_names(admin_client, meeting_url) == [other_person.name]


async def test_update_with_a_new_place_stores_the_given_sms_body(admin_client):
    meeting_url = await create_draft(admin_client, smsBody="请准时参会。")

    response = await admin_client.put(meeting_url, json=MEETING_FIELDS | {"place": "大礼堂", "smsBody": "请准时参会。"})

    assert get_body(response)["smsBody"] == "请准时参会。"


async def test_update_without_an_sms_body_generates_it(admin_client):
    meeting_url = await create_draft(admin_client, smsBody="请到第一会议室开会。")

    response = await admin_client.put(meeting_url, json=MEETING_FIELDS | {"place": "大礼堂"})

    assert get_body(response)["smsBody"] == "定于1月12日（周二）上午9:00在大礼堂召开安全生产部署会。"


async def test_deleted_draft_no_longer_exists(admin_client, invitee):
    meeting_url = await create_draft(admin_client, [invitee])

    await admin_client.delete(meeting_url)

    assert get_error(await admin_client.get(meeting_url)) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("PUT", "", MEETING_FIELDS), ("PUT", "/sms-body", {"smsBody": "正文"}), ("DELETE", "", None)],
)
async def test_sent_meeting_cannot_be_edited_as_a_draft(admin_client, meeting_url, method, path, body):
    assert get_error(await admin_client.request(method, meeting_url + path, json=body)) == (409, "meeting_already_sent")
