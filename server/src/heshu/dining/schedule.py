"""The times of day at which booking and serving end."""

from datetime import date, datetime, time, timedelta

from heshu.core.clock import AGENCY_TIME_ZONE
from heshu.dining.models import Meal

DEFAULT_CUTOFF_TIME = time(16)
MEAL_END_TIMES = {Meal.BREAKFAST: time(9), Meal.LUNCH: time(13), Meal.DINNER: time(19)}


def get_default_cutoff(menu_date: date) -> datetime:
    return datetime.combine(menu_date - timedelta(days=1), DEFAULT_CUTOFF_TIME, AGENCY_TIME_ZONE)


def get_meal_end(menu_date: date, meal: Meal) -> datetime:
    return datetime.combine(menu_date, MEAL_END_TIMES[meal], AGENCY_TIME_ZONE)
