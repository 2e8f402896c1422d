from datetime import timedelta

import pytest
from sqlalchemy import exc

from farefold import clock
from farefold.emails import delivery
from farefold.emails.log import fail_interrupted_emails, finish_email, renew_lease
from farefold.emails.models import EmailLogRow
from tests.emails.helpers import get_outcome, post_email
from tests.factories import create_user, insert_row
from tests.ticket_factories import TICKET_NUMBER


@pytest.fixture
def insert_email(database, agent, ticket_id):
    def insert(status, **values):
        return insert_row(
            database,
            EmailLogRow,
            agency_id=agent.agency_id,
            user_id=agent.id,
            ticket_id=ticket_id,
            pnr="AB12CD",
            ticket_numbers=[TICKET_NUMBER],
            recipient="asha@rao.example",
            format="separate",
            status=status,
            **values,
        )

    return insert


@pytest.fixture
def queued_email_id(insert_email):
    return insert_email("queued", lease_expires_at=clock.get_utc_now() + timedelta(minutes=1))


@pytest.fixture
def _reach_hourly_limit(insert_email, monkeypatch):
    now = clock.get_utc_now()
    monkeypatch.setattr(clock, "get_utc_now", lambda: now)
    for age_minutes in range(31, 51):
        insert_email("sent", created_at=now - timedelta(minutes=age_minutes))


def get_badge(client, user, ticket_id):
    ticket = client.get(f"/tickets/{ticket_id}", headers=user.headers).json()
    return ticket["passengers"][0]["email_status"]


def test_email_moves_from_queued_to_sent(client, agent, ticket_id):
    log = post_email(client, agent, ticket_id).json()

    assert (log["status"], get_outcome(client, agent, log["id"])) == ("queued", ("sent", None))


def test_refused_email_fails_with_its_reason(client, agent, ticket_id, smtp_sink):
    smtp_sink.recipient_reply = "550 No such user"

    email_id = post_email(client, agent, ticket_id).json()["id"]

    assert get_outcome(client, agent, email_id) == ("failed", "recipient_refused")


@pytest.mark.parametrize(("reply", "expected_badge"), [("250 OK", "sent"), ("554 No", "failed")])
def test_outcome_sets_the_badge(client, agent, ticket_id, smtp_sink, reply, expected_badge):
    smtp_sink.data_reply = reply

    post_email(client, agent, ticket_id)

    assert get_badge(client, agent, ticket_id) == expected_badge


def test_late_failure_keeps_a_later_emails_badge(
    client, database, agent, ticket_id, queued_email_id
):
    post_email(client, agent, ticket_id)

    finish_email(database, agent.agency_id, queued_email_id, "timeout")

    assert get_badge(client, agent, ticket_id) == "sent"


def test_history_lists_every_users_emails_newest_first(client, admin, agent, ticket_id):
    post_email(client, agent, ticket_id)
    post_email(client, admin, ticket_id, recipient="dev@rao.example", format="dgca")

    history = client.get("/email", params={"ticket_id": ticket_id}, headers=agent.headers).json()

    assert [(log["user_name"], log["recipient"], log["format"]) for log in history] == [
        ("Priya Nair", "dev@rao.example", "dgca"),
        ("Arjun Mehta", "asha@rao.example", "separate"),
    ]


def test_log_is_hidden_from_users_who_cannot_see_the_ticket(
    client, database, agency_id, other_admin, ticket_id, queued_email_id
):
    users = [other_admin, create_user(database, agency_id, has_all_pccs=False)]
    paths = [f"/email/{queued_email_id}", f"/email?ticket_id={ticket_id}"]

    responses = [client.get(path, headers=user.headers) for user in users for path in paths]

    assert [response.status_code for response in responses] == [404] * 4


def test_email_with_an_expired_lease_fails(client, database, agent, queued_email_id, advance_clock):
    advance_clock(seconds=61)

    fail_interrupted_emails(database)

    assert get_outcome(client, agent, queued_email_id) == ("failed", "interrupted")


def test_email_with_a_renewed_lease_stays_queued(
    client, database, agent, queued_email_id, advance_clock
):
    advance_clock(seconds=50)
    renew_lease(database, queued_email_id)
    advance_clock(seconds=11)

    fail_interrupted_emails(database)

    assert get_outcome(client, agent, queued_email_id) == ("queued", None)


def test_sent_email_is_never_interrupted(client, database, agent, ticket_id, advance_clock):
    email_id = post_email(client, agent, ticket_id).json()["id"]
    renew_lease(database, email_id)
    advance_clock(minutes=5)

    fail_interrupted_emails(database)

    assert get_outcome(client, agent, email_id) == ("sent", None)


def test_slow_delivery_renews_its_lease(client, agent, ticket_id, smtp_sink, monkeypatch):
    renewed_ids = set()
    monkeypatch.setattr(delivery, "LEASE_RENEWAL_SECONDS", 0.01)
    monkeypatch.setattr(delivery, "renew_lease", lambda _, email_id: renewed_ids.add(email_id))
    smtp_sink.delay_seconds = 0.1

    email_id = post_email(client, agent, ticket_id).json()["id"]

    assert renewed_ids == {email_id}


def test_outcome_is_stored_after_a_database_timeout(client, agent, ticket_id, monkeypatch):
    errors = [exc.TimeoutError()]

    def fail_once(*arguments):
        if errors:
            raise errors.pop()
        finish_email(*arguments)

    monkeypatch.setattr(delivery, "OUTCOME_RETRY_SECONDS", 0)
    monkeypatch.setattr(delivery, "finish_email", fail_once)

    email_id = post_email(client, agent, ticket_id).json()["id"]

    assert get_outcome(client, agent, email_id) == ("sent", None)


@pytest.mark.usefixtures("_reach_hourly_limit")
def test_21st_email_is_refused_until_the_oldest_is_an_hour_old(client, agent, ticket_id):
    response = post_email(client, agent, ticket_id)

    assert (response.status_code, response.json()["code"]) == (429, "email_limit_reached")
    assert response.headers["Retry-After"] == "600"


@pytest.mark.usefixtures("_reach_hourly_limit")
def test_one_email_is_admitted_after_retry_after(client, agent, ticket_id, advance_clock):
    advance_clock(seconds=600)

    assert [post_email(client, agent, ticket_id).status_code for _ in range(2)] == [202, 429]


@pytest.mark.usefixtures("_reach_hourly_limit")
def test_limit_is_per_user(client, admin, ticket_id):
    assert post_email(client, admin, ticket_id).status_code == 202


def test_failed_emails_do_not_count(client, agent, ticket_id, insert_email):
    for _ in range(20):
        insert_email("failed", error="timeout")

    assert post_email(client, agent, ticket_id).status_code == 202
