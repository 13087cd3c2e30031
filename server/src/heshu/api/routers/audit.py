from typing import Annotated

from fastapi import APIRouter, Query

from heshu.api.dependencies import DbSession, OfficeAdmin
from heshu.audit import queries
from heshu.audit.schemas import AuditEventFilter, AuditEventPage

router = APIRouter(tags=["audit"])


@router.get("/audit-events")
async def list_audit_events(
    event_filter: Annotated[AuditEventFilter, Query()], db_session: DbSession, _actor: OfficeAdmin
) -> AuditEventPage:
    return await queries.list_audit_events(db_session, event_filter)
