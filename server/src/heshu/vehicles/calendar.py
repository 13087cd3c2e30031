"""A week's requests, from which the app draws each vehicle's timeline."""

from datetime import date, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_day_start, get_week_start
from heshu.directory.models import Person
from heshu.vehicles.lists import group_requests_by_vehicle
from heshu.vehicles.permissions import build_request_response
from heshu.vehicles.queries import build_overlap_condition
from heshu.vehicles.schemas import VehicleSchedule


async def list_week_schedules(
    db_session: AsyncSession, *, day: date, actor: Person, now: datetime
) -> list[VehicleSchedule]:
    """Return each vehicle's requests that overlap the week of `day`, Monday to Sunday."""
    week_start = get_day_start(get_week_start(day))
    requests_by_vehicle = await group_requests_by_vehicle(
        db_session, build_overlap_condition(week_start, week_start + timedelta(weeks=1))
    )
    return [
        VehicleSchedule(
            vehicle=vehicle, requests=[build_request_response(request, actor=actor, now=now) for request in requests]
        )
        for vehicle, requests in requests_by_vehicle.items()
    ]
