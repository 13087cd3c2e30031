"""The byte layouts of the CMPP 2.0 and 3.0 packets that a sender writes and reads (China Mobile QB-GF-028-2003)."""

import hashlib
from dataclasses import dataclass
from enum import IntEnum
from struct import Struct
from typing import Any

from heshu.sms.cmpp.content import ContentFormat, MessagePart, decode_content
from heshu.sms.cmpp.settings import CmppSettings, CmppVersion

HEADER = Struct(">III")
MAX_PACKET_LENGTH = 4096
RESPONSE_FLAG = 0x80000000

_VERSION_BYTES = {"2.0": 0x20, "3.0": 0x30}
_CONNECT = Struct(">6s 16s B I")
_CONNECT_RESPONSES = {"2.0": Struct(">1s 16s"), "3.0": Struct(">4s 16s")}
_RESULTS = {"2.0": Struct(">Q B"), "3.0": Struct(">Q I")}
# Msg_Id, TP_udhi, Msg_Fmt, Src_terminal_Id, Registered_Delivery and Msg_Length. `x` skips unused fields.
_DELIVER_HEADERS = {"2.0": Struct(">Q 32x B B 21s B B"), "3.0": Struct(">Q 32x B B 32s x B B")}
# Msg_Id and Stat, with which both the 60-byte and the 71-byte report begin.
_REPORT_HEADER = Struct(">Q 7s")


class Command(IntEnum):
    CONNECT = 1
    TERMINATE = 2
    SUBMIT = 4
    DELIVER = 5
    ACTIVE_TEST = 8


class Result(IntEnum):
    ACCEPTED = 0
    MALFORMED_PACKET = 1
    RATE_EXCEEDED = 8


class MalformedPacketError(Exception):
    pass


@dataclass(frozen=True)
class Packet:
    command_id: int
    sequence_id: int
    body: bytes = b""


@dataclass(frozen=True)
class LoginResult:
    status: int
    is_gateway_authentic: bool


@dataclass(frozen=True)
class Reply:
    phone: str
    text: str


@dataclass(frozen=True)
class PartReport:
    message_id: int
    state: str


@dataclass(frozen=True)
class Delivery:
    message_id: int
    content: Reply | PartReport


def encode_packet(packet: Packet) -> bytes:
    return HEADER.pack(HEADER.size + len(packet.body), packet.command_id, packet.sequence_id) + packet.body


def decode_header(header: bytes) -> tuple[int, int, int]:
    """Return the length of the body, the command id and the sequence id."""
    total_length, command_id, sequence_id = _unpack_fields(HEADER, header)
    if not HEADER.size <= total_length <= MAX_PACKET_LENGTH:
        raise MalformedPacketError(f"total_length={total_length} is outside {HEADER.size} to {MAX_PACKET_LENGTH}")
    return total_length - HEADER.size, command_id, sequence_id


def encode_connect(settings: CmppSettings, timestamp: str) -> bytes:
    """`timestamp` is the ten digits MMDDHHMMSS."""
    authenticator = _compute_authenticator(settings, timestamp)
    return _CONNECT.pack(settings.account.encode(), authenticator, _VERSION_BYTES[settings.version], int(timestamp))


def decode_connect_response(settings: CmppSettings, timestamp: str, body: bytes) -> LoginResult:
    status_field, gateway_authenticator = _unpack_fields(_CONNECT_RESPONSES[settings.version], body)
    secret = settings.secret.get_secret_value().encode()
    expected_authenticator = hashlib.md5(status_field + _compute_authenticator(settings, timestamp) + secret).digest()
    return LoginResult(int.from_bytes(status_field), gateway_authenticator == expected_authenticator)


def encode_submit(settings: CmppSettings, phone: str, part: MessagePart) -> bytes:
    is_version_3 = settings.version == "3.0"
    terminal_id_width = 32 if is_version_3 else 21
    terminal_type = bytes(1 if is_version_3 else 0)
    fields = [
        bytes(8),  # Msg_Id, which the gateway assigns
        bytes([part.total_count, part.number]),  # Pk_total, Pk_number
        bytes([1, 0]),  # Registered_Delivery (a report is requested), Msg_level
        _encode_text(settings.service_id, 10),  # Service_Id
        bytes([2]),  # Fee_UserType (the sender is billed)
        bytes(terminal_id_width) + terminal_type,  # Fee_terminal_Id, Fee_terminal_type
        bytes([0, part.total_count > 1, ContentFormat.UCS2]),  # TP_pId, TP_udhi, Msg_Fmt
        _encode_text(settings.enterprise_code or settings.account, 6),  # Msg_src
        b"01" + b"000000",  # FeeType (free to the recipient), FeeCode
        bytes(17 + 17),  # ValId_Time, At_Time
        _encode_text(settings.access_number, 21),  # Src_Id
        bytes([1]),  # DestUsr_tl
        _encode_text(phone, terminal_id_width) + terminal_type,  # Dest_terminal_Id, Dest_terminal_type
        bytes([len(part.content)]) + part.content,  # Msg_Length, Msg_Content
        bytes(20 if is_version_3 else 8),  # LinkID or Reserve
    ]
    return b"".join(fields)


def encode_result(version: CmppVersion, message_id: int, result: int) -> bytes:
    """Encode the body that SUBMIT_RESP and DELIVER_RESP share."""
    return _RESULTS[version].pack(message_id, result)


def decode_result(version: CmppVersion, body: bytes) -> tuple[int, int]:
    message_id, result = _unpack_fields(_RESULTS[version], body)
    return message_id, result


def decode_deliver(version: CmppVersion, body: bytes) -> Delivery:
    layout = _DELIVER_HEADERS[version]
    message_id, has_header, content_format, phone, is_report, content_length = _unpack_fields(layout, body)
    content = body[layout.size : layout.size + content_length]
    if len(content) < content_length:
        raise MalformedPacketError(f"content has {len(content)} bytes, expected content_length={content_length}")
    if is_report:
        reported_message_id, state = _unpack_fields(_REPORT_HEADER, content)
        return Delivery(message_id, PartReport(reported_message_id, _decode_text(state)))
    text = decode_content(content, content_format=content_format, has_header=bool(has_header))
    return Delivery(message_id, Reply(_decode_text(phone), text))


def _compute_authenticator(settings: CmppSettings, timestamp: str) -> bytes:
    secret = settings.secret.get_secret_value().encode()
    return hashlib.md5(_encode_text(settings.account, 6) + bytes(9) + secret + timestamp.encode()).digest()


def _encode_text(text: str, width: int) -> bytes:
    return text.encode("ascii").ljust(width, b"\0")


def _decode_text(field: bytes) -> str:
    text = field.partition(b"\0")[0].decode("ascii", errors="replace").strip()
    if not text:
        raise MalformedPacketError(f"required text field of width={len(field)} is empty")
    return text


def _unpack_fields(layout: Struct, data: bytes) -> tuple[Any, ...]:
    """Trailing bytes are ignored, because gateways disagree about reserved fields."""
    if len(data) < layout.size:
        raise MalformedPacketError(f"data has {len(data)} bytes, expected at least {layout.size}")
    return layout.unpack_from(data)
