from sqlalchemy import delete

from farefold import clock
from farefold.auth.models import OneTimeCodeRow, SignInRow, ThrottleRow
from farefold.database import Database


def purge_expired_auth_rows(database: Database) -> None:
    for model in (OneTimeCodeRow, SignInRow, ThrottleRow):
        with database.write() as connection:
            connection.execute(delete(model).where(model.expires_at <= clock.get_utc_now()))
