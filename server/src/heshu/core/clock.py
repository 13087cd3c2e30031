"""The injected clock, and calendar arithmetic in the agency's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

AGENCY_TIME_ZONE = ZoneInfo("Asia/Shanghai")


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_local_time(instant: datetime) -> datetime:
    return instant.astimezone(AGENCY_TIME_ZONE)


def get_local_date(instant: datetime) -> date:
    return get_local_time(instant).date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, AGENCY_TIME_ZONE)


def get_day_range(day: date) -> tuple[datetime, datetime]:
    """Return the half-open range of instants in `day`."""
    return get_day_start(day), get_day_start(day + timedelta(days=1))


def get_week_start(day: date) -> date:
    """Return the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())


def get_month_range(day: date) -> tuple[datetime, datetime]:
    """Return the half-open range of instants in the month that contains `day`."""
    first_day = day.replace(day=1)
    next_first_day = (first_day + timedelta(days=31)).replace(day=1)
    return get_day_start(first_day), get_day_start(next_first_day)


def parse_month(month: str) -> date:
    """Return the first day of a month written as `2027-01`."""
    return date.fromisoformat(f"{month}-01")
