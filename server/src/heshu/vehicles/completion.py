"""Completing a request with its odometer readings, and correcting them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.errors import ConflictError
from heshu.directory.models import Person
from heshu.notifications.recording import resolve_notifications
from heshu.vehicles.errors import VehicleErrorCode
from heshu.vehicles.locking import lock_fleet
from heshu.vehicles.models import Vehicle, VehicleRequest, VehicleRequestState
from heshu.vehicles.permissions import check_action
from heshu.vehicles.queries import lock_request
from heshu.vehicles.schemas import OdometerReadings, VehicleRequestAction


async def complete_request(
    db_session: AsyncSession, *, request_id: UUID, readings: OdometerReadings, actor: Person, now: datetime
) -> VehicleRequest:
    """Record the odometer readings, which ends the reservation of the vehicle and the driver."""
    await lock_fleet(db_session)
    request = await lock_request(db_session, request_id=request_id, actor=actor)
    if request.state is VehicleRequestState.COMPLETED and OdometerReadings.model_validate(request) == readings:
        return request
    check_action(request, VehicleRequestAction.COMPLETE, actor=actor, now=now)
    # Not part of `allowed_actions`: a driver without a connection acts on a response cached before `start_at`.
    if now < request.start_at:
        raise ConflictError(
            VehicleErrorCode.VEHICLE_REQUEST_NOT_STARTED, f"start_at={request.start_at} is in the future"
        )

    request.state = VehicleRequestState.COMPLETED
    request.completed_at = now
    await _store_readings(db_session, request=request, readings=readings)
    await resolve_notifications(db_session, subject_id=request.id, now=now)
    return request


async def correct_readings(
    db_session: AsyncSession, *, request_id: UUID, readings: OdometerReadings, actor: Person, now: datetime
) -> VehicleRequest:
    """Replace the readings of a completed request. This changes the usage register, so it is audited."""
    await lock_fleet(db_session)
    request = await lock_request(db_session, request_id=request_id, actor=actor)
    check_action(request, VehicleRequestAction.CORRECT_READINGS, actor=actor, now=now)
    previous_readings = OdometerReadings.model_validate(request)
    if readings == previous_readings:
        return request

    await _store_readings(db_session, request=request, readings=readings)
    record_audit_event(
        db_session,
        action=AuditAction.ODOMETER_READINGS_CORRECTED,
        actor=actor,
        now=now,
        subject_id=request.id,
        subject_name=request.destination,
        before=previous_readings.model_dump(),
        after=readings.model_dump(),
    )
    return request


async def _store_readings(db_session: AsyncSession, *, request: VehicleRequest, readings: OdometerReadings) -> None:
    request.start_odometer_km = readings.start_odometer_km
    request.end_odometer_km = readings.end_odometer_km
    # `request` is not always the vehicle's latest, because readings can be entered late.
    latest_reading_km = await db_session.scalar(
        select(VehicleRequest.end_odometer_km)
        .where(VehicleRequest.vehicle_id == request.vehicle_id, VehicleRequest.state == VehicleRequestState.COMPLETED)
        .order_by(VehicleRequest.start_at.desc())
        .limit(1)
    )
    await db_session.execute(
        update(Vehicle).where(Vehicle.id == request.vehicle_id).values(odometer_km=latest_reading_km)
    )
