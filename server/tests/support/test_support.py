from collections import Counter

import pytest
from sqlalchemy import select

from farefold.support.models import FeedbackRow
from tests.accounts import get_error
from tests.smtp_sink import find_free_port


def submit_feedback(client, user, body="Please add rail tickets."):
    return client.post("/feedback", json={"category": "idea", "body": body}, headers=user.headers)


def test_faq_has_sixteen_entries_on_three_topics(client, agent):
    entries = client.get("/faq", headers=agent.headers).json()

    assert Counter(entry["topic"] for entry in entries) == {"usage": 8, "security": 4, "dgca": 4}


def test_feedback_is_forwarded_with_the_user_as_reply_address(client, agent, smtp_sink):
    submit_feedback(client, agent)

    [message] = smtp_sink.messages
    assert (message["To"], message["Reply-To"]) == ("support@farefold.example", agent.email)


def test_forwarded_feedback_holds_the_text(client, agent, smtp_sink):
    submit_feedback(client, agent, "बहुत अच्छा")

    assert "बहुत अच्छा" in smtp_sink.messages[0].get_content()


def test_feedback_is_stored_while_the_smtp_server_is_down(client, config, database, agent):
    config.smtp_port = find_free_port()

    submit_feedback(client, agent)

    with database.read() as connection:
        assert connection.scalar(select(FeedbackRow.body)) == "Please add rail tickets."


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(" \n", 422), ("x" * 2000, 201), ("x" * 2001, 422)],
    ids=["blank", "limit", "over"],
)
def test_feedback_has_1_to_2000_characters(client, agent, body, expected_status):
    assert submit_feedback(client, agent, body).status_code == expected_status


def test_feedback_is_throttled(client, agent):
    for _ in range(20):
        submit_feedback(client, agent)

    assert get_error(submit_feedback(client, agent)) == (429, "too_many_attempts")
