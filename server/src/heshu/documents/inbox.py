"""The four tabs of a person's inbox."""

import re
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, literal, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from heshu.core.pagination import fetch_page
from heshu.directory.models import Person
from heshu.documents.models import Document, DoneEntry, StepAction
from heshu.documents.permissions import ACTIONABLE_STEPS, CAN_OPEN, CAN_REASSIGN, get_viewer_parameters
from heshu.documents.responses import build_document_response
from heshu.documents.schemas import DocumentPage, InboxTab

# Brackets separate terms, because the 〔〕 of a reference number are often typed as [], 【】 or （）.
_SEARCH_TERM = re.compile(r"[^\s〔〕﹝﹞\[\]［］【】()（）]+")

# Later than any `InputInstant`, so a document without a due date sorts last.
_MAX_DUE_AT = datetime(2100, 1, 1, tzinfo=UTC)
_TASK_ORDER = (func.coalesce(Document.due_at, _MAX_DUE_AT), Document.created_at, Document.id)

_SORT_COLUMNS: dict[InboxTab, tuple[SQLColumnExpression[Any], ...]] = {
    InboxTab.TO_READ: _TASK_ORDER,
    InboxTab.TO_SIGN: _TASK_ORDER,
    InboxTab.SENT: (Document.created_at, Document.id),
    InboxTab.DONE: (DoneEntry.acted_at, DoneEntry.document_id),
}

# The rows of the viewer's To read and To sign tabs. A reassignment is listed in To sign.
TASKS = union(
    select(ACTIONABLE_STEPS.c.document_id, ACTIONABLE_STEPS.c.action),
    select(Document.id, literal(StepAction.SIGN.value)).where(CAN_REASSIGN),
).subquery()


async def list_documents(
    db_session: AsyncSession, *, tab: InboxTab, search_text: str, cursor: str | None, actor: Person, now: datetime
) -> DocumentPage:
    statement = _select_tab(tab, actor).options(joinedload(Document.file))
    for term in _SEARCH_TERM.findall(search_text):
        columns = (Document.title, Document.reference_number, Document.author_name)
        statement = statement.where(or_(*(column.icontains(term, autoescape=True) for column in columns)))
    documents, next_cursor = await fetch_page(
        db_session,
        statement.params(get_viewer_parameters(actor, now)),
        sort_columns=_SORT_COLUMNS[tab],
        descending=tab in (InboxTab.SENT, InboxTab.DONE),
        cursor=cursor,
    )
    restricted_ids = await _get_restricted_ids(db_session, documents=documents, actor=actor, now=now)
    items = [build_document_response(document, can_open=document.id not in restricted_ids) for document in documents]
    return DocumentPage(items=items, next_cursor=next_cursor)


def _select_tab(tab: InboxTab, person: Person) -> Select[Document]:
    if tab is InboxTab.SENT:
        return select(Document).where(Document.sender_id == person.id)
    if tab is InboxTab.DONE:
        return select(Document).join(DoneEntry).where(DoneEntry.person_id == person.id)
    action = StepAction.SIGN if tab is InboxTab.TO_SIGN else StepAction.READ
    return select(Document).join(TASKS, TASKS.c.document_id == Document.id).where(TASKS.c.action == action)


async def _get_restricted_ids(
    db_session: AsyncSession, *, documents: list[Document], actor: Person, now: datetime
) -> set[UUID]:
    """Return the ids of the listed documents that the actor, as an officeAdmin, may reassign but not open."""
    candidate_ids = [document.id for document in documents if document.needs_reassignment]
    if not candidate_ids:
        return set()
    statement = select(Document.id).where(Document.id.in_(candidate_ids), ~CAN_OPEN)
    return set(await db_session.scalars(statement, get_viewer_parameters(actor, now)))
