"""The effect of a deactivation on meal bookings."""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_local_date
from heshu.dining.models import BookingState, MealBooking, Menu
from heshu.directory.models import Person


async def cancel_future_bookings(db_session: AsyncSession, *, person: Person, now: datetime) -> None:
    """Cancel bookings of later days, and today's that are still open. Today's locked meals may have been served."""
    today = get_local_date(now)
    future_menu_ids = select(Menu.id).where((Menu.date > today) | ((Menu.date == today) & (Menu.cutoff_at > now)))
    await db_session.execute(
        update(MealBooking)
        .where(MealBooking.person_id == person.id, MealBooking.menu_id.in_(future_menu_ids))
        .values(state=BookingState.CANCELLED)
    )
