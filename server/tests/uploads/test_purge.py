import pytest
from sqlalchemy import select

from farefold.uploads.models import UploadRow
from farefold.uploads.purge import purge_unreferenced_uploads
from tests.branding_factories import build_sub_agency, create_upload, put_settings


def purge_and_list_urls(database):
    purge_unreferenced_uploads(database)
    with database.read() as connection:
        return [f"/uploads/{upload_id}" for upload_id in connection.scalars(select(UploadRow.id))]


def test_unsaved_upload_is_kept_during_the_grace_period(client, database, admin, advance_clock):
    url = create_upload(client, admin)
    advance_clock(hours=23)

    assert purge_and_list_urls(database) == [url]


def test_unsaved_upload_is_deleted_after_the_grace_period(client, database, admin, advance_clock):
    create_upload(client, admin)
    advance_clock(hours=25)

    assert purge_and_list_urls(database) == []


@pytest.mark.parametrize("name", ["logo_url", "header_banner_url", "footer_banner_url"])
def test_image_in_the_settings_is_kept(client, database, admin, advance_clock, name):
    url = create_upload(client, admin)
    put_settings(client, admin, **{name: url})
    purge_unreferenced_uploads(database)
    advance_clock(days=2)

    assert purge_and_list_urls(database) == [url]


def test_sub_agency_logo_is_kept(client, database, admin, advance_clock):
    url = create_upload(client, admin)
    client.post("/sub-agencies", json=build_sub_agency(logo_url=url), headers=admin.headers)
    purge_unreferenced_uploads(database)
    advance_clock(days=2)

    assert purge_and_list_urls(database) == [url]


def test_replaced_image_gets_a_new_grace_period(client, database, admin, advance_clock):
    url = create_upload(client, admin)
    put_settings(client, admin, logo_url=url)
    put_settings(client, admin, logo_url=None)
    advance_clock(days=2)

    assert purge_and_list_urls(database) == [url]
    advance_clock(hours=25)
    assert purge_and_list_urls(database) == []
