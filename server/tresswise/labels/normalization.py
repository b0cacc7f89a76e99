"""Lookup keys for ingredient names."""

import re
import unicodedata

_WORD = re.compile(r"\d+|[^\W\d_]+")


def normalize_name(text: str) -> str:
    """Return the lookup key of a name, which ignores case, accents and punctuation."""
    decomposed = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", text).casefold())
    letters = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(_WORD.findall(letters))
