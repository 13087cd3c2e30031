"""The documents' part of the Home screen."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import NOW_PARAMETER, fetch_one
from heshu.core.schemas import ApiModel
from heshu.directory.models import Person
from heshu.documents.inbox import TASKS
from heshu.documents.models import Document, StepAction
from heshu.documents.permissions import get_viewer_parameters

_SUMMARY_STATEMENT = select(
    func.count().filter(TASKS.c.action == StepAction.SIGN).label("pending_sign_count"),
    func.count().filter(TASKS.c.action == StepAction.READ).label("pending_read_count"),
    func.count().filter(Document.due_at < NOW_PARAMETER).label("overdue_count"),
).join_from(TASKS, Document, Document.id == TASKS.c.document_id)


class DocumentsSummary(ApiModel):
    pending_sign_count: int
    pending_read_count: int
    overdue_count: int


async def get_documents_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> DocumentsSummary:
    return await fetch_one(
        db_session, DocumentsSummary, _SUMMARY_STATEMENT, get_viewer_parameters(person, now) | {"now": now}
    )
