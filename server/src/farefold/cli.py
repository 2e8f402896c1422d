"""The `farefold` command."""

import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError

from farefold.agencies.schemas import AgencyCreate
from farefold.agencies.service import create_agency
from farefold.backup import back_up_database
from farefold.command_support import (
    exit_with_error,
    load_config,
    open_migrated_database,
    report_errors,
)
from farefold.config import DatabaseConfig, ServerConfig
from farefold.fields import describe_validation_errors
from farefold.imports.commands import run_import_file, run_parse_file
from farefold.logs import LOG_CONFIG

GRACEFUL_SHUTDOWN_SECONDS = 20
MAX_WEBSOCKET_MESSAGE_BYTES = 4096

cli = typer.Typer(
    help="Run and administer a Farefold server. Settings are FAREFOLD_* environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.command("import-file")(run_import_file)
cli.command("parse-file")(run_parse_file)


@cli.command("migrate")
@report_errors()
def run_migrate() -> None:
    """Apply the migrations, and refresh the airport and FAQ data."""
    # Imported here, so that `serve` does not keep Alembic in memory.
    from farefold.migrations.runner import migrate_database

    migrate_database(load_config(DatabaseConfig).database_url)
    typer.echo("The database is up to date.")


@cli.command("create-agency")
@report_errors()
def run_create_agency(
    name: Annotated[str, typer.Option(help="The agency's name.")],
    admin_name: Annotated[str, typer.Option(help="The first administrator's name.")],
    admin_email: Annotated[str, typer.Option(help="The address that they sign in with.")],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read their password from standard input.")
    ] = False,
) -> None:
    """Create an agency with its first administrator, and print the agency's id."""
    with open_migrated_database() as database:
        if password_stdin:
            password = sys.stdin.readline().rstrip("\r\n")
        else:
            password = typer.prompt("Password", hide_input=True, confirmation_prompt=True, err=True)
        try:
            request = AgencyCreate(
                name=name, admin_name=admin_name, admin_email=admin_email, password=password
            )
        except ValidationError as error:
            exit_with_error(describe_validation_errors(error.errors()))
        typer.echo(create_agency(database, request))


@cli.command("serve")
@report_errors()
def run_serve(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Serve the API over plain HTTP, for a TLS proxy to forward to."""
    config = load_config(ServerConfig)
    with open_migrated_database():
        typer.echo(f"Starting Farefold on http://{host}:{port}", err=True)
    uvicorn.run(
        "farefold.app:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=config.trusted_proxies,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
    )


@cli.command("backup")
@report_errors()
def run_backup(file: Annotated[Path, typer.Argument(help="The file to create.")]) -> None:
    """Copy the SQLite database, also while the server runs."""
    back_up_database(load_config(DatabaseConfig).database_url, file)
    typer.echo(f"Wrote {file}.")
