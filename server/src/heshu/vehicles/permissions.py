"""Who may see a request, and who may do what with it in which state."""

from datetime import datetime
from typing import Any

from heshu.core.errors import ApiError, ConflictError, ForbiddenError
from heshu.directory.models import Person, Role
from heshu.vehicles.errors import VehicleErrorCode
from heshu.vehicles.models import OPEN_STATES, VehicleRequest, VehicleRequestState
from heshu.vehicles.schemas import VehicleRequestAction as Action
from heshu.vehicles.schemas import VehicleRequestResponse

_Request = VehicleRequest | VehicleRequestResponse

_REQUIRED_STATES = {
    Action.APPROVE: (VehicleRequestState.PENDING,),
    Action.REJECT: (VehicleRequestState.PENDING,),
    Action.REASSIGN: (VehicleRequestState.APPROVED,),
    Action.CANCEL: OPEN_STATES,
    Action.COMPLETE: (VehicleRequestState.APPROVED,),
    Action.CORRECT_READINGS: (VehicleRequestState.COMPLETED,),
}


def is_manager(person: Person) -> bool:
    return Role.AFFAIRS_MANAGER in person.roles


def is_visible(request: VehicleRequest, *, actor: Person) -> bool:
    return is_manager(actor) or actor.id in (request.requester_id, request.driver_person_id)


def check_action(request: VehicleRequest, action: Action, *, actor: Person, now: datetime) -> None:
    if request.state not in _REQUIRED_STATES[action]:
        raise ConflictError(
            VehicleErrorCode.VEHICLE_REQUEST_STATE_CHANGED, f"action={action} is invalid in state={request.state}"
        )
    error = _find_action_error(request, action, actor=actor, now=now)
    if error:
        raise error


def build_request_response(
    request: _Request | dict[str, Any], *, actor: Person, now: datetime
) -> VehicleRequestResponse:
    """Return `request` with the actions that `actor` may take."""
    response = VehicleRequestResponse.model_validate(request)
    response.allowed_actions = [
        action
        for action, states in _REQUIRED_STATES.items()
        if response.state in states and _find_action_error(response, action, actor=actor, now=now) is None
    ]
    return response


def _find_action_error(request: _Request, action: Action, *, actor: Person, now: datetime) -> ApiError | None:
    """Return the error for an `action` that the state allows, but `actor` or `now` does not."""
    if not _is_authorized(request, action, actor=actor):
        return ForbiddenError(f"action={action} is not permitted to the caller")
    if action in (Action.APPROVE, Action.REASSIGN) and request.end_at <= now:
        return ConflictError(VehicleErrorCode.VEHICLE_REQUEST_ENDED, f"end_at={request.end_at} has passed")
    # A requester could otherwise remove a trip that took place from the usage register.
    has_started = request.state is VehicleRequestState.APPROVED and request.start_at <= now
    if action is Action.CANCEL and has_started and not is_manager(actor):
        return ConflictError(VehicleErrorCode.VEHICLE_REQUEST_STARTED, f"start_at={request.start_at} has passed")
    return None


def _is_authorized(request: _Request, action: Action, *, actor: Person) -> bool:
    if action is Action.CANCEL:
        # A manager rejects a pending request instead, which requires a reason.
        return actor.id == request.requester_id or (is_manager(actor) and request.state is VehicleRequestState.APPROVED)
    if action is Action.COMPLETE:
        return is_manager(actor) or (request.driver is not None and actor.id == request.driver.person_id)
    return is_manager(actor)
