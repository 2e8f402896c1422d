from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from farefold.orm import AgencyId, Base, CreatedAt, PrimaryId, UserId
from farefold.users.schemas import Role


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryId]
    agency_id: Mapped[AgencyId] = mapped_column(index=True)
    sub_agency_id: Mapped[str | None] = mapped_column(ForeignKey("sub_agencies.id"), index=True)
    email: Mapped[str] = mapped_column(unique=True)
    # Null until the invitation is accepted.
    password_hash: Mapped[str | None]
    role: Mapped[Role]
    display_name: Mapped[str]
    default_pcc: Mapped[str | None]
    has_all_pccs: Mapped[bool] = mapped_column(default=True)
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]


class UserPccRow(Base):
    """A PCC that a user without `has_all_pccs` can see."""

    __tablename__ = "user_pccs"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    pcc_id: Mapped[str] = mapped_column(
        ForeignKey("pccs.id", ondelete="CASCADE"), primary_key=True, index=True
    )
