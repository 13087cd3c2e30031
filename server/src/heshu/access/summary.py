"""Door access's part of the Home screen."""

from datetime import datetime

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.access.models import AccessEvent, AccessGrant, AccessResult, Door
from heshu.core.clock import get_day_start, get_local_date
from heshu.core.database import fetch_one
from heshu.core.schemas import ApiModel
from heshu.directory.models import Person, Role


class AccessSummary(ApiModel):
    granted_door_count: int
    # Null unless the caller is an affairsManager.
    door_count: int | None = None
    today_denied_count: int | None = None


_STAFF_SUMMARY = select(func.count().label("granted_door_count")).where(
    AccessGrant.person_id == bindparam("person_id"), AccessGrant.active
)
_MANAGER_SUMMARY = _STAFF_SUMMARY.add_columns(
    select(func.count(Door.id)).label("door_count"),
    select(func.count())
    .where(AccessEvent.result == AccessResult.DENIED, AccessEvent.at >= bindparam("day_start"))
    .label("today_denied_count"),
)


async def get_access_summary(db_session: AsyncSession, *, person: Person, now: datetime) -> AccessSummary:
    return await fetch_one(
        db_session,
        AccessSummary,
        _MANAGER_SUMMARY if Role.AFFAIRS_MANAGER in person.roles else _STAFF_SUMMARY,
        {"person_id": person.id, "day_start": get_day_start(get_local_date(now))},
    )
