import pytest

from tests.documents.helpers import create_routing, list_tab, post_document_action
from tests.helpers import get_body


@pytest.fixture
async def reader_client(sender_client, recipient_clients, staff_client):
    """A person to whom an overdue document was forwarded."""
    document = await create_routing(sender_client, recipient_clients, title="转阅", dueAt="2027-01-10T17:00:00+08:00")
    get_body(await post_document_action(sender_client, document, "forward", personIds=[staff_client.person_id]))
    return staff_client


async def test_home_does_not_count_a_forwarded_task_as_overdue(reader_client):
    summary = get_body(await reader_client.get("/home"))["documents"]

    assert (summary["pendingReadCount"], summary["overdueCount"]) == (1, 0)


async def test_inbox_row_of_a_forwarded_task_has_no_due_date(reader_client):
    assert [row["dueAt"] for row in await list_tab(reader_client, "toRead")] == [None]


async def test_pending_step_of_a_forwarded_task_has_no_due_date(reader_client):
    assert [step["dueAt"] for step in get_body(await reader_client.get("/route-steps/pending"))] == [None]


async def test_forwarded_task_is_sorted_after_a_task_with_a_due_date(reader_client, sender_client):
    await create_routing(sender_client, [reader_client], title="传阅", mode="read", dueAt="2027-01-15T17:00:00+08:00")

    assert [row["title"] for row in await list_tab(reader_client, "toRead")] == ["传阅", "转阅"]
