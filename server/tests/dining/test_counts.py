import pytest

from heshu.audit.models import AuditAction, AuditEvent
from tests.dining.helpers import book_meal, cancel_meal
from tests.helpers import get_body, get_error, read_workbook_rows

DATE = "2027-01-12"


@pytest.fixture(autouse=True)
async def create_bookings(create_client, create_department, publish_menu):
    finance = await create_department("财政局")
    first_client = await create_client(name="周卫东")
    second_client = await create_client(name="林晓雯")
    finance_client = await create_client(name="郑薇", department_id=finance.id)
    lunch = await publish_menu(date=DATE, meal="lunch")
    dinner = await publish_menu(date=DATE, meal="dinner")
    for client in (finance_client, second_client, first_client):
        await book_meal(client, lunch)
    await book_meal(first_client, dinner)
    await book_meal(finance_client, dinner)
    await cancel_meal(finance_client, dinner)
    await book_meal(finance_client, await publish_menu(date="2027-01-17", meal="breakfast"))


async def export_counts(client, period):
    return await client.get("/meal-counts/export", params={"date": DATE, "period": period})


async def test_totals_count_the_days_bookings_that_are_not_cancelled(manager_client):
    counts = get_body(await manager_client.get("/meal-counts", params={"date": DATE}))

    assert counts["totals"] == {"breakfast": 0, "lunch": 3, "dinner": 1}


async def test_departments_are_counted_in_directory_order(manager_client):
    counts = get_body(await manager_client.get("/meal-counts", params={"date": DATE}))

    rows = [(item["departmentName"], item["lunch"], item["dinner"]) for item in counts["departments"]]
    assert rows == [("综合办公室", 2, 1), ("财政局", 1, 0)]


async def test_diners_are_listed_in_rank_order(manager_client):
    diners = get_body(await manager_client.get("/meal-counts/diners", params={"date": DATE}))

    rows = [(diner["name"], diner["lunch"], diner["dinner"]) for diner in diners]
    assert rows == [("周卫东", 1, 1), ("林晓雯", 1, 0), ("郑薇", 1, 0)]


async def test_day_export_has_totals_departments_and_names(manager_client):
    response = await export_counts(manager_client, "day")

    assert read_workbook_rows(response, "汇总")[1:] == [(DATE, 0, 3, 1, 4)]
    assert read_workbook_rows(response, "按部门")[1:] == [
        (DATE, "综合办公室", 0, 2, 1, 3),
        (DATE, "财政局", 0, 1, 0, 1),
    ]
    assert read_workbook_rows(response, "订餐名单")[1] == (DATE, "综合办公室", "周卫东", 0, 1, 1, 2)


async def test_week_export_runs_from_monday_to_sunday(manager_client):
    response = await export_counts(manager_client, "week")

    assert [row[-1] for row in read_workbook_rows(response, "汇总")[1:]] == [0, 4, 0, 0, 0, 0, 1]


async def test_export_is_audited_with_its_period(manager_client, fetch_rows):
    await export_counts(manager_client, "week")

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.MEAL_COUNTS_EXPORTED)
    assert event.actor_id == manager_client.person.id
    assert event.after == {"startDate": "2027-01-11", "endDate": "2027-01-17"}


async def test_staff_cannot_list_diners(staff_client):
    assert get_error(await staff_client.get("/meal-counts/diners", params={"date": DATE})) == (403, "forbidden")
