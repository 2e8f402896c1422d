import pytest

from farefold.agencies import service
from farefold.database import Database
from tests.accounts import get_error, get_me

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * 70_000


@pytest.fixture
def failing_me_route(monkeypatch):
    monkeypatch.setattr(service, "get_me", lambda *_arguments: 1 / 0)


def test_missing_token_is_refused_with_the_error_body(client):
    response = client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_unknown_path_is_refused_with_the_error_body(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_validation_error_names_the_field(client, agent):
    response = client.get("/tickets", params={"pcc": "!"}, headers=agent.headers)

    assert response.json()["detail"].startswith("query.pcc: ")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused_with_the_error_body(client, is_chunked):
    content = iter([OVERSIZED_BODY]) if is_chunked else OVERSIZED_BODY

    response = client.post("/auth/sign-in", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "too_large")


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [
        (b"[" * 30_000 + b"]" * 30_000, 400),
        (b'{"email":' + b"[" * 500 + b"]" * 500 + b"}", 422),
        (b'{"email":' + b"9" * 10_000 + b"}", 400),
        (b'{"email":"a@b.example","password":"\\ud800"}', 422),
        (b'{"email":"\\ud800@b.example","password":"x"}', 422),
        (b'{"email":"\xff"}', 400),
        (b"{", 422),
    ],
    ids=[
        "deep",
        "deep field",
        "long integer",
        "surrogate",
        "surrogate email",
        "not UTF-8",
        "truncated",
    ],
)
def test_malformed_json_is_refused(client, content, expected_status):
    response = client.post("/auth/sign-in", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (expected_status, "invalid_request")


def test_unexpected_error_has_the_error_body(client, agent, failing_me_route):
    assert get_error(get_me(client, agent)) == (500, "internal_error")


def test_no_response_can_be_cached(client, agent, failing_me_route):
    responses = [
        client.get("/health"),
        client.get("/me"),
        client.get("/unknown"),
        client.post("/auth/sign-in", content=OVERSIZED_BODY),
        get_me(client, agent),
    ]

    assert {response.status_code: response.headers["Cache-Control"] for response in responses} == (
        dict.fromkeys([200, 401, 404, 413, 500], "no-store")
    )


def test_health_is_ok_with_a_readable_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_with_an_unreachable_database(client, tmp_path):
    client.app.state.database = Database(f"sqlite:///{tmp_path}/missing/farefold.sqlite3")

    assert get_error(client.get("/health")) == (503, "unavailable")
