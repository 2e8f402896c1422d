from datetime import date, datetime
from typing import Literal

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farefold.orm import AgencyId, Base, PrimaryId
from farefold.tickets.schemas import InactiveStatus

KeyKind = Literal["pnr", "ticket_number", "replaced_ticket_number"]


class TicketRow(Base):
    """One Ticket as JSON: all of it in `document`, and its row of the day's list in `summary`."""

    __tablename__ = "tickets"
    __table_args__ = (UniqueConstraint("agency_id", "pcc", "issue_date", "pnr"),)

    id: Mapped[PrimaryId]
    agency_id: Mapped[AgencyId]
    pcc: Mapped[str]
    issue_date: Mapped[date]
    pnr: Mapped[str]
    issued_at: Mapped[datetime | None]
    summary: Mapped[str]
    document: Mapped[str]


# The two index tables below are derived from `document` and are rewritten with it. They have no
# foreign key, which would need one more index for each import to maintain.


class TicketKeyRow(Base):
    """A PNR or a ticket number by which a Ticket is found."""

    __tablename__ = "ticket_keys"
    __table_args__ = ({"sqlite_with_rowid": False},)

    agency_id: Mapped[str] = mapped_column(primary_key=True)
    value: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[KeyKind] = mapped_column(primary_key=True)
    ticket_id: Mapped[str] = mapped_column(primary_key=True)


class TicketNameRow(Base):
    """A passenger's name, listed under the first letters of each of its words, by issue time."""

    __tablename__ = "ticket_names"
    __table_args__ = ({"sqlite_with_rowid": False},)

    agency_id: Mapped[str] = mapped_column(primary_key=True)
    prefix: Mapped[str] = mapped_column(primary_key=True)
    issue_order: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    ticket_id: Mapped[str] = mapped_column(primary_key=True)
    words: Mapped[str] = mapped_column(primary_key=True)
    pcc: Mapped[str]


class TicketStatusRow(Base):
    """The status that a source last reported. It can precede the ticket's issue record."""

    __tablename__ = "ticket_statuses"

    agency_id: Mapped[AgencyId] = mapped_column(primary_key=True)
    ticket_number: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[InactiveStatus]
