"""Copies a SQLite database while the server uses it."""

import sqlite3
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import make_url

from farefold.database import LOCK_TIMEOUT_SECONDS
from farefold.errors import InvalidRequestError


def back_up_database(database_url: str, backup_path: Path) -> None:
    """Write a consistent copy to `backup_path`, which appears only once it is complete."""
    url = make_url(database_url)
    if url.get_backend_name() != "sqlite":
        raise InvalidRequestError("backup copies SQLite databases; for PostgreSQL use pg_dump")
    database_path = Path(url.database or "")
    if not database_path.is_file():
        raise InvalidRequestError(f"{database_path} does not exist; check FAREFOLD_DATABASE_URL")
    if backup_path.exists():
        raise InvalidRequestError(f"{backup_path} already exists; choose a new file name")
    if not backup_path.parent.is_dir():
        raise InvalidRequestError(f"the directory {backup_path.parent} does not exist")
    with TemporaryDirectory(dir=backup_path.parent) as temporary_directory:
        partial_path = Path(temporary_directory, backup_path.name)
        partial_path.touch(mode=0o600)
        try:
            with (
                closing(sqlite3.connect(database_path, timeout=LOCK_TIMEOUT_SECONDS)) as source,
                closing(sqlite3.connect(partial_path)) as target,
            ):
                source.backup(target)
        except sqlite3.Error as error:
            raise OSError(f"cannot copy {database_path} to {backup_path}: {error}") from error
        partial_path.rename(backup_path)
