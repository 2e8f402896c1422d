from datetime import datetime
from typing import Literal

from pydantic import Field

from farefold.fields import RequiredLine, Schema
from farefold.imports.events import ImportFormat

ImportOutcome = Literal["imported", "duplicate", "skipped", "refused"]


class ImportResult(Schema):
    outcome: ImportOutcome
    format: ImportFormat | None = None
    booking_count: int = 0
    issued_count: int = Field(default=0, description="Tickets in the file's issue records.")
    voided_count: int = 0
    refunded_count: int = 0
    reinstated_count: int = 0
    pnr: str | None = Field(default=None, description="The first booking's PNR.")
    detail: str | None = Field(default=None, description="Why the file was skipped or refused.")


class ImportLog(ImportResult):
    id: str
    file_name: str
    created_at: datetime
    created_at_local: str


class UnlistedPcc(Schema):
    """A PCC that has imported tickets but is not in the agency's list."""

    code: str
    booking_count: int


class ImportOverview(Schema):
    recent_imports: list[ImportLog]
    unlisted_pccs: list[UnlistedPcc]


class ImportKeyCreate(Schema):
    label: RequiredLine


class ImportKey(Schema):
    id: str
    label: str
    key_suffix: str = Field(description="The last four characters of the key.")
    created_at_local: str
    last_used_at_local: str | None


class CreatedImportKey(ImportKey):
    key: str = Field(description="Returned once; the server keeps only its hash.")
