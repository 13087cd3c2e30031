"""Listing of a person's signed-in devices, and signing them out remotely."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.auth.codes import revoke_code
from heshu.auth.models import AuthSession
from heshu.auth.schemas import AuthSessionResponse
from heshu.auth.sessions import build_unexpired_condition, revoke_auth_session, revoke_auth_sessions
from heshu.core.database import fetch_all, lock_entity
from heshu.directory.models import Person


async def list_auth_sessions(
    db_session: AsyncSession, *, current_auth_session: AuthSession, now: datetime
) -> list[AuthSessionResponse]:
    """Return the caller's devices: the current one, then the others by latest sign-in."""
    is_current = (AuthSession.id == current_auth_session.id).label("is_current")
    statement = (
        select(AuthSession.id, AuthSession.device_name, AuthSession.created_at, AuthSession.last_used_at, is_current)
        .where(AuthSession.person_id == current_auth_session.person_id, build_unexpired_condition(now))
        .order_by(is_current.desc(), AuthSession.created_at.desc())
    )
    return await fetch_all(db_session, AuthSessionResponse, statement)


async def revoke_own_auth_session(
    db_session: AsyncSession, *, auth_session_id: UUID, actor: Person, now: datetime
) -> None:
    """Sign out one of the actor's devices. Any other `auth_session_id` changes nothing, so a repeat succeeds."""
    auth_session = await db_session.scalar(
        select(AuthSession)
        .where(AuthSession.id == auth_session_id, AuthSession.person_id == actor.id)
        .with_for_update()
    )
    if auth_session:
        await revoke_auth_session(db_session, auth_session=auth_session, actor=actor, now=now)


async def revoke_person_auth_sessions(
    db_session: AsyncSession, *, person_id: UUID, actor: Person, now: datetime
) -> None:
    """Sign out a person whose phone is lost."""
    # The row lock makes a concurrent sign-in finish first, so that its session is revoked too.
    person = await lock_entity(db_session, Person, person_id)
    await revoke_credentials(db_session, person=person, now=now)
    record_audit_event(
        db_session,
        action=AuditAction.AUTH_SESSIONS_REVOKED,
        actor=actor,
        now=now,
        subject_id=person.id,
        subject_name=person.name,
    )


async def revoke_credentials(db_session: AsyncSession, *, person: Person, now: datetime) -> None:
    """Sign a locked `person` out on every device and invalidate their current codes."""
    await revoke_auth_sessions(db_session, person.id)
    if person.phone:
        await revoke_code(db_session, phone=person.phone, now=now)
