"""An agency's team: invitations, roles, PCC access and deactivation."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, Connection, case, delete, exists, func, insert, select, update

from farefold.agencies.locks import lock_agency
from farefold.agencies.models import AgencyRow, PccRow
from farefold.agencies.pccs import load_pcc_ids_by_code
from farefold.agencies.sub_agencies import require_sub_agency
from farefold.auth import codes
from farefold.auth.caller import Caller
from farefold.auth.models import OneTimeCodeRow
from farefold.auth.sign_ins import end_user_sign_ins
from farefold.auth.throttles import Throttle
from farefold.database import Database
from farefold.errors import ConflictError, InvalidRequestError, NotFoundError
from farefold.live.changes import record_change
from farefold.users.creation import insert_user
from farefold.users.models import UserPccRow, UserRow
from farefold.users.schemas import TeamMember, UserAssignment, UserInvitation, UserUpdate

MAX_USER_COUNT = 1000
INVITATIONS_PER_AGENCY = Throttle("invitations_per_agency", 100, timedelta(hours=1))


@dataclass(frozen=True)
class IssuedInvitation:
    member: TeamMember
    agency_id: str
    code: str
    agency_name: str
    inviter_name: str


def list_users(database: Database, agency_id: str) -> list[TeamMember]:
    with database.read() as connection:
        return _load_members(connection, UserRow.agency_id == agency_id)


def invite_user(
    database: Database, secret_key: str, caller: Caller, request: UserInvitation
) -> IssuedInvitation:
    with database.write() as connection:
        lock_agency(connection, caller.agency_id)
        user_count = connection.execute(
            select(func.count()).where(UserRow.agency_id == caller.agency_id)
        ).scalar_one()
        if user_count >= MAX_USER_COUNT:
            raise ConflictError(f"an agency can have at most {MAX_USER_COUNT} users")
        user_id = insert_user(
            connection,
            caller.agency_id,
            email=request.email,
            display_name=request.display_name,
            role=request.role,
        )
        _save_assignment(connection, caller.agency_id, user_id, request)
        return _issue_invitation(connection, secret_key, caller, user_id)


def resend_invitation(
    database: Database, secret_key: str, caller: Caller, user_id: str
) -> IssuedInvitation:
    with database.write() as connection:
        lock_agency(connection, caller.agency_id)
        member = _get_member(connection, caller.agency_id, user_id)
        if member.invitation_status == "accepted":
            raise ConflictError(f"user {user_id} has set a password", code="invitation_accepted")
        if not member.active:
            raise InvalidRequestError(f"user {user_id} is deactivated")
        return _issue_invitation(connection, secret_key, caller, user_id)


def record_undelivered_invitation(
    database: Database, secret_key: str, invitation: IssuedInvitation
) -> None:
    with database.write() as connection:
        record_change(connection, invitation.agency_id, "account")
        codes.record_delivery_failure(connection, secret_key, invitation.member.id, invitation.code)


def update_user(
    database: Database, agency_id: str, user_id: str, changes: UserUpdate
) -> TeamMember:
    with database.write() as connection:
        lock_agency(connection, agency_id)
        _get_member(connection, agency_id, user_id)
        _save_assignment(connection, agency_id, user_id, changes)
        connection.execute(
            update(UserRow).where(UserRow.id == user_id).values(active=changes.active)
        )
        _require_administrator(connection, agency_id)
        if not changes.active:
            end_user_sign_ins(connection, user_id)
            codes.revoke_codes(connection, user_id)
        record_change(connection, agency_id, "account")
        return _get_member(connection, agency_id, user_id)


def _save_assignment(
    connection: Connection, agency_id: str, user_id: str, assignment: UserAssignment
) -> None:
    if assignment.sub_agency_id:
        require_sub_agency(connection, agency_id, assignment.sub_agency_id)
    pcc_ids_by_code = load_pcc_ids_by_code(connection, agency_id)
    has_all_pccs = assignment.role == "admin" or assignment.pcc_codes is None
    visible_codes = set(pcc_ids_by_code if has_all_pccs else assignment.pcc_codes or ())
    if unknown_codes := visible_codes - pcc_ids_by_code.keys():
        raise NotFoundError(f"the agency has no PCC {min(unknown_codes)}")
    if assignment.default_pcc and assignment.default_pcc not in visible_codes:
        raise InvalidRequestError(
            f"default_pcc: {assignment.default_pcc} is not a PCC that the user can see"
        )
    connection.execute(
        update(UserRow)
        .where(UserRow.id == user_id)
        .values(
            display_name=assignment.display_name,
            role=assignment.role,
            sub_agency_id=assignment.sub_agency_id,
            default_pcc=assignment.default_pcc,
            has_all_pccs=has_all_pccs,
        )
    )
    connection.execute(delete(UserPccRow).where(UserPccRow.user_id == user_id))
    if visible_codes and not has_all_pccs:
        connection.execute(
            insert(UserPccRow),
            [{"user_id": user_id, "pcc_id": pcc_ids_by_code[code]} for code in visible_codes],
        )


def _require_administrator(connection: Connection, agency_id: str) -> None:
    """Raise unless an administrator of the agency can sign in; an invited one cannot yet."""
    has_administrator = exists().where(
        UserRow.agency_id == agency_id,
        UserRow.role == "admin",
        UserRow.active,
        UserRow.password_hash.is_not(None),
    )
    if not connection.scalar(select(has_administrator)):
        raise ConflictError(
            "the last administrator cannot be demoted or deactivated", code="last_administrator"
        )


def _issue_invitation(
    connection: Connection, secret_key: str, caller: Caller, user_id: str
) -> IssuedInvitation:
    INVITATIONS_PER_AGENCY.count_attempt(connection, caller.agency_id)
    code = codes.issue_code(connection, secret_key, user_id, "invitation")
    record_change(connection, caller.agency_id, "account")
    agency_name, inviter_name = connection.execute(
        select(AgencyRow.name, UserRow.display_name)
        .join_from(UserRow, AgencyRow)
        .where(UserRow.id == caller.user_id)
    ).one()
    member = _get_member(connection, caller.agency_id, user_id)
    return IssuedInvitation(member, caller.agency_id, code, agency_name, inviter_name)


def _get_member(connection: Connection, agency_id: str, user_id: str) -> TeamMember:
    members = _load_members(connection, (UserRow.agency_id == agency_id) & (UserRow.id == user_id))
    if not members:
        raise NotFoundError(f"the agency has no user with id {user_id}")
    return members[0]


def _load_members(connection: Connection, user_filter: ColumnElement[bool]) -> list[TeamMember]:
    pcc_codes_by_user_id: defaultdict[str, list[str]] = defaultdict(list)
    for user_id, pcc_code in connection.execute(
        select(UserRow.id, PccRow.code)
        .join_from(UserRow, UserPccRow)
        .join(PccRow, PccRow.id == UserPccRow.pcc_id)
        .where(user_filter)
        .order_by(PccRow.code)
    ):
        pcc_codes_by_user_id[user_id].append(pcc_code)

    has_usable_invitation = exists().where(
        OneTimeCodeRow.user_id == UserRow.id,
        OneTimeCodeRow.purpose == "invitation",
        codes.build_usable_code_filter(),
    )
    invitation_status = case(
        (UserRow.password_hash.is_not(None), "accepted"),
        (has_usable_invitation.where(OneTimeCodeRow.has_delivery_failed), "undelivered"),
        (has_usable_invitation, "pending"),
        else_="expired",
    )
    rows = connection.execute(
        select(UserRow, invitation_status.label("invitation_status"))
        .where(user_filter)
        .order_by(func.lower(UserRow.display_name), UserRow.email)
    ).mappings()
    return [
        TeamMember.model_validate(
            {**row, "pcc_codes": None if row["has_all_pccs"] else pcc_codes_by_user_id[row["id"]]}
        )
        for row in rows
    ]
