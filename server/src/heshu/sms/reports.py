"""Delivery reports. Only a `sent` message changes, so the first final report wins and no status moves backwards."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.sms.models import PendingSmsReport, SmsFailureReason, SmsLog, SmsStatus
from heshu.sms.schemas import SmsReport

# Carriers report within 48 hours. Older messages are not matched, because gateways reuse their ids.
REPORT_TIMEOUT = timedelta(hours=72)


async def record_sms_report(db_session: AsyncSession, *, report: SmsReport, now: datetime) -> None:
    """Apply `report`, or keep it for `apply_pending_reports` if no message has its `provider_id` yet."""
    if report.status == "sent":
        return
    is_failure = report.status == "failed"
    await db_session.execute(
        insert(PendingSmsReport)
        .values(
            provider_id=report.provider_id,
            status=report.status,
            failure_reason=SmsFailureReason.UNDELIVERED if is_failure else None,
            failure_code=report.failure_code if is_failure else None,
            received_at=now,
        )
        .on_conflict_do_nothing()
    )
    await _update_reported_sms(db_session, PendingSmsReport.provider_id == report.provider_id, now=now)


async def apply_pending_reports(db_session: AsyncSession, *, now: datetime) -> None:
    """Apply the reports that overtook their message's result, and delete those that are applied or too old."""
    await _update_reported_sms(db_session, now=now)
    await db_session.execute(
        delete(PendingSmsReport).where(*_build_match_conditions(now), SmsLog.status != SmsStatus.SENT)
    )
    await db_session.execute(delete(PendingSmsReport).where(PendingSmsReport.received_at < now - REPORT_TIMEOUT))


async def _update_reported_sms(db_session: AsyncSession, *conditions: ColumnElement[bool], now: datetime) -> None:
    await db_session.execute(
        update(SmsLog)
        .where(*_build_match_conditions(now), SmsLog.status == SmsStatus.SENT, *conditions)
        .values(
            status=PendingSmsReport.status,
            failure_reason=PendingSmsReport.failure_reason,
            failure_code=PendingSmsReport.failure_code,
        )
        .execution_options(synchronize_session=False)
    )


def _build_match_conditions(now: datetime) -> list[ColumnElement[bool]]:
    return [SmsLog.provider_id == PendingSmsReport.provider_id, SmsLog.sent_at > now - REPORT_TIMEOUT]
