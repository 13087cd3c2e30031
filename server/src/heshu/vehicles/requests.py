"""Creating, cancelling and completing a request. The app queues these, so each is idempotent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import acquire_transaction_lock
from heshu.core.errors import CommonErrorCode, ConflictError
from heshu.directory.models import Person
from heshu.directory.queries import lock_active_people
from heshu.notifications.models import NotificationKind
from heshu.notifications.recording import resolve_notifications
from heshu.vehicles.errors import VehicleErrorCode
from heshu.vehicles.models import Vehicle, VehicleRequest, VehicleRequestState
from heshu.vehicles.notifications import notify_driver, notify_managers, notify_requester, resolve_manager_notifications
from heshu.vehicles.permissions import check_action
from heshu.vehicles.queries import get_request, lock_request
from heshu.vehicles.schemas import OdometerReadings, VehicleRequestAction, VehicleRequestCreate


async def create_request(
    db_session: AsyncSession, *, fields: VehicleRequestCreate, actor: Person, now: datetime
) -> VehicleRequest:
    """Add a pending request, or return the one that `actor` already created with `fields.id`."""
    await lock_active_people(db_session, [actor.id])
    await acquire_transaction_lock(db_session, f"vehicle_request:{fields.id}")
    existing_request = await db_session.get(VehicleRequest, fields.id)
    if existing_request is None:
        await _insert_request(db_session, fields=fields, actor=actor, now=now)
    elif existing_request.requester_id != actor.id:
        raise ConflictError(CommonErrorCode.ID_CONFLICT, f"id={fields.id} belongs to another person's request")
    return await get_request(db_session, request_id=fields.id, actor=actor)


async def cancel_request(db_session: AsyncSession, *, request_id: UUID, actor: Person, now: datetime) -> VehicleRequest:
    request = await lock_request(db_session, request_id=request_id, actor=actor)
    if request.state is not VehicleRequestState.CANCELLED:
        check_action(request, VehicleRequestAction.CANCEL, actor=actor, now=now)
        await record_cancellation(db_session, request=request, actor=actor, now=now)
    return request


async def record_cancellation(
    db_session: AsyncSession, *, request: VehicleRequest, actor: Person, now: datetime
) -> None:
    """Cancel a locked, open request. It keeps its driver, who can therefore still open it."""
    request.state = VehicleRequestState.CANCELLED
    await resolve_manager_notifications(db_session, request, now=now)
    await notify_requester(db_session, request, NotificationKind.VEHICLE_CANCELLED, actor=actor, now=now)
    await notify_driver(db_session, request, NotificationKind.DRIVER_UNASSIGNED, actor=actor, now=now)


async def complete_request(
    db_session: AsyncSession, *, request_id: UUID, readings: OdometerReadings, actor: Person, now: datetime
) -> VehicleRequest:
    """Record the odometer readings, which ends the reservation of the vehicle and the driver."""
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
    request.start_odometer_km = readings.start_odometer_km
    request.end_odometer_km = readings.end_odometer_km
    await db_session.execute(
        update(Vehicle).where(Vehicle.id == request.vehicle_id).values(odometer_km=readings.end_odometer_km)
    )
    await resolve_notifications(db_session, subject_id=request.id, now=now)
    return request


async def _insert_request(
    db_session: AsyncSession, *, fields: VehicleRequestCreate, actor: Person, now: datetime
) -> None:
    # `start_at` may have passed, because a queued request can arrive late.
    if fields.end_at <= now:
        raise ConflictError(VehicleErrorCode.VEHICLE_REQUEST_ENDED, f"end_at={fields.end_at} has passed")
    request = VehicleRequest(
        **fields.model_dump(by_alias=False), requester_id=actor.id, state=VehicleRequestState.PENDING, created_at=now
    )
    db_session.add(request)
    await notify_managers(db_session, request, actor=actor, now=now)
