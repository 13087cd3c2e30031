from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.schemas import ApiModel
from heshu.directory.models import Person


class DocumentsSummary(ApiModel):
    pending_sign_count: int


async def get_documents_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> DocumentsSummary:
    return DocumentsSummary(pending_sign_count=0)
