"""A provider's HTTP API. It writes to the socket directly, so that it can also break the protocol."""

import asyncio
import json
from dataclasses import dataclass
from email import message_from_bytes
from email.message import Message
from http import HTTPStatus
from urllib.parse import parse_qsl
from uuid import uuid4

from httpx import AsyncClient

from dev.fake_sms_gateway import RecordedSms
from dev.fake_socket_gateway import LOOPBACK_HOST, FakeSocketGateway, Fault

_STATUSES_BY_FAULT = {Fault.REJECT: HTTPStatus.BAD_REQUEST, Fault.THROTTLE: HTTPStatus.TOO_MANY_REQUESTS}


@dataclass(frozen=True)
class RecordedRequest:
    headers: Message
    fields: dict[str, str]


class FakeHttpGateway(FakeSocketGateway):
    def __init__(self, webhook_client: AsyncClient) -> None:
        """`webhook_client` has the server's address and the webhook secret."""
        super().__init__()
        self.requests: list[RecordedRequest] = []
        # The status and JSON body with which to answer every request, whatever its fields.
        self.fixed_response: tuple[int, object] | None = None
        self._webhook_client = webhook_client

    def get_environment(self) -> dict[str, str]:
        return {"SMS_GATEWAY": "http", "SMS_HTTP_URL": f"http://{LOOPBACK_HOST}:{self.port}/messages"}

    async def send_report(self, provider_id: str, *, is_delivered: bool) -> None:
        report = {"providerId": provider_id, "status": "delivered" if is_delivered else "failed"}
        (await self._webhook_client.post("/sms/status", json=report)).raise_for_status()

    async def send_reply(self, phone: str, text: str, *, message_id: int) -> None:
        reply = {"from": phone, "body": text, "id": message_id}
        (await self._webhook_client.post("/sms/inbound", json=reply)).raise_for_status()

    async def _serve_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        while True:
            request = await _read_request(reader)
            self.requests.append(request)
            if self.fixed_response:
                status_code, body = self.fixed_response
                writer.write(_encode_response(status_code, json.dumps(body)))
            else:
                await self._handle_message(writer, phone=request.fields["phone"], text=request.fields["text"])

    async def _handle_message(self, writer: asyncio.StreamWriter, *, phone: str, text: str) -> None:
        fault = self.faults_by_phone.get(phone)
        if fault in _STATUSES_BY_FAULT:
            writer.write(_encode_response(_STATUSES_BY_FAULT[fault], "{}"))
            return

        provider_id = uuid4().hex
        self.messages.append(RecordedSms(phone=phone, text=text, provider_id=provider_id))
        await self._delay_response()
        if fault is Fault.EARLY_REPORT:
            await self.send_report(provider_id, is_delivered=True)
        match fault:
            case Fault.DISCONNECT:
                writer.close()
            case Fault.MALFORMED_BODY:
                writer.write(_encode_response(HTTPStatus.OK, "<html>"))
            case Fault.MALFORMED_FRAME:
                writer.write(b"not a status line\r\n\r\n")
            case Fault.EARLY_REPORT | None:
                writer.write(_encode_response(HTTPStatus.OK, json.dumps({"id": provider_id})))


async def _read_request(reader: asyncio.StreamReader) -> RecordedRequest:
    await reader.readuntil(b"\r\n")
    headers = message_from_bytes(await reader.readuntil(b"\r\n\r\n"))
    body = (await reader.readexactly(int(headers["Content-Length"]))).decode()
    is_json = headers.get_content_type() == "application/json"
    return RecordedRequest(headers, json.loads(body) if is_json else dict(parse_qsl(body)))


def _encode_response(status_code: int, body: str) -> bytes:
    status_line = f"HTTP/1.1 {status_code} {HTTPStatus(status_code).phrase}"
    return f"{status_line}\r\nContent-Length: {len(body.encode())}\r\n\r\n{body}".encode()
