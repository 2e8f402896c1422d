import json
import logging
from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest

from farefold import clock
from farefold.imports.logs import purge_old_import_logs
from farefold.imports.service import EVENTS_PER_BATCH
from tests.databases import read_all_rows
from tests.imports.parsers.samples import (
    CARD_NUMBER,
    PASSPORT_NUMBERS,
    RECORD_NAMES,
    get_record_path,
)
from tests.ticket_factories import (
    build_fare,
    build_passenger,
    build_ticket,
    create_ticket,
    fetch_ticket,
)

SENSITIVE_NUMBERS = [CARD_NUMBER, *PASSPORT_NUMBERS]
PLAIN_TICKET = (
    '{"pnr":"AB12CD","pcc":"DEL1A2B","issue_date":"2025-01-10","passengers":[{"index":0,'
    '"name":"RAO/ASHA","type":"ADT","ticket_number":"0981234567890","email":null}],'
    '"fare":{"currency":"INR","base":4200.00,"taxes":[{"code":"YQ","amount":500.00}],'
    '"gst":210.00,"ob_fees":0,"total":4910.00}}'
)


def search_ticket(client, user):
    return client.get("/tickets/search", params={"pnr": "AB12CD"}, headers=user.headers)


def fetch_overview(client, user):
    return client.get("/imports", headers=user.headers).json()


def test_ticket_in_the_plain_shape_imports(client, agent, post_file):
    post_file(PLAIN_TICKET)

    assert search_ticket(client, agent).json()[0]["fare"] == build_fare()


def test_repeated_file_is_a_duplicate(post_file):
    outcomes = [post_file(PLAIN_TICKET).json()["outcome"] for _ in range(2)]

    assert outcomes == ["imported", "duplicate"]


def test_record_without_an_air_ticket_is_skipped(post_file):
    result = post_file(get_record_path("itinerary_only.air").read_bytes()).json()

    assert (result["outcome"], result["detail"]) == ("skipped", "itinerary only")


def test_error_in_a_later_batch_changes_nothing(client, agent, post_file):
    valid_tickets = [build_ticket()] * (EVENTS_PER_BATCH + 1)

    response = post_file(json.dumps([*valid_tickets, build_ticket(pnr="BAD")]))

    assert (response.status_code, search_ticket(client, agent).status_code) == (422, 404)


def test_refused_file_is_logged_with_its_cause(client, admin, post_file):
    post_file(json.dumps(build_ticket(fare=build_fare(total=1))), "bad.json")

    (log,) = fetch_overview(client, admin)["recent_imports"]

    assert (log["file_name"], log["outcome"]) == ("bad.json", "refused")
    assert "sum to 4910.00, but total is 1.00" in log["detail"]


def test_file_over_10_mb_is_refused(post_file):
    assert post_file(b" " * (10 * 1024 * 1024 + 1)).status_code == 413


@pytest.mark.parametrize(("days_earlier", "has_issue_time"), [(0, True), (1, False)])
def test_time_of_receipt_is_the_issue_time_only_on_the_issue_date(
    client, database, agent, days_earlier, has_issue_time
):
    today = clock.get_today(ZoneInfo("Asia/Kolkata"))
    issue_date = str(today - timedelta(days=days_earlier))

    ticket_id = create_ticket(database, agent.agency_id, issue_date=issue_date)

    assert (fetch_ticket(client, agent, ticket_id)["issued_at"] is not None) == has_issue_time


def test_overview_lists_pccs_that_the_agency_has_not_added(client, database, admin):
    for index, pcc in enumerate(["DEL1A2B", "BOM9Z9Z", "BOM9Z9Z", "MAA1"]):
        passengers = [build_passenger(index)]
        create_ticket(
            database, admin.agency_id, pnr=f"PNR00{index}", pcc=pcc, passengers=passengers
        )

    assert fetch_overview(client, admin)["unlisted_pccs"] == [
        {"code": "BOM9Z9Z", "booking_count": 2},
        {"code": "MAA1", "booking_count": 1},
    ]


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (91, 0)])
def test_import_log_is_purged_after_90_days(
    client, database, admin, advance_clock, days, expected_count
):
    create_ticket(database, admin.agency_id)
    advance_clock(days=days)
    purge_old_import_logs(database)
    advance_clock(days=-days)

    assert len(fetch_overview(client, admin)["recent_imports"]) == expected_count


def test_revoked_key_is_refused(client, admin, import_key, post_file):
    client.delete(f"/import-keys/{import_key['id']}", headers=admin.headers)

    assert post_file(PLAIN_TICKET).status_code == 401


def test_key_cannot_read(client, import_key):
    headers = {"Authorization": f"Bearer {import_key['key']}"}

    assert client.get("/imports", headers=headers).status_code == 401


def test_access_token_cannot_import(client, admin):
    assert client.post("/imports", content=PLAIN_TICKET, headers=admin.headers).status_code == 401


def test_key_is_not_stored(database, import_key):
    assert import_key["key"] not in str(read_all_rows(database))


def test_key_list_shows_the_last_use(client, admin, post_file):
    post_file(PLAIN_TICKET)

    (key,) = client.get("/import-keys", headers=admin.headers).json()

    assert key["last_used_at_local"] >= key["created_at_local"]


def test_card_and_passport_numbers_reach_neither_database_nor_logs(database, post_file, caplog):
    caplog.set_level(logging.DEBUG, logger="farefold")
    records = [get_record_path(name).read_bytes() for name in RECORD_NAMES]
    for record in records:
        post_file(record)
        post_file(record[: len(record) * 9 // 10])

    retained_text = str(read_all_rows(database)) + caplog.text

    assert all(number.encode() in b"".join(records) for number in SENSITIVE_NUMBERS)
    assert [number for number in SENSITIVE_NUMBERS if number in retained_text] == []
