"""Agencies and signed-in users, written straight to the database."""

from dataclasses import dataclass

from sqlalchemy import insert

from farefold import clock
from farefold.agencies.models import AgencyRow, PccRow
from farefold.auth.models import SignInRow
from farefold.auth.tokens import SIGN_IN_LIFETIME, create_access_token
from farefold.orm import generate_id
from farefold.users.models import UserRow

SECRET_KEY = "test-secret-key-0123456789-abcdefghij"
PCC = "DEL1A2B"


@dataclass(frozen=True)
class SignedInUser:
    id: str
    agency_id: str
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def insert_row(database, model, **values):
    row_id = generate_id()
    with database.write() as connection:
        connection.execute(insert(model).values(id=row_id, **values))
    return row_id


def create_agency(database, name="Sahyadri Journeys", pcc_codes=(PCC,), **values):
    agency_id = insert_row(database, AgencyRow, name=name, **values)
    for code in pcc_codes:
        insert_row(database, PccRow, agency_id=agency_id, code=code, label="")
    return agency_id


def create_user(database, agency_id, **values):
    values = {
        "email": f"user-{generate_id()[:8]}@agency.example",
        "role": "agent",
        "display_name": "Test User",
        "password_hash": "not-a-hash",
        **values,
    }
    user_id = insert_row(database, UserRow, agency_id=agency_id, **values)
    return SignedInUser(user_id, agency_id, values["email"], create_token(database, user_id))


def create_token(database, user_id):
    expires_at = clock.get_utc_now() + SIGN_IN_LIFETIME
    sign_in_id = insert_row(database, SignInRow, user_id=user_id, expires_at=expires_at)
    return create_access_token(SECRET_KEY, sign_in_id, expires_at).access_token
