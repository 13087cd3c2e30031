"""Notifications about a request. Each supersedes its recipient's earlier ones, and the actor gets none."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.directory.models import Person, Role
from heshu.directory.queries import list_active_people_with_role
from heshu.notifications.models import NotificationKind
from heshu.notifications.recording import create_notification, resolve_notifications
from heshu.vehicles.models import VehicleRequest

_URGENT_KINDS = (NotificationKind.DRIVER_ASSIGNED, NotificationKind.DRIVER_UNASSIGNED)


async def notify_managers(db_session: AsyncSession, request: VehicleRequest, *, actor: Person, now: datetime) -> None:
    manager_ids = await _list_manager_ids(db_session)
    await _notify_people(db_session, request, NotificationKind.VEHICLE_REQUESTED, manager_ids, actor=actor, now=now)


async def resolve_manager_notifications(db_session: AsyncSession, request: VehicleRequest, *, now: datetime) -> None:
    await resolve_notifications(
        db_session, subject_id=request.id, person_ids=await _list_manager_ids(db_session), now=now
    )


async def notify_requester(
    db_session: AsyncSession, request: VehicleRequest, kind: NotificationKind, *, actor: Person, now: datetime
) -> None:
    await _notify_people(db_session, request, kind, [request.requester_id], actor=actor, now=now)


async def notify_driver(
    db_session: AsyncSession, request: VehicleRequest, kind: NotificationKind, *, actor: Person, now: datetime
) -> None:
    """Notify the request's current driver, if it has one."""
    if request.driver_person_id:
        await _notify_people(db_session, request, kind, [request.driver_person_id], actor=actor, now=now)


async def _list_manager_ids(db_session: AsyncSession) -> list[UUID]:
    return [manager.id for manager in await list_active_people_with_role(db_session, Role.AFFAIRS_MANAGER)]


async def _notify_people(
    db_session: AsyncSession,
    request: VehicleRequest,
    kind: NotificationKind,
    person_ids: list[UUID],
    *,
    actor: Person,
    now: datetime,
) -> None:
    await resolve_notifications(db_session, subject_id=request.id, person_ids=person_ids, now=now)
    for person_id in set(person_ids) - {actor.id}:
        create_notification(
            db_session,
            person_id=person_id,
            kind=kind,
            subject_id=request.id,
            subject_title=request.destination,
            is_urgent=kind in _URGENT_KINDS,
            now=now,
        )
