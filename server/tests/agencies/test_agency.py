from datetime import datetime

import pytest

from farefold import clock
from tests import factories
from tests.accounts import get_me

DETAILS = {
    "iata_code": None,
    "gst_number": None,
    "currency": "INR",
    "time_zone": "Asia/Kolkata",
    "mir_time_zone": "utc",
}


def update_agency(client, admin, **values):
    return client.put("/agency", json={**DETAILS, **values}, headers=admin.headers)


@pytest.mark.parametrize(
    ("field_name", "text", "expected_value"),
    [
        ("gst_number", "27AAPFU0939F1ZV", "27AAPFU0939F1ZV"),
        ("gst_number", " 27 aapfu 0939f 1zv ", "27AAPFU0939F1ZV"),
        ("gst_number", "  ", None),
        ("iata_code", "14-3 1234 5", "14312345"),
        ("iata_code", "1431234", "1431234"),
        ("iata_code", "", None),
        ("currency", "aed", "AED"),
        ("time_zone", " asia/dubai ", "Asia/Dubai"),
    ],
)
def test_details_are_normalized(client, admin, field_name, text, expected_value):
    assert update_agency(client, admin, **{field_name: text}).json()[field_name] == expected_value


@pytest.mark.parametrize(
    ("field_name", "text", "expected_cause"),
    [
        ("gst_number", "27AAPFU0939F1ZO", "the GSTIN's check character"),
        ("gst_number", "27AAPFU0939F1Z", "must be a 15-character GSTIN"),
        ("iata_code", "123456", "must be 7 or 8 digits"),
        ("time_zone", "Asia", "must be an IANA time zone"),
        ("time_zone", "localtime", "must be an IANA time zone"),
    ],
)
def test_invalid_detail_is_refused_with_its_cause(client, admin, field_name, text, expected_cause):
    response = update_agency(client, admin, **{field_name: text})

    assert response.json()["detail"].startswith(f"body.{field_name}: {expected_cause}")


def test_saved_details_reach_the_agents(client, admin, agent):
    update_agency(client, admin, iata_code="14312345")

    assert get_me(client, agent).json()["agency"]["iata_code"] == "14312345"


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_today", "expected_hours"),
    [
        ("Asia/Kolkata", "2099-01-10T19:30Z", "2099-01-11", 23),
        ("Europe/London", "2099-03-29T00:00Z", "2099-03-29", 23),
    ],
)
def test_today_follows_the_time_zone(
    client, database, monkeypatch, time_zone, now, expected_today, expected_hours
):
    monkeypatch.setattr(clock, "get_utc_now", lambda: datetime.fromisoformat(now))
    user = factories.create_user(database, factories.create_agency(database, time_zone=time_zone))

    me = get_me(client, user).json()

    assert (me["today"], me["seconds_until_tomorrow"]) == (expected_today, expected_hours * 3600)


def test_me_has_the_support_address(client, agent):
    assert get_me(client, agent).json()["support_email"] == "support@farefold.example"
