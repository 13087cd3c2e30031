from datetime import datetime

import pytest

from heshu.meetings.sms_text import format_start_time
from tests.helpers import get_body, get_error
from tests.meetings.helpers import create_draft, post_draft

FIXED_TEXT_LENGTH = len("【合署】参加请回复1，请假回复2。")


def build_body(character_count):
    """Return a body that makes the whole SMS `character_count` characters long."""
    return "会" * (character_count - FIXED_TEXT_LENGTH)


async def get_preview(admin_client, people=(), **overrides):
    return get_body(await admin_client.get(f"{await create_draft(admin_client, people, **overrides)}/preview"))


async def test_generated_text_has_signature_date_weekday_and_reply_hint(admin_client):
    preview = await get_preview(admin_client)

    assert (
        preview["smsText"]
        == "【合署】定于1月12日（周二）上午9:00在第一会议室召开安全生产部署会。参加请回复1，请假回复2。"
    )


@pytest.mark.parametrize(
    ("instant", "expected_text"),
    [
        ("2027-01-16T16:30:00Z", "1月17日（周日）凌晨0:30"),
        ("2027-01-12T12:05:00+08:00", "1月12日（周二）中午12:05"),
        ("2027-01-12T15:00:00+08:00", "1月12日（周二）下午3:00"),
        ("2027-01-12T19:30:00+08:00", "1月12日（周二）晚上7:30"),
    ],
)
def test_start_time_is_formatted_in_beijing_time(instant, expected_text):
    assert format_start_time(datetime.fromisoformat(instant)) == expected_text


async def test_cost_is_segments_times_recipients_times_unit_price(admin_client, create_person):
    preview = await get_preview(admin_client, [await create_person() for _ in range(10)], smsBody=build_body(80))

    assert (preview["segmentCount"], preview["unitPrice"], preview["estimatedCost"]) == (2, "0.06", "1.20")


@pytest.mark.parametrize(
    ("character_count", "segment_count", "excess_count"),
    [(70, 1, None), (71, 2, 1), (134, 2, 64), (135, 3, 1), (500, 8, 31)],
)
async def test_preview_gives_the_characters_that_would_save_a_segment(
    admin_client, character_count, segment_count, excess_count
):
    preview = await get_preview(admin_client, smsBody=build_body(character_count))

    assert (preview["segmentCount"], preview["excessCharacterCount"]) == (segment_count, excess_count)


async def test_character_outside_the_basic_plane_counts_as_two(admin_client):
    assert (await get_preview(admin_client, smsBody="𠮷"))["characterCount"] == FIXED_TEXT_LENGTH + 2


async def test_new_draft_over_500_characters_is_rejected(admin_client):
    assert get_error(await post_draft(admin_client, smsBody=build_body(501))) == (422, "sms_too_long")


async def test_edited_body_over_500_characters_is_rejected(admin_client):
    response = await admin_client.put(f"{await create_draft(admin_client)}/sms-body", json={"smsBody": build_body(501)})

    assert get_error(response) == (422, "sms_too_long")


async def test_null_body_restores_the_generated_text(admin_client):
    meeting_url = await create_draft(admin_client, smsBody="请准时参会。")

    meeting = get_body(await admin_client.put(f"{meeting_url}/sms-body", json={"smsBody": None}))

    assert meeting["smsBody"].startswith("定于1月12日")
