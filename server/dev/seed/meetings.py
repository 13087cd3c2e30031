"""Upcoming meetings in each state of the tally, six months of past meetings, and saved groups."""

from datetime import timedelta
from random import Random

from dev.seed.context import SeedContext
from dev.seed.meeting_rows import MeetingSeed, add_meeting, add_sms_logs
from heshu.meetings.models import InviteeGroup, MeetingState, SmsReply
from heshu.sms.models import SmsKind

LEADERS = ["陈致远", "沈静宜", "周卫东", "孙立新", "单国强", "吴海峰"]
OFFICE_STAFF = ["林晓雯", "赵文静", "许明辉"]
SAFETY_COMMITTEE = ["陈致远", "沈静宜", "周卫东", "赵文静", "许明辉", "李志文", "郑薇", "吴海峰", "张伟", "何建华"]
NAMES_BY_GROUP = {"各单位主要负责人": LEADERS, "安委会成员": SAFETY_COMMITTEE, "办公室全体": ["周卫东", *OFFICE_STAFF]}

FIRST_ROOM = "县政府三楼第一会议室"
SECOND_ROOM = "县政府二楼第二会议室"
PAST_TITLES = [
    "县政府常务会议",
    "全县经济运行分析会",
    "巩固脱贫攻坚成果同乡村振兴有效衔接工作推进会",
    "财政收支调度会",
    "校园食品安全专项整治工作会",
    "农村人居环境整治现场会",
    "政务信息和值班工作培训会",
]
PAST_DAY_OFFSETS = range(-1, -182, -5)


async def seed_meetings(context: SeedContext) -> None:
    await seed_safety_meeting(context)
    for seed in [*build_upcoming_meetings(context), *build_past_meetings(context)]:
        await add_meeting(context, seed)
    context.db_session.add_all(
        InviteeGroup(name=group_name, person_ids=[context.people_by_name[name].id for name in names])
        for group_name, names in NAMES_BY_GROUP.items()
    )


async def seed_safety_meeting(context: SeedContext) -> None:
    """Add the meeting whose tally has resends, a failed SMS, an invitee at the limit and a free-text reply."""
    meeting, invitations = await add_meeting(
        context,
        MeetingSeed(
            title="全县安全生产工作部署会",
            start_at=context.get_instant(1, 9),
            place=FIRST_ROOM,
            content="一、通报全县安全生产情况\n二、部署节日期间隐患排查工作\n三、有关单位汇报，请携带汇报材料",
            names=SAFETY_COMMITTEE,
            unconfirmed_names=["陈致远", "沈静宜", "李志文", "张伟"],
            declined_names=["郑薇"],
            unreachable_names=["李志文"],
        ),
    )
    invitations["郑薇"].decline_reason = "赴市财政局对账"
    invitations["郑薇"].substitute = "预算股科员曾敏"
    for minutes_ago, names in [(100, ["陈致远", "沈静宜", "张伟"]), (40, ["张伟"])]:
        sent_at = context.now - timedelta(minutes=minutes_ago)
        await add_sms_logs(
            context, meeting, {name: invitations[name] for name in names}, SmsKind.MEETING_NOTICE, sent_at
        )
    context.db_session.add(
        SmsReply(
            phone=context.people_by_name["沈静宜"].phone,
            body="在乡镇调研，稍后答复",
            is_recognized=False,
            invitation_id=invitations["沈静宜"].id,
            received_at=context.now - timedelta(minutes=90),
        )
    )


def build_upcoming_meetings(context: SeedContext) -> list[MeetingSeed]:
    next_afternoon = next(instant for day in (0, 1) if (instant := context.get_instant(day, 16)) > context.now)
    return [
        MeetingSeed(
            title="节日市场保供稳价调度会",
            start_at=next_afternoon,
            place=SECOND_ROOM,
            content="听取粮油、肉菜储备和价格监测情况汇报。",
            names=[*LEADERS, *OFFICE_STAFF],
            unconfirmed_names=["陈致远", "林晓雯", "赵文静"],
        ),
        MeetingSeed(
            title="重点项目建设推进会",
            start_at=context.get_instant(1, 14, 30),
            place="县产业园区会议室",
            content="逐项调度在建重点项目，研究用地和资金保障问题。",
            names=[*LEADERS, *OFFICE_STAFF, "李志文"],
        ),
        MeetingSeed(
            title="政务服务效能提升座谈会",
            start_at=context.get_instant(3, 9, 30),
            place="县政务服务中心五楼",
            names=[*LEADERS, "赵文静", "何建华"],
            declined_names=["陈致远"],
        ),
        MeetingSeed(
            title="年度档案工作培训会",
            start_at=context.get_instant(3, 15),
            place="县档案馆报告厅",
            names=["陈致远", *OFFICE_STAFF, "曾敏", "张伟"],
            state=MeetingState.CANCELLED,
        ),
        MeetingSeed(
            title="全县森林防灭火暨道路交通安全工作电视电话会议",
            start_at=context.get_instant(5, 9),
            place=FIRST_ROOM,
            names=SAFETY_COMMITTEE,
            state=MeetingState.DRAFT,
        ),
    ]


def build_past_meetings(context: SeedContext) -> list[MeetingSeed]:
    random = Random(1)
    other_names = [name for name in context.people_by_name if name not in [*LEADERS, *OFFICE_STAFF]]
    seeds = []
    for index, day_offset in enumerate(PAST_DAY_OFFSETS):
        names = random.sample(other_names, random.randint(10, 50))
        seeds.append(
            MeetingSeed(
                title=PAST_TITLES[index % len(PAST_TITLES)],
                start_at=context.get_instant(day_offset, random.choice([9, 10, 15])),
                place=random.choice([FIRST_ROOM, SECOND_ROOM]),
                names=[*LEADERS, *OFFICE_STAFF, *names],
                unconfirmed_names=names[:1],
                declined_names=names[1:3],
            )
        )
    return seeds
