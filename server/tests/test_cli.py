import pytest
from sqlalchemy import text

from farefold.database import Database
from tests.accounts import PASSWORD, get_token_headers, sign_in
from tests.servers import ADMIN_EMAIL, run_command, run_create_agency


def assert_refused(result, expected_message):
    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_create_agency_prints_the_id_of_the_administrators_agency(client, database_url):
    result = run_create_agency(database_url)

    me = client.get("/me", headers=get_token_headers(sign_in(client, ADMIN_EMAIL))).json()
    assert (result.stdout, me["user"]["role"]) == (f"{me['agency']['id']}\n", "admin")


@pytest.mark.parametrize("line_end", ["", "\n", "\r\n"])
def test_password_is_read_without_its_line_end(client, database_url, line_end):
    run_create_agency(database_url, stdin=PASSWORD + line_end)

    assert sign_in(client, ADMIN_EMAIL).status_code == 200


def test_password_is_prompted_for_twice(client, database_url):
    options = ["--name", "Konkan Wings", "--admin-name", "Rohan", "--admin-email", ADMIN_EMAIL]

    run_command(database_url, "create-agency", *options, stdin=f"{PASSWORD}\n" * 2)

    assert sign_in(client, ADMIN_EMAIL).status_code == 200


def test_create_agency_refuses_a_short_password(database_url):
    assert_refused(run_create_agency(database_url, stdin="short"), "at least 10 characters")


def test_create_agency_refuses_an_invalid_email(database_url):
    assert_refused(run_create_agency(database_url, "priya"), "admin_email: ")


def test_create_agency_refuses_an_existing_email(database_url, agent):
    assert_refused(run_create_agency(database_url, agent.email), "already exists")


def test_create_agency_refuses_pending_migrations(empty_database_url):
    assert_refused(run_create_agency(empty_database_url), "run `farefold migrate`")


def test_serve_refuses_pending_migrations(empty_database_url):
    assert_refused(run_command(empty_database_url, "serve"), "run `farefold migrate`")


@pytest.mark.parametrize("secret_key", ["", "changethis", "a" * 64])
def test_serve_refuses_a_weak_secret_key(empty_database_url, secret_key):
    result = run_command(empty_database_url, "serve", secret_key=secret_key)

    assert_refused(result, "openssl rand -hex 32")


def test_refused_secret_key_is_not_printed(empty_database_url):
    result = run_command(empty_database_url, "serve", secret_key="changethis")

    assert "changethis" not in result.output


def test_serve_names_a_missing_setting(empty_database_url):
    result = run_command(empty_database_url, "serve", smtp_host="")

    assert_refused(result, "FAREFOLD_SMTP_HOST: not set")


@pytest.mark.parametrize("url", ["farefold.sqlite3", "sqlite://", "mysql://localhost/farefold"])
def test_unsupported_database_url_is_refused(url):
    assert_refused(run_command(url, "migrate"), "FAREFOLD_DATABASE_URL: must be sqlite:///PATH")


def test_unreachable_database_is_reported(tmp_path):
    result = run_command(f"sqlite:///{tmp_path}/missing/farefold.sqlite3", "migrate")

    assert_refused(result, "unable to open database file")


def test_migrate_refuses_the_database_of_a_newer_version(empty_database_url):
    run_command(empty_database_url, "migrate")
    with Database(empty_database_url) as database, database.write() as connection:
        connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))

    assert_refused(run_command(empty_database_url, "migrate"), "newer version")
