import pytest

from farefold.agencies import pccs
from tests import factories
from tests.accounts import get_error, get_me, run_concurrently, update_user
from tests.ticket_factories import create_ticket


def add_pcc(client, admin, code):
    return client.post("/pccs", json={"code": code, "label": "Office"}, headers=admin.headers)


def set_default_pcc(client, admin, code):
    return client.put("/pccs/default", json={"code": code}, headers=admin.headers)


def remove_first_pcc(client, admin):
    pcc_id = client.get("/pccs", headers=admin.headers).json()[0]["id"]
    assert client.delete(f"/pccs/{pcc_id}", headers=admin.headers).status_code == 204


def list_pcc_codes(client, user):
    return [pcc["code"] for pcc in client.get("/pccs", headers=user.headers).json()]


def test_added_pcc_is_listed_in_upper_case(client, admin, agent):
    add_pcc(client, admin, " bom3c4d ")

    assert list_pcc_codes(client, agent) == ["DEL1A2B", "BOM3C4D"]


@pytest.mark.parametrize("code", ["AB", "ABCDEFGHIJ", "DEL-1"])
def test_invalid_code_is_refused(client, admin, code):
    assert get_error(add_pcc(client, admin, code)) == (422, "invalid_request")


def test_duplicate_code_is_refused(client, admin):
    assert get_error(add_pcc(client, admin, "del1a2b")) == (409, "duplicate_pcc")


def test_concurrent_duplicates_add_one_pcc(client, admin):
    responses = run_concurrently(lambda code: add_pcc(client, admin, code), ["BOM3C4D"] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_pcc_count_is_limited(client, database):
    pcc_codes = [f"PCC{index}" for index in range(pccs.MAX_PCC_COUNT)]
    admin = factories.create_user(
        database, factories.create_agency(database, pcc_codes=pcc_codes), role="admin"
    )

    assert get_error(add_pcc(client, admin, "BOM3C4D")) == (409, "limit_reached")


def test_default_pcc_is_saved(client, admin):
    set_default_pcc(client, admin, "DEL1A2B")

    assert get_me(client, admin).json()["user"]["default_pcc"] == "DEL1A2B"


def test_unlisted_pcc_cannot_be_the_default(client, admin):
    assert set_default_pcc(client, admin, "BOM3C4D").status_code == 404


def test_removal_clears_the_defaults_that_name_the_pcc(client, admin, agent):
    update_user(client, admin, agent.id, default_pcc="DEL1A2B")

    remove_first_pcc(client, admin)

    assert get_me(client, agent).json()["user"]["default_pcc"] is None


def test_removal_keeps_the_defaults_of_another_agency(client, admin, other_admin):
    set_default_pcc(client, other_admin, "DEL1A2B")

    remove_first_pcc(client, admin)

    assert get_me(client, other_admin).json()["user"]["default_pcc"] == "DEL1A2B"


def test_removing_an_agents_only_pcc_grants_no_other(client, admin, agent):
    add_pcc(client, admin, "BOM3C4D")
    update_user(client, admin, agent.id, pcc_codes=["DEL1A2B"])

    remove_first_pcc(client, admin)

    assert list_pcc_codes(client, agent) == []


def test_tickets_return_when_a_removed_pcc_is_added_again(client, database, admin):
    ticket_id = create_ticket(database, admin.agency_id)

    remove_first_pcc(client, admin)
    add_pcc(client, admin, "DEL1A2B")

    assert client.get(f"/tickets/{ticket_id}", headers=admin.headers).status_code == 200
