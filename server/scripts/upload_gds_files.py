"""Send the GDS interface files of a directory to a Farefold server.

Needs Python 3.9 or later and no packages. The import key is read from FAREFOLD_IMPORT_KEY, or from
a prompt. Files are only read: none is moved, changed or deleted.
"""

from __future__ import annotations

import argparse
import getpass
import http.client
import io
import itertools
import json
import logging
import os
import re
import sys
import time
import urllib.parse
import urllib.request
from collections import Counter
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path
from typing import NamedTuple

KEY_VARIABLE = "FAREFOLD_IMPORT_KEY"
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
MAX_FILE_BYTES = 10 * 1024 * 1024
IGNORED_NAME = re.compile(r"[.~].*|.*\.(tmp|part|py)|desktop\.ini|thumbs\.db", re.IGNORECASE)
OUTCOMES = ("imported", "duplicate", "skipped", "refused", "failed")
REFUSAL_STATUSES = {413, 422}
UNAVAILABLE_STATUSES = {408, 429, 502, 503, 504}

POLL_SECONDS = 0.5
# A file is complete when its size and modification time have not changed for this long.
STABLE_SECONDS = 1.0
STABLE_TIMEOUT_SECONDS = 30.0
LOCK_TIMEOUT_SECONDS = 10.0
REQUEST_TIMEOUT_SECONDS = 120.0
INITIAL_BACKOFF_SECONDS = 1.0
MAX_BACKOFF_SECONDS = 30.0
MAX_ATTEMPT_COUNT = 5
FAILED_FILE_RETRY_SECONDS = 30.0

logger = logging.getLogger("upload_gds_files")


class FatalError(Exception):
    """No further file can be sent."""


class ServerUnavailableError(Exception):
    """The server is unreachable or overloaded, whichever file is sent."""


class UploadResult(NamedTuple):
    outcome: str
    detail: str = ""


class FileVersion(NamedTuple):
    modified_ns: int
    size: int


@dataclass
class TrackedFile:
    path: Path
    version: FileVersion
    due_time: float
    outcome: str | None = None

    def is_pending(self, *, retry_failed: bool) -> bool:
        return self.outcome is None or (retry_failed and self.outcome == "failed")


class ImportClient:
    def __init__(self, server_url: str, import_key: str) -> None:
        self.imports_url = f"{server_url.rstrip('/')}/imports"
        self.import_key = import_key
        # This opener has no redirect handler, so the key never reaches another address.
        self.opener = urllib.request.OpenerDirector()
        self.opener.add_handler(urllib.request.HTTPHandler())
        self.opener.add_handler(urllib.request.HTTPSHandler())
        if urllib.parse.urlsplit(server_url).hostname not in LOOPBACK_HOSTS:
            self.opener.add_handler(urllib.request.ProxyHandler())

    def post_file(self, file_name: str, content: bytes) -> UploadResult:
        query = urllib.parse.urlencode({"file_name": file_name}, errors="replace")
        headers = {
            "Authorization": f"Bearer {self.import_key}",
            "Content-Type": "application/octet-stream",
        }
        request = urllib.request.Request(f"{self.imports_url}?{query}", content, headers)
        try:
            with self.opener.open(request, timeout=REQUEST_TIMEOUT_SECONDS) as response:
                return interpret_response(response.status, response.read())
        except (OSError, http.client.HTTPException) as error:
            raise ServerUnavailableError(str(error)) from error


def read_json_field(body: bytes, field_name: str) -> str:
    try:
        return str(json.loads(body)[field_name])
    except (ValueError, KeyError, TypeError):
        return ""


def interpret_response(status: int, body: bytes) -> UploadResult:
    outcome = read_json_field(body, "outcome")
    if status == HTTPStatus.OK and outcome in OUTCOMES:
        return UploadResult(outcome)
    if status in REFUSAL_STATUSES:
        return UploadResult("refused", read_json_field(body, "detail") or f"HTTP {status}")
    if status == HTTPStatus.UNAUTHORIZED:
        raise FatalError("the import key is wrong or revoked; create one in Profile, Ticket import")
    if status in UNAVAILABLE_STATUSES:
        raise ServerUnavailableError(f"HTTP {status}")
    if status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return UploadResult("failed", f"HTTP {status}")
    raise FatalError(f"HTTP {status} is not an import result; check --url")


def read_version(path: Path) -> FileVersion:
    status = path.stat()
    return FileVersion(status.st_mtime_ns, status.st_size)


def list_versions(directory: Path) -> dict[Path, FileVersion]:
    versions = {}
    for path in directory.iterdir():
        if IGNORED_NAME.fullmatch(path.name):
            continue
        try:
            if path.is_file() and (version := read_version(path)).size > 0:
                versions[path] = version
        except OSError:
            # The back office moved the file after it was listed.
            continue
    return versions


