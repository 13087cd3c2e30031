from tests.documents.helpers import (
    create_routing,
    get_access_statuses,
    get_document,
    get_step_states,
    hand_over_post,
    list_tab_ids,
    post_step_action,
)
from tests.helpers import deactivate_person


async def test_pending_step_moves_to_the_successor(sign_routing, recipient_clients, admin_client, staff_client):
    await hand_over_post(admin_client, recipient_clients[0], staff_client)

    document = await get_document(staff_client, sign_routing)
    step = document["steps"][1]
    assert get_step_states(document) == ["skipped", "pending", "waiting", "waiting"]
    assert (step["personId"], step["origin"], step["addedByName"]) == (staff_client.person_id, "handover", "周卫东")


async def test_step_of_an_already_deactivated_person_moves(sign_routing, recipient_clients, admin_client, staff_client):
    await deactivate_person(admin_client, recipient_clients[0].person)

    await hand_over_post(admin_client, recipient_clients[0], staff_client)

    assert await list_tab_ids(staff_client, "toSign") == [sign_routing["id"]]
    assert not (await get_document(staff_client, sign_routing))["needsReassignment"]


async def test_successor_cannot_open_what_the_predecessor_signed(
    sign_routing, recipient_clients, admin_client, staff_client
):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve")

    await hand_over_post(admin_client, recipient_clients[0], staff_client)

    assert await get_access_statuses(staff_client, sign_routing) == {404}


async def test_only_unfinished_sent_routings_move(sign_routing, sender_client, admin_client, staff_client):
    finished_document = await create_routing(sender_client, [admin_client])
    await post_step_action(admin_client, finished_document["steps"][0], "approve")

    await hand_over_post(admin_client, sender_client, staff_client)

    assert await list_tab_ids(staff_client, "sent") == [sign_routing["id"]]


async def test_moved_routing_keeps_its_author(sign_routing, sender_client, admin_client, staff_client):
    await hand_over_post(admin_client, sender_client, staff_client)

    document = await get_document(staff_client, sign_routing)
    assert (document["senderId"], document["authorName"]) == (staff_client.person_id, "林晓雯")


async def test_successor_who_is_already_a_signer_gets_no_second_step(
    sign_routing, sender_client, recipient_clients, admin_client
):
    await hand_over_post(admin_client, recipient_clients[0], recipient_clients[1])

    document = await get_document(sender_client, sign_routing)
    assert (get_step_states(document), document["needsReassignment"]) == (["skipped", "waiting", "waiting"], True)
