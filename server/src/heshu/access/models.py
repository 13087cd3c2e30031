from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from heshu.core.database import Base, Entity
from heshu.directory.models import Person


class AccessResult(StrEnum):
    ALLOWED = auto()
    DENIED = auto()


class DenialReason(StrEnum):
    MALFORMED_TOKEN = auto()
    INVALID_SIGNATURE = auto()
    EXPIRED = auto()
    PERSON_INACTIVE = auto()
    DEVICE_SIGNED_OUT = auto()
    NO_GRANT = auto()


class Door(Entity):
    __tablename__ = "doors"

    name: Mapped[str] = mapped_column(unique=True)
    reader_key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # Null until a reader has sent a heartbeat with the current key.
    last_heartbeat_at: Mapped[datetime | None]


class AccessGrant(Base):
    __tablename__ = "access_grants"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"), primary_key=True)
    door_id: Mapped[UUID] = mapped_column(ForeignKey("doors.id"), primary_key=True, index=True)
    active: Mapped[bool]
    # Lets a later handover pass on the doors that a deactivated person held.
    is_revoked_by_deactivation: Mapped[bool] = mapped_column(default=False)


class AccessEvent(Entity):
    __tablename__ = "access_events"
    __table_args__ = (
        CheckConstraint("(result = 'allowed') = (reason IS NULL)", name="denial_has_reason"),
        Index(None, "at", "id"),
        Index(None, "door_id", "at", "id"),
        Index(None, "person_id", "at", "id"),
        Index(None, "result", "at", "id"),
    )

    # Null unless the token's MAC is valid, because anyone can write a person's id into a token.
    person_id: Mapped[UUID | None] = mapped_column(ForeignKey("people.id"))
    door_id: Mapped[UUID] = mapped_column(ForeignKey("doors.id"))
    at: Mapped[datetime]
    result: Mapped[AccessResult]
    reason: Mapped[DenialReason | None]
    # These two identify the repeated scans of a code that is held in front of the reader.
    token_hash: Mapped[str] = mapped_column(index=True)
    last_scanned_at: Mapped[datetime]

    person: Mapped[Person | None] = relationship(lazy="raise")
    door: Mapped[Door] = relationship(lazy="raise")
