from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from heshu.core.database import Entity
from heshu.sms.models import CURRENT_DATABASE_ID


class NotificationKind(StrEnum):
    # The subject is a Document.
    DOCUMENT_TO_SIGN = auto()
    DOCUMENT_TO_READ = auto()
    DOCUMENT_TO_REASSIGN = auto()
    DOCUMENT_REMINDER = auto()
    DOCUMENT_RETURNED = auto()
    DOCUMENT_COMPLETED = auto()
    # The subject is a Meeting.
    MEETING_SENT = auto()
    MEETING_CHANGED = auto()
    MEETING_CANCELLED = auto()
    # The subject is a VehicleRequest.
    VEHICLE_REQUESTED = auto()
    VEHICLE_APPROVED = auto()
    VEHICLE_REJECTED = auto()
    VEHICLE_CHANGED = auto()
    VEHICLE_CANCELLED = auto()
    DRIVER_ASSIGNED = auto()
    DRIVER_UNASSIGNED = auto()
    # The subject is a deleted Menu.
    MEAL_CANCELLED = auto()


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "person_id", "created_at", "id"),
        Index(None, "subject_id", "person_id"),
        Index("ix_notifications_unread", "person_id", "created_at", postgresql_where="read_at IS NULL"),
        Index(
            "ix_notifications_awaiting_fallback",
            "created_at",
            postgresql_where="fetched_at IS NULL AND read_at IS NULL AND fallback_checked_at IS NULL",
        ),
    )

    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"))
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID]
    subject_title: Mapped[str]
    is_urgent: Mapped[bool]
    created_at: Mapped[datetime]
    # Set when a phone acknowledges that it has shown the notification.
    fetched_at: Mapped[datetime | None]
    # Set when the person opens the notification, or when its task ends.
    read_at: Mapped[datetime | None]
    # Set when the worker has decided whether an SMS follows, so that it decides once.
    fallback_checked_at: Mapped[datetime | None]
    # The database in which the notification was created. No other sends its SMS, because that one may already have.
    database_id: Mapped[str] = mapped_column(server_default=CURRENT_DATABASE_ID)
