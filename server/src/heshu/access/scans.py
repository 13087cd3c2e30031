"""Requests from door readers: scanned codes and heartbeats."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import and_, bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.models import AccessEvent, AccessGrant, AccessResult, DenialReason, Door
from heshu.access.tokens import has_valid_mac, has_valid_window, parse_token
from heshu.auth.models import AuthSession
from heshu.auth.sessions import build_unexpired_condition
from heshu.core.database import acquire_transaction_lock
from heshu.core.errors import AuthenticationError, CommonErrorCode
from heshu.core.hashing import hash_token
from heshu.directory.models import Person

# A reader posts a code about once a second while it is in view. After a longer gap, a scan is a new attempt.
MAX_REPEAT_INTERVAL = timedelta(seconds=5)

_IS_RECENT_EVENT = and_(
    AccessEvent.door_id == Door.id,
    AccessEvent.token_hash == bindparam("token_hash"),
    AccessEvent.last_scanned_at >= bindparam("scanned_since"),
)
_DOOR_AND_RECENT_EVENT = (
    select(Door.id, AccessEvent)
    .outerjoin(AccessEvent, _IS_RECENT_EVENT)
    .where(Door.reader_key_hash == bindparam("reader_key_hash"))
    .order_by(AccessEvent.last_scanned_at.desc())
)


@dataclass(frozen=True)
class _Decision:
    denial_reason: DenialReason | None
    person_id: UUID | None = None


async def validate_scan(
    db_session: AsyncSession, *, reader_key: str, token_text: str, secret_key: SecretStr, now: datetime
) -> AccessEvent:
    """Decide whether the door opens, and log the attempt. A repeat is decided again but shares its event."""
    token_hash = hash_token(token_text)
    # A repeat can arrive before the first scan has committed its event.
    await acquire_transaction_lock(db_session, f"scan:{token_hash}")
    door_id, recent_event = await _get_door_and_recent_event(
        db_session, reader_key=reader_key, token_hash=token_hash, now=now
    )
    decision = await _decide_access(db_session, door_id=door_id, token_text=token_text, secret_key=secret_key, now=now)
    if recent_event is not None and recent_event.reason == decision.denial_reason:
        recent_event.last_scanned_at = now
        return recent_event

    event = AccessEvent(
        person_id=decision.person_id,
        door_id=door_id,
        at=now,
        result=AccessResult.DENIED if decision.denial_reason else AccessResult.ALLOWED,
        reason=decision.denial_reason,
        token_hash=token_hash,
        last_scanned_at=now,
    )
    db_session.add(event)
    return event


async def record_heartbeat(db_session: AsyncSession, *, reader_key: str, now: datetime) -> None:
    await db_session.execute(
        update(Door).where(Door.reader_key_hash == hash_token(reader_key)).values(last_heartbeat_at=now)
    )


async def _get_door_and_recent_event(
    db_session: AsyncSession, *, reader_key: str, token_hash: str, now: datetime
) -> tuple[UUID, AccessEvent | None]:
    """Return the id of the reader's door, and the event of this token if it was scanned there a moment ago."""
    parameters = {
        "reader_key_hash": hash_token(reader_key),
        "token_hash": token_hash,
        "scanned_since": now - MAX_REPEAT_INTERVAL,
    }
    row = (await db_session.execute(_DOOR_AND_RECENT_EVENT, parameters)).first()
    if row is None:
        raise AuthenticationError(CommonErrorCode.UNAUTHENTICATED, "reader_key belongs to no door")
    door_id, recent_event = row
    return door_id, recent_event


async def _decide_access(
    db_session: AsyncSession, *, door_id: UUID, token_text: str, secret_key: SecretStr, now: datetime
) -> _Decision:
    token = parse_token(token_text)
    if token is None:
        return _Decision(DenialReason.MALFORMED_TOKEN)
    if not has_valid_mac(token, secret_key):
        return _Decision(DenialReason.INVALID_SIGNATURE)

    is_signed_in = exists().where(AuthSession.id == token.auth_session_id, build_unexpired_condition(now))
    has_grant = exists().where(AccessGrant.person_id == Person.id, AccessGrant.door_id == door_id, AccessGrant.active)
    statement = select(Person.active, is_signed_in.label("is_signed_in"), has_grant.label("has_grant"))
    holder = (await db_session.execute(statement.where(Person.id == token.person_id))).one_or_none()
    if holder is None:
        # The database was restored from a backup that is older than the person.
        return _Decision(DenialReason.DEVICE_SIGNED_OUT)
    if not has_valid_window(token, now):
        return _Decision(DenialReason.EXPIRED, token.person_id)
    if not holder.active:
        return _Decision(DenialReason.PERSON_INACTIVE, token.person_id)
    if not holder.is_signed_in:
        return _Decision(DenialReason.DEVICE_SIGNED_OUT, token.person_id)
    if not holder.has_grant:
        return _Decision(DenialReason.NO_GRANT, token.person_id)
    return _Decision(None, token.person_id)
