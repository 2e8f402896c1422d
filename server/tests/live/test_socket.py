from contextlib import contextmanager

import pytest
from starlette.websockets import WebSocketDisconnect

from farefold.live.changes import record_change
from tests.ticket_factories import create_ticket


@contextmanager
def subscribe(client, user):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"topic": "ready"}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def change_settings(database, agency_id):
    with database.write() as connection:
        record_change(connection, agency_id, "settings")


def test_import_by_another_process_is_announced_without_data(client, database, agent):
    with subscribe(client, agent) as socket:
        create_ticket(database, agent.agency_id)

        assert {"topic": "tickets"} in [socket.receive_json(), socket.receive_json()]


def test_change_of_another_agency_is_not_announced(client, database, agent, other_admin):
    with subscribe(client, agent) as socket, subscribe(client, other_admin) as other_socket:
        create_ticket(database, other_admin.agency_id)
        other_socket.receive_json()
        change_settings(database, agent.agency_id)

        assert socket.receive_json() == {"topic": "settings"}


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "not JSON"])
def test_socket_without_a_valid_token_is_closed(client, message):
    with client.websocket_connect("/live") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_socket_closes_after_sign_out(client, agent):
    with subscribe(client, agent) as socket:
        client.post("/auth/sign-out", headers=agent.headers)

        assert receive_close_code(socket) == 4401


def test_socket_closes_when_the_token_expires(client, agent, advance_clock):
    with subscribe(client, agent) as socket:
        advance_clock(hours=2, seconds=1)

        assert receive_close_code(socket) == 4401


def test_renewed_token_keeps_the_socket_open(client, database, agent, advance_clock):
    with subscribe(client, agent) as socket:
        advance_clock(hours=1)
        token = client.post("/auth/refresh", headers=agent.headers).json()["access_token"]
        socket.send_json({"token": token})
        change_settings(database, agent.agency_id)
        socket.receive_json()
        advance_clock(hours=1, seconds=1)
        change_settings(database, agent.agency_id)

        assert socket.receive_json() == {"topic": "settings"}
