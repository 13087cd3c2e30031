import asyncio
import re
from datetime import timedelta

import pytest

from heshu.auth.codes import issue_console_code
from heshu.auth.models import SignInState
from heshu.sms.models import SmsLog
from tests.helpers import get_body, get_error

PHONE = "19900000010"


@pytest.fixture(autouse=True)
async def person(isolate_test, create_person):
    return await create_person(phone=PHONE)


@pytest.fixture
def request_code(anonymous_client):
    return lambda phone=PHONE: anonymous_client.post("/auth/request-code", json={"phone": phone})


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, phone=PHONE: anonymous_client.post("/auth/verify", json={"phone": phone, "code": code})


@pytest.fixture
def receive_code(request_code, send_queued_sms, sms_gateway, clock):
    async def receive_code():
        clock.advance_time(timedelta(minutes=1))
        get_body(await request_code())
        await send_queued_sms()
        return re.search(r"\d{6}", sms_gateway.get_texts(PHONE)[-1])[0]

    return receive_code


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_code_from_the_sms_returns_a_working_token(receive_code, verify_code, anonymous_client, person):
    token = get_body(await verify_code(await receive_code()))["token"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_body(response)["id"] == str(person.id)


async def test_unlisted_phone_is_not_registered(request_code):
    assert get_error(await request_code("19900000099")) == (404, "not_registered")


@pytest.mark.parametrize("phone", ["+86 199-0000−0010", "１９９００００００１０", "\u202d199 0000 0010\u202c"])
async def test_phone_is_normalized(request_code, phone):
    assert (await request_code(phone)).status_code == 200


async def test_code_works_once(receive_code, verify_code):
    code = await receive_code()

    responses = await asyncio.gather(verify_code(code), verify_code(code))

    assert sorted(map(get_error, responses)) == [(200, None), (401, "invalid_code")]


async def test_code_expires_after_five_minutes(receive_code, verify_code, clock):
    code = await receive_code()
    clock.advance_time(timedelta(minutes=5))

    assert get_error(await verify_code(code)) == (401, "invalid_code")


async def test_code_is_not_stored(receive_code, fetch_rows):
    await receive_code()

    [sms_log] = await fetch_rows(SmsLog)
    [state] = await fetch_rows(SignInState)
    assert sms_log.text is None
    assert re.fullmatch(r"[0-9a-f]{64}", state.code_hash)


async def test_parallel_attempts_get_five_failures_before_the_lock(receive_code, verify_code):
    wrong_code = get_wrong_code(await receive_code())

    responses = await asyncio.gather(*(verify_code(wrong_code) for _ in range(12)))

    assert sorted(map(get_error, responses)) == [(401, "invalid_code")] * 5 + [(429, "phone_locked")] * 7


async def test_failures_accumulate_across_codes(receive_code, verify_code):
    for _ in range(5):
        code = await receive_code()
        await verify_code(get_wrong_code(code))

    assert get_error(await verify_code(code)) == (429, "phone_locked")


async def test_each_failure_reports_the_remaining_attempts(verify_code):
    responses = [await verify_code("000000") for _ in range(5)]

    assert [response.json()["details"]["remainingAttemptCount"] for response in responses] == [4, 3, 2, 1, 0]


async def test_lock_ends_after_ten_minutes(receive_code, verify_code, clock):
    for _ in range(5):
        await verify_code("000000")
    clock.advance_time(timedelta(minutes=10))

    assert (await verify_code(await receive_code())).status_code == 200


async def test_unlisted_phone_locks_like_a_listed_one(verify_code):
    for _ in range(5):
        await verify_code("000000", "19900000099")

    assert get_error(await verify_code("000000", "19900000099")) == (429, "phone_locked")


async def test_second_request_within_a_minute_is_rejected(request_code):
    await request_code()

    assert get_error(await request_code()) == (429, "code_recently_sent")


@pytest.mark.parametrize(("code_count", "interval"), [(5, timedelta(minutes=1)), (10, timedelta(hours=1))])
async def test_sent_codes_are_limited_per_hour_and_per_day(receive_code, request_code, clock, code_count, interval):
    for _ in range(code_count):
        await receive_code()
        clock.advance_time(interval)

    assert get_error(await request_code()) == (429, "code_limit_reached")


async def test_console_code_signs_in_after_the_code_limit(receive_code, verify_code, context, clock):
    for _ in range(5):
        await receive_code()
    async with context.db_session_factory.begin() as db_session:
        code = await issue_console_code(
            db_session, phone=PHONE, secret_key=context.settings.secret_key, now=clock.get_time()
        )

    assert (await verify_code(code)).status_code == 200


async def test_codes_that_the_gateway_rejected_do_not_count(request_code, send_queued_sms, sms_gateway, clock):
    sms_gateway.failing_phones = {PHONE}
    for _ in range(5):
        await request_code()
        await send_queued_sms()
        clock.advance_time(timedelta(minutes=1))

    assert (await request_code()).status_code == 200


async def test_address_is_throttled_after_100_different_unlisted_phones(request_code):
    for index in range(100):
        assert get_error(await request_code(f"19911110{index:03d}")) == (404, "not_registered")

    assert get_error(await request_code()) == (429, "address_throttled")


async def test_repeating_one_unlisted_phone_does_not_throttle_the_address(request_code):
    for _ in range(101):
        await request_code("19900000099")

    assert (await request_code()).status_code == 200
