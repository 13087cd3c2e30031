from datetime import datetime
from typing import Literal

from fastapi import APIRouter

from heshu.api.dependencies import DbSession, Now
from heshu.core.schemas import ApiModel
from heshu.sms import health

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    database: Literal["ok"]
    worker_heartbeat_at: datetime | None
    oldest_queued_sms_age_seconds: int | None


@router.get("/health")
async def get_health(db_session: DbSession, now: Now) -> HealthResponse:
    """Respond with 200 whenever the database answers: a stopped worker is no reason to remove a web process."""
    return HealthResponse(
        database="ok",
        worker_heartbeat_at=await health.find_worker_heartbeat_time(db_session),
        oldest_queued_sms_age_seconds=await health.find_oldest_queued_age_seconds(db_session, now=now),
    )
