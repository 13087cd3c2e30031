"""Booking and cancelling of meals."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import NOW_PARAMETER, fetch_all, get_entity
from heshu.core.errors import ConflictError
from heshu.dining.errors import DiningErrorCode
from heshu.dining.models import BookingState, MealBooking, Menu
from heshu.dining.schemas import MealBookingResponse
from heshu.directory.models import Person
from heshu.directory.queries import lock_active_people

_NEW_STATE = bindparam("new_state", type_=MealBooking.state.type)
# Empty unless the menu is open and the person is active. The shared locks serialize a booking with a deactivation
# of the person and with a change to the menu.
_PERMITTED_BOOKING = (
    select(Person.id, Menu.id, _NEW_STATE)
    .join_from(Person, Menu, true())
    .where(Person.id == bindparam("actor_id"), Person.active)
    .where(Menu.id == bindparam("open_menu_id"), Menu.cutoff_at > NOW_PARAMETER)
    .with_for_update(read=True)
)
_UPSERT_BOOKING = (
    insert(MealBooking)
    .from_select(["person_id", "menu_id", "state"], _PERMITTED_BOOKING)
    .on_conflict_do_update(index_elements=["menu_id", "person_id"], set_={"state": _NEW_STATE})
    .returning(MealBooking.__table__)
    # Otherwise the session takes the bind parameters for the rows of a bulk insert.
    .execution_options(dml_strategy="raw")
)


async def set_booking(
    db_session: AsyncSession, *, menu_id: UUID, state: BookingState, actor: Person, now: datetime
) -> MealBookingResponse:
    """Book or cancel. After the cutoff, only a request that changes nothing succeeds."""
    parameters = {"actor_id": actor.id, "open_menu_id": menu_id, "new_state": state, "now": now}
    if bookings := await fetch_all(db_session, MealBookingResponse, _UPSERT_BOOKING, parameters):
        return bookings[0]

    # Nothing was written. Each of these lookups raises for one of the possible causes.
    await lock_active_people(db_session, [actor.id])
    menu = await get_entity(db_session, Menu, menu_id)
    booking = await db_session.scalar(select(MealBooking).filter_by(menu_id=menu_id, person_id=actor.id, state=state))
    if booking is None:
        raise ConflictError(
            DiningErrorCode.CUTOFF_PASSED,
            f"cutoff_at={menu.cutoff_at.isoformat()} of menu_id={menu_id} has passed",
            {"menuDate": menu.date.isoformat()},
        )
    return MealBookingResponse.model_validate(booking)
