from fastapi import APIRouter

from heshu.api.dependencies import CurrentPerson, DbSession, Now
from heshu.home.summary import HomeResponse, get_home_summary

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(db_session: DbSession, actor: CurrentPerson, now: Now) -> HomeResponse:
    return await get_home_summary(db_session, person=actor, now=now)
