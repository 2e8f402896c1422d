import pytest

from tests.emails.helpers import list_events, list_parts
from tests.ticket_factories import TICKET_NUMBER, build_passenger, build_segment

RETURN_SEGMENT = build_segment(
    flight_no="2440", from_iata="BOM", to_iata="DEL", dep="2027-01-26T18:30", arr="2027-01-26T20:45"
)
LATER_SEGMENT = build_segment(flight_no="805", dep="2027-01-28T20:00", arr="2027-01-28T22:10")


@pytest.mark.parametrize(
    ("route", "local_times", "expected_instants"),
    [
        (
            ("MAA", "DXB"),
            ("2027-02-10T03:30", "2027-02-10T06:20"),
            ("2027-02-09T22:00:00+00:00", "2027-02-10T02:20:00+00:00"),
        ),
        (
            ("HND", "EWR"),
            ("2024-11-09T19:53", "2024-11-09T18:59"),
            ("2024-11-09T10:53:00+00:00", "2024-11-09T23:59:00+00:00"),
        ),
    ],
)
def test_event_has_the_utc_instants(receive_email, route, local_times, expected_instants):
    segment = build_segment(
        from_iata=route[0], to_iata=route[1], dep=local_times[0], arr=local_times[1]
    )

    [event] = list_events(receive_email({"segments": [segment]}))

    assert (event.start.isoformat(), event.end.isoformat()) == expected_instants


def test_each_flight_has_one_event_in_travel_order(receive_email):
    events = list_events(receive_email({"segments": [RETURN_SEGMENT, build_segment()]}))

    assert [event["summary"] for event in events] == [
        "Flight AI 2993: Delhi to Mumbai",
        "Flight AI 2440: Mumbai to Delhi",
    ]


def test_route_flown_twice_has_two_uids(receive_email):
    events = list_events(receive_email({"segments": [build_segment(), LATER_SEGMENT]}))

    assert len({event["uid"] for event in events}) == 2


def test_retimed_flight_has_the_same_uid_and_a_higher_sequence(receive_email):
    [first] = list_events(receive_email())

    [second] = list_events(receive_email({"segments": [build_segment(dep="2027-01-22T08:45")]}))

    assert second.start > first.start
    assert (second["uid"], second["sequence"]) == (first["uid"], first["sequence"] + 1)


def test_reissued_flight_has_the_same_uid_and_a_higher_sequence(receive_email):
    [first] = list_events(receive_email())
    passenger = build_passenger(1, replaces_ticket_number=TICKET_NUMBER)
    reissue = {"issue_date": "2025-01-12", "passengers": [passenger], "segments": [LATER_SEGMENT]}

    [second] = list_events(receive_email(reissue, ticket_numbers=[passenger["ticket_number"]]))

    assert (second["uid"], second["sequence"]) == (first["uid"], first["sequence"] + 1)


def test_cancelled_flight_cancels_its_event(receive_email):
    [event] = list_events(receive_email({"segments": [build_segment(status="UN")]}))

    assert event["status"] == "CANCELLED"


@pytest.mark.parametrize("changes", [{"dep": None, "arr": None}, {"from_iata": "QQQ"}])
def test_flight_without_a_departure_instant_has_no_calendar_file(receive_email, changes):
    message = receive_email({"segments": [build_segment(**changes)]})

    assert list_parts(message, "text/calendar") == []


def test_flight_to_an_unknown_airport_has_no_end(receive_email):
    [event] = list_events(receive_email({"segments": [build_segment(to_iata="QQQ")]}))

    assert "dtend" not in event
