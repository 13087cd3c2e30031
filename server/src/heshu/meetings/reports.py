"""The tally as a workbook, and as text for a report. Both list people in rank order."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.database import get_entity
from heshu.core.spreadsheets import Cell, Sheet, build_workbook
from heshu.directory.models import Person
from heshu.meetings.invitations import list_invitation_details
from heshu.meetings.models import InvitationStatus, Meeting, ResponseChannel
from heshu.meetings.schemas import InvitationDetail
from heshu.meetings.sms_text import format_start_time
from heshu.sms.models import SmsStatus

STATUS_LABELS = {
    InvitationStatus.CONFIRMED: "参加",
    InvitationStatus.DECLINED: "请假",
    InvitationStatus.UNCONFIRMED: "未确认",
}
CHANNEL_LABELS = {None: None, ResponseChannel.APP: "应用", ResponseChannel.SMS: "短信", ResponseChannel.PHONE: "电话"}
SMS_STATUS_LABELS = {
    None: "未发送",
    SmsStatus.QUEUED: "排队中",
    SmsStatus.SENT: "已发出",
    SmsStatus.DELIVERED: "已送达",
    SmsStatus.FAILED: "发送失败",
}
COLUMN_WIDTHS = {
    "姓名": 12,
    "部门": 22,
    "职务": 16,
    "领导": 6,
    "手机号码": 14,
    "答复": 8,
    "答复方式": 10,
    "答复时间": 20,
    "登记人": 12,
    "请假事由": 24,
    "代会人": 16,
    "短信状态": 10,
    "发送次数": 10,
    "其他回复": 30,
    "备注": 24,
}


async def export_tally(db_session: AsyncSession, *, meeting: Meeting, actor: Person, now: datetime) -> bytes:
    rows = [_build_row(invitation) for invitation in await list_invitation_details(db_session, meeting.id)]
    record_audit_event(
        db_session,
        action=AuditAction.TALLY_EXPORTED,
        actor=actor,
        now=now,
        subject_id=meeting.id,
        subject_name=meeting.title,
        after={"rowCount": len(rows)},
    )
    return await build_workbook(Sheet("参会统计", COLUMN_WIDTHS, rows))


async def build_report_text(db_session: AsyncSession, meeting_id: UUID) -> str:
    meeting = await get_entity(db_session, Meeting, meeting_id)
    invitations = await list_invitation_details(db_session, meeting_id)
    lines = [
        f"{meeting.title}参会情况",
        f"时间：{format_start_time(meeting.start_at)}",
        f"地点：{meeting.place}",
        f"共通知{len(invitations)}人。",
    ]
    for status, label in STATUS_LABELS.items():
        entries = [_format_report_entry(invitation) for invitation in invitations if invitation.status is status]
        lines.append(f"{label}（{len(entries)}人）：{'、'.join(entries) or '无'}。")
    return "\n".join(lines)


def _build_row(invitation: InvitationDetail) -> list[Cell]:
    person = invitation.person
    return [
        person.name,
        person.department_name,
        person.title,
        "是" if person.is_leader else None,
        person.phone,
        STATUS_LABELS[invitation.status],
        CHANNEL_LABELS[invitation.channel],
        invitation.responded_at,
        invitation.recorded_by_name,
        invitation.decline_reason,
        invitation.substitute,
        SMS_STATUS_LABELS[invitation.sms_status],
        invitation.send_count,
        "\n".join(invitation.replies),
        "，".join(_list_follow_up_notes(invitation)),
    ]


def _format_report_entry(invitation: InvitationDetail) -> str:
    notes = [
        invitation.person.department_name + invitation.person.title,
        invitation.decline_reason,
        invitation.substitute and f"由{invitation.substitute}代会",
        *_list_follow_up_notes(invitation),
    ]
    details = "，".join(filter(None, notes))
    return f"{invitation.person.name}（{details}）" if details else invitation.person.name


def _list_follow_up_notes(invitation: InvitationDetail) -> list[str]:
    flags_by_note = {
        "答复待核实": invitation.needs_call,
        "变更后未回复": invitation.needs_reconfirmation,
        "电话未接通": invitation.unanswered_call_at is not None,
    }
    return [note for note, is_set in flags_by_note.items() if is_set]
