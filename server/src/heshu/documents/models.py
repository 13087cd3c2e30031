from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    Text,
    text,
)
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Composite, Mapped, composite, mapped_column, relationship

from heshu.core.database import Base, Entity
from heshu.directory.models import Person


class DocumentState(StrEnum):
    DRAFT = auto()
    ROUTING = auto()
    COMPLETED = auto()
    RETURNED = auto()
    WITHDRAWN = auto()


class Urgency(StrEnum):
    NORMAL = auto()
    URGENT = auto()


class FileType(StrEnum):
    PDF = auto()
    IMAGE = auto()


class StepAction(StrEnum):
    READ = auto()
    SIGN = auto()


class StepState(StrEnum):
    WAITING = auto()
    PENDING = auto()
    READ = auto()
    APPROVED = auto()
    RETURNED = auto()
    SKIPPED = auto()


OPEN_STEP_STATES = (StepState.WAITING, StepState.PENDING)


class StepOrigin(StrEnum):
    SUBMISSION = auto()
    FORWARD = auto()
    TRANSFER = auto()
    ADDITION = auto()
    REASSIGNMENT = auto()
    HANDOVER = auto()


class SkipReason(StrEnum):
    DEACTIVATION = auto()
    TRANSFER = auto()
    HANDOVER = auto()
    # A deactivated reader was not replaced.
    DISMISSAL = auto()
    # A forwarded reader became a signer.
    SUPERSEDED = auto()
    # The document was returned, withdrawn or purged.
    CANCELLATION = auto()


@dataclass
class PersonSnapshot:
    """A copy of a person's details that later changes to the directory do not affect."""

    name: str
    title: str
    department_name: str


def create_snapshot(person: Person) -> PersonSnapshot:
    return PersonSnapshot(person.name, person.title, person.department_name)


def _map_snapshot_columns(prefix: str) -> Composite[Any]:
    return composite(
        mapped_column(f"{prefix}_name", Text, nullable=True),
        mapped_column(f"{prefix}_title", Text, nullable=True),
        mapped_column(f"{prefix}_department_name", Text, nullable=True),
    )


class DocumentFile(Entity):
    """An immutable upload. A resubmission that keeps the file shares this row with the earlier document."""

    __tablename__ = "document_files"

    name: Mapped[str]
    media_type: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    purged_at: Mapped[datetime | None]


class RouteStep(Entity):
    """One person's task. It never changes person: passing it on skips it and inserts a replacement."""

    __tablename__ = "route_steps"
    __table_args__ = (
        Index(None, "document_id", "order"),
        Index(None, "person_id", "state"),
        Index(None, "document_id", "person_id", unique=True, postgresql_where=text("state IN ('waiting', 'pending')")),
    )

    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"))
    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"))
    order: Mapped[int]
    action: Mapped[StepAction]
    state: Mapped[StepState]
    # False for a forwarded reader, whom completion does not wait for.
    is_required: Mapped[bool]
    # Set when the step becomes pending, and cleared by a withdrawal.
    grants_access: Mapped[bool] = mapped_column(default=False)
    origin: Mapped[StepOrigin]
    added_by_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"))
    added_by_name: Mapped[str]
    skip_reason: Mapped[SkipReason | None]
    needs_reassignment: Mapped[bool] = mapped_column(default=False)
    comment: Mapped[str | None]
    acted_at: Mapped[datetime | None]
    # Differs from `person_id` when a delegate acted.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("people.id"))
    # Both snapshots are taken at `acted_at`.
    actor: Mapped[PersonSnapshot | None] = _map_snapshot_columns("actor")
    person_snapshot: Mapped[PersonSnapshot | None] = _map_snapshot_columns("person")

    person: Mapped[Person] = relationship(foreign_keys=[person_id], lazy="raise")

    @property
    def assignee(self) -> PersonSnapshot:
        return self.person_snapshot or create_snapshot(self.person)

    @property
    def is_unresolved(self) -> bool:
        return self.needs_reassignment or self.state in OPEN_STEP_STATES


class Document(Entity):
    __tablename__ = "documents"
    __table_args__ = (
        CheckConstraint("file_id IS NOT NULL OR state = 'draft'", name="sent_requires_file"),
        Index(None, "sender_id", "created_at", "id", postgresql_include=["search_text"]),
        Index(None, "sender_id", postgresql_where=text("needs_reassignment")),
    )

    title: Mapped[str]
    reference_number: Mapped[str]
    urgency: Mapped[Urgency]
    due_at: Mapped[datetime | None]
    mode: Mapped[StepAction]
    state: Mapped[DocumentState]
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("document_files.id"), index=True)
    previous_document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"), unique=True)
    # A handover changes the sender. The author is the original sender, as they were at `created_at`.
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"))
    author_name: Mapped[str]
    author_title: Mapped[str]
    author_department_name: Mapped[str]
    # The result of `build_search_text`.
    search_text: Mapped[str]
    # When the document was sent, or when the draft was last saved.
    created_at: Mapped[datetime]
    reminded_at: Mapped[datetime | None]
    # Derived from the steps by `advance_routing`, so that an inbox page loads no steps.
    step_count: Mapped[int] = mapped_column(default=0)
    completed_step_count: Mapped[int] = mapped_column(default=0)
    needs_reassignment: Mapped[bool] = mapped_column(default=False)

    file: Mapped[DocumentFile | None] = relationship(lazy="raise")
    sender: Mapped[Person] = relationship(foreign_keys=[sender_id], lazy="raise")
    steps: Mapped[list[RouteStep]] = relationship(
        order_by=RouteStep.order,
        collection_class=ordering_list("order", count_from=1),
        cascade="all, delete-orphan",
        lazy="raise",
    )

    @property
    def available_file(self) -> DocumentFile | None:
        return self.file if self.file and self.file.purged_at is None else None

    def is_sent_by(self, person_id: UUID) -> bool:
        return person_id in (self.sender_id, self.author_id)


class DoneEntry(Base):
    """A row of a person's Done tab: a document on which they acted, or on which their delegate acted for them."""

    __tablename__ = "done_entries"
    __table_args__ = (Index(None, "person_id", "acted_at", "document_id", postgresql_include=["search_text"]),)

    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"), primary_key=True)
    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"), primary_key=True)
    acted_at: Mapped[datetime]
    # A copy of the document's, which is constant once it is sent. A search then reads only the index.
    search_text: Mapped[str]


class Delegation(Base):
    """Lets the delegate decide the person's pending sign steps from `start_date` to `end_date`, inclusive."""

    __tablename__ = "delegations"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="date_order"),
        CheckConstraint("person_id <> delegate_id", name="distinct_people"),
    )

    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"), primary_key=True)
    delegate_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"), index=True)
    start_date: Mapped[date]
    end_date: Mapped[date]

    delegate: Mapped[Person] = relationship(foreign_keys=[delegate_id], lazy="raise")
