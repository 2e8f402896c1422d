import stat

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from farefold.app import create_app
from farefold.auth.models import SignInRow
from farefold.database import Database
from farefold.migrations.runner import migrate_database
from tests.accounts import create_user_with_password, sign_in
from tests.databases import read_all_rows
from tests.servers import run_command


@pytest.fixture
def database_url(tmp_path):
    """A SQLite database, also when the other tests run on PostgreSQL."""
    url = f"sqlite:///{tmp_path / 'live.sqlite3'}"
    migrate_database(url)
    return url


@pytest.fixture
def backup_path(tmp_path):
    return tmp_path / "backup.sqlite3"


def test_restored_backup_serves_a_sign_in(config, database, agency_id, backup_path, tmp_path):
    create_user_with_password(database, agency_id)
    run_command(config.database_url, "backup", backup_path)
    restored_path = tmp_path / "restored.sqlite3"
    restored_path.write_bytes(backup_path.read_bytes())
    config.database_url = f"sqlite:///{restored_path}"

    with TestClient(create_app(config)) as client:
        assert sign_in(client).status_code == 200


def test_backup_during_a_write_has_the_committed_rows(database_url, database, agent, backup_path):
    expected_rows = read_all_rows(database)

    with database.write() as connection:
        connection.execute(delete(SignInRow))
        run_command(database_url, "backup", backup_path)

    with Database(f"sqlite:///{backup_path}") as backup:
        assert read_all_rows(backup) == expected_rows


def test_backup_is_readable_only_by_its_owner(database_url, backup_path):
    run_command(database_url, "backup", backup_path)

    assert stat.S_IMODE(backup_path.stat().st_mode) == 0o600


def test_existing_file_is_not_overwritten(database_url, backup_path):
    backup_path.write_text("earlier backup")

    result = run_command(database_url, "backup", backup_path)

    assert (result.exit_code, backup_path.read_text()) == (1, "earlier backup")


def test_missing_database_gives_no_backup(tmp_path, backup_path):
    result = run_command(f"sqlite:///{tmp_path / 'missing.sqlite3'}", "backup", backup_path)

    assert (result.exit_code, backup_path.exists()) == (1, False)


def test_postgresql_is_referred_to_pg_dump(backup_path):
    assert "pg_dump" in run_command("postgresql:///farefold", "backup", backup_path).stderr
