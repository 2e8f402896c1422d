import pytest

from tests import factories
from tests.accounts import (
    create_user_with_password,
    get_error,
    get_me,
    invite_user,
    run_concurrently,
    sign_in,
    update_user,
)
from tests.ticket_factories import create_ticket


@pytest.fixture
def agency_id(database):
    return factories.create_agency(database, pcc_codes=["DEL1A2B", "BOM3C4D"])


def get_visible_pcc_codes(client, user):
    return {pcc["code"] for pcc in get_me(client, user).json()["pccs"]}


def test_team_lists_the_agency_by_name(client, admin, agent, other_admin):
    members = client.get("/users", headers=admin.headers).json()

    assert [member["display_name"] for member in members] == ["Arjun Mehta", "Priya Nair"]


def test_promotion_applies_to_an_existing_token(client, admin, agent):
    update_user(client, admin, agent.id, role="admin")

    assert client.get("/users", headers=agent.headers).status_code == 200


def test_demotion_applies_to_an_existing_token(client, database, agency_id, admin):
    second_admin = factories.create_user(database, agency_id, role="admin")

    update_user(client, admin, second_admin.id, role="agent")

    assert client.get("/users", headers=second_admin.headers).status_code == 403


def test_deactivation_ends_sign_ins(client, admin, agent):
    update_user(client, admin, agent.id, active=False)

    assert get_me(client, agent).status_code == 401


def test_reactivation_does_not_restore_old_tokens(client, admin, agent):
    update_user(client, admin, agent.id, active=False)
    update_user(client, admin, agent.id, active=True)

    assert get_me(client, agent).status_code == 401


def test_reactivated_user_signs_in(client, database, agency_id, admin):
    user = create_user_with_password(database, agency_id, active=False)

    update_user(client, admin, user.id, active=True)

    assert sign_in(client).status_code == 200


@pytest.mark.parametrize("changes", [{"role": "agent"}, {"role": "admin", "active": False}])
def test_last_administrator_is_kept(client, admin, changes):
    assert get_error(update_user(client, admin, admin.id, **changes)) == (409, "last_administrator")


def test_invited_administrator_does_not_replace_the_last_one(client, admin):
    invite_user(client, admin, role="admin")

    assert get_error(update_user(client, admin, admin.id, role="agent")) == (
        409,
        "last_administrator",
    )


def test_concurrent_demotions_keep_one_administrator(client, database, agency_id):
    admins = [factories.create_user(database, agency_id, role="admin") for _ in range(4)]

    responses = run_concurrently(lambda user: update_user(client, user, user.id), admins)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]


@pytest.mark.parametrize(
    ("pcc_codes", "expected_codes"),
    [(["bom3c4d", "BOM3C4D"], {"BOM3C4D"}), ([], set()), (None, {"BOM3C4D", "DEL1A2B"})],
)
def test_agent_sees_the_assigned_pccs(client, admin, agent, pcc_codes, expected_codes):
    update_user(client, admin, agent.id, pcc_codes=pcc_codes)

    assert get_visible_pcc_codes(client, agent) == expected_codes


def test_member_lists_the_assigned_pccs(client, admin, agent):
    member = update_user(client, admin, agent.id, pcc_codes=["BOM3C4D"]).json()

    assert member["pcc_codes"] == ["BOM3C4D"]


def test_administrator_always_sees_all_pccs(client, admin, agent):
    update_user(client, admin, agent.id, role="admin", pcc_codes=["BOM3C4D"])

    assert get_visible_pcc_codes(client, agent) == {"BOM3C4D", "DEL1A2B"}


def test_unknown_pcc_is_refused(client, admin, agent):
    assert update_user(client, admin, agent.id, pcc_codes=["MAA5E6F"]).status_code == 404


def test_default_pcc_must_be_visible_to_the_user(client, admin, agent):
    response = update_user(client, admin, agent.id, pcc_codes=["BOM3C4D"], default_pcc="DEL1A2B")

    assert get_error(response) == (422, "invalid_request")


def test_ticket_outside_the_assigned_pccs_is_not_found(client, database, admin, agent):
    ticket_id = create_ticket(database, admin.agency_id, pcc="DEL1A2B")

    update_user(client, admin, agent.id, pcc_codes=["BOM3C4D"])

    assert client.get(f"/tickets/{ticket_id}", headers=agent.headers).status_code == 404
