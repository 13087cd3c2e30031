from uuid import UUID

import pytest

from heshu.audit.models import AuditAction, AuditEvent
from heshu.documents import withdrawal
from tests.documents.helpers import (
    create_routing,
    get_document,
    get_step_states,
    list_stored_files,
    post_step_action,
)
from tests.helpers import get_body, get_error


@pytest.fixture
def purge_document(context):
    async def purge_document(document):
        async with context.db_session_factory.begin() as db_session:
            await withdrawal.purge_document(
                db_session,
                document_id=UUID(document["id"]),
                files_directory=context.settings.files_directory,
                now=context.clock.get_time(),
            )

    return purge_document


async def test_purge_deletes_the_file(sign_routing, sender_client, purge_document, settings):
    await purge_document(sign_routing)

    assert list_stored_files(settings) == []
    assert get_error(await sender_client.get(sign_routing["fileUrl"])) == (404, "file_purged")


async def test_purge_ends_the_routing_and_keeps_the_trail(sign_routing, recipient_clients, purge_document):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve")

    await purge_document(sign_routing)

    document = await get_document(recipient_clients[0], sign_routing)
    assert (document["state"], document["fileUrl"]) == ("withdrawn", None)
    assert get_step_states(document) == ["approved", "skipped", "skipped"]


async def test_purged_document_fails_the_phones_access_check(sign_routing, sender_client, purge_document):
    await purge_document(sign_routing)

    response = await sender_client.post("/documents/access-check", json={"documentIds": [sign_routing["id"]]})

    assert get_body(response) == {"documentIds": []}


async def test_repeated_purge_is_audited_once(sign_routing, purge_document, fetch_rows):
    await purge_document(sign_routing)
    await purge_document(sign_routing)

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.DOCUMENT_PURGED)
    assert str(event.subject_id) == sign_routing["id"]


async def test_purge_ends_a_resubmission_of_the_same_file(
    sign_routing, sender_client, recipient_clients, purge_document
):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "return", comment="再议")
    earlier_id = sign_routing["id"]
    resubmission = await create_routing(
        sender_client, recipient_clients, previousDocumentId=earlier_id, file=None, fileSourceId=earlier_id
    )

    await purge_document(sign_routing)

    assert (await get_document(sender_client, resubmission))["state"] == "withdrawn"
