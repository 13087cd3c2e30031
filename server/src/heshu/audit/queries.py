"""Reading of the audit log."""

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.categories import ACTIONS_BY_CATEGORY
from heshu.audit.models import AuditEvent
from heshu.audit.schemas import AuditEventFilter, AuditEventPage
from heshu.core.clock import get_day_range
from heshu.core.pagination import fetch_page


async def list_audit_events(db_session: AsyncSession, event_filter: AuditEventFilter) -> AuditEventPage:
    statement = select(AuditEvent)
    if event_filter.category:
        statement = statement.where(AuditEvent.action.in_(ACTIONS_BY_CATEGORY[event_filter.category]))
    if entity_id := event_filter.entity_id:
        statement = statement.where(or_(AuditEvent.actor_id == entity_id, AuditEvent.subject_id == entity_id))
    if event_filter.date:
        start_at, end_at = get_day_range(event_filter.date)
        statement = statement.where(AuditEvent.at >= start_at, AuditEvent.at < end_at)
    events, next_cursor = await fetch_page(
        db_session, statement, sort_columns=[AuditEvent.at, AuditEvent.id], descending=True, cursor=event_filter.cursor
    )
    return AuditEventPage(items=events, next_cursor=next_cursor)
