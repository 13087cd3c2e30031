"""Jobs that the active worker repeats. They fall due by the injected clock."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.events import delete_access_events
from heshu.auth.cleanup import delete_expired_credentials
from heshu.core.context import AppContext
from heshu.core.logging import log_exception
from heshu.core.settings import Settings
from heshu.notifications.sms_fallback import enqueue_fallback_sms
from heshu.sms.cmpp.parts import delete_expired_parts
from heshu.sms.reports import apply_pending_reports

CLOCK_POLL_INTERVAL_SECONDS = 0.2


class JobFunction(Protocol):
    async def __call__(self, db_session: AsyncSession, *, now: datetime) -> object: ...


@dataclass
class PeriodicJob:
    function: JobFunction
    interval: timedelta
    last_run_at: datetime | None = None

    def is_due(self, now: datetime) -> bool:
        # The absolute value keeps a job running after the system clock is set back.
        return self.last_run_at is None or abs(now - self.last_run_at) >= self.interval


def create_periodic_jobs(settings: Settings) -> list[PeriodicJob]:
    async def apply_access_event_retention(db_session: AsyncSession, *, now: datetime) -> None:
        if settings.access_event_retention_days is not None:
            await delete_access_events(db_session, before=now - timedelta(days=settings.access_event_retention_days))

    return [
        PeriodicJob(apply_pending_reports, timedelta(seconds=1)),
        PeriodicJob(enqueue_fallback_sms, timedelta(seconds=10)),
        PeriodicJob(delete_expired_credentials, timedelta(minutes=10)),
        PeriodicJob(delete_expired_parts, timedelta(hours=1)),
        PeriodicJob(apply_access_event_retention, timedelta(hours=1)),
    ]


async def run_periodic_jobs(context: AppContext, *, should_stop: Callable[[], bool]) -> None:
    jobs = create_periodic_jobs(context.settings)
    while not should_stop():
        await run_due_jobs(context, jobs)
        await asyncio.sleep(CLOCK_POLL_INTERVAL_SECONDS)


async def run_due_jobs(context: AppContext, jobs: list[PeriodicJob]) -> None:
    """Run each due job in its own transaction. A job that fails runs again after its interval."""
    for job in jobs:
        now = context.clock.get_time()
        if not job.is_due(now):
            continue
        job.last_run_at = now
        try:
            async with context.db_session_factory.begin() as db_session:
                await job.function(db_session, now=now)
        except Exception as error:
            log_exception("periodic_job_failed", error)
