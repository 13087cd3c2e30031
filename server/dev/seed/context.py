from dataclasses import dataclass, field
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_day_start, get_local_date
from heshu.core.settings import Settings
from heshu.directory.models import Person


@dataclass(frozen=True)
class SeedContext:
    db_session: AsyncSession
    settings: Settings
    now: datetime
    people_by_name: dict[str, Person] = field(default_factory=dict)

    def get_instant(self, day_offset: int, hour: int, minute: int = 0) -> datetime:
        """Return a Beijing time on the day that is `day_offset` days from today."""
        return get_day_start(get_local_date(self.now)) + timedelta(days=day_offset, hours=hour, minutes=minute)
