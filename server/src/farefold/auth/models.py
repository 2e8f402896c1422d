from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from farefold.orm import Base, PrimaryId, UserId


class SignInRow(Base):
    """One sign-in. Deleting the row revokes every token that was issued for it."""

    __tablename__ = "sign_ins"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]
