from fastapi import APIRouter

from heshu.agency import settings
from heshu.agency.schemas import AgencyResponse, AgencySettingsResponse, AgencySettingsUpdate
from heshu.api.dependencies import DbSession, Now, OfficeAdmin

router = APIRouter(tags=["agency"])


@router.get("/agency")
async def get_agency(db_session: DbSession) -> AgencyResponse:
    return AgencyResponse.model_validate(await settings.get_agency_settings(db_session))


@router.get("/agency/settings")
async def get_agency_settings(db_session: DbSession, _actor: OfficeAdmin) -> AgencySettingsResponse:
    return AgencySettingsResponse.model_validate(await settings.get_agency_settings(db_session))


@router.patch("/agency/settings")
async def update_agency_settings(
    body: AgencySettingsUpdate, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> AgencySettingsResponse:
    agency_settings = await settings.update_agency_settings(db_session, changes=body, actor=actor, now=now)
    return AgencySettingsResponse.model_validate(agency_settings)
