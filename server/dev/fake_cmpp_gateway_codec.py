"""The gateway's side of the CMPP packets. The layouts are independent of the product's, so each checks the other."""

import hashlib
from dataclasses import dataclass
from struct import Struct, pack

from heshu.sms.cmpp.settings import CmppVersion

# Pk_total, Pk_number, TP_udhi, Dest_terminal_Id and Msg_Length.
_SUBMIT_HEADERS = {"2.0": Struct(">8x B B 35x B 71x 21s B"), "3.0": Struct(">8x B B 47x B 71x 32s x B")}
_DELIVER_FORMATS = {"2.0": ">Q 21s 10x x B B 21s B B {}s 8x", "3.0": ">Q 21s 10x x B B 32s x B B {}s 20x"}
_REPORT_FORMATS = {"2.0": ">Q 7s 10s 10s 21x 4x", "3.0": ">Q 7s 10s 10s 32x 4x"}
_PART_HEADER_LENGTH = 6

ACCESS_NUMBER = "10690000"


@dataclass(frozen=True)
class Submit:
    phone: str
    part_number: int
    part_count: int
    part_header: bytes
    text: str


def encode_connect_response(version: CmppVersion, body: bytes, *, secret: str, response_secret: str) -> bytes:
    """Check the CONNECT `body` against `secret`, and authenticate the gateway with `response_secret`."""
    account, authenticator, version_byte, timestamp = Struct(">6s 16s B I").unpack(body)
    is_valid = authenticator == hashlib.md5(account + bytes(9) + f"{secret}{timestamp:010d}".encode()).digest()
    status_field = (0 if is_valid else 3).to_bytes(1 if version == "2.0" else 4)
    gateway_authenticator = hashlib.md5(status_field + authenticator + response_secret.encode()).digest()
    return status_field + (gateway_authenticator if is_valid else bytes(16)) + bytes([version_byte])


def decode_submit(version: CmppVersion, body: bytes) -> Submit:
    layout = _SUBMIT_HEADERS[version]
    part_count, part_number, has_header, phone, content_length = layout.unpack_from(body)
    content = body[layout.size : layout.size + content_length]
    part_header = content[:_PART_HEADER_LENGTH] if has_header else b""
    text = content.removeprefix(part_header).decode("utf-16-be")
    return Submit(phone.rstrip(b"\0").decode(), part_number, part_count, part_header, text)


def encode_deliver(
    version: CmppVersion,
    content: bytes,
    *,
    message_id: int,
    phone: str,
    content_format: int = 8,
    has_header: bool = False,
    is_report: bool = False,
) -> bytes:
    fields = (message_id, ACCESS_NUMBER.encode(), has_header, content_format, phone.encode(), is_report)
    return pack(_DELIVER_FORMATS[version].format(len(content)), *fields, len(content), content)


def encode_report(version: CmppVersion, *, message_id: int, state: str) -> bytes:
    return pack(_REPORT_FORMATS[version], message_id, state.encode(), b"2701110900", b"2701110901")
