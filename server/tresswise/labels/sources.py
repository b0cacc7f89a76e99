"""Finds the allergenic plants that a label says an ingredient is made from."""

import re
from collections import defaultdict

from tresswise.labels import lexicon
from tresswise.labels.fragments import Fragment
from tresswise.labels.normalization import normalize_name

# Each group is named after an exclusion group.
_SOURCE = re.compile(
    r"""
    \b(?:(?P<coconut>coconuts?|cocos\ nucifera|de\ coco|kokos\w*)
       | (?P<wheat>wheat\w*|triticum|bl[eé]|weizen\w*|trigo))\b
    (?![ -]free\b)
    """,
    re.IGNORECASE | re.VERBOSE,
)
_NEGATION = re.compile(
    r"\b(?:free (?:from|of)|not(?: \w+)? from|without|sans)\b[^,;()]*", re.IGNORECASE
)
_ORIGIN_NOTE = re.compile(
    r"(?:(?:\w+ly )?(?:derived|sourced|made|obtained) )?from(?: \w+){1,4}"
    r"|(?:(?:coconut|wheat|palm|corn|plant|vegetable|naturally|oil|and) )+(?:derived|based|sourced)"
    r"|(?:issue?s?|derivee?s?) d[eu](?: \w+){1,4}"
)
# Every origin note has one of these, and testing for them costs far less than the pattern.
_ORIGIN_WORDS = frozenset({"from", "derived", "based", "sourced", "de", "du"})
_FOOTNOTE_MARKER = re.compile(r"\*+")


def find_sources(text: str) -> frozenset[str]:
    """Return {"coconut"} for "Glycerin (from coconut)", and nothing for "coconut-free"."""
    if not _SOURCE.search(text):
        return frozenset()
    return frozenset(str(match.lastgroup) for match in _SOURCE.finditer(_NEGATION.sub("", text)))


def attach_origin_notes(fragments: list[Fragment]) -> list[Fragment]:
    """Remove notes such as "derived from wheat", and give their sources to what they describe.

    A footnote describes every fragment with its marker, and any other note the fragment before it.
    """
    remaining: list[Fragment] = []
    sources_by_marker: dict[str, frozenset[str]] = defaultdict(frozenset)
    for fragment in fragments:
        if not (remaining and _is_origin_note(fragment.text)):
            remaining.append(fragment)
        elif marker := _FOOTNOTE_MARKER.match(fragment.text):
            sources_by_marker[marker[0]] |= find_sources(fragment.text)
        else:
            remaining[-1].sources |= find_sources(fragment.text)

    if sources_by_marker:
        for fragment in remaining:
            for marker_text in _FOOTNOTE_MARKER.findall(fragment.text):
                fragment.sources |= sources_by_marker[marker_text]
    return remaining


def _is_origin_note(text: str) -> bool:
    if _ORIGIN_WORDS.isdisjoint(text.lower().replace("-", " ").replace("*", " ").split()):
        return False
    normalized = normalize_name(text)
    # A chemical's ending shows that an ingredient follows the note, with no separator between.
    return bool(_ORIGIN_NOTE.fullmatch(normalized)) and not lexicon.NAME_ENDING.search(normalized)
