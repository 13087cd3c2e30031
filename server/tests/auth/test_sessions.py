from datetime import timedelta

from heshu.auth.models import AuthSession
from tests.helpers import get_error


async def test_token_is_stored_hashed(staff_client, fetch_rows):
    [auth_session] = await fetch_rows(AuthSession)

    assert auth_session.token_hash not in staff_client.headers["Authorization"]


async def test_token_lasts_30_days_from_a_use_that_was_not_recorded(staff_client, clock):
    clock.advance_time(timedelta(hours=23))
    await staff_client.get("/me")
    clock.advance_time(timedelta(days=30))

    assert (await staff_client.get("/me")).status_code == 200


async def test_token_expires_after_31_days_without_use(staff_client, clock):
    clock.advance_time(timedelta(days=31))

    assert get_error(await staff_client.get("/me")) == (401, "unauthenticated")


async def test_use_extends_the_token(staff_client, clock):
    clock.advance_time(timedelta(days=29))
    await staff_client.get("/me")
    clock.advance_time(timedelta(days=29))

    assert (await staff_client.get("/me")).status_code == 200


async def test_sign_out_revokes_the_token(staff_client):
    await staff_client.post("/auth/sign-out")

    assert get_error(await staff_client.get("/me")) == (401, "unauthenticated")


async def test_sign_out_keeps_other_devices_signed_in(staff_client, create_client):
    other_device_client = await create_client(staff_client.person)

    await staff_client.post("/auth/sign-out")

    assert (await other_device_client.get("/me")).status_code == 200
