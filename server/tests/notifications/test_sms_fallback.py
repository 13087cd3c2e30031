import asyncio
from datetime import timedelta

import pytest

from heshu.notifications.models import NotificationKind
from heshu.notifications.sms_fallback import enqueue_fallback_sms
from heshu.sms.models import SmsKind, SmsLog
from tests.helpers import START_TIME, get_body


@pytest.fixture
def run_fallback_job(context, fetch_rows):
    """Return a function that runs the job `elapsed_minutes` after the start and returns every fallback SMS."""

    async def run_fallback_job(elapsed_minutes=25):
        async with context.db_session_factory.begin() as db_session:
            await enqueue_fallback_sms(db_session, now=START_TIME + timedelta(minutes=elapsed_minutes))
        return await fetch_rows(SmsLog, SmsLog.kind == SmsKind.TASK_REMINDER)

    return run_fallback_job


async def set_scope(admin_client, scope):
    get_body(await admin_client.patch("/agency/settings", json={"smsFallbackScope": scope}))


async def test_unfetched_urgent_notification_sends_sms_without_content(staff_client, notify_person, run_fallback_job):
    await notify_person(staff_client.person, is_urgent=True)

    [sms_log] = await run_fallback_job()

    assert sms_log.phone == staff_client.person.phone
    assert sms_log.text == "【合署】您有待办事项尚未查看，请尽快打开合署处理。"


async def test_no_sms_is_sent_within_20_minutes(staff_client, notify_person, run_fallback_job):
    await notify_person(staff_client.person, is_urgent=True)

    assert await run_fallback_job(elapsed_minutes=19) == []


async def test_concurrent_and_repeated_runs_send_one_sms(staff_client, notify_person, run_fallback_job):
    await notify_person(staff_client.person, is_urgent=True)

    await asyncio.gather(run_fallback_job(), run_fallback_job())

    assert len(await run_fallback_job(elapsed_minutes=60)) == 1


async def test_notifications_that_are_due_together_share_one_sms(staff_client, notify_person, run_fallback_job):
    await notify_person(staff_client.person, is_urgent=True)
    await notify_person(staff_client.person, is_urgent=True)

    assert len(await run_fallback_job()) == 1


async def test_acknowledged_notification_sends_no_sms(staff_client, notify_person, run_fallback_job):
    await notify_person(staff_client.person, is_urgent=True)
    [notification] = get_body(await staff_client.get("/notifications/unread"))

    await staff_client.post("/notifications/acknowledge", json={"notificationIds": [notification["id"]]})

    assert await run_fallback_job() == []


async def test_read_notification_sends_no_sms(staff_client, notify_person, run_fallback_job):
    await notify_person(staff_client.person, is_urgent=True)

    await staff_client.post("/notifications/read")

    assert await run_fallback_job() == []


@pytest.mark.parametrize(
    ("scope", "fields", "expected_sms_count"),
    [
        ("off", {"is_urgent": True}, 0),
        ("urgent", {"kind": NotificationKind.DOCUMENT_TO_SIGN}, 0),
        ("all", {"kind": NotificationKind.DOCUMENT_TO_SIGN}, 1),
        ("all", {"kind": NotificationKind.VEHICLE_REQUESTED}, 1),
        ("all", {"kind": NotificationKind.DOCUMENT_COMPLETED}, 0),
        ("all", {"kind": NotificationKind.MEETING_SENT}, 0),
    ],
)
async def test_scope_selects_the_notifications(
    admin_client, notify_person, run_fallback_job, scope, fields, expected_sms_count
):
    await set_scope(admin_client, scope)
    await notify_person(admin_client.person, **fields)

    assert len(await run_fallback_job()) == expected_sms_count


async def test_widening_the_scope_sends_nothing_for_earlier_tasks(admin_client, notify_person, run_fallback_job):
    await notify_person(admin_client.person)
    await run_fallback_job()

    await set_scope(admin_client, "all")

    assert await run_fallback_job(elapsed_minutes=30) == []
