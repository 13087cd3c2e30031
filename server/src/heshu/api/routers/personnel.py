from uuid import UUID

from fastapi import APIRouter

from heshu.api.dependencies import AnyAdmin, DbSession, Now, OfficeAdmin
from heshu.directory import queries
from heshu.directory.schemas import PersonResponse, PersonUpdate
from heshu.personnel import deactivation, handover, updates
from heshu.personnel.handover_schemas import HandoverPreview, HandoverRequest

router = APIRouter(tags=["personnel"])


@router.get("/people/deactivated")
async def list_deactivated_people(db_session: DbSession, actor: AnyAdmin) -> list[PersonResponse]:
    return await deactivation.list_deactivated_people(db_session, actor=actor)


@router.get("/people/{person_id}")
async def get_person(person_id: UUID, db_session: DbSession, _actor: OfficeAdmin) -> PersonResponse:
    return PersonResponse.model_validate(await queries.get_person(db_session, person_id))


@router.patch("/people/{person_id}")
async def update_person(
    person_id: UUID, body: PersonUpdate, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> PersonResponse:
    person = await updates.update_person(db_session, person_id=person_id, changes=body, actor=actor, now=now)
    return PersonResponse.model_validate(person)


@router.post("/people/{person_id}/deactivate")
async def deactivate_person(person_id: UUID, db_session: DbSession, actor: OfficeAdmin, now: Now) -> PersonResponse:
    person = await deactivation.deactivate_person(db_session, person_id=person_id, actor=actor, now=now)
    return PersonResponse.model_validate(person)


@router.post("/people/{person_id}/reactivate")
async def reactivate_person(person_id: UUID, db_session: DbSession, actor: OfficeAdmin, now: Now) -> PersonResponse:
    person = await deactivation.reactivate_person(db_session, person_id=person_id, actor=actor, now=now)
    return PersonResponse.model_validate(person)


@router.get("/people/{person_id}/handover")
async def preview_handover(person_id: UUID, db_session: DbSession, _actor: OfficeAdmin, now: Now) -> HandoverPreview:
    return await handover.preview_handover(db_session, person_id=person_id, now=now)


@router.post("/people/{person_id}/handover")
async def complete_handover(
    person_id: UUID, body: HandoverRequest, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> PersonResponse:
    """Return the successor."""
    successor = await handover.complete_handover(db_session, person_id=person_id, request=body, actor=actor, now=now)
    return PersonResponse.model_validate(successor)
