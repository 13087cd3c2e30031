"""Font selection for the routing slip."""

import unicodedata
from functools import cache
from pathlib import Path

import pylopdf_fonts_jp
import pylopdf_fonts_zh_cn
import pylopdf_fonts_zh_tw
from fontTools.ttLib import TTFont

# The regional editions of Noto Serif CJK share one design, and each has other rare characters.
_BUNDLED_FONT_PATHS = [
    pylopdf_fonts_zh_cn.serif_path(),
    pylopdf_fonts_zh_tw.serif_path(),
    pylopdf_fonts_jp.serif_path(),
]


def select_font_paths(text: str, *, extra_font_path: Path | None) -> list[Path]:
    """Return the fonts that `text` needs, in order of preference. Each one adds to the rendering time."""
    candidate_paths = [*_BUNDLED_FONT_PATHS, extra_font_path] if extra_font_path else _BUNDLED_FONT_PATHS
    missing_characters = set(text)
    font_paths = []
    for font_path in candidate_paths:
        if missing_characters & _load_characters(font_path):
            font_paths.append(font_path)
            missing_characters -= _load_characters(font_path)
    return font_paths


def replace_missing_characters(line: str, font_paths: list[Path]) -> str:
    """Replace a character that every font lacks with its code point, because fpdf2 would omit it."""
    return "".join(
        character if any(character in _load_characters(path) for path in font_paths) else _get_replacement(character)
        for character in line.expandtabs(4)
    )


def _get_replacement(character: str) -> str:
    if character.isspace():
        return " "
    # Pasted text contains invisible characters, such as a zero-width space.
    if unicodedata.category(character) == "Cf" or unicodedata.name(character, "").startswith("VARIATION SELECTOR"):
        return ""
    return f"[U+{ord(character):04X}]"


@cache
def _load_characters(font_path: Path) -> frozenset[str]:
    with TTFont(font_path, lazy=True) as font:
        return frozenset(map(chr, font.getBestCmap()))
