"""The monthly usage register: the approved and completed requests that started in a month, by vehicle."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.clock import get_month_range, parse_month
from heshu.core.spreadsheets import Cell, Sheet, build_workbook
from heshu.directory.models import Person
from heshu.vehicles.lists import group_requests_by_vehicle
from heshu.vehicles.models import Vehicle, VehicleRequest
from heshu.vehicles.schemas import VehicleRequestResponse, VehicleUsage, VehicleUsageTotal

_REGISTER_COLUMN_WIDTHS = {
    "车牌号": 14,
    "出发时间": 20,
    "预计返回时间": 20,
    "收车登记时间": 20,
    "用车人": 12,
    "部门": 22,
    "人数": 6,
    "事由": 36,
    "上车地点": 22,
    "目的地": 22,
    "驾驶员": 12,
    "审批人": 12,
    "出车里程（公里）": 18,
    "收车里程（公里）": 18,
    "行驶里程（公里）": 18,
}
_TOTAL_COLUMN_WIDTHS = {"车牌号": 14, "出车趟次": 10, "未登记里程趟次": 16, "行驶里程（公里）": 18}


async def get_usage(db_session: AsyncSession, *, month: str, now: datetime) -> VehicleUsage:
    totals = _compute_totals(await _fetch_register(db_session, month=month, now=now))
    return VehicleUsage(
        request_count=sum(total.request_count for total in totals),
        uncompleted_count=sum(total.uncompleted_count for total in totals),
        distance_km=sum(total.distance_km for total in totals),
        vehicles=totals,
    )


async def export_usage(db_session: AsyncSession, *, month: str, actor: Person, now: datetime) -> bytes:
    """Return a workbook with one row for each request, and a second sheet with each vehicle's totals."""
    register = await _fetch_register(db_session, month=month, now=now)
    register_rows = [_build_row(vehicle, request) for vehicle, requests in register.items() for request in requests]
    total_rows = [
        (total.vehicle.plate, total.request_count, total.uncompleted_count, total.distance_km)
        for total in _compute_totals(register)
    ]
    record_audit_event(db_session, action=AuditAction.VEHICLE_USAGE_EXPORTED, actor=actor, now=now, subject_name=month)
    return await build_workbook(
        Sheet("用车台账", _REGISTER_COLUMN_WIDTHS, register_rows), Sheet("按车汇总", _TOTAL_COLUMN_WIDTHS, total_rows)
    )


async def _fetch_register(
    db_session: AsyncSession, *, month: str, now: datetime
) -> dict[Vehicle, list[VehicleRequestResponse]]:
    month_start, month_end = get_month_range(parse_month(month))
    return await group_requests_by_vehicle(
        db_session, VehicleRequest.start_at >= month_start, VehicleRequest.start_at < min(month_end, now)
    )


def _compute_totals(register: dict[Vehicle, list[VehicleRequestResponse]]) -> list[VehicleUsageTotal]:
    return [
        VehicleUsageTotal(
            vehicle=vehicle,
            request_count=len(requests),
            uncompleted_count=sum(request.completed_at is None for request in requests),
            distance_km=sum(request.distance_km or 0 for request in requests),
        )
        for vehicle, requests in register.items()
    ]


def _build_row(vehicle: Vehicle, request: VehicleRequestResponse) -> list[Cell]:
    return [
        vehicle.plate,
        request.start_at,
        request.end_at,
        request.completed_at,
        request.requester.name,
        request.requester.department_name,
        request.passengers,
        request.purpose,
        request.pickup_location,
        request.destination,
        request.driver.person.name if request.driver else None,
        request.reviewer.name if request.reviewer else None,
        request.start_odometer_km,
        request.end_odometer_km,
        request.distance_km,
    ]
