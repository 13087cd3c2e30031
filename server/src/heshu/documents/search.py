"""Search of a document's title, reference number and author's name."""

import re

from sqlalchemy import ColumnElement, Text, and_, bindparam, case, func, true

from heshu.documents.models import SEARCH_BIGRAMS, Document, build_bigrams, build_searched_text
from heshu.documents.permissions import CAN_OPEN

# Brackets separate terms, because the 〔〕 of a reference number are often typed as [], 【】 or （）.
_SEARCH_TERM = re.compile(r"[^\s〔〕﹝﹞\[\]［］【】()（）]+")


def get_search_parameters(search_text: str) -> dict[str, str]:
    return {f"term_{index}": term for index, term in enumerate(_SEARCH_TERM.findall(search_text))}


def build_task_search_condition(term_count: int) -> ColumnElement[bool]:
    # A match would reveal the reference number to an officeAdmin who may only reassign the document.
    searched_text = build_searched_text(case((CAN_OPEN, Document.reference_number), else_=""))
    return and_(true(), *(func.strpos(searched_text, term) > 0 for term in _build_terms(term_count)))


def build_history_search_condition(term_count: int) -> ColumnElement[bool]:
    """The bigram index finds the candidates for a rare term, and `strpos` confirms them."""
    searched_text = build_searched_text(Document.reference_number)
    conditions = [
        and_(SEARCH_BIGRAMS.contains(build_bigrams(term)), func.strpos(searched_text, term) > 0)
        for term in _build_terms(term_count)
    ]
    return and_(true(), *conditions)


def _build_terms(term_count: int) -> list[ColumnElement[str]]:
    return [func.lower(bindparam(f"term_{index}", type_=Text)) for index in range(term_count)]
