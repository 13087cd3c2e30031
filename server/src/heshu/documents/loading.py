"""Loading and locking of a document with its file, sender and steps."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from heshu.core.errors import ConflictError, ForbiddenError, NotFoundError
from heshu.directory.models import Person
from heshu.documents.errors import DocumentErrorCode
from heshu.documents.models import Document, DocumentFile, DocumentState, RouteStep
from heshu.documents.permissions import get_permissions


class DocumentNotFoundError(NotFoundError):
    def __init__(self, document_id: UUID) -> None:
        super().__init__(f"document_id={document_id} does not exist or is hidden from the caller")


class StepNotFoundError(NotFoundError):
    def __init__(self, step_id: UUID) -> None:
        super().__init__(f"step_id={step_id} does not exist or is hidden from the caller")


async def load_document(db_session: AsyncSession, document_id: UUID) -> Document:
    documents = await _load_documents(db_session, [document_id])
    if not documents:
        raise DocumentNotFoundError(document_id)
    return documents[0]


async def open_document(db_session: AsyncSession, *, document_id: UUID, actor: Person, now: datetime) -> Document:
    document = await load_document(db_session, document_id)
    await check_can_open(db_session, document=document, actor=actor, now=now)
    return document


async def lock_documents(db_session: AsyncSession, condition: ColumnElement[bool]) -> list[Document]:
    """Lock the matching documents. Every change to a document or to its steps holds this lock."""
    statement = select(Document.id).where(condition).order_by(Document.id).with_for_update(key_share=True)
    # A statement that waited for a lock returns stale joined rows, so a second statement loads them.
    return await _load_documents(db_session, list(await db_session.scalars(statement)))


async def lock_document(db_session: AsyncSession, document_id: UUID) -> Document:
    documents = await lock_documents(db_session, Document.id == document_id)
    if not documents:
        raise DocumentNotFoundError(document_id)
    return documents[0]


async def lock_own_document(db_session: AsyncSession, *, document_id: UUID, actor: Person, now: datetime) -> Document:
    document = await lock_document(db_session, document_id)
    if document.sender_id != actor.id:
        await check_can_open(db_session, document=document, actor=actor, now=now)
        raise ForbiddenError(f"the caller is not the sender of document_id={document_id}")
    return document


async def lock_step(db_session: AsyncSession, step_id: UUID) -> tuple[Document, RouteStep]:
    documents = await lock_documents(db_session, Document.steps.any(RouteStep.id == step_id))
    step = await db_session.get(RouteStep, step_id)
    if not documents or step is None:
        raise StepNotFoundError(step_id)
    return documents[0], step


async def check_can_open(db_session: AsyncSession, *, document: Document, actor: Person, now: datetime) -> None:
    permissions = await get_permissions(db_session, document=document, person=actor, now=now)
    if not permissions.can_open:
        raise DocumentNotFoundError(document.id)


def check_not_withdrawn(document: Document, actor: Person) -> None:
    """Tell a former recipient why their queued action fails, although the document is now hidden from them."""
    if document.state is DocumentState.WITHDRAWN and any(step.person_id == actor.id for step in document.steps):
        raise ConflictError(DocumentErrorCode.DOCUMENT_WITHDRAWN, f"document_id={document.id} was withdrawn")


def get_available_file(document: Document) -> DocumentFile:
    if document.file is None:
        raise NotFoundError(f"document_id={document.id} is a draft without a file")
    if document.file.purged_at:
        raise NotFoundError(f"the file of document_id={document.id} was purged", DocumentErrorCode.FILE_PURGED)
    return document.file


async def _load_documents(db_session: AsyncSession, document_ids: list[UUID]) -> list[Document]:
    statement = (
        select(Document)
        .where(Document.id.in_(document_ids))
        .options(
            joinedload(Document.file),
            joinedload(Document.sender).joinedload(Person.department),
            selectinload(Document.steps).joinedload(RouteStep.person).joinedload(Person.department),
        )
    )
    return list(await db_session.scalars(statement.execution_options(populate_existing=True)))
