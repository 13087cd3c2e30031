"""A person's delegation. `permissions` evaluates it on each request, so it starts and ends without a job."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from heshu.core.clock import get_local_date
from heshu.core.database import acquire_transaction_lock
from heshu.core.errors import InvalidInputError
from heshu.directory.models import Person
from heshu.directory.queries import lock_active_people
from heshu.documents.errors import DocumentErrorCode
from heshu.documents.models import Delegation, Document, RouteStep
from heshu.documents.notifications import notify_people
from heshu.documents.permissions import ACTIONABLE_STEPS, get_viewer_parameters
from heshu.documents.schemas import DelegationUpdate
from heshu.notifications.models import NotificationKind


async def find_delegation(db_session: AsyncSession, *, person: Person, now: datetime) -> Delegation | None:
    """Return the person's current or upcoming delegation."""
    return await db_session.scalar(
        select(Delegation)
        .where(Delegation.person_id == person.id, Delegation.end_date >= get_local_date(now))
        .options(joinedload(Delegation.delegate).joinedload(Person.department))
    )


async def set_delegation(
    db_session: AsyncSession, *, fields: DelegationUpdate, actor: Person, now: datetime
) -> Delegation:
    """Replace the actor's delegation, and notify the delegate of the documents that they can now sign."""
    _validate_delegation(fields, actor=actor, now=now)
    [delegate] = await lock_active_people(db_session, [fields.delegate_id])
    await acquire_transaction_lock(db_session, f"delegation:{actor.id}")
    previous_documents = await _get_delegated_documents(db_session, person=actor, delegate=delegate, now=now)

    await delete_delegation(db_session, actor=actor)
    delegation = Delegation(
        person_id=actor.id, delegate=delegate, start_date=fields.start_date, end_date=fields.end_date
    )
    db_session.add(delegation)
    await db_session.flush()

    documents = await _get_delegated_documents(db_session, person=actor, delegate=delegate, now=now)
    for document in documents - previous_documents:
        kind = NotificationKind.DOCUMENT_TO_SIGN
        notify_people(db_session, document=document, person_ids=[delegate.id], kind=kind, now=now)
    return delegation


async def delete_delegation(db_session: AsyncSession, *, actor: Person) -> None:
    await db_session.execute(delete(Delegation).where(Delegation.person_id == actor.id))


def _validate_delegation(fields: DelegationUpdate, *, actor: Person, now: datetime) -> None:
    if fields.delegate_id == actor.id:
        raise InvalidInputError(DocumentErrorCode.SELF_DELEGATION, f"delegate_id={actor.id} is the caller")
    today = get_local_date(now)
    if fields.end_date < max(fields.start_date, today):
        raise InvalidInputError(
            DocumentErrorCode.INVALID_DELEGATION_DATES,
            f"end_date={fields.end_date} is before start_date={fields.start_date} or today={today}",
        )


async def _get_delegated_documents(
    db_session: AsyncSession, *, person: Person, delegate: Person, now: datetime
) -> set[Document]:
    statement = (
        select(Document)
        .join(Document.steps)
        .where(RouteStep.person_id == person.id, RouteStep.id.in_(select(ACTIONABLE_STEPS.c.id)))
    )
    return set(await db_session.scalars(statement, get_viewer_parameters(delegate, now)))
