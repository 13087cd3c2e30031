from datetime import datetime
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import func, select

from heshu.api.dependencies import DbSession, Now
from heshu.core.schemas import ApiModel
from heshu.sms.models import SmsLog, SmsStatus, WorkerHeartbeat

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    database: Literal["ok"]
    worker_heartbeat_at: datetime | None
    oldest_queued_sms_age_seconds: int | None


@router.get("/health")
async def get_health(db_session: DbSession, now: Now) -> HealthResponse:
    """Respond with 200 whenever the database answers: a stopped worker is no reason to remove a web process."""
    oldest_created_at = await db_session.scalar(
        select(func.min(SmsLog.created_at)).where(SmsLog.status == SmsStatus.QUEUED)
    )
    return HealthResponse(
        database="ok",
        worker_heartbeat_at=await db_session.scalar(select(WorkerHeartbeat.recorded_at)),
        oldest_queued_sms_age_seconds=int((now - oldest_created_at).total_seconds()) if oldest_created_at else None,
    )
