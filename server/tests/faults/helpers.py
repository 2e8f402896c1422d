import json
import sys
from contextlib import contextmanager

import pytest
from sqlalchemy import func, select

from farefold.agencies.locks import lock_agency
from farefold.auth.caller import load_caller
from farefold.auth.tokens import read_token_claims
from farefold.imports.keys import create_import_key
from tests.branding_factories import build_sub_agency
from tests.emails.helpers import get_outcome
from tests.factories import SECRET_KEY
from tests.servers import wait_until
from tests.ticket_factories import build_passenger, build_ticket

requires_linux = pytest.mark.skipif(sys.platform != "linux", reason="needs /proc and prlimit")


def create_import_headers(database, admin):
    with database.write() as connection:
        caller = load_caller(connection, read_token_claims(SECRET_KEY, admin.token).sign_in_id)
        key = create_import_key(connection, caller, "Back office").key
    return {"Authorization": f"Bearer {key}"}


def build_numbered_ticket(number, passenger_count=1, **overrides):
    """Return a ticket whose PNR and ticket numbers no other `number` has."""
    passengers = [
        build_passenger(index, ticket_number=f"098{number:08}{index:02}")
        for index in range(passenger_count)
    ]
    return build_ticket(pnr=f"{number:06}", passengers=passengers, **overrides)


def post_tickets(client, import_headers, tickets):
    return client.post("/imports", content=json.dumps(tickets), headers=import_headers)


def post_sub_agency(client, admin):
    return client.post("/sub-agencies", json=build_sub_agency(), headers=admin.headers)


def count_rows(database, model, *conditions):
    with database.read() as connection:
        return connection.scalar(select(func.count()).select_from(model).where(*conditions))


def wait_for_outcome(client, user, email_id):
    wait_until(lambda: get_outcome(client, user, email_id)[0] != "queued")
    return get_outcome(client, user, email_id)


@contextmanager
def hold_write_lock(database, agency_id):
    """Hold the lock that an import for the agency holds."""
    with database.write() as connection:
        lock_agency(connection, agency_id)
        yield
