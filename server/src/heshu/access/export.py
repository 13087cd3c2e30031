"""The entry log as a workbook."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.errors import AccessErrorCode
from heshu.access.events import build_filter_conditions
from heshu.access.models import AccessEvent, AccessResult, DenialReason, Door
from heshu.access.schemas import AccessEventFilter
from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.errors import ConflictError
from heshu.core.spreadsheets import Sheet, build_workbook
from heshu.directory.models import Department, Person

MAX_EXPORTED_EVENTS = 50_000

_COLUMN_WIDTHS = {"时间": 20, "姓名": 14, "部门": 28, "门禁": 24, "结果": 8, "原因": 20}
_RESULT_LABELS = {AccessResult.ALLOWED: "放行", AccessResult.DENIED: "拒绝"}
_REASON_LABELS = {
    None: "",
    DenialReason.MALFORMED_TOKEN: "无法识别的二维码",
    DenialReason.INVALID_SIGNATURE: "通行码无效",
    DenialReason.EXPIRED: "通行码已过期",
    DenialReason.PERSON_INACTIVE: "人员已停用",
    DenialReason.DEVICE_SIGNED_OUT: "手机已退出登录",
    DenialReason.NO_GRANT: "未获授权",
}


async def export_access_events(
    db_session: AsyncSession, *, event_filter: AccessEventFilter, actor: Person, now: datetime
) -> bytes:
    """Export the matching events, newest first. More than `MAX_EXPORTED_EVENTS` are rejected, never truncated."""
    events = await db_session.execute(
        select(AccessEvent.at, Person.name, Department.name, Door.name, AccessEvent.result, AccessEvent.reason)
        .join(AccessEvent.door)
        .outerjoin(AccessEvent.person)
        .outerjoin(Person.department)
        .where(*build_filter_conditions(event_filter))
        .order_by(AccessEvent.at.desc(), AccessEvent.id.desc())
        .limit(MAX_EXPORTED_EVENTS + 1)
    )
    rows = [
        (at, person_name, department_name, door_name, _RESULT_LABELS[result], _REASON_LABELS[reason])
        for at, person_name, department_name, door_name, result, reason in events
    ]
    if len(rows) > MAX_EXPORTED_EVENTS:
        raise ConflictError(
            AccessErrorCode.TOO_MANY_ACCESS_EVENTS,
            f"the filter matches more than {MAX_EXPORTED_EVENTS} events",
            {"limit": MAX_EXPORTED_EVENTS},
        )
    record_audit_event(
        db_session,
        action=AuditAction.ACCESS_EVENTS_EXPORTED,
        actor=actor,
        now=now,
        after=event_filter.model_dump(include={"start_date", "end_date"}, exclude_none=True) | {"rowCount": len(rows)},
    )
    return await build_workbook(Sheet("通行记录", _COLUMN_WIDTHS, rows))
