import pytest
from PIL import Image

from farefold.agencies.models import SubAgencyRow
from tests.branding_factories import build_sub_agency, create_upload, encode_image, put_settings
from tests.emails.helpers import get_html, get_text, join_text_parts, list_parts, list_reservations
from tests.factories import create_user, insert_row
from tests.ticket_factories import build_passenger, build_segment

MARKUP = '</script>"><img src=x>'
AGENCY_TEXTS = {
    "address1": "12 Barakhamba Road",
    "city": "Faridabad",
    "phone": "+91 11 5550 0142",
    "email": "desk@sahyadri.example",
    "website": "sahyadri.example",
    "support_note": "Call us at any hour.",
}
LONDON_SEGMENT = build_segment(
    from_iata="BOM", to_iata="LHR", dep="2027-01-22T14:00", arr="2027-01-22T18:30"
)


@pytest.fixture
def sub_agent(client, database, admin):
    put_settings(client, admin, texts=AGENCY_TEXTS, logo_url=create_upload(client, admin))
    values = build_sub_agency(agency_id=admin.agency_id, email="hello@malabar.example")
    sub_agency_id = insert_row(database, SubAgencyRow, **values)
    return create_user(database, admin.agency_id, sub_agency_id=sub_agency_id)


def get_sender(message):
    return message["From"], message["Reply-To"]


def test_sender_is_the_agency(client, admin, receive_email):
    put_settings(client, admin, texts=AGENCY_TEXTS)

    assert get_sender(receive_email()) == (
        "Sahyadri Journeys <tickets@farefold.example>",
        "desk@sahyadri.example",
    )


def test_replies_go_to_the_agent_when_the_agency_has_no_address(agent, receive_email):
    assert receive_email()["Reply-To"] == agent.email


def test_sender_is_the_sub_agency_of_a_sub_agent(sub_agent, receive_email):
    assert get_sender(receive_email(user=sub_agent)) == (
        "Malabar Tours <tickets@farefold.example>",
        "hello@malabar.example",
    )


def test_sub_agents_email_has_no_detail_of_the_agency(sub_agent, receive_email):
    content = join_text_parts(receive_email(user=sub_agent))

    agency_values = [*AGENCY_TEXTS.values(), "Sahyadri", "cid:"]
    assert [value for value in agency_values if value.lower() in content] == []


@pytest.mark.parametrize("get_part", [get_html, get_text])
def test_part_has_the_message_flight_and_brand(client, admin, receive_email, get_part):
    put_settings(client, admin, texts=AGENCY_TEXTS)

    content = get_part(receive_email(message="शुभ यात्रा"))

    expected = ["शुभ यात्रा", "AI 2993", "Fri 22 Jan 2027", "08:15", "Mumbai", "098 1234567890"]
    assert [text for text in [*expected, *AGENCY_TEXTS.values()] if text not in content] == []


def test_html_uses_the_brand_colour(client, admin, receive_email):
    put_settings(client, admin, brand_color="#82205e")

    assert "background:#82205e" in get_html(receive_email())


def test_logo_is_inline_and_scaled_in_proportion(client, admin, receive_email):
    logo_url = create_upload(client, admin, encode_image(Image.new("RGB", (1200, 100))))
    put_settings(client, admin, logo_url=logo_url)

    message = receive_email()

    [logo] = list_parts(message, "image/png")
    assert f'src="cid:{logo["Content-ID"][1:-1]}" width="120" height="10"' in get_html(message)


def test_logo_is_omitted_when_switched_off(client, admin, receive_email):
    put_settings(client, admin, logo_url=create_upload(client, admin), toggles={"show_logo": False})

    assert list_parts(receive_email(), "image/png") == []


@pytest.mark.parametrize("show_seats", [True, False])
def test_seat_follows_its_toggle(client, admin, receive_email, show_seats):
    put_settings(client, admin, toggles={"show_seats": show_seats})

    message = receive_email({"segments": [build_segment(seat="14K")]})

    assert ("14k" in join_text_parts(message)) == show_seats


def test_segment_seat_is_not_given_to_one_of_two_passengers(receive_email):
    passengers = [build_passenger(), build_passenger(1, name="RAO/DEV MR")]

    message = receive_email({"passengers": passengers, "segments": [build_segment(seat="14K")]})

    assert "14k" not in join_text_parts(message)


def test_no_part_has_a_price(receive_email):
    content = join_text_parts(receive_email())

    assert [text for text in ["4910.", "4,910", "4200.", "inr", "₹"] if text in content] == []


def test_other_passengers_and_their_flights_are_omitted(receive_email):
    passengers = [
        build_passenger(coupons=[{"segment_index": 0}]),
        build_passenger(1, name="KHANNA/VIKRAM MR"),
    ]

    message = receive_email(
        {"passengers": passengers, "segments": [build_segment(), LONDON_SEGMENT]}
    )

    content = join_text_parts(message)
    assert [text for text in ["khanna", "vikram", "1234567891", "lhr"] if text in content] == []


def test_markup_in_any_value_stays_text(client, admin, receive_email):
    text_names = ["agency_name", "address1", "phone", "support_note", "footer_text"]
    put_settings(client, admin, texts=dict.fromkeys(text_names, MARKUP))
    segment_names = ["flight_no", "seat", "airline_pnr", "operating_carrier", "from_terminal"]
    segment = build_segment(**dict.fromkeys(segment_names, MARKUP))

    message = receive_email(
        {"passengers": [build_passenger(name=MARKUP)], "segments": [segment]},
        message=f"{MARKUP}\n{MARKUP}",
    )

    assert "<img" not in get_html(message).lower()
    assert list_reservations(message)[0]["reservationNumber"] == MARKUP


def test_message_keeps_its_line_breaks(receive_email):
    assert "Dear Asha,<br><br>Enjoy" in get_html(receive_email(message="Dear Asha,\r\n\r\nEnjoy"))


def test_overnight_arrival_is_marked(receive_email):
    segment = build_segment(dep="2027-01-22T22:20", arr="2027-01-23T00:20")

    assert ">+1</sup>" in get_html(receive_email({"segments": [segment]}))


@pytest.mark.parametrize("get_part", [get_html, get_text])
def test_waitlisted_flight_is_marked(receive_email, get_part):
    assert "Not yet confirmed" in get_part(
        receive_email({"segments": [build_segment(status="HL")]})
    )


@pytest.mark.parametrize(
    ("segments", "expected_subject"),
    [
        (
            [build_segment(), LONDON_SEGMENT],
            "Your e-ticket: Delhi to London, Fri 22 Jan 2027 (AB12CD)",
        ),
        (
            [build_segment(), LONDON_SEGMENT | {"to_iata": "DEL"}],
            "Your e-ticket: Delhi to Mumbai, Fri 22 Jan 2027 (AB12CD)",
        ),
        (
            [build_segment(to_iata="QQQ", dep=None, arr=None)],
            "Your e-ticket: Delhi to QQQ (AB12CD)",
        ),
        ([], "Your e-ticket (AB12CD)"),
    ],
    ids=["connection", "day-return", "open-to-unknown-airport", "no-segments"],
)
def test_subject_names_the_outbound_journey(receive_email, segments, expected_subject):
    assert receive_email({"segments": segments})["Subject"] == expected_subject
