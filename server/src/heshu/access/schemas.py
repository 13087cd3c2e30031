from datetime import datetime
from uuid import UUID

from pydantic import Field

from heshu.access.models import AccessResult, DenialReason
from heshu.core.pagination import Cursor, Page
from heshu.core.schemas import ApiModel, InputDate


class DoorFields(ApiModel):
    name: str = Field(min_length=1, max_length=30)


class DoorResponse(ApiModel):
    id: UUID
    name: str


class DoorWithReaderKey(DoorResponse):
    reader_key: str = Field(description="Returned only here. The server stores its hash.")


class DoorOverview(DoorResponse):
    grant_count: int
    last_heartbeat_at: datetime | None


class AccessGrantUpdate(ApiModel):
    active: bool


class AccessGrantBatchUpdate(AccessGrantUpdate):
    person_ids: list[UUID] = Field(min_length=1, max_length=20_000)


class AccessGrantBatchResponse(ApiModel):
    changed_count: int


class AccessGrantResponse(ApiModel):
    person_id: UUID
    door_id: UUID
    active: bool


class TransferableGrant(ApiModel):
    """A door, by its id and name."""

    id: UUID
    title: str


class PassDoor(DoorResponse):
    last_entry_at: datetime | None = Field(description="The caller's latest entry of the past 7 days.")


class AccessPassResponse(ApiModel):
    key_id: str
    signing_key: str
    server_time: datetime
    doors: list[PassDoor]


class ScanRequest(ApiModel):
    # The capacity of the largest QR code.
    token: str = Field(max_length=7089)


class ScanResponse(ApiModel):
    result: AccessResult
    reason: DenialReason | None


class AccessEventResponse(ScanResponse):
    id: UUID
    person_id: UUID | None
    person_name: str | None
    door_id: UUID
    door_name: str
    at: datetime


class AccessEventPage(Page[AccessEventResponse]):
    pass


class AccessEventFilter(ApiModel):
    """Both dates are inclusive."""

    door_id: UUID | None = None
    person_id: UUID | None = None
    result: AccessResult | None = None
    start_date: InputDate | None = None
    end_date: InputDate | None = None


class AccessEventPageQuery(AccessEventFilter):
    cursor: Cursor | None = None


class AccessEventCounts(ApiModel):
    allowed_count: int
    denied_count: int
