"""Detects pending migrations without importing Alembic, which takes 13 MB in each worker."""

from sqlalchemy import inspect, text

from farefold.database import Database

# The revision of the newest file in `versions/`.
HEAD_REVISION = "0001"


def has_pending_migrations(database: Database) -> bool:
    with database.read() as connection:
        if not inspect(connection).has_table("alembic_version"):
            return True
        revision: str | None = connection.scalar(text("SELECT version_num FROM alembic_version"))
    return revision != HEAD_REVISION
