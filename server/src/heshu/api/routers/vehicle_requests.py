from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from heshu.api.dependencies import AffairsManager, CurrentPerson, DbSession, Now
from heshu.core.pagination import Cursor
from heshu.vehicles import availability, completion, lists, queries, requests, review
from heshu.vehicles.permissions import build_request_response
from heshu.vehicles.schemas import (
    AssignmentOptions,
    OdometerReadings,
    VehicleAssignment,
    VehicleRequestAction,
    VehicleRequestCreate,
    VehicleRequestPage,
    VehicleRequestRejection,
    VehicleRequestResponse,
    VehicleRequestScope,
    VehicleRequestTab,
)

router = APIRouter(tags=["vehicle_requests"])


@router.post("/vehicle-requests", status_code=HTTPStatus.CREATED)
async def create_vehicle_request(
    body: VehicleRequestCreate, db_session: DbSession, actor: CurrentPerson, now: Now
) -> VehicleRequestResponse:
    request = await requests.create_request(db_session, fields=body, actor=actor, now=now)
    return build_request_response(request, actor=actor, now=now)


@router.get("/vehicle-requests")
async def list_vehicle_requests(
    db_session: DbSession,
    actor: CurrentPerson,
    now: Now,
    scope: VehicleRequestScope = VehicleRequestScope.REQUESTER,
    tab: VehicleRequestTab = VehicleRequestTab.OPEN,
    cursor: Cursor | None = None,
) -> VehicleRequestPage:
    return await lists.list_requests(db_session, scope=scope, tab=tab, cursor=cursor, actor=actor, now=now)


@router.get("/vehicle-requests/{request_id}")
async def get_vehicle_request(
    request_id: UUID, db_session: DbSession, actor: CurrentPerson, now: Now
) -> VehicleRequestResponse:
    request = await queries.get_request(db_session, request_id=request_id, actor=actor)
    return build_request_response(request, actor=actor, now=now)


@router.get("/vehicle-requests/{request_id}/assignment-options")
async def get_assignment_options(request_id: UUID, db_session: DbSession, actor: AffairsManager) -> AssignmentOptions:
    request = await queries.get_request(db_session, request_id=request_id, actor=actor)
    return await availability.get_assignment_options(db_session, request=request)


@router.post("/vehicle-requests/{request_id}/approve")
async def approve_vehicle_request(
    request_id: UUID, body: VehicleAssignment, db_session: DbSession, actor: AffairsManager, now: Now
) -> VehicleRequestResponse:
    request = await review.assign_request(
        db_session, request_id=request_id, action=VehicleRequestAction.APPROVE, assignment=body, actor=actor, now=now
    )
    return build_request_response(request, actor=actor, now=now)


@router.post("/vehicle-requests/{request_id}/reassign")
async def reassign_vehicle_request(
    request_id: UUID, body: VehicleAssignment, db_session: DbSession, actor: AffairsManager, now: Now
) -> VehicleRequestResponse:
    request = await review.assign_request(
        db_session, request_id=request_id, action=VehicleRequestAction.REASSIGN, assignment=body, actor=actor, now=now
    )
    return build_request_response(request, actor=actor, now=now)


@router.post("/vehicle-requests/{request_id}/reject")
async def reject_vehicle_request(
    request_id: UUID, body: VehicleRequestRejection, db_session: DbSession, actor: AffairsManager, now: Now
) -> VehicleRequestResponse:
    request = await review.reject_request(db_session, request_id=request_id, reason=body.reason, actor=actor, now=now)
    return build_request_response(request, actor=actor, now=now)


@router.post("/vehicle-requests/{request_id}/cancel")
async def cancel_vehicle_request(
    request_id: UUID, db_session: DbSession, actor: CurrentPerson, now: Now
) -> VehicleRequestResponse:
    request = await requests.cancel_request(db_session, request_id=request_id, actor=actor, now=now)
    return build_request_response(request, actor=actor, now=now)


@router.post("/vehicle-requests/{request_id}/complete")
async def complete_vehicle_request(
    request_id: UUID, body: OdometerReadings, db_session: DbSession, actor: CurrentPerson, now: Now
) -> VehicleRequestResponse:
    request = await completion.complete_request(db_session, request_id=request_id, readings=body, actor=actor, now=now)
    return build_request_response(request, actor=actor, now=now)


@router.post("/vehicle-requests/{request_id}/correct-readings")
async def correct_odometer_readings(
    request_id: UUID, body: OdometerReadings, db_session: DbSession, actor: AffairsManager, now: Now
) -> VehicleRequestResponse:
    request = await completion.correct_readings(db_session, request_id=request_id, readings=body, actor=actor, now=now)
    return build_request_response(request, actor=actor, now=now)
