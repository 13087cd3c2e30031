from datetime import timedelta

from tests.helpers import get_body

# The Tuesday after START_TIME.
MEETING_FIELDS = {
    "title": "安全生产部署会",
    "startAt": "2027-01-12T09:00:00+08:00",
    "place": "第一会议室",
    "content": "请携带汇报材料",
}
LATER_START_AT = "2027-01-13T15:30:00+08:00"
TIME_UNTIL_START = timedelta(days=1)
RESEND_INTERVAL = timedelta(seconds=61)
TALLY_LISTS = ("unconfirmedLeaders", "unconfirmedStaff", "confirmed", "declined")


async def post_draft(admin_client, people=(), **overrides):
    person_ids = [str(person.id) for person in people]
    return await admin_client.post("/meetings", json=MEETING_FIELDS | {"personIds": person_ids} | overrides)


async def create_draft(admin_client, people=(), **overrides):
    """Return the draft's URL."""
    return f"/meetings/{get_body(await post_draft(admin_client, people, **overrides))['id']}"


async def send_meeting(admin_client, people=(), **overrides):
    """Return the sent meeting's URL. Its notices are still queued."""
    meeting_url = await create_draft(admin_client, people, **overrides)
    get_body(await admin_client.post(f"{meeting_url}/send"))
    return meeting_url


async def put_response(client, meeting_url, status, **fields):
    return await client.put(f"{meeting_url}/response", json={"status": status, **fields})


async def get_tally(admin_client, meeting_url):
    return get_body(await admin_client.get(f"{meeting_url}/tally"))


async def list_invitations(admin_client, meeting_url):
    tally = await get_tally(admin_client, meeting_url)
    return [invitation for list_name in TALLY_LISTS for invitation in tally[list_name]]


async def get_only_invitation(admin_client, meeting_url):
    [invitation] = await list_invitations(admin_client, meeting_url)
    return invitation


def get_names(invitations):
    return [invitation["person"]["name"] for invitation in invitations]
