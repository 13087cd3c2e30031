"""Settings that an administrator edits."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.agency.models import AGENCY_SETTINGS_ID, AgencySettings
from heshu.agency.schemas import AgencySettingsResponse, AgencySettingsUpdate
from heshu.audit.models import AuditAction
from heshu.audit.recording import Actor, record_audit_event

_SETTINGS_STATEMENT = select(AgencySettings)


async def get_agency_settings(db_session: AsyncSession) -> AgencySettings:
    return (await db_session.scalars(_SETTINGS_STATEMENT)).one()


async def update_agency_settings(
    db_session: AsyncSession, *, changes: AgencySettingsUpdate, actor: Actor | None, now: datetime
) -> AgencySettings:
    agency_settings = await db_session.get_one(AgencySettings, AGENCY_SETTINGS_ID, with_for_update=True)
    before = _get_audit_values(agency_settings)
    for field, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(agency_settings, field, value)
    after = _get_audit_values(agency_settings)
    if after != before:
        record_audit_event(
            db_session, action=AuditAction.SETTINGS_UPDATED, actor=actor, now=now, before=before, after=after
        )
    return agency_settings


async def set_signature_position(db_session: AsyncSession, *, is_trailing: bool) -> None:
    agency_settings = await get_agency_settings(db_session)
    agency_settings.has_trailing_signature = is_trailing


def _get_audit_values(agency_settings: AgencySettings) -> dict[str, object]:
    return AgencySettingsResponse.model_validate(agency_settings).model_dump(mode="json")
