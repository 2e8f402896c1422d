"""Assembles a ticket email: the text and HTML parts, the PDFs and the calendar file."""

from dataclasses import dataclass
from email.message import EmailMessage, MIMEPart
from io import BytesIO
from typing import cast

from PIL import Image

from farefold.config import ServerConfig
from farefold.emails.attachments import PdfsByFileName
from farefold.emails.branding import Branding
from farefold.emails.calendar_file import build_calendar_file
from farefold.emails.itinerary import Itinerary
from farefold.emails.labels import format_date
from farefold.emails.rendering import render_template
from farefold.emails.schemas import DocumentFormat
from farefold.emails.structured_data import build_flight_reservations
from farefold.mail import create_message
from farefold.mime import Attachment
from farefold.uploads.images import EncodedImage

LOGO_CONTENT_ID = "logo@farefold"
MAX_LOGO_WIDTH = 120
MAX_LOGO_HEIGHT = 48


@dataclass(frozen=True)
class TicketEmail:
    id: str
    agency_id: str
    recipient: str
    format: DocumentFormat
    message: str
    branding: Branding
    itinerary: Itinerary
    pdfs: PdfsByFileName
    calendar_sequence: int

    @property
    def document_name(self) -> str:
        if self.format == "itinerary":
            return "itinerary"
        return "e-ticket" if len(self.itinerary.passengers) == 1 else "e-tickets"


def compose_message(
    config: ServerConfig, email: TicketEmail
) -> tuple[EmailMessage, list[Attachment]]:
    branding, itinerary = email.branding, email.itinerary
    subject = _build_subject(email)
    calendar_file = build_calendar_file(
        itinerary,
        agency_id=email.agency_id,
        organizer=branding.reply_to,
        sequence=email.calendar_sequence,
    )
    context = {
        "email": email,
        "branding": branding,
        "itinerary": itinerary,
        "subject": subject,
        "has_calendar_file": calendar_file is not None,
        "logo_content_id": LOGO_CONTENT_ID,
        "logo_size": branding.logo and _calculate_logo_size(branding.logo),
        "flight_reservations": build_flight_reservations(itinerary),
    }
    message = create_message(
        config,
        sender_name=branding.name,
        recipient=email.recipient,
        subject=subject,
        reply_to=branding.reply_to,
    )
    message.set_content(render_template("email.txt.jinja", **context))
    message.add_alternative(render_template("email.html.jinja", **context), subtype="html")
    if branding.logo:
        _embed_logo(cast(MIMEPart, message.get_body(["html"])), branding.logo)
    attachments = [
        Attachment(file_name, "application/pdf", pdf.file) for file_name, pdf in email.pdfs.items()
    ]
    if calendar_file:
        parameters = {"charset": "utf-8", "method": "PUBLISH"}
        attachments.append(
            Attachment(f"{itinerary.pnr}.ics", "text/calendar", BytesIO(calendar_file), parameters)
        )
    return message, attachments


def _build_subject(email: TicketEmail) -> str:
    itinerary = email.itinerary
    subject = f"Your {email.document_name}"
    if itinerary.flights:
        subject += f": {itinerary.describe_route()}"
        if departure_time := itinerary.flights[0].departure.time:
            subject += f", {format_date(departure_time)}"
    return f"{subject} ({itinerary.pnr})"


def _calculate_logo_size(logo: EncodedImage) -> tuple[int, int]:
    """Return the size for the `img` attributes, because Outlook ignores `max-width`."""
    width, height = Image.open(BytesIO(logo.content)).size
    scale = min(MAX_LOGO_WIDTH / width, MAX_LOGO_HEIGHT / height, 1)
    return max(round(width * scale), 1), max(round(height * scale), 1)


def _embed_logo(html_part: MIMEPart, logo: EncodedImage) -> None:
    main_type, subtype = logo.media_type.split("/")
    html_part.add_related(logo.content, main_type, subtype, cid=f"<{LOGO_CONTENT_ID}>")
