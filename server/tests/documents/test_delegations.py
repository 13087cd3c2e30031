from datetime import datetime, timedelta

import pytest

from tests.documents.helpers import (
    get_access_statuses,
    list_notification_kinds,
    list_tab_ids,
    post_step_action,
    put_delegation,
)
from tests.helpers import get_body, get_error


@pytest.fixture
async def delegate_client(create_client, sign_routing, recipient_clients):
    """The delegate of the first signer, named after that signer's step became pending."""
    client = await create_client(name="许明辉")
    get_body(await put_delegation(recipient_clients[0], client))
    return client


async def test_delegation_covers_a_step_that_is_already_pending(sign_routing, delegate_client):
    assert await list_tab_ids(delegate_client, "toSign") == [sign_routing["id"]]
    assert await list_notification_kinds(delegate_client) == ["document_to_sign"]


async def test_delegate_is_notified_when_a_step_becomes_pending(sign_routing, recipient_clients, staff_client):
    await put_delegation(recipient_clients[1], staff_client)

    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve")

    assert await list_notification_kinds(staff_client) == ["document_to_sign"]


async def test_trail_names_the_delegate_and_the_assignee(sign_routing, delegate_client):
    step = get_body(await post_step_action(delegate_client, sign_routing["steps"][0], "approve"))["steps"][0]

    assert (step["state"], step["actor"]["name"], step["assignee"]["name"]) == ("approved", "许明辉", "周卫东")


async def test_delegated_decision_is_in_done_for_both_people(sign_routing, delegate_client, recipient_clients):
    await post_step_action(delegate_client, sign_routing["steps"][0], "approve")

    assert await list_tab_ids(delegate_client, "done") == [sign_routing["id"]]
    assert await list_tab_ids(recipient_clients[0], "done") == [sign_routing["id"]]


@pytest.mark.parametrize(
    ("instant", "expected_count"),
    [("2027-01-10T23:59", 0), ("2027-01-11T00:00", 1), ("2027-01-13T23:59", 1), ("2027-01-14T00:00", 0)],
)
async def test_delegation_covers_whole_beijing_days(delegate_client, clock, instant, expected_count):
    clock.set_time(datetime.fromisoformat(f"{instant}+08:00"))

    assert len(await list_tab_ids(delegate_client, "toSign")) == expected_count


async def test_expired_delegation_is_not_returned(delegate_client, recipient_clients, clock):
    clock.advance_time(timedelta(days=3))

    assert get_body(await recipient_clients[0].get("/delegation")) == {"delegation": None}


async def test_deleting_the_delegation_ends_the_delegates_access(sign_routing, delegate_client, recipient_clients):
    get_body(await recipient_clients[0].delete("/delegation"))

    assert await get_access_statuses(delegate_client, sign_routing) == {404}


async def test_delegation_does_not_chain(sign_routing, delegate_client, staff_client):
    get_body(await put_delegation(delegate_client, staff_client))

    assert get_error(await post_step_action(staff_client, sign_routing["steps"][0], "approve")) == (404, "not_found")


async def test_delegate_cannot_transfer_the_step(sign_routing, delegate_client, staff_client):
    step = sign_routing["steps"][0]

    response = await post_step_action(delegate_client, step, "transfer", personId=staff_client.person_id)

    assert get_error(response) == (403, "forbidden")


async def test_delegate_cannot_approve_a_document_that_they_sent(sign_routing, sender_client, recipient_clients):
    get_body(await put_delegation(recipient_clients[0], sender_client))

    assert get_error(await post_step_action(sender_client, sign_routing["steps"][0], "approve")) == (403, "forbidden")
    assert await list_tab_ids(sender_client, "toSign") == []


async def test_self_delegation_is_rejected(staff_client):
    assert get_error(await put_delegation(staff_client, staff_client)) == (422, "self_delegation")


@pytest.mark.parametrize(("start_date", "end_date"), [("2027-01-15", "2027-01-14"), ("2027-01-01", "2027-01-10")])
async def test_reversed_or_past_dates_are_rejected(staff_client, sender_client, start_date, end_date):
    response = await put_delegation(staff_client, sender_client, start_date=start_date, end_date=end_date)

    assert get_error(response) == (422, "invalid_delegation_dates")
