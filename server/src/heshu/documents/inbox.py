"""The four tabs of a person's inbox."""

from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, bindparam, func, literal, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import force_custom_plans, get_schema_columns
from heshu.core.pagination import PagedQuery
from heshu.directory.models import Person
from heshu.documents.models import Document, DocumentFile, DoneEntry, StepAction
from heshu.documents.permissions import ACTIONABLE_STEPS, CAN_OPEN, CAN_REASSIGN, get_viewer_parameters
from heshu.documents.responses import FILE_COLUMNS, build_visible_fields
from heshu.documents.schemas import DocumentPage, DocumentResponse, InboxTab
from heshu.documents.search import build_history_search_condition, build_task_search_condition, get_search_parameters

_HISTORY_TABS = (InboxTab.SENT, InboxTab.DONE)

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
    search_parameters = get_search_parameters(search_text)
    if search_parameters and tab in _HISTORY_TABS:
        await force_custom_plans(db_session)
    rows, next_cursor = await _build_list_query(tab, term_count=len(search_parameters)).fetch_page(
        db_session, cursor=cursor, parameters=get_viewer_parameters(actor, now) | search_parameters
    )
    restricted_ids = await _get_restricted_ids(db_session, rows=rows, actor=actor, now=now)
    items = [build_visible_fields(row, can_open=row["id"] not in restricted_ids) for row in rows]
    return DocumentPage(items=items, next_cursor=next_cursor)


@cache
def _build_list_query(tab: InboxTab, *, term_count: int) -> PagedQuery:
    """The route's limit on the length of `search` bounds `term_count`, and so the cache."""
    is_history = tab in _HISTORY_TABS
    condition = build_history_search_condition(term_count) if is_history else build_task_search_condition(term_count)
    return PagedQuery(_select_tab(tab).where(condition), sort_columns=_SORT_COLUMNS[tab], descending=is_history)


def _select_tab(tab: InboxTab) -> Select[*tuple[Any, ...]]:
    columns = get_schema_columns(Document, DocumentResponse)
    statement = select(*columns, *FILE_COLUMNS).outerjoin_from(Document, DocumentFile)
    if tab is InboxTab.SENT:
        return statement.where(Document.sender_id == bindparam("viewer_id"))
    if tab is InboxTab.DONE:
        return statement.join(DoneEntry).where(DoneEntry.person_id == bindparam("viewer_id"))
    action = StepAction.SIGN if tab is InboxTab.TO_SIGN else StepAction.READ
    return statement.join(TASKS, TASKS.c.document_id == Document.id).where(TASKS.c.action == action)


async def _get_restricted_ids(
    db_session: AsyncSession, *, rows: list[dict[str, Any]], actor: Person, now: datetime
) -> set[UUID]:
    """Return the ids of the listed documents that the actor, as an officeAdmin, may reassign but not open."""
    candidate_ids = [row["id"] for row in rows if row["needs_reassignment"]]
    if not candidate_ids:
        return set()
    statement = select(Document.id).where(Document.id.in_(candidate_ids), ~CAN_OPEN)
    return set(await db_session.scalars(statement, get_viewer_parameters(actor, now)))
