"""The queries with which a phone maintains its reminders and its file cache."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from heshu.directory.models import Person
from heshu.documents.models import Document, DocumentFile
from heshu.documents.permissions import ACTIONABLE_STEPS, CAN_OPEN, get_viewer_parameters
from heshu.documents.responses import build_document_response
from heshu.documents.schemas import PendingStepResponse

MAX_PENDING_STEP_COUNT = 500


async def list_pending_steps(db_session: AsyncSession, *, actor: Person, now: datetime) -> list[PendingStepResponse]:
    result = await db_session.execute(
        select(Document, ACTIONABLE_STEPS.c.id)
        .join(ACTIONABLE_STEPS, ACTIONABLE_STEPS.c.document_id == Document.id)
        .options(joinedload(Document.file))
        .order_by(Document.due_at, Document.created_at)
        .limit(MAX_PENDING_STEP_COUNT),
        get_viewer_parameters(actor, now),
    )
    return [
        PendingStepResponse(
            step_id=step_id,
            document_id=document.id,
            **dict(build_document_response(document, file=document.file, can_open=True)),
        )
        for document, step_id in result
    ]


async def filter_accessible_ids(
    db_session: AsyncSession, *, document_ids: list[UUID], actor: Person, now: datetime
) -> list[UUID]:
    """Return the ids of the documents that the actor may open, without those whose file was purged."""
    statement = (
        select(Document.id)
        .outerjoin(Document.file)
        .where(Document.id.in_(document_ids), DocumentFile.purged_at.is_(None), CAN_OPEN)
    )
    return list(await db_session.scalars(statement, get_viewer_parameters(actor, now)))
