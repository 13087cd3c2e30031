"""Deactivation and reactivation of a person."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.staff_changes import revoke_person_grants
from heshu.audit.models import AuditAction
from heshu.auth.devices import revoke_credentials
from heshu.core.errors import ConflictError
from heshu.dining.staff_changes import cancel_future_bookings
from heshu.directory import people
from heshu.directory.errors import DirectoryErrorCode
from heshu.directory.locking import lock_person
from heshu.directory.models import Person, Role
from heshu.directory.queries import select_people
from heshu.directory.schemas import PersonResponse
from heshu.documents.staff_changes import release_document_work
from heshu.meetings.staff_changes import release_invitations, restore_invitations
from heshu.vehicles.staff_changes import release_vehicle_work

_REDACTED_VALUES: dict[str, object] = {"phone": None, "office_phone": "", "duties": "", "is_leader": False, "roles": []}


async def list_deactivated_people(db_session: AsyncSession, *, actor: Person) -> list[PersonResponse]:
    """Unless `actor` is an officeAdmin, redact what the entry log's person filter does not need."""
    redacted_values = {} if Role.OFFICE_ADMIN in actor.roles else _REDACTED_VALUES
    deactivated_people = await db_session.scalars(select_people().where(~Person.active))
    return [PersonResponse.model_validate(person).model_copy(update=redacted_values) for person in deactivated_people]


async def deactivate_person(db_session: AsyncSession, *, person_id: UUID, actor: Person, now: datetime) -> Person:
    person = await lock_person(db_session, person_id)
    if person.active:
        await disable_account(db_session, person=person, actor=actor, now=now)
        await people.check_admin_exists(db_session)
        await release_work(db_session, person=person, now=now)
    return person


async def reactivate_person(db_session: AsyncSession, *, person_id: UUID, actor: Person, now: datetime) -> Person:
    """Restore the directory entry, the roles and upcoming invitations, but no other work and no door grant."""
    person = await lock_person(db_session, person_id)
    if person.phone is None:
        raise ConflictError(DirectoryErrorCode.PHONE_REQUIRED, f"person_id={person_id} has no phone")
    if not person.active:
        before = people.get_audit_values(person)
        person.active = True
        people.record_person_change(
            db_session, action=AuditAction.PERSON_REACTIVATED, person=person, before=before, actor=actor, now=now
        )
        await restore_invitations(db_session, person=person, now=now)
    return person


async def disable_account(db_session: AsyncSession, *, person: Person, actor: Person, now: datetime) -> None:
    """Mark a locked `person` inactive, and revoke their credentials and door grants. Call `release_work` afterwards."""
    before = people.get_audit_values(person)
    person.active = False
    people.record_person_change(
        db_session, action=AuditAction.PERSON_DEACTIVATED, person=person, before=before, actor=actor, now=now
    )
    await revoke_credentials(db_session, person=person, now=now)
    await revoke_person_grants(db_session, person=person, actor=actor, now=now)


async def release_work(db_session: AsyncSession, *, person: Person, now: datetime) -> None:
    """Release what each feature still holds for a deactivated `person`."""
    await release_document_work(db_session, person=person, now=now)
    await release_invitations(db_session, person=person, now=now)
    await release_vehicle_work(db_session, person=person, now=now)
    await cancel_future_bookings(db_session, person=person, now=now)
