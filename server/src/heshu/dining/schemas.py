import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from heshu.core.schemas import ApiModel, InputDate, InputInstant
from heshu.dining.models import BookingState, Meal
from heshu.dining.schedule import get_meal_end

DishName = Annotated[str, Field(min_length=1, max_length=30)]
DishNames = Annotated[list[DishName], Field(min_length=1, max_length=20)]


class MenuCreate(ApiModel):
    date: InputDate
    meal: Meal
    items: DishNames
    cutoff_at: InputInstant | None = Field(default=None, description="Defaults to 16:00 on the previous day.")


class MenuUpdate(ApiModel):
    items: DishNames | None = None
    cutoff_at: InputInstant | None = None


class MenuResponse(ApiModel):
    id: UUID
    date: datetime.date
    meal: Meal
    items: list[str]
    cutoff_at: datetime.datetime

    @computed_field(description="From this instant the meal is served, and cannot be deleted if it has bookings.")
    def end_at(self) -> datetime.datetime:
        return get_meal_end(self.date, self.meal)


class PersonalMenu(MenuResponse):
    is_booked: bool = Field(description="Whether the caller has booked this meal.")


class MenuListResponse(ApiModel):
    menus: list[PersonalMenu]
    server_time: datetime.datetime


class MenuCopyRequest(ApiModel):
    date: InputDate = Field(description="Any day of the week that receives the copies.")


class MenuCopyResponse(ApiModel):
    copied_count: int


class MealBookingUpdate(ApiModel):
    state: BookingState


class MealBookingResponse(ApiModel):
    id: UUID
    person_id: UUID
    menu_id: UUID
    state: BookingState


class MealCounts(ApiModel):
    """The number of bookings of each meal."""

    breakfast: int
    lunch: int
    dinner: int


class DepartmentMealCounts(MealCounts):
    department_id: UUID | None
    department_name: str


class PersonMealCounts(DepartmentMealCounts):
    person_id: UUID
    name: str


class MealCountsResponse(ApiModel):
    totals: MealCounts
    departments: list[DepartmentMealCounts]
