"""Adding, editing and retiring vehicles and drivers."""

import unicodedata
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import get_entity
from heshu.core.errors import ConflictError
from heshu.directory.queries import lock_active_people
from heshu.vehicles.availability import check_seats
from heshu.vehicles.errors import VehicleErrorCode
from heshu.vehicles.locking import lock_fleet
from heshu.vehicles.models import Driver, Vehicle, VehicleRequest
from heshu.vehicles.queries import get_driver, list_reservations, select_drivers, select_vehicles
from heshu.vehicles.schemas import DriverCreate, DriverUpdate, FleetResponse, Reservation, VehicleCreate, VehicleUpdate


async def get_fleet(db_session: AsyncSession, *, now: datetime) -> FleetResponse:
    return FleetResponse(
        vehicles=list(await db_session.scalars(select_vehicles())),
        drivers=list(await db_session.scalars(select_drivers())),
        reservations=await list_reservations(db_session, VehicleRequest.end_at > now),
    )


async def create_vehicle(db_session: AsyncSession, *, fields: VehicleCreate) -> Vehicle:
    await lock_fleet(db_session)
    vehicle = Vehicle(seats=fields.seats)
    await _set_plate(db_session, vehicle=vehicle, plate=fields.plate)
    db_session.add(vehicle)
    await db_session.flush()
    return vehicle


async def update_vehicle(
    db_session: AsyncSession, *, vehicle_id: UUID, changes: VehicleUpdate, now: datetime
) -> Vehicle:
    """Apply `changes`, unless they conflict with a reservation that has not ended."""
    await lock_fleet(db_session)
    vehicle = await get_entity(db_session, Vehicle, vehicle_id)
    reservations = await list_reservations(
        db_session, VehicleRequest.vehicle_id == vehicle_id, VehicleRequest.end_at > now
    )
    if changes.plate is not None:
        await _set_plate(db_session, vehicle=vehicle, plate=changes.plate)
    if changes.seats is not None:
        vehicle.seats = changes.seats
        check_seats(vehicle, passengers=max((reservation.passengers for reservation in reservations), default=0))
    if changes.active is not None:
        _set_active(vehicle, active=changes.active, reservations=reservations)
    return vehicle


async def create_driver(db_session: AsyncSession, *, fields: DriverCreate) -> Driver:
    [person] = await lock_active_people(db_session, [fields.person_id])
    await lock_fleet(db_session)
    if await db_session.scalar(select(exists().where(Driver.person_id == person.id))):
        raise ConflictError(VehicleErrorCode.DUPLICATE_DRIVER, f"person_id={person.id} is already a driver")
    driver = Driver(person=person, note=fields.note)
    db_session.add(driver)
    await db_session.flush()
    return driver


async def update_driver(db_session: AsyncSession, *, driver_id: UUID, changes: DriverUpdate, now: datetime) -> Driver:
    """Apply `changes`. Retirement requires that no reservation remains, and reinstatement an active person."""
    driver = await get_driver(db_session, driver_id)
    if changes.active:
        await lock_active_people(db_session, [driver.person_id])
    await lock_fleet(db_session)
    if changes.note is not None:
        driver.note = changes.note
    if changes.active is not None:
        reservations = await list_reservations(
            db_session, VehicleRequest.driver_id == driver_id, VehicleRequest.end_at > now
        )
        _set_active(driver, active=changes.active, reservations=reservations)
    return driver


async def _set_plate(db_session: AsyncSession, *, vehicle: Vehicle, plate: str) -> None:
    normalized_plate = "".join(filter(str.isalnum, unicodedata.normalize("NFKC", plate).upper()))
    holder = await db_session.scalar(select(Vehicle).where(Vehicle.normalized_plate == normalized_plate))
    if holder is not None and holder is not vehicle:
        raise ConflictError(VehicleErrorCode.DUPLICATE_PLATE, f"plate={plate!r} is held by vehicle_id={holder.id}")
    vehicle.plate = plate
    vehicle.normalized_plate = normalized_plate


def _set_active(resource: Vehicle | Driver, *, active: bool, reservations: list[Reservation]) -> None:
    if reservations and not active:
        raise ConflictError(
            VehicleErrorCode.HAS_RESERVATIONS,
            f"id={resource.id} has {len(reservations)} approved requests that must be reassigned first",
            {"reservations": reservations},
        )
    resource.active = active
