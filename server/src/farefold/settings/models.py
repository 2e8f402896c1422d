from datetime import datetime
from decimal import Decimal

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from farefold.orm import AgencyId, Base, UserId
from farefold.settings.schemas import BrandColor, ClassDisplay, MarkupType


class AgencySettingsRow(Base):
    """An agency has no row until its first save."""

    __tablename__ = "agency_settings"

    agency_id: Mapped[AgencyId] = mapped_column(primary_key=True)
    toggles: Mapped[dict[str, bool]] = mapped_column(JSON)
    texts: Mapped[dict[str, str]] = mapped_column(JSON)
    class_display: Mapped[ClassDisplay]
    markup_type: Mapped[MarkupType]
    markup_value: Mapped[Decimal]
    tour_code: Mapped[str]
    brand_color: Mapped[BrandColor]
    logo_url: Mapped[str | None]
    header_banner_url: Mapped[str | None]
    footer_banner_url: Mapped[str | None]
    updated_at: Mapped[datetime]
    updated_by: Mapped[UserId]
