"""What every parser returns, and the context that it receives."""

import operator
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field, TypeAdapter

from farefold.fields import TicketNumber
from farefold.tickets.source import SourceTicket

ImportFormat = Literal["json", "air", "mir", "iur"]


@dataclass(frozen=True)
class ParseContext:
    time_zone: ZoneInfo
    mir_times_are_utc: bool
    receipt_date: date


class IssueEvent(BaseModel):
    """New or updated tickets, exchanges included."""

    kind: Literal["issue"] = "issue"
    ticket: SourceTicket
    # The amount of an inclusive-tour fare is not for the traveller to see.
    is_inclusive_tour: bool = Field(default=False, exclude_if=operator.not_)


class StatusEvent(BaseModel):
    kind: Literal["void", "refund", "reinstate"]
    ticket_numbers: list[TicketNumber] = Field(min_length=1)


class SkipEvent(BaseModel):
    """A valid record that has no air ticket."""

    kind: Literal["skip"] = "skip"
    reason: str


ImportEvent = IssueEvent | StatusEvent | SkipEvent


def dump_events(events: Iterable[ImportEvent]) -> str:
    return TypeAdapter(list[ImportEvent]).dump_json(list(events), indent=2).decode()
