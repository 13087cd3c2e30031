"""The CMPP implementation of `SmsGateway`: reconnection, flow control, long messages, replies and reports."""

import asyncio
import secrets
import time
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import structlog

from heshu.core.clock import get_local_time
from heshu.core.context import AppContext
from heshu.core.logging import log_exception
from heshu.sms.cmpp import codec
from heshu.sms.cmpp.codec import Command, Delivery, MalformedPacketError, Reply, Result
from heshu.sms.cmpp.connection import CmppConnection
from heshu.sms.cmpp.content import MessagePart, encode_parts
from heshu.sms.cmpp.parts import PartRecorder, combine_part_reports, record_part_report
from heshu.sms.cmpp.rate_limiter import RateLimiter
from heshu.sms.cmpp.settings import CmppSettings
from heshu.sms.gateway import SmsCallbacks, SmsGatewayUnavailableError, SmsOutcomeUnknownError, SmsRejectedError
from heshu.sms.models import CmppPart
from heshu.sms.schemas import InboundSms
from heshu.sms.transactions import commit_with_retry
from heshu.sms.window import SendWindow

CONNECT_TIMEOUT_SECONDS = 10
MIN_RECONNECT_DELAY_SECONDS = 0.25
MAX_RECONNECT_DELAY_SECONDS = 30
# How long `send` waits for a login in progress.
CONNECTION_WAIT_SECONDS = 1
MAX_SUBMIT_ATTEMPTS = 3
RATE_EXCEEDED_DELAY_SECONDS = 0.5


class CmppSmsGateway:
    _callbacks: SmsCallbacks
    _connection: CmppConnection

    def __init__(self, settings: CmppSettings, context: AppContext) -> None:
        self.has_trailing_signature = settings.signature_mode == "gateway_suffix"
        self._settings = settings
        self._context = context
        self._is_connected = asyncio.Event()
        self._disconnection_cause = "login is in progress"
        self._window = SendWindow(context.settings.sms_window_size)
        self._part_recorder = PartRecorder(context)
        self._rate_limiter = RateLimiter(requests_per_second=settings.submits_per_second)
        self._references_by_phone: defaultdict[str, int] = defaultdict(lambda: secrets.randbelow(256))

    @asynccontextmanager
    async def open_connection(self, callbacks: SmsCallbacks) -> AsyncIterator[None]:
        self._callbacks = callbacks
        connection_task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            connection_task.cancel()
            await asyncio.wait([connection_task])

    async def send(self, phone: str, text: str) -> str:
        """Return the first part's id."""
        async with self._window.acquire_slot():
            message_ids = await self._submit_message(phone, text)
        parts = await self._part_recorder.record_parts(message_ids)
        await self._report_message_status(parts)
        return message_ids[0]

    async def _submit_message(self, phone: str, text: str) -> list[str]:
        """Submit the parts in turn, so that a message has one packet in the window and stops at a rejected part."""
        reference = self._references_by_phone[phone] = (self._references_by_phone[phone] + 1) % 256
        message_ids: list[str] = []
        for part in encode_parts(text, reference=reference, signature_mode=self._settings.signature_mode):
            try:
                message_ids.append(await self._submit_part(phone, part))
            except SmsGatewayUnavailableError as error:
                if message_ids:
                    raise SmsOutcomeUnknownError(f"part {part.number} was not submitted") from error
                raise
        return message_ids

    async def _submit_part(self, phone: str, part: MessagePart) -> str:
        body = codec.encode_submit(self._settings, phone, part)
        for _ in range(MAX_SUBMIT_ATTEMPTS):
            await asyncio.sleep(self._rate_limiter.reserve_slot(now=time.monotonic()))
            await self._wait_for_connection()
            try:
                response_body = await self._connection.send_request(Command.SUBMIT, body)
                message_id, result = codec.decode_result(self._settings.version, response_body)
            except (OSError, MalformedPacketError) as error:
                raise SmsOutcomeUnknownError(type(error).__name__) from error
            if result == Result.ACCEPTED:
                return str(message_id)
            if result != Result.RATE_EXCEEDED:
                raise SmsRejectedError(f"result {result}")
            await asyncio.sleep(RATE_EXCEEDED_DELAY_SECONDS)
        raise SmsGatewayUnavailableError(f"result {Result.RATE_EXCEEDED}")

    async def _wait_for_connection(self) -> None:
        try:
            async with asyncio.timeout(CONNECTION_WAIT_SECONDS):
                await self._is_connected.wait()
        except TimeoutError:
            raise SmsGatewayUnavailableError(self._disconnection_cause) from None

    async def _maintain_connection(self) -> None:
        """Reconnect with exponential backoff until cancelled."""
        delay_seconds = MIN_RECONNECT_DELAY_SECONDS
        while True:
            start_time = time.monotonic()
            try:
                await self._run_connection()
            except (OSError, MalformedPacketError) as error:
                self._disconnection_cause = repr(error)
                structlog.get_logger().warning("cmpp_disconnected", cause=self._disconnection_cause)
            except Exception as error:
                log_exception("cmpp_connection_failed", error)
            if time.monotonic() - start_time > MAX_RECONNECT_DELAY_SECONDS:
                delay_seconds = MIN_RECONNECT_DELAY_SECONDS
            await asyncio.sleep(delay_seconds)
            delay_seconds = min(2 * delay_seconds, MAX_RECONNECT_DELAY_SECONDS)

    async def _run_connection(self) -> None:
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
            reader, writer = await asyncio.open_connection(self._settings.host, self._settings.port)
        self._connection = CmppConnection(reader, writer, self._settings)
        try:
            await self._connection.log_in(f"{get_local_time(self._context.clock.get_time()):%m%d%H%M%S}")
            structlog.get_logger().info("cmpp_connected")
            self._is_connected.set()
            await self._connection.exchange_packets(self._handle_delivery)
        except asyncio.CancelledError:
            await self._connection.log_out()
            raise
        finally:
            self._is_connected.clear()
            self._connection.close()

    async def _handle_delivery(self, delivery: Delivery) -> None:
        content = delivery.content
        if isinstance(content, Reply):
            reply_id = f"{delivery.message_id}-{content.phone}"
            await self._callbacks.record_reply(InboundSms(sender=content.phone, body=content.text, id=reply_id))
        else:
            now = self._context.clock.get_time()
            parts = await commit_with_retry(self._context, partial(record_part_report, report=content, now=now))
            await self._report_message_status(parts)

    async def _report_message_status(self, parts: list[CmppPart]) -> None:
        report = combine_part_reports(parts, reports_each_part=self._settings.reports_each_part)
        if report:
            await self._callbacks.record_report(report)
