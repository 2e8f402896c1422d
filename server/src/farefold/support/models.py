from sqlalchemy.orm import Mapped, mapped_column

from farefold.orm import Base, CreatedAt, PrimaryId, UserId
from farefold.support.schemas import FaqTopic, FeedbackCategory


class FaqRow(Base):
    __tablename__ = "faq_entries"

    id: Mapped[str] = mapped_column(primary_key=True)
    question: Mapped[str]
    answer: Mapped[str]
    topic: Mapped[FaqTopic]
    sort: Mapped[int]


class FeedbackRow(Base):
    __tablename__ = "feedback"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]
    category: Mapped[FeedbackCategory]
    body: Mapped[str]
    created_at: Mapped[CreatedAt]
