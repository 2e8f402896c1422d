from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from farefold.agencies.models import AgencyRow
from farefold.dependencies import DatabaseDependency
from farefold.fields import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(database: DatabaseDependency) -> Health:
    """Respond with 200 while the database can be read, and with 503 otherwise."""
    with database.read() as connection:
        connection.scalar(select(AgencyRow.id).limit(1))
    return Health()
