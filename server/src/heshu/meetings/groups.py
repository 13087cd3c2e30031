"""Saved invitee groups, which all administrators share."""

from uuid import UUID

from sqlalchemy import any_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import acquire_transaction_lock
from heshu.core.errors import ConflictError
from heshu.directory.models import Person
from heshu.directory.queries import lock_active_people
from heshu.meetings.errors import MeetingErrorCode
from heshu.meetings.models import InviteeGroup
from heshu.meetings.schemas import InviteeGroupFields, InviteeGroupResponse

MAX_GROUP_COUNT = 50


async def list_groups(db_session: AsyncSession) -> list[InviteeGroupResponse]:
    inactive_ids = set(await db_session.scalars(select(Person.id).where(~Person.active)))
    return [
        InviteeGroupResponse(
            id=group.id,
            name=group.name,
            person_ids=[person_id for person_id in group.person_ids if person_id not in inactive_ids],
        )
        for group in await db_session.scalars(select(InviteeGroup).order_by(InviteeGroup.name))
    ]


async def save_group(db_session: AsyncSession, *, group_id: UUID, fields: InviteeGroupFields) -> InviteeGroup:
    """Create or replace the group with `group_id`."""
    members = await lock_active_people(db_session, fields.person_ids)
    await acquire_transaction_lock(db_session, "invitee_groups")
    other_names = list(await db_session.scalars(select(InviteeGroup.name).where(InviteeGroup.id != group_id)))
    if fields.name in other_names:
        raise ConflictError(MeetingErrorCode.DUPLICATE_GROUP_NAME, f"another group has name={fields.name!r}")
    if len(other_names) >= MAX_GROUP_COUNT:
        raise ConflictError(
            MeetingErrorCode.TOO_MANY_GROUPS,
            f"group count has reached limit={MAX_GROUP_COUNT}",
            {"limit": MAX_GROUP_COUNT},
        )
    group = InviteeGroup(id=group_id, name=fields.name, person_ids=[person.id for person in members])
    return await db_session.merge(group)


async def delete_group(db_session: AsyncSession, group_id: UUID) -> None:
    await db_session.execute(delete(InviteeGroup).where(InviteeGroup.id == group_id))


async def replace_group_member(db_session: AsyncSession, *, old_person_id: UUID, new_person_id: UUID) -> None:
    statement = select(InviteeGroup).where(any_(InviteeGroup.person_ids) == old_person_id).with_for_update()
    for group in await db_session.scalars(statement):
        other_ids = [person_id for person_id in group.person_ids if person_id not in {old_person_id, new_person_id}]
        group.person_ids = [*other_ids, new_person_id]
