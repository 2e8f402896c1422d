import pytest
from alembic.autogenerate import compare_metadata
from alembic.operations import Operations
from alembic.runtime.migration import MigrationContext
from sqlalchemy import insert, inspect, select

from farefold.agencies.models import PccRow
from farefold.database import Database, open_migration_connection
from farefold.migrations.runner import migrate_database
from farefold.migrations.status import has_pending_migrations
from farefold.orm import Base
from farefold.users.models import UserPccRow
from tests import factories
from tests.databases import read_all_rows


@pytest.fixture
def populated_database(empty_database_url):
    migrate_database(empty_database_url)
    with Database(empty_database_url) as database:
        agency_id = factories.create_agency(database)
        user = factories.create_user(database, agency_id, has_all_pccs=False)
        with database.write() as connection:
            pcc_id = connection.scalar(select(PccRow.id))
            connection.execute(insert(UserPccRow).values(user_id=user.id, pcc_id=pcc_id))
        yield database


def describe_constraints(database):
    """Return what Alembic's comparison leaves out."""
    with database.read() as connection:
        inspector = inspect(connection)
        return {
            name: (inspector.get_pk_constraint(name), inspector.get_check_constraints(name))
            for name in Base.metadata.tables
        }


def test_migrations_produce_the_schema_of_the_models(database):
    with database.read() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_migrations_produce_the_constraints_of_the_models(database, empty_database_url):
    with Database(empty_database_url) as model_database:
        with model_database.write() as connection:
            Base.metadata.create_all(connection)

        assert describe_constraints(database) == describe_constraints(model_database)


def test_empty_database_has_pending_migrations(empty_database_url):
    with Database(empty_database_url) as database:
        assert has_pending_migrations(database)


def test_migrated_database_has_no_pending_migrations(database):
    assert not has_pending_migrations(database)


def test_migrating_again_keeps_every_row(populated_database, empty_database_url):
    expected_rows = read_all_rows(populated_database)

    migrate_database(empty_database_url)

    assert read_all_rows(populated_database) == expected_rows


def test_altering_a_parent_table_keeps_its_cascading_child_rows(
    populated_database, empty_database_url
):
    expected_rows = read_all_rows(populated_database)

    with open_migration_connection(empty_database_url) as connection:
        operations = Operations(MigrationContext.configure(connection))
        with operations.batch_alter_table("pccs") as table:
            table.alter_column("label", nullable=True)

    assert read_all_rows(populated_database) == expected_rows
