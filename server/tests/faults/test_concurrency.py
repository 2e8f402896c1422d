from collections import Counter

import pytest

from farefold.agencies.models import SubAgencyRow
from farefold.overrides.models import PassengerOverrideRow
from farefold.tickets.models import TicketRow
from tests import factories
from tests.accounts import (
    create_user_with_password,
    request_reset,
    run_concurrently,
    set_password,
    sign_in,
    update_user,
)
from tests.emails.helpers import post_email
from tests.faults.helpers import (
    build_numbered_ticket,
    count_rows,
    create_import_headers,
    post_sub_agency,
    post_tickets,
    wait_for_outcome,
)
from tests.servers import create_client

CLIENT_COUNT = 200
AGENCY_COUNT = 4


@pytest.fixture(scope="module")
def server(launch_server):
    with launch_server("--workers", "2") as server:
        yield server


def run_client(base_url, number, admin, import_headers):
    """Send 3 writes and 7 reads on one connection, and raise unless each succeeds."""
    ticket = build_numbered_ticket(number)
    with create_client(base_url) as client:

        def get(path, **params):
            return client.get(path, params=params, headers=admin.headers).raise_for_status().json()

        get("/me")
        post_tickets(client, import_headers, [ticket]).raise_for_status()
        get("/tickets", pcc=ticket["pcc"], date=ticket["issue_date"])
        [found_ticket] = get("/tickets/search", pnr=ticket["pnr"])
        override = {
            "ticket_id": found_ticket["id"],
            "ticket_number": ticket["passengers"][0]["ticket_number"],
            "hide_fare": True,
            "markup_value": None,
            "note": "",
        }
        client.put("/passenger-overrides", json=override, headers=admin.headers).raise_for_status()
        get(f"/tickets/{found_ticket['id']}")
        get("/settings")
        post_sub_agency(client, admin).raise_for_status()
        get("/pccs")
        get("/email", ticket_id=found_ticket["id"])


def test_200_clients_get_no_error_and_lose_no_write(client, database):
    admins = [
        factories.create_user(database, factories.create_agency(database), role="admin")
        for _ in range(AGENCY_COUNT)
    ]
    credentials = [(admin, create_import_headers(database, admin)) for admin in admins]

    run_concurrently(
        lambda number: run_client(client.base_url, number, *credentials[number % AGENCY_COUNT]),
        range(CLIENT_COUNT),
    )

    models = [TicketRow, PassengerOverrideRow, SubAgencyRow]
    assert [count_rows(database, model) for model in models] == [200, 200, 200]


def test_exactly_20_of_a_burst_of_50_emails_are_sent(client, agent, ticket_id, smtp_sink):
    responses = run_concurrently(
        lambda _: post_email(client, agent, ticket_id, recipient="burst@rao.example"), range(50)
    )

    assert Counter(response.status_code for response in responses) == {202: 20, 429: 30}
    for response in responses:
        if response.is_success:
            wait_for_outcome(client, agent, response.json()["id"])
    assert smtp_sink.recipients.count("burst@rao.example") == 20


def test_writes_to_one_user_and_agency_do_not_deadlock(client, database, admin, import_headers):
    user = create_user_with_password(database, admin.agency_id)
    senders = [
        lambda _: sign_in(client),
        lambda _: request_reset(client),
        lambda _: set_password(client, "00000000"),
        lambda number: update_user(client, admin, user.id, active=number % 3 > 0),
        lambda number: post_tickets(client, import_headers, [build_numbered_ticket(number)]),
        lambda _: client.put("/pccs/default", json={"code": factories.PCC}, headers=admin.headers),
        lambda _: post_sub_agency(client, admin),
    ]

    responses = run_concurrently(lambda number: senders[number % len(senders)](number), range(70))

    # PostgreSQL ends a deadlock by failing one transaction, which gives 503.
    assert {response.status_code for response in responses} <= {200, 201, 202, 204, 401, 422}
