import functools
import tomllib
from dataclasses import dataclass

from tresswise.starter_content import STARTER_CONTENT_DIRECTORY


@dataclass(frozen=True)
class RubricRow:
    key: str
    score: int
    title: str
    description: str


@functools.cache
def load_safety_rubric() -> dict[str, RubricRow]:
    """Return the rows by key, from the safest down."""
    text = (STARTER_CONTENT_DIRECTORY / "safety_rubric.toml").read_text(encoding="utf-8")
    return {key: RubricRow(key=key, **row) for key, row in tomllib.loads(text).items()}
