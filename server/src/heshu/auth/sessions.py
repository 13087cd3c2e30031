"""Signed-in devices and their bearer tokens."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.auth.models import AuthSession
from heshu.core.database import NOW_PARAMETER
from heshu.core.errors import AuthenticationError, CommonErrorCode
from heshu.core.hashing import hash_token
from heshu.directory.models import Person

IDLE_TIMEOUT = timedelta(days=30)
LAST_USED_UPDATE_INTERVAL = timedelta(days=1)


def create_auth_session(db_session: AsyncSession, *, person: Person, device_name: str, now: datetime) -> str:
    """Sign a device in and return its token, of which only the hash is stored."""
    token = secrets.token_urlsafe(32)
    db_session.add(
        AuthSession(
            person_id=person.id, token_hash=hash_token(token), device_name=device_name, created_at=now, last_used_at=now
        )
    )
    record_audit_event(
        db_session, action=AuditAction.SIGNED_IN, actor=person, now=now, after={"deviceName": device_name}
    )
    return token


def build_unexpired_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    # The latest use can be up to `LAST_USED_UPDATE_INTERVAL` later than `last_used_at`.
    return AuthSession.last_used_at > now - (IDLE_TIMEOUT + LAST_USED_UPDATE_INTERVAL)


_SESSION_BY_TOKEN_HASH = (
    select(AuthSession)
    .join(AuthSession.person)
    .outerjoin(Person.department)
    .options(contains_eager(AuthSession.person).contains_eager(Person.department))
    .where(AuthSession.token_hash == bindparam("token_hash"), build_unexpired_condition(NOW_PARAMETER))
)


async def authenticate_token(db_session: AsyncSession, *, token: str, now: datetime) -> AuthSession:
    """Return the token's session, with its person and their department loaded."""
    auth_session = await db_session.scalar(_SESSION_BY_TOKEN_HASH, {"token_hash": hash_token(token), "now": now})
    if auth_session is None or not auth_session.person.active:
        raise AuthenticationError(CommonErrorCode.UNAUTHENTICATED, "bearer token is unknown, expired or revoked")
    if now - auth_session.last_used_at >= LAST_USED_UPDATE_INTERVAL:
        auth_session.last_used_at = now
    return auth_session


async def revoke_auth_session(
    db_session: AsyncSession, *, auth_session: AuthSession, actor: Person, now: datetime
) -> None:
    await db_session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    record_audit_event(
        db_session, action=AuditAction.SIGNED_OUT, actor=actor, now=now, before={"deviceName": auth_session.device_name}
    )


async def revoke_auth_sessions(db_session: AsyncSession, person_id: UUID) -> None:
    await db_session.execute(delete(AuthSession).where(AuthSession.person_id == person_id))
