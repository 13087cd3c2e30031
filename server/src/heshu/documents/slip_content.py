"""The text of the routing slip (处理单). The slip goes into a paper archive, so it is always in Chinese."""

from dataclasses import dataclass
from datetime import datetime

from heshu.core.clock import get_local_time
from heshu.core.errors import ConflictError
from heshu.documents.errors import DocumentErrorCode
from heshu.documents.models import (
    Document,
    DocumentState,
    PersonSnapshot,
    RouteStep,
    SkipReason,
    StepAction,
    StepOrigin,
    StepState,
    Urgency,
)

_MODE_LABELS = {StepAction.SIGN: "依次签批", StepAction.READ: "同时传阅"}
_URGENCY_LABELS = {Urgency.NORMAL: "普通", Urgency.URGENT: "紧急"}
_DOCUMENT_STATE_LABELS = {
    DocumentState.ROUTING: "流转中",
    DocumentState.COMPLETED: "已办结",
    DocumentState.RETURNED: "已退回",
    DocumentState.WITHDRAWN: "已撤回",
}
_STEP_STATE_LABELS = {
    StepState.WAITING: "未开始",
    StepState.PENDING: "待办理",
    StepState.READ: "已阅",
    StepState.APPROVED: "同意",
    StepState.RETURNED: "退回",
}
_SKIP_REASON_LABELS = {
    SkipReason.DEACTIVATION: "人员已停用",
    SkipReason.DISMISSAL: "无需阅读",
    SkipReason.TRANSFER: "已转办",
    SkipReason.HANDOVER: "已交接",
    SkipReason.SUPERSEDED: "改为签批",
    SkipReason.CANCELLATION: "未办理",
}
_ORIGIN_LABELS = {
    StepOrigin.FORWARD: "转阅",
    StepOrigin.TRANSFER: "转办",
    StepOrigin.ADDITION: "加签",
    StepOrigin.REASSIGNMENT: "改派",
    StepOrigin.HANDOVER: "交接",
}


@dataclass(frozen=True)
class SlipEntry:
    heading: str
    comment: str
    signature: str


@dataclass(frozen=True)
class SlipContent:
    heading: str
    values_by_label: dict[str, str]
    entries: list[SlipEntry]
    footer: str

    @property
    def full_text(self) -> str:
        entry_texts = [entry.heading + entry.comment + entry.signature for entry in self.entries]
        return "".join([self.heading, *self.values_by_label.values(), *entry_texts, self.footer])


def build_slip_content(document: Document, *, agency_name: str, now: datetime) -> SlipContent:
    file = document.file
    if file is None or document.state is DocumentState.DRAFT:
        raise ConflictError(DocumentErrorCode.DOCUMENT_NOT_ROUTING, f"document_id={document.id} is a draft")
    author = PersonSnapshot(document.author_name, document.author_title, document.author_department_name)
    purge_note = f"（已于{_format_instant(file.purged_at)}清除）" if file.purged_at else ""
    return SlipContent(
        heading=f"{agency_name}\n公文处理单".strip(),
        values_by_label={
            "标题": document.title,
            "文号": document.reference_number or "无",
            "发起人": _format_person(author),
            "发起时间": _format_instant(document.created_at),
            "截止时间": _format_instant(document.due_at) if document.due_at else "无",
            "流转方式": f"{_MODE_LABELS[document.mode]}（{_URGENCY_LABELS[document.urgency]}）",
            "办理状态": _DOCUMENT_STATE_LABELS[document.state],
            "文件": file.name + purge_note,
            "SHA-256": file.sha256,
        },
        entries=[_build_entry(step) for step in document.steps],
        footer=f"编号 {document.id}　打印于{_format_instant(now)}",
    )


def _build_entry(step: RouteStep) -> SlipEntry:
    outcome = _SKIP_REASON_LABELS[step.skip_reason] if step.skip_reason else _STEP_STATE_LABELS[step.state]
    heading = f"{step.order}. {_format_person(step.assignee)}　【{outcome}】"
    if step.origin is not StepOrigin.SUBMISSION:
        heading += f"　由{step.added_by_name}{_ORIGIN_LABELS[step.origin]}"
    return SlipEntry(heading=heading, comment=step.comment or "", signature=_format_signature(step))


def _format_signature(step: RouteStep) -> str:
    if step.actor is None or step.acted_at is None:
        return ""
    is_delegated = step.actor_id != step.person_id
    signer = f"{_format_person(step.actor)}代{step.assignee.name}" if is_delegated else step.actor.name
    return f"{signer}　{_format_instant(step.acted_at)}"


def _format_person(person: PersonSnapshot) -> str:
    position = f"{person.department_name} {person.title}".strip()
    return f"{person.name}（{position}）" if position else person.name


def _format_instant(instant: datetime) -> str:
    local_time = get_local_time(instant)
    return f"{local_time.year}年{local_time.month}月{local_time.day}日 {local_time:%H:%M}"
