"""What the `farefold` commands share: settings, the database, and errors without tracebacks."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from farefold.config import DatabaseConfig
from farefold.database import Database
from farefold.errors import FarefoldError
from farefold.migrations.status import has_pending_migrations

ConfigType = TypeVar("ConfigType", bound=DatabaseConfig)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    """Exit with status 1 and a message on an expected error. Use it as a command's decorator."""
    try:
        yield
    except FarefoldError as error:
        exit_with_error(error.detail)
    except DBAPIError as error:
        exit_with_error(f"cannot use the database in FAREFOLD_DATABASE_URL: {error.orig}")
    except OSError as error:
        exit_with_error(str(error))


def load_config(config_type: type[ConfigType]) -> ConfigType:
    try:
        return config_type()
    except ValidationError as validation_error:
        lines = ["set these environment variables:"]
        for error in validation_error.errors():
            field_name = str(error["loc"][0])
            cause = error["msg"].removeprefix("Value error, ")
            if error["type"] == "missing":
                cause = f"not set; {config_type.model_fields[field_name].description}"
            lines.append(f"  FAREFOLD_{field_name.upper()}: {cause}")
        exit_with_error("\n".join(lines))


@contextmanager
def open_migrated_database() -> Iterator[Database]:
    with Database(load_config(DatabaseConfig).database_url) as database:
        if has_pending_migrations(database):
            exit_with_error("the database has pending migrations; run `farefold migrate`")
        yield database
