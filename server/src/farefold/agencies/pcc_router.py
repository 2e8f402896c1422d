from fastapi import APIRouter

from farefold.agencies import pccs
from farefold.agencies.schemas import DefaultPccUpdate, Pcc, PccCreate
from farefold.auth.dependencies import Administrator, SignedInCaller
from farefold.dependencies import DatabaseDependency
from farefold.fields import Id

router = APIRouter(tags=["agencies"])


@router.get("/pccs")
def list_pccs(caller: SignedInCaller, database: DatabaseDependency) -> list[Pcc]:
    return pccs.list_pccs(database, caller)


@router.post("/pccs", status_code=201)
def add_pcc(body: PccCreate, caller: Administrator, database: DatabaseDependency) -> Pcc:
    return pccs.add_pcc(database, caller.agency_id, body)


@router.put("/pccs/default", status_code=204)
def set_default_pcc(
    body: DefaultPccUpdate, caller: Administrator, database: DatabaseDependency
) -> None:
    pccs.set_default_pcc(database, caller, body.code)


@router.delete("/pccs/{pcc_id}", status_code=204)
def remove_pcc(pcc_id: Id, caller: Administrator, database: DatabaseDependency) -> None:
    pccs.remove_pcc(database, caller.agency_id, pcc_id)
