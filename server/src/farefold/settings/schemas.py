import re
from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from farefold.fields import EmailOrEmpty, Line, MarkupValue, Paragraph, Schema, UploadUrl

MAX_TERMS_LENGTH = 1000
MAX_MARKUP_PERCENT = 100
WEBSITE_PATTERN = re.compile(
    r"(https?://)?([^\s/:@.?#]+\.)+[^\s/:@.?#]{2,}(:\d+)?([/?#]\S*)?", re.I
)

ClassDisplay = Literal["rbd", "cabin", "both"]
MarkupType = Literal["fixed", "percent"]
# Each has a contrast of at least 7:1 on white, so that it stays legible in greyscale.
BrandColor = Literal[
    "#14509e", "#0f5c63", "#1d5c34", "#8a3b0a", "#9b1c2c", "#82205e", "#4b3591", "#2b3340"
]


def _check_website(website: str) -> str:
    if website and not WEBSITE_PATTERN.fullmatch(website):
        raise ValueError("must be a web address, such as example.com or https://example.com/help")
    return website


class Toggles(Schema):
    show_fare: bool
    show_tax: bool
    show_gst: bool
    show_endorsement: bool
    show_ob_fees: bool
    show_co2: bool
    show_fare_rules: bool
    show_baggage: bool
    show_seats: bool
    show_meals: bool
    show_barcode: bool
    show_header_banner: bool
    show_footer_banner: bool
    show_logo: bool
    show_tour_code: bool
    show_markup_codes: bool
    show_passenger_contact: bool


class Texts(Schema):
    agency_name: Line
    address1: Line
    address2: Line
    city: Line
    phone: Line
    email: EmailOrEmpty
    website: Annotated[Line, AfterValidator(_check_website)]
    gst_label: Line
    header_text: Line
    footer_text: Line
    terms_text: Annotated[Paragraph, Field(max_length=MAX_TERMS_LENGTH)]
    support_note: Line
    markup_prefix: Line
    markup_suffix: Line


class SettingsValues(Schema):
    toggles: Toggles
    texts: Texts
    class_display: ClassDisplay
    markup_type: MarkupType
    markup_value: MarkupValue
    tour_code: Line
    brand_color: BrandColor
    logo_url: UploadUrl | None
    header_banner_url: UploadUrl | None
    footer_banner_url: UploadUrl | None


class AgencySettingsUpdate(SettingsValues):
    updated_at: AwareDatetime | None = Field(description="The value that the form was loaded with.")

    @model_validator(mode="after")
    def check_markup_percent(self) -> Self:
        if self.markup_type == "percent" and self.markup_value > MAX_MARKUP_PERCENT:
            raise ValueError(
                f"markup_value must be at most {MAX_MARKUP_PERCENT} when markup_type is percent"
            )
        return self


class AgencySettings(SettingsValues):
    updated_at: datetime | None = Field(description="Null until the first save.")
    updated_at_local: str | None
    updated_by: str | None = Field(description="The id of the user who saved last.")
    updated_by_name: str | None
