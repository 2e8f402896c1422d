"""Runs the `farefold` command, in this process or as a server on loopback."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager, suppress

import httpx2
from typer.testing import CliRunner

from farefold.cli import cli
from tests import factories
from tests.accounts import PASSWORD
from tests.smtp_sink import find_free_port

STARTUP_TIMEOUT_SECONDS = 120
ADMIN_EMAIL = "priya@agency.example"


def create_environment(database_url, **settings):
    settings = {
        "database_url": database_url,
        "secret_key": factories.SECRET_KEY,
        "smtp_host": "127.0.0.1",
        "smtp_sender": "tickets@farefold.example",
        **settings,
    }
    return {f"FAREFOLD_{name.upper()}": str(value) for name, value in settings.items()}


def run_command(database_url, *arguments, stdin=None, **settings):
    environment = create_environment(database_url, **settings)
    return CliRunner().invoke(
        cli, list(map(str, arguments)), stdin, environment, catch_exceptions=False
    )


def run_create_agency(database_url, admin_email=ADMIN_EMAIL, stdin=f"{PASSWORD}\n"):
    return run_command(
        database_url,
        *("create-agency", "--name", "Sahyadri Journeys", "--admin-name", "Priya Nair"),
        *("--admin-email", admin_email, "--password-stdin"),
        stdin=stdin,
    )


@contextmanager
def run_server(database_url, log_path, *arguments, **settings):
    """Yield a client of a `farefold serve` process that writes its output to `log_path`."""
    port = find_free_port()
    command = [sys.executable, "-m", "farefold", "serve", "--port", str(port), *arguments]
    environment = {**os.environ, **create_environment(database_url, **settings)}
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(command, env=environment, stdout=log_file, stderr=log_file) as process,
    ):
        try:
            with httpx2.Client(
                base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False
            ) as client:
                _wait_until_healthy(client, process, log_path)
                yield client
        finally:
            process.terminate()


def _wait_until_healthy(client, process, log_path):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx2.TransportError):
            client.get("/health").raise_for_status()
            return
        time.sleep(0.1)
    raise RuntimeError(f"the server did not start:\n{log_path.read_text()}")
