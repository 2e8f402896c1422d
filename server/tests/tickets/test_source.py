import pytest
from pydantic import ValidationError

from farefold.tickets.fares import Fare
from farefold.tickets.source import SourceTicket
from tests.ticket_factories import build_fare, build_flat_fare, build_passenger, build_ticket


def normalize_fare(fare):
    return Fare.model_validate(fare).model_dump(mode="json")


def test_fare_that_does_not_add_up_is_refused_with_both_sums():
    with pytest.raises(ValidationError, match=r"sum to 4910\.00, but total is 5000\.00"):
        Fare.model_validate(build_fare(total=5000))


@pytest.mark.parametrize("gst", [None, "210.00"])
def test_tax_k3_counts_once_as_gst(gst):
    taxes = [{"code": "YQ", "amount": 500}, {"code": "K3", "amount": 210}]

    assert normalize_fare(build_fare(taxes=taxes, gst=gst)) == build_fare()


def test_tax_k3_that_contradicts_gst_is_refused():
    with pytest.raises(ValidationError, match="tax K3 is 200, but gst is 210"):
        Fare.model_validate(build_fare(taxes=[{"code": "K3", "amount": 200}]))


@pytest.mark.parametrize(
    ("currency", "amount", "expected_total"),
    [("INR", 5000, "5000.00"), ("KWD", "45.125", "45.125"), ("JPY", "900.00", "900")],
)
def test_amounts_have_their_currency_decimals(currency, amount, expected_total):
    assert normalize_fare(build_flat_fare(amount, currency))["total"] == expected_total


def test_amount_is_never_rounded():
    with pytest.raises(ValidationError, match=r"base is 10\.005"):
        Fare.model_validate(build_flat_fare("10.005"))


def test_ticket_fare_is_the_sum_of_the_issued_passengers():
    passengers = [
        build_passenger(0, fare=build_fare(), status="void"),
        build_passenger(1, fare=build_fare()),
        build_passenger(2, fare=build_fare()),
    ]

    ticket = SourceTicket.model_validate(build_ticket(passengers=passengers, fare=None))

    assert str(ticket.fare.total) == "9820.00"


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"fare": None}, "fare is missing"),
        (
            {"passengers": [build_passenger(0, fare=build_fare()), build_passenger(1)]},
            "1 of 2 passengers have a fare",
        ),
        ({"passengers": [build_passenger(), build_passenger()]}, "repeat ticket_number"),
        ({"passengers": [build_passenger(coupons=[{"segment_index": 1}])]}, "segment_index 1"),
        ({"passengers": [build_passenger(replaces_ticket_number="0981234567890")]}, "itself"),
        ({"issue_date": "0025-01-10"}, "year 25"),
    ],
)
def test_inconsistent_ticket_is_refused(overrides, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        SourceTicket.model_validate(build_ticket(**overrides))
