"""Stored parts, from which the reports of a long message are combined into one, across restarts too."""

import asyncio
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.context import AppContext
from heshu.sms.cmpp.codec import PartReport
from heshu.sms.models import CmppPart
from heshu.sms.reports import REPORT_TIMEOUT
from heshu.sms.schemas import SmsReport
from heshu.sms.transactions import commit_with_retry

DELIVERED_STATE = "DELIVRD"
INTERMEDIATE_STATE = "ACCEPTD"

_INSERT_PARTS = insert(CmppPart)
_UPSERT_PARTS = _INSERT_PARTS.on_conflict_do_update(
    index_elements=["message_id"], set_={"provider_id": _INSERT_PARTS.excluded.provider_id}
).returning(CmppPart)


@dataclass
class _Batch:
    provider_ids_by_message_id: dict[str, str] = field(default_factory=dict)
    # None until the batch is committed.
    parts: list[CmppPart] | None = None


class PartRecorder:
    """Group commit: the messages that are accepted during one transaction share the next one."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._commit_lock = asyncio.Lock()
        self._next_batch = _Batch()

    async def record_parts(self, message_ids: list[str]) -> list[CmppPart]:
        """Store and return the parts of one message, with any reports that arrived first."""
        provider_id = message_ids[0]
        batch = self._next_batch
        batch.provider_ids_by_message_id |= dict.fromkeys(message_ids, provider_id)
        # Responses arrive in bursts. Yielding to the event loop lets the rest of the burst join this batch.
        await asyncio.sleep(0)
        async with self._commit_lock:
            if batch.parts is None:
                self._next_batch = _Batch()
                now = self._context.clock.get_time()
                batch.parts = await commit_with_retry(self._context, partial(_insert_parts, batch=batch, now=now))
        return [part for part in batch.parts if part.provider_id == provider_id]


async def _insert_parts(db_session: AsyncSession, *, batch: _Batch, now: datetime) -> list[CmppPart]:
    rows = [
        {"message_id": message_id, "provider_id": provider_id, "created_at": now}
        for message_id, provider_id in batch.provider_ids_by_message_id.items()
    ]
    return list(await db_session.scalars(_UPSERT_PARTS, rows))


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
