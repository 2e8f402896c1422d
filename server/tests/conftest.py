"""Fixtures for a migrated, empty database and a client of the whole application.

The tests run on SQLite, or on the PostgreSQL server in `FAREFOLD_TEST_DATABASE_URL`.
"""

import os
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from farefold import clock
from farefold.app import create_app
from farefold.auth.passwords import password_context
from farefold.config import ServerConfig
from farefold.database import Database
from farefold.migrations.runner import migrate_database
from farefold.orm import Base
from tests import factories
from tests.databases import create_empty_database
from tests.smtp_sink import SmtpSink

REFERENCE_TABLE_NAMES = {"airports", "faq_entries"}


@pytest.fixture(scope="session", autouse=True)
def _remove_server_settings_from_environment():
    with pytest.MonkeyPatch.context() as patch:
        for name in list(os.environ):
            if name.startswith("FAREFOLD_") and name != "FAREFOLD_TEST_DATABASE_URL":
                patch.delenv(name)
        yield


@pytest.fixture(scope="session", autouse=True)
def _use_minimum_hashing_cost():
    password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def database_url(tmp_path_factory):
    with create_empty_database(tmp_path_factory.mktemp("database")) as url:
        migrate_database(url)
        yield url


@pytest.fixture
def empty_database_url(tmp_path):
    """The address of a database without tables."""
    with create_empty_database(tmp_path) as url:
        yield url


@pytest.fixture
def database(database_url):
    with Database(database_url) as database:
        yield database
        with database.write() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                if table.name not in REFERENCE_TABLE_NAMES:
                    connection.execute(delete(table))


@pytest.fixture
def smtp_sink():
    with SmtpSink() as sink:
        yield sink


@pytest.fixture
def config(database_url, smtp_sink):
    return ServerConfig(
        database_url=database_url,
        secret_key=factories.SECRET_KEY,
        smtp_host="127.0.0.1",
        smtp_port=smtp_sink.port,
        smtp_security="none",
        smtp_sender="tickets@farefold.example",
        support_email="support@farefold.example",
    )


@pytest.fixture
def client(config, database):
    with TestClient(create_app(config)) as client:
        yield client


@pytest.fixture
def advance_clock(monkeypatch):
    """Return a function that moves the server's clock forward by `timedelta` keyword arguments."""

    def advance(**duration):
        get_previous_time = clock.get_utc_now
        monkeypatch.setattr(
            clock, "get_utc_now", lambda: get_previous_time() + timedelta(**duration)
        )

    return advance


@pytest.fixture
def agency_id(database):
    """An agency with the PCC `DEL1A2B`."""
    return factories.create_agency(database)


@pytest.fixture
def admin(database, agency_id):
    return factories.create_user(database, agency_id, role="admin", display_name="Priya Nair")


@pytest.fixture
def agent(database, agency_id):
    return factories.create_user(database, agency_id, role="agent", display_name="Arjun Mehta")


@pytest.fixture
def other_admin(database):
    """The administrator of a second agency, which lists the same PCC code."""
    other_agency_id = factories.create_agency(database, name="Konkan Wings")
    return factories.create_user(database, other_agency_id, role="admin")
