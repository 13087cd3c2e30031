import asyncio
import resource
import shutil
import subprocess
from contextlib import suppress
from uuid import uuid4

import httpx
import pytest

from tests.helpers import get_body, get_error
from tests.meetings.helpers import get_tally
from tests.operations.deployment import DATABASE_POOL_SIZE, get_environment
from tests.operations.helpers import check_sent_scans, send_upcoming_meeting, upload_scan
from tests.sms.helpers import terminate_connections, wait_until

CLIENT_COUNT = 4


class UploadLoad:
    """Concurrent clients that upload until the block ends or their connection fails."""

    def __init__(self, client, recipient_client):
        self.acknowledged_ids = set()
        self.attempted_ids = set()
        self.errors = set()
        self._client = client
        self._recipient_client = recipient_client
        self._is_running = True

    async def __aenter__(self):
        self._tasks = [asyncio.create_task(self._upload_repeatedly()) for _ in range(CLIENT_COUNT)]
        return self

    async def __aexit__(self, *_exception_info):
        self._is_running = False
        await asyncio.gather(*self._tasks)

    async def wait_for_progress(self):
        """Wait until enough uploads that started after this call have succeeded to use every pooled connection."""
        expected_count = len(self.acknowledged_ids) + CLIENT_COUNT + DATABASE_POOL_SIZE
        await wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    async def retry_unacknowledged_uploads(self):
        for document_id in self.attempted_ids - self.acknowledged_ids:
            get_body(await upload_scan(self._client, self._recipient_client, document_id))

    async def _upload_repeatedly(self):
        with suppress(httpx.TransportError):
            while self._is_running:
                document_id = str(uuid4())
                self.attempted_ids.add(document_id)
                response = await upload_scan(self._client, self._recipient_client, document_id)
                if response.is_success:
                    self.acknowledged_ids.add(document_id)
                else:
                    self.errors.add(get_error(response))


@pytest.fixture
async def web_process(deployment):
    return await deployment.start_web_process()


@pytest.fixture
def client(deployment, web_process, admin_client):
    return deployment.create_client(admin_client.headers)


async def test_web_process_killed_during_uploads_loses_no_acknowledged_document(
    deployment, web_process, client, staff_client
):
    async with UploadLoad(client, staff_client) as load:
        await load.wait_for_progress()
        web_process.kill()
        await web_process.wait()

    await deployment.start_web_process()
    await load.retry_unacknowledged_uploads()

    assert load.acknowledged_ids < load.attempted_ids
    assert await check_sent_scans(client) == dict.fromkeys(load.attempted_ids, True)


async def test_cut_database_connections_give_a_clear_error_and_recover(context, client, staff_client):
    def cut_connections_until_a_request_fails():
        terminate_connections(context.settings.database_url)
        return load.errors

    await context.engine.dispose()
    async with UploadLoad(client, staff_client) as load:
        await load.wait_for_progress()
        await wait_until(cut_connections_until_a_request_fails)
        await load.wait_for_progress()
    await load.retry_unacknowledged_uploads()

    assert load.errors == {(503, "database_unavailable")}
    assert await check_sent_scans(client) == dict.fromkeys(load.attempted_ids, True)


@pytest.mark.skipif(not hasattr(resource, "prlimit"), reason="only Linux can limit a running process")
async def test_full_disk_gives_a_clear_error_and_recovers(web_process, client, staff_client):
    document_id = str(uuid4())
    # A file size limit fails the write part-way, as a full disk does, and needs no mount privilege.
    original_limits = resource.prlimit(web_process.pid, resource.RLIMIT_FSIZE)
    resource.prlimit(web_process.pid, resource.RLIMIT_FSIZE, (100_000, original_limits[1]))
    assert get_error(await upload_scan(client, staff_client, document_id)) == (507, "storage_full")

    resource.prlimit(web_process.pid, resource.RLIMIT_FSIZE, original_limits)
    await upload_scan(client, staff_client, document_id)

    assert await check_sent_scans(client) == {document_id: True}


def copy_installation(source_settings, target_settings, dump_path):
    """Back up and restore as docs/deployment.md describes: the database first, then the files."""
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, source_settings.database_url], check=True)
    shutil.copytree(source_settings.files_directory, target_settings.files_directory, dirs_exist_ok=True)
    restore_options = ["--no-owner", "--single-transaction", "--dbname", target_settings.database_url]
    subprocess.run(["pg_restore", *restore_options, dump_path], check=True)


async def test_backup_taken_during_uploads_restores_every_document(
    settings, empty_settings, deployment, web_process, client, staff_client, tmp_path
):
    async with UploadLoad(client, staff_client) as load:
        await load.wait_for_progress()
        ids_before_backup = set(load.acknowledged_ids)
        await asyncio.to_thread(copy_installation, settings, empty_settings, tmp_path / "heshu.dump")
    web_process.terminate()
    await web_process.wait()

    deployment.environment |= get_environment(empty_settings)
    await deployment.start_web_process()

    results = await check_sent_scans(client)
    assert results.keys() >= ids_before_backup
    assert all(results.values())


async def test_restored_database_sends_only_the_sms_queued_after_the_restore(
    settings, empty_settings, deployment, fake_gateway, admin_client, staff_client, tmp_path
):
    restored_meeting_url = await send_upcoming_meeting(admin_client, personIds=[admin_client.person_id])
    await asyncio.to_thread(copy_installation, settings, empty_settings, tmp_path / "heshu.dump")
    deployment.environment |= get_environment(empty_settings)
    await deployment.start_web_process()
    client = deployment.create_client(admin_client.headers)
    await send_upcoming_meeting(client, personIds=[staff_client.person_id])

    await deployment.start_worker()
    await wait_until(lambda: fake_gateway.messages)

    [restored_invitation] = (await get_tally(client, restored_meeting_url))["unconfirmedStaff"]
    assert restored_invitation["smsStatus"] == "failed"
    assert [message.phone for message in fake_gateway.messages] == [staff_client.person.phone]
