import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url, select
from sqlalchemy.schema import CreateSchema, DropSchema

from farefold.database import Database
from farefold.orm import Base

POSTGRESQL_URL = os.environ.get("FAREFOLD_TEST_DATABASE_URL")


@contextmanager
def create_empty_database(directory):
    """Yield the address of a new SQLite file in `directory`, or of a new PostgreSQL schema."""
    if not POSTGRESQL_URL:
        yield f"sqlite:///{directory / 'farefold.sqlite3'}"
        return
    schema_name = f"test_{uuid4().hex}"
    url = make_url(POSTGRESQL_URL).update_query_dict({"options": f"-csearch_path={schema_name}"})
    with Database(POSTGRESQL_URL) as database:
        with database.write() as connection:
            connection.execute(CreateSchema(schema_name))
        try:
            yield url.render_as_string(hide_password=False)
        finally:
            with database.write() as connection:
                connection.execute(DropSchema(schema_name, cascade=True))


def read_all_rows(database):
    with database.read() as connection:
        return {
            table.name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for table in Base.metadata.sorted_tables
        }
