"""What a phone needs to draw its pass without a connection."""

from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.doors import DOOR_ORDER
from heshu.access.models import AccessEvent, AccessGrant, AccessResult, Door
from heshu.access.schemas import AccessPassResponse, PassDoor
from heshu.access.tokens import derive_signing_key, format_key_id
from heshu.auth.models import AuthSession
from heshu.core.database import fetch_all

LAST_ENTRY_PERIOD = timedelta(days=7)


async def get_access_pass(
    db_session: AsyncSession, *, auth_session: AuthSession, secret_key: SecretStr, now: datetime
) -> AccessPassResponse:
    person_id = auth_session.person_id
    last_entry_at = select(func.max(AccessEvent.at)).where(
        AccessEvent.person_id == person_id,
        AccessEvent.door_id == Door.id,
        AccessEvent.result == AccessResult.ALLOWED,
        AccessEvent.at > now - LAST_ENTRY_PERIOD,
    )
    statement = (
        select(Door.id, Door.name, last_entry_at.label("last_entry_at"))
        .join(AccessGrant)
        .where(AccessGrant.person_id == person_id, AccessGrant.active)
        .order_by(*DOOR_ORDER)
    )
    return AccessPassResponse(
        key_id=format_key_id(auth_session.id),
        signing_key=derive_signing_key(secret_key, person_id=person_id, auth_session_id=auth_session.id),
        server_time=now,
        doors=await fetch_all(db_session, PassDoor, statement),
    )
