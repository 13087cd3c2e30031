"""The effects of a deactivation and of a handover on door grants."""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.doors import DOOR_ORDER
from heshu.access.grants import set_grants
from heshu.access.models import AccessGrant, Door
from heshu.access.schemas import TransferableGrant
from heshu.directory.models import Person


async def revoke_person_grants(db_session: AsyncSession, *, person: Person, actor: Person, now: datetime) -> None:
    for grant in await db_session.scalars(select(AccessGrant).where(AccessGrant.person_id == person.id)):
        grant.is_revoked_by_deactivation = grant.active
        await set_grants(db_session, door_id=grant.door_id, person_ids=[person.id], active=False, actor=actor, now=now)


async def list_transferable_grants(db_session: AsyncSession, *, person: Person) -> list[TransferableGrant]:
    """Return the doors that `person` holds, or held when they were deactivated."""
    is_transferable = AccessGrant.active if person.active else AccessGrant.is_revoked_by_deactivation
    doors = await db_session.scalars(
        select(Door).join(AccessGrant).where(AccessGrant.person_id == person.id, is_transferable).order_by(*DOOR_ORDER)
    )
    return [TransferableGrant(id=door.id, title=door.name) for door in doors]


async def transfer_grants(
    db_session: AsyncSession, *, predecessor: Person, successor: Person, actor: Person, now: datetime
) -> None:
    for door in await list_transferable_grants(db_session, person=predecessor):
        await set_grants(db_session, door_id=door.id, person_ids=[successor.id], active=True, actor=actor, now=now)
        await set_grants(db_session, door_id=door.id, person_ids=[predecessor.id], active=False, actor=actor, now=now)
    await db_session.execute(
        update(AccessGrant).where(AccessGrant.person_id == predecessor.id).values(is_revoked_by_deactivation=False)
    )
