from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from farefold.orm import AgencyId, Base, PrimaryId


class UploadRow(Base):
    __tablename__ = "uploads"

    id: Mapped[PrimaryId]
    agency_id: Mapped[AgencyId] = mapped_column(index=True)
    # Null from the time that a save references the upload until a purge finds it unreferenced.
    unreferenced_since: Mapped[datetime | None]
    media_type: Mapped[str]
    content: Mapped[bytes]
