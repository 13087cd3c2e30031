"""The long-lived objects of one process."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from heshu.core.clock import Clock
from heshu.core.database import DbSessionFactory, create_database_engine, create_db_session_factory
from heshu.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    engine: AsyncEngine
    db_session_factory: DbSessionFactory


def create_app_context(settings: Settings, *, clock: Clock) -> AppContext:
    engine = create_database_engine(settings)
    return AppContext(settings, clock, engine, create_db_session_factory(engine))
