import json
import re

from icalendar import Calendar

from tests.ticket_factories import TICKET_NUMBER

PDF = b"%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n"


def build_pdf(byte_count):
    return b"%PDF-1.4\n" + PDF.rjust(byte_count - len(b"%PDF-1.4\n"))


def post_email(client, user, ticket_id, *, pdfs=(("AB12CD.pdf", PDF),), key=None, **fields):
    return client.post(
        "/email",
        data={
            "ticket_id": ticket_id,
            "pnr": "AB12CD",
            "ticket_numbers": [TICKET_NUMBER],
            "recipient": "asha@rao.example",
            "format": "separate",
            **fields,
        },
        files=[("pdf", (name, content, "application/pdf")) for name, content in pdfs],
        headers=user.headers | ({"Idempotency-Key": key} if key else {}),
    )


def get_outcome(client, user, email_id):
    log = client.get(f"/email/{email_id}", headers=user.headers).json()
    return log["status"], log["error"]


def get_html(message):
    return message.get_body(["html"]).get_content()


def get_text(message):
    return message.get_body(["plain"]).get_content()


def list_parts(message, content_type):
    return [part for part in message.walk() if part.get_content_type() == content_type]


def list_events(message):
    [part] = list_parts(message, "text/calendar")
    return Calendar.from_ical(part.get_content()).events


def list_reservations(message):
    [script] = re.findall(r'<script type="application/ld\+json">(.*?)</script>', get_html(message))
    return json.loads(script)


def join_text_parts(message):
    """Return the text, HTML and calendar parts as one lower-case string."""
    parts = [part for part in message.walk() if part.get_content_maintype() == "text"]
    return "".join(part.get_content() for part in parts).replace("\r\n ", "").lower()
