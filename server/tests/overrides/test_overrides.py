import pytest

from tests.ticket_factories import TICKET_NUMBER, build_passenger, create_ticket, fetch_ticket


def put_override(client, user, ticket_id, **overrides):
    body = {
        "ticket_id": ticket_id,
        "ticket_number": TICKET_NUMBER,
        "hide_fare": True,
        "markup_value": "50",
        "note": "Wheelchair requested",
        **overrides,
    }
    return client.put("/passenger-overrides", json=body, headers=user.headers)


def fetch_overrides(client, user, ticket_id):
    return [p["override"] for p in fetch_ticket(client, user, ticket_id)["passengers"]]


@pytest.fixture
def ticket_id(database, agency_id):
    return create_ticket(database, agency_id)


def test_ticket_returns_the_latest_override(client, agent, ticket_id):
    put_override(client, agent, ticket_id)
    put_override(client, agent, ticket_id, markup_value="0")

    assert fetch_overrides(client, agent, ticket_id)[0]["markup_value"] == "0.00"


def test_deleted_override_is_gone(client, agent, ticket_id):
    override_id = put_override(client, agent, ticket_id).json()["id"]

    client.delete(f"/passenger-overrides/{override_id}", headers=agent.headers)

    assert fetch_overrides(client, agent, ticket_id) == [None]


@pytest.mark.parametrize("markup_value", ["-1", "1000000.01", "1.005", "NaN"])
def test_invalid_fee_is_refused(client, agent, ticket_id, markup_value):
    assert put_override(client, agent, ticket_id, markup_value=markup_value).status_code == 422


def test_ticket_number_of_another_booking_is_not_found(client, agent, ticket_id):
    assert put_override(client, agent, ticket_id, ticket_number="0980000000001").status_code == 404


def test_override_is_not_shared_with_another_agency(
    client, database, agent, other_admin, ticket_id
):
    other_ticket_id = create_ticket(database, other_admin.agency_id)

    put_override(client, agent, ticket_id)

    assert fetch_overrides(client, other_admin, other_ticket_id) == [None]


def test_override_stays_with_the_person_after_a_split(client, database, agent):
    passengers = [build_passenger(index, name=f"RAO/{name}") for index, name in enumerate("ABCDE")]
    ticket_id = create_ticket(database, agent.agency_id, passengers=passengers)
    put_override(client, agent, ticket_id, ticket_number="0981234567892")

    create_ticket(database, agent.agency_id, pnr="EF34GH", passengers=passengers[:2])
    renumbered = [passenger | {"index": index} for index, passenger in enumerate(passengers[2:])]
    create_ticket(database, agent.agency_id, passengers=renumbered)

    ticket = fetch_ticket(client, agent, ticket_id)
    assert [p["name"] for p in ticket["passengers"] if p["override"]] == ["RAO/C"]


def test_exchange_carries_hide_fare_and_note_but_not_the_fee(client, database, agent, ticket_id):
    put_override(client, agent, ticket_id)

    passengers = [build_passenger(1, replaces_ticket_number=TICKET_NUMBER)]
    reissue_id = create_ticket(
        database, agent.agency_id, issue_date="2025-01-15", passengers=passengers
    )

    (override,) = fetch_overrides(client, agent, reissue_id)
    assert (override["hide_fare"], override["note"], override["markup_value"]) == (
        True,
        "Wheelchair requested",
        None,
    )
