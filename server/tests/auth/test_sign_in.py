import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from farefold.auth.passwords import password_context
from farefold.users.models import UserRow
from tests import factories
from tests.accounts import (
    EMAIL,
    create_client_at,
    create_user_with_password,
    get_error,
    get_me,
    get_token_headers,
    run_concurrently,
    sign_in,
)

UNKNOWN_EMAIL = "nobody@agency.example"


def fail_sign_ins(client, attempt_count, email=EMAIL):
    for _ in range(attempt_count):
        assert sign_in(client, email, "wrong").status_code == 401


def test_token_identifies_the_user(client, user):
    headers = get_token_headers(sign_in(client))

    assert client.get("/me", headers=headers).json()["user"]["id"] == user.id


def test_email_ignores_case_and_surrounding_spaces(client, user):
    assert sign_in(client, " Asha@AGENCY.example ").status_code == 200


def test_wrong_password_is_refused(client, user):
    assert get_error(sign_in(client, password="wrong")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(client, user):
    assert sign_in(client, UNKNOWN_EMAIL).json() == sign_in(client, password="wrong").json()


def test_deactivated_user_is_refused(client, database, agency_id):
    create_user_with_password(database, agency_id, active=False)

    assert get_error(sign_in(client)) == (401, "invalid_credentials")


def test_invited_user_without_a_password_is_refused(client, database, agency_id):
    factories.create_user(database, agency_id, email=EMAIL, password_hash=None)

    assert get_error(sign_in(client)) == (401, "invalid_credentials")


@pytest.mark.parametrize("password", ["mypassword", "x" * 73, "श्री" * 32, "null\0character"])
def test_password_of_any_characters_signs_in(client, database, agency_id, password):
    create_user_with_password(database, agency_id, password)

    assert sign_in(client, password=password).status_code == 200


def test_password_is_compared_beyond_72_bytes(client, database, agency_id):
    create_user_with_password(database, agency_id, "x" * 72 + "a")

    assert sign_in(client, password="x" * 72 + "b").status_code == 401


def test_composed_and_decomposed_accents_are_the_same_password(client, database, agency_id):
    create_user_with_password(database, agency_id, "caf\u00e9-au-lait")

    assert sign_in(client, password="cafe\u0301-au-lait").status_code == 200


def test_overlong_password_is_a_validation_error(client):
    assert get_error(sign_in(client, password="x" * 5000)) == (422, "invalid_request")


def test_password_replaced_during_verification_is_refused(client, database, user, monkeypatch):
    def replace_password(*_arguments):
        with database.write() as connection:
            connection.execute(update(UserRow).values(password_hash="replaced"))
        return True

    monkeypatch.setattr(password_context, "verify", replace_password)

    assert get_error(sign_in(client)) == (401, "invalid_credentials")


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_eleventh_attempt_is_throttled(client, user, email):
    fail_sign_ins(client, 10, email)

    assert get_error(sign_in(client, email)) == (429, "too_many_attempts")


def test_throttle_lifts_after_its_retry_after(client, user, advance_clock):
    fail_sign_ins(client, 10)

    advance_clock(seconds=int(sign_in(client).headers["Retry-After"]))

    assert sign_in(client).status_code == 200


def test_burst_gets_exactly_ten_attempts(client, user):
    responses = run_concurrently(lambda password: sign_in(client, password=password), ["x"] * 30)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 20}


def test_success_clears_the_failed_attempts(client, user):
    fail_sign_ins(client, 9)
    sign_in(client)
    fail_sign_ins(client, 9)

    assert sign_in(client).status_code == 200


def test_successful_sign_ins_of_one_office_are_not_throttled(client, user):
    assert {sign_in(client).status_code for _ in range(101)} == {200}


def test_failures_of_one_client_do_not_throttle_another(client, user):
    fail_sign_ins(create_client_at(client, "192.0.2.1"), 10)

    assert sign_in(client).status_code == 200


def test_one_email_is_throttled_across_clients(client, user):
    for index in range(5):
        fail_sign_ins(create_client_at(client, f"192.0.2.{index}"), 10)

    assert sign_in(client).status_code == 429


def test_one_client_is_throttled_across_emails(client, user):
    for index in range(100):
        fail_sign_ins(client, 1, f"user{index}@agency.example")

    assert sign_in(client).status_code == 429


def test_other_routes_respond_while_sign_ins_wait_for_hashing(client, user, monkeypatch):
    hashing_started, hashing_allowed = threading.Event(), threading.Event()

    def block_verification(*_arguments):
        hashing_started.set()
        hashing_allowed.wait()
        return False

    monkeypatch.setattr(password_context, "verify", block_verification)
    with ThreadPoolExecutor(61) as executor:
        try:
            for index in range(60):
                executor.submit(sign_in, client, f"user{index}@agency.example")
            hashing_started.wait(timeout=30)
            response = executor.submit(get_me, client, user).result(timeout=30)
        finally:
            hashing_allowed.set()

    assert response.status_code == 200
