"""Keyset pagination, whose cost does not depend on the page's position."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Integer, Select, SQLColumnExpression, Tuple, literal_column, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.errors import CommonErrorCode, InvalidInputError
from heshu.core.schemas import ApiModel

PAGE_SIZE = 30
# With a bind parameter as the limit, PostgreSQL would plan a prepared statement again on every execution.
_ROW_LIMIT = literal_column(str(PAGE_SIZE + 1), Integer)

Cursor = Annotated[str, Field(max_length=400)]
ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    """Subclass it to name the schema: `class DocumentPage(Page[DocumentResponse])`."""

    items: list[ItemT]
    next_cursor: str | None


async def fetch_page(
    db_session: AsyncSession,
    statement: Select[ItemT],
    *,
    sort_columns: Sequence[SQLColumnExpression[Any]],
    descending: bool,
    cursor: str | None,
) -> tuple[list[ItemT], str | None]:
    """Return the items after `cursor` and the next cursor. `sort_columns` must be non-null and unique together."""
    if cursor:
        sort_key = tuple_(*sort_columns)
        cursor_values = _decode_cursor(cursor, sort_key)
        statement = statement.where(sort_key < cursor_values if descending else sort_key > cursor_values)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    result = await db_session.execute(statement.add_columns(*sort_columns).order_by(*ordering).limit(_ROW_LIMIT))
    rows = result.all()
    next_cursor = _encode_cursor(rows[PAGE_SIZE - 1][1:]) if len(rows) > PAGE_SIZE else None
    return [row[0] for row in rows[:PAGE_SIZE]], next_cursor


def _encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def _decode_cursor(cursor: str, sort_key: Tuple) -> tuple[object, ...]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return tuple(
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(sort_key.clauses, values, strict=True)
        )
    except (ValueError, TypeError) as error:
        raise InvalidInputError(CommonErrorCode.VALIDATION_FAILED, "cursor is not a nextCursor of this list") from error
