import resource
from uuid import uuid4

import pytest

from dev.scans import create_scan
from tests.documents.helpers import post_document
from tests.helpers import get_error, terminate_connections, wait_until
from tests.operations.helpers import check_sent_scans, upload_scan
from tests.operations.upload_load import UploadLoad


async def test_web_process_killed_during_uploads_loses_no_acknowledged_document(
    deployment, web_process, client, staff_client
):
    async with UploadLoad(client, staff_client) as load:
        await load.wait_for_progress()
        web_process.kill()
        await web_process.wait()
        await load.wait_for_clients_to_stop()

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


async def test_upload_is_spooled_only_in_the_configured_directory(deployment, admin_client, staff_client, tmp_path):
    spool_directory = tmp_path / "spool"
    spool_directory.mkdir()
    deployment.environment["TMPDIR"] = str(spool_directory)
    await deployment.start_web_process()
    spool_directory.rmdir()
    file = ("扫描件.png", create_scan("spooled", size_bytes=2_000_000))

    response = await post_document(deployment.create_client(admin_client.headers), [staff_client], file=file)

    assert get_error(response) == (500, "internal_error")
