"""Booking and cancelling of meals."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import literal, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import get_entity
from heshu.core.errors import ConflictError
from heshu.dining.errors import DiningErrorCode
from heshu.dining.models import BookingState, MealBooking, Menu
from heshu.directory.models import Person
from heshu.directory.queries import lock_active_people


async def set_booking(
    db_session: AsyncSession, *, menu_id: UUID, state: BookingState, actor: Person, now: datetime
) -> MealBooking:
    """Book or cancel. After the cutoff, only a request that changes nothing succeeds."""
    booking = await _upsert_booking(db_session, menu_id=menu_id, person_id=actor.id, state=state, now=now)
    if booking is not None:
        return booking

    # Nothing was written. Each of these lookups raises for one of the possible causes.
    await lock_active_people(db_session, [actor.id])
    menu = await get_entity(db_session, Menu, menu_id)
    booking = await db_session.scalar(select(MealBooking).filter_by(menu_id=menu_id, person_id=actor.id, state=state))
    if booking is None:
        raise ConflictError(
            DiningErrorCode.CUTOFF_PASSED, f"cutoff_at={menu.cutoff_at.isoformat()} of menu_id={menu_id} has passed"
        )
    return booking


async def _upsert_booking(
    db_session: AsyncSession, *, menu_id: UUID, person_id: UUID, state: BookingState, now: datetime
) -> MealBooking | None:
    """Write the booking in one statement, or return None unless the menu is open and the person is active."""
    # The shared locks serialize this with a deactivation of the person and with a change to the menu.
    new_row = (
        select(Person.id, Menu.id, literal(state.value))
        .join_from(Person, Menu, true())
        .where(Person.id == person_id, Person.active, Menu.id == menu_id, Menu.cutoff_at > now)
        .with_for_update(read=True)
    )
    return await db_session.scalar(
        insert(MealBooking)
        .from_select(["person_id", "menu_id", "state"], new_row)
        .on_conflict_do_update(index_elements=["menu_id", "person_id"], set_={"state": state})
        .returning(MealBooking)
    )
