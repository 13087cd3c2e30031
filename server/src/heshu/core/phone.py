"""Mobile numbers: normalization of typed or pasted input, and validation."""

import re
import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, Field

PHONE_PATTERN = r"^1[0-9]{10}$"

# Spaces, dashes, brackets, and the invisible direction marks that a phone's contact list adds.
_SEPARATOR_CATEGORIES = {"Zs", "Pd", "Ps", "Pe", "Cc", "Cf"}
_COUNTRY_CODE = re.compile(r"^(\+|00)?86(?=[0-9]{11}$)")


def normalize_phone(text: str) -> str:
    """Remove separators and the country code, and convert full-width digits. The result may still be invalid."""
    characters = [
        character
        for character in unicodedata.normalize("NFKC", text)
        if character not in ".·'−" and unicodedata.category(character) not in _SEPARATOR_CATEGORIES
    ]
    return _COUNTRY_CODE.sub("", "".join(characters))


Phone = Annotated[
    str,
    Field(pattern=PHONE_PATTERN, max_length=11),
    BeforeValidator(lambda value: normalize_phone(value) if isinstance(value, str) else value),
]
