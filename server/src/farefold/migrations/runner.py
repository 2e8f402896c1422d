"""Applies the migrations, refreshes the reference data, and detects pending migrations."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from farefold.database import Database
from farefold.reference.airports import refresh_airports
from farefold.support.faq import refresh_faq


def migrate_database(database_url: str) -> None:
    config = _create_alembic_config()
    config.attributes["database_url"] = database_url
    command.upgrade(config, "head")
    with Database(database_url) as database, database.write() as connection:
        refresh_airports(connection)
        refresh_faq(connection)


def has_pending_migrations(database: Database) -> bool:
    head_revision = ScriptDirectory.from_config(_create_alembic_config()).get_current_head()
    with database.read() as connection:
        return MigrationContext.configure(connection).get_current_revision() != head_revision


def _create_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "farefold:migrations")
    return config
