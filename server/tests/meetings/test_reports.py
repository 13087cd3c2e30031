from heshu.audit.models import AuditAction, AuditEvent
from tests.helpers import get_body, read_workbook_rows
from tests.meetings.helpers import put_response, send_meeting


async def test_export_lists_each_invitee_with_their_response(admin_client, staff_client, invitee, meeting_url):
    await put_response(staff_client, meeting_url, "declined", declineReason="出差")

    headers, row = read_workbook_rows(await admin_client.get(f"{meeting_url}/tally/export"))

    expected_cells = {"姓名": invitee.name, "手机号码": invitee.phone, "答复": "请假", "请假事由": "出差"}
    assert {header: row[headers.index(header)] for header in expected_cells} == expected_cells


async def test_export_is_audited(admin_client, meeting_url, fetch_rows):
    await admin_client.get(f"{meeting_url}/tally/export")

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.TALLY_EXPORTED)
    assert (event.actor_id, event.subject_name) == (admin_client.person.id, "安全生产部署会")


async def test_report_groups_invitees_by_response(admin_client, create_client, create_person):
    attending_client = await create_client(name="周卫东", title="主任")
    declining_client = await create_client(name="郑薇")
    people = [attending_client.person, declining_client.person, await create_person(name="张伟")]
    meeting_url = await send_meeting(admin_client, people)
    await put_response(attending_client, meeting_url, "confirmed")
    await put_response(declining_client, meeting_url, "declined", declineReason="出差", substitute="曾敏")

    report = get_body(await admin_client.get(f"{meeting_url}/tally/report"))

    assert report["text"].splitlines() == [
        "安全生产部署会参会情况",
        "时间：1月12日（周二）上午9:00",
        "地点：第一会议室",
        "共通知3人。",
        "参加（1人）：周卫东（综合办公室主任）。",
        "请假（1人）：郑薇（综合办公室，出差，由曾敏代会）。",
        "未确认（1人）：张伟（综合办公室）。",
    ]
