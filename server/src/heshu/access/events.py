"""Reading and retention of the entry log."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.models import AccessEvent, AccessResult, Door
from heshu.access.schemas import (
    AccessEventCounts,
    AccessEventFilter,
    AccessEventPage,
    AccessEventPageQuery,
    AccessEventResponse,
)
from heshu.core.clock import get_day_start
from heshu.core.database import fetch_one, get_schema_columns
from heshu.core.pagination import PagedQuery
from heshu.directory.models import Person

_EVENT_RESPONSES = (
    select(*get_schema_columns(AccessEvent, AccessEventResponse))
    .add_columns(Person.name.label("person_name"), Door.name.label("door_name"))
    .join_from(AccessEvent, Door)
    .outerjoin(Person)
)


def build_filter_conditions(event_filter: AccessEventFilter) -> list[ColumnElement[bool]]:
    conditions = []
    if event_filter.door_id:
        conditions.append(AccessEvent.door_id == event_filter.door_id)
    if event_filter.person_id:
        conditions.append(AccessEvent.person_id == event_filter.person_id)
    if event_filter.result:
        conditions.append(AccessEvent.result == event_filter.result)
    if event_filter.start_date:
        conditions.append(AccessEvent.at >= get_day_start(event_filter.start_date))
    if event_filter.end_date:
        conditions.append(AccessEvent.at < get_day_start(event_filter.end_date + timedelta(days=1)))
    return conditions


async def list_access_events(db_session: AsyncSession, query: AccessEventPageQuery) -> AccessEventPage:
    statement = _EVENT_RESPONSES.where(*build_filter_conditions(query))
    paged_query = PagedQuery(statement, sort_columns=[AccessEvent.at, AccessEvent.id], descending=True)
    events, next_cursor = await paged_query.fetch_page(db_session, cursor=query.cursor)
    return AccessEventPage(items=events, next_cursor=next_cursor)


async def count_access_events(db_session: AsyncSession, event_filter: AccessEventFilter) -> AccessEventCounts:
    return await fetch_one(
        db_session,
        AccessEventCounts,
        select(
            func.count().filter(AccessEvent.result == AccessResult.ALLOWED).label("allowed_count"),
            func.count().filter(AccessEvent.result == AccessResult.DENIED).label("denied_count"),
        ).where(*build_filter_conditions(event_filter)),
    )


async def delete_access_events(db_session: AsyncSession, *, before: datetime) -> None:
    await db_session.execute(delete(AccessEvent).where(AccessEvent.at < before))
