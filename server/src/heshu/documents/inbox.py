"""The four tabs of a person's inbox."""

from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, bindparam, func, literal, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import get_schema_columns
from heshu.core.pagination import PagedQuery
from heshu.directory.models import Person
from heshu.documents.models import Document, DocumentFile, DoneEntry, StepAction
from heshu.documents.permissions import ACTIONABLE_STEPS, CAN_OPEN, CAN_REASSIGN, get_viewer_parameters
from heshu.documents.responses import FILE_COLUMNS, build_visible_fields
from heshu.documents.schemas import DocumentPage, DocumentResponse, InboxTab
from heshu.documents.search import VISIBLE_SEARCH_TEXT, split_terms

# Later than any `InputInstant`, so a document without a due date sorts last.
_MAX_DUE_AT = datetime(2100, 1, 1, tzinfo=UTC)
_TASK_ORDER = (func.coalesce(Document.due_at, _MAX_DUE_AT), Document.created_at, Document.id)

_ROWS = select(*get_schema_columns(Document, DocumentResponse), *FILE_COLUMNS).outerjoin_from(Document, DocumentFile)

# The rows of the viewer's To read and To sign tabs. A reassignment is listed in To sign.
TASKS = union(
    select(ACTIONABLE_STEPS.c.document_id, ACTIONABLE_STEPS.c.action),
    select(Document.id, literal(StepAction.SIGN.value)).where(CAN_REASSIGN),
).subquery()


async def list_documents(
    db_session: AsyncSession, *, tab: InboxTab, search_text: str, cursor: str | None, actor: Person, now: datetime
) -> DocumentPage:
    search_parameters = {f"term_{index}": term for index, term in enumerate(split_terms(search_text))}
    rows, next_cursor = await _build_list_query(tab, term_count=len(search_parameters)).fetch_page(
        db_session, cursor=cursor, parameters=get_viewer_parameters(actor, now) | search_parameters
    )
    restricted_ids = await _get_restricted_ids(db_session, rows=rows, actor=actor, now=now)
    items = [build_visible_fields(row, can_open=row["id"] not in restricted_ids) for row in rows]
    return DocumentPage(items=items, next_cursor=next_cursor)


@cache
def _build_list_query(tab: InboxTab, *, term_count: int) -> PagedQuery:
    """The route's limit on the length of `search` bounds `term_count`, and so the cache."""
    terms = [bindparam(f"term_{index}", type_=Text) for index in range(term_count)]

    def build_conditions(searched_text: SQLColumnExpression[str]) -> list[ColumnElement[bool]]:
        return [func.strpos(searched_text, term) > 0 for term in terms]

    if tab is InboxTab.SENT:
        sent_ids = select(Document.id).where(Document.sender_id == bindparam("viewer_id"))
        return PagedQuery(
            sent_ids.where(*build_conditions(Document.search_text)),
            sort_columns=(Document.created_at, Document.id),
            descending=True,
            row_statement=_ROWS,
        )
    if tab is InboxTab.DONE:
        done_rows = _ROWS.join(DoneEntry).where(DoneEntry.person_id == bindparam("viewer_id"))
        return PagedQuery(
            done_rows.where(*build_conditions(DoneEntry.search_text)),
            sort_columns=(DoneEntry.acted_at, DoneEntry.document_id),
            descending=True,
        )
    action = StepAction.SIGN if tab is InboxTab.TO_SIGN else StepAction.READ
    task_rows = _ROWS.join(TASKS, TASKS.c.document_id == Document.id).where(TASKS.c.action == action)
    return PagedQuery(
        task_rows.where(*build_conditions(VISIBLE_SEARCH_TEXT)), sort_columns=_TASK_ORDER, descending=False
    )


async def _get_restricted_ids(
    db_session: AsyncSession, *, rows: list[dict[str, Any]], actor: Person, now: datetime
) -> set[UUID]:
    """Return the ids of the listed documents that the actor, as an officeAdmin, may reassign but not open."""
    candidate_ids = [row["id"] for row in rows if row["needs_reassignment"]]
    if not candidate_ids:
        return set()
    statement = select(Document.id).where(Document.id.in_(candidate_ids), ~CAN_OPEN)
    return set(await db_session.scalars(statement, get_viewer_parameters(actor, now)))
