"""The emails that carry a one-time code. A failed delivery raises MailError."""

from datetime import timedelta

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from farefold import mail
from farefold.auth.codes import CODE_LIFETIMES
from farefold.config import ServerConfig

_templates = Environment(
    loader=PackageLoader("farefold.auth"), autoescape=select_autoescape(), undefined=StrictUndefined
)


async def send_reset_email(config: ServerConfig, recipient: str, code: str) -> None:
    lifetime_minutes = CODE_LIFETIMES["reset"] // timedelta(minutes=1)
    await _send_code_email(
        config,
        recipient,
        heading="Reset your Farefold password",
        introduction=f"Here is the code to reset the password of {recipient}:",
        code=code,
        instructions="Enter it in the Farefold app, and choose a new password.",
        validity=f"The code works once, for {lifetime_minutes} minutes. Do not share it.",
        footer="If you did not ask for this, ignore this email. Your password has not changed.",
    )


async def send_invitation_email(
    config: ServerConfig, recipient: str, code: str, *, agency_name: str, inviter_name: str
) -> None:
    await _send_code_email(
        config,
        recipient,
        heading=f"Join {agency_name} on Farefold",
        introduction=(
            f"{inviter_name} has invited you to find and send the e-tickets of {agency_name}. "
            "Here is your invitation code:"
        ),
        code=code,
        instructions=(
            "Open the Farefold app and tap “I have an invitation code” on the sign-in screen. "
            f"Enter {recipient} and this code, and choose a password."
        ),
        validity=f"The code works once, for {CODE_LIFETIMES['invitation'].days} days.",
        footer="If you were not expecting this invitation, ignore this email.",
    )


async def _send_code_email(
    config: ServerConfig, recipient: str, *, heading: str, **texts: str
) -> None:
    message = mail.create_message(
        config,
        sender_name="Farefold",
        recipient=recipient,
        subject=heading,
        reply_to=config.support_address,
    )
    message.set_content(_templates.get_template("code_email.txt").render(texts, heading=heading))
    html = _templates.get_template("code_email.html").render(texts, heading=heading)
    message.add_alternative(html, subtype="html")
    await mail.send_message(config, message)
