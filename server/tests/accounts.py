"""Requests and assertions that the account tests share."""

import re
from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient

from farefold.auth.passwords import hash_password
from tests import factories

EMAIL = "asha@agency.example"
PASSWORD = "monsoon-in-july"
NEW_PASSWORD = "winter-in-december"
ASSIGNMENT = {
    "display_name": "Kavya Iyer",
    "role": "agent",
    "sub_agency_id": None,
    "default_pcc": None,
    "pcc_codes": None,
}


def create_user_with_password(database, agency_id, password=PASSWORD, **values):
    return factories.create_user(
        database, agency_id, email=EMAIL, password_hash=hash_password(password), **values
    )


def create_client_at(client, client_host):
    """Return a client of the same application that has another IP address."""
    return TestClient(client.app, client=(client_host, 50000))


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def request_reset(client, email=EMAIL):
    return client.post("/auth/reset", json={"email": email})


def set_password(client, code, email=EMAIL, password=NEW_PASSWORD):
    return client.post(
        "/auth/set-password", json={"email": email, "code": code, "password": password}
    )


def invite_user(client, admin, **values):
    body = {**ASSIGNMENT, "email": EMAIL, **values}
    return client.post("/users", json=body, headers=admin.headers)


def update_user(client, admin, user_id, **values):
    body = {**ASSIGNMENT, "active": True, **values}
    return client.put(f"/users/{user_id}", json=body, headers=admin.headers)


def get_me(client, user):
    return client.get("/me", headers=user.headers)


def get_token_headers(token_response):
    return {"Authorization": f"Bearer {token_response.json()['access_token']}"}


def get_error(response):
    return response.status_code, response.json().get("code")


def read_latest_code(smtp_sink):
    text = smtp_sink.messages[-1].get_body(["plain"]).get_content()
    return re.search(r"^ +(\d{8})\s*$", text, re.MULTILINE)[1]


def create_wrong_code(code):
    return f"{(int(code) + 1) % 10**8:08}"


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
