import asyncio
import shutil
import subprocess

import pytest

from heshu.core.context import create_app_context
from tests.documents.helpers import create_routing
from tests.helpers import wait_until
from tests.meetings.helpers import get_tally
from tests.operations.deployment import get_environment
from tests.operations.helpers import check_sent_scans, run_fallback_job, send_upcoming_meeting
from tests.operations.upload_load import UploadLoad


@pytest.fixture
async def restored_context(empty_settings, clock):
    context = create_app_context(empty_settings, clock=clock)
    yield context
    await context.engine.dispose()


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


async def test_restored_database_reminds_only_of_tasks_created_after_the_restore(
    settings, restored_context, deployment, admin_client, manager_client, staff_client, tmp_path
):
    await create_routing(admin_client, [manager_client], urgency="urgent")
    await asyncio.to_thread(copy_installation, settings, restored_context.settings, tmp_path / "heshu.dump")
    deployment.environment |= get_environment(restored_context.settings)
    await deployment.start_web_process()
    await create_routing(deployment.create_client(admin_client.headers), [staff_client], urgency="urgent")

    assert await run_fallback_job(restored_context) == [staff_client.person.phone]
