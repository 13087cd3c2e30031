"""One CMPP connection: login, the pairing of requests with responses, heartbeats and incoming DELIVER packets."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from itertools import count

import structlog

from heshu.sms.cmpp import codec
from heshu.sms.cmpp.codec import RESPONSE_FLAG, Command, Delivery, MalformedPacketError, Packet, Result
from heshu.sms.cmpp.settings import CmppSettings

MAX_UNANSWERED_HEARTBEATS = 3
TERMINATE_TIMEOUT_SECONDS = 1

DeliveryHandler = Callable[[Delivery], Awaitable[None]]


async def read_packet(reader: asyncio.StreamReader) -> Packet:
    try:
        body_length, command_id, sequence_id = codec.decode_header(await reader.readexactly(codec.HEADER.size))
        return Packet(command_id, sequence_id, await reader.readexactly(body_length))
    except asyncio.IncompleteReadError:
        raise ConnectionError("the peer closed the connection") from None


class CmppConnection:
    """Failures are raised as `OSError`, which includes `ConnectionError` and `TimeoutError`."""

    def __init__(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter, settings: CmppSettings) -> None:
        self._reader = reader
        self._writer = writer
        self._settings = settings
        self._sequence_ids = count(1)
        self._pending_responses: dict[int, asyncio.Future[bytes]] = {}
        self._deliver_packets: asyncio.Queue[Packet] = asyncio.Queue()

    async def log_in(self, timestamp: str) -> None:
        self._write_request(Command.CONNECT, codec.encode_connect(self._settings, timestamp))
        response = await self._read_response(Command.CONNECT, self._settings.response_timeout_seconds)
        result = codec.decode_connect_response(self._settings, timestamp, response.body)
        if result.status != Result.ACCEPTED:
            raise ConnectionError(f"login was refused with status={result.status}")
        if not result.is_gateway_authentic:
            if self._settings.verifies_gateway:
                raise ConnectionError("AuthenticatorISMG does not match the secret")
            structlog.get_logger().warning("cmpp_gateway_authenticator_mismatch")

    async def exchange_packets(self, handle_delivery: DeliveryHandler) -> None:
        """Run until the connection fails, and raise the cause."""
        reader_task = asyncio.create_task(self._dispatch_packets())
        heartbeat_task = asyncio.create_task(self._send_heartbeats())
        # A separate task, so that a slow database does not delay the responses to SUBMIT packets.
        delivery_task = asyncio.create_task(self._process_deliveries(handle_delivery))
        tasks = [reader_task, heartbeat_task, delivery_task]
        try:
            failed_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_EXCEPTION)
            await failed_tasks.pop()
        finally:
            for task in tasks:
                task.cancel()
            # A stream allows one reader at a time, and `log_out` is next.
            await asyncio.wait([reader_task])

    async def send_request(self, command: Command, body: bytes = b"") -> bytes:
        """Return the body of the response. `exchange_packets` must be running."""
        sequence_id = self._write_request(command, body)
        self._pending_responses[sequence_id] = asyncio.get_running_loop().create_future()
        try:
            async with asyncio.timeout(self._settings.response_timeout_seconds):
                return await self._pending_responses[sequence_id]
        finally:
            del self._pending_responses[sequence_id]

    async def log_out(self) -> None:
        """Call this after `exchange_packets` was cancelled."""
        self._write_request(Command.TERMINATE)
        with suppress(OSError, MalformedPacketError):
            await self._read_response(Command.TERMINATE, TERMINATE_TIMEOUT_SECONDS)

    def close(self) -> None:
        self._writer.close()
        for future in self._pending_responses.values():
            if not future.done():
                future.set_exception(ConnectionError("the connection closed before the response"))

    async def _dispatch_packets(self) -> None:
        while True:
            packet = await read_packet(self._reader)
            if packet.command_id & RESPONSE_FLAG:
                future = self._pending_responses.get(packet.sequence_id)
                if future and not future.done():
                    future.set_result(packet.body)
            elif packet.command_id == Command.DELIVER:
                self._deliver_packets.put_nowait(packet)
            elif packet.command_id == Command.ACTIVE_TEST:
                self._write_response(packet, bytes(1))
            elif packet.command_id == Command.TERMINATE:
                self._write_response(packet)
                raise ConnectionError("the gateway sent TERMINATE")

    async def _send_heartbeats(self) -> None:
        unanswered_count = 0
        while unanswered_count < MAX_UNANSWERED_HEARTBEATS:
            try:
                await self.send_request(Command.ACTIVE_TEST)
            except TimeoutError:
                unanswered_count += 1
            else:
                unanswered_count = 0
                await asyncio.sleep(self._settings.heartbeat_interval_seconds)
        raise ConnectionError(f"{unanswered_count} consecutive ACTIVE_TEST packets were not answered")

    async def _process_deliveries(self, handle_delivery: DeliveryHandler) -> None:
        """Respond to each DELIVER after it is stored. The gateway repeats one that has no response."""
        version = self._settings.version
        while True:
            packet = await self._deliver_packets.get()
            try:
                delivery = codec.decode_deliver(version, packet.body)
            except MalformedPacketError as error:
                structlog.get_logger().warning("cmpp_deliver_malformed", cause=str(error))
                self._write_response(packet, codec.encode_result(version, 0, Result.MALFORMED_PACKET))
            else:
                await handle_delivery(delivery)
                self._write_response(packet, codec.encode_result(version, delivery.message_id, Result.ACCEPTED))

    async def _read_response(self, command: Command, timeout_seconds: float) -> Packet:
        async with asyncio.timeout(timeout_seconds):
            while True:
                packet = await read_packet(self._reader)
                if packet.command_id == command | RESPONSE_FLAG:
                    return packet

    def _write_request(self, command: Command, body: bytes = b"") -> int:
        sequence_id = next(self._sequence_ids) % 2**32
        self._writer.write(codec.encode_packet(Packet(command, sequence_id, body)))
        return sequence_id

    def _write_response(self, request: Packet, body: bytes = b"") -> None:
        self._writer.write(codec.encode_packet(Packet(request.command_id | RESPONSE_FLAG, request.sequence_id, body)))
