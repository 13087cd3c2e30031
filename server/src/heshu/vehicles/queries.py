"""Reading of requests, reservations, vehicles and drivers."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from heshu.core.database import build_enum_literal, lock_entity
from heshu.core.errors import NotFoundError
from heshu.directory.models import Person
from heshu.directory.queries import RANK_ORDER
from heshu.vehicles.models import (
    MAX_REQUEST_DURATION,
    Driver,
    Vehicle,
    VehicleRequest,
    VehicleRequestState,
)
from heshu.vehicles.permissions import is_visible
from heshu.vehicles.schemas import Reservation

IS_PENDING = VehicleRequest.state == build_enum_literal(VehicleRequestState.PENDING)
IS_APPROVED = VehicleRequest.state == build_enum_literal(VehicleRequestState.APPROVED)

_REQUEST_LOAD_OPTIONS = (
    joinedload(VehicleRequest.requester).joinedload(Person.department),
    joinedload(VehicleRequest.reviewer),
    joinedload(VehicleRequest.vehicle),
    joinedload(VehicleRequest.driver).joinedload(Driver.person),
)


def select_vehicles() -> Select[Vehicle]:
    """Select vehicles by plate, retired ones last."""
    return select(Vehicle).order_by(Vehicle.active.desc(), Vehicle.normalized_plate)


def select_drivers() -> Select[Driver]:
    """Select the drivers whose people are active, in rank order and retired ones last, with their people loaded."""
    return (
        select(Driver)
        .join(Driver.person)
        .outerjoin(Person.department)
        .options(contains_eager(Driver.person))
        .where(Person.active)
        .order_by(Driver.active.desc(), *RANK_ORDER)
    )


def select_requests() -> Select[VehicleRequest]:
    """Select requests with every relationship that `VehicleRequestResponse` reads."""
    return select(VehicleRequest).options(*_REQUEST_LOAD_OPTIONS)


def build_overlap_condition(
    start_at: datetime | ColumnElement[datetime], end_at: datetime | ColumnElement[datetime]
) -> ColumnElement[bool]:
    """Match the requests that overlap the half-open range from `start_at` to `end_at`."""
    return and_(
        VehicleRequest.start_at < end_at,
        VehicleRequest.end_at > start_at,
        # Implied by the previous condition. It bounds the scan of the `start_at` index.
        VehicleRequest.start_at > start_at - MAX_REQUEST_DURATION,
    )


def build_awaiting_review_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Match the pending requests that can still be approved."""
    return and_(IS_PENDING, VehicleRequest.end_at > now)


async def get_driver(db_session: AsyncSession, driver_id: UUID) -> Driver:
    driver = await db_session.scalar(select(Driver).options(joinedload(Driver.person)).where(Driver.id == driver_id))
    if driver is None:
        raise NotFoundError(f"driver_id={driver_id} does not exist")
    return driver


async def get_request(db_session: AsyncSession, *, request_id: UUID, actor: Person) -> VehicleRequest:
    """Return the request, or raise `NotFoundError` if it is absent or hidden from `actor`."""
    statement = select_requests().where(VehicleRequest.id == request_id)
    request = await db_session.scalar(statement.execution_options(populate_existing=True))
    if request is None or not is_visible(request, actor=actor):
        raise NotFoundError(f"VehicleRequest id={request_id} does not exist")
    return request


async def lock_request(db_session: AsyncSession, *, request_id: UUID, actor: Person) -> VehicleRequest:
    # Two statements, because a joined statement that waited for the lock would return outdated joined rows.
    await lock_entity(db_session, VehicleRequest, request_id)
    return await get_request(db_session, request_id=request_id, actor=actor)


async def list_reservations(db_session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Reservation]:
    """Return the approved requests that match `conditions`, earliest first."""
    statement = select(VehicleRequest).where(IS_APPROVED, *conditions)
    requests = await db_session.scalars(statement.order_by(VehicleRequest.start_at))
    return [Reservation.model_validate(request) for request in requests]
