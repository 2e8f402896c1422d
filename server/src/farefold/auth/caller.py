"""The signed-in user, read from the database on each request so that changes apply at once."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from sqlalchemy import Connection, bindparam, exists, select

from farefold.agencies.models import AgencyRow, PccRow
from farefold.auth.models import SignInRow
from farefold.errors import UnauthorizedError
from farefold.users.models import UserPccRow, UserRow
from farefold.users.schemas import Role


@dataclass(frozen=True)
class Caller:
    sign_in_id: str
    user_id: str
    agency_id: str
    sub_agency_id: str | None
    role: Role
    time_zone: ZoneInfo
    pcc_codes: frozenset[str]


_IS_PCC_GRANTED = exists().where(UserPccRow.user_id == UserRow.id, UserPccRow.pcc_id == PccRow.id)
_SELECT_CALLER = (
    select(
        UserRow.id,
        UserRow.agency_id,
        UserRow.sub_agency_id,
        UserRow.role,
        AgencyRow.time_zone,
        PccRow.code,
    )
    .select_from(SignInRow)
    .join(UserRow, UserRow.id == SignInRow.user_id)
    .join(AgencyRow, AgencyRow.id == UserRow.agency_id)
    .outerjoin(
        PccRow, (PccRow.agency_id == UserRow.agency_id) & (UserRow.has_all_pccs | _IS_PCC_GRANTED)
    )
    .where(SignInRow.id == bindparam("sign_in_id"), UserRow.active)
)


def load_caller(connection: Connection, sign_in_id: str) -> Caller:
    rows = connection.execute(_SELECT_CALLER, {"sign_in_id": sign_in_id}).all()
    if not rows:
        raise UnauthorizedError("the sign-in has ended")
    user_id, agency_id, sub_agency_id, role, time_zone, _ = rows[0]
    return Caller(
        sign_in_id=sign_in_id,
        user_id=user_id,
        agency_id=agency_id,
        sub_agency_id=sub_agency_id,
        role=role,
        time_zone=ZoneInfo(time_zone),
        pcc_codes=frozenset(row.code for row in rows if row.code),
    )
