"""A month of ordinary bookings around the named ones, identical on every run."""

from decimal import Decimal
from itertools import count
from random import Random

from .fixtures import FLIGHTS, BookedPassenger, Booking, FareComponents

DAY_COUNT = 30
EMPTY_DAYS_AGO = 2
GST_RATE = Decimal("0.05")
LOCATOR_CHARACTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
ACCOUNTING_CODES = {"AI": "098", "6E": "312", "EK": "176", "SQ": "618"}
ROUND_TRIPS = {
    "DEL1A2B": [
        ("AI2993", "AI2440"),
        ("AI2803", "AI2808"),
        ("AI2705", "AI2706"),
        ("AI2559", "AI2560"),
        ("AI2831", "AI2832"),
        ("6E2134", "6E2115"),
        ("6E2028", "6E2029"),
        ("EK513", "EK512"),
    ],
    "BOM3C4D": [("AI2653", "AI2654"), ("AI2603", "AI2604"), ("SQ421", "SQ422")],
}
DAILY_BOOKING_COUNTS = {"DEL1A2B": (4, 8), "BOM3C4D": (1, 3)}
# No named booking has one of these surnames, so a search for its passenger matches only it.
SURNAMES = [
    *("AGARWAL", "BHATT", "CHAUHAN", "DESHPANDE", "DUTTA", "GUPTA", "HEGDE", "JAIN", "KHANNA"),
    *("MALHOTRA", "MISHRA", "PILLAI", "SAXENA", "SETHI", "SIDDIQUI", "TIWARI", "VERMA", "YADAV"),
]
GIVEN_NAMES = [
    *("ADITYA MR", "AMRITA MS", "DEEPAK MR", "DIVYA MRS", "HARSH MR", "ISHAAN MR", "JYOTI MRS"),
    *("NANDINI MS", "NIKHIL MR", "RADHIKA MS", "RAHUL MR", "SHREYA MS", "SUNITA MRS", "VARUN MR"),
]


def generate_bookings() -> list[Booking]:
    random = Random(1)
    booking_numbers = count()
    return [
        _generate_booking(random, next(booking_numbers), pcc, days_ago)
        for days_ago in range(1, DAY_COUNT + 1)
        if days_ago != EMPTY_DAYS_AGO
        for pcc, count_range in DAILY_BOOKING_COUNTS.items()
        for _ in range(random.randint(*count_range))
    ]


def _generate_booking(random: Random, booking_number: int, pcc: str, days_ago: int) -> Booking:
    outbound, inbound = random.choice(ROUND_TRIPS[pcc])
    departure_day = random.randint(3, 40) - days_ago
    flights = {outbound: departure_day}
    if random.random() < 0.6:
        flights[inbound] = departure_day + random.randint(2, 9)
    surname = random.choice(SURNAMES)
    seat_row = random.randint(6, 28)
    given_names = random.sample(GIVEN_NAMES, random.choice([1, 1, 1, 2, 2, 3]))
    return Booking(
        pnr=_generate_locator(random),
        pcc=pcc,
        days_ago=days_ago,
        flights=flights,
        passengers=[
            BookedPassenger(
                name=f"{surname}/{given_name}",
                ticket_number=f"{ACCOUNTING_CODES[outbound[:2]]}215470{booking_number:03}{index}",
                seat=f"{seat_row}{'ABC'[index]}",
            )
            for index, given_name in enumerate(given_names)
        ],
        fares={"ADT": _generate_fare(random, list(flights))},
        airline_pnr=_generate_locator(random),
        rbd=random.choice("LQSTUV"),
        endorsement="NON ENDORSABLE / CHANGE FEE APPLIES",
    )


def _generate_locator(random: Random) -> str:
    return "".join(random.choices(LOCATOR_CHARACTERS, k=6))


def _generate_fare(random: Random, designators: list[str]) -> FareComponents:
    flight_minutes = sum(FLIGHTS[designator].duration_minutes for designator in designators)
    base = Decimal(flight_minutes * random.randint(30, 55))
    surcharge = Decimal(170 * len(designators))
    return {
        "base": base,
        "YR": surcharge,
        "IN": Decimal(260 * len(designators)),
        "P2": Decimal(236 * len(designators)),
        "K3": round((base + surcharge) * GST_RATE, 0),
    }
