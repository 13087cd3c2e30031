from heshu.core.pagination import PAGE_SIZE
from heshu.notifications.schemas import MAX_UNREAD_COUNT
from tests.helpers import get_body, get_error, list_notifications


async def list_unread(client):
    return get_body(await client.get("/notifications/unread"))


async def test_list_is_paged_newest_first(staff_client, notify_person):
    for index in range(PAGE_SIZE + 1):
        await notify_person(staff_client.person, subject_title=str(index))

    first_page = get_body(await staff_client.get("/notifications"))
    last_page = get_body(await staff_client.get("/notifications", params={"cursor": first_page["nextCursor"]}))

    titles = [item["subjectTitle"] for item in first_page["items"] + last_page["items"]]
    assert titles == [str(index) for index in reversed(range(PAGE_SIZE + 1))]


async def test_lists_exclude_a_colleagues_notifications(staff_client, admin_client, notify_person):
    await notify_person(staff_client.person)

    assert await list_notifications(admin_client) == []
    assert await list_unread(admin_client) == []


async def test_unread_list_is_limited(staff_client, notify_person):
    for _ in range(MAX_UNREAD_COUNT + 1):
        await notify_person(staff_client.person)

    assert len(await list_unread(staff_client)) == MAX_UNREAD_COUNT


async def test_marking_one_read_leaves_the_others_unread(staff_client, notify_person):
    await notify_person(staff_client.person)
    await notify_person(staff_client.person)
    newer, older = await list_unread(staff_client)

    get_body(await staff_client.post(f"/notifications/{newer['id']}/read"))

    assert await list_unread(staff_client) == [older]


async def test_marking_read_again_keeps_the_first_time(staff_client, notify_person):
    await notify_person(staff_client.person)
    [notification] = await list_unread(staff_client)
    path = f"/notifications/{notification['id']}/read"
    first_result = get_body(await staff_client.post(path))

    assert get_body(await staff_client.post(path)) == first_result


async def test_a_colleague_cannot_mark_a_notification_read(staff_client, admin_client, notify_person):
    await notify_person(staff_client.person)
    [notification] = await list_unread(staff_client)

    response = await admin_client.post(f"/notifications/{notification['id']}/read")

    assert get_error(response) == (404, "not_found")


async def test_marking_all_read_applies_only_to_the_caller(staff_client, admin_client, notify_person):
    await notify_person(staff_client.person)
    await notify_person(admin_client.person)

    await staff_client.post("/notifications/read")

    assert await list_unread(staff_client) == []
    assert len(await list_unread(admin_client)) == 1


async def test_a_colleagues_acknowledgement_changes_nothing(staff_client, admin_client, notify_person):
    await notify_person(staff_client.person)
    [notification] = await list_unread(staff_client)

    await admin_client.post("/notifications/acknowledge", json={"notificationIds": [notification["id"]]})

    assert await list_unread(staff_client) == [notification]
