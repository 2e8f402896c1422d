"""The agency or sub-agency that a ticket email comes from."""

from dataclasses import dataclass, replace

from sqlalchemy import Connection, select

from farefold.agencies.models import AgencyRow, SubAgencyRow
from farefold.auth.caller import Caller
from farefold.settings.schemas import AgencySettings
from farefold.uploads.images import EncodedImage
from farefold.uploads.service import load_image
from farefold.users.models import UserRow


@dataclass(frozen=True)
class Branding:
    name: str
    address_parts: list[str]
    phone: str
    email: str
    website: str
    support_note: str
    footer_text: str
    color: str
    reply_to: str
    logo: EncodedImage | None = None


def load_branding(connection: Connection, caller: Caller, settings: AgencySettings) -> Branding:
    """Return the caller's branding. A sub-agency's details replace the agency's, even if empty."""
    agency_name, user_email = connection.execute(
        select(AgencyRow.name, UserRow.email)
        .join(UserRow, UserRow.agency_id == AgencyRow.id)
        .where(UserRow.id == caller.user_id)
    ).one()
    texts = settings.texts
    logo_url = settings.logo_url
    branding = Branding(
        name=texts.agency_name or agency_name,
        address_parts=[texts.address1, texts.address2, texts.city],
        phone=texts.phone,
        email=texts.email,
        website=texts.website,
        support_note=texts.support_note,
        footer_text=texts.footer_text,
        color=settings.brand_color,
        # Without a Reply-To, a traveller's reply would go to the server's operator.
        reply_to=texts.email or user_email,
    )
    sub_agency = connection.execute(
        select(SubAgencyRow).where(SubAgencyRow.id == caller.sub_agency_id)
    ).first()
    if sub_agency:
        logo_url = sub_agency.logo_url
        branding = replace(
            branding,
            name=sub_agency.name,
            address_parts=[sub_agency.address1, sub_agency.address2],
            phone=sub_agency.phone,
            email=sub_agency.email,
            website="",
            support_note="",
            reply_to=sub_agency.email or user_email,
        )
    if logo_url and settings.toggles.show_logo:
        return replace(branding, logo=load_image(connection, caller.agency_id, logo_url))
    return branding
