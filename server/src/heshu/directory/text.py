"""Normalization of names and other text that is typed, pasted or read from a roster."""

import re

# Includes the private use area, where older Chinese systems encode rare characters of names.
HAN_CHARACTER = "[\u3400-\u9fff\ue000-\ufaff\U00020000-\U0003ffff]"

_INVISIBLE_CHARACTER = re.compile("[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
_SPACE_BETWEEN_HAN = re.compile(f"(?<={HAN_CHARACTER}) (?={HAN_CHARACTER})")
_LETTER_SPACED_WORD = re.compile(f"{HAN_CHARACTER}( {HAN_CHARACTER})+")


def normalize_text(text: str) -> str:
    """Remove invisible characters and collapse whitespace. `主 任` loses its space, and `书记 局长` keeps it."""
    text = " ".join(_INVISIBLE_CHARACTER.sub("", text).split())
    return text.replace(" ", "") if _LETTER_SPACED_WORD.fullmatch(text) else text


def normalize_name(text: str) -> str:
    """Normalize the name of a person or a department, in which no space separates Chinese characters."""
    return _SPACE_BETWEEN_HAN.sub("", normalize_text(text))
