"""The day's list of one PCC, which is the server's most frequent query."""

from datetime import date, datetime
from functools import lru_cache
from typing import Any
from zoneinfo import ZoneInfo

from pydantic_core import from_json
from sqlalchemy import Connection, bindparam, func, select

from farefold import clock
from farefold.auth.caller import Caller
from farefold.errors import InvalidRequestError, NotFoundError
from farefold.tickets.models import TicketRow

_SORTED_SUMMARIES = (
    select(TicketRow.summary)
    .where(
        TicketRow.agency_id == bindparam("agency_id"),
        TicketRow.pcc == bindparam("pcc"),
        TicketRow.issue_date == bindparam("issue_date"),
    )
    .order_by(TicketRow.issued_at.desc().nulls_last(), TicketRow.pnr)
    .subquery()
)
# One joined value is fetched because sqlite3 releases and reacquires the GIL for every row.
# Both databases aggregate the rows of a sorted subquery in its order.
_SELECT_JOINED_SUMMARIES = select(func.aggregate_strings(_SORTED_SUMMARIES.c.summary, ","))


def list_summaries(
    connection: Connection, caller: Caller, pcc: str, issue_date: date | None
) -> list[dict[str, Any]]:
    """Return dictionaries in the shape of TicketSummary, newest first."""
    if pcc not in caller.pcc_codes:
        raise NotFoundError(f"PCC {pcc} is not in the user's list")
    today = clock.get_today(caller.time_zone)
    if issue_date and issue_date > today:
        raise InvalidRequestError(f"date {issue_date} is later than today, {today}")
    joined_summaries = connection.scalar(
        _SELECT_JOINED_SUMMARIES,
        {"agency_id": caller.agency_id, "pcc": pcc, "issue_date": issue_date or today},
    )
    summaries: list[dict[str, Any]] = from_json(f"[{joined_summaries or ''}]")
    for summary in summaries:
        issued_at = summary.pop("issued_at")
        summary["issued_at_local"] = issued_at and _format_issue_time(issued_at, caller.time_zone)
    return summaries


@lru_cache(maxsize=8192)
def _format_issue_time(issued_at: str, time_zone: ZoneInfo) -> str:
    return clock.format_local_time(datetime.fromisoformat(issued_at), time_zone)
