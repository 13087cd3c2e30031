from datetime import timedelta

import pytest

from heshu.auth.cleanup import delete_expired_credentials
from heshu.auth.models import AuthSession, SignInState, UnlistedPhoneRequest

LIFETIMES = [
    (UnlistedPhoneRequest, timedelta(hours=1)),
    (SignInState, timedelta(days=1)),
    (AuthSession, timedelta(days=31)),
]


@pytest.fixture
async def run_cleanup(context, staff_client, anonymous_client):
    """Create one row of each model, and return a function that runs the cleanup after a delay."""
    for phone in (staff_client.person.phone, "19900009999"):
        await anonymous_client.post("/auth/request-code", json={"phone": phone})

    async def run_cleanup(delay):
        async with context.db_session_factory.begin() as db_session:
            await delete_expired_credentials(db_session, now=context.clock.get_time() + delay)

    return run_cleanup


@pytest.mark.parametrize(("model", "lifetime"), LIFETIMES)
async def test_cleanup_keeps_a_row_within_its_lifetime(run_cleanup, fetch_rows, model, lifetime):
    await run_cleanup(lifetime - timedelta(minutes=5))

    assert len(await fetch_rows(model)) == 1


@pytest.mark.parametrize(("model", "lifetime"), LIFETIMES)
async def test_cleanup_deletes_an_expired_row(run_cleanup, fetch_rows, model, lifetime):
    await run_cleanup(lifetime)

    assert await fetch_rows(model) == []
