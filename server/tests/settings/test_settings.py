from concurrent.futures import ThreadPoolExecutor

import pytest

from farefold import clock
from tests.branding_factories import create_upload, put_settings


def get_settings(client, user):
    return client.get("/settings", headers=user.headers).json()


def save_concurrently(client, user):
    settings = get_settings(client, user)
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(
            lambda _: client.put("/settings", json=settings, headers=user.headers), range(8)
        )
    return sorted(response.status_code for response in responses)


def test_only_two_toggles_are_off_by_default(client, agent):
    toggles = get_settings(client, agent)["toggles"]

    assert [name for name, is_on in toggles.items() if not is_on] == [
        "show_markup_codes",
        "show_passenger_contact",
    ]


def test_default_texts_are_the_agency_name_and_gst_label(client, agent):
    texts = get_settings(client, agent)["texts"]

    assert {name: text for name, text in texts.items() if text} == {
        "agency_name": "Sahyadri Journeys",
        "gst_label": "GST",
    }


def test_default_markup_is_fixed_zero(client, agent):
    settings = get_settings(client, agent)

    assert (settings["markup_type"], settings["markup_value"]) == ("fixed", "0.00")


def test_agent_reads_what_the_administrator_saved(client, admin, agent):
    saved = put_settings(client, admin, markup_value="1250.5", texts={"city": "श्रीनगर"}).json()

    assert (saved["markup_value"], saved["texts"]["city"]) == ("1250.50", "श्रीनगर")
    assert get_settings(client, agent) == saved


def test_save_records_its_user(client, admin):
    saved = put_settings(client, admin).json()

    assert (saved["updated_by"], saved["updated_by_name"]) == (admin.id, "Priya Nair")


def test_agent_cannot_save(client, agent):
    assert put_settings(client, agent).status_code == 403


def test_save_does_not_change_another_agency(client, admin, other_admin):
    put_settings(client, admin, tour_code="IT7AI1")

    assert get_settings(client, other_admin)["tour_code"] == ""


def test_stale_save_is_refused_and_changes_nothing(client, admin):
    loaded_at = put_settings(client, admin).json()["updated_at"]
    put_settings(client, admin, tour_code="THEIRS")

    response = put_settings(client, admin, tour_code="MINE", updated_at=loaded_at)

    assert (response.status_code, response.json()["code"]) == (409, "stale_settings")
    assert get_settings(client, admin)["tour_code"] == "THEIRS"


def test_stale_save_is_detected_when_the_clock_does_not_advance(client, admin, monkeypatch):
    now = clock.get_utc_now()
    monkeypatch.setattr(clock, "get_utc_now", lambda: now)
    loaded_at = put_settings(client, admin).json()["updated_at"]
    put_settings(client, admin)

    assert put_settings(client, admin, updated_at=loaded_at).status_code == 409


def test_one_of_concurrent_first_saves_succeeds(client, admin):
    assert save_concurrently(client, admin) == [200] + [409] * 7


def test_one_of_concurrent_later_saves_succeeds(client, admin):
    put_settings(client, admin)

    assert save_concurrently(client, admin) == [200] + [409] * 7


@pytest.mark.parametrize(
    "website",
    ["", "example.com", "WWW.Example.co.in/", "https://example.com:8443/a?b=c", "यात्रा.example"],
)
def test_website_is_kept_as_typed(client, admin, website):
    response = put_settings(client, admin, texts={"website": f" {website} "})

    assert response.json()["texts"]["website"] == website


@pytest.mark.parametrize(
    "website",
    ["example", "my site.com", "javascript:alert(1)", "a@example.com", "ftp://example.com"],
)
def test_invalid_website_is_refused_by_name(client, admin, website):
    response = put_settings(client, admin, texts={"website": website})

    assert response.json()["detail"].startswith("body.texts.website: must be a web address")


def test_email_of_only_spaces_is_saved_as_empty(client, admin):
    assert put_settings(client, admin, texts={"email": " "}).json()["texts"]["email"] == ""


@pytest.mark.parametrize(
    ("markup_type", "markup_value", "expected_status"),
    [
        ("percent", "100", 200),
        ("percent", "100.01", 422),
        ("fixed", "101", 200),
        ("fixed", "-1", 422),
    ],
)
def test_markup_limits(client, admin, markup_type, markup_value, expected_status):
    response = put_settings(client, admin, markup_type=markup_type, markup_value=markup_value)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("name", "length", "expected_status"),
    [("city", 200, 200), ("city", 201, 422), ("terms_text", 1000, 200), ("terms_text", 1001, 422)],
)
def test_text_length_limits(client, admin, name, length, expected_status):
    assert put_settings(client, admin, texts={name: "क" * length}).status_code == expected_status


@pytest.mark.parametrize("name", ["logo_url", "header_banner_url", "footer_banner_url"])
def test_image_of_another_agency_is_refused(client, admin, other_admin, name):
    response = put_settings(client, admin, **{name: create_upload(client, other_admin)})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")
