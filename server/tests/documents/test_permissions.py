from tests.documents.helpers import get_access_statuses, get_document, post_step_action


async def test_sender_and_reached_signer_can_open_the_document(sign_routing, sender_client, recipient_clients):
    assert await get_access_statuses(sender_client, sign_routing) == {200}
    assert await get_access_statuses(recipient_clients[0], sign_routing) == {200}


async def test_waiting_signer_cannot_open_the_document(sign_routing, recipient_clients):
    assert await get_access_statuses(recipient_clients[1], sign_routing) == {404}


async def test_no_role_gives_access(sign_routing, staff_client, admin_client, manager_client):
    for client in (staff_client, admin_client, manager_client):
        assert await get_access_statuses(client, sign_routing) == {404}


async def test_signer_after_a_return_never_gains_access(sign_routing, recipient_clients):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "return", comment="再议")

    assert await get_access_statuses(recipient_clients[1], sign_routing) == {404}


async def test_sender_may_forward_export_remind_and_withdraw(sign_routing):
    assert set(sign_routing["allowedActions"]) == {"forward", "exportSlip", "remind", "withdraw"}


async def test_current_signer_may_decide_assign_forward_and_export(sign_routing, recipient_clients):
    document = await get_document(recipient_clients[0], sign_routing)

    assert set(document["allowedActions"]) == {"approve", "return", "transfer", "addSigner", "forward", "exportSlip"}
    assert document["actionableStepId"] == sign_routing["steps"][0]["id"]
