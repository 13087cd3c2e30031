import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.fake_sms_gateway import FakeSmsGateway
from heshu.auth.models import AuthSession
from heshu.core.settings import DEFAULT_SMS_WINDOW_SIZE
from heshu.sms.gateway import SmsWindowFullError
from heshu.sms.models import SmsLog, WorkerHeartbeat
from heshu.worker.lock import open_lock_connection, try_acquire_lock
from heshu.worker.sms_sender import send_queued_sms
from tests.helpers import START_TIME, get_body, terminate_connections, wait_until
from tests.meetings.helpers import send_meeting
from tests.sms.helpers import OTHER_PHONE, PHONE, generate_phones, start_worker


class BlockingSmsGateway(FakeSmsGateway):
    """Holds every call in flight until `release_event` is set."""

    def __init__(self):
        super().__init__()
        self.release_event = asyncio.Event()
        self.called_phones = []
        self.connection_count = 0

    @asynccontextmanager
    async def open_connection(self, callbacks):
        self.connection_count += 1
        yield

    async def send(self, phone, text):
        self.called_phones.append(phone)
        await self.release_event.wait()
        return await super().send(phone, text)

    async def wait_for_full_window(self):
        await wait_until(lambda: len(self.called_phones) >= DEFAULT_SMS_WINDOW_SIZE)


class DefectiveSmsGateway(FakeSmsGateway):
    async def send(self, phone, text):
        if phone == PHONE:
            raise RuntimeError("unexpected adapter error")
        return await super().send(phone, text)


class CongestedSmsGateway(FakeSmsGateway):
    """Has a full window during the first call."""

    is_window_full = True

    async def send(self, phone, text):
        if self.is_window_full:
            self.is_window_full = False
            raise SmsWindowFullError("no free slot")
        return await super().send(phone, text)


@pytest.fixture
def blocking_gateway():
    return BlockingSmsGateway()


def get_sent_phones(sms_gateway):
    return sorted(message.phone for message in sms_gateway.messages)


async def test_blocked_gateway_has_only_one_window_claimed(context, blocking_gateway, enqueue_sms, fetch_rows):
    await enqueue_sms(generate_phones(40))

    async with start_worker(context, blocking_gateway):
        await blocking_gateway.wait_for_full_window()
        claimed_logs = await fetch_rows(SmsLog, SmsLog.claimed_at.is_not(None))
        blocking_gateway.release_event.set()

    assert len(claimed_logs) == DEFAULT_SMS_WINDOW_SIZE


async def test_sign_in_code_overtakes_a_large_notice(
    context, blocking_gateway, enqueue_sms, create_person, anonymous_client
):
    person = await create_person()
    await enqueue_sms(generate_phones(200))
    drain_task = asyncio.create_task(send_queued_sms(context, blocking_gateway))
    await blocking_gateway.wait_for_full_window()

    await anonymous_client.post("/auth/request-code", json={"phone": person.phone})
    blocking_gateway.release_event.set()
    await drain_task

    assert person.phone in blocking_gateway.called_phones[DEFAULT_SMS_WINDOW_SIZE : 3 * DEFAULT_SMS_WINDOW_SIZE]


async def test_message_that_finds_the_window_full_is_claimed_again(context, enqueue_sms, get_sms_log):
    await enqueue_sms()

    await send_queued_sms(context, CongestedSmsGateway())

    sms_log = await get_sms_log()
    assert (sms_log.status, sms_log.deferred_at) == ("sent", None)


async def test_cancellation_drops_a_notice_that_is_claimed_but_not_submitted(context, blocking_gateway, admin_client):
    meeting_url = await send_meeting(admin_client, [admin_client.person])
    notice_text = get_body(await admin_client.get(meeting_url))["smsText"]
    blocking_gateway.is_unreachable = True
    drain_task = asyncio.create_task(send_queued_sms(context, blocking_gateway))
    await wait_until(lambda: blocking_gateway.called_phones)

    await admin_client.post(f"{meeting_url}/cancel")
    blocking_gateway.release_event.set()
    await drain_task
    blocking_gateway.is_unreachable = False
    await send_queued_sms(context, blocking_gateway)

    assert notice_text not in blocking_gateway.get_texts(admin_client.person.phone)


