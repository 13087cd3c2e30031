import asyncio

import pytest

from tests.documents.helpers import (
    get_document,
    get_step_states,
    list_notification_kinds,
    post_step_action,
)
from tests.helpers import get_body, get_error, list_notifications


async def test_first_approval_activates_only_the_second_step(sign_routing, recipient_clients):
    response = await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve")

    assert get_step_states(get_body(response)) == ["approved", "pending", "waiting"]


async def test_approval_needs_no_body(sign_routing, recipient_clients):
    response = await recipient_clients[0].post(f"/route-steps/{sign_routing['steps'][0]['id']}/approve")

    assert get_body(response)["steps"][0]["state"] == "approved"


async def test_last_approval_completes_the_document(sign_routing, sender_client, recipient_clients):
    for client, step in zip(recipient_clients, sign_routing["steps"], strict=True):
        document = get_body(await post_step_action(client, step, "approve"))

    assert document["state"] == "completed"
    assert await list_notification_kinds(sender_client) == ["document_completed"]


async def test_read_routing_completes_when_everyone_has_read(read_routing, recipient_clients):
    states = [
        get_body(await post_step_action(client, step, "read"))["state"]
        for client, step in zip(recipient_clients, read_routing["steps"], strict=True)
    ]

    assert states == ["routing", "routing", "completed"]


async def test_simultaneous_reads_complete_the_document_once(read_routing, sender_client, recipient_clients):
    pairs = zip(recipient_clients, read_routing["steps"], strict=True)

    await asyncio.gather(*(post_step_action(client, step, "read") for client, step in pairs))

    assert await list_notification_kinds(sender_client) == ["document_completed"]


async def test_return_ends_the_routing_and_shows_the_sender_the_comment(sign_routing, sender_client, recipient_clients):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve")

    await post_step_action(recipient_clients[1], sign_routing["steps"][1], "return", comment="请补充经费来源")

    document = await get_document(sender_client, sign_routing)
    assert (document["state"], get_step_states(document)) == ("returned", ["approved", "returned", "skipped"])
    assert document["steps"][1]["comment"] == "请补充经费来源"
    assert await list_notification_kinds(sender_client) == ["document_returned"]


@pytest.mark.parametrize("body", [{}, {"comment": " \n"}, {"comment": "长" * 501}])
async def test_return_requires_a_valid_comment(sign_routing, recipient_clients, body):
    response = await post_step_action(recipient_clients[0], sign_routing["steps"][0], "return", **body)

    assert get_error(response) == (422, "validation_failed")


async def test_simultaneous_approvals_take_effect_once(sign_routing, recipient_clients):
    step = sign_routing["steps"][0]

    responses = await asyncio.gather(*(post_step_action(recipient_clients[0], step, "approve") for _ in range(5)))

    assert [get_step_states(get_body(response)) for response in responses] == [["approved", "pending", "waiting"]] * 5
    assert await list_notification_kinds(recipient_clients[1]) == ["document_to_sign"]


async def test_repeated_approval_keeps_the_first_comment(sign_routing, recipient_clients):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve", comment="同意")

    response = await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve", comment="再议")

    assert get_body(response)["steps"][0]["comment"] == "同意"


async def test_approved_step_cannot_be_returned(sign_routing, recipient_clients):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve")

    response = await post_step_action(recipient_clients[0], sign_routing["steps"][0], "return", comment="再议")

    assert get_error(response) == (409, "step_not_pending")


async def test_waiting_signer_cannot_approve_early(sign_routing, recipient_clients):
    response = await post_step_action(recipient_clients[1], sign_routing["steps"][1], "approve")

    assert get_error(response) == (404, "not_found")


async def test_sender_cannot_approve_another_persons_step(sign_routing, sender_client):
    assert get_error(await post_step_action(sender_client, sign_routing["steps"][0], "approve")) == (403, "forbidden")


async def test_sign_step_cannot_be_marked_read(sign_routing, recipient_clients):
    response = await post_step_action(recipient_clients[0], sign_routing["steps"][0], "read")

    assert get_error(response) == (409, "wrong_step_action")


async def test_step_keeps_the_actors_details_as_they_were(sign_routing, recipient_clients, admin_client):
    signer_client = recipient_clients[0]
    await post_step_action(signer_client, sign_routing["steps"][0], "approve")

    get_body(await admin_client.patch(f"/people/{signer_client.person_id}", json={"name": "周卫冬", "title": "局长"}))

    step = (await get_document(signer_client, sign_routing))["steps"][0]
    assert step["actor"] == step["assignee"] == {"name": "周卫东", "title": "主任", "departmentName": "综合办公室"}


async def test_decision_marks_its_notification_as_read(sign_routing, recipient_clients):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve")

    [notification] = await list_notifications(recipient_clients[0])
    assert notification["readAt"] is not None
