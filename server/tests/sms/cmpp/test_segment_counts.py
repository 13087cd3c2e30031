import pytest

from heshu.meetings.sms_text import REPLY_HINT
from tests.helpers import get_body, wait_until
from tests.meetings.helpers import send_meeting
from tests.sms.helpers import start_worker

# With the signature and the reply hint, this fills two segments, so an emoji on their boundary needs a third.
FULL_BODY_LENGTH = 2 * 67 - len("【合署】") - len(REPLY_HINT)


@pytest.mark.parametrize(
    ("signature_mode", "emoji_index", "expected_count"),
    [
        ("sender", 62, 3),
        ("sender", 66, 2),
        ("gateway_prefix", 62, 3),
        ("gateway_prefix", 66, 2),
        ("gateway_suffix", 62, 2),
        ("gateway_suffix", 66, 3),
    ],
)
async def test_estimate_equals_the_parts_sent_and_the_usage(
    context, fake_gateway, create_adapter, admin_client, wait_for_status, signature_mode, emoji_index, expected_count
):
    body = "会" * emoji_index + "😀" + "会" * (FULL_BODY_LENGTH - emoji_index - 2)
    async with start_worker(context, create_adapter(fake_gateway, SMS_CMPP_SIGNATURE_MODE=signature_mode)):
        await wait_until(lambda: fake_gateway.login_count)
        meeting_url = await send_meeting(admin_client, [admin_client.person], smsBody=body)
        await wait_for_status("sent", admin_client.person.phone)

    preview = get_body(await admin_client.get(f"{meeting_url}/preview"))
    usage = get_body(await admin_client.get("/sms/usage"))

    assert preview["segmentCount"] == len(fake_gateway.accepted_submits) == usage["segmentCount"] == expected_count
