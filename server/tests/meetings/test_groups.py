from uuid import uuid4

from tests.directory.helpers import post_handover
from tests.helpers import deactivate_person, get_body, get_error

GROUP_URL = f"/invitee-groups/{uuid4()}"


async def put_group(admin_client, people, *, name="安委会", url=GROUP_URL):
    return await admin_client.put(url, json={"name": name, "personIds": [str(person.id) for person in people]})


async def list_groups(admin_client):
    return [(group["name"], group["personIds"]) for group in get_body(await admin_client.get("/invitee-groups"))]


async def test_saving_again_replaces_the_group(admin_client, invitee):
    await put_group(admin_client, [admin_client.person])

    await put_group(admin_client, [invitee], name="防汛组")

    assert await list_groups(admin_client) == [("防汛组", [str(invitee.id)])]


async def test_duplicate_name_is_rejected(admin_client, invitee):
    await put_group(admin_client, [invitee])

    response = await put_group(admin_client, [invitee], url=f"/invitee-groups/{uuid4()}")

    assert get_error(response) == (409, "duplicate_group_name")


async def test_group_over_the_limit_is_rejected(admin_client, invitee, monkeypatch):
    monkeypatch.setattr("heshu.meetings.groups.MAX_GROUP_COUNT", 1)
    await put_group(admin_client, [invitee])

    response = await put_group(admin_client, [invitee], name="防汛组", url=f"/invitee-groups/{uuid4()}")

    assert get_error(response) == (409, "too_many_groups")


async def test_deleted_group_is_not_listed(admin_client, invitee):
    get_body(await put_group(admin_client, [invitee]))

    await admin_client.delete(GROUP_URL)

    assert await list_groups(admin_client) == []


async def test_deactivated_member_is_not_listed(admin_client, invitee):
    await put_group(admin_client, [invitee, admin_client.person])

    await deactivate_person(admin_client, invitee)

    assert await list_groups(admin_client) == [("安委会", [admin_client.person_id])]


async def test_handover_moves_the_membership(admin_client, invitee, create_person):
    await put_group(admin_client, [invitee])
    successor_id = str((await create_person()).id)

    await post_handover(admin_client, invitee, successorId=successor_id)

    assert await list_groups(admin_client) == [("安委会", [successor_id])]
