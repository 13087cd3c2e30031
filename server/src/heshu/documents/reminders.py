"""The sender's reminder to the people who hold a document."""

from datetime import datetime, timedelta
from math import ceil
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.errors import ConflictError, RateLimitError
from heshu.directory.models import Person
from heshu.documents.errors import DocumentErrorCode
from heshu.documents.loading import lock_own_document
from heshu.documents.models import Document, RouteStep
from heshu.documents.notifications import notify_step_holders
from heshu.documents.routing import check_is_routing
from heshu.documents.steps import get_pending_steps
from heshu.notifications.models import NotificationKind

REMINDER_INTERVAL = timedelta(hours=1)


def get_blocking_steps(document: Document) -> list[RouteStep]:
    return [step for step in get_pending_steps(document) if step.is_required]


async def send_reminder(db_session: AsyncSession, *, document_id: UUID, actor: Person, now: datetime) -> Document:
    document = await lock_own_document(db_session, document_id=document_id, actor=actor, now=now)
    check_is_routing(document)
    steps = get_blocking_steps(document)
    if not steps:
        raise ConflictError(DocumentErrorCode.STEP_NOT_PENDING, f"document_id={document_id} has no pending step")
    if document.reminded_at and now < document.reminded_at + REMINDER_INTERVAL:
        remaining_time = document.reminded_at + REMINDER_INTERVAL - now
        raise RateLimitError(
            DocumentErrorCode.REMINDER_RATE_LIMITED,
            f"reminded_at={document.reminded_at.isoformat()} is less than {REMINDER_INTERVAL} ago",
            {"retryAfterMinutes": ceil(remaining_time / timedelta(minutes=1))},
        )

    document.reminded_at = now
    for step in steps:
        kind = NotificationKind.DOCUMENT_REMINDER
        await notify_step_holders(db_session, document=document, step=step, kind=kind, now=now)
    return document
