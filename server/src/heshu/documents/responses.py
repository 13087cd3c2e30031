"""A document as one person may see it."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import get_column_values
from heshu.directory.models import Person
from heshu.documents.file_validation import PDF_MEDIA_TYPE
from heshu.documents.forwarding import is_forwardable
from heshu.documents.loading import DocumentNotFoundError, load_document
from heshu.documents.models import Document, DocumentFile, DocumentState, FileType, RouteStep, StepAction
from heshu.documents.permissions import CAN_OPEN, DocumentPermissions, get_permissions, get_viewer_parameters
from heshu.documents.reminders import get_blocking_steps
from heshu.documents.schemas import DocumentAction, DocumentDetail, DocumentResponse, RouteStepResponse
from heshu.documents.submission import RESUBMITTABLE_STATES
from heshu.documents.withdrawal import has_recorded_action

FILE_COLUMNS = (DocumentFile.media_type, DocumentFile.size_bytes, DocumentFile.purged_at)


def build_visible_fields(values: dict[str, Any], *, can_open: bool) -> dict[str, Any]:
    """Return the fields of `DocumentResponse`, given the values of a document's columns and of its `FILE_COLUMNS`."""
    if not can_open:
        return values | {"reference_number": "", "size_bytes": None, "purged_at": None}
    if values.get("purged_at") or not values.get("media_type"):
        return values | {"size_bytes": None}
    file_type = FileType.PDF if values["media_type"] == PDF_MEDIA_TYPE else FileType.IMAGE
    return values | {"file_url": f"/documents/{values['id']}/file", "file_type": file_type}


async def get_document_detail(
    db_session: AsyncSession, *, document_id: UUID, actor: Person, now: datetime
) -> DocumentDetail:
    document = await load_document(db_session, document_id)
    permissions = await get_permissions(db_session, document=document, person=actor, now=now)
    if permissions.is_hidden:
        raise DocumentNotFoundError(document_id)
    return await _build_detail(db_session, document=document, permissions=permissions, actor=actor, now=now)


async def build_action_response(
    db_session: AsyncSession, *, document: Document, actor: Person, now: datetime
) -> DocumentDetail:
    """Describe a document after the actor's action, even if that action ended their access to it."""
    permissions = await get_permissions(db_session, document=document, person=actor, now=now)
    return await _build_detail(db_session, document=document, permissions=permissions, actor=actor, now=now)


async def _build_detail(
    db_session: AsyncSession, *, document: Document, permissions: DocumentPermissions, actor: Person, now: datetime
) -> DocumentDetail:
    async def find_openable_id(condition: ColumnElement[bool]) -> UUID | None:
        return await db_session.scalar(
            select(Document.id).where(condition, CAN_OPEN), get_viewer_parameters(actor, now)
        )

    previous_id = next_id = None
    if document.previous_document_id:
        previous_id = await find_openable_id(Document.id == document.previous_document_id)
    if document.state in RESUBMITTABLE_STATES:
        next_id = await find_openable_id(Document.previous_document_id == document.id)

    step = next((step for step in document.steps if step.id in permissions.actionable_step_ids), None)
    allowed_actions = _get_reader_actions(document, permissions)
    if step:
        allowed_actions += _get_step_actions(step, actor)
    if document.sender_id == actor.id:
        allowed_actions += _get_sender_actions(document, has_resubmission=next_id is not None)

    file_values = get_column_values(document.file) if document.file else {}
    visible_fields = build_visible_fields(file_values | get_column_values(document), can_open=permissions.can_open)
    return DocumentDetail(
        **dict(DocumentResponse.model_validate(visible_fields)),
        author_id=document.author_id,
        author_title=document.author_title,
        file_name=document.available_file.name if document.available_file and permissions.can_open else None,
        sender_name=document.sender.name,
        steps=[_build_step_response(step, can_open=permissions.can_open) for step in document.steps],
        allowed_actions=allowed_actions,
        actionable_step_id=step.id if step else None,
        reminded_at=document.reminded_at,
        previous_document_id=previous_id,
        next_document_id=next_id,
    )


def _build_step_response(step: RouteStep, *, can_open: bool) -> RouteStepResponse:
    response = RouteStepResponse.model_validate(step)
    if not can_open:
        response.comment = None
    return response


def _get_reader_actions(document: Document, permissions: DocumentPermissions) -> list[DocumentAction]:
    conditions = {
        DocumentAction.FORWARD: permissions.can_open and is_forwardable(document),
        DocumentAction.EXPORT_SLIP: permissions.can_open and document.state is not DocumentState.DRAFT,
        DocumentAction.REASSIGN: permissions.can_reassign,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def _get_step_actions(step: RouteStep, actor: Person) -> list[DocumentAction]:
    if step.action is StepAction.READ:
        return [DocumentAction.MARK_READ]
    if step.person_id != actor.id:
        return [DocumentAction.APPROVE, DocumentAction.RETURN]
    return [DocumentAction.APPROVE, DocumentAction.RETURN, DocumentAction.TRANSFER, DocumentAction.ADD_SIGNER]


def _get_sender_actions(document: Document, *, has_resubmission: bool) -> list[DocumentAction]:
    conditions = {
        DocumentAction.REMIND: bool(get_blocking_steps(document)),
        DocumentAction.WITHDRAW: document.state is DocumentState.ROUTING and not has_recorded_action(document),
        DocumentAction.RESUBMIT: document.state in RESUBMITTABLE_STATES and not has_resubmission,
        DocumentAction.EDIT_DRAFT: document.state is DocumentState.DRAFT,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
