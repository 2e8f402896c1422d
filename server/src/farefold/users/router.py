import asyncio

from fastapi import APIRouter, BackgroundTasks

from farefold.auth.code_emails import send_invitation_email
from farefold.auth.dependencies import Administrator, SecretKey
from farefold.config import ServerConfig
from farefold.database import Database
from farefold.dependencies import ConfigDependency, DatabaseDependency
from farefold.fields import Id
from farefold.mail import MailError
from farefold.users import service
from farefold.users.schemas import TeamMember, UserInvitation, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/users")
def list_users(caller: Administrator, database: DatabaseDependency) -> list[TeamMember]:
    return service.list_users(database, caller.agency_id)


@router.post("/users", status_code=201)
def invite_user(
    body: UserInvitation,
    caller: Administrator,
    database: DatabaseDependency,
    config: ConfigDependency,
    secret_key: SecretKey,
    background_tasks: BackgroundTasks,
) -> TeamMember:
    invitation = service.invite_user(database, secret_key, caller, body)
    background_tasks.add_task(_send_invitation, config, database, invitation)
    return invitation.member


@router.put("/users/{user_id}")
def update_user(
    user_id: Id, body: UserUpdate, caller: Administrator, database: DatabaseDependency
) -> TeamMember:
    return service.update_user(database, caller.agency_id, user_id, body)


@router.post("/users/{user_id}/invitation")
def resend_invitation(
    user_id: Id,
    caller: Administrator,
    database: DatabaseDependency,
    config: ConfigDependency,
    secret_key: SecretKey,
    background_tasks: BackgroundTasks,
) -> TeamMember:
    invitation = service.resend_invitation(database, secret_key, caller, user_id)
    background_tasks.add_task(_send_invitation, config, database, invitation)
    return invitation.member


async def _send_invitation(
    config: ServerConfig, database: Database, invitation: service.IssuedInvitation
) -> None:
    try:
        await send_invitation_email(
            config,
            invitation.member.email,
            invitation.code,
            agency_name=invitation.agency_name,
            inviter_name=invitation.inviter_name,
        )
    except MailError:
        secret_key = config.secret_key.get_secret_value()
        await asyncio.to_thread(
            service.record_undelivered_invitation, database, secret_key, invitation
        )
