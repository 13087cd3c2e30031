from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from heshu.core.database import Entity

# A notice states no end time. Lists and calendar events assume this duration.
ESTIMATED_DURATION = timedelta(hours=2)


class MeetingState(StrEnum):
    DRAFT = auto()
    SENT = auto()
    CANCELLED = auto()


class InvitationStatus(StrEnum):
    UNCONFIRMED = auto()
    CONFIRMED = auto()
    DECLINED = auto()


class ResponseChannel(StrEnum):
    APP = auto()
    SMS = auto()
    PHONE = auto()


class Meeting(Entity):
    __tablename__ = "meetings"
    __table_args__ = (Index(None, "start_at", "id"), Index(None, "created_by", "start_at", "id"))

    title: Mapped[str]
    start_at: Mapped[datetime]
    place: Mapped[str]
    content: Mapped[str]
    # Null while the body is generated from the title, time and place.
    custom_sms_body: Mapped[str | None]
    state: Mapped[MeetingState]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("people.id"))
    sent_at: Mapped[datetime | None]
    amended_at: Mapped[datetime | None]

    # These depend on the viewer. Only the queries of `MeetingListItem` load them.
    own_invitation: Mapped["Invitation | None"] = relationship(viewonly=True, lazy="raise")
    unconfirmed_count: Mapped[int | None] = query_expression()

    @property
    def estimated_end_at(self) -> datetime:
        return self.start_at + ESTIMATED_DURATION


class Invitation(Entity):
    """A person's invitation and current response. Its send count and SMS status are derived from `SmsLog`."""

    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("meeting_id", "person_id"),
        Index(None, "meeting_id", postgresql_where="status = 'unconfirmed' AND NOT is_released"),
    )

    meeting_id: Mapped[UUID] = mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"))
    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"), index=True)
    # Set when the person is deactivated before the meeting. The row is hidden, and kept for a reactivation or handover.
    is_released: Mapped[bool] = mapped_column(default=False)
    status: Mapped[InvitationStatus] = mapped_column(default=InvitationStatus.UNCONFIRMED)
    channel: Mapped[ResponseChannel | None]
    response_id: Mapped[UUID | None]
    responded_at: Mapped[datetime | None]
    decline_reason: Mapped[str] = mapped_column(default="")
    substitute: Mapped[str] = mapped_column(default="")
    # The administrator who recorded a response of the phone channel.
    recorded_by_name: Mapped[str | None]
    # The response was given without knowledge of the latest amendment.
    needs_reconfirmation: Mapped[bool] = mapped_column(default=False)
    # The SMS response may have been meant for another meeting.
    needs_call: Mapped[bool] = mapped_column(default=False)
    unanswered_call_at: Mapped[datetime | None]


class SmsReply(Entity):
    """Every inbound SMS, whether or not it matched an invitation."""

    __tablename__ = "sms_replies"

    message_id: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str]
    body: Mapped[str]
    is_recognized: Mapped[bool]
    invitation_id: Mapped[UUID | None] = mapped_column(ForeignKey("invitations.id", ondelete="SET NULL"), index=True)
    received_at: Mapped[datetime]


class InviteeGroup(Entity):
    __tablename__ = "invitee_groups"

    name: Mapped[str] = mapped_column(unique=True)
    person_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
