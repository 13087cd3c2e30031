from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from heshu.core.database import Base, Entity
from heshu.directory.models import Person


class SignInState(Base):
    """The current codes and the failure count of one number. Its row lock serializes sign-in attempts."""

    __tablename__ = "sign_in_states"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    code_expires_at: Mapped[datetime | None]
    # Separate from the SMS code, which the worker replaces on each attempt during a gateway outage.
    console_code_hash: Mapped[str | None]
    console_code_expires_at: Mapped[datetime | None]
    code_requested_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class UnlistedPhoneRequest(Base):
    """The latest code request from one client address for one number that is not in the directory."""

    __tablename__ = "unlisted_phone_requests"

    client_address: Mapped[str] = mapped_column(primary_key=True)
    phone_hash: Mapped[str] = mapped_column(primary_key=True)
    requested_at: Mapped[datetime]


class AuthSession(Entity):
    """A signed-in device. Revocation deletes the row."""

    __tablename__ = "auth_sessions"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    device_name: Mapped[str]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]

    person: Mapped[Person] = relationship(lazy="raise")
