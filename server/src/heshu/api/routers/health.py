from fastapi import APIRouter
from sqlalchemy import select

from heshu.api.dependencies import DbSession
from heshu.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    database: str


@router.get("/health")
async def get_health(db_session: DbSession) -> HealthResponse:
    await db_session.execute(select(1))
    return HealthResponse(database="ok")
