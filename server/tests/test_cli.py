import os
import subprocess
import sys

import pytest

from dev.databases import create_database_if_absent
from tresswise.config import parse_database_url


@pytest.mark.parametrize("is_created", [False, True], ids=["absent", "unmigrated"])
def test_unusable_database_is_reported_in_one_line(test_environ, is_created):
    test_url = parse_database_url(test_environ["DATABASE_URL"])
    url = test_url.set(database=f"{test_url.database}_{'empty' if is_created else 'absent'}")
    if is_created:
        create_database_if_absent(url)

    result = subprocess.run(
        [sys.executable, "-m", "flask", "--app", "dev.app", "labels", "parse"],
        env={**os.environ, "DATABASE_URL": url.render_as_string(hide_password=False)},
        input="",
        capture_output=True,
        text=True,
    )

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert "python -m dev.prepare" in line
