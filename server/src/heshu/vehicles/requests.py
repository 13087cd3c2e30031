"""Creating and cancelling a request. The app queues both, so each is idempotent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import acquire_transaction_lock
from heshu.core.errors import CommonErrorCode, ConflictError
from heshu.directory.models import Person
from heshu.directory.queries import lock_active_people
from heshu.notifications.models import NotificationKind
from heshu.vehicles.errors import VehicleErrorCode
from heshu.vehicles.models import VehicleRequest, VehicleRequestState
from heshu.vehicles.notifications import notify_driver, notify_managers, notify_requester, resolve_manager_notifications
from heshu.vehicles.permissions import check_action
from heshu.vehicles.queries import get_request, lock_request
from heshu.vehicles.schemas import VehicleRequestAction, VehicleRequestCreate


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
