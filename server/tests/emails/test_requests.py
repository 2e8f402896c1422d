from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.emails.helpers import PDF, build_pdf, list_parts, post_email
from tests.factories import create_user
from tests.ticket_factories import TICKET_NUMBER, report_status

MAX_BYTES = 10 * 1024 * 1024


def get_error(response):
    return response.status_code, response.json()["code"]


def post_concurrently(request_count, *arguments, **fields):
    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(lambda _: post_email(*arguments, **fields), range(request_count)))


def test_recipient_gets_each_pdf_unchanged(receive_email):
    pdfs = [("AB12CD-RAO-ASHA.pdf", PDF), ("AB12CD-RAO-DEV.pdf", build_pdf(5000))]

    parts = list_parts(receive_email(pdfs=pdfs), "application/pdf")

    assert [(part.get_filename(), part.get_content()) for part in parts] == pdfs


@pytest.mark.parametrize(
    ("file_names", "expected_names"),
    [
        (["AB12CD%20ZO%C3%8B.pdf"], ["AB12CD-ZOE.pdf"]),
        (["../../etc/run.exe"], ["run.pdf"]),
        (["a%0D%0ABcc: b.pdf"], ["a-Bcc-b.pdf"]),
        (["टिकट.pdf"], ["AB12CD.pdf"]),
        (["a.pdf", "a.pdf", "a-2.pdf"], ["a.pdf", "a-2.pdf", "a-2-2.pdf"]),
    ],
)
def test_attachment_names_are_safe_and_unique(receive_email, file_names, expected_names):
    message = receive_email(pdfs=[(name, PDF) for name in file_names])

    assert [
        part.get_filename() for part in list_parts(message, "application/pdf")
    ] == expected_names


@pytest.mark.parametrize("content", [b"", b"<html>%PDF-%%EOF", PDF[:-8]])
def test_incomplete_or_other_file_is_refused(client, agent, ticket_id, content):
    response = post_email(client, agent, ticket_id, pdfs=[("a.pdf", PDF), ("b.pdf", content)])

    assert get_error(response) == (422, "invalid_pdf")


def test_ten_megabytes_are_delivered(receive_email):
    [part] = list_parts(receive_email(pdfs=[("a.pdf", build_pdf(MAX_BYTES))]), "application/pdf")

    assert len(part.get_content()) == MAX_BYTES


def test_size_limit_applies_to_all_pdfs_together(client, agent, ticket_id):
    pdfs = [("a.pdf", build_pdf(MAX_BYTES // 2)), ("b.pdf", build_pdf(MAX_BYTES // 2 + 1))]

    assert get_error(post_email(client, agent, ticket_id, pdfs=pdfs)) == (413, "too_large")


@pytest.mark.parametrize(
    "recipient", ["asha", "a@rao.example, b@rao.example", "a@rao.example\r\nBcc: b@rao.example"]
)
def test_recipient_must_be_one_address(client, agent, ticket_id, recipient):
    assert post_email(client, agent, ticket_id, recipient=recipient).status_code == 422


def test_line_break_counts_as_one_character_of_the_message(client, agent, ticket_id):
    assert post_email(client, agent, ticket_id, message="a\r\n" * 999 + "ab").status_code == 202


def test_ticket_of_another_agency_is_not_found(client, other_admin, ticket_id):
    assert post_email(client, other_admin, ticket_id).status_code == 404


def test_ticket_outside_the_users_pccs_is_not_found(client, database, agency_id, ticket_id):
    user = create_user(database, agency_id, has_all_pccs=False)

    assert post_email(client, user, ticket_id).status_code == 404


@pytest.mark.parametrize("fields", [{"pnr": "ZZ99ZZ"}, {"ticket_numbers": ["0989999999999"]}])
def test_reference_of_another_booking_is_not_found(client, agent, ticket_id, fields):
    assert post_email(client, agent, ticket_id, **fields).status_code == 404


@pytest.mark.parametrize("kind", ["void", "refund"])
def test_ticket_that_is_not_issued_is_refused(client, database, agent, ticket_id, kind):
    report_status(database, agent.agency_id, kind, TICKET_NUMBER)

    assert get_error(post_email(client, agent, ticket_id)) == (409, "ticket_not_issued")


def test_concurrent_repeats_of_a_request_send_once(client, agent, ticket_id, smtp_sink):
    responses = post_concurrently(6, client, agent, ticket_id, key="key-1")

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(smtp_sink.messages) == 1


def test_repeat_of_a_failed_request_reports_the_failure(client, agent, ticket_id, smtp_sink):
    smtp_sink.recipient_reply = "550 No such user"
    post_email(client, agent, ticket_id, key="key-1")

    assert post_email(client, agent, ticket_id, key="key-1").json()["status"] == "failed"


def test_new_key_sends_again(client, agent, ticket_id, smtp_sink):
    post_email(client, agent, ticket_id, key="key-1")
    post_email(client, agent, ticket_id, key="key-2")

    assert len(smtp_sink.messages) == 2


def test_corrected_recipient_under_the_same_key_is_sent(client, agent, ticket_id, smtp_sink):
    post_email(client, agent, ticket_id, key="key-1")
    post_email(client, agent, ticket_id, key="key-1", recipient="dev@rao.example")

    assert smtp_sink.recipients == ["asha@rao.example", "dev@rao.example"]


def test_burst_of_50_admits_exactly_20(client, agent, ticket_id, smtp_sink):
    responses = post_concurrently(50, client, agent, ticket_id)

    assert sorted(response.status_code for response in responses) == [202] * 20 + [429] * 30
    assert len(smtp_sink.messages) == 20
