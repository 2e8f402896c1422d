import pytest

from farefold.agencies import sub_agencies
from farefold.orm import generate_id
from tests.accounts import get_error, get_me, update_user
from tests.branding_factories import build_sub_agency


def create_sub_agency(client, admin, **values):
    return client.post("/sub-agencies", json=build_sub_agency(**values), headers=admin.headers)


def list_names(client, admin):
    return [item["name"] for item in client.get("/sub-agencies", headers=admin.headers).json()]


@pytest.fixture
def sub_agency_id(client, admin):
    return create_sub_agency(client, admin).json()["id"]


def test_sub_agencies_are_listed_by_name(client, admin, sub_agency_id):
    create_sub_agency(client, admin, name="banyan Tours")

    assert list_names(client, admin) == ["banyan Tours", "Malabar Tours"]


def test_edit_reaches_the_sub_agent(client, admin, agent, sub_agency_id):
    update_user(client, admin, agent.id, sub_agency_id=sub_agency_id)

    client.put(
        f"/sub-agencies/{sub_agency_id}",
        json=build_sub_agency(name="श्री ट्रैवल्स"),
        headers=admin.headers,
    )

    assert get_me(client, agent).json()["sub_agency"]["name"] == "श्री ट्रैवल्स"


def test_deleted_sub_agency_is_not_listed(client, admin, sub_agency_id):
    client.delete(f"/sub-agencies/{sub_agency_id}", headers=admin.headers)

    assert list_names(client, admin) == []


@pytest.mark.parametrize("active", [True, False])
def test_sub_agency_with_users_is_not_deleted(client, admin, agent, sub_agency_id, active):
    update_user(client, admin, agent.id, sub_agency_id=sub_agency_id, active=active)

    response = client.delete(f"/sub-agencies/{sub_agency_id}", headers=admin.headers)

    assert get_error(response) == (409, "sub_agency_in_use")


def test_blank_email_is_empty(client, admin):
    assert create_sub_agency(client, admin, email="  ").json()["email"] == ""


@pytest.mark.parametrize(
    "values", [{"name": " "}, {"name": "x" * 201}, {"phone": "1\n2"}, {"email": "malabar"}]
)
def test_invalid_field_is_refused(client, admin, values):
    assert get_error(create_sub_agency(client, admin, **values)) == (422, "invalid_request")


def test_unknown_logo_is_refused(client, admin):
    response = create_sub_agency(client, admin, logo_url=f"/uploads/{generate_id()}")

    assert get_error(response) == (422, "invalid_image")


def test_sub_agency_count_is_limited(client, admin, sub_agency_id, monkeypatch):
    monkeypatch.setattr(sub_agencies, "MAX_SUB_AGENCY_COUNT", 1)

    assert get_error(create_sub_agency(client, admin)) == (409, "limit_reached")
