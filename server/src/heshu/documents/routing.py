"""The state machine that activates steps and completes a document."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.errors import ConflictError
from heshu.documents.errors import DocumentErrorCode
from heshu.documents.models import Document, DocumentState, RouteStep, StepAction, StepState
from heshu.documents.notifications import notify_people, notify_step_holders, resolve_reassignment_request
from heshu.documents.steps import get_required_steps
from heshu.notifications.models import NotificationKind

_NOTIFICATION_KINDS = {
    StepAction.SIGN: NotificationKind.DOCUMENT_TO_SIGN,
    StepAction.READ: NotificationKind.DOCUMENT_TO_READ,
}


async def advance_routing(db_session: AsyncSession, *, document: Document, now: datetime) -> None:
    """Bring a locked document up to date after any change to its steps."""
    await _activate_steps(db_session, document=document, now=now)
    needed_reassignment = document.needs_reassignment
    _update_progress(document)
    if needed_reassignment and not document.needs_reassignment:
        await resolve_reassignment_request(db_session, document=document, now=now)
    if document.state is DocumentState.ROUTING and document.completed_step_count == document.step_count:
        document.state = DocumentState.COMPLETED
        kind = NotificationKind.DOCUMENT_COMPLETED
        notify_people(db_session, document=document, person_ids=[document.sender_id], kind=kind, now=now)
    await db_session.flush()


def check_is_routing(document: Document) -> None:
    if document.state is not DocumentState.ROUTING:
        raise ConflictError(
            DocumentErrorCode.DOCUMENT_NOT_ROUTING, f"document_id={document.id} has state={document.state}"
        )


async def _activate_steps(db_session: AsyncSession, *, document: Document, now: datetime) -> None:
    for step in _get_reachable_steps(document):
        if step.state is StepState.WAITING:
            step.state = StepState.PENDING
            step.grants_access = True
            kind = _NOTIFICATION_KINDS[step.action]
            await notify_step_holders(db_session, document=document, step=step, kind=kind, now=now)


def _update_progress(document: Document) -> None:
    required_steps = get_required_steps(document)
    document.step_count = len(required_steps)
    document.completed_step_count = sum(step.state in (StepState.READ, StepState.APPROVED) for step in required_steps)
    document.needs_reassignment = any(step.needs_reassignment for step in required_steps)


def _get_reachable_steps(document: Document) -> list[RouteStep]:
    """Return every unresolved read step and the first unresolved sign step, which may await reassignment."""
    unresolved_steps = [step for step in document.steps if step.is_unresolved]
    read_steps = [step for step in unresolved_steps if step.action is StepAction.READ]
    sign_steps = [step for step in unresolved_steps if step.action is StepAction.SIGN]
    return read_steps + sign_steps[:1]
