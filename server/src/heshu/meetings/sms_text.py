"""The text of each meeting SMS, and its cost."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.agency.settings import get_agency_settings
from heshu.core.clock import get_local_time
from heshu.core.errors import InvalidInputError
from heshu.meetings.errors import MeetingErrorCode
from heshu.meetings.models import Meeting
from heshu.meetings.schemas import SmsPreview
from heshu.sms.models import SmsKind
from heshu.sms.text import MAX_SMS_LENGTH, SINGLE_SEGMENT_LENGTH, add_signature, count_utf16_units, split_segments

REPLY_HINT = "参加请回复1，请假回复2。"
WEEKDAY_NAMES = "一二三四五六日"
DAY_PERIODS_BY_END_HOUR = {6: "凌晨", 12: "上午", 13: "中午", 18: "下午", 24: "晚上"}


def format_start_time(start_at: datetime) -> str:
    """Format as `1月12日（周二）上午9:00`. A relative day would be wrong in a message that is read after midnight."""
    local_time = get_local_time(start_at)
    weekday = WEEKDAY_NAMES[local_time.weekday()]
    period = next(name for end_hour, name in DAY_PERIODS_BY_END_HOUR.items() if local_time.hour < end_hour)
    hour = local_time.hour - 12 if local_time.hour > 12 else local_time.hour
    return f"{local_time.month}月{local_time.day}日（周{weekday}）{period}{hour}:{local_time.minute:02d}"


def get_editable_body(meeting: Meeting) -> str:
    """Return the part of the notice between the signature and the reply hint."""
    return meeting.custom_sms_body or f"定于{_format_schedule(meeting)}{meeting.title}。"


def compose_message(meeting: Meeting, kind: SmsKind) -> str:
    """Return the message without its signature."""
    return {
        SmsKind.MEETING_NOTICE: get_editable_body(meeting) + REPLY_HINT,
        SmsKind.MEETING_CHANGE: f"会议变更：{meeting.title}改为{_format_schedule(meeting)}。{REPLY_HINT}",
        SmsKind.MEETING_CANCELLATION: f"原定于{_format_schedule(meeting)}的{meeting.title}已取消。",
    }[kind]


async def build_sms_preview(
    db_session: AsyncSession, *, meeting: Meeting, kind: SmsKind = SmsKind.MEETING_NOTICE, recipient_count: int = 0
) -> SmsPreview:
    agency_settings = await get_agency_settings(db_session)
    text = add_signature(agency_settings.sms_signature, compose_message(meeting, kind))
    segments = split_segments(text, has_trailing_signature=agency_settings.has_trailing_signature)
    return SmsPreview(
        sms_text=text,
        character_count=count_utf16_units(text),
        segment_count=len(segments),
        excess_character_count=_count_excess_characters(segments),
        recipient_count=recipient_count,
        unit_price=agency_settings.sms_unit_price,
        estimated_cost=len(segments) * recipient_count * agency_settings.sms_unit_price,
    )


async def validate_notice_length(db_session: AsyncSession, meeting: Meeting) -> None:
    character_count = (await build_sms_preview(db_session, meeting=meeting)).character_count
    if character_count > MAX_SMS_LENGTH:
        raise InvalidInputError(
            MeetingErrorCode.SMS_TOO_LONG,
            f"character_count={character_count} exceeds limit={MAX_SMS_LENGTH}",
            {"characterCount": character_count, "limit": MAX_SMS_LENGTH},
        )


def _format_schedule(meeting: Meeting) -> str:
    return f"{format_start_time(meeting.start_at)}在{meeting.place}召开"


def _count_excess_characters(segments: list[str]) -> int | None:
    if len(segments) == 1:
        return None
    # A single segment holds more characters than a part of a multipart message.
    if len(segments) == 2:
        return count_utf16_units("".join(segments)) - SINGLE_SEGMENT_LENGTH
    return count_utf16_units(segments[-1])
