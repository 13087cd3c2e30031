import time
from datetime import datetime

import pytest

from tests.dining.helpers import book_meal
from tests.helpers import get_home


@pytest.fixture(autouse=True, params=["America/Los_Angeles", "Pacific/Auckland"])
def set_server_time_zone(request):
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("TZ", request.param)
        time.tzset()
        yield
    time.tzset()


@pytest.mark.parametrize(
    ("instant", "expected_count"),
    [("2027-01-11T23:55:00+08:00", 0), ("2027-01-12T00:00:00+08:00", 1), ("2027-01-13T00:00:00+08:00", 0)],
)
async def test_today_is_the_day_in_beijing(staff_client, menu, clock, instant, expected_count):
    await book_meal(staff_client, menu)

    clock.set_time(datetime.fromisoformat(instant))

    assert (await get_home(staff_client))["todayMealCount"] == expected_count


async def test_next_cutoff_is_the_earliest_that_has_not_passed(staff_client, publish_menu):
    for date in ["2027-01-11", "2027-01-12", "2027-01-13"]:
        await publish_menu(date=date)

    summary = (await get_home(staff_client))["dining"]

    assert datetime.fromisoformat(summary["nextCutoffAt"]) == datetime.fromisoformat("2027-01-11T16:00:00+08:00")


async def test_only_a_manager_sees_the_lunch_count(manager_client, staff_client, publish_menu):
    await book_meal(staff_client, await publish_menu(date="2027-01-11", cutoffAt="2027-01-11T10:00:00+08:00"))

    assert (await get_home(manager_client))["dining"]["todayLunchCount"] == 1
    assert (await get_home(staff_client))["dining"]["todayLunchCount"] is None


@pytest.mark.parametrize(("date", "expected"), [("2027-01-17", False), ("2027-01-18", True), ("2027-01-25", False)])
async def test_manager_sees_whether_next_week_is_published(manager_client, publish_menu, date, expected):
    await publish_menu(date=date)

    assert (await get_home(manager_client))["dining"]["isNextWeekPublished"] is expected
