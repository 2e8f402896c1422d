from decimal import Decimal

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from farefold.orm import AgencyId, Base, PrimaryId


class PassengerOverrideRow(Base):
    __tablename__ = "passenger_overrides"
    __table_args__ = (UniqueConstraint("agency_id", "ticket_number"),)

    id: Mapped[PrimaryId]
    agency_id: Mapped[AgencyId]
    ticket_number: Mapped[str]
    pnr: Mapped[str]
    passenger_index: Mapped[int]
    hide_fare: Mapped[bool]
    markup_value: Mapped[Decimal | None]
    note: Mapped[str]
