"""The Help screen's entries. `faq.toml` is their source, and `farefold migrate` loads it."""

import tomllib
from importlib.resources import files

from sqlalchemy import Connection, delete, insert, select

from farefold.database import Database
from farefold.support.models import FaqRow
from farefold.support.schemas import Faq


def refresh_faq(connection: Connection) -> None:
    text = files("farefold.support").joinpath("faq.toml").read_text(encoding="utf-8")
    entries = [
        Faq(id=entry_id, sort=index, **fields).model_dump()
        for index, (entry_id, fields) in enumerate(tomllib.loads(text).items())
    ]
    connection.execute(delete(FaqRow))
    connection.execute(insert(FaqRow), entries)


def list_faq(database: Database) -> list[Faq]:
    with database.read() as connection:
        rows = connection.execute(select(FaqRow).order_by(FaqRow.sort))
        return [Faq.model_validate(row) for row in rows]
