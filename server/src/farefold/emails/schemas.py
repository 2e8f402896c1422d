from datetime import datetime
from typing import Annotated, Literal

from fastapi import UploadFile
from pydantic import EmailStr, Field, field_validator

from farefold.fields import Id, Paragraph, Pnr, Schema, TicketNumber
from farefold.tickets.source import MAX_PASSENGER_COUNT

MAX_MESSAGE_LENGTH = 2000

DocumentFormat = Literal["separate", "all_in_one", "itinerary", "dgca"]
EmailStatus = Literal["queued", "sent", "failed"]
EmailFailure = Literal[
    "recipient_refused", "message_refused", "server_unavailable", "timeout", "interrupted"
]


class EmailRequest(Schema):
    ticket_id: Id
    pnr: Pnr
    ticket_numbers: list[TicketNumber] = Field(min_length=1, max_length=MAX_PASSENGER_COUNT)
    recipient: EmailStr
    format: DocumentFormat
    message: Annotated[Paragraph, Field(max_length=MAX_MESSAGE_LENGTH)] = ""
    pdf: list[UploadFile] = Field(min_length=1, max_length=MAX_PASSENGER_COUNT)

    @field_validator("message", mode="before")
    @classmethod
    def normalize_line_breaks(cls, message: object) -> object:
        """Count a line break as one character, although form encoding sends it as CRLF."""
        return message.replace("\r\n", "\n") if isinstance(message, str) else message


class EmailLog(Schema):
    id: str
    user_id: str
    user_name: str
    ticket_id: str
    pnr: str
    ticket_numbers: list[str]
    recipient: str
    format: DocumentFormat
    status: EmailStatus
    error: EmailFailure | None
    created_at: datetime
    created_at_local: str
