from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from dev.scans import create_scan
from heshu.notifications.sms_fallback import FALLBACK_DELAY, enqueue_fallback_sms
from heshu.sms.models import SmsLog
from tests.documents.helpers import post_document
from tests.helpers import get_body
from tests.meetings.helpers import send_meeting


async def upload_scan(client, recipient_client, document_id):
    return await post_document(
        client, [recipient_client], id=document_id, file=("扫描件.png", create_scan(document_id))
    )


async def check_sent_scans(client):
    """Map each document in the Sent tab to whether its file downloads intact."""
    results, parameters = {}, {"tab": "sent"}
    while True:
        page = get_body(await client.get("/documents", params=parameters))
        for document in page["items"]:
            results[document["id"]] = (await client.get(document["fileUrl"])).content == create_scan(document["id"])
        if page["nextCursor"] is None:
            return results
        parameters["cursor"] = page["nextCursor"]


async def run_fallback_job(context):
    """Run the job once every notification is due, and return the phone of each message in the outbox."""
    async with context.db_session_factory.begin() as db_session:
        await enqueue_fallback_sms(db_session, now=context.clock.get_time() + FALLBACK_DELAY)
        return list(await db_session.scalars(select(SmsLog.phone)))


async def send_upcoming_meeting(admin_client, **fields):
    return await send_meeting(admin_client, startAt=(datetime.now(UTC) + timedelta(days=2)).isoformat(), **fields)
