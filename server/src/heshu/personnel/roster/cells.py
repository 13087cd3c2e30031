"""Normalization of values as people and spreadsheets write them."""

import re
import unicodedata
from collections.abc import Iterable

from heshu.core.phone import PHONE_PATTERN, normalize_phone
from heshu.directory.text import normalize_name, normalize_text

DepartmentPath = tuple[str, ...]

SCIENTIFIC_NOTATION = re.compile(r"([0-9])(?:[.,]([0-9]+))?E\+?([0-9]{1,3})", re.IGNORECASE)

_PATH_SEPARATOR = re.compile(r"[/／\\>＞]")
_TEXT_FORMULA = re.compile(r'^="(.*)"$')
_ZERO_FRACTION = re.compile(r"[.,]0{1,2}$")
_LEADER_FLAGS = {
    **dict.fromkeys(["是", "领导", "√", "✓", "✔", "☑", "y", "yes", "true", "1", "1.0"], True),
    **dict.fromkeys(["", "否", "不是", "非领导", "无", "×", "✗", "-", "—", "/", "n", "no", "false", "0", "0.0"], False),
}


def get_name_key(name: str) -> str:
    """Return a key that is equal for names that differ only in spacing, case or character width."""
    return unicodedata.normalize("NFKC", normalize_text(name)).replace(" ", "").casefold()


def parse_department_path(texts: Iterable[str]) -> DepartmentPath:
    """Return the department names in `texts`, each of which holds one name or a path."""
    names = (normalize_name(part) for text in texts for part in _PATH_SEPARATOR.split(text))
    return tuple(name for name in names if name)


def format_department_path(path: Iterable[str]) -> str:
    return "/".join(path)


def parse_leader_flag(text: str) -> bool | None:
    """Return None for a value that means neither yes nor no, or that can mean both, such as `x`."""
    return _LEADER_FLAGS.get(get_name_key(text))


def is_valid_phone(text: str) -> bool:
    return re.fullmatch(PHONE_PATTERN, text) is not None


def normalize_phone_cell(text: str) -> str:
    """Return the 11 digits of a mobile number. Return any other value as written, for the error report."""
    text = normalize_text(text)
    number = _TEXT_FORMULA.sub(r"\1", unicodedata.normalize("NFKC", text))
    number = _expand_scientific_notation(number)
    phone = normalize_phone(_ZERO_FRACTION.sub("", number).replace(",", ""))
    return phone if is_valid_phone(phone) else text


def _expand_scientific_notation(text: str) -> str:
    """Expand `1.9900000112E+10`, which has every digit. Return a rounded value such as `1.99E+10` unchanged."""
    if match := SCIENTIFIC_NOTATION.fullmatch(text):
        integer_digit, fraction_digits, exponent = match.groups(default="")
        if len(fraction_digits) == int(exponent):
            return integer_digit + fraction_digits
    return text
