"""Publishing and listing of menus."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import case, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.clock import get_local_date, get_week_start
from heshu.core.database import fetch_all, lock_entity
from heshu.core.errors import ConflictError
from heshu.dining.errors import DiningErrorCode
from heshu.dining.models import BookingState, Meal, MealBooking, Menu
from heshu.dining.schedule import get_default_cutoff, get_meal_end
from heshu.dining.schemas import MenuCreate, MenuUpdate, PersonalMenu
from heshu.directory.models import Person
from heshu.notifications.models import NotificationKind
from heshu.notifications.recording import create_notification

WEEK = timedelta(weeks=1)
# Longer than a screen shows, so that a phone's cached list is still useful after days offline.
LISTED_PERIOD = 4 * WEEK

_MEAL_ORDER = case({meal.value: index for index, meal in enumerate(Meal)}, value=Menu.meal)


async def list_menus(db_session: AsyncSession, *, person: Person, start_date: date) -> list[PersonalMenu]:
    is_booked = exists().where(
        MealBooking.menu_id == Menu.id, MealBooking.person_id == person.id, MealBooking.state == BookingState.BOOKED
    )
    statement = (
        select(Menu.id, Menu.date, Menu.meal, Menu.items, Menu.cutoff_at, is_booked.label("is_booked"))
        .where(Menu.date >= start_date, Menu.date < start_date + LISTED_PERIOD)
        .order_by(Menu.date, _MEAL_ORDER)
    )
    return await fetch_all(db_session, PersonalMenu, statement)


async def publish_menu(db_session: AsyncSession, fields: MenuCreate) -> Menu:
    menu = await _insert_menu(db_session, fields)
    if menu is None:
        raise ConflictError(DiningErrorCode.DUPLICATE_MENU, f"date={fields.date} already has meal={fields.meal}")
    return menu


async def update_menu(db_session: AsyncSession, *, menu_id: UUID, changes: MenuUpdate) -> Menu:
    """Change the dishes or the cutoff. Bookings are kept, and a later cutoff reopens them."""
    menu = await lock_entity(db_session, Menu, menu_id)
    if changes.items is not None:
        menu.items = changes.items
    if changes.cutoff_at is not None:
        menu.cutoff_at = changes.cutoff_at
    return menu


async def delete_menu(db_session: AsyncSession, *, menu_id: UUID, actor: Person, now: datetime) -> None:
    """Delete a menu with its bookings, and notify the people who booked. A served meal's bookings are kept."""
    # The row lock waits for bookings in progress, so `diner_ids` includes them.
    menu = await lock_entity(db_session, Menu, menu_id)
    diner_ids = set(
        await db_session.scalars(select(MealBooking.person_id).filter_by(menu_id=menu_id, state=BookingState.BOOKED))
    )
    end_at = get_meal_end(menu.date, menu.meal)
    if diner_ids and end_at <= now:
        raise ConflictError(
            DiningErrorCode.MEAL_SERVED, f"menu_id={menu_id} has bookings, and end_at={end_at.isoformat()} has passed"
        )
    for person_id in diner_ids - {actor.id}:
        create_notification(
            db_session,
            person_id=person_id,
            kind=NotificationKind.MEAL_CANCELLED,
            subject_id=menu_id,
            # A menu has no entered title, so the app translates this one.
            subject_title=f"{menu.date} {menu.meal}",
            now=now,
        )
    record_audit_event(
        db_session,
        action=AuditAction.MENU_DELETED,
        actor=actor,
        now=now,
        before={"mealDate": menu.date, "meal": menu.meal, "bookingCount": len(diner_ids)},
    )
    await db_session.delete(menu)


async def copy_previous_week(db_session: AsyncSession, *, target_date: date, now: datetime) -> int:
    """Fill the week of `target_date` from the week before it, and return the number of new menus.

    Past days and meals that already have a menu are skipped.
    """
    week_start = get_week_start(target_date)
    first_date = max(week_start, get_local_date(now))
    sources = await db_session.scalars(
        select(Menu).where(Menu.date >= first_date - WEEK, Menu.date < week_start).order_by(Menu.date, Menu.meal)
    )
    copied_count = 0
    for source in sources:
        fields = MenuCreate.model_construct(
            date=source.date + WEEK, meal=source.meal, items=source.items, cutoff_at=source.cutoff_at + WEEK
        )
        if await _insert_menu(db_session, fields):
            copied_count += 1
    return copied_count


async def _insert_menu(db_session: AsyncSession, fields: MenuCreate) -> Menu | None:
    """Return the new menu, or None if that meal of that day already has one."""
    cutoff_at = fields.cutoff_at or get_default_cutoff(fields.date)
    return await db_session.scalar(
        insert(Menu)
        .values(date=fields.date, meal=fields.meal, items=fields.items, cutoff_at=cutoff_at)
        .on_conflict_do_nothing()
        .returning(Menu)
    )