class Uploader:
    def __init__(self, directory: Path, client: ImportClient, *, watch: bool) -> None:
        self.directory = directory
        self.client = client
        self.watch = watch
        self.files: dict[Path, TrackedFile] = {}
        self.outcome_counts: Counter[str] = Counter()

    def run(self) -> None:
        deadline = time.monotonic() + STABLE_TIMEOUT_SECONDS
        while True:
            scan_time = time.monotonic()
            pending_files = self.scan_directory()
            due_files = [file for file in pending_files if file.due_time <= scan_time]
            if not self.watch and not due_files and (not pending_files or scan_time > deadline):
                break
            for number, file in enumerate(due_files, start=1):
                if result := self.upload_file(file):
                    self.record_result(file, result, f"{number}/{len(due_files)}")
                    deadline = time.monotonic() + STABLE_TIMEOUT_SECONDS
            time.sleep(POLL_SECONDS)
        for file in pending_files:
            self.record_result(file, UploadResult("failed", "still being written"), "-")

    def scan_directory(self) -> list[TrackedFile]:
        """Return the files whose current version remains to be sent, oldest first."""
        try:
            versions = list_versions(self.directory)
        except OSError as error:
            if not self.watch:
                raise FatalError(f"cannot list the directory: {error}") from error
            logger.warning("cannot list the directory: %s", error)
            time.sleep(MAX_BACKOFF_SECONDS)
            return []
        due_time = time.monotonic() + STABLE_SECONDS
        self.files = {path: file for path, file in self.files.items() if path in versions}
        for path, version in versions.items():
            if path not in self.files or self.files[path].version != version:
                self.files[path] = TrackedFile(path, version, due_time)
        pending_files = [f for f in self.files.values() if f.is_pending(retry_failed=self.watch)]
        return sorted(pending_files, key=lambda file: (file.version.modified_ns, file.path))

    def upload_file(self, file: TrackedFile) -> UploadResult | None:
        """Return None when the file is still being written."""
        if file.version.size > MAX_FILE_BYTES:
            return UploadResult("refused", "the file is larger than 10 MB")
        try:
            content = file.path.read_bytes()
            if read_version(file.path) != file.version:
                return None
        except OSError as error:
            # Windows denies access while the GDS has the file open.
            if time.monotonic() < file.due_time + LOCK_TIMEOUT_SECONDS:
                return None
            return UploadResult("failed", f"cannot read the file: {error.strerror}")
        return self.post_with_backoff(file.path.name, content)

    def post_with_backoff(self, file_name: str, content: bytes) -> UploadResult:
        backoff_seconds = INITIAL_BACKOFF_SECONDS
        for attempt_count in itertools.count(1):
            is_last_attempt = attempt_count >= MAX_ATTEMPT_COUNT
            try:
                result = self.client.post_file(file_name, content)
                if result.outcome != "failed" or is_last_attempt:
                    break
                cause = result.detail
            except ServerUnavailableError as error:
                if is_last_attempt and not self.watch:
                    raise FatalError(f"the server is unavailable: {error}") from error
                cause = str(error)
            logger.warning("%s: %s; retrying in %g s", file_name, cause, backoff_seconds)
            time.sleep(backoff_seconds)
            backoff_seconds = min(2 * backoff_seconds, MAX_BACKOFF_SECONDS)
        return result

    def record_result(self, file: TrackedFile, result: UploadResult, progress: str) -> None:
        if file.outcome is not None:
            self.outcome_counts[file.outcome] -= 1
        self.outcome_counts[result.outcome] += 1
        file.outcome = result.outcome
        file.due_time = time.monotonic() + FAILED_FILE_RETRY_SECONDS
        logger.info("[%s] %s: %s", progress, file.path.name, ": ".join(filter(None, result)))


def parse_server_url(text: str) -> str:
    url = urllib.parse.urlsplit(text.strip())
    is_loopback = url.scheme == "http" and url.hostname in LOOPBACK_HOSTS
    if not url.hostname or not (url.scheme == "https" or is_loopback):
        raise argparse.ArgumentTypeError("must start with https:// (http:// only for localhost)")
    return url.geturl()


def read_import_key() -> str:
    import_key = os.environ.get(KEY_VARIABLE, "")
    if not import_key and sys.stdin.isatty():
        import_key = getpass.getpass("Import key: ")
    # cmd.exe keeps the quotes of `set NAME="value"`.
    return import_key.strip().strip('"')


def main(arguments: list[str] | None = None) -> int:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directory", type=Path, help="directory that the GDS writes its files to")
    parser.add_argument("--url", required=True, type=parse_server_url, help="server address")
    parser.add_argument("--watch", action="store_true", help="keep sending new and changed files")
    options = parser.parse_args(arguments)
    if not options.directory.is_dir():
        parser.error(f"{options.directory} is not a directory")
    import_key = read_import_key()
    if not (import_key and import_key.isascii() and import_key.isprintable()):
        parser.error(f"set {KEY_VARIABLE} to a key from Profile, Ticket import")

    client = ImportClient(options.url, import_key)
    uploader = Uploader(options.directory, client, watch=options.watch)
    logger.info("%s %s", "Watching" if options.watch else "Sending", options.directory)
    is_complete = False
    try:
        uploader.run()
        is_complete = True
    except KeyboardInterrupt:
        is_complete = options.watch
    except FatalError as error:
        logger.error("Stopped: %s", error)
    counts = uploader.outcome_counts
    logger.info("Summary: %s", ", ".join(f"{counts[name]} {name}" for name in OUTCOMES))
    return 0 if is_complete and not (counts["refused"] or counts["failed"]) else 1


if __name__ == "__main__":
    if isinstance(sys.stdout, io.TextIOWrapper):
        # Redirected output on Windows uses a code page that lacks most characters.
        sys.stdout.reconfigure(errors="backslashreplace")
    logging.basicConfig(
        stream=sys.stdout, level=logging.INFO, format="%(asctime)s %(message)s", datefmt="%X"
    )
    sys.exit(main())
