"""Adds the starter articles that the database lacks: Markdown files with TOML front matter."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any

from sqlalchemy.dialects.postgresql import insert

from tresswise.articles.models import Article
from tresswise.database import db, get_utc_now
from tresswise.starter_content import STARTER_CONTENT_DIRECTORY

FRONT_MATTER_DELIMITER = "+++\n"


def read_article(path: Path) -> dict[str, Any]:
    _, front_matter, body = path.read_text(encoding="utf-8").split(FRONT_MATTER_DELIMITER, 2)
    return {**tomllib.loads(front_matter), "starter_key": path.stem, "body": body.strip()}


def load_articles() -> None:
    paths = sorted((STARTER_CONTENT_DIRECTORY / "articles").glob("*.md"))
    now = get_utc_now()
    # One second apart, so that a newest-first list follows the order of the file names.
    values = [
        {**read_article(path), "published_at": now - timedelta(seconds=index)}
        for index, path in enumerate(paths)
    ]
    db.session.execute(insert(Article).on_conflict_do_nothing(), values)
