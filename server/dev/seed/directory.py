from itertools import product
from random import Random
from uuid import UUID

from dev.seed.context import SeedContext
from heshu.agency.schemas import AgencySettingsUpdate
from heshu.agency.settings import update_agency_settings
from heshu.directory.departments import create_department
from heshu.directory.models import Role
from heshu.directory.people import create_person
from heshu.directory.schemas import DepartmentCreate, PersonCreate

# Name, parent name, number of generated staff.
DEPARTMENTS = [
    ("县政府", None, 0),
    ("县政府办公室", None, 0),
    ("县发展和改革局", None, 17),
    ("县财政局", None, 14),
    ("预算股", "县财政局", 4),
    ("国库股", "县财政局", 5),
    ("县应急管理局", None, 20),
    ("县机关事务中心", None, 16),
    ("车队", "县机关事务中心", 0),
    ("县教育局", None, 30),
    ("县农业农村局", None, 32),
    ("县卫生健康局", None, 27),
]

# Name, phone, department, title, duties.
NAMED_PEOPLE = [
    ("陈致远", "19900000002", "县政府", "副县长", "分管发展改革、财政、应急管理"),
    ("沈静宜", "19900000003", "县政府", "副县长", "分管教育、卫生健康、农业农村"),
    ("周卫东", "19900000010", "县政府办公室", "主任", "主持办公室全面工作"),
    ("林晓雯", "19900000012", "县政府办公室", "综合科科长", "会务安排、通讯录维护"),
    ("赵文静", "19900000015", "县政府办公室", "文电科科员", "收发文、印章管理"),
    ("许明辉", "19900000018", "县政府办公室", "值班室干事", "政务值班、信息报送"),
    ("孙立新", "19900000020", "县发展和改革局", "局长", "主持全面工作"),
    ("李志文", "19900000021", "县发展和改革局", "科员", "重点项目调度"),
    ("单国强", "19900000030", "县财政局", "局长", "主持全面工作"),
    ("郑薇", "19900000031", "预算股", "股长", "部门预算、资金拨付"),
    ("曾敏", "19900000032", "预算股", "科员", "差旅费报销审核"),
    ("吴海峰", "19900000040", "县应急管理局", "局长", "主持全面工作"),
    ("张伟", "19900000041", "县应急管理局", "办公室主任", "安全生产检查"),
    ("何建华", "19900000060", "县机关事务中心", "主任", "公务用车、食堂、门禁"),
    ("朱婉清", "19900000061", "县机关事务中心", "膳食股股长", "机关食堂"),
    ("马长顺", "19900000071", "车队", "驾驶员", ""),
    ("罗建军", "19900000072", "车队", "驾驶员", ""),
    ("田永康", "19900000073", "车队", "驾驶员", ""),
]
LEADER_NAMES = {"陈致远", "沈静宜", "周卫东", "孙立新", "单国强", "吴海峰"}
ROLES_BY_NAME = {"林晓雯": [Role.OFFICE_ADMIN], "何建华": [Role.AFFAIRS_MANAGER]}

SURNAMES = "王刘杨黄徐胡郭高梁宋唐韩冯邓曹彭"
GIVEN_NAMES = ["建平", "思远", "雨桐", "丽娟", "俊杰", "秀英", "浩然", "春梅", "志刚", "雅琴", "磊", "静", "帆"]
GENERATED_TITLES = ["科员", "科员", "科员", "办事员", "四级主任科员"]


async def seed_directory(context: SeedContext) -> None:
    db_session, now = context.db_session, context.get_instant(-3, 9)
    changes = AgencySettingsUpdate(name="云溪县", sms_signature="云溪县政府办", support_phone="0000-5550100")
    await update_agency_settings(db_session, changes=changes, actor=None, now=now)

    department_ids: dict[str, UUID] = {}
    for name, parent_name, _ in DEPARTMENTS:
        fields = DepartmentCreate(name=name, parent_id=department_ids[parent_name] if parent_name else None)
        department_ids[name] = (await create_department(db_session, fields=fields, actor=None, now=now)).id

    for person_fields in build_named_people(department_ids) + generate_staff(department_ids):
        person = await create_person(db_session, fields=person_fields, actor=None, now=now)
        context.people_by_name[person.name] = person


def build_named_people(department_ids: dict[str, UUID]) -> list[PersonCreate]:
    return [
        PersonCreate(
            name=name,
            phone=phone,
            department_id=department_ids[department_name],
            title=title,
            duties=duties,
            office_phone=f"0000-5550{phone[-3:]}",
            is_leader=name in LEADER_NAMES,
            roles=ROLES_BY_NAME.get(name, []),
        )
        for name, phone, department_name, title, duties in NAMED_PEOPLE
    ]


def generate_staff(department_ids: dict[str, UUID]) -> list[PersonCreate]:
    random = Random(1)
    names = [surname + given_name for surname, given_name in product(SURNAMES, GIVEN_NAMES)]
    random.shuffle(names)
    department_names = [name for name, _, staff_count in DEPARTMENTS for _ in range(staff_count)]
    return [
        PersonCreate(
            name=names[index],
            phone=f"19900001{index:03d}",
            department_id=department_ids[department_name],
            title=random.choice(GENERATED_TITLES),
        )
        for index, department_name in enumerate(department_names)
    ]
