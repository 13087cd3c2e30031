from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.schemas import ApiModel
from heshu.directory.models import Person


class DiningSummary(ApiModel):
    today_meal_count: int


async def get_dining_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> DiningSummary:
    return DiningSummary(today_meal_count=0)
