import pytest

from tests.documents.helpers import get_step_states, list_tab_ids, post_document_action, post_step_action
from tests.helpers import get_body, get_error


@pytest.fixture
def post_assignment(sign_routing, recipient_clients):
    """Return a function with which the first signer transfers their step or adds a signer."""
    return lambda action, target_client: post_step_action(
        recipient_clients[0], sign_routing["steps"][0], action, personId=target_client.person_id
    )


def get_provenance(step):
    return step["personId"], step["origin"], step["addedByName"]


async def test_transfer_replaces_the_step_and_names_who_did_so(post_assignment, staff_client):
    document = get_body(await post_assignment("transfer", staff_client))

    assert get_step_states(document) == ["skipped", "pending", "waiting", "waiting"]
    assert get_provenance(document["steps"][1]) == (staff_client.person_id, "transfer", "周卫东")


async def test_added_signer_follows_the_current_step(post_assignment, staff_client):
    document = get_body(await post_assignment("add-signer", staff_client))

    assert get_step_states(document) == ["pending", "waiting", "waiting", "waiting"]
    assert get_provenance(document["steps"][1]) == (staff_client.person_id, "addition", "周卫东")
    assert [step["order"] for step in document["steps"]] == [1, 2, 3, 4]


@pytest.mark.parametrize("action", ["transfer", "add-signer"])
async def test_repeated_assignment_changes_nothing(post_assignment, staff_client, action):
    first_result = get_body(await post_assignment(action, staff_client))

    assert get_body(await post_assignment(action, staff_client)) == first_result


@pytest.mark.parametrize("action", ["transfer", "add-signer"])
async def test_existing_signer_cannot_be_assigned_again(post_assignment, recipient_clients, action):
    assert get_error(await post_assignment(action, recipient_clients[2])) == (409, "duplicate_task")


async def test_step_cannot_be_transferred_to_the_sender(post_assignment, sender_client):
    assert get_error(await post_assignment("transfer", sender_client)) == (409, "sender_cannot_sign")


@pytest.mark.parametrize("action", ["transfer", "add-signer"])
async def test_only_the_current_signer_assigns(sign_routing, sender_client, staff_client, action):
    response = await post_step_action(sender_client, sign_routing["steps"][0], action, personId=staff_client.person_id)

    assert get_error(response) == (403, "forbidden")


async def test_sign_task_supersedes_a_forwarded_copy(post_assignment, sign_routing, sender_client, staff_client):
    await post_document_action(sender_client, sign_routing, "forward", personIds=[staff_client.person_id])

    get_body(await post_assignment("transfer", staff_client))

    assert await list_tab_ids(staff_client, "toRead") == []
    assert await list_tab_ids(staff_client, "toSign") == [sign_routing["id"]]


async def test_step_of_an_active_person_cannot_be_reassigned(sign_routing, sender_client, staff_client):
    step = sign_routing["steps"][0]

    response = await post_step_action(sender_client, step, "reassign", personId=staff_client.person_id)

    assert get_error(response) == (409, "step_not_reassignable")
