from sqlalchemy import JSON, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farefold.emails.schemas import DocumentFormat, EmailFailure, EmailStatus
from farefold.orm import AgencyId, Base, CreatedAt, PrimaryId, UserId


class EmailLogRow(Base):
    __tablename__ = "email_logs"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "created_at"),
        Index(None, "agency_id", "pnr"),
    )

    id: Mapped[PrimaryId]
    agency_id: Mapped[AgencyId]
    user_id: Mapped[UserId]
    idempotency_key: Mapped[str | None]
    # Not a foreign key: a Ticket is deleted when all its passengers move to another PNR.
    ticket_id: Mapped[str]
    pnr: Mapped[str]
    ticket_numbers: Mapped[list[str]] = mapped_column(JSON)
    recipient: Mapped[str]
    format: Mapped[DocumentFormat]
    status: Mapped[EmailStatus] = mapped_column(index=True)
    error: Mapped[EmailFailure | None]
    created_at: Mapped[CreatedAt]
