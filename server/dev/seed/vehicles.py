from datetime import datetime, timedelta
from typing import NamedTuple

from dev.seed.context import SeedContext
from heshu.vehicles.completion import complete_request
from heshu.vehicles.fleet import create_driver, create_vehicle
from heshu.vehicles.models import VehicleRequest
from heshu.vehicles.requests import create_request
from heshu.vehicles.review import assign_request, reject_request
from heshu.vehicles.schemas import (
    DriverCreate,
    OdometerReadings,
    VehicleAssignment,
    VehicleCreate,
    VehicleRequestAction,
    VehicleRequestCreate,
)


class DemoRequest(NamedTuple):
    requester_name: str
    day_offset: int
    start_hour: float
    end_hour: float
    destination: str
    passengers: int
    purpose: str


MANAGER_NAME = "何建华"

# Driver's name and note, then the plate, seats and odometer reading of the vehicle that they drive.
FLEET = [
    ("马长顺", "车队队长，准驾 A1", "溪A·0012", 7, 48210),
    ("罗建军", "准驾 B1", "溪A·0003", 5, 86475),
    ("田永康", "准驾 C1", "溪A·0008", 7, 31960),
]

# Driver's name, distance in kilometres, request. Those that have ended are completed.
APPROVED_REQUESTS = [
    ("马长顺", 164, DemoRequest("陈致远", -6, 8, 17, "市行政中心", 3, "参加全市经济运行调度会")),
    ("罗建军", 58, DemoRequest("赵文静", -4, 9, 12, "市档案馆", 2, "移交年度文书档案")),
    ("田永康", 92, DemoRequest("吴海峰", -3, 8.5, 16, "青峰林场", 6, "森林防火督查")),
    ("马长顺", 47, DemoRequest("沈静宜", -1, 14, 17.5, "柳湾乡中心小学", 4, "校园安全检查")),
    ("马长顺", 52, DemoRequest("李志文", 0, 8.5, 11.5, "柳湾乡", 4, "重点项目现场调研")),
    ("罗建军", 36, DemoRequest("郑薇", 0, 10.5, 12.5, "石桥镇", 3, "专项资金绩效核查")),
    ("田永康", 28, DemoRequest("孙立新", 0, 13, 16, "县产业园区", 5, "招商项目对接")),
    ("马长顺", 158, DemoRequest("周卫东", 0, 14, 17, "市行政中心", 2, "报送政府工作报告")),
    ("罗建军", 64, DemoRequest("张伟", 0, 15, 17.5, "东岭水库", 3, "水库除险加固验收")),
    ("田永康", 70, DemoRequest("陈致远", 1, 9, 11, "白沙镇敬老院", 5, "节前走访慰问")),
    ("马长顺", 160, DemoRequest("赵文静", 1, 14, 17.5, "市政府办公室", 2, "领取文件")),
    ("马长顺", 420, DemoRequest("单国强", 3, 15, 42, "省财政厅", 3, "参加全省财政工作会议")),
]
PENDING_REQUESTS = [
    DemoRequest("张伟", 1, 10, 12, "石桥镇工业园", 6, "节前安全生产检查"),
    DemoRequest("赵文静", 2, 9, 11.5, "县融媒体中心", 3, "政务公开专题片审片"),
]
REJECTED_REQUEST = DemoRequest("赵文静", -2, 15, 16, "县政务服务中心", 1, "送交材料")


async def seed_vehicles(context: SeedContext) -> None:
    db_session, manager = context.db_session, context.people_by_name[MANAGER_NAME]
    assignments_by_driver_name = await seed_fleet(context)

    for driver_name, distance_km, demo_request in APPROVED_REQUESTS:
        request = await seed_request(context, demo_request)
        await assign_request(
            db_session,
            request_id=request.id,
            action=VehicleRequestAction.APPROVE,
            assignment=assignments_by_driver_name[driver_name],
            actor=manager,
            now=get_review_time(request),
        )
        if request.end_at <= context.now:
            await seed_completion(context, request, distance_km)

    for demo_request in PENDING_REQUESTS:
        await seed_request(context, demo_request)

    request = await seed_request(context, REJECTED_REQUEST)
    reason = "城区内公务出行不派车，请乘坐公共交通。"
    await reject_request(db_session, request_id=request.id, reason=reason, actor=manager, now=get_review_time(request))


async def seed_fleet(context: SeedContext) -> dict[str, VehicleAssignment]:
    assignments_by_driver_name = {}
    for name, note, plate, seats, odometer_km in FLEET:
        vehicle = await create_vehicle(context.db_session, fields=VehicleCreate(plate=plate, seats=seats))
        vehicle.odometer_km = odometer_km
        driver_fields = DriverCreate(person_id=context.people_by_name[name].id, note=note)
        driver = await create_driver(context.db_session, fields=driver_fields)
        assignments_by_driver_name[name] = VehicleAssignment(vehicle_id=vehicle.id, driver_id=driver.id)
    return assignments_by_driver_name


async def seed_request(context: SeedContext, demo_request: DemoRequest) -> VehicleRequest:
    day_start = context.get_instant(demo_request.day_offset, 0)
    fields = VehicleRequestCreate(
        start_at=day_start + timedelta(hours=demo_request.start_hour),
        end_at=day_start + timedelta(hours=demo_request.end_hour),
        pickup_location="机关大院东门",
        destination=demo_request.destination,
        passengers=demo_request.passengers,
        purpose=demo_request.purpose,
    )
    created_at = min(fields.start_at - timedelta(days=2), context.get_instant(-1, 16, 12))
    requester = context.people_by_name[demo_request.requester_name]
    return await create_request(context.db_session, fields=fields, actor=requester, now=created_at)


async def seed_completion(context: SeedContext, request: VehicleRequest, distance_km: int) -> None:
    start_km = (request.vehicle.odometer_km if request.vehicle else None) or 0
    await complete_request(
        context.db_session,
        request_id=request.id,
        readings=OdometerReadings(start_odometer_km=start_km, end_odometer_km=start_km + distance_km),
        actor=context.people_by_name[MANAGER_NAME],
        now=request.end_at,
    )


def get_review_time(request: VehicleRequest) -> datetime:
    return request.created_at + timedelta(minutes=25)
