"""The Msg_Content field: text encodings, and the header that joins the parts of a long message."""

from dataclasses import dataclass
from enum import IntEnum

from heshu.sms.cmpp.settings import SignatureMode
from heshu.sms.text import separate_signature, split_segments

# Header length, the element id for concatenation with a one-byte reference, and that element's length.
_CONCATENATION_PREFIX = bytes([5, 0, 3])
# The same with a two-byte reference, which phones can send.
_WIDE_CONCATENATION_PREFIX = bytes([6, 8, 4])


class ContentFormat(IntEnum):
    ASCII = 0
    UCS2 = 8
    GB = 15


_ENCODINGS: dict[int, str] = {ContentFormat.UCS2: "utf-16-be", ContentFormat.GB: "gb18030"}


@dataclass(frozen=True)
class MessagePart:
    number: int
    total_count: int
    content: bytes


def encode_parts(text: str, *, reference: int, signature_mode: SignatureMode) -> list[MessagePart]:
    """`text` starts with its signature. `reference` is the byte by which the phone joins the parts."""
    segments = _split_signed_text(text, signature_mode)
    parts = []
    for number, segment in enumerate(segments, start=1):
        header = _CONCATENATION_PREFIX + bytes([reference, len(segments), number]) if len(segments) > 1 else b""
        parts.append(MessagePart(number, len(segments), header + segment.encode(_ENCODINGS[ContentFormat.UCS2])))
    return parts


def decode_content(content: bytes, *, content_format: int, has_header: bool) -> str:
    """A part of a long reply is labelled "(2/2) ", so that a last part of "1" is not read as an answer."""
    header = content[: content[0] + 1] if has_header and content else b""
    is_part = header.startswith((_CONCATENATION_PREFIX, _WIDE_CONCATENATION_PREFIX)) and header[-2] > 1
    label = f"({header[-1]}/{header[-2]}) " if is_part else ""
    text = content.removeprefix(header).decode(_ENCODINGS.get(content_format, "ascii"), errors="replace")
    # Some gateways pad the content with U+0000, which PostgreSQL cannot store.
    return label + text.replace("\0", "")


def _split_signed_text(text: str, signature_mode: SignatureMode) -> list[str]:
    """When the gateway adds the signature, split with it in place and then remove it, so that no part overflows."""
    if signature_mode == "sender":
        return split_segments(text)

    signature, body = separate_signature(text)
    if signature_mode == "gateway_prefix":
        first_segment, *other_segments = split_segments(text)
        return [first_segment.removeprefix(signature), *other_segments]

    # A trailing signature can span two segments.
    segments, offset = [], 0
    for signed_segment in split_segments(text, has_trailing_signature=True):
        segments.append(body[offset : offset + len(signed_segment)])
        offset += len(signed_segment)
    return segments
