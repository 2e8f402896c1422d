"""Deletes the uploads that neither the settings nor a sub-agency references."""

from datetime import timedelta

from sqlalchemy import delete, exists, or_, select, update

from farefold import clock
from farefold.agencies.locks import lock_agency
from farefold.agencies.models import SubAgencyRow
from farefold.database import Database
from farefold.settings.models import AgencySettingsRow
from farefold.uploads.models import UploadRow
from farefold.uploads.service import URL_PREFIX

# Longer than a sign-in, so that a form which is still open can save the images that it shows.
GRACE_PERIOD = timedelta(hours=24)

_URL = URL_PREFIX + UploadRow.id
_IS_UNREFERENCED = ~or_(
    exists().where(
        AgencySettingsRow.agency_id == UploadRow.agency_id,
        or_(
            AgencySettingsRow.logo_url == _URL,
            AgencySettingsRow.header_banner_url == _URL,
            AgencySettingsRow.footer_banner_url == _URL,
        ),
    ),
    exists().where(SubAgencyRow.agency_id == UploadRow.agency_id, SubAgencyRow.logo_url == _URL),
)


def purge_unreferenced_uploads(database: Database) -> None:
    now = clock.get_utc_now()
    with database.read() as connection:
        agency_ids = connection.scalars(
            select(UploadRow.agency_id).where(_IS_UNREFERENCED).distinct()
        ).all()
    for agency_id in agency_ids:
        is_candidate = (UploadRow.agency_id == agency_id) & _IS_UNREFERENCED
        with database.write() as connection:
            lock_agency(connection, agency_id)
            connection.execute(
                update(UploadRow)
                .where(is_candidate, UploadRow.unreferenced_since.is_(None))
                .values(unreferenced_since=now)
            )
            connection.execute(
                delete(UploadRow).where(
                    is_candidate, UploadRow.unreferenced_since < now - GRACE_PERIOD
                )
            )
