"""The queries with which a phone maintains its reminders and its file cache."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import fetch_dicts
from heshu.directory.models import Person
from heshu.documents.models import Document, DocumentFile
from heshu.documents.permissions import ACTIONABLE_STEPS, CAN_OPEN, get_viewer_parameters
from heshu.documents.responses import FILE_COLUMNS, build_visible_fields
from heshu.documents.schemas import PendingStepResponse

MAX_PENDING_STEP_COUNT = 500


async def list_pending_steps(db_session: AsyncSession, *, actor: Person, now: datetime) -> list[PendingStepResponse]:
    statement = (
        select(Document.id, Document.due_at, *FILE_COLUMNS, ACTIONABLE_STEPS.c.id.label("step_id"))
        .join(Document.file)
        .join(ACTIONABLE_STEPS, ACTIONABLE_STEPS.c.document_id == Document.id)
        .order_by(Document.due_at, Document.created_at)
        .limit(MAX_PENDING_STEP_COUNT)
    )
    rows = await fetch_dicts(db_session, statement, get_viewer_parameters(actor, now))
    return [PendingStepResponse(document_id=row["id"], **build_visible_fields(row, can_open=True)) for row in rows]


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
