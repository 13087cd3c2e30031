"""Alembic's entry point. The database is `DATABASE_URL`, unless `migrate_database` passes one."""

import os
from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from heshu.core.database import Base, get_driver_url

PACKAGES_WITH_MODELS = (
    "access",
    "agency",
    "audit",
    "auth",
    "dining",
    "directory",
    "documents",
    "meetings",
    "notifications",
    "sms",
    "vehicles",
)

for package in PACKAGES_WITH_MODELS:
    import_module(f"heshu.{package}.models")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
