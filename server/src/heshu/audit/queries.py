"""Reading of the audit log."""

from sqlalchemy import literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.categories import ACTIONS_BY_CATEGORY
from heshu.audit.models import AuditEvent
from heshu.audit.schemas import AuditEventFilter, AuditEventPage
from heshu.core.clock import get_day_range
from heshu.core.pagination import PagedQuery


async def list_audit_events(db_session: AsyncSession, event_filter: AuditEventFilter) -> AuditEventPage:
    statement = select(AuditEvent.__table__)
    # The best index depends on how common a filter's value is, so these enums and ids are rendered inline.
    if event_filter.category:
        actions = literal(ACTIONS_BY_CATEGORY[event_filter.category], literal_execute=True)
        statement = statement.where(AuditEvent.action.in_(actions))
    if event_filter.entity_id:
        entity_id = literal(event_filter.entity_id, literal_execute=True)
        statement = statement.where(or_(AuditEvent.actor_id == entity_id, AuditEvent.subject_id == entity_id))
    if event_filter.date:
        start_at, end_at = get_day_range(event_filter.date)
        statement = statement.where(AuditEvent.at >= start_at, AuditEvent.at < end_at)
    query = PagedQuery(statement, sort_columns=[AuditEvent.at, AuditEvent.id], descending=True)
    events, next_cursor = await query.fetch_page(db_session, cursor=event_filter.cursor)
    return AuditEventPage(items=events, next_cursor=next_cursor)
