from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, computed_field, model_validator

from heshu.core.pagination import Page
from heshu.core.schemas import ApiModel, InputInstant
from heshu.directory.schemas import PersonSummary
from heshu.vehicles.models import MAX_REQUEST_DURATION, VehicleRequestState

Plate = Annotated[str, Field(min_length=1, max_length=20)]
PassengerCount = Annotated[int, Field(ge=1, le=60)]
DriverNote = Annotated[str, Field(max_length=40)]
OdometerReading = Annotated[int, Field(ge=0, le=9_999_999)]


class VehicleCreate(ApiModel):
    plate: Plate
    seats: PassengerCount


class VehicleUpdate(ApiModel):
    plate: Plate | None = None
    seats: PassengerCount | None = None
    active: bool | None = None


class VehicleResponse(ApiModel):
    id: UUID
    plate: str
    seats: int
    odometer_km: int | None
    active: bool


class DriverCreate(ApiModel):
    person_id: UUID
    note: DriverNote = ""


class DriverUpdate(ApiModel):
    note: DriverNote | None = None
    active: bool | None = None


class FleetContact(ApiModel):
    name: str
    phone: str | None


class DriverResponse(ApiModel):
    id: UUID
    person_id: UUID
    person: FleetContact
    note: str
    active: bool


class Reservation(ApiModel):
    """The period for which an approved request occupies its vehicle and driver. `id` is the request's."""

    id: UUID
    vehicle_id: UUID
    driver_id: UUID
    start_at: datetime
    end_at: datetime
    destination: str
    passengers: int


class FleetResponse(ApiModel):
    """All vehicles and drivers, retired ones last, and the reservations that have not ended."""

    vehicles: list[VehicleResponse]
    drivers: list[DriverResponse]
    reservations: list[Reservation]


class VehicleRequestCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    start_at: InputInstant
    end_at: InputInstant
    pickup_location: Annotated[str, Field(max_length=60)] = ""
    destination: Annotated[str, Field(min_length=1, max_length=60)]
    passengers: PassengerCount
    purpose: Annotated[str, Field(min_length=1, max_length=200)]

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if not self.start_at < self.end_at <= self.start_at + MAX_REQUEST_DURATION:
            raise ValueError(f"endAt must be after startAt, by at most {MAX_REQUEST_DURATION.days} days")
        return self


class VehicleAssignment(ApiModel):
    vehicle_id: UUID
    driver_id: UUID


class VehicleRequestRejection(ApiModel):
    reason: Annotated[str, Field(min_length=1, max_length=200)]


class OdometerReadings(ApiModel):
    start_odometer_km: OdometerReading
    end_odometer_km: OdometerReading

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.end_odometer_km < self.start_odometer_km:
            raise ValueError(f"endOdometerKm={self.end_odometer_km} is below startOdometerKm={self.start_odometer_km}")
        return self


class VehicleRequestScope(StrEnum):
    """The caller's relation to the listed requests."""

    REQUESTER = auto()
    DRIVER = auto()
    MANAGER = auto()


class VehicleRequestTab(StrEnum):
    """`open` is `pending` and `approved`. `closed` is the rest, including pending requests that have ended."""

    PENDING = auto()
    APPROVED = auto()
    OPEN = auto()
    CLOSED = auto()


class VehicleRequestAction(StrEnum):
    APPROVE = auto()
    REJECT = auto()
    REASSIGN = auto()
    CANCEL = auto()
    COMPLETE = auto()
    CORRECT_READINGS = "correctReadings"


class VehicleRequestResponse(ApiModel):
    id: UUID
    requester_id: UUID
    requester: PersonSummary
    start_at: datetime
    end_at: datetime
    pickup_location: str
    destination: str
    passengers: int
    purpose: str
    state: VehicleRequestState
    created_at: datetime
    vehicle_id: UUID | None
    vehicle: VehicleResponse | None
    driver_id: UUID | None
    driver: DriverResponse | None
    reviewer: FleetContact | None
    reason: str | None
    requeued_at: datetime | None
    completed_at: datetime | None
    start_odometer_km: int | None
    end_odometer_km: int | None
    allowed_actions: list[VehicleRequestAction] = Field(default_factory=list)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def distance_km(self) -> int | None:
        if self.start_odometer_km is None or self.end_odometer_km is None:
            return None
        return self.end_odometer_km - self.start_odometer_km


class VehicleRequestPage(Page[VehicleRequestResponse]):
    pass


class VehicleOption(ApiModel):
    vehicle: VehicleResponse
    has_enough_seats: bool
    conflict: Reservation | None


class DriverOption(ApiModel):
    driver: DriverResponse
    conflict: Reservation | None


class AssignmentOptions(ApiModel):
    """Every vehicle and driver, with what prevents its assignment to one request."""

    vehicles: list[VehicleOption]
    drivers: list[DriverOption]


class VehicleSchedule(ApiModel):
    vehicle: VehicleResponse
    requests: list[VehicleRequestResponse]


class VehicleUsageTotal(ApiModel):
    vehicle: VehicleResponse
    request_count: int
    distance_km: int
    uncompleted_count: int


class VehicleUsage(ApiModel):
    request_count: int
    distance_km: int
    uncompleted_count: int
    vehicles: list[VehicleUsageTotal]
