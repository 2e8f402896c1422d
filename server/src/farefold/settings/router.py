from fastapi import APIRouter

from farefold.auth.dependencies import Administrator, SignedInCaller
from farefold.dependencies import DatabaseDependency
from farefold.settings import service
from farefold.settings.schemas import AgencySettings, AgencySettingsUpdate

router = APIRouter(tags=["settings"])


@router.get("/settings")
def get_settings(caller: SignedInCaller, database: DatabaseDependency) -> AgencySettings:
    with database.read() as connection:
        return service.load_settings(connection, caller)


@router.put("/settings")
def save_settings(
    body: AgencySettingsUpdate, caller: Administrator, database: DatabaseDependency
) -> AgencySettings:
    with database.write() as connection:
        return service.save_settings(connection, caller, body)
