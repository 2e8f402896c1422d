"""The background task that sends a queued email. Its content exists only in this task's memory."""

import asyncio
import logging

from sqlalchemy.exc import SQLAlchemyError

from farefold.config import ServerConfig
from farefold.database import Database
from farefold.emails.composition import TicketEmail, compose_message
from farefold.emails.log import finish_email, renew_lease
from farefold.mail import MailError, MailFailure, send_message

logger = logging.getLogger(__name__)

LEASE_RENEWAL_SECONDS = 5


async def deliver_email(config: ServerConfig, database: Database, email: TicketEmail) -> None:
    renewal = asyncio.create_task(_renew_lease_periodically(database, email.id))
    failure: MailFailure | None = None
    try:
        await send_message(config, await asyncio.to_thread(compose_message, config, email))
    except MailError as error:
        failure = error.reason
    finally:
        renewal.cancel()
    await asyncio.to_thread(finish_email, database, email.agency_id, email.id, failure)


async def _renew_lease_periodically(database: Database, email_id: str) -> None:
    while True:
        await asyncio.sleep(LEASE_RENEWAL_SECONDS)
        try:
            await asyncio.to_thread(renew_lease, database, email_id)
        except SQLAlchemyError as error:
            logger.warning("lease of email %s not renewed: %s", email_id, type(error).__name__)
