"""Fills a new database with two invented agencies, through the server's own services."""

from io import BytesIO
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy import select, update

from farefold import clock
from farefold.agencies.models import DEFAULT_TIME_ZONE
from farefold.agencies.pccs import add_pcc
from farefold.agencies.schemas import AgencyCreate, AgencyUpdate, PccCreate, SubAgencyUpdate
from farefold.agencies.service import create_agency, update_agency
from farefold.agencies.sub_agencies import create_sub_agency
from farefold.auth.caller import Caller
from farefold.auth.passwords import hash_password
from farefold.database import Database
from farefold.imports.service import import_file
from farefold.migrations.runner import migrate_database
from farefold.settings.schemas import AgencySettingsUpdate
from farefold.settings.service import load_settings, save_settings
from farefold.tickets.source import SourceTicket
from farefold.uploads.images import normalize_image
from farefold.uploads.service import store_upload
from farefold.users.creation import insert_user
from farefold.users.models import UserRow

from .fixtures import LOGINS, NAMED_BOOKINGS, Booking, Login
from .logos import draw_lotus_logo, draw_mountain_logo
from .random_bookings import generate_bookings
from .source_tickets import build_source_tickets

TIME_ZONE = ZoneInfo(DEFAULT_TIME_ZONE)
DEFAULT_PCC = "DEL1A2B"
PCCS = [
    PccCreate(code=DEFAULT_PCC, label="Delhi office"),
    PccCreate(code="BOM3C4D", label="Mumbai office"),
]
AGENCY_DETAILS = AgencyUpdate(
    iata_code="14300000",
    gst_number="07AAZCS0000A1ZT",
    currency="INR",
    time_zone=DEFAULT_TIME_ZONE,
    mir_time_zone="utc",
)
AGENCY_TEXTS = {
    "address1": "12 Barakhamba Road",
    "city": "New Delhi 110001",
    "phone": "+91 11 5550 0142",
    "email": "tickets@sahyadri.example",
    "website": "www.sahyadri.example",
    "terms_text": "Service fees are not refundable. Please tell us about a change or cancellation "
    "at least 4 hours before departure.",
    "support_note": "Need help? Call +91 11 5550 0142, any hour.",
}


def seed_database(database_url: str) -> None:
    migrate_database(database_url)
    bookings = [*NAMED_BOOKINGS.values(), *generate_bookings()]
    with Database(database_url) as database:
        agency_ids = {
            "sahyadri": _create_branded_agency(database),
            "konkan": _create_agency(database, "Konkan Wings", LOGINS["newAdmin"]),
        }
        for agency, agency_id in agency_ids.items():
            agency_bookings = [booking for booking in bookings if booking.agency == agency]
            _import_bookings(database, agency_id, agency_bookings)


def _create_agency(database: Database, name: str, admin: Login) -> str:
    request = AgencyCreate(
        name=name, admin_name=admin.name, admin_email=admin.email, password=admin.password
    )
    return create_agency(database, request)


def _create_branded_agency(database: Database) -> str:
    agency_id = _create_agency(database, "Sahyadri Journeys", LOGINS["admin"])
    update_agency(database, agency_id, AGENCY_DETAILS)
    for pcc in PCCS:
        add_pcc(database, agency_id, pcc)
    _save_branding(database, agency_id)
    _add_agents(database, agency_id, _create_sub_agency(database, agency_id))
    return agency_id


def _upload_image(database: Database, agency_id: str, content: bytes) -> str:
    with database.write() as connection:
        return store_upload(connection, agency_id, normalize_image(content)).url


def _save_branding(database: Database, agency_id: str) -> None:
    logo_url = _upload_image(database, agency_id, draw_mountain_logo())
    with database.write() as connection:
        admin_id = connection.execute(
            select(UserRow.id).where(UserRow.email == LOGINS["admin"].email)
        ).scalar_one()
        admin = Caller(
            sign_in_id="",
            user_id=admin_id,
            agency_id=agency_id,
            sub_agency_id=None,
            role="admin",
            time_zone=TIME_ZONE,
            pcc_codes=frozenset(),
        )
        settings = load_settings(connection, admin).model_dump()
        settings["texts"].update(AGENCY_TEXTS)
        settings.update(brand_color="#0f5c63", logo_url=logo_url)
        save_settings(connection, admin, AgencySettingsUpdate.model_validate(settings))


def _create_sub_agency(database: Database, agency_id: str) -> str:
    details = SubAgencyUpdate(
        name="Lotus Trails",
        address1="48 Mirza Ismail Road",
        address2="Jaipur 302001",
        phone="+91 141 555 0178",
        email="hello@lotustrails.example",
        logo_url=_upload_image(database, agency_id, draw_lotus_logo()),
    )
    return create_sub_agency(database, agency_id, details).id


def _add_agents(database: Database, agency_id: str, sub_agency_id: str) -> None:
    assignments = {
        "admin": {"default_pcc": DEFAULT_PCC},
        "agent": {"default_pcc": DEFAULT_PCC},
        "subAgent": {"default_pcc": DEFAULT_PCC, "sub_agency_id": sub_agency_id},
    }
    agents = [LOGINS[login_name] for login_name in ("agent", "agentWithoutPcc", "subAgent")]
    password_hashes = {
        password: hash_password(password) for password in {agent.password for agent in agents}
    }
    with database.write() as connection:
        for agent in agents:
            insert_user(
                connection,
                agency_id,
                email=agent.email,
                display_name=agent.name,
                role="agent",
                password_hash=password_hashes[agent.password],
            )
        for login_name, values in assignments.items():
            connection.execute(
                update(UserRow).where(UserRow.email == LOGINS[login_name].email).values(values)
            )


def _import_bookings(database: Database, agency_id: str, bookings: list[Booking]) -> None:
    tickets = build_source_tickets(bookings, clock.get_utc_now().astimezone(TIME_ZONE))
    content = TypeAdapter(list[SourceTicket]).dump_json(tickets, exclude_none=True)
    import_file(database, agency_id, "bookings.json", BytesIO(content))
