"""Schemathesis sends requests that it generates from `openapi.json`, with valid credentials."""

import os
import shlex
import subprocess
import sys
from pathlib import Path

from tests import factories
from tests.accounts import create_user_with_password
from tests.faults.helpers import create_import_headers
from tests.test_access_control import create_objects
from tests.ticket_factories import TICKET_NUMBER

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CHECKS = (
    "not_a_server_error,status_code_conformance,content_type_conformance,"
    "response_schema_conformance"
)
OPTIONS = os.environ.get("SCHEMATHESIS_OPTIONS", "--phases fuzzing --max-examples 10 --seed 1")
# Existing ids get past the 404. Signing out has its own token, so that the others stay valid.
CONFIG_TEMPLATE = """
headers = {{ Authorization = "Bearer {token}" }}

[parameters]
ticket_id = "{ticket_id}"
email_id = "{email_id}"
upload_id = "{upload_id}"
user_id = "{user_id}"
sub_agency_id = "{sub_agency_id}"
pcc = "{pcc}"
"body.ticket_id" = "{ticket_id}"
"body.ticket_number" = "{ticket_number}"

[[operations]]
include-name = "POST /auth/sign-out"
headers = {{ Authorization = "Bearer {sign_out_token}" }}

[[operations]]
include-name = "POST /imports"
headers = {{ Authorization = "{Authorization}" }}
"""


def test_generated_requests_get_no_5xx_and_no_response_outside_the_schema(
    client, database, agency_id, tmp_path
):
    admin = create_user_with_password(database, agency_id, role="admin")
    config = CONFIG_TEMPLATE.format(
        token=admin.token,
        sign_out_token=factories.create_token(database, admin.id),
        pcc=factories.PCC,
        ticket_number=TICKET_NUMBER,
        **create_import_headers(database, admin),
        **create_objects(client, database, admin),
    )
    (tmp_path / "schemathesis.toml").write_text(config)
    command = [
        *(sys.executable, "-m", "schemathesis.cli", "run", OPENAPI_PATH),
        *("--url", str(client.base_url), "--checks", CHECKS, "--suppress-health-check", "all"),
        *("--request-timeout", "120", *shlex.split(OPTIONS)),
    ]

    result = subprocess.run(command, cwd=tmp_path, env={**os.environ, "no_proxy": "127.0.0.1"})

    assert result.returncode == 0
    assert client.get("/me", headers=admin.headers).status_code == 200
