"""Stored parts, from which the reports of a long message are combined into one, across restarts too."""

from datetime import datetime

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.sms.cmpp.codec import PartReport
from heshu.sms.models import CmppPart
from heshu.sms.reports import REPORT_TIMEOUT
from heshu.sms.schemas import SmsReport

DELIVERED_STATE = "DELIVRD"
INTERMEDIATE_STATE = "ACCEPTD"


async def record_parts(db_session: AsyncSession, *, message_ids: list[str], now: datetime) -> list[CmppPart]:
    """Store and return the parts of one message, with any reports that arrived first."""
    provider_id = message_ids[0]
    result = await db_session.scalars(
        insert(CmppPart)
        .on_conflict_do_update(index_elements=["message_id"], set_={"provider_id": provider_id})
        .returning(CmppPart),
        # A gateway that reports whole messages may give every part the same id.
        [{"message_id": message_id, "provider_id": provider_id, "created_at": now} for message_id in set(message_ids)],
    )
    return list(result)


async def record_part_report(db_session: AsyncSession, *, report: PartReport, now: datetime) -> list[CmppPart]:
    """Store a part's first final report. Return the parts of its message, or none if that is not stored yet."""
    if report.state == INTERMEDIATE_STATE:
        return []
    provider_id = await db_session.scalar(
        insert(CmppPart)
        .values(message_id=str(report.message_id), report_state=report.state, created_at=now)
        .on_conflict_do_update(
            index_elements=["message_id"], set_={"report_state": func.coalesce(CmppPart.report_state, report.state)}
        )
        .returning(CmppPart.provider_id)
    )
    if provider_id is None:
        return []
    return list(await db_session.scalars(select(CmppPart).where(CmppPart.provider_id == provider_id)))


def combine_part_reports(parts: list[CmppPart], *, reports_each_part: bool) -> SmsReport | None:
    """A message has failed when any part has, and is delivered when every part is. Return None until then."""
    states = [part.report_state for part in parts if part.report_state]
    failure_states = [state for state in states if state != DELIVERED_STATE]
    if failure_states:
        return SmsReport(provider_id=parts[0].provider_id, status="failed", failure_code=failure_states[0])
    if states and (len(states) == len(parts) or not reports_each_part):
        return SmsReport(provider_id=parts[0].provider_id, status="delivered")
    return None


async def delete_expired_parts(db_session: AsyncSession, *, now: datetime) -> None:
    await db_session.execute(delete(CmppPart).where(CmppPart.created_at < now - REPORT_TIMEOUT))
