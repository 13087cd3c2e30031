import asyncio
from contextlib import AbstractAsyncContextManager, nullcontext
from uuid import uuid4

from heshu.core.schemas import ApiModel
from heshu.core.settings import DEFAULT_SMS_WINDOW_SIZE
from heshu.sms.gateway import SmsCallbacks, SmsGatewayUnavailableError, SmsRejectedError
from heshu.sms.window import SendWindow


class RecordedSms(ApiModel):
    phone: str
    text: str
    provider_id: str


class FakeSmsGateway:
    """Records and prints each message instead of sending it."""

    def __init__(self, *, delay_seconds: float = 0) -> None:
        self.has_trailing_signature = False
        self.messages: list[RecordedSms] = []
        self.failing_phones: set[str] = set()
        self.delay_seconds = delay_seconds
        self.is_unreachable = False
        self._window = SendWindow(DEFAULT_SMS_WINDOW_SIZE)

    def reset_state(self) -> None:
        self.messages = []
        self.failing_phones = set()
        self.delay_seconds = 0
        self.is_unreachable = False

    def open_connection(self, callbacks: SmsCallbacks) -> AbstractAsyncContextManager[None]:
        return nullcontext()

    async def send(self, phone: str, text: str) -> str:
        async with self._window.acquire_slot():
            await asyncio.sleep(self.delay_seconds)
        if self.is_unreachable:
            raise SmsGatewayUnavailableError("is_unreachable is set")
        if phone in self.failing_phones:
            raise SmsRejectedError("phone is in failing_phones")
        message = RecordedSms(phone=phone, text=text, provider_id=f"fake-{uuid4().hex}")
        self.messages.append(message)
        print(f"SMS to {phone}: {text}", flush=True)
        return message.provider_id

    def get_texts(self, phone: str) -> list[str]:
        return [message.text for message in self.messages if message.phone == phone]
