"""Creates and edits an agency, and describes it to a signed-in user."""

import math
from datetime import UTC, datetime, time, timedelta

from sqlalchemy import insert, select, update

from farefold import clock
from farefold.agencies.models import AgencyRow, SubAgencyRow
from farefold.agencies.pccs import load_visible_pccs
from farefold.agencies.schemas import Agency, AgencyCreate, AgencyUpdate, Me, SubAgency
from farefold.auth.caller import Caller
from farefold.auth.passwords import hash_password, require_strong_password
from farefold.database import Database
from farefold.live.changes import record_change
from farefold.orm import generate_id
from farefold.users.creation import insert_user
from farefold.users.models import UserRow
from farefold.users.schemas import User


def create_agency(database: Database, request: AgencyCreate) -> str:
    """Create an agency with its first administrator, and return the agency's id."""
    require_strong_password(request.password)
    password_hash = hash_password(request.password)
    agency_id = generate_id()
    with database.write() as connection:
        connection.execute(insert(AgencyRow).values(id=agency_id, name=request.name))
        insert_user(
            connection,
            agency_id,
            email=request.admin_email,
            display_name=request.admin_name,
            role="admin",
            password_hash=password_hash,
        )
    return agency_id


def update_agency(database: Database, agency_id: str, changes: AgencyUpdate) -> Agency:
    with database.write() as connection:
        row = connection.execute(
            update(AgencyRow)
            .where(AgencyRow.id == agency_id)
            .values(changes.model_dump())
            .returning(AgencyRow)
        ).one()
        record_change(connection, agency_id, "account")
    return Agency.model_validate(row)


def get_me(database: Database, caller: Caller, support_email: str) -> Me:
    with database.read() as connection:
        user = connection.execute(select(UserRow).where(UserRow.id == caller.user_id)).one()
        agency = connection.execute(select(AgencyRow).where(AgencyRow.id == user.agency_id)).one()
        sub_agency = None
        if user.sub_agency_id:
            sub_agency = connection.execute(
                select(SubAgencyRow).where(SubAgencyRow.id == user.sub_agency_id)
            ).first()
        pccs = load_visible_pccs(connection, caller)
    now = clock.get_utc_now()
    today = now.astimezone(caller.time_zone).date()
    midnight = datetime.combine(today + timedelta(days=1), time(), caller.time_zone)
    return Me(
        user=User.model_validate(user),
        agency=Agency.model_validate(agency),
        sub_agency=SubAgency.model_validate(sub_agency) if sub_agency else None,
        pccs=pccs,
        today=today,
        seconds_until_tomorrow=math.ceil((midnight.astimezone(UTC) - now).total_seconds()),
        support_email=support_email,
    )
