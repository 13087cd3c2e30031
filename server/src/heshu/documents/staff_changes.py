"""The effect of a deactivation or a handover on documents."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.schemas import ApiModel
from heshu.directory.models import Person
from heshu.documents.loading import lock_documents
from heshu.documents.models import (
    OPEN_STEP_STATES,
    Delegation,
    Document,
    DocumentState,
    RouteStep,
    SkipReason,
    StepAction,
    StepOrigin,
)
from heshu.documents.notifications import request_reassignment
from heshu.documents.routing import advance_routing
from heshu.documents.steps import has_task, insert_step_after, skip_step
from heshu.notifications.recording import resolve_notifications


class TransferableDocument(ApiModel):
    id: UUID
    title: str
    # True for an unfinished routing that the person sent; false when they only hold a step in it.
    is_sender: bool


async def release_document_work(db_session: AsyncSession, *, person: Person, now: datetime) -> None:
    """Skip a deactivated person's open steps, request their reassignment, and end their delegations."""
    await db_session.execute(
        delete(Delegation).where(or_(Delegation.person_id == person.id, Delegation.delegate_id == person.id))
    )
    for document in await lock_documents(db_session, _has_unfinished_work(person)):
        for step in _get_unresolved_steps(document, person):
            skip_step(step, SkipReason.DEACTIVATION, needs_reassignment=step.is_required)
        await _resume_routing(db_session, document=document, former_holder=person, now=now)


async def list_transferable_documents(db_session: AsyncSession, *, person: Person) -> list[TransferableDocument]:
    statement = select(Document).where(_has_unfinished_work(person)).order_by(Document.created_at)
    return [
        TransferableDocument(id=document.id, title=document.title, is_sender=document.sender_id == person.id)
        for document in await db_session.scalars(statement)
    ]


async def transfer_document_work(
    db_session: AsyncSession, *, predecessor: Person, successor: Person, now: datetime
) -> None:
    """Move the predecessor's unresolved steps and unfinished sent routings to the successor."""
    for document in await lock_documents(db_session, _has_unfinished_work(predecessor)):
        for step in _get_unresolved_steps(document, predecessor):
            _hand_over_step(document, step, successor)
        if document.sender_id == predecessor.id and document.state is DocumentState.ROUTING:
            document.sender = successor
            document.sender_id = successor.id
        await _resume_routing(db_session, document=document, former_holder=predecessor, now=now)


def _has_unfinished_work(person: Person) -> ColumnElement[bool]:
    received_ids = select(RouteStep.document_id).where(
        RouteStep.person_id == person.id, or_(RouteStep.state.in_(OPEN_STEP_STATES), RouteStep.needs_reassignment)
    )
    sent_ids = select(Document.id).where(Document.sender_id == person.id, Document.state == DocumentState.ROUTING)
    return and_(Document.state != DocumentState.DRAFT, Document.id.in_(union(received_ids, sent_ids)))


def _get_unresolved_steps(document: Document, person: Person) -> list[RouteStep]:
    return [step for step in document.steps if step.person_id == person.id and step.is_unresolved]


def _hand_over_step(document: Document, step: RouteStep, successor: Person) -> None:
    """A successor who would sign twice, or sign what they sent, leaves the signature to be reassigned."""
    is_signature = step.action is StepAction.SIGN
    if has_task(document, successor.id, step.action) or (is_signature and document.is_sent_by(successor.id)):
        skip_step(step, SkipReason.HANDOVER, needs_reassignment=is_signature)
    else:
        skip_step(step, SkipReason.HANDOVER)
        insert_step_after(document, step, person=successor, origin=StepOrigin.HANDOVER, added_by=step.person)


async def _resume_routing(
    db_session: AsyncSession, *, document: Document, former_holder: Person, now: datetime
) -> None:
    await resolve_notifications(db_session, subject_id=document.id, person_ids=[former_holder.id], now=now)
    await advance_routing(db_session, document=document, now=now)
    if document.needs_reassignment:
        await request_reassignment(db_session, document=document, now=now)
