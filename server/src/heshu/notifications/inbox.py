"""A person's own notifications."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from heshu.core.database import get_entity, get_schema_columns
from heshu.core.errors import NotFoundError
from heshu.core.pagination import PagedQuery
from heshu.directory.models import Person
from heshu.notifications.models import Notification
from heshu.notifications.schemas import MAX_UNREAD_COUNT, NotificationPage, NotificationResponse

_LIST_QUERY = PagedQuery(
    select(*get_schema_columns(Notification, NotificationResponse)).filter_by(person_id=bindparam("person_id")),
    sort_columns=[Notification.created_at, Notification.id],
    descending=True,
)


async def list_notifications(db_session: AsyncSession, *, person: Person, cursor: str | None) -> NotificationPage:
    items, next_cursor = await _LIST_QUERY.fetch_page(db_session, cursor=cursor, parameters={"person_id": person.id})
    return NotificationPage(items=items, next_cursor=next_cursor)


async def list_unread_notifications(db_session: AsyncSession, *, person: Person) -> Sequence[Notification]:
    notifications = await db_session.scalars(
        select(Notification)
        .where(Notification.person_id == person.id, Notification.read_at.is_(None))
        .order_by(Notification.created_at.desc())
        .limit(MAX_UNREAD_COUNT)
    )
    return notifications.all()


async def acknowledge_notifications(
    db_session: AsyncSession, *, person: Person, notification_ids: Collection[UUID], now: datetime
) -> None:
    condition = (Notification.person_id == person.id) & Notification.id.in_(notification_ids)
    await _set_timestamp(db_session, Notification.fetched_at, condition, now)


async def mark_notification_read(
    db_session: AsyncSession, *, person: Person, notification_id: UUID, now: datetime
) -> Notification:
    notification = await get_entity(db_session, Notification, notification_id)
    if notification.person_id != person.id:
        raise NotFoundError(f"Notification id={notification_id} does not exist")
    notification.read_at = notification.read_at or now
    return notification


async def mark_all_notifications_read(db_session: AsyncSession, *, person: Person, now: datetime) -> None:
    await _set_timestamp(db_session, Notification.read_at, Notification.person_id == person.id, now)


async def _set_timestamp(
    db_session: AsyncSession,
    column: InstrumentedAttribute[datetime | None],
    condition: ColumnElement[bool],
    now: datetime,
) -> None:
    """Set `column` to `now` in the rows that match `condition` and do not have it yet."""
    await db_session.execute(update(Notification).where(condition, column.is_(None)).values({column: now}))
