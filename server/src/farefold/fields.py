"""Base models and constrained field types that the features' schemas share."""

import re
from collections.abc import Iterable, Mapping
from decimal import Decimal
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)

# Control characters and Unicode line separators break mail headers, and PostgreSQL refuses NUL.
SINGLE_LINE_PATTERN = "^[^\\x00-\\x1f\\x7f-\\x9f\u2028\u2029]*$"
MULTILINE_PATTERN = r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$"
UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
MAX_TEXT_LENGTH = 200
MAX_MARKUP_VALUE = 1_000_000
MAX_REPORTED_ERROR_COUNT = 5


class Schema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def remove_separators(value: object) -> object:
    return re.sub(r"[\s\u2010-\u2015-]", "", value) if isinstance(value, str) else value


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Return the location and cause of the first errors, without the rejected values."""
    descriptions = [
        f"{'.'.join(map(str, error['loc']))}: {error['msg'].removeprefix('Value error, ')}"
        for error in list(errors)[:MAX_REPORTED_ERROR_COUNT]
    ]
    return "; ".join(description.removeprefix(": ") for description in descriptions)


BlankAsNone = BeforeValidator(convert_blank_to_none)

Id = Annotated[str, StringConstraints(pattern=f"^{UUID_PATTERN}$")]
UploadUrl = Annotated[str, StringConstraints(pattern=f"^/uploads/{UUID_PATTERN}$")]
Line = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_TEXT_LENGTH, pattern=SINGLE_LINE_PATTERN
    ),
]
RequiredLine = Annotated[Line, StringConstraints(min_length=1)]
# Each use adds its own max_length.
Paragraph = Annotated[str, StringConstraints(strip_whitespace=True, pattern=MULTILINE_PATTERN)]
EmailOrEmpty = Annotated[
    EmailStr | Literal[""],
    BeforeValidator(lambda value: value.strip() if isinstance(value, str) else value),
]
SignInEmail = Annotated[EmailStr, AfterValidator(str.lower)]
PccCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern="^[A-Za-z0-9]{3,9}$")
]
Pnr = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern="^[A-Za-z0-9]{6}$")
]
TicketNumber = Annotated[
    str, StringConstraints(pattern="^[0-9]{13}$"), BeforeValidator(remove_separators)
]
CurrencyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern="^[A-Za-z]{3}$")
]
MarkupValue = Annotated[
    Decimal,
    Field(ge=0, le=MAX_MARKUP_VALUE, decimal_places=2),
    AfterValidator(lambda value: abs(value).quantize(Decimal("0.01"))),
]
