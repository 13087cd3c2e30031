"""Transfer of a post, with its open work, to a successor."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.staff_changes import list_transferable_grants, transfer_grants
from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.errors import ConflictError, InvalidInputError
from heshu.directory import people
from heshu.directory.errors import DirectoryErrorCode
from heshu.directory.locking import lock_people
from heshu.directory.models import Person, Role
from heshu.directory.queries import get_person, lock_active_people
from heshu.directory.schemas import PersonUpdate
from heshu.documents.staff_changes import list_transferable_documents, transfer_document_work
from heshu.meetings.staff_changes import list_transferable_invitations, transfer_invitations
from heshu.personnel.deactivation import disable_account, release_work
from heshu.personnel.handover_schemas import HandoverPreview, HandoverRequest
from heshu.personnel.updates import update_person

_POSITION_FIELDS = ("department_id", "title", "office_phone", "duties", "is_leader")


async def preview_handover(db_session: AsyncSession, *, person_id: UUID, now: datetime) -> HandoverPreview:
    person = await get_person(db_session, person_id)
    return HandoverPreview(
        predecessor=person,
        documents=await list_transferable_documents(db_session, person=person),
        invitations=await list_transferable_invitations(db_session, person=person, now=now),
        grants=await list_transferable_grants(db_session, person=person),
    )


async def complete_handover(
    db_session: AsyncSession, *, person_id: UUID, request: HandoverRequest, actor: Person, now: datetime
) -> Person:
    """Move the open work of `person_id`, and what `request` selects, to the successor. Return the successor."""
    await lock_people(db_session, Person.id.in_([person_id, request.successor_id]))
    predecessor = await get_person(db_session, person_id)
    await _check_handover(db_session, predecessor=predecessor, request=request, actor=actor)

    # The number moves before the work, so that the notices of the moved invitations go to the successor's final number.
    phone = predecessor.phone if request.transfer_phone else request.successor_phone
    deactivates_predecessor = request.transfer_phone and predecessor.active
    if deactivates_predecessor:
        await disable_account(db_session, person=predecessor, actor=actor, now=now)
    if request.transfer_phone:
        predecessor.phone = None
    successor = await _save_successor(
        db_session, predecessor=predecessor, request=request, phone=phone, actor=actor, now=now
    )
    if request.transfer_roles:
        await _transfer_roles(db_session, predecessor=predecessor, successor=successor, actor=actor, now=now)
    await people.check_admin_exists(db_session)

    await transfer_document_work(db_session, predecessor=predecessor, successor=successor, now=now)
    await transfer_invitations(db_session, predecessor=predecessor, successor=successor, actor=actor, now=now)
    if request.transfer_grants:
        await transfer_grants(db_session, predecessor=predecessor, successor=successor, actor=actor, now=now)
    if deactivates_predecessor:
        await release_work(db_session, person=predecessor, now=now)

    options = request.model_dump(include={"transfer_phone", "transfer_roles", "transfer_grants"})
    record_audit_event(
        db_session,
        action=AuditAction.HANDOVER_COMPLETED,
        actor=actor,
        now=now,
        subject_id=predecessor.id,
        subject_name=predecessor.name,
        after={"successorName": successor.name, "phone": successor.phone, **options},
    )
    return successor


async def _check_handover(
    db_session: AsyncSession, *, predecessor: Person, request: HandoverRequest, actor: Person
) -> None:
    if request.successor_name and not request.transfer_phone and not request.successor_phone:
        raise InvalidInputError(
            DirectoryErrorCode.SUCCESSOR_PHONE_REQUIRED,
            "a new successor needs a number to sign in: pass successorPhone, or transferPhone=true",
        )
    if request.successor_id == predecessor.id:
        raise ConflictError(
            DirectoryErrorCode.SUCCESSOR_IS_PREDECESSOR, f"successor_id={request.successor_id} equals person_id"
        )
    if request.transfer_phone and predecessor.phone is None:
        raise ConflictError(DirectoryErrorCode.PHONE_ALREADY_TRANSFERRED, f"person_id={predecessor.id} has no phone")
    # The officeAdmin role gives no access to documents, so its holder cannot obtain any through a handover.
    if request.successor_id == actor.id and await list_transferable_documents(db_session, person=predecessor):
        raise ConflictError(
            DirectoryErrorCode.SUCCESSOR_IS_ACTOR, f"successor_id={actor.id} is the caller, and documents would move"
        )


async def _save_successor(
    db_session: AsyncSession,
    *,
    predecessor: Person,
    request: HandoverRequest,
    phone: str | None,
    actor: Person,
    now: datetime,
) -> Person:
    """Create or update the successor. An existing successor keeps their number if `phone` is None."""
    takes_position = request.transfer_position or request.successor_id is None
    position = {field: getattr(predecessor, field) for field in _POSITION_FIELDS} if takes_position else {}
    if request.successor_id is None:
        successor = Person(
            name=request.successor_name, phone=phone, roles=[Role.STAFF], department=predecessor.department, **position
        )
        await people.insert_person(db_session, person=successor, actor=actor, now=now)
    else:
        [successor] = await lock_active_people(db_session, [request.successor_id])
        changes = PersonUpdate(phone=phone, **position)
        await update_person(db_session, person_id=successor.id, changes=changes, actor=actor, now=now)
    if takes_position:
        successor.sort_order = predecessor.sort_order
    return successor


async def _transfer_roles(
    db_session: AsyncSession, *, predecessor: Person, successor: Person, actor: Person, now: datetime
) -> None:
    combined_roles = PersonUpdate(roles=list({*successor.roles, *predecessor.roles}))
    await update_person(db_session, person_id=successor.id, changes=combined_roles, actor=actor, now=now)
    staff_role_only = PersonUpdate(roles=[Role.STAFF])
    await update_person(db_session, person_id=predecessor.id, changes=staff_role_only, actor=actor, now=now)
