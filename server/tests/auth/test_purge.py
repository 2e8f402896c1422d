import pytest
from sqlalchemy import func, select

from farefold.auth.models import OneTimeCodeRow, SignInRow, ThrottleRow
from farefold.auth.purge import purge_expired_auth_rows
from tests.accounts import request_reset, run_concurrently


def count_rows(database, model):
    with database.read() as connection:
        return connection.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "row_count"), [(OneTimeCodeRow, 1), (SignInRow, 1), (ThrottleRow, 2)]
)
def test_unexpired_rows_are_kept(client, database, user, model, row_count):
    request_reset(client)

    purge_expired_auth_rows(database)

    assert count_rows(database, model) == row_count


@pytest.mark.parametrize("model", [OneTimeCodeRow, SignInRow, ThrottleRow])
def test_concurrent_purges_delete_expired_rows(client, database, user, advance_clock, model):
    request_reset(client)
    advance_clock(hours=12)

    run_concurrently(purge_expired_auth_rows, [database] * 2)

    assert count_rows(database, model) == 0
