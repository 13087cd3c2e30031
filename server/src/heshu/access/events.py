"""Reading and retention of the entry log."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from heshu.access.models import AccessEvent, AccessResult, Door
from heshu.access.schemas import AccessEventCounts, AccessEventFilter, AccessEventPage, AccessEventPageQuery
from heshu.core.clock import get_day_start
from heshu.core.pagination import fetch_page
from heshu.directory.models import Person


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
    statement = (
        select(AccessEvent)
        .options(joinedload(AccessEvent.person).load_only(Person.name))
        .options(joinedload(AccessEvent.door).load_only(Door.name))
        .where(*build_filter_conditions(query))
    )
    events, next_cursor = await fetch_page(
        db_session, statement, sort_columns=[AccessEvent.at, AccessEvent.id], descending=True, cursor=query.cursor
    )
    return AccessEventPage(items=events, next_cursor=next_cursor)


async def count_access_events(db_session: AsyncSession, event_filter: AccessEventFilter) -> AccessEventCounts:
    result = await db_session.execute(
        select(
            func.count().filter(AccessEvent.result == AccessResult.ALLOWED).label("allowed_count"),
            func.count().filter(AccessEvent.result == AccessResult.DENIED).label("denied_count"),
        ).where(*build_filter_conditions(event_filter))
    )
    return AccessEventCounts.model_validate(result.one())


async def delete_access_events(db_session: AsyncSession, *, before: datetime) -> None:
    await db_session.execute(delete(AccessEvent).where(AccessEvent.at < before))
