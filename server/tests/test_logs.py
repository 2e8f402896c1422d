import logging
from io import StringIO

import pytest

from farefold.agencies import service
from farefold.logs import LogFormatter
from tests.accounts import get_me


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, "farefold")
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(LogFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


@pytest.fixture
def failed_response(client, agent, monkeypatch, log):
    def raise_with_email(*_arguments):
        try:
            raise KeyError(agent.email)
        except KeyError as error:
            raise ExceptionGroup(agent.email, [ValueError(agent.email)]) from error

    monkeypatch.setattr(service, "get_me", raise_with_email)
    return get_me(client, agent)


def test_request_is_logged_under_the_id_of_its_response(client, agent, log):
    request_id = get_me(client, agent).headers["X-Request-ID"]

    assert f"INFO {request_id} farefold.requests: GET /me 200 " in log.getvalue()


def test_route_is_logged_without_its_parameters(client, admin, log):
    client.delete("/pccs/asha?name=asha", headers=admin.headers)

    assert "DELETE /pccs/{pcc_id} 422 " in log.getvalue()


def test_exception_is_logged_under_the_request_id(failed_response, log):
    assert f"ERROR {failed_response.headers['X-Request-ID']} " in log.getvalue()


@pytest.mark.parametrize(
    "expected_text", ["in raise_with_email", "builtins.KeyError", "builtins.ValueError"]
)
def test_traceback_has_frames_and_causes(failed_response, log, expected_text):
    assert expected_text in log.getvalue()


def test_traceback_omits_exception_messages(failed_response, agent, log):
    assert agent.email not in log.getvalue()
