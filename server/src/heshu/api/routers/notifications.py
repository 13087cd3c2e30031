from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from heshu.api.dependencies import CurrentPerson, DbSession, Now
from heshu.core.pagination import Cursor
from heshu.notifications import inbox
from heshu.notifications.schemas import (
    NotificationAcknowledgement,
    NotificationPage,
    NotificationResponse,
    UnreadNotification,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    db_session: DbSession, actor: CurrentPerson, cursor: Cursor | None = None
) -> NotificationPage:
    return await inbox.list_notifications(db_session, person=actor, cursor=cursor)


@router.get("/notifications/unread")
async def list_unread_notifications(db_session: DbSession, actor: CurrentPerson) -> list[UnreadNotification]:
    """Return the 100 newest unread notifications, newest first."""
    notifications = await inbox.list_unread_notifications(db_session, person=actor)
    return [UnreadNotification.model_validate(notification) for notification in notifications]


@router.post("/notifications/acknowledge", status_code=HTTPStatus.NO_CONTENT)
async def acknowledge_notifications(
    body: NotificationAcknowledgement, db_session: DbSession, actor: CurrentPerson, now: Now
) -> None:
    """Record that a phone has shown these notifications, so that no SMS follows them."""
    await inbox.acknowledge_notifications(db_session, person=actor, notification_ids=body.notification_ids, now=now)


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(db_session: DbSession, actor: CurrentPerson, now: Now) -> None:
    await inbox.mark_all_notifications_read(db_session, person=actor, now=now)


@router.post("/notifications/{notification_id}/read")
async def mark_notification_read(
    notification_id: UUID, db_session: DbSession, actor: CurrentPerson, now: Now
) -> NotificationResponse:
    notification = await inbox.mark_notification_read(
        db_session, person=actor, notification_id=notification_id, now=now
    )
    return NotificationResponse.model_validate(notification)
