import asyncio
from contextlib import asynccontextmanager
from datetime import timedelta
from itertools import repeat

import pytest

from dev.fake_socket_gateway import Fault
from heshu.sms.cmpp.codec import Command, Result, decode_result
from heshu.sms.gateway import SmsGatewayUnavailableError, SmsOutcomeUnknownError
from heshu.sms.models import CmppPart
from heshu.worker.callbacks import create_sms_callbacks
from heshu.worker.periodic_jobs import create_periodic_jobs, run_due_jobs
from heshu.worker.sms_sender import send_queued_sms
from tests.helpers import wait_until
from tests.sms.helpers import LONG_BODY, PHONE, generate_phones, start_worker

LONG_TEXT = f"【合署】{LONG_BODY}"


@pytest.fixture
def connect_adapter(context, fake_gateway, create_adapter):
    @asynccontextmanager
    async def connect_adapter(**environment):
        adapter = create_adapter(fake_gateway, **environment)
        previous_login_count = fake_gateway.login_count
        async with adapter.open_connection(create_sms_callbacks(context)):
            await wait_until(lambda: fake_gateway.login_count > previous_login_count)
            yield adapter

    return connect_adapter


@pytest.fixture
def send_long_sms(context, fake_gateway, enqueue_sms):
    """Return a function that sends a two-part message through the outbox and returns the ids of its parts."""

    async def send_long_sms(adapter):
        await enqueue_sms(body=LONG_BODY)
        await send_queued_sms(context, adapter)
        return fake_gateway.part_ids_by_provider_id[fake_gateway.messages[-1].provider_id]

    return send_long_sms


@pytest.mark.parametrize(
    ("reports", "expected_status"),
    [
        ([(0, "DELIVRD"), (0, "DELIVRD")], "sent"),
        ([(0, "DELIVRD"), (1, "ACCEPTD")], "sent"),
        ([(1, "ACCEPTD"), (1, "DELIVRD"), (0, "DELIVRD")], "delivered"),
        ([(0, "DELIVRD"), (1, "MK:0001")], "failed"),
        ([(1, "EXPIRED")], "failed"),
    ],
)
async def test_part_reports_combine_into_one_status(
    fake_gateway, connect_adapter, send_long_sms, get_sms_log, reports, expected_status
):
    async with connect_adapter() as adapter:
        part_ids = await send_long_sms(adapter)
        for part_index, state in reports:
            await fake_gateway.send_part_report(part_ids[part_index], state)

    assert (await get_sms_log()).status == expected_status


async def test_one_report_suffices_on_an_account_that_reports_whole_messages(
    fake_gateway, connect_adapter, send_long_sms, get_sms_log
):
    async with connect_adapter(SMS_CMPP_REPORTS_EACH_PART="false") as adapter:
        part_ids = await send_long_sms(adapter)
        await fake_gateway.send_part_report(part_ids[1], "DELIVRD")

    assert (await get_sms_log()).status == "delivered"


async def test_parts_may_share_one_id(fake_gateway, connect_adapter):
    fake_gateway.message_ids = repeat(7)

    async with connect_adapter() as adapter:
        assert await adapter.send(PHONE, LONG_TEXT) == "7"


async def test_part_reports_combine_across_a_restart(fake_gateway, connect_adapter, send_long_sms, get_sms_log):
    async with connect_adapter() as adapter:
        part_ids = await send_long_sms(adapter)
        await fake_gateway.send_part_report(part_ids[0], "DELIVRD")

    async with connect_adapter():
        await fake_gateway.send_part_report(part_ids[1], "DELIVRD")

    assert (await get_sms_log()).status == "delivered"


async def test_parts_are_removed_after_three_days(context, settings, connect_adapter, send_long_sms, clock, fetch_rows):
    async with connect_adapter() as adapter:
        await send_long_sms(adapter)
        clock.advance_time(timedelta(days=4))
        recent_part_ids = await send_long_sms(adapter)

    await run_due_jobs(context, create_periodic_jobs(settings))

    assert sorted(int(part.message_id) for part in await fetch_rows(CmppPart)) == recent_part_ids


