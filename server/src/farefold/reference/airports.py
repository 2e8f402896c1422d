"""Airport names, cities and time zones: the `airportsdata` package with corrections."""

import csv
from dataclasses import asdict, dataclass
from datetime import UTC, datetime
from importlib.resources import files
from zoneinfo import ZoneInfo

import airportsdata
from sqlalchemy import Connection, delete, insert, select

from farefold.reference.models import AirportRow


@dataclass(frozen=True, slots=True)
class Airport:
    iata: str
    name: str
    city: str
    country: str
    time_zone: str

    def convert_to_utc(self, local_time: datetime) -> datetime:
        return local_time.replace(tzinfo=ZoneInfo(self.time_zone)).astimezone(UTC)


Airports = dict[str, Airport]


def refresh_airports(connection: Connection) -> None:
    connection.execute(delete(AirportRow))
    connection.execute(insert(AirportRow), [asdict(airport) for airport in build_airports()])


def load_airports(connection: Connection) -> Airports:
    rows = connection.execute(select(AirportRow)).mappings()
    return {row["iata"]: Airport(**row) for row in rows}


def build_airports() -> list[Airport]:
    with (
        files("farefold.reference")
        .joinpath("airport_corrections.csv")
        .open(encoding="utf-8") as file
    ):
        corrections = {row["iata"]: row for row in csv.DictReader(file)}
    airports = []
    for iata, source in airportsdata.load("IATA").items():
        correction = corrections.get(iata, {})
        name = correction.get("name") or source["name"]
        city = correction.get("city") or source["city"] or name
        airports.append(Airport(iata, name, city, source["country"], source["tz"]))
    return airports
