"""The vehicle figures of the Home screen."""

from datetime import datetime

from sqlalchemy import DateTime, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_day_range, get_local_date
from heshu.core.database import NOW_PARAMETER, fetch_dicts
from heshu.core.schemas import ApiModel
from heshu.directory.models import Person
from heshu.vehicles.models import ASSIGNED_STATES, Driver, Vehicle, VehicleRequest
from heshu.vehicles.permissions import is_manager
from heshu.vehicles.queries import IS_APPROVED, IS_PENDING, build_awaiting_review_condition, build_overlap_condition


class FleetSummary(ApiModel):
    pending_review_count: int
    today_request_count: int
    vehicle_count: int


class VehiclesSummary(ApiModel):
    # The caller's own requests: how many await review, and the start of the next approved one.
    pending_count: int
    next_start_at: datetime | None
    is_driver: bool
    # The approved requests that the caller is to drive.
    assigned_count: int
    # Null unless the caller is an affairsManager.
    fleet: FleetSummary | None = None


_IS_OWN = VehicleRequest.requester_id == bindparam("person_id")
_IS_AWAITING_REVIEW = build_awaiting_review_condition(NOW_PARAMETER)
_IS_RESERVED = IS_APPROVED & (VehicleRequest.end_at > NOW_PARAMETER)
_IS_ASSIGNED_TODAY = VehicleRequest.state.in_(ASSIGNED_STATES) & build_overlap_condition(
    bindparam("day_start", type_=DateTime(timezone=True)), bindparam("day_end")
)
_OWN_DRIVER_ID = select(Driver.id).where(Driver.person_id == bindparam("person_id"))

_STAFF_SUMMARY = select(
    func.count().filter(_IS_OWN, _IS_AWAITING_REVIEW).label("pending_count"),
    func.min(VehicleRequest.start_at).filter(_IS_OWN, _IS_RESERVED).label("next_start_at"),
    _OWN_DRIVER_ID.where(Driver.active).exists().label("is_driver"),
    func.count().filter(VehicleRequest.driver_id.in_(_OWN_DRIVER_ID)).label("assigned_count"),
).where(IS_PENDING | IS_APPROVED)
_MANAGER_SUMMARY = _STAFF_SUMMARY.add_columns(
    func.count().filter(_IS_AWAITING_REVIEW).label("pending_review_count"),
    select(func.count(VehicleRequest.id)).where(_IS_ASSIGNED_TODAY).correlate(None).label("today_request_count"),
    select(func.count()).where(Vehicle.active).label("vehicle_count"),
)


async def get_vehicles_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> VehiclesSummary:
    day_start, day_end = get_day_range(get_local_date(now))
    parameters = {"person_id": person.id, "now": now, "day_start": day_start, "day_end": day_end}
    [row] = await fetch_dicts(db_session, _MANAGER_SUMMARY if is_manager(person) else _STAFF_SUMMARY, parameters)
    summary = VehiclesSummary.model_validate(row)
    if is_manager(person):
        summary.fleet = FleetSummary.model_validate(row)
    return summary
