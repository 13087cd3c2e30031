import asyncio

from tests.documents.helpers import (
    get_access_statuses,
    get_document,
    get_step_states,
    list_notification_kinds,
    list_tab_ids,
    post_document_action,
    post_step_action,
)
from tests.helpers import get_body, get_error


async def test_withdrawal_ends_the_recipients_access(sign_routing, sender_client, recipient_clients):
    document = get_body(await post_document_action(sender_client, sign_routing, "withdraw"))

    assert document["state"] == "withdrawn"
    assert await get_access_statuses(recipient_clients[0], sign_routing) == {404}
    assert await list_tab_ids(recipient_clients[0], "toSign") == []


async def test_withdrawal_deletes_the_recipients_notifications(sign_routing, sender_client, recipient_clients):
    assert await list_notification_kinds(recipient_clients[0]) == ["document_to_sign"]

    await post_document_action(sender_client, sign_routing, "withdraw")

    assert await list_notification_kinds(recipient_clients[0]) == []


async def test_repeated_withdrawal_changes_nothing(sign_routing, sender_client):
    first_result = get_body(await post_document_action(sender_client, sign_routing, "withdraw"))

    assert get_body(await post_document_action(sender_client, sign_routing, "withdraw")) == first_result


async def test_withdrawal_is_rejected_after_the_first_action(read_routing, sender_client, recipient_clients):
    await post_step_action(recipient_clients[2], read_routing["steps"][2], "read")

    response = await post_document_action(sender_client, read_routing, "withdraw")

    assert get_error(response) == (409, "document_already_acted_on")


async def test_only_the_sender_withdraws(sign_routing, recipient_clients, staff_client):
    assert get_error(await post_document_action(recipient_clients[0], sign_routing, "withdraw")) == (403, "forbidden")
    assert get_error(await post_document_action(staff_client, sign_routing, "withdraw")) == (404, "not_found")


async def test_action_after_withdrawal_names_the_cause(read_routing, sender_client, recipient_clients):
    await post_document_action(sender_client, read_routing, "withdraw")

    response = await post_step_action(recipient_clients[0], read_routing["steps"][0], "read")

    assert get_error(response) == (409, "document_withdrawn")


async def test_one_of_a_simultaneous_withdrawal_and_approval_succeeds(sign_routing, sender_client, recipient_clients):
    responses = await asyncio.gather(
        post_document_action(sender_client, sign_routing, "withdraw"),
        post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve"),
    )

    document = await get_document(sender_client, sign_routing)
    assert (document["state"], get_step_states(document)[0], list(map(get_error, responses))) in [
        ("withdrawn", "skipped", [(200, None), (409, "document_withdrawn")]),
        ("routing", "approved", [(409, "document_already_acted_on"), (200, None)]),
    ]
