from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form, Header

from farefold.auth.dependencies import SignedInCaller
from farefold.capacity import PayloadBudgetDependency
from farefold.dependencies import AirportsDependency, ConfigDependency, DatabaseDependency
from farefold.emails import service
from farefold.emails.attachments import MAX_TOTAL_PDF_BYTES, validate_pdfs
from farefold.emails.delivery import deliver_email
from farefold.emails.schemas import EmailLog, EmailRequest
from farefold.fields import Id, Line
from farefold.uploads.route import MAX_MULTIPART_OVERHEAD_BYTES, UploadRoute

router = APIRouter(tags=["emails"], route_class=UploadRoute)


@router.post(
    "/email", status_code=202, max_body_size=MAX_TOTAL_PDF_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
)
def send_email(
    body: Annotated[EmailRequest, Form(media_type="multipart/form-data")],
    caller: SignedInCaller,
    config: ConfigDependency,
    database: DatabaseDependency,
    airports: AirportsDependency,
    budget: PayloadBudgetDependency,
    background_tasks: BackgroundTasks,
    idempotency_key: Annotated[Line | None, Header()] = None,
) -> EmailLog:
    pdfs = validate_pdfs(body.pdf, default_stem=body.pnr)
    with database.write() as connection:
        log, email = service.queue_email(connection, caller, airports, body, pdfs, idempotency_key)
    if email:
        background_tasks.add_task(deliver_email, config, database, budget, email)
    return log


@router.get("/email")
def list_emails(
    ticket_id: Id,
    caller: SignedInCaller,
    database: DatabaseDependency,
    airports: AirportsDependency,
) -> list[EmailLog]:
    with database.read() as connection:
        return service.list_emails(connection, caller, airports, ticket_id)


@router.get("/email/{email_id}")
def get_email(
    email_id: Id, caller: SignedInCaller, database: DatabaseDependency, airports: AirportsDependency
) -> EmailLog:
    with database.read() as connection:
        return service.get_email(connection, caller, airports, email_id)
