"""Usage: python -m dev.server DATA_DIRECTORY [--port PORT]. Prints the API's URL when ready."""

import asyncio
import secrets
import socket
from contextlib import suppress
from pathlib import Path

import typer
import uvicorn

from farefold.config import ServerConfig

from .application import DevelopmentApplication
from .smtp_sink import SmtpSink

HOST = "127.0.0.1"


async def run_server(data_directory: Path, port: int) -> None:
    sink = SmtpSink(data_directory / "mail")
    database_path = data_directory / "farefold.sqlite3"
    # Every field that a FAREFOLD_* variable could point at a real service is set here.
    config = ServerConfig(
        database_url=f"sqlite:///{database_path}",
        secret_key=secrets.token_hex(32),
        smtp_host=HOST,
        smtp_port=await sink.listen(HOST),
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        smtp_sender="tickets@farefold.example",
        support_email="support@farefold.example",
    )
    application = DevelopmentApplication(config, database_path, sink)
    await application.reset()

    server = uvicorn.Server(
        uvicorn.Config(application, log_level="warning", access_log=False, lifespan="on")
    )
    with socket.create_server((HOST, port)) as listener:
        print(f"http://{HOST}:{listener.getsockname()[1]}", flush=True)
        await server.serve([listener])


def start_server(data_directory: Path, port: int = 0) -> None:
    for pattern in ("farefold.sqlite3*", "seed-*.sqlite3*"):
        for path in data_directory.glob(pattern):
            path.unlink()
    with suppress(KeyboardInterrupt):
        asyncio.run(run_server(data_directory.resolve(), port))


typer.run(start_server)
