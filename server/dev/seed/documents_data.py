"""The demo agency's routings. `{year}` stands for the current year."""

from dataclasses import dataclass, field

from heshu.documents.models import StepAction, Urgency

REQUEST_CLOSING = [
    "三、监督管理。资金实行专款专用，严格执行国库集中支付制度，项目完成后组织验收和绩效评价，并接受审计监督。",
    "四、进度安排。批准后十个工作日内启动相关程序，按月调度执行进度，年底前形成专题报告报县政府。实施过程中如需调整内容或金额，另行按程序报批。",
    "以上请示妥否，请批示。",
]
NOTICE_CLOSING = [
    "各有关单位要高度重视，主要负责同志亲自部署，分管负责同志具体落实，明确任务分工和完成时限，确保各项工作落到实处。",
    "要加强协同配合和信息共享，建立工作台账，逐项对账销号。对工作推进不力、造成不良影响的，依规依纪严肃追究相关人员责任。",
    "县政府办公室将适时开展督促检查，并通报有关情况。执行中遇到的问题，请及时向县政府办公室综合科反映。",
]


@dataclass(frozen=True)
class DemoRouting:
    title: str
    reference_number: str
    paragraphs: list[str]
    sender_name: str
    recipient_names: list[str]
    age_hours: int
    # One for each recipient who has acted, in order.
    comments: list[str | None] = field(default_factory=list)
    issuer: str = "云溪县人民政府办公室"
    due_day_offset: int | None = None
    mode: StepAction = StepAction.SIGN
    urgency: Urgency = Urgency.NORMAL
    is_draft: bool = False
    # The last recipient who acted returned the document.
    is_returned: bool = False


DEMO_ROUTINGS = [
    DemoRouting(
        title="关于拨付{year}年第一批农村公路养护资金的请示",
        reference_number="溪财〔{year}〕6号",
        issuer="云溪县财政局",
        paragraphs=[
            "根据年度预算安排和县交通运输局申请，经审核，拟拨付第一批农村公路养护资金386万元。现将有关情况请示如下。",
            "一、资金用途。日常养护214万元，水毁修复108万元，安全防护设施维护64万元，涉及12个乡镇。",
            "二、资金来源。省级补助资金240万元，县级配套资金146万元，均已列入本年度预算。",
        ],
        sender_name="郑薇",
        recipient_names=["单国强", "陈致远"],
        age_hours=96,
        comments=["资金已落实，拟同意拨付。"],
        due_day_offset=-1,
    ),
    DemoRouting(
        title="关于做好{year}年春节期间值班工作的通知",
        reference_number="溪政办〔{year}〕3号",
        paragraphs=[
            "为确保春节期间各项工作正常运转，现就做好值班工作有关事项通知如下。",
            "一、严格落实值班制度。各单位实行24小时专人值班和领导在岗带班，值班人员不得擅自离岗。",
            "二、及时报送重要信息。遇有突发情况，须第一时间向县政府值班室报告，并做好续报。",
            "三、按时上报值班安排。请于节前一周将值班表报县政府办公室综合科。",
        ],
        sender_name="林晓雯",
        recipient_names=["周卫东", "陈致远", "沈静宜"],
        age_hours=3,
        comments=["已核，拟同意。请陈副县长审示。"],
        due_day_offset=1,
        urgency=Urgency.URGENT,
    ),
    DemoRouting(
        title="云溪县老旧小区改造{year}年度实施方案（送审稿）",
        reference_number="溪发改〔{year}〕2号",
        issuer="云溪县发展和改革局",
        paragraphs=[
            "为改善居民居住条件，结合我县实际，制定本方案。",
            "一、改造范围。本年度计划改造城区老旧小区18个，涉及居民2640户，总投资约7200万元。",
            "二、改造内容。重点实施雨污分流、屋面防水、管线入地，同步增设停车位和充电设施。",
        ],
        sender_name="李志文",
        recipient_names=["孙立新", "周卫东", "陈致远", "沈静宜"],
        age_hours=72,
        comments=["同意上报。", "已征求相关部门意见，拟同意。"],
        due_day_offset=4,
    ),
    DemoRouting(
        title="关于开展岁末年初安全生产大检查的通知",
        reference_number="溪应急〔{year}〕1号",
        issuer="云溪县应急管理局",
        paragraphs=[
            "为有效防范各类事故，决定在全县开展安全生产大检查。",
            "一、检查重点。危险化学品、烟花爆竹、建筑施工、道路交通、燃气和人员密集场所。",
            "二、检查方式。企业自查、乡镇排查与部门抽查相结合，隐患逐项登记、限期整改。",
        ],
        sender_name="林晓雯",
        recipient_names=["周卫东", "吴海峰", "孙立新", "陈致远", "单国强", "赵文静", "何建华", "马长顺"],
        age_hours=26,
        comments=[None, None, None],
        due_day_offset=2,
        mode=StepAction.READ,
    ),
    DemoRouting(
        title="关于进一步规范公务接待管理的通知",
        reference_number="溪机管〔{year}〕4号",
        issuer="云溪县机关事务中心",
        paragraphs=[
            "为厉行勤俭节约，现就规范公务接待通知如下。",
            "一、严格审批。无公函的公务活动一律不予接待，接待清单须经单位负责人审签。",
            "二、严控标准。工作餐原则上安排在机关食堂，不得超标准、超范围接待。",
        ],
        sender_name="何建华",
        recipient_names=["周卫东", "陈致远", "林晓雯", "赵文静"],
        age_hours=50,
        comments=[None],
        mode=StepAction.READ,
    ),
    DemoRouting(
        title="关于印发{year}年政务公开工作要点的通知",
        reference_number="溪政办〔{year}〕1号",
        paragraphs=[
            "本年度政务公开工作要点已经县政府同意，请认真落实。",
            "一、深化重点领域公开。及时公开财政预决算、重大项目建设和社会救助等信息。",
            "二、提高政策解读质量。政策文件与解读材料同步起草、同步审签、同步发布。",
        ],
        sender_name="赵文静",
        recipient_names=["林晓雯", "周卫东", "陈致远"],
        age_hours=146,
        comments=["文稿已核。", "拟同意，请陈副县长签发。", "同意，请抓好落实。"],
    ),
    DemoRouting(
        title="关于更新县政府会议室音视频设备的请示",
        reference_number="溪政办〔{year}〕2号",
        paragraphs=[
            "第二会议室音视频设备已使用九年，故障频繁，影响视频会议正常召开。",
            "一、更新内容。拟更换会议终端一套、显示屏两块、话筒十二支，预算18.6万元。",
            "二、采购方式。拟按政府采购有关规定办理，旧设备按程序报废处置。",
        ],
        sender_name="林晓雯",
        recipient_names=["周卫东", "陈致远"],
        age_hours=122,
        comments=["情况属实，拟同意。", "请补充三家供应商的询价情况，并说明经费来源后再报。"],
        is_returned=True,
    ),
    DemoRouting(
        title="关于报送第一季度重点工作计划的通知",
        reference_number="溪政办〔{year}〕5号",
        paragraphs=["请各单位围绕年度目标任务，梳理第一季度重点工作，经主要负责同志审定后报县政府办公室。"],
        sender_name="林晓雯",
        recipient_names=["周卫东", "陈致远", "沈静宜"],
        age_hours=1,
        due_day_offset=5,
        is_draft=True,
    ),
]
