import pytest

from tests.emails.helpers import post_email
from tests.faults.helpers import wait_for_outcome
from tests.smtp_sink import find_free_port


def send_email(client, user, ticket_id):
    return wait_for_outcome(client, user, post_email(client, user, ticket_id).json()["id"])


def test_stopped_smtp_server_gives_server_unavailable(launch_server, agent, ticket_id):
    with launch_server(smtp_port=find_free_port()) as server:
        assert send_email(server.client, agent, ticket_id) == ("failed", "server_unavailable")


def test_slow_smtp_server_gives_timeout(launch_server, agent, ticket_id, smtp_sink, monkeypatch):
    monkeypatch.setattr(smtp_sink, "delay_seconds", 600)

    with launch_server(smtp_timeout_seconds=1) as server:
        assert send_email(server.client, agent, ticket_id) == ("failed", "timeout")


@pytest.mark.parametrize(
    ("attribute", "reply", "expected_error"),
    [
        ("recipient_reply", "550 No such user", "recipient_refused"),
        ("recipient_reply", "451 Try again later", "server_unavailable"),
        ("data_reply", "554 Message rejected", "message_refused"),
    ],
)
def test_refusal_gives_its_reason(
    client, agent, ticket_id, smtp_sink, monkeypatch, attribute, reply, expected_error
):
    monkeypatch.setattr(smtp_sink, attribute, reply)

    assert send_email(client, agent, ticket_id) == ("failed", expected_error)
