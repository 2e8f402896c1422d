import pytest

from tests.ticket_factories import (
    build_passenger,
    build_segment,
    build_ticket,
    create_ticket,
    import_tickets,
)


def search(client, user, **params):
    return client.get("/tickets/search", params=params, headers=user.headers)


def search_pnrs(client, user, **params):
    response = search(client, user, **params)
    return [] if response.status_code == 404 else [ticket["pnr"] for ticket in response.json()]


@pytest.mark.parametrize(
    "params",
    [
        {"pnr": "AB12CD"},
        {"pnr": " ab12cd "},
        {"pnr": "6trd2p"},
        {"ticket": "0981234567890"},
        {"ticket": "098-1234567890"},
        {"ticket": " 098 1234567890"},
        {"ticket": "0981234567899"},
    ],
)
def test_search_finds_the_booking(client, database, agent, params):
    create_ticket(
        database,
        agent.agency_id,
        passengers=[build_passenger(conjunction_ticket_numbers=["0981234567899"])],
        segments=[build_segment(airline_pnr="6TRD2P")],
    )

    assert search_pnrs(client, agent, **params) == ["AB12CD"]


@pytest.mark.parametrize(
    "params",
    [{}, {"pnr": "AB12"}, {"ticket": "098123"}, {"name": "ra"}, {"pnr": "AB12CD", "name": "rao"}],
)
def test_invalid_search_is_refused(client, agent, params):
    assert search(client, agent, **params).status_code == 422


@pytest.mark.parametrize(
    "params", [{"pnr": "AB12CD"}, {"ticket": "0981234567890"}, {"name": "rao"}]
)
class TestVisibility:
    def test_ticket_of_another_agency_is_not_found(
        self, client, database, agent, other_admin, params
    ):
        create_ticket(database, other_admin.agency_id)

        assert search(client, agent, **params).status_code == 404

    def test_ticket_of_an_unlisted_pcc_is_not_found(self, client, database, agent, params):
        create_ticket(database, agent.agency_id, pcc="BOM9Z9Z")

        assert search(client, agent, **params).status_code == 404


def test_reused_pnr_is_listed_newest_first(client, database, agent):
    create_ticket(database, agent.agency_id, issue_date="2024-03-01")
    create_ticket(database, agent.agency_id, passengers=[build_passenger(1)])

    tickets = search(client, agent, pnr="AB12CD").json()

    assert [ticket["issue_date"] for ticket in tickets] == ["2025-01-10", "2024-03-01"]


@pytest.mark.parametrize(
    ("ticketed_name", "typed_name"),
    [
        ("D'SOUZA/ZOE MRS", "dsouza"),
        ("D'SOUZA/ZOE MRS", "d'souza zoë"),
        ("D'SOUZA/ZOE MRS", "zoe dso"),
        ("D'SOUZA/ZOE MRS", "souza"),
        ("D'SOUZA/ZOE MRS", "Mrs. Zoe D\u2019Souza"),
        ("DSOUZA/ZOË", "d souza zoe"),
        ("RAO/ASHARANI MS", "asha rani rao"),
        ("RAO/ASHA RANI MS", "asharani"),
        ("RAO/ASHAMRS", "RAO/ASHA"),
        ("LI/WU MR", "wu li"),
        ("MASTER/RAVI MR", "master"),
        ("SØRENSEN/ÅSA", "sorensen asa"),
        ("शर्मा/अमित", "शर्मा"),
    ],
)
def test_name_search_finds_the_passenger(client, database, agent, ticketed_name, typed_name):
    passengers = [build_passenger(0, name="IYER/UMA"), build_passenger(1, name=ticketed_name)]
    create_ticket(database, agent.agency_id, passengers=passengers)

    assert search_pnrs(client, agent, name=typed_name) == ["AB12CD"]


@pytest.mark.parametrize("typed_name", ["mrs", "uza", "zoe iyer", "dso%a", "z_e dso"])
def test_name_search_does_not_match(client, database, agent, typed_name):
    passengers = [build_passenger(0, name="IYER/UMA"), build_passenger(1, name="D'SOUZA/ZOE MRS")]
    create_ticket(database, agent.agency_id, passengers=passengers)

    assert search_pnrs(client, agent, name=typed_name) == []


@pytest.mark.parametrize("typed_name", ["%%%", "___"])
def test_wildcard_characters_are_not_letters(client, database, agent, typed_name):
    create_ticket(database, agent.agency_id)

    assert search(client, agent, name=typed_name).json()["code"] == "invalid_request"


def test_name_search_returns_the_newest_50(client, database, agent):
    tickets = [
        build_ticket(
            pnr=f"PNR{index:03d}",
            issued_at=f"2025-01-10T04:{index:02d}Z",
            passengers=[build_passenger(index)],
        )
        for index in range(55)
    ]
    import_tickets(database, agent.agency_id, *tickets)

    pnrs = search_pnrs(client, agent, name="rao")

    assert (len(pnrs), pnrs[0], pnrs[-1]) == (50, "PNR054", "PNR005")


def test_corrected_name_replaces_the_old_one_in_the_index(client, database, agent):
    create_ticket(database, agent.agency_id)
    create_ticket(database, agent.agency_id, passengers=[build_passenger(name="RAO/USHA MS")])

    assert (search_pnrs(client, agent, name="asha"), search_pnrs(client, agent, name="usha")) == (
        [],
        ["AB12CD"],
    )
