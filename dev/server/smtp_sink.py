"""A loopback SMTP server that writes each message to an `.eml` file."""

import asyncio
import shutil
import time
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class SmtpSink:
    def __init__(self, mail_directory: Path) -> None:
        self.mail_directory = mail_directory
        self.is_rejecting = False

    async def listen(self, host: str) -> int:
        """Serve on the running event loop, and return the port."""
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), host, 0
        )
        port: int = server.sockets[0].getsockname()[1]
        return port

    def reset(self) -> None:
        self.is_rejecting = False
        shutil.rmtree(self.mail_directory, ignore_errors=True)
        self.mail_directory.mkdir(parents=True)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        if self.is_rejecting:
            return "554 The sink is set to reject messages"
        # The rename keeps readers from seeing a partly written file.
        partial_path = self.mail_directory / f"{time.time_ns()}.partial"
        partial_path.write_bytes(envelope.original_content or b"")
        partial_path.rename(partial_path.with_suffix(".eml"))
        return "250 OK"
