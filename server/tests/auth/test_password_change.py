from tests.accounts import (
    NEW_PASSWORD,
    PASSWORD,
    get_error,
    get_me,
    get_token_headers,
    read_latest_code,
    request_reset,
    set_password,
    sign_in,
)


def change_password(client, user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"current_password": current_password, "new_password": new_password}
    return client.post("/auth/change-password", json=body, headers=user.headers)


def test_new_password_signs_in(client, user):
    change_password(client, user)

    assert sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_change_keeps_the_current_sign_in(client, user):
    assert (change_password(client, user).status_code, get_me(client, user).status_code) == (
        204,
        200,
    )


def test_change_ends_other_sign_ins(client, user):
    other_headers = get_token_headers(sign_in(client))

    change_password(client, user)

    assert client.get("/me", headers=other_headers).status_code == 401


def test_change_revokes_a_reset_code(client, user, smtp_sink):
    request_reset(client)

    change_password(client, user)

    assert set_password(client, read_latest_code(smtp_sink)).status_code == 422


def test_wrong_current_password_is_refused(client, user):
    assert get_error(change_password(client, user, "wrong")) == (422, "wrong_password")


def test_short_new_password_is_refused(client, user):
    assert get_error(change_password(client, user, new_password="short")) == (422, "weak_password")


def test_eleventh_attempt_is_throttled(client, user):
    for _ in range(10):
        change_password(client, user, "wrong")

    assert get_error(change_password(client, user)) == (429, "too_many_attempts")
