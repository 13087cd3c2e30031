from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from heshu.core.database import Entity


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


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "person_id", "created_at", "id"), Index(None, "subject_id", "person_id"))

    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"))
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID]
    subject_title: Mapped[str]
    is_urgent: Mapped[bool]
    created_at: Mapped[datetime]
    fetched_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
