from sqlalchemy import Connection, select

from farefold.agencies.models import AgencyRow


def lock_agency(connection: Connection, agency_id: str) -> None:
    """Serialise this transaction with the agency's other locking transactions."""
    # FOR NO KEY UPDATE does not block the inserts of rows that reference the agency.
    connection.execute(
        select(AgencyRow.id).where(AgencyRow.id == agency_id).with_for_update(key_share=True)
    )
