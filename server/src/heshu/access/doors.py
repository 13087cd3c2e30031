"""Doors and their reader keys."""

import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.errors import AccessErrorCode
from heshu.access.models import AccessGrant, Door
from heshu.access.schemas import DoorOverview, DoorWithReaderKey
from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.database import acquire_transaction_lock, fetch_all, lock_entity
from heshu.core.errors import ConflictError
from heshu.core.hashing import hash_token
from heshu.directory.models import Person

DOOR_ORDER = (Door.created_at, Door.name)


async def list_doors(db_session: AsyncSession) -> list[DoorOverview]:
    grant_count = select(func.count()).where(AccessGrant.door_id == Door.id, AccessGrant.active)
    statement = select(Door.id, Door.name, Door.last_heartbeat_at, grant_count.label("grant_count"))
    return await fetch_all(db_session, DoorOverview, statement.order_by(*DOOR_ORDER))


async def create_door(db_session: AsyncSession, *, name: str, actor: Person, now: datetime) -> DoorWithReaderKey:
    await _reserve_name(db_session, name)
    door = Door(name=name, created_at=now)
    reader_key = _issue_reader_key(door)
    db_session.add(door)
    await db_session.flush()
    record_audit_event(
        db_session,
        action=AuditAction.DOOR_CREATED,
        actor=actor,
        now=now,
        subject_id=door.id,
        subject_name=name,
        after={"name": name},
    )
    return DoorWithReaderKey(id=door.id, name=name, reader_key=reader_key)


async def rename_door(db_session: AsyncSession, *, door_id: UUID, name: str, actor: Person, now: datetime) -> Door:
    door = await lock_entity(db_session, Door, door_id)
    if name == door.name:
        return door
    await _reserve_name(db_session, name)
    record_audit_event(
        db_session,
        action=AuditAction.DOOR_UPDATED,
        actor=actor,
        now=now,
        subject_id=door.id,
        subject_name=name,
        before={"name": door.name},
        after={"name": name},
    )
    door.name = name
    return door


async def rotate_reader_key(
    db_session: AsyncSession, *, door_id: UUID, actor: Person, now: datetime
) -> DoorWithReaderKey:
    """Replace the door's key. The previous key stops working at once."""
    door = await lock_entity(db_session, Door, door_id)
    reader_key = _issue_reader_key(door)
    record_audit_event(
        db_session,
        action=AuditAction.READER_KEY_ROTATED,
        actor=actor,
        now=now,
        subject_id=door.id,
        subject_name=door.name,
    )
    return DoorWithReaderKey(id=door.id, name=door.name, reader_key=reader_key)


def _issue_reader_key(door: Door) -> str:
    # Hexadecimal, because an installer enters it into a reader's configuration tool as part of a URL.
    reader_key = secrets.token_hex(16)
    door.reader_key_hash = hash_token(reader_key)
    door.last_heartbeat_at = None
    return reader_key


async def _reserve_name(db_session: AsyncSession, name: str) -> None:
    """Raise if a door has `name`, and keep other transactions from taking it."""
    await acquire_transaction_lock(db_session, "door-names")
    if await db_session.scalar(select(Door.id).where(Door.name == name)):
        raise ConflictError(AccessErrorCode.DUPLICATE_DOOR_NAME, f"a door has name={name!r}", {"name": name})
