from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.schemas import ApiModel


class SmsSummary(ApiModel):
    pass


async def get_sms_summary(db_session: AsyncSession, *, now: datetime) -> SmsSummary:
    return SmsSummary()
