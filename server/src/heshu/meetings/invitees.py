"""Selection and locking of a meeting's invitees."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import lock_entity
from heshu.core.errors import InvalidInputError, NotFoundError
from heshu.directory.models import Department, Person
from heshu.directory.queries import lock_active_people, select_people, select_subtree_ids
from heshu.meetings.errors import MeetingErrorCode
from heshu.meetings.models import Invitation, Meeting
from heshu.meetings.schemas import MAX_INVITEE_COUNT, InviteeSelection


def select_invitee_count() -> Select[int]:
    return select(func.count()).select_from(Invitation).where(~Invitation.is_released)


async def count_invitees(db_session: AsyncSession, meeting_id: UUID) -> int:
    result = await db_session.execute(select_invitee_count().where(Invitation.meeting_id == meeting_id))
    return result.scalar_one()


async def list_invitees(db_session: AsyncSession, meeting_id: UUID) -> list[Person]:
    statement = select_people().join(Invitation).where(Invitation.meeting_id == meeting_id, ~Invitation.is_released)
    return list(await db_session.scalars(statement))


async def lock_meeting_with_invitees(db_session: AsyncSession, meeting_id: UUID) -> Meeting:
    """Lock a meeting for sending. A concurrent deactivation waits, and then drops the person's queued SMS."""
    invitee_ids = select(Person.id).join(Invitation).where(Invitation.meeting_id == meeting_id)
    await db_session.execute(invitee_ids.with_for_update(read=True, of=Person))
    return await lock_entity(db_session, Meeting, meeting_id)


async def lock_selected_people(db_session: AsyncSession, selection: InviteeSelection) -> set[UUID]:
    """Return the ids of the selected people and of the active people in the selected departments' subtrees."""
    person_ids = {person.id for person in await lock_active_people(db_session, selection.person_ids)}
    if selection.department_ids:
        person_ids |= await _lock_department_members(db_session, selection)
    validate_invitee_count(len(person_ids))
    return person_ids


def validate_invitee_count(invitee_count: int) -> None:
    if invitee_count > MAX_INVITEE_COUNT:
        raise InvalidInputError(
            MeetingErrorCode.TOO_MANY_INVITEES,
            f"invitee_count={invitee_count} exceeds limit={MAX_INVITEE_COUNT}",
            {"limit": MAX_INVITEE_COUNT},
        )


def create_invitations(db_session: AsyncSession, *, meeting_id: UUID, person_ids: Collection[UUID]) -> None:
    db_session.add_all(Invitation(meeting_id=meeting_id, person_id=person_id) for person_id in person_ids)


async def _lock_department_members(db_session: AsyncSession, selection: InviteeSelection) -> set[UUID]:
    existing_ids = await db_session.scalars(select(Department.id).where(Department.id.in_(selection.department_ids)))
    if missing_ids := set(selection.department_ids) - set(existing_ids):
        raise NotFoundError(f"department_id={missing_ids.pop()} does not exist")
    statement = select(Person.id).where(
        Person.active, Person.department_id.in_(select_subtree_ids(selection.department_ids))
    )
    return set(await db_session.scalars(statement.with_for_update(read=True, of=Person)))
