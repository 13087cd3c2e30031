from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from heshu.core.database import Entity
from heshu.directory.models import Person

MAX_REQUEST_DURATION = timedelta(days=30)


class VehicleRequestState(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    CANCELLED = auto()
    COMPLETED = auto()


OPEN_STATES = (VehicleRequestState.PENDING, VehicleRequestState.APPROVED)
ASSIGNED_STATES = (VehicleRequestState.APPROVED, VehicleRequestState.COMPLETED)


class Vehicle(Entity):
    __tablename__ = "vehicles"

    plate: Mapped[str]
    # `plate` in upper case and without separators.
    normalized_plate: Mapped[str] = mapped_column(unique=True)
    # Passenger seats, which exclude the driver's.
    seats: Mapped[int]
    # The end reading of the completed request that started last.
    odometer_km: Mapped[int | None]
    active: Mapped[bool] = mapped_column(default=True)


class Driver(Entity):
    __tablename__ = "drivers"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"), unique=True)
    note: Mapped[str] = mapped_column(default="")
    active: Mapped[bool] = mapped_column(default=True)

    person: Mapped[Person] = relationship(lazy="raise")


def _create_overlap_constraint(column_name: str) -> ExcludeConstraint:
    """Forbid approved requests that share `column_name` and overlap. The range is half-open."""
    return ExcludeConstraint(
        (column_name, "="),
        (text("tstzrange(start_at, end_at)"), "&&"),
        where="state = 'approved'",
        name=f"ex_vehicle_requests_{column_name}",
    )


class VehicleRequest(Entity):
    __tablename__ = "vehicle_requests"
    __table_args__ = (
        # An empty range overlaps nothing, so it would escape the exclusion constraints.
        CheckConstraint("end_at > start_at", name="positive_duration"),
        CheckConstraint(
            "state NOT IN ('approved', 'completed') OR (vehicle_id IS NOT NULL AND driver_id IS NOT NULL)",
            name="approval_requires_assignment",
        ),
        _create_overlap_constraint("vehicle_id"),
        _create_overlap_constraint("driver_id"),
        Index(None, "start_at", "id"),
        Index(None, "state", "start_at", "id"),
        Index(None, "requester_id", "start_at", "id"),
        Index(None, "requester_id", postgresql_where="state IN ('pending', 'approved')"),
        Index(None, "driver_id", "start_at", "id"),
    )

    requester_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    pickup_location: Mapped[str]
    destination: Mapped[str]
    passengers: Mapped[int]
    purpose: Mapped[str]
    state: Mapped[VehicleRequestState]
    created_at: Mapped[datetime]
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"))
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("drivers.id"))
    # The manager who last approved, reassigned or rejected the request.
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("people.id"))
    # The reason for a rejection.
    reason: Mapped[str | None]
    # Set when the deactivation of its driver returned the request to `pending`.
    requeued_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    start_odometer_km: Mapped[int | None]
    end_odometer_km: Mapped[int | None]

    requester: Mapped[Person] = relationship(foreign_keys=[requester_id], lazy="raise")
    reviewer: Mapped[Person | None] = relationship(foreign_keys=[reviewer_id], lazy="raise")
    vehicle: Mapped[Vehicle | None] = relationship(lazy="raise")
    driver: Mapped[Driver | None] = relationship(lazy="raise")

    @property
    def driver_person_id(self) -> UUID | None:
        """Requires `driver` to be loaded."""
        return self.driver.person_id if self.driver else None
