import pytest

from farefold.errors import InvalidFileError
from farefold.tickets.service import record_email_outcome
from tests.ticket_factories import (
    TICKET_NUMBER,
    build_flat_fare,
    build_passenger,
    build_segment,
    create_ticket,
    fetch_ticket,
    report_status,
)

ASHA = build_passenger(0)
KABIR = build_passenger(1, name="RAO/KABIR MSTR")
MIRA = build_passenger(2, name="RAO/MIRA MISS")
DEV = build_passenger(3, name="RAO/DEV MR")
FEEDER_SEGMENT = build_segment(
    flight_no="454", from_iata="ATQ", to_iata="DEL", dep="2027-01-22T05:00", arr="2027-01-22T06:05"
)


@pytest.fixture
def merge_records(client, database, agent):
    """Import each record as its own file, and return the last one's Ticket."""

    def merge(*records):
        ticket_ids = [create_ticket(database, agent.agency_id, **record) for record in records]
        return fetch_ticket(client, agent, ticket_ids[-1])

    return merge


def list_indexes_and_names(ticket):
    return [(passenger["index"], passenger["name"]) for passenger in ticket["passengers"]]


def test_second_record_adds_its_passenger_with_the_next_index(merge_records):
    ticket = merge_records({"passengers": [ASHA]}, {"passengers": [KABIR | {"index": 0}]})

    assert list_indexes_and_names(ticket) == [(0, "RAO/ASHA MS"), (1, "RAO/KABIR MSTR")]


def test_resent_record_does_not_renumber_passengers(merge_records):
    ticket = merge_records(
        {"passengers": [ASHA, KABIR]}, {"passengers": [KABIR | {"index": 0}, ASHA | {"index": 1}]}
    )

    assert list_indexes_and_names(ticket) == [(0, "RAO/ASHA MS"), (1, "RAO/KABIR MSTR")]


def test_coupons_stay_on_their_flights(merge_records):
    ticket = merge_records(
        {"passengers": [ASHA | {"coupons": [{"segment_index": 0, "seat": "14A"}]}]},
        {"passengers": [KABIR], "segments": [FEEDER_SEGMENT, build_segment()]},
    )

    flights = [
        [
            ticket["segments"][coupon["segment_index"]]["flight_no"]
            for coupon in passenger["coupons"]
        ]
        for passenger in ticket["passengers"]
    ]
    assert flights == [["2993"], ["454", "2993"]]


def test_segment_seat_stays_with_the_only_passenger_of_its_record(merge_records):
    ticket = merge_records(
        {"passengers": [ASHA], "segments": [build_segment(seat="14A")]},
        {"passengers": [KABIR], "segments": [build_segment(seat="14B")]},
    )

    assert [p["coupons"][0]["seat"] for p in ticket["passengers"]] == ["14A", "14B"]


def test_retimed_flight_replaces_the_stored_one(merge_records):
    ticket = merge_records({}, {"segments": [build_segment(dep="2027-01-22T09:00")]})

    assert [segment["dep"] for segment in ticket["segments"]] == ["2027-01-22T09:00"]


def test_record_without_optional_values_keeps_the_stored_ones(merge_records):
    ticket = merge_records({"endorsement": "NON REF"}, {"segments": []})

    assert (ticket["endorsement"], len(ticket["segments"])) == ("NON REF", 1)


def test_record_without_conjunction_numbers_keeps_the_stored_ones(merge_records):
    ticket = merge_records(
        {"passengers": [ASHA | {"conjunction_ticket_numbers": ["0981234567899"]}]}, {}
    )

    assert ticket["passengers"][0]["conjunction_ticket_numbers"] == ["0981234567899"]


def test_repeated_open_segments_stay_separate(merge_records):
    outbound = {"carrier": "AI", "from_iata": "DEL", "to_iata": "BOM"}
    inbound = {"carrier": "AI", "from_iata": "BOM", "to_iata": "DEL"}
    segments = [outbound, inbound, outbound]

    ticket = merge_records(
        {"passengers": [ASHA], "segments": segments}, {"passengers": [KABIR], "segments": segments}
    )

    indexes = [[coupon["segment_index"] for coupon in p["coupons"]] for p in ticket["passengers"]]
    assert indexes == [[0, 1, 2], [0, 1, 2]]


@pytest.mark.parametrize("later_baggage", ["0PC", None])
def test_segment_baggage_stays_with_the_passengers_of_its_record(merge_records, later_baggage):
    ticket = merge_records(
        {
            "passengers": [ASHA | {"coupons": [{"segment_index": 0}]}],
            "segments": [build_segment(baggage="25K")],
        },
        {"passengers": [KABIR], "segments": [build_segment(baggage=later_baggage)]},
    )

    segment_baggage = ticket["segments"][0]["baggage"]
    baggage = [p["coupons"][0]["baggage"] or segment_baggage for p in ticket["passengers"]]
    assert baggage == ["25K", later_baggage]


def test_endorsements_of_two_records_are_both_kept(merge_records):
    ticket = merge_records(
        {"passengers": [ASHA], "endorsement": "NON REF"},
        {"passengers": [KABIR], "endorsement": "CHD VALID WITH ADT"},
    )

    assert ticket["endorsement"] == "NON REF / CHD VALID WITH ADT"


