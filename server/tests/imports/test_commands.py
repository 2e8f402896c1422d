import json

import pytest
from typer.testing import CliRunner

from farefold.cli import cli
from tests.ticket_factories import build_ticket


@pytest.fixture
def run_command(database_url):
    return lambda *arguments: CliRunner().invoke(
        cli, list(map(str, arguments)), env={"FAREFOLD_DATABASE_URL": database_url}
    )


@pytest.fixture
def write_ticket_file(tmp_path):
    def write(file_name, **overrides):
        (tmp_path / file_name).write_text(json.dumps(build_ticket(**overrides)))
        return tmp_path / file_name

    return write


def test_refused_files_do_not_stop_the_others(run_command, write_ticket_file, agency_id, tmp_path):
    paths = [write_ticket_file("bad.json", pnr="AB"), tmp_path / "missing", write_ticket_file("ok")]

    result = run_command("import-file", "--agency", agency_id, *paths)

    assert result.exit_code == 1
    assert result.stdout.endswith("1 imported, 0 already imported, 0 skipped, 2 refused\n")


def test_unknown_agency_is_named(run_command, write_ticket_file):
    result = run_command("import-file", "--agency", "unknown", write_ticket_file("ok.json"))

    assert result.stderr == "Error: agency unknown does not exist\n"


def test_parse_file_prints_the_events(run_command, write_ticket_file):
    (event,) = json.loads(run_command("parse-file", write_ticket_file("ok.json")).stdout)

    assert (event["kind"], event["ticket"]["pnr"]) == ("issue", "AB12CD")


def test_parse_file_names_the_invalid_field(run_command, write_ticket_file):
    result = run_command("parse-file", write_ticket_file("bad.json", pnr="AB"))

    assert result.exit_code == 1
    assert "pnr" in result.stderr
