import json
from contextlib import ExitStack, closing
from http.client import HTTPConnection

from tests.accounts import get_error, get_me
from tests.branding_factories import build_sub_agency
from tests.faults.helpers import hold_write_lock, post_sub_agency
from tests.servers import TIMEOUT_SECONDS

# More than the thread pool's 40 threads.
WRITER_COUNT = 60


def begin_write(client, admin):
    """Send a request without waiting for its response."""
    connection = HTTPConnection("127.0.0.1", client.base_url.port, timeout=TIMEOUT_SECONDS)
    headers = {**admin.headers, "Content-Type": "application/json"}
    connection.request("POST", "/sub-agencies", json.dumps(build_sub_agency()), headers)
    return closing(connection)


def test_reads_are_served_while_writes_wait_for_an_import(client, database, admin):
    with ExitStack() as stack:
        with hold_write_lock(database, admin.agency_id):
            writes = [stack.enter_context(begin_write(client, admin)) for _ in range(WRITER_COUNT)]
            read_statuses = {get_me(client, admin).status_code for _ in range(10)}
        write_statuses = {connection.getresponse().status for connection in writes}

    # A read that had to wait for a thread would get one only after a write had timed out.
    assert (read_statuses, write_statuses) == ({200}, {201})


def test_write_gives_503_until_the_lock_is_released(client, database, admin):
    with hold_write_lock(database, admin.agency_id):
        assert get_error(post_sub_agency(client, admin)) == (503, "unavailable")

    assert post_sub_agency(client, admin).status_code == 201
