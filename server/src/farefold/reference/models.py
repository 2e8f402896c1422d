from sqlalchemy.orm import Mapped, mapped_column

from farefold.orm import Base


class AirportRow(Base):
    __tablename__ = "airports"

    iata: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    city: Mapped[str]
    country: Mapped[str]
    time_zone: Mapped[str]
