"""The current time. Call `clock.get_utc_now()` through the module, so that tests can replace it."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: ZoneInfo) -> date:
    return get_utc_now().astimezone(time_zone).date()


def format_local_time(instant: datetime, time_zone: ZoneInfo) -> str:
    """Return the wall-clock time of `instant` in `time_zone`, as `2027-01-22T08:15`."""
    return instant.astimezone(time_zone).isoformat()[: len("YYYY-MM-DDTHH:MM")]
