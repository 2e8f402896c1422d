import subprocess
from pathlib import Path
from zipfile import ZipFile

PROJECT_DIRECTORY = Path(__file__).parents[1]
SOURCE_DIRECTORY = PROJECT_DIRECTORY / "src"


def test_wheel_has_every_module_template_and_data_file(tmp_path):
    expected_names = {
        path.relative_to(SOURCE_DIRECTORY).as_posix()
        for path in SOURCE_DIRECTORY.rglob("[!.]*")
        if path.is_file() and "__pycache__" not in path.parts
    }

    command = ["poetry", "build", "--format", "wheel", "--output", tmp_path]
    subprocess.run(command, cwd=PROJECT_DIRECTORY, check=True)

    [wheel_path] = tmp_path.glob("*.whl")
    with ZipFile(wheel_path) as wheel:
        assert expected_names - set(wheel.namelist()) == set()
