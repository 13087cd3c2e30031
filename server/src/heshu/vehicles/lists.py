"""Lists of requests. They read columns, because each row would otherwise load up to seven entities."""

from collections import defaultdict
from datetime import datetime
from functools import cache

from sqlalchemy import ColumnElement, bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from heshu.core.database import NOW_PARAMETER, DictBundle, fetch_all, get_schema_columns
from heshu.core.errors import ForbiddenError
from heshu.core.pagination import PagedQuery
from heshu.directory.models import Person, Role
from heshu.directory.queries import bundle_person_summary
from heshu.vehicles.models import ASSIGNED_STATES, Driver, Vehicle, VehicleRequest
from heshu.vehicles.permissions import build_request_response, is_manager
from heshu.vehicles.queries import IS_APPROVED, build_awaiting_review_condition, select_vehicles
from heshu.vehicles.schemas import (
    DriverResponse,
    VehicleRequestPage,
    VehicleRequestResponse,
    VehicleRequestScope,
    VehicleRequestTab,
    VehicleResponse,
)

_REVIEWER = aliased(Person)
_DRIVER_PERSON = aliased(Person)
_REQUEST_ROWS = (
    select(
        *get_schema_columns(VehicleRequest, VehicleRequestResponse),
        bundle_person_summary("requester"),
        DictBundle("reviewer", _REVIEWER.name, _REVIEWER.phone),
        DictBundle("vehicle", *get_schema_columns(Vehicle, VehicleResponse)),
        DictBundle(
            "driver",
            *get_schema_columns(Driver, DriverResponse),
            DictBundle("person", _DRIVER_PERSON.name, _DRIVER_PERSON.phone),
        ),
    )
    .select_from(VehicleRequest)
    .join(VehicleRequest.requester)
    .outerjoin(Person.department)
    .outerjoin(VehicleRequest.reviewer.of_type(_REVIEWER))
    .outerjoin(VehicleRequest.vehicle)
    .outerjoin(VehicleRequest.driver)
    .outerjoin(Driver.person.of_type(_DRIVER_PERSON))
)


async def list_requests(
    db_session: AsyncSession,
    *,
    scope: VehicleRequestScope,
    tab: VehicleRequestTab,
    cursor: str | None,
    actor: Person,
    now: datetime,
) -> VehicleRequestPage:
    """Open requests are listed earliest first, closed ones latest first."""
    if scope is VehicleRequestScope.MANAGER and not is_manager(actor):
        raise ForbiddenError(f"scope={scope} requires role={Role.AFFAIRS_MANAGER}")
    rows, next_cursor = await _build_list_query(scope, tab).fetch_page(
        db_session, cursor=cursor, parameters={"person_id": actor.id, "now": now}
    )
    items = [build_request_response(row, actor=actor, now=now) for row in rows]
    return VehicleRequestPage(items=items, next_cursor=next_cursor)


async def group_requests_by_vehicle(
    db_session: AsyncSession, *conditions: ColumnElement[bool]
) -> dict[Vehicle, list[VehicleRequestResponse]]:
    """Return each vehicle's approved and completed requests that match `conditions`, earliest first.

    A retired vehicle is included only if it has such a request.
    """
    statement = _REQUEST_ROWS.where(VehicleRequest.state.in_(ASSIGNED_STATES), *conditions)
    requests_by_vehicle_id = defaultdict(list)
    for request in await fetch_all(db_session, VehicleRequestResponse, statement.order_by(VehicleRequest.start_at)):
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
        row_statement=_REQUEST_ROWS,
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
