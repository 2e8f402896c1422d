from dataclasses import replace

import pytest

from farefold.users import service
from tests import factories
from tests.accounts import (
    EMAIL,
    create_wrong_code,
    get_error,
    get_token_headers,
    invite_user,
    read_latest_code,
    request_reset,
    set_password,
    update_user,
)


@pytest.fixture
def invited_id(client, admin):
    return invite_user(client, admin).json()["id"]


@pytest.fixture
def code(invited_id, smtp_sink):
    return read_latest_code(smtp_sink)


def resend_invitation(client, admin, user_id):
    return client.post(f"/users/{user_id}/invitation", headers=admin.headers)


def get_invitation_status(client, admin):
    members = client.get("/users", headers=admin.headers).json()
    return next(member["invitation_status"] for member in members if member["email"] == EMAIL)


def test_invited_user_joins_with_the_assignment(client, admin, smtp_sink):
    invite_user(client, admin, default_pcc="del1a2b")

    headers = get_token_headers(set_password(client, read_latest_code(smtp_sink)))

    me = client.get("/me", headers=headers).json()
    assert (me["agency"]["id"], me["user"]["default_pcc"]) == (admin.agency_id, "DEL1A2B")


def test_email_is_addressed_and_names_the_agency(smtp_sink, invited_id):
    [message] = smtp_sink.messages

    assert (message["To"], message["Subject"]) == (EMAIL, "Join Sahyadri Journeys on Farefold")


def test_names_are_text_in_the_html_part(client, database, agency_id, smtp_sink):
    inviter = factories.create_user(database, agency_id, role="admin", display_name="<b>Priya")

    invite_user(client, inviter)

    assert "&lt;b&gt;Priya" in smtp_sink.messages[0].get_body(["html"]).get_content()


def test_new_invitation_is_pending(client, admin, invited_id):
    assert get_invitation_status(client, admin) == "pending"


def test_invitation_whose_email_is_refused_is_undelivered(client, admin, smtp_sink):
    smtp_sink.recipient_reply = "550 No such user"

    invite_user(client, admin)

    assert get_invitation_status(client, admin) == "undelivered"


def test_undelivered_invitation_is_pending_after_a_resend(client, admin, smtp_sink):
    smtp_sink.recipient_reply = "451 Try again later"
    user_id = invite_user(client, admin).json()["id"]
    smtp_sink.recipient_reply = "250 OK"

    resend_invitation(client, admin, user_id)

    assert get_invitation_status(client, admin) == "pending"


def test_used_invitation_is_accepted(client, admin, code):
    set_password(client, code)

    assert get_invitation_status(client, admin) == "accepted"


def test_invitation_without_remaining_attempts_is_expired(client, admin, code):
    for _ in range(5):
        set_password(client, create_wrong_code(code))

    assert get_invitation_status(client, admin) == "expired"


@pytest.mark.parametrize(("hours", "expected_status"), [(167, 200), (168, 422)])
def test_code_lasts_seven_days(client, code, advance_clock, hours, expected_status):
    advance_clock(hours=hours)

    assert set_password(client, code).status_code == expected_status


def test_reset_request_keeps_the_invitation_code(client, code):
    request_reset(client)

    assert set_password(client, code).status_code == 200


def test_reset_code_accepts_an_open_invitation(client, smtp_sink, invited_id):
    request_reset(client)

    assert len(smtp_sink.messages) == 2
    assert set_password(client, read_latest_code(smtp_sink)).status_code == 200


def test_reset_request_does_not_revive_an_expired_invitation(
    client, smtp_sink, invited_id, advance_clock
):
    advance_clock(days=7)

    request_reset(client)

    assert len(smtp_sink.messages) == 1


def test_resent_code_works(client, admin, invited_id, smtp_sink):
    resend_invitation(client, admin, invited_id)

    assert set_password(client, read_latest_code(smtp_sink)).status_code == 200


def test_resending_invalidates_the_previous_code(client, admin, invited_id, code):
    resend_invitation(client, admin, invited_id)

    assert set_password(client, code).status_code == 422


def test_accepted_invitation_is_not_resent(client, admin, agent):
    assert get_error(resend_invitation(client, admin, agent.id)) == (409, "invitation_accepted")


def test_deactivated_user_is_not_invited_again(client, admin, invited_id):
    update_user(client, admin, invited_id, active=False)

    assert resend_invitation(client, admin, invited_id).status_code == 422


def test_deactivation_revokes_the_code_permanently(client, admin, invited_id, code):
    update_user(client, admin, invited_id, active=False)
    update_user(client, admin, invited_id, active=True)

    assert set_password(client, code).status_code == 422


def test_existing_email_is_refused_in_any_case(client, admin, other_admin):
    response = invite_user(client, admin, email=other_admin.email.upper())

    assert get_error(response) == (409, "duplicate_email")


def test_refused_invitation_creates_no_user(client, admin):
    invite_user(client, admin, pcc_codes=["UNKNOWN"])

    assert len(client.get("/users", headers=admin.headers).json()) == 1


def test_user_count_is_limited(client, admin, monkeypatch):
    monkeypatch.setattr(service, "MAX_USER_COUNT", 1)

    assert get_error(invite_user(client, admin)) == (409, "limit_reached")


def test_invitations_of_an_agency_are_throttled(client, admin, invited_id, monkeypatch):
    throttle = replace(service.INVITATIONS_PER_AGENCY, max_attempt_count=1)
    monkeypatch.setattr(service, "INVITATIONS_PER_AGENCY", throttle)

    assert get_error(resend_invitation(client, admin, invited_id)) == (429, "too_many_attempts")
