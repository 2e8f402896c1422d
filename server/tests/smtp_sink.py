import asyncio
import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


class SmtpSink:
    """A loopback SMTP server that keeps the messages it accepts in `messages`.

    Set `recipient_reply` or `data_reply` to make it refuse, and `delay_seconds` to make it slow.
    """

    def __init__(self, **server_options):
        self.messages = []
        self.recipients = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.delay_seconds = 0
        self.port = find_free_port()
        self._controller = Controller(self, hostname="127.0.0.1", port=self.port, **server_options)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802  (aiosmtpd's hook name)
        await asyncio.sleep(self.delay_seconds)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  (aiosmtpd's hook name)
        await asyncio.sleep(self.delay_seconds)
        if self.data_reply.startswith("250"):
            self.recipients.extend(envelope.rcpt_tos)
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *exception_info):
        self._controller.stop()
