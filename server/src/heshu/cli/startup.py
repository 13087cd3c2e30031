"""Checks that stop a command with a one-line cause."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TypeVar

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from heshu.core.database import get_driver_url
from heshu.core.settings import EnvironmentSettings, Settings
from heshu.migrations.runner import create_alembic_config

SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)

# Without `client_encoding`, a database in SQL_ASCII returns bytes, and SQLAlchemy fails before the encoding check.
_CONNECT_ARGUMENTS = {"connect_timeout": 5, "client_encoding": "UTF8"}


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        causes = [f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(causes)}") from None
    except SettingsError as error:
        raise SystemExit(f"Invalid settings. Expected JSON: {error}") from None


@contextmanager
def exit_on_database_error(message: str) -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        raise SystemExit(f"{message}: {str(error.orig).splitlines()[0]}") from None


def get_database_revision(settings: Settings) -> str | None:
    """Return the database's revision. Exit if this version of the server cannot use the database."""
    engine = create_engine(get_driver_url(settings.database_url), poolclass=NullPool, connect_args=_CONNECT_ARGUMENTS)
    with exit_on_database_error("Cannot connect to DATABASE_URL"), engine.connect() as connection:
        encoding = connection.scalar(text("SHOW server_encoding"))
        revision = MigrationContext.configure(connection).get_current_revision()
    if encoding != "UTF8":
        raise SystemExit(f"The database has encoding={encoding}, expected UTF8")
    if revision and revision not in _list_revisions(settings):
        raise SystemExit(f"The database is at revision={revision}, which needs a newer version of heshu")
    return revision


def check_database(settings: Settings) -> None:
    revision = get_database_revision(settings)
    expected_revision = _list_revisions(settings)[0]
    if revision != expected_revision:
        raise SystemExit(f"The database is at revision={revision}, expected {expected_revision}; run `heshu migrate`")


def check_writable_directory(directory: Path, *, setting_name: str) -> None:
    """`directory` is not created, because its absence can mean that a volume is not mounted."""
    if not (directory.is_dir() and os.access(directory, os.W_OK)):
        raise SystemExit(f"{setting_name}={directory} is not a writable directory")


def _list_revisions(settings: Settings) -> list[str]:
    """Return the revisions of this version, newest first."""
    scripts = ScriptDirectory.from_config(create_alembic_config(settings.database_url))
    return [script.revision for script in scripts.walk_revisions()]
