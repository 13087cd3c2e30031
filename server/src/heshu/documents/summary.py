"""The documents' part of the Home screen."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.schemas import ApiModel
from heshu.directory.models import Person
from heshu.documents.inbox import select_tasks
from heshu.documents.models import Document, StepAction


class DocumentsSummary(ApiModel):
    pending_sign_count: int
    pending_read_count: int
    overdue_count: int


async def get_documents_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> DocumentsSummary:
    tasks = select_tasks(person, now)
    result = await db_session.execute(
        select(
            func.count().filter(tasks.c.action == StepAction.SIGN).label("pending_sign_count"),
            func.count().filter(tasks.c.action == StepAction.READ).label("pending_read_count"),
            func.count().filter(Document.due_at < now).label("overdue_count"),
        ).join_from(tasks, Document, Document.id == tasks.c.document_id)
    )
    return DocumentsSummary.model_validate(result.one())
