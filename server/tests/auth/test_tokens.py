from datetime import timedelta

import pytest
from jose import jwt

from farefold import clock
from tests import factories
from tests.accounts import get_error, get_me, get_token_headers, sign_in


def refresh_for_hours(client, headers, advance_clock, hour_count):
    for _ in range(hour_count):
        advance_clock(hours=1)
        headers = get_token_headers(client.post("/auth/refresh", headers=headers))
    return headers


def test_token_expires_after_two_hours(client, user, advance_clock):
    advance_clock(hours=2)

    assert get_error(get_me(client, user)) == (401, "invalid_token")


def test_refreshed_token_lasts_a_working_day(client, user, advance_clock):
    headers = refresh_for_hours(client, user.headers, advance_clock, 11)

    assert client.get("/me", headers=headers).status_code == 200


def test_refreshed_token_expires_twelve_hours_after_sign_in(client, user, advance_clock):
    headers = refresh_for_hours(client, user.headers, advance_clock, 11)
    advance_clock(hours=1)

    assert client.post("/auth/refresh", headers=headers).status_code == 401


def test_sign_out_revokes_every_token_of_the_sign_in(client, user, advance_clock):
    refreshed_headers = refresh_for_hours(client, user.headers, advance_clock, 1)

    client.post("/auth/sign-out", headers=refreshed_headers)

    assert get_me(client, user).status_code == 401


def test_sign_out_keeps_other_sign_ins(client, user):
    client.post("/auth/sign-out", headers=get_token_headers(sign_in(client)))

    assert get_me(client, user).status_code == 200


@pytest.mark.parametrize(
    ("secret_key", "algorithm", "has_expiry"),
    [
        ("another-secret-key-0123456789-abcdefg", "HS256", True),
        (factories.SECRET_KEY, "HS512", True),
        (factories.SECRET_KEY, "HS256", False),
    ],
)
def test_token_that_the_server_did_not_issue_is_refused(
    client, user, secret_key, algorithm, has_expiry
):
    claims = {"sub": jwt.get_unverified_claims(user.token)["sub"]}
    if has_expiry:
        claims["exp"] = clock.get_utc_now() + timedelta(hours=1)
    token = jwt.encode(claims, secret_key, algorithm)

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


@pytest.mark.parametrize("token", [b"text", b"a.b.c", b"W10.W10.W10", b"\xff.\xfe.\xfd"])
def test_malformed_token_is_refused(client, token):
    assert client.get("/me", headers={b"Authorization": b"Bearer " + token}).status_code == 401
