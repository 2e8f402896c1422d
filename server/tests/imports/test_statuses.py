import pytest

from tests.ticket_factories import (
    TICKET_NUMBER,
    build_fare,
    build_flat_fare,
    build_passenger,
    create_ticket,
    fetch_statuses,
    fetch_ticket,
    report_status,
)

REISSUE_NUMBER = "0981234567891"


def create_reissue(database, agency_id, issue_date="2025-01-15"):
    passenger = build_passenger(1, replaces_ticket_number=TICKET_NUMBER, fare=build_flat_fare(0))
    return create_ticket(database, agency_id, issue_date=issue_date, passengers=[passenger])


@pytest.mark.parametrize(
    ("kinds", "expected_status"),
    [(["void"], "void"), (["refund"], "refunded"), (["void", "reinstate"], "issued")],
)
def test_status_events_apply_in_order(client, database, agent, kinds, expected_status):
    ticket_id = create_ticket(database, agent.agency_id)
    for kind in kinds:
        report_status(database, agent.agency_id, kind, TICKET_NUMBER)

    assert fetch_statuses(client, agent, ticket_id) == [expected_status]


def test_void_applies_when_it_precedes_the_issue_record(client, database, agent):
    report_status(database, agent.agency_id, "void", TICKET_NUMBER)

    assert fetch_statuses(client, agent, create_ticket(database, agent.agency_id)) == ["void"]


def test_resent_issue_record_does_not_undo_a_void(client, database, agent):
    create_ticket(database, agent.agency_id)
    report_status(database, agent.agency_id, "void", TICKET_NUMBER)

    ticket_id = create_ticket(database, agent.agency_id, endorsement="NON REF")

    assert fetch_statuses(client, agent, ticket_id) == ["void"]


def test_void_from_another_agency_changes_nothing(client, database, agent, other_admin):
    ticket_id = create_ticket(database, agent.agency_id)

    report_status(database, other_admin.agency_id, "void", TICKET_NUMBER)

    assert fetch_statuses(client, agent, ticket_id) == ["issued"]


def test_void_of_a_conjunction_ticket_voids_the_set(client, database, agent):
    passengers = [build_passenger(conjunction_ticket_numbers=["0981234567891"])]
    ticket_id = create_ticket(database, agent.agency_id, passengers=passengers)

    report_status(database, agent.agency_id, "void", "0981234567891")

    assert fetch_statuses(client, agent, ticket_id) == ["void"]


def test_void_ticket_counts_in_no_total(client, database, agent):
    passengers = [build_passenger(0, fare=build_fare()), build_passenger(1, fare=build_fare())]
    ticket_id = create_ticket(database, agent.agency_id, passengers=passengers)

    report_status(database, agent.agency_id, "void", TICKET_NUMBER)

    assert fetch_ticket(client, agent, ticket_id)["fare"]["total"] == "4910.00"


def test_void_never_divides_a_shared_fare(client, database, agent):
    passengers = [build_passenger(0), build_passenger(1)]
    ticket_id = create_ticket(database, agent.agency_id, passengers=passengers)

    report_status(database, agent.agency_id, "void", TICKET_NUMBER)

    ticket = fetch_ticket(client, agent, ticket_id)
    assert (ticket["fare"]["total"], ticket["shared_fare_ticket_count"]) == ("4910.00", 2)


def test_reissue_marks_the_old_ticket_exchanged(client, database, agent):
    ticket_id = create_ticket(database, agent.agency_id)

    create_reissue(database, agent.agency_id)

    assert fetch_statuses(client, agent, ticket_id) == ["exchanged"]


def test_reissue_applies_when_it_precedes_the_old_issue_record(client, database, agent):
    create_reissue(database, agent.agency_id)

    assert fetch_statuses(client, agent, create_ticket(database, agent.agency_id)) == ["exchanged"]


def test_same_day_reissue_totals_only_the_amount_collected(client, database, agent):
    create_ticket(database, agent.agency_id)

    ticket_id = create_reissue(database, agent.agency_id, issue_date="2025-01-10")

    assert fetch_ticket(client, agent, ticket_id)["fare"]["total"] == "0.00"


@pytest.mark.parametrize(
    ("kinds", "expected_status"),
    [(["void"], "issued"), (["refund"], "exchanged"), (["void", "reinstate"], "exchanged")],
)
def test_old_ticket_follows_the_status_of_its_reissue(
    client, database, agent, kinds, expected_status
):
    ticket_id = create_ticket(database, agent.agency_id)
    create_reissue(database, agent.agency_id)
    for kind in kinds:
        report_status(database, agent.agency_id, kind, REISSUE_NUMBER)

    assert fetch_statuses(client, agent, ticket_id) == [expected_status]


def test_reinstated_ticket_is_exchanged_when_its_conjunction_was_replaced(client, database, agent):
    conjunction_number = "0981234567899"
    passengers = [build_passenger(conjunction_ticket_numbers=[conjunction_number])]
    ticket_id = create_ticket(database, agent.agency_id, passengers=passengers)
    reissue = build_passenger(1, replaces_ticket_number=conjunction_number)
    create_ticket(database, agent.agency_id, pnr="EF34GH", passengers=[reissue])

    report_status(database, agent.agency_id, "reinstate", TICKET_NUMBER)

    assert fetch_statuses(client, agent, ticket_id) == ["exchanged"]
