"""Search of a document's title, author's name and reference number."""

import re
import unicodedata

from sqlalchemy import case, func

from heshu.documents.models import Document
from heshu.documents.permissions import CAN_OPEN

# Brackets separate terms, because the 〔〕 of a reference number are often typed as [], 【】 or （）.
_TERM = re.compile(r"[^\s〔〕\[\]【】()]+")
_REFERENCE_NUMBER_SEPARATOR = "\n"
# NFKC can expand a character, and an index entry holds about 2,700 bytes.
_MAX_SEARCH_TEXT_LENGTH = 600

# A match would reveal the reference number to an officeAdmin who may only reassign the document.
VISIBLE_SEARCH_TEXT = case(
    (CAN_OPEN, Document.search_text), else_=func.split_part(Document.search_text, _REFERENCE_NUMBER_SEPARATOR, 1)
)


def split_terms(text: str) -> list[str]:
    """Return the terms of `text`, with case and full-width forms folded."""
    return _TERM.findall(unicodedata.normalize("NFKC", text).casefold())


def build_search_text(*, title: str, author_name: str, reference_number: str) -> str:
    parts = [" ".join(split_terms(text)) for text in (f"{title} {author_name}", reference_number)]
    return _REFERENCE_NUMBER_SEPARATOR.join(parts)[:_MAX_SEARCH_TEXT_LENGTH]
