import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from heshu.core.database import Entity


class Meal(StrEnum):
    BREAKFAST = auto()
    LUNCH = auto()
    DINNER = auto()


class BookingState(StrEnum):
    BOOKED = auto()
    CANCELLED = auto()


class Menu(Entity):
    __tablename__ = "menus"
    __table_args__ = (UniqueConstraint("date", "meal"),)

    date: Mapped[datetime.date]
    meal: Mapped[Meal]
    items: Mapped[list[str]] = mapped_column(ARRAY(Text))
    cutoff_at: Mapped[datetime.datetime]


class MealBooking(Entity):
    __tablename__ = "meal_bookings"
    __table_args__ = (UniqueConstraint("menu_id", "person_id"),)

    menu_id: Mapped[UUID] = mapped_column(ForeignKey("menus.id", ondelete="CASCADE"))
    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id"))
    state: Mapped[BookingState]
