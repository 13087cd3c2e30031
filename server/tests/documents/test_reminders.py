import asyncio
from datetime import timedelta

from tests.documents.helpers import list_notification_kinds, post_document_action, post_step_action
from tests.helpers import get_body, get_error


async def count_reminders(client):
    return (await list_notification_kinds(client)).count("document_reminder")


async def test_reminder_reaches_only_the_people_who_have_not_read(read_routing, sender_client, recipient_clients):
    await post_step_action(recipient_clients[0], read_routing["steps"][0], "read")

    get_body(await post_document_action(sender_client, read_routing, "remind"))

    assert [await count_reminders(client) for client in recipient_clients] == [0, 1, 1]


async def test_simultaneous_reminders_reach_the_current_signer_once(sign_routing, sender_client, recipient_clients):
    await asyncio.gather(*(post_document_action(sender_client, sign_routing, "remind") for _ in range(3)))

    assert [await count_reminders(client) for client in recipient_clients] == [1, 0, 0]


async def test_second_reminder_within_an_hour_is_rejected(sign_routing, sender_client, clock):
    await post_document_action(sender_client, sign_routing, "remind")
    clock.advance_time(timedelta(minutes=59))

    response = await post_document_action(sender_client, sign_routing, "remind")

    assert get_error(response) == (429, "reminder_rate_limited")


async def test_reminder_is_allowed_again_after_an_hour(sign_routing, sender_client, recipient_clients, clock):
    await post_document_action(sender_client, sign_routing, "remind")
    clock.advance_time(timedelta(hours=1))

    await post_document_action(sender_client, sign_routing, "remind")

    assert await count_reminders(recipient_clients[0]) == 2


async def test_only_the_sender_reminds(sign_routing, recipient_clients):
    assert get_error(await post_document_action(recipient_clients[0], sign_routing, "remind")) == (403, "forbidden")
