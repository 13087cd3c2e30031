import asyncio
from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Query
from fastapi.responses import FileResponse

from heshu.agency.settings import get_agency_settings
from heshu.api.dependencies import CurrentPerson, DbSession, Now, ProcessSettings
from heshu.api.responses import PdfResponse
from heshu.core.pagination import Cursor
from heshu.documents import device_sync, forwarding, inbox, reminders, submission, withdrawal
from heshu.documents.file_storage import get_file_path
from heshu.documents.loading import get_available_file, open_document
from heshu.documents.responses import build_action_response, get_document_detail
from heshu.documents.schemas import (
    DocumentCreate,
    DocumentDetail,
    DocumentDraft,
    DocumentForward,
    DocumentIds,
    DocumentPage,
    InboxTab,
)
from heshu.documents.slip_content import build_slip_content
from heshu.documents.slip_pdf import render_slip

router = APIRouter(tags=["documents"])

_file_processing_semaphore = asyncio.Semaphore(2)


async def limit_file_processing() -> AsyncIterator[None]:
    """Queue slow requests before they take a database connection, so that a burst cannot exhaust the pool."""
    async with _file_processing_semaphore:
        yield


_FILE_PROCESSING_LIMIT = Depends(limit_file_processing, scope="function")


@router.post("/documents", status_code=HTTPStatus.CREATED, dependencies=[_FILE_PROCESSING_LIMIT])
async def create_document(
    body: Annotated[DocumentCreate, Form(media_type="multipart/form-data")],
    db_session: DbSession,
    settings: ProcessSettings,
    actor: CurrentPerson,
    now: Now,
) -> DocumentDetail:
    document = await submission.send_document(
        db_session, fields=body, files_directory=settings.files_directory, actor=actor, now=now
    )
    return await build_action_response(db_session, document=document, actor=actor, now=now)


@router.get("/documents")
async def list_documents(
    tab: InboxTab,
    db_session: DbSession,
    actor: CurrentPerson,
    now: Now,
    search: Annotated[str, Query(max_length=100)] = "",
    cursor: Cursor | None = None,
) -> DocumentPage:
    """Each word of `search` must occur in the title, the reference number or the author's name."""
    return await inbox.list_documents(db_session, tab=tab, search_text=search, cursor=cursor, actor=actor, now=now)


@router.post("/documents/access-check")
async def check_document_access(
    body: DocumentIds, db_session: DbSession, actor: CurrentPerson, now: Now
) -> DocumentIds:
    """Return those of `documentIds` that the caller's phone may keep in its cache."""
    document_ids = await device_sync.filter_accessible_ids(
        db_session, document_ids=body.document_ids, actor=actor, now=now
    )
    return DocumentIds(document_ids=document_ids)


@router.get("/documents/{document_id}")
async def get_document(document_id: UUID, db_session: DbSession, actor: CurrentPerson, now: Now) -> DocumentDetail:
    return await get_document_detail(db_session, document_id=document_id, actor=actor, now=now)


@router.get("/documents/{document_id}/file", response_class=FileResponse)
async def get_document_file(
    document_id: UUID, db_session: DbSession, settings: ProcessSettings, actor: CurrentPerson, now: Now
) -> FileResponse:
    file = get_available_file(await open_document(db_session, document_id=document_id, actor=actor, now=now))
    return FileResponse(
        get_file_path(settings.files_directory, file.id), media_type=file.media_type, filename=file.name
    )


@router.get("/documents/{document_id}/slip", response_class=PdfResponse, dependencies=[_FILE_PROCESSING_LIMIT])
async def export_routing_slip(
    document_id: UUID, db_session: DbSession, settings: ProcessSettings, actor: CurrentPerson, now: Now
) -> PdfResponse:
    document = await open_document(db_session, document_id=document_id, actor=actor, now=now)
    content = build_slip_content(document, agency_name=(await get_agency_settings(db_session)).name, now=now)
    slip = await asyncio.to_thread(render_slip, content, extra_font_path=settings.slip_extra_font)
    return PdfResponse(slip, file_stem=f"处理单-{document.title}")


@router.put("/documents/{document_id}/draft", dependencies=[_FILE_PROCESSING_LIMIT])
async def save_document_draft(
    document_id: UUID,
    body: Annotated[DocumentDraft, Form(media_type="multipart/form-data")],
    db_session: DbSession,
    settings: ProcessSettings,
    actor: CurrentPerson,
    now: Now,
) -> DocumentDetail:
    document = await submission.save_draft(
        db_session, document_id=document_id, fields=body, files_directory=settings.files_directory, actor=actor, now=now
    )
    return await build_action_response(db_session, document=document, actor=actor, now=now)


@router.delete("/documents/{document_id}/draft", status_code=HTTPStatus.NO_CONTENT)
async def delete_document_draft(
    document_id: UUID, db_session: DbSession, settings: ProcessSettings, actor: CurrentPerson, now: Now
) -> None:
    await submission.delete_draft(
        db_session, document_id=document_id, files_directory=settings.files_directory, actor=actor, now=now
    )


@router.post("/documents/{document_id}/forward")
async def forward_document(
    document_id: UUID, body: DocumentForward, db_session: DbSession, actor: CurrentPerson, now: Now
) -> DocumentDetail:
    document = await forwarding.forward_document(
        db_session, document_id=document_id, person_ids=body.person_ids, actor=actor, now=now
    )
    return await build_action_response(db_session, document=document, actor=actor, now=now)


@router.post("/documents/{document_id}/withdraw")
async def withdraw_document(document_id: UUID, db_session: DbSession, actor: CurrentPerson, now: Now) -> DocumentDetail:
    document = await withdrawal.withdraw_document(db_session, document_id=document_id, actor=actor, now=now)
    return await build_action_response(db_session, document=document, actor=actor, now=now)


@router.post("/documents/{document_id}/remind")
async def send_document_reminder(
    document_id: UUID, db_session: DbSession, actor: CurrentPerson, now: Now
) -> DocumentDetail:
    document = await reminders.send_reminder(db_session, document_id=document_id, actor=actor, now=now)
    return await build_action_response(db_session, document=document, actor=actor, now=now)
