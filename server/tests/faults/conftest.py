"""Here `client` sends its requests to a `farefold serve` process that a module's tests share."""

import pytest

from tests.faults.helpers import create_import_headers
from tests.servers import start_server
from tests.smtp_sink import SmtpSink
from tests.ticket_factories import create_ticket


@pytest.fixture(scope="module")
def smtp_sink():
    with SmtpSink() as sink:
        yield sink


@pytest.fixture(scope="module")
def launch_server(database_url, smtp_sink, tmp_path_factory):
    """Return a context manager like `start_server`, for a server that sends to `smtp_sink`."""
    log_path = tmp_path_factory.mktemp("logs") / "server.log"

    def launch(*arguments, url=database_url, **settings):
        settings = {"smtp_port": smtp_sink.port, "smtp_security": "none", **settings}
        return start_server(url, log_path, *arguments, **settings)

    return launch


@pytest.fixture(scope="module")
def server(launch_server):
    with launch_server() as server:
        yield server


@pytest.fixture
def client(server, database):
    return server.client


@pytest.fixture
def import_headers(database, admin):
    return create_import_headers(database, admin)


@pytest.fixture
def ticket_id(database, agency_id):
    return create_ticket(database, agency_id)
