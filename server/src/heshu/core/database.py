"""The declarative base, the engine, and helpers that fetch and lock rows."""

from collections.abc import Callable, Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Row,
    Select,
    Text,
    bindparam,
    func,
    literal_column,
    make_url,
    select,
)
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import Bundle, DeclarativeBase, Mapped, mapped_column

from heshu.core.errors import NotFoundError
from heshu.core.settings import Settings

DbSessionFactory = async_sessionmaker[AsyncSession]
BindParameters = Mapping[str, object]

# Building a statement costs about as much as running it, so frequent ones are built once, with bind parameters.
NOW_PARAMETER = bindparam("now", type_=DateTime(timezone=True))
_TRANSACTION_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_name"), 0)))


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store an enum's values as text, so that a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=40, values_callable=lambda members: list(map(str, members)))


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: create_enum_type(StrEnum),
    }


class Entity(Base):
    """A table with a UUID primary key. The default id is assigned at flush."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


EntityT = TypeVar("EntityT", bound=Entity)
SchemaT = TypeVar("SchemaT", bound=BaseModel)


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        get_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Parameters include phone numbers and titles, which must not reach the logs.
        hide_parameters=True,
        # The default page cost assumes uncached disks, and makes a list sort a whole history despite its index.
        connect_args={"options": "-c timezone=UTC -c random_page_cost=1.1", "connect_timeout": 5},
    )


def create_db_session_factory(engine: AsyncEngine) -> DbSessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def build_enum_literal(member: StrEnum) -> ColumnElement[str]:
    """Render `member` inline. With a bind parameter, a prepared statement uses no statistics and no partial index."""
    return literal_column(f"'{member}'", Text)


class DictBundle(Bundle[Any]):
    """Selects columns as one nested dict, for a nested schema. It is None if the first column is null."""

    def create_row_processor(
        self, query: Select[*tuple[Any, ...]], procs: Sequence[Callable[[Row[Any]], Any]], labels: Sequence[str]
    ) -> Callable[[Row[Any]], dict[str, Any] | None]:
        getters = list(zip(labels, procs, strict=True))
        return lambda row: (
            {label: get_value(row) for label, get_value in getters} if procs[0](row) is not None else None
        )


def get_schema_columns(model: type[Base], schema: type[BaseModel]) -> list[ColumnElement[Any]]:
    """Return the columns of `model` that are fields of `schema`. A list reads them faster than whole entities."""
    return [column for column in model.__table__.columns if column.key in schema.model_fields]


def get_column_values(record: Base) -> dict[str, Any]:
    return {column.key: getattr(record, column.key) for column in record.__table__.columns}


async def fetch_dicts(
    db_session: AsyncSession, statement: Executable, parameters: BindParameters | None = None
) -> list[dict[str, Any]]:
    """Return each row by column name. Pydantic validates a dict over 20 times faster than a `Row`."""
    result = await db_session.execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def fetch_all(
    db_session: AsyncSession, schema: type[SchemaT], statement: Executable, parameters: BindParameters | None = None
) -> list[SchemaT]:
    """Return the rows of a statement whose columns are named after the fields of `schema`."""
    return [schema.model_validate(values) for values in await fetch_dicts(db_session, statement, parameters)]


async def fetch_one(
    db_session: AsyncSession, schema: type[SchemaT], statement: Executable, parameters: BindParameters | None = None
) -> SchemaT:
    [item] = await fetch_all(db_session, schema, statement, parameters)
    return item


@cache
def _select_by_id(model: type[EntityT]) -> Select[EntityT]:
    return select(model).where(model.id == bindparam("entity_id"))


async def get_entity(db_session: AsyncSession, model: type[EntityT], entity_id: UUID) -> EntityT:
    """Return the row with `entity_id`, or raise `NotFoundError`."""
    entity: EntityT | None = await db_session.scalar(_select_by_id(model), {"entity_id": entity_id})
    if entity is None:
        raise NotFoundError(f"{model.__name__} id={entity_id} does not exist")
    return entity


async def lock_entity(db_session: AsyncSession, model: type[EntityT], entity_id: UUID) -> EntityT:
    """Lock the row until the transaction ends and return its current values, or raise `NotFoundError`."""
    statement = select(model).where(model.id == entity_id).with_for_update(key_share=True)
    entity = await db_session.scalar(statement.execution_options(populate_existing=True))
    if entity is None:
        raise NotFoundError(f"{model.__name__} id={entity_id} does not exist")
    return entity


async def acquire_transaction_lock(db_session: AsyncSession, lock_name: str) -> None:
    """Serialize transactions on `lock_name`, for an invariant that has no single row to lock."""
    await db_session.execute(_TRANSACTION_LOCK, {"lock_name": lock_name})
