"""Connections to SQLite or PostgreSQL.

Acquire and release a connection inside one synchronous function, and never acquire one while
holding another. A connection that is held across threads deadlocks the pool under load.
"""

import sqlite3
from collections.abc import Iterable, Iterator
from contextlib import AbstractContextManager, contextmanager
from typing import Self

from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection

LOCK_TIMEOUT_SECONDS = 10
# sqlite3 releases the GIL for every row, so more concurrent readers only slow each other.
SQLITE_READER_COUNT = 2
POSTGRESQL_POOL_SIZE = 5


class Database:
    def __init__(self, database_url: str) -> None:
        self.url = make_url(database_url)
        if self.url.get_backend_name() == "sqlite":
            self._reader = _create_sqlite_engine(self.url, SQLITE_READER_COUNT)
            self._writer = _create_sqlite_engine(self.url, 1)
            event.listen(self._writer, "begin", _begin_immediate)
        else:
            self._reader = _create_postgresql_engine(self.url, "AUTOCOMMIT")
            self._writer = _create_postgresql_engine(self.url, "READ COMMITTED")

    def read(self) -> Connection:
        """Return a connection for a `with` block of SELECT statements."""
        return self._reader.connect()

    def write(self) -> AbstractContextManager[Connection]:
        """Return a transaction that commits when its `with` block ends without an exception.

        SQLite runs one such transaction at a time. On PostgreSQL, a transaction that reads a value
        and then depends on it must first lock a row, as `lock_agency` does.
        """
        return self._writer.begin()

    def close(self) -> None:
        self._reader.dispose()
        self._writer.dispose()

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.close()


@contextmanager
def open_migration_connection(database_url: str) -> Iterator[Connection]:
    """Yield a transaction in which a table can be rebuilt without losing its child rows.

    SQLite alters a table by copying and dropping it, and with foreign keys on, the drop cascades.
    """
    url = make_url(database_url)
    if url.get_backend_name() != "sqlite":
        with Database(database_url) as database, database.write() as connection:
            yield connection
        return
    engine = _create_sqlite_engine(url, 1)
    event.listen(engine, "connect", _disable_foreign_keys)
    event.listen(engine, "begin", _begin_immediate)
    try:
        with engine.begin() as connection:
            yield connection
            if violation := connection.exec_driver_sql("PRAGMA foreign_key_check").first():
                raise RuntimeError(f"a migration broke a foreign key of table {violation.table}")
    finally:
        engine.dispose()


def refresh_statistics(connection: Connection, table_names: Iterable[str]) -> None:
    """Make the query planner count the rows that this transaction has inserted.

    Autovacuum cannot see them, so PostgreSQL would scan them all for each lookup. SQLite's planner
    chooses the indexes without statistics.
    """
    if connection.dialect.name == "postgresql":
        connection.exec_driver_sql(f"ANALYZE (SKIP_LOCKED) {', '.join(table_names)}")


def _create_sqlite_engine(url: URL, pool_size: int) -> Engine:
    engine = create_engine(
        url,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=LOCK_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={"isolation_level": None, "timeout": LOCK_TIMEOUT_SECONDS},
    )
    event.listen(engine, "connect", _configure_sqlite_connection)
    return engine


def _create_postgresql_engine(url: URL, isolation_level: str) -> Engine:
    engine = create_engine(
        url.set(drivername="postgresql+psycopg"),
        pool_size=POSTGRESQL_POOL_SIZE,
        max_overflow=POSTGRESQL_POOL_SIZE,
        pool_timeout=LOCK_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        isolation_level=isolation_level,
        hide_parameters=True,
        connect_args={
            "connect_timeout": LOCK_TIMEOUT_SECONDS,
            "tcp_user_timeout": LOCK_TIMEOUT_SECONDS * 1000,
        },
    )
    event.listen(engine, "connect", _configure_postgresql_connection)
    return engine


def _configure_postgresql_connection(connection: DBAPIConnection, _pool_entry: object) -> None:
    connection.cursor().execute(f"SET lock_timeout = '{LOCK_TIMEOUT_SECONDS}s'")
    connection.commit()


def _configure_sqlite_connection(connection: sqlite3.Connection, _pool_entry: object) -> None:
    connection.execute("PRAGMA journal_mode = WAL")
    # FULL syncs each commit, so that an acknowledged write survives a power failure.
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")


def _disable_foreign_keys(connection: sqlite3.Connection, _pool_entry: object) -> None:
    connection.execute("PRAGMA foreign_keys = OFF")


def _begin_immediate(connection: Connection) -> None:
    # A deferred transaction that upgrades to a write would fail without waiting for the lock.
    connection.exec_driver_sql("BEGIN IMMEDIATE")
