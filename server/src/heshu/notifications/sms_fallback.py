"""The SMS that follows a notification which reached no phone."""

from datetime import datetime, timedelta

from sqlalchemy import and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.agency.models import SmsFallbackScope
from heshu.agency.settings import get_agency_settings
from heshu.directory.models import Person
from heshu.notifications.models import Notification, NotificationKind
from heshu.sms.models import CURRENT_DATABASE_ID, SmsKind
from heshu.sms.outbox import SmsRecipient, enqueue_sms

FALLBACK_DELAY = timedelta(minutes=20)
FALLBACK_SMS_LIFETIME = timedelta(hours=12)
FALLBACK_SMS_BODY = "您有待办事项尚未查看，请尽快打开合署处理。"

# Meetings are absent because their notices are already sent by SMS.
TASK_KINDS = frozenset(
    {
        NotificationKind.DOCUMENT_TO_SIGN,
        NotificationKind.DOCUMENT_TO_READ,
        NotificationKind.DOCUMENT_TO_REASSIGN,
        NotificationKind.DOCUMENT_REMINDER,
        NotificationKind.DOCUMENT_RETURNED,
        NotificationKind.VEHICLE_REQUESTED,
        NotificationKind.DRIVER_ASSIGNED,
    }
)

_AWAITS_FALLBACK = and_(
    Notification.fetched_at.is_(None), Notification.read_at.is_(None), Notification.fallback_checked_at.is_(None)
)


async def enqueue_fallback_sms(db_session: AsyncSession, *, now: datetime) -> None:
    """Queue one SMS for each person with notifications that stayed unfetched and unread for `FALLBACK_DELAY`."""
    # The update claims the rows, so a concurrent worker gets none of them.
    due_notifications = await db_session.scalars(
        update(Notification)
        .where(
            _AWAITS_FALLBACK,
            Notification.created_at <= now - FALLBACK_DELAY,
            Notification.database_id == CURRENT_DATABASE_ID,
        )
        .values(fallback_checked_at=now)
        .returning(Notification)
    )
    scope = (await get_agency_settings(db_session)).sms_fallback_scope
    person_ids = {notification.person_id for notification in due_notifications if _is_in_scope(notification, scope)}
    if not person_ids:
        return
    people = await db_session.scalars(select(Person).where(Person.id.in_(person_ids), Person.active))
    await enqueue_sms(
        db_session,
        kind=SmsKind.TASK_REMINDER,
        body=FALLBACK_SMS_BODY,
        recipients=[SmsRecipient(person.phone, person_id=person.id) for person in people if person.phone],
        expires_at=now + FALLBACK_SMS_LIFETIME,
        now=now,
    )


async def cancel_fallback_sms(db_session: AsyncSession, *, now: datetime) -> None:
    """Prevent the SMS of every existing notification."""
    await db_session.execute(update(Notification).where(_AWAITS_FALLBACK).values(fallback_checked_at=now))


def _is_in_scope(notification: Notification, scope: SmsFallbackScope) -> bool:
    match scope:
        case SmsFallbackScope.OFF:
            return False
        case SmsFallbackScope.URGENT:
            return notification.is_urgent
        case SmsFallbackScope.ALL:
            return notification.is_urgent or notification.kind in TASK_KINDS
