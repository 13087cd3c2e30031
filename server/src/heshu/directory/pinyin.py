"""Pinyin of personal names, for the search on the phone."""

from pypinyin import lazy_pinyin

# Surnames that are not read with the character's most common reading.
_SURNAME_READINGS = {
    "单于": "chan yu",
    "万俟": "mo qi",
    "尉迟": "yu chi",
    "长孙": "zhang sun",
    "澹台": "tan tai",
    "曾": "zeng",
    "单": "shan",
    "解": "xie",
    "区": "ou",
    "仇": "qiu",
    "朴": "piao",
    "查": "zha",
    "乐": "yue",
    "盖": "ge",
    "翟": "zhai",
    "缪": "miao",
    "覃": "qin",
    "种": "chong",
    "秘": "bi",
    "召": "shao",
    "折": "she",
    "柏": "bai",
    "卜": "bu",
    "薄": "bo",
    "阚": "kan",
    "都": "du",
    "员": "yun",
    "粘": "nian",
    "藏": "zang",
    "句": "gou",
    "洗": "xian",
    "繁": "po",
    "长": "chang",
    "朝": "chao",
}


def get_name_pinyin(name: str) -> list[str]:
    """Return one lower-case syllable for each character. A character without a reading stands for itself."""
    syllables = [syllable.lower() for syllable in lazy_pinyin(name, errors=list)]
    for surname, reading in _SURNAME_READINGS.items():
        if name.startswith(surname):
            return reading.split() + syllables[len(surname) :]
    return syllables
