"""Periodic deletion of expired codes, tokens and rate limit records."""

from datetime import datetime, timedelta

from sqlalchemy import delete, not_
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.auth.models import AuthSession, SignInState, UnlistedPhoneRequest
from heshu.auth.rate_limits import UNLISTED_PHONE_WINDOW
from heshu.auth.sessions import build_unexpired_condition

# Much longer than a code or a lock lasts, because deleting the state also resets its failure count.
SIGN_IN_STATE_RETENTION = timedelta(days=1)


async def delete_expired_credentials(db_session: AsyncSession, *, now: datetime) -> None:
    await db_session.execute(delete(AuthSession).where(not_(build_unexpired_condition(now))))
    await db_session.execute(delete(SignInState).where(SignInState.updated_at < now - SIGN_IN_STATE_RETENTION))
    await db_session.execute(
        delete(UnlistedPhoneRequest).where(UnlistedPhoneRequest.requested_at < now - UNLISTED_PHONE_WINDOW)
    )
