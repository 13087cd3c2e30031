import pytest

from tests.meetings.helpers import get_only_invitation, send_meeting


@pytest.fixture
def invitee(staff_client):
    return staff_client.person


@pytest.fixture
async def meeting_url(admin_client, invitee, send_queued_sms):
    """A meeting whose notice has been sent to `invitee` alone."""
    meeting_url = await send_meeting(admin_client, [invitee])
    await send_queued_sms()
    return meeting_url


@pytest.fixture
def get_invitation(admin_client, meeting_url):
    return lambda: get_only_invitation(admin_client, meeting_url)


@pytest.fixture
async def invitation_url(get_invitation):
    return f"/invitations/{(await get_invitation())['id']}"


@pytest.fixture
def send_reply(webhook_client, invitee):
    """Return a function that posts an SMS from `invitee` to the inbound webhook."""

    async def send_reply(body, *, sender=invitee.phone, message_id=None):
        reply = {"from": sender, "body": body, "id": message_id}
        (await webhook_client.post("/sms/inbound", json=reply)).raise_for_status()

    return send_reply
