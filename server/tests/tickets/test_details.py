import pytest

from tests.ticket_factories import build_segment, create_ticket, fetch_ticket


@pytest.fixture
def fetch_segment(client, database, agent):
    def fetch(**overrides):
        ticket_id = create_ticket(database, agent.agency_id, segments=[build_segment(**overrides)])
        return fetch_ticket(client, agent, ticket_id)["segments"][0]

    return fetch


@pytest.mark.parametrize(
    ("from_iata", "dep", "to_iata", "arr", "expected_minutes"),
    [
        ("MAA", "2027-02-10T03:30", "DXB", "2027-02-10T06:20", 260),
        ("HND", "2024-11-09T19:53", "EWR", "2024-11-09T18:59", 786),
        ("DEL", "2027-02-10T22:20", "BOM", "2027-02-11T00:20", 120),
        ("DEL", "2027-02-10T22:20", "QQQ", "2027-02-11T00:20", None),
        ("DEL", None, "BOM", None, None),
    ],
)
def test_duration_uses_both_time_zones(
    fetch_segment, from_iata, dep, to_iata, arr, expected_minutes
):
    segment = fetch_segment(from_iata=from_iata, dep=dep, to_iata=to_iata, arr=arr)

    assert segment["duration_minutes"] == expected_minutes


def test_times_stay_airport_local(fetch_segment):
    assert fetch_segment(dep="2027-01-22T08:15:00")["dep"] == "2027-01-22T08:15"


def test_unknown_airport_has_no_name(fetch_segment):
    assert fetch_segment(to_iata="QQQ")["to_name"] is None


@pytest.mark.parametrize(
    ("carrier", "expected_name"), [("6E", "IndiGo"), ("9I", "Alliance Air"), ("0Q", None)]
)
def test_carrier_is_named(fetch_segment, carrier, expected_name):
    assert fetch_segment(carrier=carrier)["carrier_name"] == expected_name


@pytest.mark.parametrize(
    ("operating_carrier", "expected_name"), [("6E", "IndiGo"), ("CITYHOP AIR", "CITYHOP AIR")]
)
def test_operating_carrier_is_a_code_or_a_name(fetch_segment, operating_carrier, expected_name):
    segment = fetch_segment(operating_carrier=operating_carrier)

    assert segment["operating_carrier_name"] == expected_name


def test_ticket_of_another_agency_is_not_found(client, database, agent, other_admin):
    ticket_id = create_ticket(database, other_admin.agency_id)

    assert fetch_ticket(client, agent, ticket_id)["code"] == "not_found"
