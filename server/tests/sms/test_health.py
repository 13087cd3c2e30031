from datetime import timedelta

from heshu.sms.models import WorkerHeartbeat
from tests.helpers import get_body, wait_until
from tests.sms.helpers import start_worker


async def test_health_shows_the_heartbeat(context, sms_gateway, anonymous_client, fetch_rows):
    async with start_worker(context, sms_gateway):
        await wait_until(lambda: fetch_rows(WorkerHeartbeat))

    assert get_body(await anonymous_client.get("/health"))["workerHeartbeatAt"].startswith("2027-01-11T01:0")


async def test_health_shows_the_age_of_the_oldest_queued_message(enqueue_sms, anonymous_client, clock):
    await enqueue_sms()
    clock.advance_time(timedelta(minutes=10))
    await enqueue_sms()

    assert get_body(await anonymous_client.get("/health"))["oldestQueuedSmsAgeSeconds"] // 60 == 10
