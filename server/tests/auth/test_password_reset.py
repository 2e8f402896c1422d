import pytest
from sqlalchemy import select

from farefold.auth.models import OneTimeCodeRow
from tests.accounts import (
    EMAIL,
    NEW_PASSWORD,
    create_client_at,
    create_user_with_password,
    create_wrong_code,
    get_error,
    get_me,
    get_token_headers,
    read_latest_code,
    request_reset,
    run_concurrently,
    set_password,
    sign_in,
)
from tests.smtp_sink import find_free_port


@pytest.fixture
def code(client, user, smtp_sink):
    request_reset(client)
    return read_latest_code(smtp_sink)


def fail_code_attempts(client, code, attempt_count, email=EMAIL):
    for _ in range(attempt_count):
        assert get_error(set_password(client, create_wrong_code(code), email)) == (
            422,
            "invalid_code",
        )


def test_code_sets_the_new_password(client, code):
    set_password(client, code)

    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_reset_signs_the_user_in(client, code):
    headers = get_token_headers(set_password(client, code))

    assert client.get("/me", headers=headers).json()["user"]["email"] == EMAIL


def test_reset_invalidates_the_old_password(client, code):
    set_password(client, code)

    assert sign_in(client).status_code == 401


def test_reset_ends_other_sign_ins(client, user, code):
    set_password(client, code)

    assert get_me(client, user).status_code == 401


def test_reset_lifts_the_sign_in_throttle(client, code):
    for _ in range(10):
        sign_in(client, password="wrong")

    set_password(client, code)

    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_code_is_accepted_with_spaces(client, code):
    assert set_password(client, f" {code[:4]} {code[4:]}\n").status_code == 200


def test_html_part_holds_the_code(smtp_sink, code):
    assert code in smtp_sink.messages[0].get_body(["html"]).get_content()


def test_code_is_not_stored(database, code):
    with database.read() as connection:
        assert code not in connection.scalar(select(OneTimeCodeRow.code_hash))


def test_code_works_once_in_a_burst(client, code):
    responses = run_concurrently(lambda code: set_password(client, code), [code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 422)])
def test_code_lasts_fifteen_minutes(client, code, advance_clock, minutes, expected_status):
    advance_clock(minutes=minutes)

    assert set_password(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    fail_code_attempts(client, code, failure_count)

    assert set_password(client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, code):
    request_reset(client)

    assert get_error(set_password(client, code)) == (422, "invalid_code")


def test_code_does_not_work_for_another_user(client, agent, code):
    assert get_error(set_password(client, code, agent.email)) == (422, "invalid_code")


def test_short_password_is_refused(client, code):
    assert get_error(set_password(client, code, password="123456789")) == (422, "weak_password")


def test_short_password_uses_no_attempt(client, code):
    for _ in range(5):
        set_password(client, code, password="short")

    assert set_password(client, code).status_code == 200


def test_new_codes_allow_twenty_attempts_a_day_in_all(client, user, smtp_sink, advance_clock):
    for index in range(4):
        other_client = create_client_at(client, f"192.0.2.{index}")
        request_reset(other_client)
        fail_code_attempts(other_client, read_latest_code(smtp_sink), 5)
        advance_clock(hours=2)
    request_reset(client)

    response = set_password(client, read_latest_code(smtp_sink))

    assert get_error(response) == (429, "too_many_attempts")


def test_unknown_email_has_the_same_attempt_limit(client):
    fail_code_attempts(client, "00000000", 20)

    assert set_password(client, "00000000").status_code == 429


def test_unknown_email_is_accepted_and_sent_nothing(client, smtp_sink):
    assert (request_reset(client).status_code, smtp_sink.messages) == (202, [])


def test_deactivated_user_is_sent_nothing(client, database, agency_id, smtp_sink):
    create_user_with_password(database, agency_id, active=False)

    assert (request_reset(client).status_code, smtp_sink.messages) == (202, [])


def test_throttled_request_is_accepted_and_sent_nothing(client, user, smtp_sink):
    status_codes = {request_reset(client).status_code for _ in range(7)}

    assert (status_codes, len(smtp_sink.messages)) == ({202}, 5)


def test_request_is_accepted_while_the_smtp_server_is_down(client, config, user):
    config.smtp_port = find_free_port()

    assert request_reset(client).status_code == 202
