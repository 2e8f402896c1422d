import pytest
from sqlalchemy import text

from farefold.imports.service import EVENTS_PER_BATCH
from tests.databases import POSTGRESQL_URL
from tests.faults.helpers import build_numbered_ticket
from tests.ticket_factories import import_tickets


@pytest.mark.skipif(not POSTGRESQL_URL, reason="needs FAREFOLD_TEST_DATABASE_URL")
def test_planner_counts_the_rows_of_earlier_batches(database, agency_id):
    tickets = [build_numbered_ticket(number) for number in range(EVENTS_PER_BATCH + 1)]

    import_tickets(database, agency_id, *tickets)

    statement = text("SELECT reltuples FROM pg_class WHERE oid = 'tickets'::regclass")
    with database.read() as connection:
        assert connection.scalar(statement) >= EVENTS_PER_BATCH
