"""Who may open a document and who may act on it. The inbox, Home and every action share these conditions.

Building these expressions costs more than running them, so they are built once, with bind parameters.
A statement that contains one takes its values from `get_viewer_parameters`.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Boolean, Date, Uuid, and_, bindparam, exists, func, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_local_date
from heshu.core.database import build_enum_literal
from heshu.directory.models import Person, Role
from heshu.documents.models import Delegation, Document, RouteStep, StepAction, StepState

_VIEWER_ID = bindparam("viewer_id", type_=Uuid)
_VIEWER_IS_ADMIN = bindparam("viewer_is_admin", type_=Boolean)
_TODAY = bindparam("today", type_=Date)

_PENDING_STEPS = select(RouteStep.id, RouteStep.document_id, RouteStep.action).where(
    RouteStep.state == build_enum_literal(StepState.PENDING)
)
_DELEGATED_STEPS = (
    _PENDING_STEPS.join(Delegation, Delegation.person_id == RouteStep.person_id)
    .join(Document, Document.id == RouteStep.document_id)
    .where(
        Delegation.delegate_id == _VIEWER_ID,
        _TODAY.between(Delegation.start_date, Delegation.end_date),
        RouteStep.action == StepAction.SIGN,
        Document.sender_id != _VIEWER_ID,
        Document.author_id != _VIEWER_ID,
    )
)

# The pending steps that the viewer holds or covers as a delegate.
ACTIONABLE_STEPS = union_all(_PENDING_STEPS.where(RouteStep.person_id == _VIEWER_ID), _DELEGATED_STEPS).subquery()

CAN_OPEN = or_(
    Document.sender_id == _VIEWER_ID,
    Document.steps.any(
        or_(and_(RouteStep.grants_access, RouteStep.person_id == _VIEWER_ID), RouteStep.actor_id == _VIEWER_ID)
    ),
    exists().where(ACTIONABLE_STEPS.c.document_id == Document.id),
)

CAN_REASSIGN = and_(
    Document.needs_reassignment,
    or_(Document.sender_id == _VIEWER_ID, and_(_VIEWER_IS_ADMIN, Document.sender.has(~Person.active))),
)

_ACTIONABLE_STEP_IDS = select(func.array_agg(ACTIONABLE_STEPS.c.id)).where(
    ACTIONABLE_STEPS.c.document_id == Document.id
)
_PERMISSIONS_STATEMENT = select(CAN_OPEN, CAN_REASSIGN, _ACTIONABLE_STEP_IDS.scalar_subquery()).where(
    Document.id == bindparam("document_id")
)


@dataclass(frozen=True)
class DocumentPermissions:
    can_open: bool
    # Without `can_open`, this shows only the title and the steps.
    can_reassign: bool
    actionable_step_ids: list[UUID]

    @property
    def is_hidden(self) -> bool:
        return not self.can_open and not self.can_reassign


def get_viewer_parameters(viewer: Person, now: datetime) -> dict[str, object]:
    return {"viewer_id": viewer.id, "viewer_is_admin": Role.OFFICE_ADMIN in viewer.roles, "today": get_local_date(now)}


async def get_permissions(
    db_session: AsyncSession, *, document: Document, person: Person, now: datetime
) -> DocumentPermissions:
    parameters = get_viewer_parameters(person, now) | {"document_id": document.id}
    can_open, can_reassign, actionable_step_ids = (await db_session.execute(_PERMISSIONS_STATEMENT, parameters)).one()
    return DocumentPermissions(can_open, can_reassign, list(actionable_step_ids or []))
