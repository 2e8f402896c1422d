"""One worker's open sockets, and the poll that tells them what any worker or command changed."""

import asyncio
import logging
from dataclasses import dataclass, field
from typing import Self

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Connection, exc, select

from farefold import clock
from farefold.auth.models import SignInRow
from farefold.batches import split_into_batches
from farefold.database import Database
from farefold.live.models import ChangeEventRow
from farefold.live.schemas import Topic

POLL_INTERVAL_SECONDS = 0.5
MAX_IDS_PER_QUERY = 2000

logger = logging.getLogger(__name__)

Versions = dict[Topic, int]


@dataclass(eq=False)
class Subscription:
    agency_id: str
    sign_in_id: str
    token_expiry_timestamp: int
    versions: Versions
    # None marks the end: the token has expired or its sign-in was revoked.
    changed_topics: asyncio.Queue[Topic | None] = field(default_factory=asyncio.Queue)


class LiveHub:
    def __init__(self, database: Database) -> None:
        self.subscriptions: set[Subscription] = set()
        self._database = database

    async def __aenter__(self) -> Self:
        self._poll_task = asyncio.create_task(self._poll_forever())
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        self._poll_task.cancel()
        await asyncio.wait([self._poll_task])

    async def _poll_forever(self) -> None:
        while True:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            try:
                for batch in split_into_batches(list(self.subscriptions), MAX_IDS_PER_QUERY):
                    await self._poll(batch)
            except exc.SQLAlchemyError as error:
                logger.error("live update poll failed: %s", type(error).__name__)

    async def _poll(self, subscriptions: list[Subscription]) -> None:
        sign_in_ids, versions_by_agency = await run_in_threadpool(self._read_state, subscriptions)
        now = clock.get_utc_now().timestamp()
        for subscription in subscriptions:
            if (
                subscription.sign_in_id not in sign_in_ids
                or subscription.token_expiry_timestamp <= now
            ):
                subscription.changed_topics.put_nowait(None)
                continue
            versions = versions_by_agency[subscription.agency_id]
            for topic, version in versions.items():
                if version != subscription.versions.get(topic):
                    subscription.changed_topics.put_nowait(topic)
            subscription.versions = versions

    def _read_state(
        self, subscriptions: list[Subscription]
    ) -> tuple[set[str], dict[str, Versions]]:
        statement = select(SignInRow.id).where(
            SignInRow.id.in_({subscription.sign_in_id for subscription in subscriptions})
        )
        agency_ids = {subscription.agency_id for subscription in subscriptions}
        with self._database.read() as connection:
            return set(connection.scalars(statement)), read_versions(connection, agency_ids)


def read_versions(connection: Connection, agency_ids: set[str]) -> dict[str, Versions]:
    versions_by_agency: dict[str, Versions] = {agency_id: {} for agency_id in agency_ids}
    statement = select(ChangeEventRow).where(ChangeEventRow.agency_id.in_(agency_ids))
    for row in connection.execute(statement):
        versions_by_agency[row.agency_id][row.topic] = row.version
    return versions_by_agency