@pytest.mark.parametrize("field_name", ["endorsement", "tour_code", "fare_rules"])
def test_terms_of_a_void_ticket_do_not_pass_to_its_successor(
    merge_records, database, agent, field_name
):
    report_status(database, agent.agency_id, "void", ASHA["ticket_number"])

    ticket = merge_records({"passengers": [ASHA], field_name: "OLD"}, {"passengers": [KABIR]})

    assert ticket[field_name] is None


def test_void_of_a_reissue_restores_the_old_endorsement(client, database, agent):
    reissue = build_passenger(1, replaces_ticket_number=ASHA["ticket_number"])
    create_ticket(database, agent.agency_id, endorsement="OLD")
    ticket_id = create_ticket(database, agent.agency_id, passengers=[reissue], endorsement="NEW")

    report_status(database, agent.agency_id, "void", reissue["ticket_number"])

    assert fetch_ticket(client, agent, ticket_id)["endorsement"] == "OLD"


def test_passenger_after_the_last_index_is_refused(merge_records):
    with pytest.raises(InvalidFileError, match="index 10000"):
        merge_records({"passengers": [ASHA | {"index": 9999}]}, {"passengers": [KABIR]})


def test_one_passenger_records_keep_their_own_fares(merge_records):
    ticket = merge_records(
        {"passengers": [ASHA], "fare": build_flat_fare(5000)},
        {"passengers": [KABIR], "fare": build_flat_fare(3000)},
    )

    totals = [passenger["fare"]["total"] for passenger in ticket["passengers"]]
    assert (totals, ticket["fare"]["total"]) == (["5000.00", "3000.00"], "8000.00")


def test_fare_of_a_later_passenger_joins_the_shared_fare(merge_records):
    ticket = merge_records(
        {"passengers": [ASHA, KABIR], "fare": build_flat_fare(8000)},
        {"passengers": [MIRA], "fare": build_flat_fare(1000)},
    )

    assert (ticket["fare"]["total"], ticket["shared_fare_ticket_count"]) == ("9000.00", 3)


def test_wholly_void_shared_fare_counts_in_no_total(merge_records, database, agent):
    report_status(database, agent.agency_id, "void", "0981234567890", "0981234567891")

    ticket = merge_records(
        {"passengers": [ASHA, KABIR], "fare": build_flat_fare(8000)},
        {"passengers": [MIRA, DEV], "fare": build_flat_fare(7000)},
    )

    assert (ticket["fare"]["total"], ticket["shared_fare_ticket_count"]) == ("7000.00", 2)


def test_other_fare_for_part_of_a_shared_fare_is_refused(merge_records):
    with pytest.raises(InvalidFileError, match="share one fare"):
        merge_records(
            {"passengers": [ASHA, KABIR], "fare": build_flat_fare(8000)},
            {"passengers": [ASHA], "fare": build_flat_fare(4000)},
        )


def test_fares_in_two_currencies_are_refused(merge_records):
    with pytest.raises(InvalidFileError, match="INR and USD"):
        merge_records(
            {"passengers": [ASHA]}, {"passengers": [KABIR], "fare": build_flat_fare(50, "USD")}
        )


def test_split_moves_the_passenger_out_of_the_old_pnr(client, database, agent):
    ticket_id = create_ticket(database, agent.agency_id, passengers=[ASHA, KABIR])

    create_ticket(database, agent.agency_id, pnr="EF34GH", passengers=[ASHA])

    assert list_indexes_and_names(fetch_ticket(client, agent, ticket_id)) == [(1, "RAO/KABIR MSTR")]


def test_split_keeps_the_email_status(client, database, agent):
    ticket_id = create_ticket(database, agent.agency_id, passengers=[ASHA, KABIR])
    with database.write() as connection:
        record_email_outcome(connection, agent.agency_id, ticket_id, [TICKET_NUMBER], "sent")

    new_id = create_ticket(database, agent.agency_id, pnr="EF34GH", passengers=[ASHA])

    assert fetch_ticket(client, agent, new_id)["passengers"][0]["email_status"] == "sent"


def test_split_does_not_give_a_shared_seat_to_the_remaining_passenger(client, database, agent):
    segments = [build_segment(seat="14A")]
    ticket_id = create_ticket(
        database, agent.agency_id, passengers=[ASHA, KABIR], segments=segments
    )

    create_ticket(database, agent.agency_id, pnr="EF34GH", passengers=[ASHA])

    assert fetch_ticket(client, agent, ticket_id)["segments"][0]["seat"] is None


def test_booking_whose_passengers_all_moved_is_removed(client, database, agent):
    ticket_id = create_ticket(database, agent.agency_id)

    create_ticket(database, agent.agency_id, pnr="EF34GH")

    assert fetch_ticket(client, agent, ticket_id)["code"] == "not_found"


def test_ticket_number_on_another_date_leaves_the_old_booking_whole(client, database, agent):
    ticket_id = create_ticket(database, agent.agency_id)

    create_ticket(database, agent.agency_id, pnr="EF34GH", issue_date="2025-02-01")

    assert list_indexes_and_names(fetch_ticket(client, agent, ticket_id)) == [(0, "RAO/ASHA MS")]
