from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from heshu.api.dependencies import AffairsManager, DbSession, Now
from heshu.api.responses import WorkbookResponse
from heshu.core.schemas import InputDate, InputMonth
from heshu.vehicles import calendar, fleet, usage
from heshu.vehicles.schemas import (
    DriverCreate,
    DriverResponse,
    DriverUpdate,
    FleetResponse,
    VehicleCreate,
    VehicleResponse,
    VehicleSchedule,
    VehicleUpdate,
    VehicleUsage,
)

router = APIRouter(tags=["vehicles"])


@router.get("/fleet")
async def get_fleet(db_session: DbSession, _actor: AffairsManager, now: Now) -> FleetResponse:
    return await fleet.get_fleet(db_session, now=now)


@router.post("/vehicles", status_code=HTTPStatus.CREATED)
async def create_vehicle(body: VehicleCreate, db_session: DbSession, _actor: AffairsManager) -> VehicleResponse:
    return VehicleResponse.model_validate(await fleet.create_vehicle(db_session, fields=body))


@router.patch("/vehicles/{vehicle_id}")
async def update_vehicle(
    vehicle_id: UUID, body: VehicleUpdate, db_session: DbSession, _actor: AffairsManager, now: Now
) -> VehicleResponse:
    vehicle = await fleet.update_vehicle(db_session, vehicle_id=vehicle_id, changes=body, now=now)
    return VehicleResponse.model_validate(vehicle)


@router.post("/drivers", status_code=HTTPStatus.CREATED)
async def create_driver(body: DriverCreate, db_session: DbSession, _actor: AffairsManager) -> DriverResponse:
    return DriverResponse.model_validate(await fleet.create_driver(db_session, fields=body))


@router.patch("/drivers/{driver_id}")
async def update_driver(
    driver_id: UUID, body: DriverUpdate, db_session: DbSession, _actor: AffairsManager, now: Now
) -> DriverResponse:
    driver = await fleet.update_driver(db_session, driver_id=driver_id, changes=body, now=now)
    return DriverResponse.model_validate(driver)


@router.get("/vehicle-schedules")
async def list_vehicle_schedules(
    date: InputDate, db_session: DbSession, actor: AffairsManager, now: Now
) -> list[VehicleSchedule]:
    """Return each vehicle's approved and completed requests in the week that contains `date`."""
    return await calendar.list_week_schedules(db_session, day=date, actor=actor, now=now)


@router.get("/vehicle-usage")
async def get_vehicle_usage(month: InputMonth, db_session: DbSession, _actor: AffairsManager, now: Now) -> VehicleUsage:
    return await usage.get_usage(db_session, month=month, now=now)


@router.get("/vehicle-usage/export", response_class=WorkbookResponse)
async def export_vehicle_usage(
    month: InputMonth, db_session: DbSession, actor: AffairsManager, now: Now
) -> WorkbookResponse:
    workbook = await usage.export_usage(db_session, month=month, actor=actor, now=now)
    return WorkbookResponse(workbook, file_stem=f"公务用车台账 {month}")
