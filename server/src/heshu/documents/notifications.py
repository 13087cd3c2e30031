"""Selection of the people who are notified about a document."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_local_date
from heshu.directory.models import Role
from heshu.directory.queries import list_active_people_with_role
from heshu.documents.models import Delegation, Document, RouteStep, StepAction, Urgency
from heshu.documents.steps import get_pending_steps
from heshu.notifications.models import NotificationKind
from heshu.notifications.recording import create_notification, resolve_notifications


def notify_people(
    db_session: AsyncSession, *, document: Document, person_ids: Iterable[UUID], kind: NotificationKind, now: datetime
) -> None:
    for person_id in person_ids:
        create_notification(
            db_session,
            person_id=person_id,
            kind=kind,
            subject_id=document.id,
            subject_title=document.title,
            is_urgent=document.urgency is Urgency.URGENT,
            now=now,
        )


async def notify_step_holders(
    db_session: AsyncSession, *, document: Document, step: RouteStep, kind: NotificationKind, now: datetime
) -> None:
    person_ids = await list_step_holder_ids(db_session, document=document, step=step, now=now)
    notify_people(db_session, document=document, person_ids=person_ids, kind=kind, now=now)


async def request_reassignment(db_session: AsyncSession, *, document: Document, now: datetime) -> None:
    person_ids = await _list_reassigner_ids(db_session, document)
    kind = NotificationKind.DOCUMENT_TO_REASSIGN
    notify_people(db_session, document=document, person_ids=person_ids, kind=kind, now=now)


async def resolve_reassignment_request(db_session: AsyncSession, *, document: Document, now: datetime) -> None:
    # A reassigner who also holds a pending step still needs the notification about that step.
    holder_ids = {step.person_id for step in get_pending_steps(document)}
    person_ids = set(await _list_reassigner_ids(db_session, document)) - holder_ids
    await resolve_notifications(db_session, subject_id=document.id, person_ids=person_ids, now=now)


async def list_step_holder_ids(
    db_session: AsyncSession, *, document: Document, step: RouteStep, now: datetime
) -> list[UUID]:
    """Return the step's person, and their delegate if one may decide the step."""
    if step.action is StepAction.READ:
        return [step.person_id]
    today = get_local_date(now)
    delegate_id = await db_session.scalar(
        select(Delegation.delegate_id).where(
            Delegation.person_id == step.person_id, Delegation.start_date <= today, Delegation.end_date >= today
        )
    )
    if delegate_id is None or document.is_sent_by(delegate_id):
        return [step.person_id]
    return [step.person_id, delegate_id]


async def _list_reassigner_ids(db_session: AsyncSession, document: Document) -> list[UUID]:
    if document.sender.active:
        return [document.sender_id]
    return [admin.id for admin in await list_active_people_with_role(db_session, Role.OFFICE_ADMIN)]
