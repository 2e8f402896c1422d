"""Walks every route in `openapi.json`. A new route fails here until its access is declared."""

import json
import re
from pathlib import Path

import pytest

from farefold.fields import UUID_PATTERN
from farefold.orm import generate_id
from tests import factories
from tests.accounts import ASSIGNMENT, EMAIL, get_error, invite_user
from tests.branding_factories import build_sub_agency, post_upload
from tests.databases import read_all_rows
from tests.emails.helpers import post_email
from tests.ticket_factories import TICKET_NUMBER, create_ticket

OPENAPI = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
PUBLIC_ROUTES = {"POST /auth/sign-in", "POST /auth/reset", "POST /auth/set-password", "GET /health"}
IMPORT_KEY_ROUTE = "POST /imports"
AGENT_ROUTES = {
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "POST /auth/change-password",
    "GET /me",
    "GET /pccs",
    "GET /settings",
    "GET /uploads/{upload_id}",
    "GET /tickets",
    "GET /tickets/search",
    "GET /tickets/{ticket_id}",
    "PUT /passenger-overrides",
    "DELETE /passenger-overrides/{override_id}",
    "POST /email",
    "GET /email",
    "GET /email/{email_id}",
    "GET /faq",
    "POST /feedback",
}
TOKEN_ROUTES = OPERATIONS.keys() - PUBLIC_ROUTES - {IMPORT_KEY_ROUTE}
ADMIN_ROUTES = TOKEN_ROUTES - AGENT_ROUTES
OVERRIDE = {"ticket_number": TICKET_NUMBER, "hide_fare": True, "markup_value": None, "note": ""}


def list_inputs(route):
    """Return the location, name and schema of each parameter and body field."""
    operation = OPERATIONS[route]
    inputs = [
        (item["in"], item["name"], item["schema"]) for item in operation.get("parameters", [])
    ]
    for content in operation.get("requestBody", {}).get("content", {}).values():
        if reference := content["schema"].get("$ref"):
            properties = OPENAPI["components"]["schemas"][reference.split("/")[-1]]["properties"]
            inputs += [("body", name, schema) for name, schema in properties.items()]
    return inputs


ID_INPUTS = [
    (route, name)
    for route in OPERATIONS
    for _, name, schema in list_inputs(route)
    if UUID_PATTERN in json.dumps(schema)
]


def create_objects(client, database, admin):
    """Create one object of each kind, and return the values that name it, by input name."""

    def create(method, path, body):
        return client.request(method, path, json=body, headers=admin.headers).json()["id"]

    ticket_id = create_ticket(database, admin.agency_id)
    upload = post_upload(client, admin).json()
    return {
        "ticket_id": ticket_id,
        "email_id": post_email(client, admin, ticket_id).json()["id"],
        "override_id": create("PUT", "/passenger-overrides", {**OVERRIDE, "ticket_id": ticket_id}),
        "pcc_id": create("POST", "/pccs", {"code": "BOM3C4D"}),
        "sub_agency_id": create("POST", "/sub-agencies", build_sub_agency()),
        "key_id": create("POST", "/import-keys", {"label": "Back office"}),
        "user_id": invite_user(client, admin, email=f"invited-{admin.email}").json()["id"],
        "upload_id": upload["id"],
        **dict.fromkeys(["logo_url", "header_banner_url", "footer_banner_url"], upload["url"]),
    }


def send_request(client, user, route, ids):
    """Send a valid request to `route`, in which every id input has its value from `ids`."""
    method, path = route.split()
    if route == "POST /email":
        return post_email(client, user, ids["ticket_id"])
    values = {
        **client.get("/settings", headers=user.headers).json(),
        **build_sub_agency(),
        **ASSIGNMENT,
        **OVERRIDE,
        "markup_value": "0",
        "email": EMAIL,
        "active": True,
        "pcc": factories.PCC,
        "date": "2025-01-10",
        "name": "Asha",
        **ids,
    }
    inputs = [(location, name) for location, name, _ in list_inputs(route) if name in values]
    return client.request(
        method,
        path.format_map(ids),
        params={name: values[name] for location, name in inputs if location == "query"},
        json={name: values[name] for location, name in inputs if location == "body"} or None,
        headers=user.headers,
    )


def send_empty_request(client, route, headers):
    method, path = route.split()
    return client.request(method, re.sub(r"{\w+}", generate_id(), path), headers=headers)


def test_declared_routes_exist():
    assert PUBLIC_ROUTES | AGENT_ROUTES | {IMPORT_KEY_ROUTE} <= OPERATIONS.keys()


@pytest.mark.parametrize("route", sorted(OPERATIONS.keys() - PUBLIC_ROUTES))
def test_missing_token_is_refused(client, route):
    assert get_error(send_empty_request(client, route, {})) == (401, "invalid_token")


@pytest.mark.parametrize("route", sorted(ADMIN_ROUTES))
def test_administrator_route_refuses_an_agent(client, agent, route):
    assert get_error(send_empty_request(client, route, agent.headers)) == (403, "forbidden")


def test_agent_routes_admit_an_agent(client, database, agency_id):
    refused_routes = [
        route
        for route in AGENT_ROUTES
        if send_empty_request(
            client, route, factories.create_user(database, agency_id).headers
        ).status_code
        in {401, 403}
    ]

    assert refused_routes == []


def test_import_key_opens_no_other_route(client, admin):
    key = client.post("/import-keys", json={"label": "Office"}, headers=admin.headers).json()["key"]
    headers = {"Authorization": f"Bearer {key}"}

    assert {send_empty_request(client, route, headers).status_code for route in TOKEN_ROUTES} == {
        401
    }


def test_ended_sign_in_opens_no_route(client, database, admin):
    ids = create_objects(client, database, admin)
    client.post("/auth/sign-out", headers=admin.headers)

    assert {send_request(client, admin, route, ids).status_code for route in TOKEN_ROUTES} == {401}


@pytest.mark.parametrize(("route", "input_name"), ID_INPUTS)
def test_id_of_another_agency_is_refused(client, database, admin, other_admin, route, input_name):
    own_ids = create_objects(client, database, admin)
    foreign_id = create_objects(client, database, other_admin)[input_name]
    expected_rows = read_all_rows(database)

    response = send_request(client, admin, route, {**own_ids, input_name: foreign_id})

    expected_error = (422, "invalid_image") if input_name.endswith("_url") else (404, "not_found")
    assert get_error(response) == expected_error
    assert read_all_rows(database) == expected_rows
    # The same request with the agency's own id shows that the id alone caused the refusal.
    assert send_request(client, admin, route, own_ids).is_success


def test_no_response_holds_an_id_of_another_agency(client, database, admin, other_admin):
    own_ids = create_objects(client, database, admin)
    foreign_ids = create_objects(client, database, other_admin)
    text = ""

    for route in sorted(route for route in TOKEN_ROUTES if route.startswith("GET ")):
        text += send_request(client, admin, route, own_ids).raise_for_status().text

    assert own_ids["ticket_id"] in text
    assert [value for value in [*foreign_ids.values(), other_admin.id] if value in text] == []
