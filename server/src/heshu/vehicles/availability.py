"""Which vehicles and drivers can be assigned to a request."""

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.errors import ConflictError
from heshu.vehicles.errors import VehicleErrorCode
from heshu.vehicles.models import Driver, Vehicle, VehicleRequest
from heshu.vehicles.queries import build_overlap_condition, list_reservations, select_drivers, select_vehicles
from heshu.vehicles.schemas import AssignmentOptions, DriverOption, Reservation, VehicleOption


async def get_assignment_options(db_session: AsyncSession, *, request: VehicleRequest) -> AssignmentOptions:
    conflicts = await _list_conflicts(db_session, request)
    conflicts_by_vehicle_id = {conflict.vehicle_id: conflict for conflict in conflicts}
    conflicts_by_driver_id = {conflict.driver_id: conflict for conflict in conflicts}
    return AssignmentOptions(
        vehicles=[
            VehicleOption(
                vehicle=vehicle,
                has_enough_seats=vehicle.seats >= request.passengers,
                conflict=conflicts_by_vehicle_id.get(vehicle.id),
            )
            for vehicle in await db_session.scalars(select_vehicles())
        ],
        drivers=[
            DriverOption(driver=driver, conflict=conflicts_by_driver_id.get(driver.id))
            for driver in await db_session.scalars(select_drivers())
        ],
    )


async def check_available(
    db_session: AsyncSession, *, request: VehicleRequest, vehicle: Vehicle, driver: Driver
) -> None:
    """Raise unless `vehicle` and `driver` can be assigned to `request`. The caller holds the fleet lock."""
    if not vehicle.active:
        raise ConflictError(VehicleErrorCode.VEHICLE_RETIRED, f"vehicle_id={vehicle.id} is retired")
    if not driver.active:
        raise ConflictError(VehicleErrorCode.DRIVER_RETIRED, f"driver_id={driver.id} is retired")
    check_seats(vehicle, passengers=request.passengers)
    conflicts = await _list_conflicts(db_session, request)
    if any(conflict.vehicle_id == vehicle.id for conflict in conflicts):
        raise ConflictError(VehicleErrorCode.VEHICLE_OVERLAP, f"vehicle_id={vehicle.id} has an overlapping request")
    if any(conflict.driver_id == driver.id for conflict in conflicts):
        raise ConflictError(VehicleErrorCode.DRIVER_OVERLAP, f"driver_id={driver.id} has an overlapping request")


def check_seats(vehicle: Vehicle, *, passengers: int) -> None:
    if passengers > vehicle.seats:
        raise ConflictError(
            VehicleErrorCode.INSUFFICIENT_SEATS,
            f"passengers={passengers} exceeds seats={vehicle.seats} of vehicle_id={vehicle.id}",
            {"passengers": passengers},
        )


async def _list_conflicts(db_session: AsyncSession, request: VehicleRequest) -> list[Reservation]:
    return await list_reservations(
        db_session, VehicleRequest.id != request.id, build_overlap_condition(request.start_at, request.end_at)
    )
