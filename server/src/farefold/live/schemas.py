from typing import Literal

from pydantic import Field

from farefold.fields import Schema

Topic = Literal["tickets", "settings", "account", "imports"]


class LiveMessage(Schema):
    """A message of the `/live` WebSocket. It names what changed and carries no ticket data."""

    topic: Topic | Literal["ready"] = Field(
        description=(
            "`ready`: the token was accepted. `tickets`: tickets, overrides or email outcomes. "
            "`account`: the agency, its PCCs, sub-agencies or users. `imports`: the import log."
        )
    )