async def test_concurrent_messages_store_their_own_parts(fake_gateway, connect_adapter, fetch_rows):
    async with connect_adapter() as adapter:
        provider_ids = await asyncio.gather(*(adapter.send(phone, LONG_TEXT) for phone in generate_phones(8)))

    for provider_id in provider_ids:
        parts = await fetch_rows(CmppPart, CmppPart.provider_id == provider_id)
        assert sorted(int(part.message_id) for part in parts) == fake_gateway.part_ids_by_provider_id[provider_id]


async def test_consecutive_messages_to_one_phone_have_different_references(fake_gateway, connect_adapter):
    async with connect_adapter() as adapter:
        await asyncio.gather(adapter.send(PHONE, LONG_TEXT), adapter.send(PHONE, LONG_TEXT))

    assert len({submit.part_header[3] for submit in fake_gateway.accepted_submits}) == 2


async def test_partly_submitted_message_is_not_offered_for_another_attempt(fake_gateway, connect_adapter):
    fake_gateway.faults_by_part_number[2] = Fault.THROTTLE

    async with connect_adapter() as adapter:
        with pytest.raises(SmsOutcomeUnknownError, match="part 2"):
            await adapter.send(PHONE, LONG_TEXT)


async def test_refused_login_names_its_status(connect_adapter):
    async with connect_adapter(SMS_CMPP_SECRET="wrong") as adapter:
        with pytest.raises(SmsGatewayUnavailableError, match="status=3"):
            await adapter.send(PHONE, LONG_TEXT)


async def test_wrong_gateway_authenticator_is_accepted_by_default(fake_gateway, connect_adapter):
    fake_gateway.response_secret = "other"

    async with connect_adapter() as adapter:
        assert await adapter.send(PHONE, LONG_TEXT) == fake_gateway.messages[0].provider_id


async def test_wrong_gateway_authenticator_is_refused_on_request(fake_gateway, connect_adapter):
    fake_gateway.response_secret = "other"

    async with connect_adapter(SMS_CMPP_VERIFIES_GATEWAY="true") as adapter:
        with pytest.raises(SmsGatewayUnavailableError, match="AuthenticatorISMG"):
            await adapter.send(PHONE, LONG_TEXT)


async def test_gateway_heartbeat_is_answered_with_the_reserved_byte(fake_gateway, connect_adapter):
    async with connect_adapter():
        assert await fake_gateway.send_request(Command.ACTIVE_TEST) == b"\0"


async def test_three_unanswered_heartbeats_cause_a_new_login(fake_gateway, connect_adapter):
    fake_gateway.answers_heartbeats = False
    command_ids = fake_gateway.received_command_ids

    async with connect_adapter(SMS_CMPP_RESPONSE_TIMEOUT_SECONDS="0.5"):
        # The short timeout can also fail a login, so the sequence is read from the first heartbeat.
        await wait_until(lambda: Command.ACTIVE_TEST in command_ids)
        start_index = command_ids.index(Command.ACTIVE_TEST)
        await wait_until(lambda: Command.CONNECT in command_ids[start_index:])

    assert command_ids[start_index : start_index + 4] == [*[Command.ACTIVE_TEST] * 3, Command.CONNECT]


async def test_terminate_from_the_gateway_is_followed_by_a_new_login(fake_gateway, connect_adapter):
    async with connect_adapter() as adapter:
        await fake_gateway.send_request(Command.TERMINATE)
        await wait_until(lambda: fake_gateway.login_count == 2)

        assert await adapter.send(PHONE, LONG_TEXT) == fake_gateway.messages[0].provider_id


async def test_malformed_deliver_is_refused_on_the_same_connection(fake_gateway, connect_adapter):
    async with connect_adapter() as adapter:
        response_body = await fake_gateway.send_request(Command.DELIVER, b"truncated")
        await adapter.send(PHONE, LONG_TEXT)

    assert (decode_result("3.0", response_body)[1], fake_gateway.login_count) == (Result.MALFORMED_PACKET, 1)


async def test_standby_worker_logs_in_after_the_active_worker_logs_out(context, fake_gateway, create_adapter):
    async with start_worker(context, create_adapter(fake_gateway)) as first_stop_event:
        await wait_until(lambda: fake_gateway.login_count == 1)
        async with start_worker(context, create_adapter(fake_gateway)):
            first_stop_event.set()
            await wait_until(lambda: fake_gateway.login_count == 2)

    command_ids = [command_id for command_id in fake_gateway.received_command_ids if command_id != Command.ACTIVE_TEST]
    assert command_ids == [Command.CONNECT, Command.TERMINATE] * 2
