import asyncio

import pytest

from tests.documents.helpers import (
    create_routing,
    get_access_statuses,
    get_document,
    get_step_states,
    list_notification_kinds,
    list_tab,
    list_tab_ids,
    post_document,
    post_document_action,
    post_step_action,
    put_delegation,
)
from tests.helpers import deactivate_person, get_body, get_error


@pytest.fixture
async def routing_without_sender(sign_routing, sender_client, recipient_clients, admin_client):
    """A routing whose second step awaits reassignment and whose sender is deactivated."""
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve", comment="内部意见")
    await deactivate_person(admin_client, recipient_clients[1].person)
    await deactivate_person(admin_client, sender_client.person)
    return sign_routing


@pytest.mark.parametrize("index", [0, 1], ids=["pending", "waiting"])
async def test_open_step_goes_to_the_sender(sign_routing, sender_client, recipient_clients, admin_client, index):
    await deactivate_person(admin_client, recipient_clients[index].person)

    step = (await get_document(sender_client, sign_routing))["steps"][index]
    assert (step["state"], step["needsReassignment"]) == ("skipped", True)
    assert await list_tab_ids(sender_client, "toSign") == [sign_routing["id"]]
    assert await list_notification_kinds(sender_client) == ["document_to_reassign"]


async def test_routing_stops_at_a_step_that_awaits_reassignment(sign_routing, recipient_clients, admin_client):
    await deactivate_person(admin_client, recipient_clients[1].person)

    document = get_body(await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve"))

    assert (document["state"], get_step_states(document)) == ("routing", ["approved", "skipped", "waiting"])


async def test_reassigned_step_keeps_its_position(sign_routing, sender_client, recipient_clients, admin_client):
    await deactivate_person(admin_client, recipient_clients[0].person)

    step = sign_routing["steps"][0]
    document = get_body(await post_step_action(sender_client, step, "reassign", personId=admin_client.person_id))

    assert get_step_states(document) == ["skipped", "pending", "waiting", "waiting"]
    assert (document["steps"][1]["personId"], document["needsReassignment"]) == (admin_client.person_id, False)


async def test_signature_cannot_be_dismissed(sign_routing, sender_client, recipient_clients, admin_client):
    await deactivate_person(admin_client, recipient_clients[0].person)

    response = await post_step_action(sender_client, sign_routing["steps"][0], "dismiss")

    assert get_error(response) == (409, "wrong_step_action")


async def test_dismissing_the_last_reader_completes_the_document(sender_client, staff_client, admin_client):
    document = await create_routing(sender_client, [staff_client], mode="read")
    await deactivate_person(admin_client, staff_client.person)

    assert get_body(await post_step_action(sender_client, document["steps"][0], "dismiss"))["state"] == "completed"


async def test_forwarded_reader_needs_no_reassignment(sign_routing, sender_client, staff_client, admin_client):
    await post_document_action(sender_client, sign_routing, "forward", personIds=[staff_client.person_id])

    await deactivate_person(admin_client, staff_client.person)

    step = (await get_document(sender_client, sign_routing))["steps"][-1]
    assert (step["state"], step["needsReassignment"]) == ("skipped", False)


async def test_admin_sees_only_the_title_and_steps(routing_without_sender, admin_client):
    [row] = await list_tab(admin_client, "toSign")
    document = await get_document(admin_client, routing_without_sender)

    assert (document["allowedActions"], document["steps"][0]["comment"]) == (["reassign"], None)
    assert (row["sizeBytes"], document["fileName"]) == (None, None)
    assert get_error(await admin_client.get(routing_without_sender["fileUrl"])) == (404, "not_found")
    assert get_error(await admin_client.get(f"/documents/{document['id']}/slip")) == (404, "not_found")


@pytest.mark.parametrize(("search", "expected_row_count"), [("值班", 1), ("溪政办", 0)])
async def test_admin_search_ignores_a_hidden_reference_number(
    sender_client, staff_client, admin_client, search, expected_row_count
):
    await create_routing(sender_client, [staff_client], title="值班通知", referenceNumber="溪政办〔2027〕3号")
    await create_routing(sender_client, [admin_client], title="另一份公文")
    await deactivate_person(admin_client, staff_client.person)
    await deactivate_person(admin_client, sender_client.person)

    assert len(await list_tab(admin_client, "toSign", search=search)) == expected_row_count


async def test_admin_cannot_assign_themselves(routing_without_sender, admin_client):
    step = routing_without_sender["steps"][1]

    response = await post_step_action(admin_client, step, "reassign", personId=admin_client.person_id)

    assert get_error(response) == (403, "forbidden")


async def test_admin_loses_access_after_reassigning(routing_without_sender, admin_client, staff_client):
    step = routing_without_sender["steps"][1]

    get_body(await post_step_action(admin_client, step, "reassign", personId=staff_client.person_id))

    assert await get_access_statuses(admin_client, routing_without_sender) == {404}


async def test_repeated_reassignment_changes_nothing(routing_without_sender, admin_client, staff_client):
    step = routing_without_sender["steps"][1]
    first_result = get_body(await post_step_action(admin_client, step, "reassign", personId=staff_client.person_id))

    response = await post_step_action(admin_client, step, "reassign", personId=staff_client.person_id)

    assert get_body(response) == first_result


async def test_admin_sees_nothing_while_the_sender_is_active(sign_routing, recipient_clients, admin_client):
    await deactivate_person(admin_client, recipient_clients[0].person)

    assert await get_access_statuses(admin_client, sign_routing) == {404}


async def test_deactivated_person_cannot_be_a_recipient(sender_client, staff_client, admin_client):
    await deactivate_person(admin_client, staff_client.person)

    assert get_error(await post_document(sender_client, [staff_client])) == (409, "person_inactive")


async def test_deactivating_the_delegate_ends_the_delegation(sender_client, staff_client, admin_client):
    await put_delegation(sender_client, staff_client)

    await deactivate_person(admin_client, staff_client.person)

    assert get_body(await sender_client.get("/delegation")) == {"delegation": None}


async def test_approval_during_deactivation_leaves_no_step_with_that_person(
    sign_routing, recipient_clients, admin_client
):
    await asyncio.gather(
        deactivate_person(admin_client, recipient_clients[1].person),
        post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve"),
    )

    assert get_step_states(await get_document(recipient_clients[0], sign_routing)) == ["approved", "skipped", "waiting"]
