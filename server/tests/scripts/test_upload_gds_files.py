import argparse
import json
import logging
import os
import socket
import subprocess
import sys
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer
from pathlib import Path
from types import SimpleNamespace
from urllib.parse import parse_qs, urlsplit

import pytest

from scripts import upload_gds_files

IMPORT_KEY = "test-import-key"


class ImportHandler(BaseHTTPRequestHandler):
    """Answers with the statuses queued for a file name, and then with 200."""

    def do_POST(self):
        [file_name] = parse_qs(urlsplit(self.path).query)["file_name"]
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append(
            SimpleNamespace(name=file_name, body=body, headers=self.headers)
        )
        status = (self.server.statuses.get(file_name) or [200]).pop(0)
        result = {"outcome": "imported"} if status == 200 else {"detail": "line 3: invalid fare"}
        if status is None:
            return
        self.send_response(status)
        self.send_header("Location", "/redirected?file_name=redirected")
        self.end_headers()
        self.wfile.write(json.dumps(result).encode())

    def log_message(self, *arguments):
        pass


class FakeClock:
    """Replaces the time module. Runs scheduled actions, and presses Ctrl-C at `stop_time`."""

    def __init__(self):
        self.now = 0.0
        self.sleeps = []
        self.actions = {}
        self.stop_time = 150

    def monotonic(self):
        return self.now

    def sleep(self, seconds):
        self.sleeps.append(seconds)
        self.now += seconds
        for action_time in [key for key in self.actions if key <= self.now]:
            self.actions.pop(action_time)()
        if self.now >= self.stop_time:
            raise KeyboardInterrupt


@pytest.fixture
def server():
    with HTTPServer(("127.0.0.1", 0), ImportHandler) as server:
        server.requests = []
        server.statuses = {}
        server.url = f"http://127.0.0.1:{server.server_port}"
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def fake_clock(monkeypatch):
    fake_clock = FakeClock()
    monkeypatch.setattr(upload_gds_files, "time", fake_clock)
    return fake_clock


@pytest.fixture
def run_uploader(tmp_path, server, fake_clock, monkeypatch, caplog):
    monkeypatch.setenv("FAREFOLD_IMPORT_KEY", IMPORT_KEY)
    caplog.set_level(logging.INFO, "upload_gds_files")

    def run(*options, url=server.url):
        return upload_gds_files.main([str(tmp_path), "--url", url, *options])

    return run


def write_files(directory, *names):
    """Write files whose modification times follow the order of `names`."""
    for modified_time, name in enumerate(names, start=1):
        (directory / name).write_bytes(b"record")
        os.utime(directory / name, (modified_time, modified_time))


def list_sent_names(server):
    return [request.name for request in server.requests]


def test_script_sends_a_file_without_any_package(tmp_path, server):
    write_files(tmp_path, "टिकट #1.air")

    subprocess.run(
        [sys.executable, "-S", upload_gds_files.__file__, tmp_path, "--url", server.url],
        env={**os.environ, "FAREFOLD_IMPORT_KEY": IMPORT_KEY, "PYTHONIOENCODING": "cp1252"},
        check=True,
    )

    [request] = server.requests
    assert (request.name, request.body) == ("टिकट #1.air", b"record")


def test_key_is_sent_as_bearer_token(tmp_path, server, run_uploader):
    write_files(tmp_path, "a.air")

    run_uploader()

    assert server.requests[0].headers["Authorization"] == f"Bearer {IMPORT_KEY}"


def test_files_are_sent_oldest_first(tmp_path, server, run_uploader):
    write_files(tmp_path, "c.air", "a.air", "b.air")

    run_uploader()

    assert list_sent_names(server) == ["c.air", "a.air", "b.air"]


def test_directory_is_left_unchanged(tmp_path, run_uploader):
    write_files(tmp_path, "a.air")

    run_uploader()

    assert [(path.name, path.stat().st_mtime) for path in tmp_path.iterdir()] == [("a.air", 1)]


def test_temporary_and_empty_files_are_ignored(tmp_path, server, run_uploader):
    write_files(tmp_path, ".hidden", "a.TMP", "Thumbs.db")
    (tmp_path / "empty.air").touch()
    (tmp_path / "archive").mkdir()

    run_uploader()

    assert server.requests == []


@pytest.mark.parametrize("status", [413, 422])
def test_refused_file_does_not_stop_the_others(tmp_path, server, run_uploader, status):
    write_files(tmp_path, "a.air", "b.air")
    server.statuses["a.air"] = [status]

    run_uploader()

    assert list_sent_names(server) == ["a.air", "b.air"]


