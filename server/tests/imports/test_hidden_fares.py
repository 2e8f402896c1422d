from tests.imports.parsers.samples import load_record, replace_text
from tests.ticket_factories import TICKET_NUMBER, build_passenger, create_ticket, fetch_ticket

PUBLISHED_FARE_RECORD = replace_text(load_record("international.air"), "DEL1A2B00", "DEL1A2B")
INCLUSIVE_TOUR_RECORD = replace_text(PUBLISHED_FARE_RECORD, "SIAN;N;", "SIAN;N;IT")


def fetch_override(client, user):
    [ticket] = client.get("/tickets/search", params={"pnr": "QZ7A03"}, headers=user.headers).json()
    return ticket["passengers"][0]["override"]


def test_inclusive_tour_fare_is_hidden(client, agent, post_file):
    post_file(INCLUSIVE_TOUR_RECORD)

    assert fetch_override(client, agent)["hide_fare"] is True


def test_other_fare_is_not_hidden(client, agent, post_file):
    post_file(PUBLISHED_FARE_RECORD)

    assert fetch_override(client, agent) is None


def test_resent_record_does_not_hide_a_fare_that_an_agent_has_shown(client, agent, post_file):
    post_file(INCLUSIVE_TOUR_RECORD)
    override_id = fetch_override(client, agent)["id"]
    client.delete(f"/passenger-overrides/{override_id}", headers=agent.headers)

    post_file(INCLUSIVE_TOUR_RECORD + "\n")

    assert fetch_override(client, agent) is None


def test_fare_stays_hidden_on_a_reissue_that_names_a_conjunction_ticket(client, database, agent):
    conjunction_number = "0981234567899"
    passengers = [build_passenger(conjunction_ticket_numbers=[conjunction_number])]
    override = {
        "ticket_id": create_ticket(database, agent.agency_id, passengers=passengers),
        "ticket_number": TICKET_NUMBER,
        "hide_fare": True,
        "markup_value": None,
        "note": "",
    }
    client.put("/passenger-overrides", json=override, headers=agent.headers)
    reissue = build_passenger(1, replaces_ticket_number=conjunction_number)

    ticket_id = create_ticket(database, agent.agency_id, pnr="EF34GH", passengers=[reissue])

    assert fetch_ticket(client, agent, ticket_id)["passengers"][0]["override"]["hide_fare"] is True
