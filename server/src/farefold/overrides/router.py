from fastapi import APIRouter

from farefold.auth.dependencies import SignedInCaller
from farefold.dependencies import AirportsDependency, DatabaseDependency
from farefold.fields import Id
from farefold.overrides import service
from farefold.overrides.schemas import PassengerOverride, PassengerOverrideUpdate

router = APIRouter(tags=["overrides"])


@router.put("/passenger-overrides")
def save_override(
    body: PassengerOverrideUpdate,
    caller: SignedInCaller,
    database: DatabaseDependency,
    airports: AirportsDependency,
) -> PassengerOverride:
    """Create or replace a ticket's override. A Ticket returns it in `passengers[].override`."""
    with database.write() as connection:
        return service.save_override(connection, caller, body, airports)


@router.delete("/passenger-overrides/{override_id}", status_code=204)
def delete_override(
    override_id: Id,
    caller: SignedInCaller,
    database: DatabaseDependency,
    airports: AirportsDependency,
) -> None:
    with database.write() as connection:
        service.delete_override(connection, caller, override_id, airports)
