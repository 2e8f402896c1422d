from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import insert, select

from farefold import mail
from farefold.agencies.models import AgencyRow
from farefold.auth.throttles import Throttle
from farefold.config import ServerConfig
from farefold.database import Database
from farefold.support.models import FeedbackRow
from farefold.support.schemas import Feedback, FeedbackCreate
from farefold.users.models import UserRow

FEEDBACK_PER_USER = Throttle("feedback_per_user", 20, timedelta(hours=1))


@dataclass(frozen=True)
class StoredFeedback:
    feedback: Feedback
    user_name: str
    user_email: str
    agency_name: str


def store_feedback(database: Database, user_id: str, request: FeedbackCreate) -> StoredFeedback:
    with database.write() as connection:
        FEEDBACK_PER_USER.count_attempt(connection, user_id)
        row = connection.execute(
            insert(FeedbackRow)
            .values(user_id=user_id, **request.model_dump())
            .returning(FeedbackRow)
        ).one()
        user_name, user_email, agency_name = connection.execute(
            select(UserRow.display_name, UserRow.email, AgencyRow.name)
            .join_from(UserRow, AgencyRow)
            .where(UserRow.id == user_id)
        ).one()
    return StoredFeedback(Feedback.model_validate(row), user_name, user_email, agency_name)


async def forward_feedback(config: ServerConfig, stored: StoredFeedback) -> None:
    message = mail.create_message(
        config,
        sender_name="Farefold",
        recipient=config.support_address,
        subject=f"Feedback ({stored.feedback.category}) from {stored.agency_name}",
        reply_to=stored.user_email,
    )
    message.set_content(
        f"From: {stored.user_name} <{stored.user_email}>\n"
        f"Agency: {stored.agency_name}\n"
        f"Feedback id: {stored.feedback.id}\n\n"
        f"{stored.feedback.body}"
    )
    # The failure is logged, and the feedback remains in the database.
    with suppress(mail.MailError):
        await mail.send_message(config, message)
