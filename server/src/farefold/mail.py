"""Builds message headers and delivers a message to the configured SMTP server."""

import asyncio
import logging
from collections.abc import Sequence
from contextlib import suppress
from email import policy
from email.header import Header
from email.message import EmailMessage
from email.utils import format_datetime, formataddr, make_msgid
from typing import Literal

from aiosmtplib import (
    SMTP,
    SMTPDataError,
    SMTPException,
    SMTPRecipientRefused,
    SMTPRecipientsRefused,
)
from email_validator import validate_email

from farefold import clock
from farefold.config import ServerConfig
from farefold.mime import Attachment, serialize_message

logger = logging.getLogger(__name__)

MailFailure = Literal["recipient_refused", "message_refused", "server_unavailable", "timeout"]

QUIT_TIMEOUT_SECONDS = 2
FIRST_PERMANENT_REPLY_CODE = 500
# Refolding a header can drop the quotes around a display name, so headers are written as built.
MESSAGE_POLICY = policy.SMTPUTF8.clone(refold_source="none", cte_type="7bit")


class MailError(Exception):
    def __init__(self, reason: MailFailure) -> None:
        super().__init__(reason)
        self.reason = reason


def create_message(
    config: ServerConfig,
    *,
    sender_name: str,
    recipient: str,
    subject: str,
    reply_to: str | None = None,
) -> EmailMessage:
    """Return a message without a body. `sender_name` and `subject` can be any text."""
    sender = _encode_address(config.smtp_sender)
    message = EmailMessage(MESSAGE_POLICY)
    # Assigning a header would parse its value, and decode any `=?utf-8?…?=` in a user's text.
    message.set_raw("From", formataddr((_encode_header_text(sender_name), sender)))
    message.set_raw("To", _encode_address(recipient))
    if reply_to:
        message.set_raw("Reply-To", _encode_address(reply_to))
    message.set_raw("Subject", _encode_header_text(subject))
    message["Date"] = format_datetime(clock.get_utc_now())
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    return message


async def send_message(
    config: ServerConfig, message: EmailMessage, attachments: Sequence[Attachment] = ()
) -> None:
    """Deliver a message from `create_message` within the SMTP timeout, or raise MailError."""
    content = await asyncio.to_thread(serialize_message, message, attachments)
    client = SMTP(
        hostname=config.smtp_host,
        port=config.smtp_port,
        username=config.smtp_username,
        password=config.smtp_password.get_secret_value() if config.smtp_password else None,
        use_tls=config.smtp_security == "tls",
        start_tls=config.smtp_security == "starttls",
        timeout=config.smtp_timeout_seconds,
    )
    try:
        # aiosmtplib's own timeout applies to each command, not to the whole exchange.
        async with asyncio.timeout(config.smtp_timeout_seconds):
            await client.connect()
            await client.sendmail(
                _encode_address(config.smtp_sender),
                [dict(message.raw_items())["To"]],
                content,
                mail_options=[] if content.isascii() else ["SMTPUTF8"],
            )
    except (SMTPException, OSError) as error:
        cause = error.recipients[0] if isinstance(error, SMTPRecipientsRefused) else error
        reason = _classify_failure(cause)
        # A reply's text can quote the recipient's address, so only its code is logged.
        reply_code = getattr(cause, "code", None)
        logger.warning("SMTP %s: %s, reply code %s", reason, type(cause).__name__, reply_code)
        raise MailError(reason) from error
    else:
        # The server has accepted the message, so a failed QUIT is not a failed delivery.
        with suppress(SMTPException, OSError):
            await client.quit(timeout=QUIT_TIMEOUT_SECONDS)
    finally:
        client.close()


def _classify_failure(error: Exception) -> MailFailure:
    match error:
        case TimeoutError():
            return "timeout"
        case SMTPRecipientRefused(code=code) if code >= FIRST_PERMANENT_REPLY_CODE:
            return "recipient_refused"
        case SMTPDataError(code=code) if code >= FIRST_PERMANENT_REPLY_CODE:
            return "message_refused"
        case _:
            return "server_unavailable"


def _encode_address(address: str) -> str:
    validated = validate_email(address, check_deliverability=False)
    return validated.ascii_email or validated.normalized


def _encode_header_text(text: str) -> str:
    line = " ".join(text.split())
    if line.isascii() and line.isprintable() and "=?" not in line:
        return line
    return Header(line, "utf-8").encode()
