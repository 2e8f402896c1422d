from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from farefold.tickets.models import TicketRow
from farefold.tickets.stored import StoredTicket
from tests.factories import create_agency
from tests.ticket_factories import (
    build_flat_fare,
    build_passenger,
    build_segment,
    build_ticket,
    import_tickets,
)

TICKET_NUMBERS = [build_passenger(index)["ticket_number"] for index in range(4)]


@st.composite
def draw_record(draw):
    passengers = [
        build_passenger(
            index,
            fare=build_flat_fare(1000 + index),
            status=draw(st.sampled_from(["issued", "issued", "void"])),
            replaces_ticket_number=draw(st.sampled_from([None, *TICKET_NUMBERS[:index]])),
        )
        for index in draw(st.lists(st.integers(0, 3), min_size=1, max_size=3, unique=True))
    ]
    return build_ticket(
        pnr=draw(st.sampled_from(["AB12CD", "EF34GH"])),
        issue_date=draw(st.sampled_from(["2025-01-10", "2025-01-11"])),
        endorsement=draw(st.sampled_from([None, "NON REF", "NON END"])),
        passengers=passengers,
        segments=[build_segment(flight_no=draw(st.sampled_from(["101", "102"])), seat="14A")],
    )


def read_tickets(database, agency_id):
    statement = select(TicketRow.document).filter_by(agency_id=agency_id)
    with database.read() as connection:
        documents = connection.scalars(statement.order_by(TicketRow.pnr, TicketRow.issue_date))
        return [StoredTicket.model_validate_json(d).model_dump(exclude={"id"}) for d in documents]


@settings(
    derandomize=True,
    max_examples=60,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(records=st.lists(draw_record(), min_size=2, max_size=6, unique_by=str))
def test_records_in_one_file_equal_records_in_a_file_each(database, records):
    expected_agency_id, agency_id = create_agency(database), create_agency(database)
    for record in records:
        import_tickets(database, expected_agency_id, record)

    import_tickets(database, agency_id, *records)

    assert read_tickets(database, agency_id) == read_tickets(database, expected_agency_id)
