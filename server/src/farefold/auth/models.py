from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from farefold.orm import Base, PrimaryId, UserId

CodePurpose = Literal["reset", "invitation"]


class SignInRow(Base):
    """One sign-in. Deleting the row revokes every token that was issued for it."""

    __tablename__ = "sign_ins"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class OneTimeCodeRow(Base):
    """A user's latest reset or invitation code. One purpose never replaces the other's code."""

    __tablename__ = "one_time_codes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    has_delivery_failed: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]


class ThrottleRow(Base):
    """The attempts counted under `key` in the window that ends at `expires_at`."""

    __tablename__ = "throttles"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
