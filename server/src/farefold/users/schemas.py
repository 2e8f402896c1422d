from typing import Literal

from pydantic import Field

from farefold.fields import Id, PccCode, RequiredLine, Schema, SignInEmail

Role = Literal["admin", "agent"]


class UserAssignment(Schema):
    display_name: RequiredLine
    role: Role
    sub_agency_id: Id | None
    default_pcc: PccCode | None
    pcc_codes: list[PccCode] | None = Field(
        max_length=200, description="The PCCs that the user can see; null for all of the agency's."
    )


class UserInvitation(UserAssignment):
    email: SignInEmail


class UserUpdate(UserAssignment):
    active: bool


class User(Schema):
    id: str
    email: str
    display_name: str
    role: Role
    sub_agency_id: str | None
    default_pcc: str | None
    active: bool


class TeamMember(User):
    pcc_codes: list[str] | None
    invitation_status: Literal["pending", "undelivered", "expired", "accepted"] = Field(
        description="`undelivered`: the email with the latest code could not be sent."
    )
