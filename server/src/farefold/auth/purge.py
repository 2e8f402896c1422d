from sqlalchemy import delete, select, tuple_

from farefold import clock
from farefold.auth.models import OneTimeCodeRow, SignInRow, ThrottleRow
from farefold.database import Database


def purge_expired_auth_rows(database: Database) -> None:
    for model in (OneTimeCodeRow, SignInRow, ThrottleRow):
        key_columns = model.__mapper__.primary_key
        # On PostgreSQL, waiting for a locked row could deadlock with a request or another worker.
        expired_keys = (
            select(*key_columns)
            .where(model.expires_at <= clock.get_utc_now())
            .with_for_update(skip_locked=True)
        )
        with database.write() as connection:
            connection.execute(delete(model).where(tuple_(*key_columns).in_(expired_keys)))
