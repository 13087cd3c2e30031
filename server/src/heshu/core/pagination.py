"""Keyset pagination, whose cost does not depend on the page's position."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cached_property
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Integer, Label, Select, SQLColumnExpression, bindparam, literal_column, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import BindParameters, fetch_dicts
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


class PagedQuery:
    """Reads the rows of `statement` by page. `sort_columns` must be non-null and unique together.

    An instance that is kept between requests builds its statements only once.

    Given many joins, PostgreSQL may join a person's whole history before it sorts. To join only the page, pass the
    joins as `row_statement`, and select only the last of `sort_columns` in `statement`.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        *,
        sort_columns: Sequence[SQLColumnExpression[Any]],
        descending: bool,
        row_statement: Select[*tuple[Any, ...]] | None = None,
    ) -> None:
        self._statement = statement
        self._row_statement = row_statement
        self._sort_columns = sort_columns
        self._sort_labels: list[Label[Any]] = [
            column.label(f"sort_key_{index}") for index, column in enumerate(sort_columns)
        ]
        self._descending = descending

    async def fetch_page(
        self, db_session: AsyncSession, *, cursor: str | None, parameters: BindParameters | None = None
    ) -> tuple[list[dict[str, Any]], str | None]:
        """Return the rows after `cursor` and the next cursor. A selected entity's key is the name of its class."""
        statement = self._first_page_statement
        if cursor:
            statement = self._next_page_statement
            parameters = {**(parameters or {}), **self._decode_cursor(cursor)}
        rows = await fetch_dicts(db_session, statement, parameters)
        next_cursor = self._encode_cursor(rows[PAGE_SIZE - 1]) if len(rows) > PAGE_SIZE else None
        return rows[:PAGE_SIZE], next_cursor

    @cached_property
    def _first_page_statement(self) -> Select[*tuple[Any, ...]]:
        return self._select_page(self._statement)

    @cached_property
    def _next_page_statement(self) -> Select[*tuple[Any, ...]]:
        sort_key = tuple_(*self._sort_labels)
        cursor_key = tuple_(*(bindparam(label.name, type_=label.type) for label in self._sort_labels))
        is_after_cursor = sort_key < cursor_key if self._descending else sort_key > cursor_key
        return self._select_page(self._statement.where(is_after_cursor))

    def _select_page(self, statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
        ordering = [column.desc() if self._descending else column.asc() for column in self._sort_columns]
        statement = statement.order_by(*ordering).limit(_ROW_LIMIT)
        if self._row_statement is not None:
            statement = self._row_statement.where(self._sort_columns[-1].in_(statement)).order_by(*ordering)
        return statement.add_columns(*self._sort_labels)

    def _encode_cursor(self, row: dict[str, Any]) -> str:
        return urlsafe_b64encode(to_json([row[label.name] for label in self._sort_labels])).decode()

    def _decode_cursor(self, cursor: str) -> BindParameters:
        try:
            values = from_json(urlsafe_b64decode(cursor))
            return {
                label.name: TypeAdapter(label.type.python_type).validate_python(value)
                for label, value in zip(self._sort_labels, values, strict=True)
            }
        except (ValueError, TypeError) as error:
            raise InvalidInputError(
                CommonErrorCode.VALIDATION_FAILED, "cursor is not a nextCursor of this list"
            ) from error
