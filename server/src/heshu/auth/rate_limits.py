"""Limits on code requests, by number and by client address."""

import math
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.auth.errors import AuthErrorCode
from heshu.auth.models import SignInState, UnlistedPhoneRequest
from heshu.core.errors import RateLimitError
from heshu.core.hashing import compute_keyed_hash
from heshu.sms.models import SmsKind, SmsLog

CODE_REQUEST_INTERVAL = timedelta(minutes=1)
MAX_SENT_CODES_BY_WINDOW = {timedelta(days=1): 10, timedelta(hours=1): 5}
MAX_UNLISTED_PHONES = 100
UNLISTED_PHONE_WINDOW = timedelta(hours=1)


def check_phone_unlocked(state: SignInState, now: datetime) -> None:
    if state.locked_until:
        _check_retry_time(AuthErrorCode.PHONE_LOCKED, retry_at=state.locked_until, now=now)


async def check_code_limits(db_session: AsyncSession, *, state: SignInState, now: datetime) -> None:
    """Only codes that the gateway accepted count toward the long windows, so an SMS outage exhausts neither."""
    for window, max_count in MAX_SENT_CODES_BY_WINDOW.items():
        oldest_counted_at = await db_session.scalar(
            select(SmsLog.sent_at)
            .where(SmsLog.phone == state.phone, SmsLog.kind == SmsKind.SIGN_IN_CODE, SmsLog.sent_at > now - window)
            .order_by(SmsLog.sent_at.desc())
            .offset(max_count - 1)
            .limit(1)
        )
        if oldest_counted_at:
            _check_retry_time(AuthErrorCode.CODE_LIMIT_REACHED, retry_at=oldest_counted_at + window, now=now)
    if state.code_requested_at:
        retry_at = state.code_requested_at + CODE_REQUEST_INTERVAL
        _check_retry_time(AuthErrorCode.CODE_RECENTLY_SENT, retry_at=retry_at, now=now)


async def check_address_limit(db_session: AsyncSession, *, client_address: str, now: datetime) -> None:
    """Throttle listed numbers too: a different response for them would still reveal who is in the directory."""
    oldest_counted_at = await db_session.scalar(
        select(UnlistedPhoneRequest.requested_at)
        .where(UnlistedPhoneRequest.client_address == client_address)
        .order_by(UnlistedPhoneRequest.requested_at.desc())
        .offset(MAX_UNLISTED_PHONES - 1)
        .limit(1)
    )
    if oldest_counted_at:
        _check_retry_time(AuthErrorCode.ADDRESS_THROTTLED, retry_at=oldest_counted_at + UNLISTED_PHONE_WINDOW, now=now)


async def record_unlisted_phone(
    db_session: AsyncSession, *, phone: str, client_address: str, secret_key: SecretStr, now: datetime
) -> None:
    phone_hash = compute_keyed_hash(secret_key, "unlisted-phone", phone)
    await db_session.execute(
        insert(UnlistedPhoneRequest)
        .values(client_address=client_address, phone_hash=phone_hash, requested_at=now)
        .on_conflict_do_update(index_elements=["client_address", "phone_hash"], set_={"requested_at": now})
    )


def _check_retry_time(error_code: AuthErrorCode, *, retry_at: datetime, now: datetime) -> None:
    if now < retry_at:
        raise RateLimitError(
            error_code,
            f"request is rate limited until retry_at={retry_at.isoformat()}",
            {"retryAfterSeconds": math.ceil((retry_at - now).total_seconds())},
        )
