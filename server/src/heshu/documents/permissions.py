"""Who may open a document and who may act on it. The inbox, Home and every action share these conditions."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, and_, exists, func, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_local_date
from heshu.directory.models import Person, Role
from heshu.documents.models import Delegation, Document, RouteStep, StepAction, StepState


@dataclass(frozen=True)
class DocumentPermissions:
    can_open: bool
    # Without `can_open`, this shows only the title and the steps.
    can_reassign: bool
    actionable_step_ids: list[UUID]

    @property
    def is_hidden(self) -> bool:
        return not self.can_open and not self.can_reassign


def is_delegation_in_effect(now: datetime) -> ColumnElement[bool]:
    today = get_local_date(now)
    return and_(Delegation.start_date <= today, Delegation.end_date >= today)


def select_actionable_steps(person: Person, now: datetime) -> Subquery:
    """Select `id`, `document_id` and `action` of the pending steps that `person` holds or covers as a delegate."""
    pending_steps = select(RouteStep.id, RouteStep.document_id, RouteStep.action).where(
        RouteStep.state == StepState.PENDING
    )
    delegated_steps = (
        pending_steps.join(Delegation, Delegation.person_id == RouteStep.person_id)
        .join(Document, Document.id == RouteStep.document_id)
        .where(
            Delegation.delegate_id == person.id,
            is_delegation_in_effect(now),
            RouteStep.action == StepAction.SIGN,
            Document.sender_id != person.id,
            Document.author_id != person.id,
        )
    )
    return union_all(pending_steps.where(RouteStep.person_id == person.id), delegated_steps).subquery()


def can_open_document(person: Person, now: datetime) -> ColumnElement[bool]:
    return or_(
        Document.sender_id == person.id,
        Document.steps.any(and_(RouteStep.grants_access, RouteStep.person_id == person.id)),
        Document.steps.any(RouteStep.actor_id == person.id),
        exists().where(select_actionable_steps(person, now).c.document_id == Document.id),
    )


def can_reassign_steps(person: Person) -> ColumnElement[bool]:
    is_responsible = Document.sender_id == person.id
    if Role.OFFICE_ADMIN in person.roles:
        is_responsible = or_(is_responsible, Document.sender.has(~Person.active))
    return and_(Document.needs_reassignment, is_responsible)


async def get_permissions(
    db_session: AsyncSession, *, document: Document, person: Person, now: datetime
) -> DocumentPermissions:
    steps = select_actionable_steps(person, now)
    step_ids = select(func.array_agg(steps.c.id)).where(steps.c.document_id == document.id).scalar_subquery()
    statement = select(can_open_document(person, now), can_reassign_steps(person), step_ids)
    result = await db_session.execute(statement.where(Document.id == document.id))
    can_open, can_reassign, actionable_step_ids = result.one()
    return DocumentPermissions(can_open, can_reassign, list(actionable_step_ids or []))
