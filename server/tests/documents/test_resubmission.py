from uuid import uuid4

import pytest

from tests.documents.helpers import (
    PDF_CONTENT,
    create_image,
    create_routing,
    get_document,
    post_document,
    post_document_action,
    post_step_action,
    put_draft,
)
from tests.helpers import get_body, get_error


@pytest.fixture
async def returned_document(sign_routing, recipient_clients):
    return get_body(await post_step_action(recipient_clients[0], sign_routing["steps"][0], "return", comment="再议"))


async def test_earlier_file_and_trail_stay_linked(returned_document, sender_client, recipient_clients):
    document = await create_routing(
        sender_client,
        recipient_clients,
        previousDocumentId=returned_document["id"],
        file=("a.png", create_image("PNG")),
    )

    earlier = await get_document(recipient_clients[0], returned_document)
    assert (document["previousDocumentId"], earlier["nextDocumentId"]) == (earlier["id"], document["id"])
    assert earlier["steps"] == returned_document["steps"]
    assert (await sender_client.get(earlier["fileUrl"])).content == PDF_CONTENT


async def test_link_to_an_inaccessible_earlier_document_is_hidden(returned_document, sender_client, staff_client):
    document = await create_routing(sender_client, [staff_client], previousDocumentId=returned_document["id"])

    assert (await get_document(staff_client, document))["previousDocumentId"] is None


async def test_withdrawn_document_is_resubmitted_with_the_same_file(sign_routing, sender_client, staff_client):
    await post_document_action(sender_client, sign_routing, "withdraw")

    document = await create_routing(
        sender_client, [staff_client], previousDocumentId=sign_routing["id"], file=None, fileSourceId=sign_routing["id"]
    )

    assert (await staff_client.get(document["fileUrl"])).content == PDF_CONTENT


async def test_deleting_a_resubmission_draft_keeps_the_shared_file(returned_document, sender_client):
    draft_id, earlier_id = uuid4(), returned_document["id"]
    get_body(
        await put_draft(sender_client, draft_id, previousDocumentId=earlier_id, file=None, fileSourceId=earlier_id)
    )

    await sender_client.delete(f"/documents/{draft_id}/draft")

    assert (await sender_client.get(returned_document["fileUrl"])).content == PDF_CONTENT


async def test_document_in_progress_cannot_be_resubmitted(sign_routing, sender_client, staff_client):
    response = await post_document(sender_client, [staff_client], previousDocumentId=sign_routing["id"])

    assert get_error(response) == (409, "document_not_resubmittable")


async def test_document_is_resubmitted_only_once(returned_document, sender_client, staff_client):
    await create_routing(sender_client, [staff_client], previousDocumentId=returned_document["id"])

    response = await post_document(sender_client, [staff_client], previousDocumentId=returned_document["id"])

    assert get_error(response) == (409, "document_not_resubmittable")
