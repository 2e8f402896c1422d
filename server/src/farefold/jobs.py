"""Scheduled maintenance. Every worker runs every job, so a job must be idempotent."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.background import BackgroundScheduler

from farefold.auth.purge import purge_expired_auth_rows
from farefold.database import Database
from farefold.emails.log import fail_interrupted_emails
from farefold.imports.logs import purge_old_import_logs
from farefold.uploads.purge import purge_unreferenced_uploads

JOB_INTERVALS: dict[Callable[[Database], object], timedelta] = {
    purge_expired_auth_rows: timedelta(hours=1),
    purge_old_import_logs: timedelta(hours=1),
    purge_unreferenced_uploads: timedelta(hours=1),
    fail_interrupted_emails: timedelta(seconds=5),
}
# The jitter spreads the workers' runs of a job over this fraction of its interval.
JITTER_FRACTION = 0.1


@contextmanager
def run_jobs(database: Database) -> Iterator[BackgroundScheduler]:
    scheduler = BackgroundScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for job, interval in JOB_INTERVALS.items():
        interval_seconds = interval.total_seconds()
        scheduler.add_job(
            job,
            "interval",
            args=[database],
            seconds=interval_seconds,
            jitter=interval_seconds * JITTER_FRACTION,
        )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()
