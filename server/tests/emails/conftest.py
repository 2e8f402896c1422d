import pytest

from tests.emails.helpers import post_email
from tests.ticket_factories import create_ticket


@pytest.fixture
def ticket_id(database, agency_id):
    return create_ticket(database, agency_id)


@pytest.fixture
def receive_email(client, database, agent, smtp_sink):
    """Return a function that imports a Ticket, emails it and returns the received message."""

    def receive(ticket=None, user=agent, **fields):
        ticket_id = create_ticket(database, user.agency_id, **ticket or {})
        response = post_email(client, user, ticket_id, **fields)
        assert response.status_code == 202, response.text
        return smtp_sink.messages.pop()

    return receive
