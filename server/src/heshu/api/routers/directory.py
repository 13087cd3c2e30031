from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Response

from heshu.api.dependencies import CurrentPerson, DbSession, Now, OfficeAdmin
from heshu.directory import departments, ordering, people, sync
from heshu.directory.schemas import (
    DepartmentCreate,
    DepartmentOrder,
    DepartmentResponse,
    DepartmentUpdate,
    DirectoryResponse,
    PersonCreate,
    PersonOrder,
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
    # The substring test also accepts a list of ETags, and the `W/` prefix that a compressing proxy adds.
    if etag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers={"ETag": etag})
    response.headers["ETag"] = etag
    return await sync.load_directory(db_session)


@router.post("/departments", status_code=HTTPStatus.CREATED)
async def create_department(
    body: DepartmentCreate, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> DepartmentResponse:
    department = await departments.create_department(db_session, fields=body, actor=actor, now=now)
    return DepartmentResponse.model_validate(department)


@router.put("/departments/order", status_code=HTTPStatus.NO_CONTENT)
async def reorder_departments(body: DepartmentOrder, db_session: DbSession, actor: OfficeAdmin, now: Now) -> None:
    await ordering.reorder_departments(
        db_session, parent_id=body.parent_id, department_ids=body.department_ids, actor=actor, now=now
    )


@router.patch("/departments/{department_id}")
async def update_department(
    department_id: UUID, body: DepartmentUpdate, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> DepartmentResponse:
    department = await departments.update_department(
        db_session, department_id=department_id, changes=body, actor=actor, now=now
    )
    return DepartmentResponse.model_validate(department)


@router.delete("/departments/{department_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_department(department_id: UUID, db_session: DbSession, actor: OfficeAdmin, now: Now) -> None:
    await departments.delete_department(db_session, department_id=department_id, actor=actor, now=now)


@router.put("/departments/{department_id}/people/order", status_code=HTTPStatus.NO_CONTENT)
async def reorder_people(
    department_id: UUID, body: PersonOrder, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> None:
    await ordering.reorder_people(
        db_session, department_id=department_id, person_ids=body.person_ids, actor=actor, now=now
    )


@router.post("/people", status_code=HTTPStatus.CREATED)
async def create_person(body: PersonCreate, db_session: DbSession, actor: OfficeAdmin, now: Now) -> PersonResponse:
    return PersonResponse.model_validate(await people.create_person(db_session, fields=body, actor=actor, now=now))
