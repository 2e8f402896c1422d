"""Sub-agencies, whose identity replaces the agency's on their users' documents and emails."""

from sqlalchemy import Connection, delete, func, insert, select, update

from farefold.agencies.locks import lock_agency
from farefold.agencies.models import SubAgencyRow
from farefold.agencies.schemas import SubAgency, SubAgencyUpdate
from farefold.database import Database
from farefold.errors import ConflictError, NotFoundError
from farefold.live.changes import record_change
from farefold.uploads.service import require_upload
from farefold.users.models import UserRow

MAX_SUB_AGENCY_COUNT = 500


def list_sub_agencies(database: Database, agency_id: str) -> list[SubAgency]:
    with database.read() as connection:
        rows = connection.execute(
            select(SubAgencyRow)
            .where(SubAgencyRow.agency_id == agency_id)
            .order_by(func.lower(SubAgencyRow.name), SubAgencyRow.id)
        )
        return [SubAgency.model_validate(row) for row in rows]


def create_sub_agency(database: Database, agency_id: str, details: SubAgencyUpdate) -> SubAgency:
    with database.write() as connection:
        lock_agency(connection, agency_id)
        sub_agency_count = connection.execute(
            select(func.count()).where(SubAgencyRow.agency_id == agency_id)
        ).scalar_one()
        if sub_agency_count >= MAX_SUB_AGENCY_COUNT:
            raise ConflictError(f"an agency can have at most {MAX_SUB_AGENCY_COUNT} sub-agencies")
        require_upload(connection, agency_id, details.logo_url)
        row = connection.execute(
            insert(SubAgencyRow)
            .values(agency_id=agency_id, **details.model_dump())
            .returning(SubAgencyRow)
        ).one()
        record_change(connection, agency_id, "account")
    return SubAgency.model_validate(row)


def update_sub_agency(
    database: Database, agency_id: str, sub_agency_id: str, details: SubAgencyUpdate
) -> SubAgency:
    with database.write() as connection:
        lock_agency(connection, agency_id)
        require_sub_agency(connection, agency_id, sub_agency_id)
        require_upload(connection, agency_id, details.logo_url)
        row = connection.execute(
            update(SubAgencyRow)
            .where(SubAgencyRow.id == sub_agency_id)
            .values(details.model_dump())
            .returning(SubAgencyRow)
        ).one()
        record_change(connection, agency_id, "account")
    return SubAgency.model_validate(row)


def delete_sub_agency(database: Database, agency_id: str, sub_agency_id: str) -> None:
    with database.write() as connection:
        lock_agency(connection, agency_id)
        require_sub_agency(connection, agency_id, sub_agency_id)
        user_count = connection.scalar(
            select(func.count()).where(UserRow.sub_agency_id == sub_agency_id)
        )
        if user_count:
            raise ConflictError(
                f"the sub-agency still has users: {user_count}, deactivated ones included",
                code="sub_agency_in_use",
            )
        connection.execute(delete(SubAgencyRow).where(SubAgencyRow.id == sub_agency_id))
        record_change(connection, agency_id, "account")


def require_sub_agency(connection: Connection, agency_id: str, sub_agency_id: str) -> None:
    if not connection.scalar(
        select(SubAgencyRow.id).where(
            SubAgencyRow.id == sub_agency_id, SubAgencyRow.agency_id == agency_id
        )
    ):
        raise NotFoundError(f"the agency has no sub-agency with id {sub_agency_id}")
