"""A carrier's CMPP gateway. It joins the parts of a long message as a phone would."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from itertools import count

from dev import fake_cmpp_gateway_codec as gateway_codec
from dev.fake_cmpp_gateway_codec import ACCESS_NUMBER, Submit
from dev.fake_sms_gateway import RecordedSms
from dev.fake_socket_gateway import LOOPBACK_HOST, FakeSocketGateway, Fault
from heshu.sms.cmpp.codec import RESPONSE_FLAG, Command, Packet, Result, encode_packet, encode_result
from heshu.sms.cmpp.connection import read_packet
from heshu.sms.cmpp.settings import CmppVersion

ACCOUNT = "900001"
SECRET = "888888"

_BAD_RECIPIENT_RESULT = 13
_RESULTS_BY_FAULT = {Fault.REJECT: _BAD_RECIPIENT_RESULT, Fault.THROTTLE: Result.RATE_EXCEEDED}


class FakeCmppGateway(FakeSocketGateway):
    def __init__(self, version: CmppVersion) -> None:
        super().__init__()
        self.version: CmppVersion = version
        self.received_command_ids: list[int] = []
        self.accepted_submits: list[Submit] = []
        self.part_ids_by_provider_id: dict[str, list[int]] = {}
        self.faults_by_part_number: dict[int, Fault] = {}
        self.response_secret = SECRET
        self.answers_heartbeats = True
        # From August to December a real Msg_Id has its top bit set.
        self.message_ids: Iterator[int] = count(2**63)
        self._sequence_ids = count()
        self._pending_responses: dict[int, asyncio.Future[bytes]] = {}
        self._incomplete_messages: defaultdict[tuple[str, bytes], dict[int, Submit]] = defaultdict(dict)
        self._submit_tasks: set[asyncio.Task[None]] = set()

    @property
    def login_count(self) -> int:
        return self.received_command_ids.count(Command.CONNECT)

    def get_environment(self) -> dict[str, str]:
        return {
            "SMS_GATEWAY": "cmpp",
            "SMS_CMPP_HOST": LOOPBACK_HOST,
            "SMS_CMPP_PORT": str(self.port),
            "SMS_CMPP_VERSION": self.version,
            "SMS_CMPP_ACCOUNT": ACCOUNT,
            "SMS_CMPP_SECRET": SECRET,
            "SMS_CMPP_ACCESS_NUMBER": ACCESS_NUMBER,
            "SMS_CMPP_SUBMITS_PER_SECOND": "100000",
        }

    async def send_report(self, provider_id: str, *, is_delivered: bool) -> None:
        for part_id in reversed(self.part_ids_by_provider_id[provider_id]):
            await self.send_part_report(part_id, "DELIVRD" if is_delivered else "UNDELIV")

    async def send_part_report(self, part_id: int, state: str) -> None:
        content = gateway_codec.encode_report(self.version, message_id=part_id, state=state)
        body = gateway_codec.encode_deliver(
            self.version, content, message_id=next(self.message_ids), phone="", is_report=True
        )
        await self.send_request(Command.DELIVER, body)

    async def send_reply(self, phone: str, text: str, *, message_id: int) -> None:
        body = gateway_codec.encode_deliver(self.version, text.encode("utf-16-be"), message_id=message_id, phone=phone)
        await self.send_request(Command.DELIVER, body)

    async def send_request(self, command: Command, body: bytes = b"") -> bytes:
        """Send a request over the latest connection, and return the body of its response."""
        sequence_id = next(self._sequence_ids)
        self._pending_responses[sequence_id] = asyncio.get_running_loop().create_future()
        self._writers[-1].write(encode_packet(Packet(command, sequence_id, body)))
        return await self._pending_responses[sequence_id]

    async def _serve_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        while True:
            self._dispatch_packet(writer, await read_packet(reader))

    def _dispatch_packet(self, writer: asyncio.StreamWriter, packet: Packet) -> None:
        self.received_command_ids.append(packet.command_id)
        if packet.command_id & RESPONSE_FLAG:
            self._pending_responses[packet.sequence_id].set_result(packet.body)
        elif packet.command_id == Command.CONNECT:
            body = gateway_codec.encode_connect_response(
                self.version, packet.body, secret=SECRET, response_secret=self.response_secret
            )
            _write_response(writer, packet, body)
        elif packet.command_id == Command.SUBMIT:
            task = asyncio.create_task(self._handle_submit(writer, packet))
            self._submit_tasks.add(task)
            task.add_done_callback(self._submit_tasks.discard)
        elif packet.command_id == Command.ACTIVE_TEST and self.answers_heartbeats:
            _write_response(writer, packet, bytes(1))
        elif packet.command_id == Command.TERMINATE:
            _write_response(writer, packet, b"")

    async def _handle_submit(self, writer: asyncio.StreamWriter, packet: Packet) -> None:
        submit = gateway_codec.decode_submit(self.version, packet.body)
        fault = self.faults_by_phone.get(submit.phone) or self.faults_by_part_number.get(submit.part_number)
        if fault in _RESULTS_BY_FAULT:
            _write_response(writer, packet, encode_result(self.version, 0, _RESULTS_BY_FAULT[fault]))
            return

        part_id = self._accept_part(submit)
        await self._delay_response()
        if fault is Fault.EARLY_REPORT:
            await self.send_part_report(part_id, "DELIVRD")
        match fault:
            case Fault.DISCONNECT:
                writer.close()
            case Fault.MALFORMED_BODY:
                _write_response(writer, packet, bytes(3))
            case Fault.MALFORMED_FRAME:
                writer.write(b"\xff" * 12)
            case Fault.EARLY_REPORT | None:
                _write_response(writer, packet, encode_result(self.version, part_id, Result.ACCEPTED))

    def _accept_part(self, submit: Submit) -> int:
        self.accepted_submits.append(submit)
        part_id = next(self.message_ids)
        # The parts of one message differ only in the last byte of their header.
        message_key = (submit.phone, submit.part_header[:-1])
        self._incomplete_messages[message_key][part_id] = submit
        if len(self._incomplete_messages[message_key]) == submit.part_count:
            submits_by_id = self._incomplete_messages.pop(message_key)
            provider_id = str(min(submits_by_id))
            text = "".join(part.text for part in sorted(submits_by_id.values(), key=lambda part: part.part_header))
            self.part_ids_by_provider_id[provider_id] = list(submits_by_id)
            self.messages.append(RecordedSms(phone=submit.phone, text=text, provider_id=provider_id))
        return part_id


def _write_response(writer: asyncio.StreamWriter, request: Packet, body: bytes) -> None:
    writer.write(encode_packet(Packet(request.command_id | RESPONSE_FLAG, request.sequence_id, body)))
