from datetime import datetime, timedelta
from io import BytesIO
from uuid import uuid4

from fastapi import UploadFile

from dev.seed.context import SeedContext
from dev.seed.documents_data import DEMO_ROUTINGS, NOTICE_CLOSING, REQUEST_CLOSING, DemoRouting
from dev.seed.documents_pdf import OfficialText, render_pdfs
from heshu.core.clock import get_local_date
from heshu.documents.decisions import Decision, decide_step
from heshu.documents.models import Document, StepAction, StepState
from heshu.documents.schemas import DocumentCreate
from heshu.documents.submission import save_draft, send_document

DECISION_INTERVAL = timedelta(minutes=33)


async def seed_documents(context: SeedContext) -> None:
    texts = [build_official_text(context, routing) for routing in DEMO_ROUTINGS]
    for routing, text, content in zip(DEMO_ROUTINGS, texts, render_pdfs(texts), strict=True):
        fields = DocumentCreate(
            title=text.title,
            reference_number=text.reference_number,
            mode=routing.mode,
            urgency=routing.urgency,
            due_at=None if routing.due_day_offset is None else context.get_instant(routing.due_day_offset, 17),
            recipient_ids=[context.people_by_name[name].id for name in routing.recipient_names],
            file=UploadFile(BytesIO(content), filename=f"{text.reference_number}.pdf"),
        )
        await submit_routing(context, routing, fields)


def get_sent_at(context: SeedContext, routing: DemoRouting) -> datetime:
    return context.now - timedelta(hours=routing.age_hours)


def build_official_text(context: SeedContext, routing: DemoRouting) -> OfficialText:
    issue_date = get_local_date(get_sent_at(context, routing))
    is_request = routing.title.endswith("请示")
    return OfficialText(
        issuer=routing.issuer,
        reference_number=routing.reference_number.format(year=issue_date.year),
        title=routing.title.format(year=issue_date.year),
        addressee="县人民政府" if is_request else "各乡镇人民政府，县直各单位",
        paragraphs=routing.paragraphs + (REQUEST_CLOSING if is_request else NOTICE_CLOSING),
        issue_date=issue_date,
    )


async def submit_routing(context: SeedContext, routing: DemoRouting, fields: DocumentCreate) -> None:
    db_session, files_directory = context.db_session, context.settings.files_directory
    sender, sent_at = context.people_by_name[routing.sender_name], get_sent_at(context, routing)
    if routing.is_draft:
        await save_draft(
            db_session, document_id=uuid4(), fields=fields, files_directory=files_directory, actor=sender, now=sent_at
        )
        return
    document = await send_document(
        db_session, fields=fields, files_directory=files_directory, actor=sender, now=sent_at
    )
    await record_decisions(context, routing, document)


async def record_decisions(context: SeedContext, routing: DemoRouting, document: Document) -> None:
    for index, comment in enumerate(routing.comments):
        decision: Decision = StepState.APPROVED if routing.mode is StepAction.SIGN else StepState.READ
        if routing.is_returned and index == len(routing.comments) - 1:
            decision = StepState.RETURNED
        await decide_step(
            context.db_session,
            step_id=document.steps[index].id,
            decision=decision,
            comment=comment,
            actor=context.people_by_name[routing.recipient_names[index]],
            now=document.created_at + DECISION_INTERVAL * (index + 1),
        )
