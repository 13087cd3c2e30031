from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.schemas import ApiModel
from heshu.directory.models import Person


class MeetingsSummary(ApiModel):
    unconfirmed_count: int


async def get_meetings_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> MeetingsSummary:
    return MeetingsSummary(unconfirmed_count=0)
