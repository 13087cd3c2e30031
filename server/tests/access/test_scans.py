import asyncio
from datetime import timedelta

import pytest

from tests.access.helpers import create_door, create_token, list_events, set_grant
from tests.helpers import get_body, get_error

ALLOWED = ("allowed", None)


def get_decision(response):
    body = get_body(response)
    return body["result"], body["reason"]


@pytest.mark.parametrize(
    ("window_offset", "expected_decision"),
    [(0, ALLOWED), (-1, ALLOWED), (-2, ("denied", "expired")), (1, ("denied", "expired"))],
)
async def test_only_the_current_and_previous_windows_are_accepted(
    granted_client, scan_token, window_offset, expected_decision
):
    token = await create_token(granted_client, window_offset=window_offset)

    assert get_decision(await scan_token(token)) == expected_decision


async def test_expired_token_is_logged_with_its_person(manager_client, granted_client, scan_token, token, clock):
    clock.advance_time(timedelta(seconds=121))

    await scan_token(token)

    [event] = await list_events(manager_client)
    assert (event["personId"], event["result"], event["reason"]) == (granted_client.person_id, "denied", "expired")


async def test_grant_does_not_open_another_door(manager_client, scan_token, token):
    other_door = await create_door(manager_client, "档案室")

    assert get_decision(await scan_token(token, other_door)) == ("denied", "no_grant")


async def test_revocation_holds_from_the_next_scan(manager_client, granted_client, door, scan_token, token):
    await scan_token(token)

    await set_grant(manager_client, door, granted_client.person_id, active=False)

    assert get_decision(await scan_token(token)) == ("denied", "no_grant")


async def test_sign_out_stops_only_the_pass_of_that_device(granted_client, create_client, scan_token, token):
    other_device_token = await create_token(await create_client(granted_client.person))

    await granted_client.post("/auth/sign-out")

    assert get_decision(await scan_token(token)) == ("denied", "device_signed_out")
    assert get_decision(await scan_token(other_device_token)) == ALLOWED


async def test_pass_of_an_expired_sign_in_is_denied(granted_client, scan_token, clock):
    idle_duration = timedelta(days=31)
    token = await create_token(granted_client, window_offset=idle_duration // timedelta(minutes=1))

    clock.advance_time(idle_duration)

    assert get_decision(await scan_token(token)) == ("denied", "device_signed_out")


async def test_token_signed_with_a_colleagues_key_names_nobody(manager_client, granted_client, scan_token):
    await scan_token(await create_token(manager_client, person=granted_client.person))

    [event] = await list_events(manager_client)
    assert (event["personId"], event["result"], event["reason"]) == (None, "denied", "invalid_signature")


async def test_token_with_a_changed_window_is_denied(scan_token, token):
    version, person_id, key_id, window, mac = token.split(".")

    response = await scan_token(f"{version}.{person_id}.{key_id}.{int(window) - 1}.{mac}")

    assert get_decision(response) == ("denied", "invalid_signature")


@pytest.mark.parametrize("text", ["", "P1....", "付款码", "\x00", "A" * 4000])
async def test_unreadable_token_is_logged(manager_client, scan_token, text):
    await scan_token(text)

    [event] = await list_events(manager_client)
    assert (event["personId"], event["result"], event["reason"]) == (None, "denied", "malformed_token")


async def test_session_token_is_not_a_reader_key(granted_client, token):
    assert get_error(await granted_client.post("/access/validate", json={"token": token})) == (401, "unauthenticated")


async def test_code_held_in_front_of_the_reader_is_logged_once(manager_client, scan_token, token, clock):
    first_scan_at = clock.get_time()
    for elapsed_seconds in range(12):
        clock.set_time(first_scan_at + timedelta(seconds=elapsed_seconds))
        assert get_decision(await scan_token(token)) == ALLOWED

    assert len(await list_events(manager_client)) == 1


async def test_simultaneous_repeats_are_logged_once(manager_client, scan_token, token):
    await asyncio.gather(*(scan_token(token) for _ in range(4)))

    assert len(await list_events(manager_client)) == 1


async def test_same_code_after_a_pause_is_a_new_attempt(manager_client, scan_token, token, clock):
    await scan_token(token)
    clock.advance_time(timedelta(seconds=20))

    await scan_token(token)

    assert len(await list_events(manager_client)) == 2


async def test_repeat_with_another_decision_is_logged(manager_client, granted_client, door, scan_token, token):
    for active in (True, False, True):
        await set_grant(manager_client, door, granted_client.person_id, active=active)
        await scan_token(token)

    assert [event["result"] for event in await list_events(manager_client)] == ["allowed", "denied", "allowed"]
