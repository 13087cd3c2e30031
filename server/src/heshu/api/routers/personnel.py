from uuid import UUID

from fastapi import APIRouter

from heshu.api.dependencies import DbSession, Now, OfficeAdmin
from heshu.directory import queries
from heshu.directory.schemas import PersonResponse, PersonUpdate
from heshu.personnel import updates

router = APIRouter(tags=["personnel"])


@router.get("/people/deactivated")
async def list_deactivated_people(db_session: DbSession, _actor: OfficeAdmin) -> list[PersonResponse]:
    return [PersonResponse.model_validate(person) for person in await queries.list_deactivated_people(db_session)]


@router.get("/people/{person_id}")
async def get_person(person_id: UUID, db_session: DbSession, _actor: OfficeAdmin) -> PersonResponse:
    return PersonResponse.model_validate(await queries.get_person(db_session, person_id))


@router.patch("/people/{person_id}")
async def update_person(
    person_id: UUID, body: PersonUpdate, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> PersonResponse:
    person = await updates.update_person(db_session, person_id=person_id, changes=body, actor=actor, now=now)
    return PersonResponse.model_validate(person)
