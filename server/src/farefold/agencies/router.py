from fastapi import APIRouter

from farefold.agencies import service
from farefold.agencies.schemas import Agency, AgencyUpdate, Me
from farefold.auth.dependencies import Administrator, SignedInCaller
from farefold.dependencies import ConfigDependency, DatabaseDependency

router = APIRouter(tags=["agencies"])


@router.get("/me")
def get_me(caller: SignedInCaller, database: DatabaseDependency, config: ConfigDependency) -> Me:
    return service.get_me(database, caller, config.support_address)


@router.put("/agency")
def update_agency(
    body: AgencyUpdate, caller: Administrator, database: DatabaseDependency
) -> Agency:
    return service.update_agency(database, caller.agency_id, body)
