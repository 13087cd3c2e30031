from uuid import uuid4

import pytest

from tests.documents.helpers import (
    PDF_CONTENT,
    create_image,
    create_routing,
    get_access_statuses,
    get_step_states,
    list_notification_kinds,
    list_stored_files,
    list_tab,
    post_document,
    put_draft,
)
from tests.helpers import get_body, get_error


@pytest.fixture
async def draft(sender_client, recipient_clients):
    return get_body(await put_draft(sender_client, uuid4(), recipient_clients))


async def test_draft_needs_no_file_or_recipient(sender_client):
    get_body(await put_draft(sender_client, uuid4(), file=None, title="草稿"))

    [row] = await list_tab(sender_client, "sent")
    assert (row["title"], row["state"], row["fileUrl"]) == ("草稿", "draft", None)


async def test_draft_is_hidden_from_its_recipients(draft, recipient_clients):
    assert await get_access_statuses(recipient_clients[0], draft) == {404}
    assert await list_notification_kinds(recipient_clients[0]) == []


async def test_draft_is_sent_with_its_saved_file_and_new_fields(draft, sender_client, recipient_clients):
    document = await create_routing(
        sender_client, recipient_clients[:2], id=draft["id"], title="定稿", file=None, fileSourceId=draft["id"]
    )

    assert (document["id"], document["title"], document["state"]) == (draft["id"], "定稿", "routing")
    assert get_step_states(document) == ["pending", "waiting"]
    assert (await recipient_clients[0].get(document["fileUrl"])).content == PDF_CONTENT


async def test_replacing_the_file_deletes_the_previous_one(draft, sender_client, settings):
    get_body(await put_draft(sender_client, draft["id"], file=("a.png", create_image("PNG"))))

    assert [path.read_bytes() for path in list_stored_files(settings)] == [create_image("PNG")]


async def test_rejected_replacement_keeps_the_previous_file(draft, sender_client):
    response = await put_draft(sender_client, draft["id"], file=("a.txt", b"text"))

    assert get_error(response) == (415, "unsupported_file_type")
    assert (await sender_client.get(draft["fileUrl"])).content == PDF_CONTENT


async def test_deleting_a_draft_deletes_its_file(draft, sender_client, settings):
    await sender_client.delete(f"/documents/{draft['id']}/draft")

    assert await list_tab(sender_client, "sent") == []
    assert list_stored_files(settings) == []


async def test_sent_document_cannot_be_edited(sign_routing, sender_client):
    assert get_error(await put_draft(sender_client, sign_routing["id"])) == (409, "document_not_draft")


async def test_sent_document_cannot_be_deleted(sign_routing, sender_client):
    response = await sender_client.delete(f"/documents/{sign_routing['id']}/draft")

    assert get_error(response) == (409, "document_not_draft")


async def test_file_of_another_persons_draft_cannot_be_reused(draft, staff_client, admin_client):
    response = await post_document(staff_client, [admin_client], file=None, fileSourceId=draft["id"])

    assert get_error(response) == (404, "not_found")
