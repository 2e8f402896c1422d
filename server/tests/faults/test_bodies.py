"""Oversized and deeply nested bodies."""

from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.accounts import get_error
from tests.servers import TIMEOUT_SECONDS

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def headers_by_path(admin, import_headers):
    multipart_headers = {**admin.headers, "Content-Type": "multipart/form-data; boundary=x"}
    return {
        "/auth/sign-in": JSON_HEADERS,
        "/uploads": multipart_headers,
        "/email": multipart_headers,
        "/imports": import_headers,
    }


@pytest.mark.parametrize("path", ["/auth/sign-in", "/uploads", "/email", "/imports"])
def test_oversized_body_is_refused_before_it_is_sent(client, headers_by_path, path):
    headers = {**headers_by_path[path], "Content-Length": str(10**9)}

    with closing(
        HTTPConnection("127.0.0.1", client.base_url.port, timeout=TIMEOUT_SECONDS)
    ) as connection:
        connection.request("POST", path, headers=headers)

        assert connection.getresponse().status == 413


@pytest.mark.parametrize("path", ["/auth/sign-in", "/uploads", "/email", "/imports"])
def test_oversized_body_without_a_length_is_refused(client, headers_by_path, path):
    part_header = b'--x\r\nContent-Disposition: form-data; name="pdf"; filename="a.pdf"\r\n\r\n'
    chunks = iter([part_header, *[b" " * 2**20] * 11])

    response = client.post(path, content=chunks, headers=headers_by_path[path])

    assert get_error(response) == (413, "too_large")


@pytest.mark.parametrize("opening", [b"[", b'{"a":'])
def test_deeply_nested_request_is_refused(client, opening):
    response = client.post("/auth/sign-in", content=opening * 12_000, headers=JSON_HEADERS)

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize("opening", [b"[", b'{"a":'])
def test_deeply_nested_import_is_refused(client, import_headers, opening):
    response = client.post("/imports", content=opening * 2_000_000, headers=import_headers)

    assert get_error(response) == (422, "invalid_file")
