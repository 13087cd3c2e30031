from datetime import timedelta

import pytest

from tests.helpers import get_home
from tests.sms.helpers import PHONE, generate_phones


@pytest.fixture
def get_summary(admin_client):
    async def get_summary():
        return (await get_home(admin_client))["sms"]

    return get_summary


@pytest.fixture
def reject_sms(send_sms, sms_gateway):
    async def reject_sms(phones):
        sms_gateway.failing_phones = set(phones)
        await send_sms(phones)
        sms_gateway.failing_phones = set()

    return reject_sms


async def test_home_shows_the_cost_of_the_month(send_sms, get_summary):
    await send_sms(generate_phones(3))

    assert (await get_summary())["monthCost"] == "0.18"


@pytest.mark.parametrize(("age", "expected_is_stalled"), [(timedelta(), False), (timedelta(minutes=2), True)])
async def test_sms_is_stalled_when_no_worker_sends_it(enqueue_sms, get_summary, clock, age, expected_is_stalled):
    await enqueue_sms()
    clock.advance_time(age)

    assert (await get_summary())["isStalled"] is expected_is_stalled


async def test_sms_is_stalled_only_while_the_gateway_is_unreachable(
    send_sms, send_queued_sms, sms_gateway, get_summary
):
    sms_gateway.is_unreachable = True
    await send_sms()
    assert (await get_summary())["isStalled"]

    sms_gateway.is_unreachable = False
    await send_queued_sms()
    assert not (await get_summary())["isStalled"]


@pytest.mark.parametrize(
    ("phones", "expected_is_failing"), [(generate_phones(3), True), (generate_phones(2), False), ([PHONE] * 3, False)]
)
async def test_gateway_is_failing_after_it_rejects_three_numbers(reject_sms, get_summary, phones, expected_is_failing):
    await reject_sms(phones)

    assert (await get_summary())["isGatewayFailing"] is expected_is_failing


async def test_rejections_after_an_accepted_message_are_a_gateway_failure(send_sms, reject_sms, get_summary):
    await send_sms()

    await reject_sms(generate_phones(3))

    assert (await get_summary())["isGatewayFailing"]


async def test_accepted_message_ends_the_gateway_failure(send_sms, reject_sms, get_summary):
    await reject_sms(generate_phones(3))

    await send_sms()

    assert not (await get_summary())["isGatewayFailing"]


async def test_gateway_failure_is_shown_for_one_day(reject_sms, get_summary, clock):
    await reject_sms(generate_phones(3))

    clock.advance_time(timedelta(days=1))

    assert not (await get_summary())["isGatewayFailing"]
