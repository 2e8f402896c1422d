from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from farefold.imports.events import ImportFormat
from farefold.imports.schemas import ImportOutcome
from farefold.orm import AgencyId, Base, CreatedAt, PrimaryId


class ImportKeyRow(Base):
    __tablename__ = "import_keys"

    id: Mapped[PrimaryId]
    agency_id: Mapped[AgencyId] = mapped_column(index=True)
    label: Mapped[str]
    key_hash: Mapped[str] = mapped_column(unique=True)
    key_suffix: Mapped[str]
    created_at: Mapped[CreatedAt]
    last_used_at: Mapped[datetime | None]


class AppliedFileRow(Base):
    """The SHA-256 digest of a file that must not be applied again. It outlives the import log."""

    __tablename__ = "applied_files"
    __table_args__ = ({"sqlite_with_rowid": False},)

    agency_id: Mapped[AgencyId] = mapped_column(primary_key=True)
    digest: Mapped[str] = mapped_column(primary_key=True)


class ImportLogRow(Base):
    __tablename__ = "import_logs"
    __table_args__ = (Index(None, "agency_id", "created_at"),)

    id: Mapped[PrimaryId]
    agency_id: Mapped[AgencyId]
    file_name: Mapped[str]
    outcome: Mapped[ImportOutcome]
    format: Mapped[ImportFormat | None]
    booking_count: Mapped[int]
    issued_count: Mapped[int]
    voided_count: Mapped[int]
    refunded_count: Mapped[int]
    reinstated_count: Mapped[int]
    pnr: Mapped[str | None]
    detail: Mapped[str | None]
    created_at: Mapped[CreatedAt]
