from datetime import datetime

from sqlalchemy import JSON, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farefold.emails.schemas import DocumentFormat, EmailFailure, EmailStatus
from farefold.orm import AgencyId, Base, CreatedAt, PrimaryId, UserId


class EmailLogRow(Base):
    __tablename__ = "email_logs"
    __table_args__ = (
        UniqueConstraint("user_id", "request_hash"),
        Index(None, "user_id", "created_at"),
        Index(None, "agency_id", "pnr"),
    )

    id: Mapped[PrimaryId]
    agency_id: Mapped[AgencyId]
    user_id: Mapped[UserId]
    # Of the idempotency key and the request's fields; null for a request without a key.
    request_hash: Mapped[str | None]
    # Not a foreign key: a Ticket is deleted when all its passengers move to another PNR.
    ticket_id: Mapped[str]
    pnr: Mapped[str]
    ticket_numbers: Mapped[list[str]] = mapped_column(JSON)
    recipient: Mapped[str]
    format: Mapped[DocumentFormat]
    status: Mapped[EmailStatus]
    error: Mapped[EmailFailure | None]
    # Renewed by the worker that is sending the email; null once it is `sent` or `failed`.
    lease_expires_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
