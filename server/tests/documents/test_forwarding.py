import asyncio

from tests.documents.helpers import (
    create_routing,
    get_document,
    get_step_states,
    list_notification_kinds,
    list_tab_ids,
    post_document_action,
    post_step_action,
)
from tests.helpers import get_body, get_error


async def post_forward(client, document, reader_clients):
    person_ids = [reader_client.person_id for reader_client in reader_clients]
    return await post_document_action(client, document, "forward", personIds=person_ids)


async def test_forwarded_reader_gets_a_read_task(sign_routing, recipient_clients, staff_client):
    step = get_body(await post_forward(recipient_clients[0], sign_routing, [staff_client]))["steps"][-1]

    assert (step["origin"], step["addedByName"]) == ("forward", "周卫东")
    assert await list_tab_ids(staff_client, "toRead") == [sign_routing["id"]]


async def test_forwarded_reader_does_not_block_completion(sender_client, recipient_clients, staff_client):
    document = await create_routing(sender_client, recipient_clients[:1], mode="read")
    await post_forward(sender_client, document, [staff_client])

    document = get_body(await post_step_action(recipient_clients[0], document["steps"][0], "read"))

    assert (document["state"], get_step_states(document)) == ("completed", ["read", "pending"])


async def test_forwarding_does_not_reopen_a_completed_document(sender_client, recipient_clients, staff_client):
    document = await create_routing(sender_client, recipient_clients[:1])
    await post_step_action(recipient_clients[0], document["steps"][0], "approve")

    document = get_body(await post_forward(sender_client, document, [staff_client]))
    await post_step_action(staff_client, document["steps"][1], "read")

    assert document["state"] == "completed"
    assert await list_notification_kinds(sender_client) == ["document_completed"]


async def test_sender_and_recipients_get_no_duplicate_task(sign_routing, sender_client, recipient_clients):
    response = await post_forward(recipient_clients[0], sign_routing, [sender_client, *recipient_clients])

    assert get_body(response)["steps"] == sign_routing["steps"]


async def test_simultaneous_forwards_add_one_step(read_routing, sender_client, recipient_clients, staff_client):
    await asyncio.gather(*(post_forward(client, read_routing, [staff_client]) for client in recipient_clients))

    assert len((await get_document(sender_client, read_routing))["steps"]) == 4


async def test_colleague_without_access_cannot_forward(sign_routing, staff_client, admin_client):
    assert get_error(await post_forward(staff_client, sign_routing, [admin_client])) == (404, "not_found")


async def test_withdrawn_document_cannot_be_forwarded(sign_routing, sender_client, staff_client):
    await post_document_action(sender_client, sign_routing, "withdraw")

    assert get_error(await post_forward(sender_client, sign_routing, [staff_client])) == (409, "document_not_routing")
