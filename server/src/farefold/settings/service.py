from datetime import timedelta
from decimal import Decimal
from typing import get_args

from sqlalchemy import Connection, bindparam, insert, select, update

from farefold import clock
from farefold.agencies.locks import lock_agency
from farefold.agencies.models import AgencyRow
from farefold.auth.caller import Caller
from farefold.errors import ConflictError
from farefold.live.changes import record_change
from farefold.settings.models import AgencySettingsRow
from farefold.settings.schemas import (
    AgencySettings,
    AgencySettingsUpdate,
    BrandColor,
    Texts,
    Toggles,
)
from farefold.uploads.service import require_upload
from farefold.users.models import UserRow

TOGGLES_OFF_BY_DEFAULT = {"show_markup_codes", "show_passenger_contact"}

_SELECT_SETTINGS = (
    select(
        AgencyRow.name.label("agency_name"),
        UserRow.display_name.label("updated_by_name"),
        AgencySettingsRow,
    )
    .select_from(AgencyRow)
    .outerjoin(AgencySettingsRow, AgencySettingsRow.agency_id == AgencyRow.id)
    .outerjoin(UserRow, UserRow.id == AgencySettingsRow.updated_by)
    .where(AgencyRow.id == bindparam("agency_id"))
)


def load_settings(connection: Connection, caller: Caller) -> AgencySettings:
    row = connection.execute(_SELECT_SETTINGS, {"agency_id": caller.agency_id}).mappings().one()
    if row["updated_at"] is None:
        return _build_default_settings(row["agency_name"])
    updated_at_local = clock.format_local_time(row["updated_at"], caller.time_zone)
    return AgencySettings.model_validate({**row, "updated_at_local": updated_at_local})


def save_settings(
    connection: Connection, caller: Caller, settings: AgencySettingsUpdate
) -> AgencySettings:
    lock_agency(connection, caller.agency_id)
    is_agency_row = AgencySettingsRow.agency_id == caller.agency_id
    saved_at = connection.scalar(select(AgencySettingsRow.updated_at).where(is_agency_row))
    if settings.updated_at != saved_at:
        raise ConflictError(
            f"updated_at is {settings.updated_at}, but the last save was at {saved_at}",
            code="stale_settings",
        )
    for url in (settings.logo_url, settings.header_banner_url, settings.footer_banner_url):
        require_upload(connection, caller.agency_id, url)

    now = clock.get_utc_now()
    values = {**settings.model_dump(), "updated_at": now, "updated_by": caller.user_id}
    if saved_at is None:
        connection.execute(insert(AgencySettingsRow).values(agency_id=caller.agency_id, **values))
    else:
        # updated_at identifies a version, so it must increase even if the clock does not.
        values["updated_at"] = max(now, saved_at + timedelta(microseconds=1))
        connection.execute(update(AgencySettingsRow).where(is_agency_row).values(values))
    record_change(connection, caller.agency_id, "settings")
    return load_settings(connection, caller)


def _build_default_settings(agency_name: str) -> AgencySettings:
    toggles = {name: name not in TOGGLES_OFF_BY_DEFAULT for name in Toggles.model_fields}
    empty_texts = dict.fromkeys(Texts.model_fields, "")
    return AgencySettings(
        toggles=Toggles(**toggles),
        texts=Texts(**{**empty_texts, "agency_name": agency_name, "gst_label": "GST"}),
        class_display="both",
        markup_type="fixed",
        markup_value=Decimal(0),
        tour_code="",
        brand_color=get_args(BrandColor)[0],
        logo_url=None,
        header_banner_url=None,
        footer_banner_url=None,
        updated_at=None,
        updated_at_local=None,
        updated_by=None,
        updated_by_name=None,
    )
