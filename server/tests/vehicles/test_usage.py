from heshu.audit.models import AuditAction, AuditEvent
from tests.helpers import get_body, read_workbook_rows
from tests.vehicles.helpers import READINGS, get_instant, post_action

# Hours from the start of 2027-01-12 to the start of 2027-02-01.
FEBRUARY_HOUR = 20 * 24


async def get_usage(client, month="2027-01"):
    return get_body(await client.get("/vehicle-usage", params={"month": month}))


async def export_register(client):
    """Return January's register as one mapping from header to value for each row."""
    response = await client.get("/vehicle-usage/export?month=2027-01")
    headers, *rows = read_workbook_rows(response)
    return [dict(zip(headers, row, strict=True)) for row in rows]


async def test_register_has_time_user_purpose_destination_and_distance(started_request, manager_client, staff_client):
    await post_action(manager_client, started_request, "complete", READINGS)

    [row] = await export_register(manager_client)

    values = [str(row[header]) for header in ("出发时间", "用车人", "事由", "目的地", "行驶里程（公里）")]
    assert values == ["2027-01-12 09:00:00", staff_client.person.name, "安全生产检查", "石桥镇", "52"]


async def test_register_is_grouped_by_vehicle(create_approved_request, other_assignment, manager_client, clock):
    await create_approved_request(8, 9)
    await create_approved_request(9, 10, assignment=other_assignment)
    await create_approved_request(10, 11)
    clock.set_time(get_instant(12))

    rows = await export_register(manager_client)

    assert [row["车牌号"] for row in rows] == ["溪A·0001", "溪A·0001", "溪A·0002"]


async def test_export_is_audited(manager_client, fetch_rows):
    await export_register(manager_client)

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.VEHICLE_USAGE_EXPORTED)
    assert (event.actor_id, event.subject_name) == (manager_client.person.id, "2027-01")


async def test_started_request_without_readings_counts_as_uncompleted(started_request, manager_client):
    usage = await get_usage(manager_client)

    assert (usage["requestCount"], usage["uncompletedCount"], usage["distanceKm"]) == (1, 1, 0)


async def test_future_request_is_not_counted(approved_request, manager_client):
    assert (await get_usage(manager_client))["requestCount"] == 0


async def test_retired_vehicle_keeps_its_usage(started_request, manager_client):
    await post_action(manager_client, started_request, "complete", READINGS)

    get_body(await manager_client.patch(f"/vehicles/{started_request['vehicleId']}", json={"active": False}))

    assert (await get_usage(manager_client))["distanceKm"] == 52


async def test_month_starts_at_midnight_in_beijing(create_approved_request, create_client, manager_client, clock):
    await create_approved_request(FEBRUARY_HOUR, FEBRUARY_HOUR + 1)
    clock.set_time(get_instant(FEBRUARY_HOUR + 2))
    client = await create_client(manager_client.person)

    counts = [(await get_usage(client, month))["requestCount"] for month in ("2027-01", "2027-02")]

    assert counts == [0, 1]