async def test_concurrent_drains_send_each_message_once(context, sms_gateway, enqueue_sms):
    await enqueue_sms(generate_phones(100))

    await asyncio.gather(send_queued_sms(context, sms_gateway), send_queued_sms(context, sms_gateway))

    assert get_sent_phones(sms_gateway) == generate_phones(100)


async def test_expired_message_fails_without_being_sent(context, sms_gateway, enqueue_sms, wait_for_status, clock):
    await enqueue_sms()
    clock.advance_time(timedelta(hours=1))

    async with start_worker(context, sms_gateway):
        sms_log = await wait_for_status("failed")

    assert (sms_log.failure_reason, sms_gateway.messages) == ("expired", [])


async def test_stale_claim_fails_without_being_resent(context, sms_gateway, enqueue_sms, wait_for_status):
    await enqueue_sms()
    async with context.db_session_factory.begin() as db_session:
        await db_session.execute(update(SmsLog).values(claimed_at=START_TIME))

    async with start_worker(context, sms_gateway):
        sms_log = await wait_for_status("failed")

    assert (sms_log.failure_reason, sms_gateway.messages) == ("outcome_unknown", [])


async def test_adapter_error_fails_only_its_own_message(context, enqueue_sms, get_sms_log):
    await enqueue_sms([PHONE, OTHER_PHONE])

    await send_queued_sms(context, DefectiveSmsGateway())

    assert (await get_sms_log(PHONE)).failure_reason == "outcome_unknown"
    assert (await get_sms_log(OTHER_PHONE)).status == "sent"


async def test_stopping_completes_only_the_messages_in_flight(context, blocking_gateway, enqueue_sms, fetch_rows):
    await enqueue_sms(generate_phones(40))

    async with start_worker(context, blocking_gateway) as stop_event:
        await blocking_gateway.wait_for_full_window()
        stop_event.set()
        blocking_gateway.release_event.set()

    assert len(await fetch_rows(SmsLog, SmsLog.status == "sent")) == DEFAULT_SMS_WINDOW_SIZE
    assert len(await fetch_rows(SmsLog, SmsLog.claimed_at.is_(None))) == 40 - DEFAULT_SMS_WINDOW_SIZE


async def test_results_in_flight_survive_cut_database_connections(
    context, settings, blocking_gateway, enqueue_sms, fetch_rows
):
    await enqueue_sms(generate_phones(DEFAULT_SMS_WINDOW_SIZE))

    async with start_worker(context, blocking_gateway):
        await blocking_gateway.wait_for_full_window()
        terminate_connections(settings.database_url)
        blocking_gateway.release_event.set()
        await wait_until(lambda: blocking_gateway.connection_count == 2)

    assert len(await fetch_rows(SmsLog, SmsLog.status == "sent")) == DEFAULT_SMS_WINDOW_SIZE


async def test_advancing_the_clock_triggers_periodic_jobs(context, sms_gateway, create_client, clock, fetch_rows):
    await create_client()

    async def has_no_auth_session():
        return await fetch_rows(AuthSession) == []

    async with start_worker(context, sms_gateway):
        await wait_until(lambda: fetch_rows(WorkerHeartbeat))
        assert not await has_no_auth_session()

        clock.advance_time(timedelta(days=31))
        assert await wait_until(has_no_auth_session)


async def test_active_worker_holds_the_lock(context, blocking_gateway):
    async with start_worker(context, blocking_gateway), open_lock_connection(context.engine) as connection:
        await wait_until(lambda: blocking_gateway.connection_count)

        assert not await try_acquire_lock(connection)
