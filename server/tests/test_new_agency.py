import json

from fastapi.testclient import TestClient

from farefold.app import create_app
from tests import accounts
from tests.emails.helpers import PDF, get_outcome, list_parts, post_email
from tests.factories import SignedInUser
from tests.servers import ADMIN_EMAIL, run_command, run_create_agency
from tests.ticket_factories import build_ticket


def load_user(client, token_response):
    me = client.get("/me", headers=accounts.get_token_headers(token_response)).json()
    token = token_response.json()["access_token"]
    return SignedInUser(me["user"]["id"], me["agency"]["id"], me["user"]["email"], token)


def test_invited_agent_of_a_new_agency_emails_an_imported_ticket(
    empty_database_url, config, smtp_sink, tmp_path
):
    ticket_path = tmp_path / "ticket.json"
    ticket_path.write_text(json.dumps(build_ticket()))
    config.database_url = empty_database_url
    run_command(empty_database_url, "migrate")
    agency_id = run_create_agency(empty_database_url).stdout.strip()

    with TestClient(create_app(config)) as client:
        admin = load_user(client, accounts.sign_in(client, ADMIN_EMAIL))
        client.post("/pccs", json={"code": "DEL1A2B"}, headers=admin.headers)
        accounts.invite_user(client, admin, pcc_codes=["DEL1A2B"])
        agent = load_user(
            client, accounts.set_password(client, accounts.read_latest_code(smtp_sink))
        )
        run_command(empty_database_url, "import-file", "--agency", agency_id, ticket_path)
        [ticket] = client.get("/tickets/search?pnr=AB12CD", headers=agent.headers).json()
        email = post_email(client, agent, ticket["id"], recipient="asha@rao.example").json()

        assert get_outcome(client, agent, email["id"]) == ("sent", None)

    message = smtp_sink.messages[-1]
    [attachment] = list_parts(message, "application/pdf")
    assert (message["To"], attachment.get_content()) == ("asha@rao.example", PDF)
