"""Attaching, replacing and deleting a document's file within a transaction."""

import asyncio
from datetime import datetime
from pathlib import Path

from sqlalchemy import event, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import lock_entity
from heshu.directory.models import Person
from heshu.documents.file_storage import delete_file, store_file
from heshu.documents.loading import get_available_file, lock_own_document
from heshu.documents.models import Document, DocumentFile
from heshu.documents.schemas import MAX_FILE_NAME_LENGTH, DocumentDraft


async def attach_file(
    db_session: AsyncSession,
    *,
    document: Document,
    fields: DocumentDraft,
    files_directory: Path,
    actor: Person,
    now: datetime,
) -> None:
    """Set the draft's file to the upload, to the file of `fields.file_source_id`, or to none."""
    file = None
    if fields.file:
        name = (fields.file_name or fields.file.filename or fields.title)[-MAX_FILE_NAME_LENGTH:]
        file = await asyncio.to_thread(store_file, files_directory, stream=fields.file.file, name=name)
    elif fields.file_source_id:
        source = await lock_own_document(db_session, document_id=fields.file_source_id, actor=actor, now=now)
        # The lock makes a concurrent purge wait, so that it also ends this routing.
        file = await lock_entity(db_session, DocumentFile, get_available_file(source).id)

    previous_file, document.file = document.file, file
    if previous_file:
        await discard_unused_file(db_session, file=previous_file, files_directory=files_directory)


async def discard_unused_file(db_session: AsyncSession, *, file: DocumentFile, files_directory: Path) -> None:
    await db_session.flush()
    if await db_session.scalar(select(exists().where(Document.file_id == file.id))):
        return
    await db_session.delete(file)
    delete_file_after_commit(db_session, file=file, files_directory=files_directory)


def delete_file_after_commit(db_session: AsyncSession, *, file: DocumentFile, files_directory: Path) -> None:
    """A rollback restores the record, so the content must outlive the transaction."""
    event.listen(db_session.sync_session, "after_commit", lambda _: delete_file(files_directory, file.id), once=True)
