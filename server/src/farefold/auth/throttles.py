"""Fixed-window attempt counters in the database, which every worker shares."""

import hashlib
import math
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import Connection, delete, insert, select, update
from sqlalchemy.exc import IntegrityError

from farefold import clock
from farefold.auth.models import ThrottleRow
from farefold.errors import RateLimitError


@dataclass(frozen=True)
class Throttle:
    """Admits `max_attempt_count` attempts in `window` for each subject, such as an address."""

    name: str
    max_attempt_count: int
    window: timedelta

    def count_attempt(self, connection: Connection, subject: str) -> None:
        """Count an attempt, or raise RateLimitError. Call it before the attempt, so that a burst
        cannot exceed the limit."""
        key = self._get_key(subject)
        now = clock.get_utc_now()
        has_key = ThrottleRow.key == key
        connection.execute(delete(ThrottleRow).where(has_key, ThrottleRow.expires_at <= now))
        if not connection.scalar(select(ThrottleRow.key).where(has_key).with_for_update()):
            # A concurrent transaction can insert the key first.
            with suppress(IntegrityError), connection.begin_nested():
                connection.execute(
                    insert(ThrottleRow).values(
                        key=key, attempt_count=0, expires_at=now + self.window
                    )
                )
        attempt_count, expires_at = connection.execute(
            update(ThrottleRow)
            .where(has_key)
            .values(attempt_count=ThrottleRow.attempt_count + 1)
            .returning(ThrottleRow.attempt_count, ThrottleRow.expires_at)
        ).one()
        if attempt_count > self.max_attempt_count:
            raise RateLimitError(
                f"the limit {self.name} of {self.max_attempt_count} attempts is reached",
                retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
            )

    def discount_attempt(self, connection: Connection, subject: str) -> None:
        connection.execute(
            update(ThrottleRow)
            .where(ThrottleRow.key == self._get_key(subject), ThrottleRow.attempt_count > 0)
            .values(attempt_count=ThrottleRow.attempt_count - 1)
        )

    def clear_attempts(self, connection: Connection, subject: str) -> None:
        connection.execute(
            update(ThrottleRow)
            .where(ThrottleRow.key == self._get_key(subject))
            .values(attempt_count=0)
        )

    def _get_key(self, subject: str) -> str:
        return f"{self.name}:{hashlib.sha256(subject.encode()).hexdigest()}"
