from datetime import UTC, datetime

import pytest

from farefold import clock
from farefold.tickets.service import record_email_outcome
from tests.factories import PCC, create_agency, create_user
from tests.ticket_factories import (
    TICKET_NUMBER,
    build_passenger,
    build_segment,
    create_ticket,
    report_status,
)

TWO_PASSENGERS = [build_passenger(0), build_passenger(1, name="RAO/KABIR MSTR", type="CHD")]


def request_list(client, user, **params):
    params = {"pcc": PCC, "date": "2025-01-10", **params}
    return client.get("/tickets", params=params, headers=user.headers)


def test_row_summarizes_the_booking(client, database, agent):
    ticket_id = create_ticket(
        database,
        agent.agency_id,
        issued_at="2025-01-10T04:02:00Z",
        passengers=TWO_PASSENGERS,
        segments=[build_segment(), build_segment(from_iata="BOM", to_iata="DEL")],
    )

    assert request_list(client, agent).json() == [
        {
            "id": ticket_id,
            "pnr": "AB12CD",
            "lead_passenger": "RAO/ASHA MS",
            "passenger_count": 2,
            "route": "DEL-BOM-DEL",
            "ticket_count": 2,
            "issued_ticket_count": 2,
            "inactive_status": None,
            "email_status": None,
            "issued_at_local": "2025-01-10T09:32",
        }
    ]


def test_route_marks_a_surface_sector(client, database, agent):
    segments = [build_segment(), build_segment(from_iata="PNQ", to_iata="DEL")]
    create_ticket(database, agent.agency_id, segments=segments)

    assert request_list(client, agent).json()[0]["route"] == "DEL-BOM/PNQ-DEL"


def test_rows_are_newest_first_and_rows_without_a_time_are_last(client, database, agent):
    issue_times = {"NOTIME": None, "EARLY1": "2025-01-10T03:00Z", "LATE01": "2025-01-10T09:00Z"}
    for index, (pnr, issued_at) in enumerate(issue_times.items()):
        passengers = [build_passenger(index)]
        create_ticket(
            database, agent.agency_id, pnr=pnr, issued_at=issued_at, passengers=passengers
        )

    rows = request_list(client, agent).json()

    assert [row["pnr"] for row in rows] == ["LATE01", "EARLY1", "NOTIME"]


def test_list_omits_other_dates(client, database, agent):
    create_ticket(database, agent.agency_id, issue_date="2025-01-09")

    assert request_list(client, agent).json() == []


def test_list_omits_another_agency_with_the_same_pcc(client, database, agent, other_admin):
    create_ticket(database, other_admin.agency_id)

    assert request_list(client, agent).json() == []


def test_pcc_outside_the_agency_is_not_found(client, agent):
    assert request_list(client, agent, pcc="BOM9Z9Z").status_code == 404


def test_future_date_is_refused(client, agent):
    assert request_list(client, agent, date="2099-01-01").status_code == 422


def test_default_date_is_today_in_the_agency_time_zone(client, database, agent, monkeypatch):
    create_ticket(database, agent.agency_id)
    monkeypatch.setattr(clock, "get_utc_now", lambda: datetime(2025, 1, 9, 19, 0, tzinfo=UTC))

    response = client.get("/tickets", params={"pcc": PCC}, headers=agent.headers)

    assert [row["pnr"] for row in response.json()] == ["AB12CD"]


def test_issue_time_follows_the_agency_time_zone(client, database):
    user = create_user(database, create_agency(database, time_zone="Asia/Dubai"))
    create_ticket(database, user.agency_id, issued_at="2025-01-10T04:02:00Z")

    assert request_list(client, user).json()[0]["issued_at_local"] == "2025-01-10T08:02"


def test_row_of_a_partly_void_booking_leads_with_an_issued_passenger(client, database, agent):
    create_ticket(database, agent.agency_id, passengers=TWO_PASSENGERS)
    report_status(database, agent.agency_id, "void", TICKET_NUMBER)

    row = request_list(client, agent).json()[0]

    assert (row["lead_passenger"], row["issued_ticket_count"], row["inactive_status"]) == (
        "RAO/KABIR MSTR",
        1,
        "void",
    )


@pytest.mark.parametrize(
    ("outcomes", "expected_status"),
    [
        ([("0981234567890", "sent")], "partly_sent"),
        ([("0981234567890", "sent"), ("0981234567891", "sent")], "sent"),
        ([("0981234567890", "sent"), ("0981234567891", "failed")], "failed"),
        ([("0981234567890", "failed"), ("0981234567890", "sent")], "partly_sent"),
    ],
)
def test_email_status_combines_the_latest_outcome_of_each_ticket(
    client, database, agent, outcomes, expected_status
):
    ticket_id = create_ticket(database, agent.agency_id, passengers=TWO_PASSENGERS)
    with database.write() as connection:
        for ticket_number, outcome in outcomes:
            record_email_outcome(connection, agent.agency_id, ticket_id, [ticket_number], outcome)

    assert request_list(client, agent).json()[0]["email_status"] == expected_status
