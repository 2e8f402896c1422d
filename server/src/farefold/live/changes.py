from sqlalchemy import Connection, insert, update

from farefold.agencies.locks import lock_agency
from farefold.live.models import ChangeEventRow
from farefold.live.schemas import Topic


def record_change(connection: Connection, agency_id: str, topic: Topic) -> None:
    """Notify the agency's open sockets, on every worker, once the transaction commits."""
    lock_agency(connection, agency_id)
    result = connection.execute(
        update(ChangeEventRow)
        .where(ChangeEventRow.agency_id == agency_id, ChangeEventRow.topic == topic)
        .values(version=ChangeEventRow.version + 1)
    )
    if result.rowcount == 0:
        connection.execute(
            insert(ChangeEventRow).values(agency_id=agency_id, topic=topic, version=1)
        )
