"""Wraps the real application with the routes under /dev, which tests use."""

import asyncio
import sqlite3
from contextlib import closing
from pathlib import Path

from fastapi import FastAPI
from starlette.types import Receive, Scope, Send

from farefold import clock
from farefold.app import create_app
from farefold.config import ServerConfig

from .seed import TIME_ZONE, seed_database
from .smtp_sink import SmtpSink


class DevelopmentApplication:
    def __init__(self, config: ServerConfig, database_path: Path, sink: SmtpSink) -> None:
        self._database_path = database_path
        self._sink = sink
        self._requests: set[asyncio.Future[None]] = set()
        self._api = create_app(config)
        self._controls = FastAPI(openapi_url=None)
        self._controls.post("/dev/reset")(self.reset)
        self._controls.put("/dev/smtp")(self.configure_sink)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._api(scope, receive, send)
        elif scope["path"].startswith("/dev/"):
            await self._controls(scope, receive, send)
        else:
            request = asyncio.ensure_future(self._api(scope, receive, send))
            self._requests.add(request)
            request.add_done_callback(self._requests.discard)
            await request

    async def reset(self) -> None:
        """Wait for earlier requests and their mail, then restore the seed and empty the sink."""
        if self._requests:
            await asyncio.wait(self._requests)
        self._sink.reset()
        await asyncio.to_thread(self._restore_seed)

    async def configure_sink(self, is_rejecting: bool) -> None:
        self._sink.is_rejecting = is_rejecting

    def _restore_seed(self) -> None:
        seed_path = self._database_path.with_stem(f"seed-{clock.get_today(TIME_ZONE)}")
        if not seed_path.exists():
            seed_database(f"sqlite:///{seed_path}")
        with (
            closing(sqlite3.connect(seed_path)) as source,
            closing(sqlite3.connect(self._database_path)) as target,
        ):
            source.backup(target)
