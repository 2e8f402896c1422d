import asyncio
from email.header import decode_header, make_header

import pytest

from farefold.mail import MailError, create_message, send_message
from tests.smtp_sink import find_free_port


def send_text(config, **headers):
    defaults = {"sender_name": "Sahyadri", "recipient": "asha@rao.example", "subject": "Ticket"}
    message = create_message(config, **defaults | headers)
    message.set_content("Hello")
    asyncio.run(send_message(config, message))


def get_failure_reason(config, **config_changes):
    with pytest.raises(MailError) as error_info:
        send_text(config.model_copy(update=config_changes))
    return error_info.value.reason


def decode_raw_header(message, name):
    return str(make_header(decode_header(dict(message.raw_items())[name])))


def test_message_reaches_only_its_recipient(config, smtp_sink):
    send_text(config, reply_to="desk@sahyadri.example")

    assert smtp_sink.recipients == ["asha@rao.example"]


@pytest.mark.parametrize(
    "name",
    ["Rao, Sons & Co. (Pvt)", 'The "Best" <ceo@bank.example>', "Tours, Travels; " * 12 + "Co"],
)
def test_sender_name_with_punctuation_stays_one_display_name(config, smtp_sink, name):
    send_text(config, sender_name=name)

    [address] = smtp_sink.messages[0]["From"].addresses
    assert (address.display_name, address.addr_spec) == (name, "tickets@farefold.example")


@pytest.mark.parametrize("name", ["श्री ट्रैवल्स", "श्री " * 39 + "श्री", "=?utf-8?q?=0ABcc:_x?="])
def test_encoded_sender_name_decodes_to_the_same_text(config, smtp_sink, name):
    send_text(config, sender_name=name)

    assert decode_raw_header(smtp_sink.messages[0], "From") == f"{name} <tickets@farefold.example>"


def test_line_break_in_subject_adds_no_header(config, smtp_sink):
    send_text(config, subject="Ticket\r\nBcc: spy@other.example")

    assert smtp_sink.messages[0]["Subject"] == "Ticket Bcc: spy@other.example"


def test_international_domain_is_sent_as_ascii(config, smtp_sink):
    send_text(config, recipient="asha@bücher.example")

    assert smtp_sink.recipients == ["asha@xn--bcher-kva.example"]


def test_non_ascii_local_part_is_delivered(config, smtp_sink):
    send_text(config, recipient="zoë@rao.example")

    assert smtp_sink.recipients == ["zoë@rao.example"]


def test_server_without_starttls_receives_nothing(config, smtp_sink):
    reason = get_failure_reason(config, smtp_security="starttls")

    assert (reason, smtp_sink.messages) == ("server_unavailable", [])


def test_closed_port_is_server_unavailable(config):
    assert get_failure_reason(config, smtp_port=find_free_port()) == "server_unavailable"


def test_timeout_applies_to_the_whole_exchange(config, smtp_sink):
    smtp_sink.delay_seconds = 0.2

    assert get_failure_reason(config, smtp_timeout_seconds=0.3) == "timeout"


@pytest.mark.parametrize(
    ("attribute", "reply", "expected_reason"),
    [
        ("recipient_reply", "550 No such user", "recipient_refused"),
        ("recipient_reply", "451 Try again later", "server_unavailable"),
        ("data_reply", "552 Message too large", "message_refused"),
        ("data_reply", "452 Insufficient storage", "server_unavailable"),
    ],
)
def test_refusal_has_its_reason(config, smtp_sink, attribute, reply, expected_reason):
    setattr(smtp_sink, attribute, reply)

    assert get_failure_reason(config) == expected_reason


def test_failure_log_omits_the_recipient(config, smtp_sink, caplog):
    smtp_sink.recipient_reply = "550 asha@rao.example is unknown"

    get_failure_reason(config)

    assert [record.message for record in caplog.records if record.name == "farefold.mail"] == [
        "SMTP recipient_refused: SMTPRecipientRefused, reply code 550"
    ]
