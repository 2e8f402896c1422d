import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2

from farefold.tickets.models import TicketRow
from tests.emails.helpers import post_email
from tests.faults.helpers import build_numbered_ticket, count_rows, post_tickets, wait_for_outcome

# More than two of the importer's batches.
BOOKINGS_PER_FILE = 1200
FILE_COUNT = 5


def build_file(file_index):
    """Each file has its own PCC, by which its bookings are counted."""
    numbers = range(file_index * BOOKINGS_PER_FILE, (file_index + 1) * BOOKINGS_PER_FILE)
    return [build_numbered_ticket(number, pcc=f"PCC{file_index}") for number in numbers]


def count_bookings_by_file(database):
    return [
        count_rows(database, TicketRow, TicketRow.pcc == f"PCC{file_index}")
        for file_index in range(FILE_COUNT)
    ]


def import_until_killed(server, import_headers, files):
    """Kill the server about halfway through the second file. Return the acknowledged count."""
    responses = []

    def import_files(remaining_files):
        with suppress(httpx2.TransportError):
            for tickets in remaining_files:
                response = post_tickets(server.client, import_headers, tickets)
                responses.append(response.raise_for_status())

    import_files(files[:1])
    with ThreadPoolExecutor(1) as executor:
        remaining_imports = executor.submit(import_files, files[1:])
        time.sleep(responses[0].elapsed.total_seconds() / 2)
        server.process.kill()
        remaining_imports.result()
    return len(responses)


def test_kill_loses_no_acknowledged_import_and_leaves_none_half_applied(
    launch_server, database, import_headers
):
    files = [build_file(file_index) for file_index in range(FILE_COUNT)]
    with launch_server() as server:
        acknowledged_count = import_until_killed(server, import_headers, files)

    booking_counts = count_bookings_by_file(database)

    assert set(booking_counts[:acknowledged_count]) == {BOOKINGS_PER_FILE}
    assert set(booking_counts) == {0, BOOKINGS_PER_FILE}


def test_email_of_a_killed_server_fails_after_the_restart(
    launch_server, agent, ticket_id, smtp_sink, monkeypatch
):
    monkeypatch.setattr(smtp_sink, "delay_seconds", 600)
    with launch_server() as server:
        email_id = post_email(server.client, agent, ticket_id).json()["id"]
        server.process.kill()

    with launch_server() as server:
        assert wait_for_outcome(server.client, agent, email_id) == ("failed", "interrupted")
