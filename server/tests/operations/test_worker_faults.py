from collections import Counter

import pytest

from dev.bulk_people import create_large_department
from dev.fake_socket_gateway import Fault
from heshu.sms.models import SmsLog
from tests.helpers import get_body, terminate_connections, wait_until
from tests.operations.helpers import send_upcoming_meeting


@pytest.fixture
def send_large_notice(context, admin_client):
    async def send_large_notice(person_count):
        async with context.db_session_factory.begin() as db_session:
            now = context.clock.get_time()
            department_id = await create_large_department(db_session, person_count=person_count, now=now)
        await send_upcoming_meeting(admin_client, departmentIds=[str(department_id)], smsBody="请参加防汛调度会。")

    return send_large_notice


@pytest.fixture
def wait_for_empty_outbox(anonymous_client):
    async def is_outbox_empty():
        return get_body(await anonymous_client.get("/health"))["oldestQueuedSmsAgeSeconds"] is None

    return lambda: wait_until(is_outbox_empty)


def count_messages_per_phone(fake_gateway):
    return list(Counter(message.phone for message in fake_gateway.messages).values())


async def test_standby_completes_a_1000_person_notice_after_the_worker_is_killed(
    deployment, settings, fake_gateway, send_large_notice, wait_for_empty_outbox, fetch_rows
):
    active_worker = await deployment.start_worker()
    await deployment.start_worker(expected_event="worker_standing_by")
    fake_gateway.delay_seconds = 0.02
    await send_large_notice(1000)
    await wait_until(lambda: len(fake_gateway.messages) >= 200)
    # The kill then finds a full window that the gateway has accepted and the worker has not recorded.
    fake_gateway.faults_by_part_number[1] = Fault.NO_RESPONSE
    blocked_message_count = len(fake_gateway.messages) + settings.sms_window_size
    await wait_until(lambda: len(fake_gateway.messages) == blocked_message_count)

    active_worker.kill()
    fake_gateway.faults_by_part_number.clear()
    await wait_for_empty_outbox()

    failed_logs = await fetch_rows(SmsLog, SmsLog.status != "sent")
    received_phones = {message.phone for message in fake_gateway.messages}
    assert set(count_messages_per_phone(fake_gateway)) == {1}
    assert len(received_phones | {sms_log.phone for sms_log in failed_logs}) == 1000
    assert {sms_log.failure_reason for sms_log in failed_logs} == {"outcome_unknown"}
    assert len(failed_logs) <= 4 * settings.sms_window_size


async def test_two_workers_use_one_connection_and_send_each_message_once(
    deployment, fake_gateway, send_large_notice, wait_for_empty_outbox
):
    await deployment.start_worker()
    await deployment.start_worker(expected_event="worker_standing_by")

    await send_large_notice(200)
    await wait_for_empty_outbox()

    assert (fake_gateway.login_count, count_messages_per_phone(fake_gateway)) == (1, [1] * 200)


async def test_sigterm_leaves_no_unknown_outcome(deployment, fake_gateway, send_large_notice, fetch_rows):
    fake_gateway.delay_seconds = 0.2
    await send_large_notice(200)
    worker = await deployment.start_worker()
    await wait_until(lambda: fake_gateway.messages)

    worker.terminate()

    assert await worker.wait() == 0
    claimed_logs = await fetch_rows(SmsLog, SmsLog.claimed_at.is_not(None))
    assert [sms_log.status for sms_log in claimed_logs] == ["sent"] * len(fake_gateway.messages)


async def test_worker_completes_a_notice_while_database_connections_are_cut(
    deployment, context, fake_gateway, send_large_notice, wait_for_empty_outbox, fetch_rows
):
    fake_gateway.delay_seconds = 0.02
    await send_large_notice(300)
    await deployment.start_worker()

    for threshold in (50, 150):
        await wait_until(lambda threshold=threshold: len(fake_gateway.messages) >= threshold)
        terminate_connections(context.settings.database_url)
        await context.engine.dispose()
    await wait_for_empty_outbox()

    # A claim whose commit was cut off fails unsent, so the gateway may have fewer than 300 messages.
    sent_logs = await fetch_rows(SmsLog, SmsLog.status == "sent")
    assert sorted(message.phone for message in fake_gateway.messages) == sorted(sms_log.phone for sms_log in sent_logs)
    assert len(sent_logs) >= 300 - 4 * context.settings.sms_window_size
