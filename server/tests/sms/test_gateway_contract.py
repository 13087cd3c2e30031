"""The behaviour that every production gateway shares, through the worker and a loopback socket."""

from random import Random

import pytest

from dev.fake_cmpp_gateway import FakeCmppGateway
from dev.fake_http_gateway import FakeHttpGateway
from dev.fake_socket_gateway import Fault
from heshu.sms.models import SmsLog
from tests.helpers import wait_until
from tests.meetings.helpers import get_tally, send_meeting
from tests.sms.helpers import LONG_BODY, OTHER_PHONE, PHONE, generate_phones, start_worker


@pytest.fixture(params=["http", "2.0", "3.0"], ids=["http", "cmpp2", "cmpp3"])
async def fake_gateway(request, webhook_client):
    fake_gateway = FakeHttpGateway(webhook_client) if request.param == "http" else FakeCmppGateway(request.param)
    async with fake_gateway:
        yield fake_gateway


@pytest.fixture
def adapter_environment():
    return {}


@pytest.fixture(autouse=True)
async def worker(isolate_test, context, fake_gateway, create_adapter, adapter_environment):
    async with start_worker(context, create_adapter(fake_gateway, **adapter_environment)):
        yield


@pytest.fixture
async def sent_sms(enqueue_sms, wait_for_status):
    await enqueue_sms(body=LONG_BODY)
    return await wait_for_status("sent")


@pytest.fixture
async def meeting_url(admin_client, create_person, wait_for_status):
    invitee = await create_person(phone=PHONE)
    meeting_url = await send_meeting(admin_client, [invitee])
    await wait_for_status("sent")
    return meeting_url


@pytest.fixture
def wait_for_deferral(fetch_rows):
    return lambda: wait_until(lambda: fetch_rows(SmsLog, SmsLog.status == "queued", SmsLog.deferred_at.is_not(None)))


@pytest.mark.parametrize("body", ['A&B=1+2 "会议"\n100%', "会" * 62 + "𠮷" * 100], ids=["symbols", "long"])
async def test_text_arrives_unchanged(fake_gateway, enqueue_sms, wait_for_status, body):
    await enqueue_sms(body=body)

    sms_log = await wait_for_status("sent")

    [message] = fake_gateway.messages
    assert (message.phone, message.text, message.provider_id) == (PHONE, f"【合署】{body}", sms_log.provider_id)


async def test_unanswered_requests_never_exceed_the_window(settings, fake_gateway, enqueue_sms):
    fake_gateway.delay_seconds = 0.1

    await enqueue_sms(generate_phones(60), LONG_BODY)
    await wait_until(lambda: len(fake_gateway.messages) == 60)

    assert 1 < fake_gateway.max_unanswered_count <= settings.sms_window_size


async def test_shuffled_reports_reach_their_own_messages(fake_gateway, enqueue_sms, wait_for_status):
    phones = generate_phones(20)
    await enqueue_sms(phones, LONG_BODY)
    await wait_until(lambda: len(fake_gateway.messages) == len(phones))

    for message in Random(1).sample(fake_gateway.messages, len(phones)):
        await fake_gateway.send_report(message.provider_id, is_delivered=message.phone in phones[:10])

    assert [(await wait_for_status("delivered", phone)).failure_reason for phone in phones[:10]] == [None] * 10
    assert [(await wait_for_status("failed", phone)).failure_reason for phone in phones[10:]] == ["undelivered"] * 10


async def test_repeated_and_contradicting_reports_change_nothing(fake_gateway, sent_sms, get_sms_log):
    for is_delivered in (True, True, False):
        await fake_gateway.send_report(sent_sms.provider_id, is_delivered=is_delivered)

    assert (await get_sms_log()).status == "delivered"


async def test_report_that_precedes_the_response_is_applied(fake_gateway, enqueue_sms, wait_for_status):
    fake_gateway.faults_by_phone[PHONE] = Fault.EARLY_REPORT

    await enqueue_sms(body=LONG_BODY)

    assert (await wait_for_status("delivered")).provider_id == fake_gateway.messages[0].provider_id


async def test_reply_answers_the_invitation(fake_gateway, meeting_url, admin_client):
    await fake_gateway.send_reply(f"86{PHONE}", " ２。", message_id=1)

    [invitation] = (await get_tally(admin_client, meeting_url))["declined"]
    assert invitation["channel"] == "sms"


async def test_redelivered_reply_does_not_replace_a_later_response(fake_gateway, meeting_url, admin_client):
    for text, message_id in [("2", 1), ("1", 2), ("2", 1)]:
        await fake_gateway.send_reply(PHONE, text, message_id=message_id)

    assert len((await get_tally(admin_client, meeting_url))["confirmed"]) == 1


async def test_rejected_message_fails_unbilled(fake_gateway, enqueue_sms, wait_for_status):
    fake_gateway.faults_by_phone[PHONE] = Fault.REJECT

    await enqueue_sms()

    sms_log = await wait_for_status("failed")
    assert (sms_log.failure_reason, sms_log.sent_at) == ("rejected", None)


async def test_throttled_message_is_sent_later(fake_gateway, enqueue_sms, wait_for_deferral, wait_for_status):
    fake_gateway.faults_by_phone[PHONE] = Fault.THROTTLE
    await enqueue_sms()
    await wait_for_deferral()

    fake_gateway.faults_by_phone.clear()
    await wait_for_status("sent")

    assert len(fake_gateway.messages) == 1


async def test_message_waits_for_the_gateway_to_return(
    fake_gateway, sent_sms, enqueue_sms, wait_for_deferral, wait_for_status
):
    fake_gateway.stop_server()
    await enqueue_sms([OTHER_PHONE])
    await wait_for_deferral()

    await fake_gateway.start_server()
    await wait_for_status("sent", OTHER_PHONE)

    assert [message.phone for message in fake_gateway.messages] == [PHONE, OTHER_PHONE]


@pytest.mark.parametrize("fault", [Fault.DISCONNECT, Fault.MALFORMED_BODY, Fault.MALFORMED_FRAME])
async def test_message_with_a_lost_response_is_not_resent(fake_gateway, enqueue_sms, wait_for_status, fault):
    fake_gateway.faults_by_phone[PHONE] = fault
    await enqueue_sms()
    assert (await wait_for_status("failed")).failure_reason == "outcome_unknown"

    await enqueue_sms([OTHER_PHONE])
    await wait_for_status("sent", OTHER_PHONE)

    assert [message.phone for message in fake_gateway.messages] == [PHONE, OTHER_PHONE]


@pytest.mark.parametrize(
    "adapter_environment", [{"SMS_HTTP_TIMEOUT_SECONDS": "0.3", "SMS_CMPP_RESPONSE_TIMEOUT_SECONDS": "0.3"}]
)
async def test_timeout_is_an_unknown_outcome(fake_gateway, enqueue_sms, wait_for_status):
    fake_gateway.faults_by_phone[PHONE] = Fault.NO_RESPONSE

    await enqueue_sms()

    assert (await wait_for_status("failed")).failure_reason == "outcome_unknown"
