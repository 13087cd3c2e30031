"""The functions through which features write notifications."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.notifications.models import Notification, NotificationKind


def create_notification(
    db_session: AsyncSession,
    *,
    person_id: UUID,
    kind: NotificationKind,
    subject_id: UUID,
    subject_title: str,
    now: datetime,
    is_urgent: bool = False,
) -> None:
    """Add a notification to the caller's transaction. `is_urgent` marks an urgent document or a driver's trip."""
    db_session.add(
        Notification(
            person_id=person_id,
            kind=kind,
            subject_id=subject_id,
            subject_title=subject_title,
            is_urgent=is_urgent,
            created_at=now,
        )
    )


async def resolve_notifications(
    db_session: AsyncSession, *, subject_id: UUID, now: datetime, person_ids: Collection[UUID] | None = None
) -> None:
    """Mark the notifications about `subject_id` as read, because their task is done or no longer exists.

    Without `person_ids` this applies to every recipient. Call it before creating the next notification.
    """
    statement = update(Notification).where(Notification.subject_id == subject_id, Notification.read_at.is_(None))
    if person_ids is not None:
        statement = statement.where(Notification.person_id.in_(person_ids))
    await db_session.execute(statement.values(read_at=now))


async def delete_notifications(db_session: AsyncSession, *, subject_id: UUID) -> None:
    """Delete the notifications about `subject_id`, because their recipients may no longer see its title."""
    await db_session.execute(delete(Notification).where(Notification.subject_id == subject_id))
