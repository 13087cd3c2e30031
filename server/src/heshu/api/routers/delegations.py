from fastapi import APIRouter

from heshu.api.dependencies import CurrentPerson, DbSession, Now
from heshu.documents import delegations
from heshu.documents.schemas import DelegationStatus, DelegationUpdate

router = APIRouter(tags=["delegations"])


@router.get("/delegation")
async def get_delegation(db_session: DbSession, actor: CurrentPerson, now: Now) -> DelegationStatus:
    return DelegationStatus(delegation=await delegations.find_delegation(db_session, person=actor, now=now))


@router.put("/delegation")
async def set_delegation(
    body: DelegationUpdate, db_session: DbSession, actor: CurrentPerson, now: Now
) -> DelegationStatus:
    return DelegationStatus(delegation=await delegations.set_delegation(db_session, fields=body, actor=actor, now=now))


@router.delete("/delegation")
async def delete_delegation(db_session: DbSession, actor: CurrentPerson) -> DelegationStatus:
    await delegations.delete_delegation(db_session, actor=actor)
    return DelegationStatus(delegation=None)
