import asyncio
from uuid import uuid4

import pytest

from tests.documents.helpers import (
    create_routing,
    get_step_states,
    list_notification_kinds,
    list_stored_files,
    list_tab_ids,
    post_document,
)
from tests.helpers import get_body, get_error


async def test_sign_routing_starts_with_only_the_first_step_pending(sender_client, recipient_clients):
    response = await post_document(sender_client, recipient_clients)

    assert (response.status_code, response.json()["state"]) == (201, "routing")
    assert get_step_states(response.json()) == ["pending", "waiting", "waiting"]


async def test_read_routing_starts_with_every_step_pending(read_routing):
    assert get_step_states(read_routing) == ["pending", "pending", "pending"]


async def test_sending_notifies_only_the_first_signer(sign_routing, recipient_clients):
    assert [await list_notification_kinds(client) for client in recipient_clients] == [["document_to_sign"], [], []]


async def test_repeated_recipient_gets_one_step(sender_client, staff_client):
    document = await create_routing(sender_client, [staff_client, staff_client])

    assert [step["personId"] for step in document["steps"]] == [staff_client.person_id]


async def test_simultaneous_replays_create_one_document_and_one_file(sender_client, staff_client, settings):
    document_id = str(uuid4())

    await asyncio.gather(*(create_routing(sender_client, [staff_client], id=document_id) for _ in range(4)))

    assert await list_tab_ids(sender_client, "sent") == [document_id]
    assert len(list_stored_files(settings)) == 1


async def test_replay_returns_the_first_result(sender_client, staff_client, sign_routing):
    response = await post_document(sender_client, [staff_client], id=sign_routing["id"], title="另一个标题")

    assert get_body(response) == sign_routing


async def test_id_of_another_persons_document_is_rejected(staff_client, sender_client, sign_routing):
    response = await post_document(staff_client, [sender_client], id=sign_routing["id"])

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    "fields",
    [{"title": "  "}, {"title": "长" * 121}, {"title": "a\x00"}, {"recipientIds": []}, {"file": None}, {"mode": "x"}],
)
async def test_invalid_fields_are_rejected_before_the_file_is_stored(sender_client, staff_client, settings, fields):
    response = await post_document(sender_client, [staff_client], **fields)

    assert get_error(response) == (422, "validation_failed")
    assert list_stored_files(settings) == []


async def test_more_than_50_signers_are_rejected(sender_client, create_person):
    recipient_ids = [str((await create_person()).id) for _ in range(51)]

    response = await post_document(sender_client, [], recipientIds=recipient_ids)

    assert get_error(response) == (422, "too_many_recipients")
