from datetime import date, datetime
from typing import Literal

from pydantic import EmailStr, Field

from farefold.fields import CurrencyCode, Line, PccCode, RequiredLine, Schema, UploadUrl
from farefold.users.schemas import User

MirTimeZone = Literal["utc", "local"]


class AgencyUpdate(Schema):
    iata_code: Line | None = Field(description="7 or 8 digits.")
    gst_number: Line | None = Field(description="A GSTIN with a valid check character.")
    currency: CurrencyCode
    time_zone: Line = Field(description="An IANA time zone.")
    mir_time_zone: MirTimeZone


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
    email: EmailStr | Literal[""]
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
