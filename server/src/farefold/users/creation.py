from sqlalchemy import Connection, insert
from sqlalchemy.exc import IntegrityError

from farefold.errors import ConflictError
from farefold.orm import generate_id
from farefold.users.models import UserRow
from farefold.users.schemas import Role


def insert_user(
    connection: Connection,
    agency_id: str,
    *,
    email: str,
    display_name: str,
    role: Role,
    password_hash: str | None = None,
) -> str:
    """Return the new user's id. `email` is unique across all agencies."""
    user_id = generate_id()
    try:
        connection.execute(
            insert(UserRow).values(
                id=user_id,
                agency_id=agency_id,
                email=email,
                display_name=display_name,
                role=role,
                password_hash=password_hash,
            )
        )
    except IntegrityError as error:
        raise ConflictError(
            f"a user with the email {email} already exists", code="duplicate_email"
        ) from error
    return user_id
