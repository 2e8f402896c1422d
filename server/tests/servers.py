"""Runs the `farefold` command, in this process or as a server on loopback."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass

import httpx2
from typer.testing import CliRunner

from farefold.cli import cli
from tests import factories
from tests.accounts import PASSWORD
from tests.smtp_sink import find_free_port

TIMEOUT_SECONDS = 120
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


@dataclass(frozen=True)
class Server:
    process: subprocess.Popen
    client: httpx2.Client


def create_client(base_url):
    # The server closes an idle connection after 5 s, and a request at that moment would fail.
    limits = httpx2.Limits(keepalive_expiry=1)
    # Without TLS, `verify=False` only avoids loading the certificate store for each client.
    return httpx2.Client(
        base_url=base_url, timeout=TIMEOUT_SECONDS, limits=limits, trust_env=False, verify=False
    )


@contextmanager
def start_server(database_url, log_path, *arguments, **settings):
    """Yield a healthy `farefold serve` process that appends its output to `log_path`."""
    port = find_free_port()
    command = [sys.executable, "-m", "farefold", "serve", "--port", str(port), *arguments]
    environment = {**os.environ, **create_environment(database_url, **settings)}
    with (
        log_path.open("a") as log_file,
        subprocess.Popen(command, env=environment, stdout=log_file, stderr=log_file) as process,
    ):
        try:
            with create_client(f"http://127.0.0.1:{port}") as client:
                wait_until(lambda: process.poll() is not None or _is_healthy(client))
                if process.poll() is not None:
                    raise RuntimeError(f"the server did not start:\n{log_path.read_text()}")
                yield Server(process, client)
        finally:
            process.terminate()


@contextmanager
def run_server(database_url, log_path, *arguments, **settings):
    """Yield the client of `start_server`."""
    with start_server(database_url, log_path, *arguments, **settings) as server:
        yield server.client


def wait_until(is_satisfied):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        if time.monotonic() > deadline:
            raise TimeoutError(f"the condition was not met within {TIMEOUT_SECONDS} s")
        time.sleep(0.1)


def _is_healthy(client):
    with suppress(httpx2.TransportError):
        return client.get("/health").raise_for_status().is_success
    return False
