from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, StringConstraints

from farefold.fields import Schema, SignInEmail, remove_separators

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128
CODE_LENGTH = 8

Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    Password,
    Field(description=f"Refused with `weak_password` below {MIN_PASSWORD_LENGTH} characters."),
]
OneTimeCode = Annotated[
    str,
    StringConstraints(pattern=f"^[0-9]{{{CODE_LENGTH}}}$"),
    BeforeValidator(remove_separators),
]


class SignInRequest(Schema):
    email: SignInEmail
    password: Password


class AccessToken(Schema):
    access_token: str
    token_type: Literal["bearer"] = "bearer"
    expires_in: int = Field(description="Seconds until this token expires.")


class ResetRequest(Schema):
    email: SignInEmail


class SetPasswordRequest(Schema):
    """Completes a password reset or an invitation."""

    email: SignInEmail
    code: OneTimeCode
    password: NewPassword


class ChangePasswordRequest(Schema):
    current_password: Password
    new_password: NewPassword
