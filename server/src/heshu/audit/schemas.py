from datetime import datetime
from typing import Any
from uuid import UUID

from heshu.audit.categories import AuditCategory
from heshu.audit.fields import AuditField
from heshu.audit.models import AuditAction
from heshu.core.pagination import Cursor, Page
from heshu.core.schemas import ApiModel, InputDate


class AuditEventFilter(ApiModel):
    category: AuditCategory | None = None
    # Matches the actor or the subject.
    entity_id: UUID | None = None
    date: InputDate | None = None
    cursor: Cursor | None = None


class AuditEventResponse(ApiModel):
    id: UUID
    at: datetime
    action: AuditAction
    actor_id: UUID | None
    actor_name: str | None
    subject_id: UUID | None
    subject_name: str | None
    before: dict[AuditField, Any]
    after: dict[AuditField, Any]


class AuditEventPage(Page[AuditEventResponse]):
    """Events, newest first."""
