"""Applies the migrations and refreshes the reference data."""

from alembic import command
from alembic.config import Config
from alembic.util import CommandError

from farefold.database import Database
from farefold.errors import InvalidRequestError
from farefold.reference.airports import refresh_airports
from farefold.support.faq import refresh_faq


def migrate_database(database_url: str) -> None:
    config = Config()
    config.set_main_option("script_location", "farefold:migrations")
    config.attributes["database_url"] = database_url
    try:
        command.upgrade(config, "head")
    except CommandError as error:
        raise InvalidRequestError(
            f"cannot migrate the database; was it used by a newer version? {error}"
        ) from error
    with Database(database_url) as database, database.write() as connection:
        refresh_airports(connection)
        refresh_faq(connection)
