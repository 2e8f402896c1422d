from sqlalchemy.orm import Mapped, mapped_column

from farefold.live.schemas import Topic
from farefold.orm import AgencyId, Base


class ChangeEventRow(Base):
    """A counter that each change of `topic` in an agency increments."""

    __tablename__ = "change_events"

    agency_id: Mapped[AgencyId] = mapped_column(primary_key=True)
    topic: Mapped[Topic] = mapped_column(primary_key=True)
    version: Mapped[int]
