"""The effects of a deactivation on requests and drivers."""

from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.directory.models import Person
from heshu.notifications.models import NotificationKind
from heshu.notifications.recording import resolve_notifications
from heshu.vehicles.locking import lock_fleet
from heshu.vehicles.models import Driver, VehicleRequest, VehicleRequestState
from heshu.vehicles.notifications import notify_managers, notify_requester
from heshu.vehicles.queries import IS_APPROVED, IS_PENDING, select_requests
from heshu.vehicles.requests import record_cancellation


async def release_vehicle_work(db_session: AsyncSession, *, person: Person, now: datetime) -> None:
    """Cancel the requests of `person`, retire them as a driver, and requeue the requests that they were to drive.

    An approved request that has started is kept, so that a manager can complete it for the usage register.
    """
    await lock_fleet(db_session)
    is_upcoming = IS_APPROVED & (VehicleRequest.start_at > now)

    for request in await _lock_requests(db_session, VehicleRequest.requester_id == person.id, IS_PENDING | is_upcoming):
        await record_cancellation(db_session, request=request, actor=person, now=now)

    driver = await db_session.scalar(select(Driver).where(Driver.person_id == person.id))
    if driver is not None:
        driver.active = False
        for request in await _lock_requests(db_session, VehicleRequest.driver_id == driver.id, is_upcoming):
            await _requeue_request(db_session, request=request, former_driver=person, now=now)


async def _lock_requests(db_session: AsyncSession, *conditions: ColumnElement[bool]) -> list[VehicleRequest]:
    statement = select_requests().where(*conditions).with_for_update(key_share=True, of=VehicleRequest)
    return list(await db_session.scalars(statement))


async def _requeue_request(
    db_session: AsyncSession, *, request: VehicleRequest, former_driver: Person, now: datetime
) -> None:
    request.state = VehicleRequestState.PENDING
    request.vehicle = None
    request.driver = None
    request.reviewer = None
    request.requeued_at = now
    await resolve_notifications(db_session, subject_id=request.id, person_ids=[former_driver.id], now=now)
    await notify_requester(db_session, request, NotificationKind.VEHICLE_CHANGED, actor=former_driver, now=now)
    await notify_managers(db_session, request, actor=former_driver, now=now)
