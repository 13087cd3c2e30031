from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from heshu.api.dependencies import CurrentPerson, DbSession, Now, OfficeAdmin
from heshu.directory import departments, people
from heshu.directory.models import Department, Person
from heshu.directory.queries import select_people
from heshu.directory.schemas import (
    DepartmentCreate,
    DepartmentResponse,
    DirectoryResponse,
    PersonCreate,
    PersonResponse,
)

router = APIRouter(tags=["directory"])


@router.get("/directory")
async def get_directory(db_session: DbSession, _actor: CurrentPerson) -> DirectoryResponse:
    return DirectoryResponse(
        departments=list(await db_session.scalars(select(Department).order_by(Department.tree_order))),
        people=list(await db_session.scalars(select_people().where(Person.active))),
    )


@router.post("/departments", status_code=HTTPStatus.CREATED)
async def create_department(
    body: DepartmentCreate, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> DepartmentResponse:
    department = await departments.create_department(db_session, fields=body, actor=actor, now=now)
    return DepartmentResponse.model_validate(department)


@router.post("/people", status_code=HTTPStatus.CREATED)
async def create_person(body: PersonCreate, db_session: DbSession, actor: OfficeAdmin, now: Now) -> PersonResponse:
    return PersonResponse.model_validate(await people.create_person(db_session, fields=body, actor=actor, now=now))
