from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from farefold.fields import Paragraph, Schema

MAX_FEEDBACK_LENGTH = 2000

FaqTopic = Literal["usage", "security", "dgca"]
FeedbackCategory = Literal["bug", "idea", "other"]


class Faq(Schema):
    id: str
    question: str
    answer: str
    topic: FaqTopic
    sort: int


class FeedbackCreate(Schema):
    category: FeedbackCategory
    body: Annotated[Paragraph, Field(min_length=1, max_length=MAX_FEEDBACK_LENGTH)]


class Feedback(FeedbackCreate):
    id: str
    created_at: datetime
