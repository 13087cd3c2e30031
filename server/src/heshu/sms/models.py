from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from heshu.core.database import Entity


class SmsKind(StrEnum):
    SIGN_IN_CODE = auto()
    MEETING_NOTICE = auto()
    MEETING_CHANGE = auto()
    MEETING_CANCELLATION = auto()
    TASK_REMINDER = auto()
    PHONE_CHANGE = auto()
    TEST = auto()


class SmsStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    DELIVERED = auto()
    FAILED = auto()


class SmsFailureReason(StrEnum):
    REJECTED = auto()
    UNDELIVERED = auto()
    EXPIRED = auto()
    OUTCOME_UNKNOWN = auto()


class SmsLog(Entity):
    """One message to one number. The queued rows are the outbox.

    The ids of other features have no foreign keys, because `sms` does not depend on those features.
    """

    __tablename__ = "sms_logs"
    __table_args__ = (
        Index("ix_sms_logs_queued", "created_at", postgresql_where="status = 'queued'"),
        Index(None, "phone", "sent_at"),
    )

    kind: Mapped[SmsKind]
    phone: Mapped[str]
    # Null for a sign-in code, which is generated at sending time and never stored.
    text: Mapped[str | None]
    person_id: Mapped[UUID | None]
    meeting_id: Mapped[UUID | None] = mapped_column(index=True)
    invitation_id: Mapped[UUID | None] = mapped_column(index=True)
    segments: Mapped[int]
    unit_price: Mapped[Decimal] = mapped_column(Numeric(6, 4))
    status: Mapped[SmsStatus]
    failure_reason: Mapped[SmsFailureReason | None]
    provider_id: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # Set, and committed, before the gateway is called.
    claimed_at: Mapped[datetime | None]
    # Set when the gateway accepts the message, which is when it is billed.
    sent_at: Mapped[datetime | None] = mapped_column(index=True)