def test_output_has_progress_cause_and_summary(tmp_path, server, run_uploader, caplog):
    write_files(tmp_path, "a.air", "b.air")
    server.statuses["a.air"] = [422]

    run_uploader()

    assert caplog.messages[1:] == [
        "[1/2] a.air: refused: line 3: invalid fare",
        "[2/2] b.air: imported",
        "Summary: 1 imported, 0 duplicate, 0 skipped, 1 refused, 0 failed",
    ]


@pytest.mark.parametrize(("status", "exit_status"), [(200, 0), (422, 1), (401, 1)])
def test_exit_status_reports_unsent_files(tmp_path, server, run_uploader, status, exit_status):
    write_files(tmp_path, "a.air")
    server.statuses["a.air"] = [status]

    assert run_uploader() == exit_status


def test_oversized_file_is_not_sent(tmp_path, server, run_uploader):
    (tmp_path / "a.air").write_bytes(bytes(10 * 1024 * 1024 + 1))

    run_uploader()

    assert server.requests == []


@pytest.mark.parametrize("status", [401, 404, 302, 307])
def test_wrong_key_or_address_stops_the_run(tmp_path, server, run_uploader, status):
    write_files(tmp_path, "a.air", "b.air")
    server.statuses["a.air"] = [status]

    run_uploader("--watch")

    assert list_sent_names(server) == ["a.air"]


def test_watch_retries_with_bounded_backoff(tmp_path, server, run_uploader, fake_clock):
    write_files(tmp_path, "a.air")
    server.statuses["a.air"] = [None, 429, 500, 502, 503, 504, None]

    run_uploader("--watch")

    assert [seconds for seconds in fake_clock.sleeps if seconds >= 1] == [1, 2, 4, 8, 16, 30, 30]


def test_single_run_stops_when_the_server_stays_down(tmp_path, run_uploader, caplog):
    write_files(tmp_path, "a.air")

    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        run_uploader(url=f"http://127.0.0.1:{unlistening_socket.getsockname()[1]}")

    assert "Stopped: the server is unavailable" in caplog.text


def test_file_that_fails_on_the_server_is_sent_again_after_others(tmp_path, server, run_uploader):
    write_files(tmp_path, "a.air", "b.air")
    server.statuses["a.air"] = [500] * 5

    run_uploader("--watch")

    assert list_sent_names(server) == ["a.air"] * 5 + ["b.air", "a.air"]


def test_watch_sends_a_new_file_within_two_seconds(tmp_path, server, run_uploader, fake_clock):
    fake_clock.actions[5] = lambda: write_files(tmp_path, "a.air")
    fake_clock.stop_time = 7

    run_uploader("--watch")

    assert list_sent_names(server) == ["a.air"]


def test_growing_file_is_sent_once_complete(tmp_path, server, run_uploader, fake_clock):
    path = tmp_path / "a.air"
    path.write_bytes(b"r")
    fake_clock.actions = {
        0.5: lambda: path.write_bytes(b"rec"),
        1.0: lambda: path.write_bytes(b"record"),
    }

    run_uploader()

    assert [request.body for request in server.requests] == [b"record"]


def test_watch_resends_a_changed_file(tmp_path, server, run_uploader, fake_clock):
    write_files(tmp_path, "a.air")
    fake_clock.actions[5] = lambda: (tmp_path / "a.air").write_bytes(b"changed")

    run_uploader("--watch")

    assert [request.body for request in server.requests] == [b"record", b"changed"]


def test_locked_file_is_sent_once_released(tmp_path, server, run_uploader, fake_clock, monkeypatch):
    write_files(tmp_path, "a.air")

    def read_locked_file(path):
        if fake_clock.now < 2:
            raise PermissionError(13, "Permission denied")
        return b"record"

    monkeypatch.setattr(Path, "read_bytes", read_locked_file)
    fake_clock.stop_time = 4

    run_uploader("--watch")

    assert list_sent_names(server) == ["a.air"]


@pytest.mark.parametrize("url", ["http://farefold.example", "farefold.example", "https://"])
def test_address_without_https_is_refused(url):
    with pytest.raises(argparse.ArgumentTypeError, match="https://"):
        upload_gds_files.parse_server_url(url)


def test_missing_key_is_a_usage_error(run_uploader, monkeypatch, capsys):
    monkeypatch.delenv("FAREFOLD_IMPORT_KEY")

    with pytest.raises(SystemExit):
        run_uploader()

    assert "set FAREFOLD_IMPORT_KEY" in capsys.readouterr().err
