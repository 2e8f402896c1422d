import csv
import re
from importlib.resources import files

import pytest

from farefold.database import Database
from farefold.reference.airports import load_airports
from farefold.reference.carriers import load_carrier_names


@pytest.fixture(scope="module")
def airports(database_url):
    with Database(database_url) as database, database.read() as connection:
        return load_airports(connection)


def read_column(file_name, column_name):
    lines = files("farefold.reference").joinpath(file_name).read_text("utf-8").splitlines()
    return [row[column_name] for row in csv.DictReader(lines)]


@pytest.mark.parametrize(
    ("iata", "expected_city"),
    [
        ("NAG", "Nagpur"),
        ("STV", "Surat"),
        ("GOI", "Goa"),
        ("CNN", "Kannur"),
        ("YYZ", "Toronto"),
        ("IST", "Istanbul"),
    ],
)
def test_city_is_the_one_served(airports, iata, expected_city):
    assert airports[iata].city == expected_city


@pytest.mark.parametrize(
    ("iata", "expected_name"),
    [
        ("NMI", "Navi Mumbai International Airport"),
        ("GOX", "Manohar International Airport (Mopa)"),
        ("DXN", "Noida International Airport"),
    ],
)
def test_recently_opened_airport_has_a_name(airports, iata, expected_name):
    assert airports[iata].name == expected_name


def test_every_indian_airport_has_a_city(airports):
    indian_airports = [airport for airport in airports.values() if airport.country == "IN"]

    assert [airport.iata for airport in indian_airports if airport.city == airport.name] == []


def test_every_correction_names_a_known_airport(airports):
    assert set(read_column("airport_corrections.csv", "iata")) - set(airports) == set()


@pytest.mark.parametrize(
    ("file_name", "column_name"), [("airport_corrections.csv", "iata"), ("carriers.csv", "code")]
)
def test_codes_are_sorted_and_unique(file_name, column_name):
    codes = read_column(file_name, column_name)

    assert codes == sorted(set(codes))


def test_carrier_codes_have_two_characters():
    assert [code for code in load_carrier_names() if not re.fullmatch("[A-Z0-9]{2}", code)] == []


@pytest.mark.parametrize(
    ("code", "expected_name"), [("6E", "IndiGo"), ("9I", "Alliance Air"), ("B6", "JetBlue")]
)
def test_carrier_code_with_a_digit_has_a_name(code, expected_name):
    assert load_carrier_names()[code] == expected_name
