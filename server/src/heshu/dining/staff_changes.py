"""The effect of a deactivation on meal bookings."""

from datetime import datetime

from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.clock import get_local_date
from heshu.dining.models import BookingState, MealBooking, Menu
from heshu.directory.models import Person


async def cancel_future_bookings(db_session: AsyncSession, *, person: Person, now: datetime) -> None:
    """Cancel bookings of later days, and today's that are still open. Today's locked meals may have been served."""
    future_menu_ids = select(Menu.id).where(or_(Menu.date > get_local_date(now), Menu.cutoff_at > now))
    await db_session.execute(
        update(MealBooking)
        .where(MealBooking.person_id == person.id, MealBooking.menu_id.in_(future_menu_ids))
        .values(state=BookingState.CANCELLED)
    )
