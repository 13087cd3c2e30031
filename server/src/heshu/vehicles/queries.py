"""Reading of requests, reservations, vehicles and drivers."""

from collections import defaultdict
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from heshu.core.database import NOW_PARAMETER, build_enum_literal, lock_entity
from heshu.core.errors import ForbiddenError, NotFoundError
from heshu.core.pagination import PagedQuery
from heshu.directory.models import Person, Role
from heshu.directory.queries import RANK_ORDER
from heshu.vehicles.models import (
    ASSIGNED_STATES,
    MAX_REQUEST_DURATION,
    Driver,
    Vehicle,
    VehicleRequest,
    VehicleRequestState,
)
from heshu.vehicles.permissions import is_manager, is_visible
from heshu.vehicles.schemas import Reservation, VehicleRequestScope, VehicleRequestTab

IS_PENDING = VehicleRequest.state == build_enum_literal(VehicleRequestState.PENDING)
IS_APPROVED = VehicleRequest.state == build_enum_literal(VehicleRequestState.APPROVED)

_REQUEST_LOAD_OPTIONS = (
    joinedload(VehicleRequest.requester).joinedload(Person.department),
    joinedload(VehicleRequest.reviewer),
    joinedload(VehicleRequest.vehicle),
    joinedload(VehicleRequest.driver).joinedload(Driver.person),
)
# A list reads only these columns of its people.
_LIST_LOAD_OPTIONS = (
    joinedload(VehicleRequest.requester).load_only(
        Person.name, Person.phone, Person.title, Person.is_leader, Person.active
    ),
    joinedload(VehicleRequest.reviewer).load_only(Person.name, Person.phone),
    joinedload(VehicleRequest.driver).joinedload(Driver.person).load_only(Person.name, Person.phone),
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


async def list_requests(
    db_session: AsyncSession,
    *,
    scope: VehicleRequestScope,
    tab: VehicleRequestTab,
    cursor: str | None,
    actor: Person,
    now: datetime,
) -> tuple[list[VehicleRequest], str | None]:
    """Return a page and the next cursor. Open requests are listed earliest first, closed ones latest first."""
    if scope is VehicleRequestScope.MANAGER and not is_manager(actor):
        raise ForbiddenError(f"scope={scope} requires role={Role.AFFAIRS_MANAGER}")
    rows, next_cursor = await _build_list_query(scope, tab).fetch_page(
        db_session, cursor=cursor, parameters={"person_id": actor.id, "now": now}
    )
    return [row["VehicleRequest"] for row in rows], next_cursor


async def list_reservations(db_session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Reservation]:
    """Return the approved requests that match `conditions`, earliest first."""
    statement = select(VehicleRequest).where(IS_APPROVED, *conditions)
    requests = await db_session.scalars(statement.order_by(VehicleRequest.start_at))
    return [Reservation.model_validate(request) for request in requests]


async def group_requests_by_vehicle(
    db_session: AsyncSession, *conditions: ColumnElement[bool]
) -> dict[Vehicle, list[VehicleRequest]]:
    """Return each vehicle's approved and completed requests that match `conditions`, earliest first.

    A retired vehicle is included only if it has such a request.
    """
    statement = select_requests().where(VehicleRequest.state.in_(ASSIGNED_STATES), *conditions)
    requests_by_vehicle_id = defaultdict(list)
    for request in await db_session.scalars(statement.options(*_LIST_LOAD_OPTIONS).order_by(VehicleRequest.start_at)):
        requests_by_vehicle_id[request.vehicle_id].append(request)
    vehicles = await db_session.scalars(
        select_vehicles().where(Vehicle.active | Vehicle.id.in_(list(requests_by_vehicle_id)))
    )
    return {vehicle: requests_by_vehicle_id[vehicle.id] for vehicle in vehicles}


@cache
def _build_list_query(scope: VehicleRequestScope, tab: VehicleRequestTab) -> PagedQuery:
    return PagedQuery(
        select(VehicleRequest.id).where(_build_scope_condition(scope), _build_tab_condition(tab)),
        sort_columns=(VehicleRequest.start_at, VehicleRequest.id),
        descending=tab is VehicleRequestTab.CLOSED,
        row_statement=select_requests().options(*_LIST_LOAD_OPTIONS),
    )


def _build_scope_condition(scope: VehicleRequestScope) -> ColumnElement[bool]:
    own_driver_id = select(Driver.id).where(Driver.person_id == bindparam("person_id")).scalar_subquery()
    conditions = {
        VehicleRequestScope.REQUESTER: VehicleRequest.requester_id == bindparam("person_id"),
        VehicleRequestScope.DRIVER: VehicleRequest.driver_id == own_driver_id,
        VehicleRequestScope.MANAGER: true(),
    }
    return conditions[scope]


def _build_tab_condition(tab: VehicleRequestTab) -> ColumnElement[bool]:
    # The subquery hides the value of `now`, for which PostgreSQL would plan all the joins again on every execution.
    is_awaiting_review = build_awaiting_review_condition(select(NOW_PARAMETER).scalar_subquery())
    is_open = is_awaiting_review | IS_APPROVED
    conditions = {
        VehicleRequestTab.PENDING: is_awaiting_review,
        VehicleRequestTab.APPROVED: IS_APPROVED,
        VehicleRequestTab.OPEN: is_open,
        VehicleRequestTab.CLOSED: ~is_open,
    }
    return conditions[tab]
