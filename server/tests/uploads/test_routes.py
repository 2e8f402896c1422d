from base64 import b64decode
from io import BytesIO

import pytest
from PIL import Image

from farefold.uploads import service
from tests.branding_factories import create_upload, encode_image, post_upload


def test_agent_reads_the_upload_as_a_data_uri(client, admin, agent):
    data_uri = client.get(create_upload(client, admin), headers=agent.headers).json()["data_uri"]

    content = b64decode(data_uri.removeprefix("data:image/png;base64,"))
    assert Image.open(BytesIO(content)).getpixel((0, 0)) == (0, 0, 128)


def test_media_type_comes_from_the_content(client, admin):
    response = post_upload(client, admin, encode_image(image_format="JPEG"))

    assert response.json()["data_uri"].startswith("data:image/jpeg;base64,")


def test_another_agency_cannot_read_the_upload(client, admin, other_admin):
    assert client.get(create_upload(client, admin), headers=other_admin.headers).status_code == 404


def test_agent_cannot_upload(client, agent):
    assert post_upload(client, agent).status_code == 403


def test_text_named_as_png_is_refused(client, admin):
    response = post_upload(client, admin, b"not an image")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


def test_file_of_exactly_one_megabyte_is_accepted(client, admin):
    assert post_upload(client, admin, encode_image().ljust(1024 * 1024, b"\0")).status_code == 201


@pytest.mark.parametrize("byte_count", [1024 * 1024 + 1, 3 * 1024 * 1024])
def test_larger_file_is_refused(client, admin, byte_count):
    response = post_upload(client, admin, encode_image().ljust(byte_count, b"\0"))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_unreferenced_uploads_are_limited(client, admin, monkeypatch):
    monkeypatch.setattr(service, "MAX_UNREFERENCED_UPLOAD_COUNT", 2)

    assert [post_upload(client, admin).status_code for _ in range(3)] == [201, 201, 409]


@pytest.mark.parametrize("path", ["/uploads", "/email"])
@pytest.mark.parametrize("authorization", ["", "Bearer forged"])
def test_token_is_checked_before_the_body_is_parsed(client, path, authorization):
    headers = {"Authorization": authorization, "Content-Type": "multipart/form-data; boundary=x"}

    assert client.post(path, content=b"malformed", headers=headers).status_code == 401
