from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.schemas import ApiModel
from heshu.directory.models import Person


class AccessSummary(ApiModel):
    pass


async def get_access_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> AccessSummary:
    return AccessSummary()
