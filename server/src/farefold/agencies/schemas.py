from datetime import date, datetime
from typing import Literal

from pydantic import Field, field_validator

from farefold.agencies.identifiers import parse_gstin, parse_iata_code, parse_time_zone
from farefold.auth.schemas import NewPassword
from farefold.fields import (
    CurrencyCode,
    EmailOrEmpty,
    Line,
    PccCode,
    RequiredLine,
    Schema,
    SignInEmail,
    UploadUrl,
)
from farefold.users.schemas import User

MirTimeZone = Literal["utc", "local"]


class AgencyCreate(Schema):
    name: RequiredLine
    admin_name: RequiredLine
    admin_email: SignInEmail
    password: NewPassword


class AgencyUpdate(Schema):
    iata_code: Line | None = Field(description="7 or 8 digits.")
    gst_number: Line | None = Field(description="A GSTIN with a valid check character.")
    currency: CurrencyCode
    time_zone: Line = Field(description="An IANA time zone.")
    mir_time_zone: MirTimeZone

    @field_validator("iata_code")
    @classmethod
    def validate_iata_code(cls, value: str | None) -> str | None:
        return parse_iata_code(value) if value else None

    @field_validator("gst_number")
    @classmethod
    def validate_gst_number(cls, value: str | None) -> str | None:
        return parse_gstin(value) if value else None

    @field_validator("time_zone")
    @classmethod
    def validate_time_zone(cls, value: str) -> str:
        return parse_time_zone(value)


class Agency(Schema):
    id: str
    name: str
    iata_code: str | None
    gst_number: str | None
    currency: str
    time_zone: str
    mir_time_zone: MirTimeZone
    created_at: datetime


class PccCreate(Schema):
    code: PccCode
    label: Line = ""


class DefaultPccUpdate(Schema):
    code: PccCode | None


class Pcc(Schema):
    id: str
    code: str
    label: str
    created_at: datetime


class SubAgencyUpdate(Schema):
    name: RequiredLine
    address1: Line
    address2: Line
    phone: Line
    email: EmailOrEmpty
    logo_url: UploadUrl | None


class SubAgency(Schema):
    id: str
    name: str
    address1: str
    address2: str
    phone: str
    email: str
    logo_url: str | None


class Me(Schema):
    user: User
    agency: Agency
    sub_agency: SubAgency | None
    pccs: list[Pcc] = Field(description="The agency's PCCs that the user can see.")
    today: date = Field(description="In the agency's time zone.")
    seconds_until_tomorrow: int
    support_email: str
