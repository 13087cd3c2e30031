"""The signature and the billable segments of a message. Lengths are UTF-16 code units, as carriers count them."""

SINGLE_SEGMENT_LENGTH = 70
MULTIPART_SEGMENT_LENGTH = 67
MAX_SMS_LENGTH = 500


def add_signature(signature: str, body: str) -> str:
    return f"【{signature}】{body}"


def separate_signature(text: str) -> tuple[str, str]:
    """Return the leading signature of `text`, with its brackets, and the body."""
    signature_length = text.index("】") + 1
    return text[:signature_length], text[signature_length:]


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-be")) // 2


def split_segments(text: str, *, has_trailing_signature: bool = False) -> list[str]:
    """Split `text` into the parts that are received and billed.

    A surrogate pair is never divided, so moving the signature to the end can change the number of parts.
    """
    if has_trailing_signature:
        signature, body = separate_signature(text)
        text = body + signature
    if count_utf16_units(text) <= SINGLE_SEGMENT_LENGTH:
        return [text]
    segments = [""]
    for character in text:
        if count_utf16_units(segments[-1] + character) > MULTIPART_SEGMENT_LENGTH:
            segments.append("")
        segments[-1] += character
    return segments
