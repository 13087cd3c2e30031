from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request, Response

from heshu.api.dependencies import CurrentAuthSession, CurrentPerson, DbSession, Now, OfficeAdmin, ProcessSettings
from heshu.api.errors import create_error_response
from heshu.auth import codes, devices, sessions
from heshu.auth.errors import AuthErrorCode
from heshu.auth.rate_limits import CODE_REQUEST_INTERVAL
from heshu.auth.schemas import AuthSessionResponse, CodeRequest, CodeRequestResponse, CodeVerification, SignInResponse
from heshu.core.errors import AuthenticationError, NotFoundError
from heshu.directory.schemas import PersonResponse

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code", response_model=CodeRequestResponse)
async def request_code(
    body: CodeRequest, request: Request, db_session: DbSession, settings: ProcessSettings, now: Now
) -> CodeRequestResponse | Response:
    client_address = request.client.host if request.client else ""
    is_registered = await codes.request_code(
        db_session, phone=body.phone, client_address=client_address, secret_key=settings.secret_key, now=now
    )
    if not is_registered:
        return create_error_response(NotFoundError("no active person holds phone", AuthErrorCode.NOT_REGISTERED))
    return CodeRequestResponse(
        expires_in_seconds=codes.CODE_LIFETIME.seconds, retry_after_seconds=CODE_REQUEST_INTERVAL.seconds
    )


@router.post("/auth/verify", response_model=SignInResponse)
async def verify_code(
    body: CodeVerification, db_session: DbSession, settings: ProcessSettings, now: Now
) -> SignInResponse | Response:
    result = await codes.verify_code(
        db_session, phone=body.phone, code=body.code, secret_key=settings.secret_key, now=now
    )
    if isinstance(result, codes.CodeRejection):
        details = {"remainingAttemptCount": result.remaining_attempt_count}
        error = AuthenticationError(AuthErrorCode.INVALID_CODE, "code is wrong, used or expired", details)
        return create_error_response(error)
    token = sessions.create_auth_session(db_session, person=result, device_name=body.device_name, now=now)
    return SignInResponse(token=token, person=PersonResponse.model_validate(result))


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def revoke_current_auth_session(db_session: DbSession, auth_session: CurrentAuthSession, now: Now) -> None:
    await sessions.revoke_auth_session(db_session, auth_session=auth_session, actor=auth_session.person, now=now)


@router.get("/auth/sessions")
async def list_auth_sessions(
    db_session: DbSession, auth_session: CurrentAuthSession, now: Now
) -> list[AuthSessionResponse]:
    return await devices.list_auth_sessions(db_session, current_auth_session=auth_session, now=now)


@router.delete("/auth/sessions/{auth_session_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_own_auth_session(auth_session_id: UUID, db_session: DbSession, actor: CurrentPerson, now: Now) -> None:
    await devices.revoke_own_auth_session(db_session, auth_session_id=auth_session_id, actor=actor, now=now)


@router.delete("/people/{person_id}/auth-sessions", status_code=HTTPStatus.NO_CONTENT)
async def revoke_person_auth_sessions(person_id: UUID, db_session: DbSession, actor: OfficeAdmin, now: Now) -> None:
    await devices.revoke_person_auth_sessions(db_session, person_id=person_id, actor=actor, now=now)


@router.get("/me")
async def get_current_person(actor: CurrentPerson) -> PersonResponse:
    return PersonResponse.model_validate(actor)
