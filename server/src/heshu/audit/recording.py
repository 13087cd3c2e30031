"""Writing of audit events."""

from collections.abc import Mapping
from datetime import datetime
from typing import Protocol
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.fields import AuditField
from heshu.audit.models import AuditAction, AuditEvent


class Actor(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def name(self) -> str: ...


def record_audit_event(
    db_session: AsyncSession,
    *,
    action: AuditAction,
    actor: Actor | None,
    now: datetime,
    subject_id: UUID | None = None,
    subject_name: str | None = None,
    before: Mapping[str, object] | None = None,
    after: Mapping[str, object] | None = None,
) -> None:
    """Add an event to the caller's transaction.

    `before` and `after` map `AuditField` values to readable values: a department's name, not its id.
    Any other key raises `ValueError`. Fields that are equal in both are omitted.
    """
    before, after = before or {}, after or {}
    db_session.add(
        AuditEvent(
            at=now,
            action=action,
            actor_id=actor.id if actor else None,
            actor_name=actor.name if actor else None,
            subject_id=subject_id,
            subject_name=subject_name,
            before=to_jsonable_python(_omit_equal_fields(before, after)),
            after=to_jsonable_python(_omit_equal_fields(after, before)),
        )
    )


def _omit_equal_fields(values: Mapping[str, object], other_values: Mapping[str, object]) -> dict[AuditField, object]:
    return {AuditField(field): value for field, value in values.items() if (field, value) not in other_values.items()}
