import pytest

from heshu.core.pagination import PAGE_SIZE
from tests.documents.helpers import create_routing, list_tab, list_tab_ids, post_document_action, post_step_action
from tests.helpers import get_body, get_home


async def test_approval_moves_the_document_from_to_sign_to_done(sign_routing, recipient_clients):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve")

    assert await list_tab_ids(recipient_clients[0], "toSign") == []
    assert await list_tab_ids(recipient_clients[0], "done") == [sign_routing["id"]]


async def test_row_shows_the_progress(sign_routing, recipient_clients):
    await post_step_action(recipient_clients[0], sign_routing["steps"][0], "approve")

    [row] = await list_tab(recipient_clients[1], "toSign")

    assert (row["completedStepCount"], row["stepCount"]) == (1, 3)


async def test_tasks_are_sorted_by_due_date_with_undated_ones_last(sender_client, staff_client):
    await create_routing(sender_client, [staff_client], title="无期限")
    await create_routing(sender_client, [staff_client], title="周五", dueAt="2027-01-15T17:00:00+08:00")
    await create_routing(sender_client, [staff_client], title="周二", dueAt="2027-01-12T17:00:00+08:00")

    assert [row["title"] for row in await list_tab(staff_client, "toSign")] == ["周二", "周五", "无期限"]


async def test_second_page_continues_the_first(sender_client, staff_client):
    expected_ids = [(await create_routing(sender_client, [staff_client]))["id"] for _ in range(PAGE_SIZE + 1)]

    first_page = get_body(await staff_client.get("/documents", params={"tab": "toSign"}))
    second_page_ids = await list_tab_ids(staff_client, "toSign", cursor=first_page["nextCursor"])

    assert [row["id"] for row in first_page["items"]] + second_page_ids == expected_ids


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("值班", ["值班通知"]),
        ("〔2027〕3号", ["值班通知"]),
        ("溪政办[2027]3号", ["值班通知"]),
        ("溪政办【2027】3号", ["值班通知"]),
        ("晓雯", ["值班通知", "GDP增长5%的报告"]),
        ("晓雯 报告", ["GDP增长5%的报告"]),
        ("%", ["GDP增长5%的报告"]),
        ("_", []),
        ("班", ["值班通知"]),
        ("班值", []),
        ("gdp", ["GDP增长5%的报告"]),
        ("ＧＤＰ增长５％", ["GDP增长5%的报告"]),
    ],
)
@pytest.mark.parametrize("tab", ["toSign", "sent"])
async def test_search_matches_title_reference_number_and_sender(
    sender_client, staff_client, tab, search, expected_titles
):
    await create_routing(sender_client, [staff_client], title="值班通知", referenceNumber="溪政办〔2027〕3号")
    await create_routing(sender_client, [staff_client], title="GDP增长5%的报告")

    rows = await list_tab(sender_client if tab == "sent" else staff_client, tab, search=search)

    assert sorted(row["title"] for row in rows) == sorted(expected_titles)


async def test_half_width_search_matches_a_full_width_title(sender_client, staff_client):
    document = await create_routing(sender_client, [staff_client], title="２０２７年ＣＰＩ")

    assert await list_tab_ids(sender_client, "sent", search="2027年cpi") == [document["id"]]


async def test_title_that_normalization_expands_is_accepted(sender_client, staff_client):
    document = await create_routing(sender_client, [staff_client], title="ﷺ" * 120)

    assert await list_tab_ids(sender_client, "sent", search="ﷺ") == [document["id"]]


async def test_home_counts_pending_and_overdue_tasks(sender_client, staff_client):
    await create_routing(sender_client, [staff_client], dueAt="2027-01-10T17:00:00+08:00")
    await create_routing(sender_client, [staff_client], dueAt="2027-01-12T17:00:00+08:00")
    await create_routing(sender_client, [staff_client], mode="read")

    summary = (await get_home(staff_client))["documents"]

    assert summary == {"pendingSignCount": 2, "pendingReadCount": 1, "overdueCount": 1}


async def test_pending_steps_exclude_waiting_ones(sign_routing, read_routing, recipient_clients):
    [step] = get_body(await recipient_clients[1].get("/route-steps/pending"))

    assert (step["stepId"], step["fileUrl"]) == (read_routing["steps"][1]["id"], read_routing["fileUrl"])


async def test_access_check_omits_a_withdrawn_document(sign_routing, read_routing, sender_client, recipient_clients):
    await post_document_action(sender_client, sign_routing, "withdraw")

    body = {"documentIds": [sign_routing["id"], read_routing["id"]]}
    response = await recipient_clients[0].post("/documents/access-check", json=body)

    assert get_body(response) == {"documentIds": [read_routing["id"]]}
