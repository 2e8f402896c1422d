import pytest

from tests.accounts import create_user_with_password


@pytest.fixture
def user(database, agency_id):
    return create_user_with_password(database, agency_id)
