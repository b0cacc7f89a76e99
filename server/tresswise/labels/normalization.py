"""Lookup keys for ingredient names."""

import re
import unicodedata

_WORD = re.compile(r"\d+|[^\W\d_]+")
_BRITISH_SPELLING = re.compile(r"sulph|(?<=[iy])sed\b|aluminium|colour|flavour|\bhci\b")
_AMERICAN_SPELLINGS = {
    "sulph": "sulf",
    "sed": "zed",
    "aluminium": "aluminum",
    "colour": "color",
    "flavour": "flavor",
    "hci": "hcl",  # HCl in a sans-serif typeface is so often copied as HCI.
}


def normalize_name(text: str) -> str:
    """Return the lookup key of a name, which ignores case, accents and punctuation."""
    if text.isascii():
        return " ".join(_WORD.findall(text.lower()))
    decomposed = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", text).casefold())
    letters = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(_WORD.findall(letters))


def split_words(text: str) -> list[str]:
    """Return the normalized words and numbers of `text`, in INCI's American spelling."""
    normalized = normalize_name(text)
    return _BRITISH_SPELLING.sub(lambda match: _AMERICAN_SPELLINGS[match[0]], normalized).split()


def join_words(words: list[str], key: str = "") -> str:
    """Append `words` to `key`, keeping breaks only between numbers (PEG-2/4 is not PEG-24)."""
    for word in words:
        key += f" {word}" if word[0].isdigit() and key[-1:].isdigit() else word
    return key


def build_name_key(name: str) -> str:
    """Names with the same key are the same name to the label parser."""
    return join_words(split_words(name))
