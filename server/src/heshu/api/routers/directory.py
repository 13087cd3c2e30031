from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response

from heshu.api.dependencies import CurrentPerson, DbSession, Now, OfficeAdmin
from heshu.directory import departments, people, sync
from heshu.directory.schemas import (
    DepartmentCreate,
    DepartmentResponse,
    DirectoryResponse,
    PersonCreate,
    PersonResponse,
)

router = APIRouter(tags=["directory"])


@router.get("/directory", response_model=DirectoryResponse)
async def get_directory(
    response: Response,
    db_session: DbSession,
    _actor: CurrentPerson,
    if_none_match: Annotated[str, Header(max_length=1000)] = "",
) -> DirectoryResponse | Response:
    """Return 304 without a body if `If-None-Match` has the current ETag."""
    etag = await sync.get_directory_etag(db_session)
    # The app keeps its own encrypted copy, so the phone's HTTP cache must not store one.
    headers = {"ETag": etag, "Cache-Control": "no-store"}
    # The substring test also accepts a list of ETags, and the `W/` prefix that a compressing proxy adds.
    if etag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    response.headers.update(headers)
    return await sync.load_directory(db_session)


@router.post("/departments", status_code=HTTPStatus.CREATED)
async def create_department(
    body: DepartmentCreate, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> DepartmentResponse:
    department = await departments.create_department(db_session, fields=body, actor=actor, now=now)
    return DepartmentResponse.model_validate(department)


@router.post("/people", status_code=HTTPStatus.CREATED)
async def create_person(body: PersonCreate, db_session: DbSession, actor: OfficeAdmin, now: Now) -> PersonResponse:
    return PersonResponse.model_validate(await people.create_person(db_session, fields=body, actor=actor, now=now))
