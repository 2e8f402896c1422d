from io import BytesIO

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from farefold.imports.service import import_file
from farefold.tickets.models import TicketKeyRow, TicketNameRow, TicketRow, TicketStatusRow
from tests.factories import create_agency
from tests.imports.parsers.samples import RECORD_NAMES, get_record_path

RECORD_PATHS = [get_record_path(name) for name in RECORD_NAMES]

record_sequences = st.lists(st.sampled_from(RECORD_PATHS), min_size=1, max_size=10, unique=True)
seeded = settings(
    derandomize=True,
    max_examples=25,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)


def import_records(database, agency_id, paths, suffix=b""):
    for path in paths:
        import_file(database, agency_id, path.name, BytesIO(path.read_bytes() + suffix))


def read_ticket_tables(database, agency_id):
    with database.read() as connection:
        return [
            set(connection.execute(select(model).where(model.agency_id == agency_id)))
            for model in (TicketRow, TicketKeyRow, TicketNameRow, TicketStatusRow)
        ]


@seeded
@given(paths=record_sequences, suffix=st.sampled_from([b"", b"\r\n"]))
def test_importing_files_twice_equals_importing_them_once(database, paths, suffix):
    """With a suffix, the files have new digests, and their events are applied again."""
    agency_id = create_agency(database)
    import_records(database, agency_id, paths)
    expected_tables = read_ticket_tables(database, agency_id)

    import_records(database, agency_id, paths, suffix)

    assert read_ticket_tables(database, agency_id) == expected_tables
