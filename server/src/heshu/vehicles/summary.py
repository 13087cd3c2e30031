from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.schemas import ApiModel
from heshu.directory.models import Person


class VehiclesSummary(ApiModel):
    pass


async def get_vehicles_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> VehiclesSummary:
    return VehiclesSummary()
