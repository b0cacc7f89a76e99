"""Turns the text of a label into its ingredients."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from tresswise.labels.normalization import normalize_name

MAX_LABEL_LENGTH = 10_000


@dataclass(frozen=True, slots=True)
class LabelEntry:
    raw_text: str
    inci_name: str | None
    is_corrected: bool = False
    is_may_contain: bool = False


class LabelParser:
    def __init__(self, names: Mapping[str, str]) -> None:
        """`names` maps every INCI name and alias to its canonical INCI name."""
        self._names = {normalize_name(name): inci_name for name, inci_name in names.items()}

    def parse(self, text: str) -> list[LabelEntry]:
        parts = (part.strip() for part in re.split(r"(?<!\d),|,(?!\d)|[;•]", text))
        return [
            LabelEntry(part, self._names.get(normalize_name(re.sub(r"\([^()]*\)", "", part))))
            for part in parts
            if part
        ]
