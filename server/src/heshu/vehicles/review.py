"""A manager's decisions on a request: approval, reassignment and rejection."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import get_entity
from heshu.directory.models import Person
from heshu.notifications.models import NotificationKind
from heshu.vehicles.availability import check_available
from heshu.vehicles.locking import lock_fleet
from heshu.vehicles.models import Vehicle, VehicleRequest, VehicleRequestState
from heshu.vehicles.notifications import notify_driver, notify_requester, resolve_manager_notifications
from heshu.vehicles.permissions import check_action
from heshu.vehicles.queries import get_driver, lock_request
from heshu.vehicles.schemas import VehicleAssignment, VehicleRequestAction

_REQUESTER_NOTIFICATION_KINDS = {
    VehicleRequestAction.APPROVE: NotificationKind.VEHICLE_APPROVED,
    VehicleRequestAction.REASSIGN: NotificationKind.VEHICLE_CHANGED,
}


async def assign_request(
    db_session: AsyncSession,
    *,
    request_id: UUID,
    action: Literal[VehicleRequestAction.APPROVE, VehicleRequestAction.REASSIGN],
    assignment: VehicleAssignment,
    actor: Person,
    now: datetime,
) -> VehicleRequest:
    """Approve a pending request, or reassign an approved one.

    The caller states `action`, so that a second manager's approval cannot overwrite the first one's assignment.
    """
    await lock_fleet(db_session)
    request = await lock_request(db_session, request_id=request_id, actor=actor)
    if request.state is VehicleRequestState.APPROVED and VehicleAssignment.model_validate(request) == assignment:
        return request
    check_action(request, action, actor=actor, now=now)
    vehicle = await get_entity(db_session, Vehicle, assignment.vehicle_id)
    driver = await get_driver(db_session, assignment.driver_id)
    await check_available(db_session, request=request, vehicle=vehicle, driver=driver)

    await resolve_manager_notifications(db_session, request, now=now)
    if request.driver is not driver:
        await notify_driver(db_session, request, NotificationKind.DRIVER_UNASSIGNED, actor=actor, now=now)
    request.state = VehicleRequestState.APPROVED
    request.vehicle = vehicle
    request.driver = driver
    request.reviewer = actor
    await notify_requester(db_session, request, _REQUESTER_NOTIFICATION_KINDS[action], actor=actor, now=now)
    await notify_driver(db_session, request, NotificationKind.DRIVER_ASSIGNED, actor=actor, now=now)
    # The flush copies the relationships into `vehicle_id` and `driver_id`.
    await db_session.flush()
    return request


async def reject_request(
    db_session: AsyncSession, *, request_id: UUID, reason: str, actor: Person, now: datetime
) -> VehicleRequest:
    request = await lock_request(db_session, request_id=request_id, actor=actor)
    if request.state is VehicleRequestState.REJECTED and request.reviewer_id == actor.id:
        return request
    check_action(request, VehicleRequestAction.REJECT, actor=actor, now=now)
    request.state = VehicleRequestState.REJECTED
    request.reason = reason
    request.reviewer = actor
    await resolve_manager_notifications(db_session, request, now=now)
    await notify_requester(db_session, request, NotificationKind.VEHICLE_REJECTED, actor=actor, now=now)
    return request
