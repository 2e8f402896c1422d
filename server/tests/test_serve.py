"""Tests of real `farefold serve` processes."""

from collections import Counter

import pytest
from websockets.sync.client import connect

from tests.accounts import run_concurrently, sign_in
from tests.servers import run_server


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


def test_two_workers_share_the_sign_in_throttle(database, database_url, log_path):
    with run_server(database_url, log_path, "--workers", "2") as client:
        responses = run_concurrently(sign_in, [client] * 40)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 30}


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_status"), [("127.0.0.1", 401), ("192.0.2.200", 429)]
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    database, database_url, log_path, trusted_proxies, expected_status
):
    with run_server(database_url, log_path, trusted_proxies=trusted_proxies) as client:
        for index in range(11):
            client.headers["X-Forwarded-For"] = f"192.0.2.{index}"
            response = sign_in(client)

    assert response.status_code == expected_status


def test_log_holds_no_request_data(database_url, agent, log_path):
    with run_server(database_url, log_path) as client:
        client.get("/tickets/search?name=private", headers=agent.headers)
        client.get("/private")
        sign_in(client, "private@agency.example", "private")
        with connect(f"ws://127.0.0.1:{client.base_url.port}/live?private", proxy=None) as socket:
            socket.send("private")

    log_text = log_path.read_text()
    assert "GET /tickets/search " in log_text
    assert "private" not in log_text
    assert agent.token not in log_text
