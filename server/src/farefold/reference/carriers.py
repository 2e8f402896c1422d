import csv
from functools import cache
from importlib.resources import files


@cache
def load_carrier_names() -> dict[str, str]:
    """Return the airlines' names by IATA code."""
    with files("farefold.reference").joinpath("carriers.csv").open(encoding="utf-8") as file:
        return {row["code"]: row["name"] for row in csv.DictReader(file)}
