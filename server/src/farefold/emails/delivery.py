"""The background task that sends a queued email. Its content exists only as long as this task."""

import asyncio
import logging

from sqlalchemy.exc import SQLAlchemyError

from farefold.capacity import PayloadBudget
from farefold.config import ServerConfig
from farefold.database import Database
from farefold.emails.attachments import calculate_total_bytes
from farefold.emails.composition import TicketEmail, compose_message
from farefold.emails.log import finish_email, renew_lease
from farefold.errors import UnavailableError
from farefold.mail import MailError, MailFailure, send_message

logger = logging.getLogger(__name__)

LEASE_RENEWAL_SECONDS = 5
QUEUE_TIMEOUT_SECONDS = 120
OUTCOME_ATTEMPT_COUNT = 12
OUTCOME_RETRY_SECONDS = 5


async def deliver_email(
    config: ServerConfig, database: Database, budget: PayloadBudget, email: TicketEmail
) -> None:
    renewal = asyncio.create_task(_renew_lease_periodically(database, email.id))
    pdf_bytes = calculate_total_bytes(email.pdfs.values())
    failure: MailFailure | None = None
    try:
        async with budget.reserve(pdf_bytes, QUEUE_TIMEOUT_SECONDS):
            message, attachments = await asyncio.to_thread(compose_message, config, email)
            await send_message(config, message, attachments)
    except MailError as error:
        failure = error.reason
    except UnavailableError:
        failure = "timeout"
    finally:
        renewal.cancel()
    await _store_outcome(database, email, failure)


async def _store_outcome(
    database: Database, email: TicketEmail, failure: MailFailure | None
) -> None:
    """Retry, because a delivered email that is reported as `interrupted` gets sent twice."""
    for _ in range(OUTCOME_ATTEMPT_COUNT):
        try:
            await asyncio.to_thread(finish_email, database, email.agency_id, email.id, failure)
            return
        except SQLAlchemyError as error:
            logger.warning("outcome of email %s not stored: %s", email.id, type(error).__name__)
            await asyncio.sleep(OUTCOME_RETRY_SECONDS)


async def _renew_lease_periodically(database: Database, email_id: str) -> None:
    while True:
        await asyncio.sleep(LEASE_RENEWAL_SECONDS)
        try:
            await asyncio.to_thread(renew_lease, database, email_id)
        except SQLAlchemyError as error:
            logger.warning("lease of email %s not renewed: %s", email_id, type(error).__name__)
