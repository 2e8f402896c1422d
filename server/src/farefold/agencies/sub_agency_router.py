from fastapi import APIRouter

from farefold.agencies import sub_agencies
from farefold.agencies.schemas import SubAgency, SubAgencyUpdate
from farefold.auth.dependencies import Administrator
from farefold.dependencies import DatabaseDependency
from farefold.fields import Id

router = APIRouter(tags=["agencies"])


@router.get("/sub-agencies")
def list_sub_agencies(caller: Administrator, database: DatabaseDependency) -> list[SubAgency]:
    return sub_agencies.list_sub_agencies(database, caller.agency_id)


@router.post("/sub-agencies", status_code=201)
def create_sub_agency(
    body: SubAgencyUpdate, caller: Administrator, database: DatabaseDependency
) -> SubAgency:
    return sub_agencies.create_sub_agency(database, caller.agency_id, body)


@router.put("/sub-agencies/{sub_agency_id}")
def update_sub_agency(
    sub_agency_id: Id, body: SubAgencyUpdate, caller: Administrator, database: DatabaseDependency
) -> SubAgency:
    return sub_agencies.update_sub_agency(database, caller.agency_id, sub_agency_id, body)


@router.delete("/sub-agencies/{sub_agency_id}", status_code=204)
def delete_sub_agency(
    sub_agency_id: Id, caller: Administrator, database: DatabaseDependency
) -> None:
    sub_agencies.delete_sub_agency(database, caller.agency_id, sub_agency_id)
