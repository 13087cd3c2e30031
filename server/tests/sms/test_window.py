import pytest

from heshu.sms.gateway import SmsWindowFullError
from heshu.sms.window import SendWindow


async def test_wait_for_an_occupied_slot_times_out():
    window = SendWindow(1)

    async with window.acquire_slot():
        with pytest.raises(SmsWindowFullError):
            async with window.acquire_slot():
                pass
