"""The `import-file` and `parse-file` commands."""

import itertools
from collections import Counter
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer

from farefold import clock
from farefold.agencies.models import DEFAULT_TIME_ZONE
from farefold.command_support import open_migrated_database, report_errors
from farefold.database import Database
from farefold.errors import InvalidFileError
from farefold.imports.events import ParseContext, dump_events
from farefold.imports.parsers import parse_file
from farefold.imports.schemas import ImportOutcome, ImportResult
from farefold.imports.service import import_file

BATCHES_PER_PROGRESS_LINE = 20


@report_errors()
def run_import_file(
    agency: Annotated[str, typer.Option(help="The id that create-agency printed.")],
    files: Annotated[list[Path], typer.Argument(help="JSON, AIR, MIR or IUR files.")],
) -> None:
    """Import files in the given order. A refused file changes nothing and stops no other."""
    outcome_counts: Counter[ImportOutcome] = Counter()
    with open_migrated_database() as database:
        for position, path in enumerate(files, start=1):
            result = _import_path(database, agency.strip().lower(), path)
            outcome_counts[result.outcome] += 1
            typer.echo(
                f"[{position}/{len(files)}] {typer.format_filename(path)}: {_describe(result)}",
                err=result.outcome == "refused",
            )
    typer.echo(
        f"{outcome_counts['imported']} imported, {outcome_counts['duplicate']} already imported, "
        f"{outcome_counts['skipped']} skipped, {outcome_counts['refused']} refused"
    )
    if outcome_counts["refused"]:
        raise typer.Exit(1)


@report_errors()
def run_parse_file(
    path: Annotated[Path, typer.Argument(metavar="FILE", help="A JSON, AIR, MIR or IUR file.")],
) -> None:
    """Print a file's import events as JSON. No database is needed."""
    time_zone = ZoneInfo(DEFAULT_TIME_ZONE)
    context = ParseContext(time_zone, True, clock.get_today(time_zone))
    with path.open("rb") as file:
        typer.echo(dump_events(parse_file(file, context)))


def _import_path(database: Database, agency_id: str, path: Path) -> ImportResult:
    batch_numbers = itertools.count(1)

    def print_progress(result: ImportResult) -> None:
        if next(batch_numbers) % BATCHES_PER_PROGRESS_LINE == 0:
            typer.echo(f"  {result.booking_count:,} bookings read", err=True)

    file_name = typer.format_filename(path.name)
    try:
        with path.open("rb") as file:
            return import_file(database, agency_id, file_name, file, print_progress)
    except InvalidFileError as error:
        return ImportResult(outcome="refused", detail=error.detail)
    except OSError as error:
        return ImportResult(outcome="refused", detail=error.strerror or str(error))


def _describe(result: ImportResult) -> str:
    if result.outcome == "duplicate":
        return "already imported"
    if result.outcome != "imported":
        return f"{result.outcome}: {result.detail or 'the file holds no ticket'}"
    counts = {
        "bookings": result.booking_count,
        "tickets issued": result.issued_count,
        "voided": result.voided_count,
        "refunded": result.refunded_count,
        "reinstated": result.reinstated_count,
    }
    return ", ".join(f"{label}: {count}" for label, count in counts.items() if count)
