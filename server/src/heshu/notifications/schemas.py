from datetime import datetime
from uuid import UUID

from pydantic import Field

from heshu.core.pagination import Page
from heshu.core.schemas import ApiModel
from heshu.notifications.models import NotificationKind

# The app shows a count above 99 as "99+".
MAX_UNREAD_COUNT = 100


class UnreadNotification(ApiModel):
    """What a phone needs for its lock screen, which shows no title or name."""

    id: UUID
    kind: NotificationKind
    subject_id: UUID
    is_urgent: bool
    fetched_at: datetime | None


class NotificationResponse(UnreadNotification):
    subject_title: str
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationResponse]):
    pass


class NotificationAcknowledgement(ApiModel):
    notification_ids: list[UUID] = Field(max_length=MAX_UNREAD_COUNT)
