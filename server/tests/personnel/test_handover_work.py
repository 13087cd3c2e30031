"""The work that a handover moves."""

import asyncio

import pytest

from tests.access.helpers import create_door, get_pass, set_grant
from tests.directory.helpers import post_handover
from tests.documents.helpers import create_routing, list_tab_ids, post_step_action
from tests.helpers import deactivate_person, get_body, get_error
from tests.meetings.helpers import send_meeting


@pytest.fixture
async def predecessor_client(create_client):
    return await create_client()


@pytest.fixture
async def successor(create_person):
    return await create_person()


@pytest.fixture
async def document(staff_client, predecessor_client):
    return await create_routing(staff_client, [predecessor_client])


@pytest.fixture
async def meeting(admin_client, predecessor_client):
    meeting_url = await send_meeting(admin_client, [predecessor_client.person])
    return get_body(await admin_client.get(meeting_url))


@pytest.fixture
async def door(manager_client, predecessor_client):
    door = await create_door(manager_client, "档案室")
    get_body(await set_grant(manager_client, door, predecessor_client.person_id))
    return door


@pytest.fixture
def hand_over(admin_client, predecessor_client, successor, create_client):
    """Return a function that hands over with the number, and returns the successor's client."""

    async def hand_over(**options):
        fields = {"successorId": str(successor.id), "transferPhone": True} | options
        get_body(await post_handover(admin_client, predecessor_client.person, **fields))
        return await create_client(successor)

    return hand_over


@pytest.mark.parametrize("is_deactivated", [False, True])
async def test_preview_lists_what_can_move(admin_client, predecessor_client, document, meeting, door, is_deactivated):
    if is_deactivated:
        await deactivate_person(admin_client, predecessor_client.person)

    preview = get_body(await admin_client.get(f"/people/{predecessor_client.person_id}/handover"))

    titles = [item["title"] for item in preview["documents"] + preview["invitations"] + preview["grants"]]
    assert titles == [document["title"], meeting["title"], door["name"]]


async def test_pending_step_reaches_the_successors_inbox(hand_over, document):
    assert await list_tab_ids(await hand_over(), "toSign") == [document["id"]]


async def test_notice_of_a_moved_invitation_goes_to_the_transferred_number(
    hand_over, predecessor_client, meeting, send_queued_sms, sms_gateway
):
    await hand_over()
    await send_queued_sms()

    phones = [message.phone for message in sms_gateway.messages if meeting["title"] in message.text]
    assert phones == [predecessor_client.person.phone]


@pytest.mark.parametrize(("options", "expected_door_count"), [({}, 0), ({"transferGrants": True}, 1)])
async def test_successor_gets_door_grants_on_request(hand_over, door, options, expected_door_count):
    successor_client = await hand_over(**options)

    assert len((await get_pass(successor_client))["doors"]) == expected_door_count


async def test_admin_cannot_hand_documents_over_to_themselves(admin_client, predecessor_client, document):
    response = await post_handover(admin_client, predecessor_client.person, successorId=admin_client.person_id)

    assert get_error(response) == (409, "successor_is_actor")


async def test_step_that_becomes_pending_during_a_handover_reaches_the_successor(
    hand_over, staff_client, manager_client, predecessor_client
):
    document = await create_routing(staff_client, [manager_client, predecessor_client])

    successor_client, _ = await asyncio.gather(
        hand_over(), post_step_action(manager_client, document["steps"][0], "approve")
    )

    assert await list_tab_ids(successor_client, "toSign") == [document["id"]]
