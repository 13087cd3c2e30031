from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from dev.seed.context import SeedContext
from heshu.access.doors import create_door
from heshu.access.grants import set_grants
from heshu.access.models import AccessEvent, AccessResult, DenialReason
from heshu.access.scans import record_heartbeat
from heshu.directory.models import Person

COMMON_DOOR_NAMES = ["机关大院东门", "一号办公楼", "机关食堂"]
ARCHIVE_DOOR_NAME = "档案室"
ARCHIVE_PERSON_NAMES = ["周卫东", "赵文静"]

# Seconds before now, person, door, denial reason.
RECENT_EVENTS = [
    (168, "赵文静", "一号办公楼", None),
    (553, "孙立新", "机关大院东门", None),
    (580, "孙立新", "机关大院东门", DenialReason.EXPIRED),
    (1015, "郑薇", "一号办公楼", None),
    (1467, "吴海峰", "档案室", DenialReason.NO_GRANT),
    (1929, "朱婉清", "机关食堂", None),
    (2614, "张伟", "机关大院东门", None),
    (3411, "许明辉", "一号办公楼", None),
    (4760, "周卫东", "一号办公楼", None),
    (5160, "陈致远", "一号办公楼", None),
    (5340, "陈致远", "机关大院东门", None),
]
DAILY_ARRIVAL_COUNT = 120


async def seed_access(context: SeedContext) -> None:
    door_ids = await seed_doors(context)
    for seconds_ago, person_name, door_name, reason in RECENT_EVENTS:
        at = context.now - timedelta(seconds=seconds_ago)
        context.db_session.add(build_event(context.people_by_name[person_name], door_ids[door_name], at, reason))

    random = Random(1)
    for day_offset in range(-2, 1):
        for person in random.sample(list(context.people_by_name.values()), DAILY_ARRIVAL_COUNT):
            at = context.get_instant(day_offset, 7, 40) + timedelta(seconds=random.randrange(3600))
            if at < context.now:
                context.db_session.add(build_event(person, door_ids[random.choice(COMMON_DOOR_NAMES)], at, None))


async def seed_doors(context: SeedContext) -> dict[str, UUID]:
    db_session, manager = context.db_session, context.people_by_name["何建华"]
    door_ids = {}
    for index, door_name in enumerate([*COMMON_DOOR_NAMES, ARCHIVE_DOOR_NAME]):
        now = context.get_instant(-3, 10, index)
        door = await create_door(db_session, name=door_name, actor=manager, now=now)
        person_names = ARCHIVE_PERSON_NAMES if door_name == ARCHIVE_DOOR_NAME else context.people_by_name
        person_ids = [context.people_by_name[name].id for name in person_names if context.people_by_name[name].active]
        await set_grants(db_session, door_id=door.id, person_ids=person_ids, active=True, actor=manager, now=now)
        await record_heartbeat(db_session, reader_key=door.reader_key, now=context.now)
        door_ids[door_name] = door.id
    return door_ids


def build_event(person: Person, door_id: UUID, at: datetime, reason: DenialReason | None) -> AccessEvent:
    return AccessEvent(
        person_id=person.id,
        door_id=door_id,
        at=at,
        result=AccessResult.DENIED if reason else AccessResult.ALLOWED,
        reason=reason,
        token_hash=uuid4().hex,
        last_scanned_at=at,
    )
