from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, Numeric, Text, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from heshu.core.database import Base, Entity

# Changes when a dump is restored: another server has another system identifier, and a new table has a new OID.
CURRENT_DATABASE_ID = literal_column(
    "(pg_control_system()).system_identifier || '/' || 'sms_logs'::regclass::oid", Text
)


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
        Index("ix_sms_logs_unaccepted", "claimed_at", postgresql_where="sent_at IS NULL"),
        Index(None, "phone", "sent_at"),
        # Monthly totals are read from this index alone.
        Index(None, "sent_at", postgresql_include=["segments", "unit_price"]),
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
    # The gateway's own code for a failure, such as `UNDELIV`.
    failure_code: Mapped[str | None]
    provider_id: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # The database in which the message was queued. No other sends it, because that one may already have.
    database_id: Mapped[str] = mapped_column(server_default=CURRENT_DATABASE_ID)
    # Set, and committed, before the gateway is called.
    claimed_at: Mapped[datetime | None]
    # The latest attempt that found the gateway unavailable.
    deferred_at: Mapped[datetime | None]
    # Set when the gateway accepts the message, which is when it is billed.
    sent_at: Mapped[datetime | None]


class PendingSmsReport(Base):
    """A delivery report that is not yet applied. It can arrive before the worker has stored its `provider_id`."""

    __tablename__ = "pending_sms_reports"

    provider_id: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[SmsStatus]
    failure_reason: Mapped[SmsFailureReason | None]
    failure_code: Mapped[str | None]
    received_at: Mapped[datetime]


class CmppPart(Base):
    """One CMPP SUBMIT of a message. Its response or its report creates the row, whichever is stored first."""

    __tablename__ = "cmpp_parts"

    message_id: Mapped[str] = mapped_column(primary_key=True)
    # The `message_id` of the message's first part.
    provider_id: Mapped[str | None] = mapped_column(index=True)
    report_state: Mapped[str | None]
    created_at: Mapped[datetime]


class WorkerHeartbeat(Base):
    """The time at which the worker that holds `lock_name` last confirmed it."""

    __tablename__ = "worker_heartbeats"

    lock_name: Mapped[str] = mapped_column(primary_key=True)
    recorded_at: Mapped[datetime]
