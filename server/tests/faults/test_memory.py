"""One worker takes every kind of largest payload in turn, so that retained memory counts too."""

import json
import re
from pathlib import Path

import pytest
from PIL import Image

from farefold.emails.attachments import MAX_TOTAL_PDF_BYTES
from farefold.imports.router import MAX_FILE_BYTES
from farefold.imports.service import EVENTS_PER_BATCH
from farefold.uploads.images import MAX_PIXEL_COUNT
from tests.accounts import run_concurrently
from tests.branding_factories import encode_image, post_upload
from tests.emails.helpers import build_pdf, post_email
from tests.faults.helpers import (
    build_numbered_ticket,
    post_tickets,
    requires_linux,
    wait_for_outcome,
)
from tests.imports.parsers.samples import get_record_path

pytestmark = requires_linux

MAX_MEMORY_BYTES = 150_000_000


def read_peak_memory_bytes(server):
    status = Path(f"/proc/{server.process.pid}/status").read_text()
    return int(re.search(r"VmHWM:\s*(\d+) kB", status)[1]) * 1024


def test_largest_json_file_fits_in_memory(server, client, import_headers):
    ticket_count = MAX_FILE_BYTES // len(json.dumps([build_numbered_ticket(0, 2)]))
    tickets = [build_numbered_ticket(number, 2) for number in range(ticket_count)]

    post_tickets(client, import_headers, tickets).raise_for_status()

    assert read_peak_memory_bytes(server) < MAX_MEMORY_BYTES


def test_batch_of_the_largest_groups_fits_in_memory(server, client, import_headers):
    tickets = [build_numbered_ticket(number, 99) for number in range(EVENTS_PER_BATCH)]

    post_tickets(client, import_headers, tickets).raise_for_status()

    assert read_peak_memory_bytes(server) < MAX_MEMORY_BYTES


def test_largest_gds_file_fits_in_memory(server, client, import_headers):
    record = get_record_path("international.air").read_bytes()
    content = record * (MAX_FILE_BYTES // len(record))

    client.post("/imports", content=content, headers=import_headers).raise_for_status()

    assert read_peak_memory_bytes(server) < MAX_MEMORY_BYTES


def test_concurrent_largest_files_fit_in_memory(server, client, import_headers):
    content = b"[]".ljust(MAX_FILE_BYTES)

    run_concurrently(
        lambda _: client.post(
            "/imports", content=content, headers=import_headers
        ).raise_for_status(),
        range(6),
    )

    assert read_peak_memory_bytes(server) < MAX_MEMORY_BYTES


@pytest.mark.parametrize("pdf_count", [1, 16])
def test_concurrent_largest_emails_fit_in_memory(server, client, agent, ticket_id, pdf_count):
    pdfs = [("AB12CD.pdf", build_pdf(MAX_TOTAL_PDF_BYTES // pdf_count))] * pdf_count

    responses = run_concurrently(
        lambda _: post_email(client, agent, ticket_id, pdfs=pdfs), range(4)
    )

    outcomes = {wait_for_outcome(client, agent, response.json()["id"]) for response in responses}
    assert outcomes == {("sent", None)}
    assert read_peak_memory_bytes(server) < MAX_MEMORY_BYTES


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [("RGBA", "PNG", {}), ("CMYK", "JPEG", {"progressive": True})],
)
def test_concurrent_largest_images_fit_in_memory(
    server, client, admin, mode, image_format, options
):
    content = encode_image(
        Image.new(mode, (1800, MAX_PIXEL_COUNT // 1800)), image_format, **options
    )

    run_concurrently(lambda _: post_upload(client, admin, content).raise_for_status(), range(6))

    assert read_peak_memory_bytes(server) < MAX_MEMORY_BYTES
