"""Creation of development and test databases on a running PostgreSQL server."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from heshu.core.settings import Settings
from heshu.migrations.runner import migrate_database


def prepare_storage(settings: Settings) -> None:
    """Create the database and the files directory if they are absent, and migrate the database."""
    database_name = _get_database_name(settings)
    with _connect_to_server(settings.database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))
    migrate_database(settings.database_url)
    settings.files_directory.mkdir(parents=True, exist_ok=True)


@contextmanager
def create_temporary_storage(settings: Settings) -> Iterator[Settings]:
    """Yield `settings` with a new migrated database and a new files directory, and remove both afterwards."""
    database_name = f"heshu_test_{uuid4().hex}"
    database_url = make_url(settings.database_url).set(database=database_name).render_as_string(hide_password=False)
    with TemporaryDirectory(prefix="heshu-files-") as files_directory:
        temporary_settings = settings.model_copy(
            update={"database_url": database_url, "files_directory": Path(files_directory)}
        )
        try:
            prepare_storage(temporary_settings)
            yield temporary_settings
        finally:
            _drop_database(temporary_settings)


def replace_storage(settings: Settings, *, template: Settings) -> None:
    """Replace the database and the files directory with copies of those of `template`, which must be unconnected."""
    _drop_database(settings)
    with _connect_to_server(settings.database_url) as connection:
        names = sql.Identifier(_get_database_name(settings)), sql.Identifier(_get_database_name(template))
        connection.execute(sql.SQL("CREATE DATABASE {} TEMPLATE {}").format(*names))
    shutil.rmtree(settings.files_directory)
    shutil.copytree(template.files_directory, settings.files_directory)


def _drop_database(settings: Settings) -> None:
    try:
        _disconnect_and_drop_database(settings)
    except psycopg.errors.ObjectInUse:
        # A connection that was still starting was not yet listed in `pg_stat_activity`.
        _disconnect_and_drop_database(settings)


def _disconnect_and_drop_database(settings: Settings) -> None:
    database_name = _get_database_name(settings)
    with _connect_to_server(settings.database_url) as connection:
        # `WITH (FORCE)` fails during autovacuum, unless the role may signal the processes of other roles.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s AND usename = current_user",
            [database_name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(database_name)))


def _get_database_name(settings: Settings) -> str:
    return str(make_url(settings.database_url).database)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL; start it or set DATABASE_URL ({cause})") from None
