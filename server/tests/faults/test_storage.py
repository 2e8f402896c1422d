"""A full disk and an unreachable database."""

import resource
from contextlib import contextmanager
from pathlib import Path

import pytest
from sqlalchemy import make_url, text

from farefold.emails.models import EmailLogRow
from farefold.tickets.models import TicketRow
from tests.accounts import get_error, get_me
from tests.databases import POSTGRESQL_URL
from tests.emails.helpers import build_pdf, post_email
from tests.faults.helpers import (
    build_numbered_ticket,
    count_rows,
    post_tickets,
    requires_linux,
    wait_for_outcome,
)
from tests.faults.relay import TcpRelay

TICKETS = [build_numbered_ticket(number) for number in range(1000)]
LARGE_PDFS = [("AB12CD.pdf", build_pdf(2_000_000))]
FAIL_TICKET_WRITES = """
    CREATE FUNCTION fail_write() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN RAISE disk_full; END';
    CREATE TRIGGER fail_write AFTER INSERT ON tickets EXECUTE FUNCTION fail_write()
"""


@contextmanager
def limit_file_size(server, max_bytes):
    """Make the server's writes beyond `max_bytes` of any file fail, as on a full disk."""
    process_id = server.process.pid
    limits = resource.prlimit(process_id, resource.RLIMIT_FSIZE)
    resource.prlimit(process_id, resource.RLIMIT_FSIZE, (max_bytes, limits[1]))
    try:
        yield
    finally:
        resource.prlimit(process_id, resource.RLIMIT_FSIZE, limits)


@contextmanager
def fill_database_disk(server, database):
    """Leave space for a small write, but not for `TICKETS`."""
    if not POSTGRESQL_URL:
        with limit_file_size(server, Path(f"{database.url.database}-wal").stat().st_size + 100_000):
            yield
        return
    # The tests do not own PostgreSQL's disk, so a trigger raises the same error.
    with database.write() as connection:
        connection.execute(text(FAIL_TICKET_WRITES))
    try:
        yield
    finally:
        with database.write() as connection:
            connection.execute(text("DROP FUNCTION fail_write CASCADE"))


@requires_linux
def test_import_gives_503_until_the_disk_has_space(server, client, database, import_headers):
    with fill_database_disk(server, database):
        assert get_error(post_tickets(client, import_headers, TICKETS)) == (503, "unavailable")
        assert count_rows(database, TicketRow) == 0

    assert post_tickets(client, import_headers, TICKETS).json()["booking_count"] == 1000


@requires_linux
def test_reads_are_served_while_the_disk_is_full(server, client, agent):
    get_me(client, agent)

    with limit_file_size(server, 0):
        assert get_me(client, agent).status_code == 200


@requires_linux
def test_email_gives_503_until_its_pdf_can_be_spooled(server, client, database, agent, ticket_id):
    with limit_file_size(server, 1_000_000):
        response = post_email(client, agent, ticket_id, pdfs=LARGE_PDFS)
    assert get_error(response) == (503, "unavailable")
    assert count_rows(database, EmailLogRow) == 0

    email_id = post_email(client, agent, ticket_id, pdfs=LARGE_PDFS).json()["id"]
    assert wait_for_outcome(client, agent, email_id) == ("sent", None)


# A SQLite file has no connection to lose. test_blocked_writes.py covers a locked one.
@pytest.mark.skipif(not POSTGRESQL_URL, reason="needs FAREFOLD_TEST_DATABASE_URL")
def test_requests_give_503_until_postgresql_is_reachable(launch_server, database_url, agent):
    url = make_url(database_url)
    with TcpRelay((url.host, url.port or 5432)) as relay:
        relayed_url = url.set(host="127.0.0.1", port=relay.port)
        with launch_server(url=relayed_url.render_as_string(hide_password=False)) as server:
            relay.disconnect()
            assert get_error(get_me(server.client, agent)) == (503, "unavailable")

            relay.reconnect()
            assert get_me(server.client, agent).status_code == 200
