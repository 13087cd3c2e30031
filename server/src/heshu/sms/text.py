"""The signature and the billable segments of a message. Lengths are UTF-16 code units, as carriers count them."""

SINGLE_SEGMENT_LENGTH = 70
MULTIPART_SEGMENT_LENGTH = 67
MAX_SMS_LENGTH = 500


def add_signature(signature: str, body: str) -> str:
    return f"【{signature}】{body}"


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-be")) // 2


def split_segments(text: str) -> list[str]:
    """Split `text` into the parts that are sent and billed. A surrogate pair is never divided."""
    if count_utf16_units(text) <= SINGLE_SEGMENT_LENGTH:
        return [text]
    segments = [""]
    for character in text:
        if count_utf16_units(segments[-1] + character) > MULTIPART_SEGMENT_LENGTH:
            segments.append("")
        segments[-1] += character
    return segments
