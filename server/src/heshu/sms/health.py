"""The state of the worker and the outbox, for monitoring."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.sms.models import SmsLog, SmsStatus, WorkerHeartbeat


async def find_worker_heartbeat_time(db_session: AsyncSession) -> datetime | None:
    return await db_session.scalar(select(WorkerHeartbeat.recorded_at))


async def find_oldest_queued_age_seconds(db_session: AsyncSession, *, now: datetime) -> int | None:
    """Return None if no message is queued."""
    created_at = await db_session.scalar(select(func.min(SmsLog.created_at)).where(SmsLog.status == SmsStatus.QUEUED))
    return int((now - created_at).total_seconds()) if created_at else None
