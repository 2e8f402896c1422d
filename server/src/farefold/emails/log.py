"""The email log: its history, the hourly limit, and the change from `queued` to an outcome."""

import math
from datetime import timedelta

from sqlalchemy import ColumnElement, Connection, select, update

from farefold import clock
from farefold.agencies.locks import lock_agency
from farefold.auth.caller import Caller
from farefold.database import Database
from farefold.emails.models import EmailLogRow
from farefold.emails.schemas import EmailFailure, EmailLog
from farefold.errors import RateLimitError
from farefold.tickets.schemas import EmailOutcome
from farefold.tickets.service import record_email_outcome
from farefold.users.models import UserRow

MAX_EMAILS_PER_HOUR = 20
LIMIT_WINDOW = timedelta(hours=1)
LEASE_DURATION = timedelta(seconds=20)


def find_emails(
    connection: Connection, caller: Caller, *conditions: ColumnElement[bool]
) -> list[EmailLog]:
    """Return the agency's emails that meet `conditions`, newest first."""
    rows = connection.execute(
        select(EmailLogRow, UserRow.display_name.label("user_name"))
        .join(UserRow, UserRow.id == EmailLogRow.user_id)
        .where(EmailLogRow.agency_id == caller.agency_id, *conditions)
        .order_by(EmailLogRow.created_at.desc())
    ).mappings()
    return [
        EmailLog(
            **row, created_at_local=clock.format_local_time(row["created_at"], caller.time_zone)
        )
        for row in rows
    ]


def enforce_hourly_limit(connection: Connection, user_id: str) -> None:
    """Call it under the agency's lock, in the transaction that inserts the next email."""
    window_start = clock.get_utc_now() - LIMIT_WINDOW
    oldest_counted_at = connection.scalar(
        select(EmailLogRow.created_at)
        .where(
            EmailLogRow.user_id == user_id,
            EmailLogRow.created_at > window_start,
            EmailLogRow.status != "failed",
        )
        .order_by(EmailLogRow.created_at.desc())
        .offset(MAX_EMAILS_PER_HOUR - 1)
        .limit(1)
    )
    if oldest_counted_at:
        raise RateLimitError(
            f"the user has sent {MAX_EMAILS_PER_HOUR} emails in the last hour",
            code="email_limit_reached",
            retry_after_seconds=math.ceil((oldest_counted_at - window_start).total_seconds()),
        )


def renew_lease(database: Database, email_id: str) -> None:
    with database.write() as connection:
        connection.execute(
            update(EmailLogRow)
            .where(EmailLogRow.id == email_id, EmailLogRow.status == "queued")
            .values(lease_expires_at=clock.get_utc_now() + LEASE_DURATION)
        )


def finish_email(
    database: Database, agency_id: str, email_id: str, failure: EmailFailure | None
) -> None:
    with database.write() as connection:
        _store_outcome(connection, agency_id, EmailLogRow.id == email_id, failure)


def fail_interrupted_emails(database: Database) -> None:
    """Fail each `queued` email whose worker has stopped renewing its lease."""
    is_expired = EmailLogRow.lease_expires_at < clock.get_utc_now()
    with database.read() as connection:
        agency_ids = set(connection.scalars(select(EmailLogRow.agency_id).where(is_expired)))
    for agency_id in agency_ids:
        with database.write() as connection:
            _store_outcome(connection, agency_id, is_expired, "interrupted")


def _store_outcome(
    connection: Connection,
    agency_id: str,
    condition: ColumnElement[bool],
    failure: EmailFailure | None,
) -> None:
    lock_agency(connection, agency_id)
    outcome: EmailOutcome = "failed" if failure else "sent"
    emails = connection.execute(
        select(EmailLogRow).where(EmailLogRow.agency_id == agency_id, condition)
    ).all()
    for email in emails:
        connection.execute(
            update(EmailLogRow)
            .where(EmailLogRow.id == email.id)
            .values(status=outcome, error=failure, lease_expires_at=None)
        )
        # A slow email must not overwrite the badges of a later one that finished first.
        later_ticket_numbers = connection.scalars(
            select(EmailLogRow.ticket_numbers).where(
                EmailLogRow.agency_id == agency_id,
                EmailLogRow.pnr == email.pnr,
                EmailLogRow.created_at > email.created_at,
                EmailLogRow.status != "queued",
            )
        )
        ticket_numbers = sorted(set(email.ticket_numbers).difference(*later_ticket_numbers))
        record_email_outcome(connection, agency_id, email.ticket_id, ticket_numbers, outcome)
