"""Product search that ignores case, accents and punctuation, and corrects typing errors."""

import re
import unicodedata

import sqlalchemy as sa
from rapidfuzz.distance import OSA

from tresswise.database import db
from tresswise.matching.models import product_contributions
from tresswise.products.models import SearchTerm

WORD = re.compile(r"[^\W_]+")
INNER_PUNCTUATION = re.compile(r"['’`.&-]")
COMBINING_ACCENT = re.compile("[\u0300-\u036f]")
# Latin letters that Unicode does not decompose.
LETTER_FOLDING = str.maketrans({"ø": "o", "œ": "oe", "æ": "ae", "ł": "l", "đ": "d", "ı": "i"})

MAX_QUERY_WORD_COUNT = 8
MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 7
CORRECTION_CANDIDATE_COUNT = 20


def split_words(text: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(LETTER_FOLDING)
    return WORD.findall(COMBINING_ACCENT.sub("", decomposed))


def list_search_terms(name: str, brand: str) -> list[str]:
    """The brand L'Oréal gives `l`, `oreal` and `loreal`, so that either spelling finds it."""
    text = f"{name} {brand}"
    words = split_words(text) + split_words(INNER_PUNCTUATION.sub("", text))
    return list(dict.fromkeys(words))


def build_search_text(terms: list[str]) -> str:
    return "".join(f" {term}" for term in terms)


def build_word_condition(word: str) -> sa.ColumnElement[bool]:
    # A Latin word must start a term, so "oil" does not find "coil". Other scripts may have
    # no spaces between words. `word` is alphanumeric and holds no LIKE wildcard.
    pattern = f"% {word}%" if word.isascii() else f"%{word}%"
    return product_contributions.c.search_text.like(pattern)


def correct_word(word: str) -> str:
    """Return the nearest known term, or `word` when it starts a term or nothing is near."""
    if len(word) < MIN_CORRECTED_LENGTH:
        return word
    candidates = db.session.scalars(
        sa.select(SearchTerm.term)
        .order_by(SearchTerm.term.op("<->")(word))
        .limit(CORRECTION_CANDIDATE_COUNT)
    ).all()
    if not candidates or any(term.startswith(word) for term in candidates):
        return word

    def count_edits(term: str) -> int:
        # The user may not have finished typing the word.
        return min(OSA.distance(word, term), OSA.distance(word, term[: len(word)]))

    nearest_term = min(candidates, key=count_edits)
    max_edit_count = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    return nearest_term if count_edits(nearest_term) <= max_edit_count else word
