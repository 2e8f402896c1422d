"""Alembic's entry point, for `farefold migrate` and for the `alembic` command."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, TypeDecorator

import farefold.app  # noqa: F401  (importing the routes registers every table)
from farefold.config import DatabaseConfig
from farefold.database import open_migration_connection
from farefold.orm import Base


def render_column_type(kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Write a custom type as its SQL type, so that a migration imports no application code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_as_batch=True,
        render_item=render_column_type,
    )
    context.run_migrations()


database_url = context.config.attributes.get("database_url") or DatabaseConfig().database_url
with open_migration_connection(database_url) as migration_connection:
    run_migrations(migration_connection)
