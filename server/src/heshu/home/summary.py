"""The counts and status lines of the Home screen, collected from each feature."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.summary import AccessSummary, get_access_summary
from heshu.core.schemas import ApiModel
from heshu.dining.summary import DiningSummary, get_dining_summary
from heshu.directory.models import Person, Role
from heshu.directory.summary import DirectorySummary, get_directory_summary
from heshu.documents.summary import DocumentsSummary, get_documents_summary
from heshu.meetings.summary import MeetingsSummary, get_meetings_summary
from heshu.sms.summary import SmsSummary, get_sms_summary
from heshu.vehicles.summary import VehiclesSummary, get_vehicles_summary


class HomeResponse(ApiModel):
    pending_sign_count: int
    unconfirmed_meeting_count: int
    today_meal_count: int
    documents: DocumentsSummary
    meetings: MeetingsSummary
    directory: DirectorySummary
    vehicles: VehiclesSummary
    dining: DiningSummary
    access: AccessSummary
    # Null unless the caller is an officeAdmin.
    sms: SmsSummary | None


async def get_home_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> HomeResponse:
    documents = await get_documents_summary(db_session, person=person, now=now)
    meetings = await get_meetings_summary(db_session, person=person, now=now)
    dining = await get_dining_summary(db_session, person=person, now=now)
    return HomeResponse(
        pending_sign_count=documents.pending_sign_count,
        unconfirmed_meeting_count=meetings.unconfirmed_count,
        today_meal_count=dining.today_meal_count,
        documents=documents,
        meetings=meetings,
        directory=await get_directory_summary(db_session),
        vehicles=await get_vehicles_summary(db_session, person=person, now=now),
        dining=dining,
        access=await get_access_summary(db_session, person=person, now=now),
        sms=await get_sms_summary(db_session, now=now) if Role.OFFICE_ADMIN in person.roles else None,
    )
