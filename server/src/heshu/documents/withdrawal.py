"""Ending a routing early: the sender's withdrawal and the operator's purge."""

from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.database import lock_entity
from heshu.core.errors import ConflictError, NotFoundError
from heshu.directory.models import Person
from heshu.documents.attachments import delete_file_after_commit
from heshu.documents.errors import DocumentErrorCode
from heshu.documents.loading import lock_document, lock_documents, lock_own_document
from heshu.documents.models import Document, DocumentFile, DocumentState
from heshu.documents.routing import advance_routing, check_is_routing
from heshu.documents.steps import cancel_unresolved_steps
from heshu.notifications.recording import delete_notifications


def has_recorded_action(document: Document) -> bool:
    return any(step.acted_at for step in document.steps)


async def withdraw_document(db_session: AsyncSession, *, document_id: UUID, actor: Person, now: datetime) -> Document:
    document = await lock_own_document(db_session, document_id=document_id, actor=actor, now=now)
    if has_recorded_action(document):
        raise ConflictError(
            DocumentErrorCode.DOCUMENT_ALREADY_ACTED_ON, f"a recipient has acted on document_id={document_id}"
        )
    if document.state is DocumentState.WITHDRAWN:
        return document
    check_is_routing(document)
    for step in document.steps:
        step.grants_access = False
    await _end_routing(db_session, document=document, now=now)
    return document


async def purge_document(db_session: AsyncSession, *, document_id: UUID, files_directory: Path, now: datetime) -> None:
    """Delete a document's file and end every routing of that file."""
    file_id = (await lock_document(db_session, document_id)).file_id
    if file_id is None:
        raise NotFoundError(f"document_id={document_id} has no file to purge")
    file = await lock_entity(db_session, DocumentFile, file_id)
    delete_file_after_commit(db_session, file=file, files_directory=files_directory)
    if file.purged_at:
        return
    file.purged_at = now
    for document in await lock_documents(db_session, Document.file_id == file_id):
        await _end_routing(db_session, document=document, now=now)
        # An officeAdmin reads the audit log but has no access to the document, so the event omits its title.
        record_audit_event(
            db_session,
            action=AuditAction.DOCUMENT_PURGED,
            actor=None,
            now=now,
            subject_id=document.id,
            subject_name=str(document.id),
        )


async def _end_routing(db_session: AsyncSession, *, document: Document, now: datetime) -> None:
    if document.state is DocumentState.ROUTING:
        document.state = DocumentState.WITHDRAWN
    cancel_unresolved_steps(document.steps)
    await delete_notifications(db_session, subject_id=document.id)
    await advance_routing(db_session, document=document, now=now)
