from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from heshu.access.models import AccessEvent
from heshu.auth.models import AuthSession
from heshu.sms.models import PendingSmsReport
from heshu.worker.periodic_jobs import PeriodicJob, create_periodic_jobs, run_due_jobs
from tests.access.helpers import create_door


@pytest.mark.parametrize(
    ("elapsed_time", "expected_run_count"),
    [(timedelta(minutes=30), 1), (timedelta(hours=1), 2), (-timedelta(days=1), 2)],
)
async def test_job_falls_due_by_the_injected_clock(context, clock, elapsed_time, expected_run_count):
    job = PeriodicJob(AsyncMock(), timedelta(hours=1))
    await run_due_jobs(context, [job])

    clock.advance_time(elapsed_time)
    await run_due_jobs(context, [job])

    assert job.function.await_count == expected_run_count


async def test_failing_job_does_not_stop_the_next(context):
    failing_job = PeriodicJob(AsyncMock(side_effect=RuntimeError), timedelta(hours=1))
    next_job = PeriodicJob(AsyncMock(), timedelta(hours=1))

    await run_due_jobs(context, [failing_job, next_job])

    assert next_job.function.await_count == 1


async def test_only_expired_tokens_are_removed(context, settings, create_client, clock, fetch_rows):
    await create_client()
    clock.advance_time(timedelta(days=31))
    recent_client = await create_client()

    await run_due_jobs(context, create_periodic_jobs(settings))

    assert [auth_session.person_id for auth_session in await fetch_rows(AuthSession)] == [recent_client.person.id]


@pytest.mark.parametrize(("age", "expected_count"), [(timedelta(days=1), 1), (timedelta(days=4), 0)])
async def test_unmatched_report_is_kept_for_three_days(
    context, settings, webhook_client, clock, fetch_rows, age, expected_count
):
    await webhook_client.post("/sms/status", json={"providerId": "unknown", "status": "delivered"})
    clock.advance_time(age)

    await run_due_jobs(context, create_periodic_jobs(settings))

    assert len(await fetch_rows(PendingSmsReport)) == expected_count


@pytest.mark.parametrize(("retention_days", "expected_count"), [(None, 1), (365, 1), (184, 0)])
async def test_access_events_are_removed_only_after_a_configured_period(
    context, settings, manager_client, anonymous_client, clock, fetch_rows, retention_days, expected_count
):
    door = await create_door(manager_client, "东门")
    headers = {"Authorization": f"Bearer {door['readerKey']}"}
    await anonymous_client.post("/access/validate", json={"token": "unreadable"}, headers=headers)
    clock.advance_time(timedelta(days=200))

    jobs = create_periodic_jobs(settings.model_copy(update={"access_event_retention_days": retention_days}))
    await run_due_jobs(context, jobs)

    assert len(await fetch_rows(AccessEvent)) == expected_count
