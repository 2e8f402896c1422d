from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from farefold.agencies.schemas import MirTimeZone
from farefold.orm import AgencyId, Base, CreatedAt, PrimaryId

DEFAULT_TIME_ZONE = "Asia/Kolkata"


class AgencyRow(Base):
    __tablename__ = "agencies"

    id: Mapped[PrimaryId]
    name: Mapped[str]
    iata_code: Mapped[str | None]
    gst_number: Mapped[str | None]
    currency: Mapped[str] = mapped_column(default="INR")
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    mir_time_zone: Mapped[MirTimeZone] = mapped_column(default="utc")
    created_at: Mapped[CreatedAt]


class PccRow(Base):
    __tablename__ = "pccs"
    __table_args__ = (UniqueConstraint("agency_id", "code"),)

    id: Mapped[PrimaryId]
    agency_id: Mapped[AgencyId]
    code: Mapped[str]
    label: Mapped[str]
    created_at: Mapped[CreatedAt]


class SubAgencyRow(Base):
    __tablename__ = "sub_agencies"

    id: Mapped[PrimaryId]
    agency_id: Mapped[AgencyId] = mapped_column(index=True)
    name: Mapped[str]
    address1: Mapped[str]
    address2: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    logo_url: Mapped[str | None]
