"""Tells package prose from ingredients that the library does not know."""

import re
from dataclasses import dataclass

from tresswise.labels import lexicon
from tresswise.labels.normalization import split_words
from tresswise.labels.vocabulary import REMARK, NameMatch

_NEGATING_PHRASE = (
    r"\b(?:free (?:from|of)|without|contains? no|not contain|sans|ohne|senza|frei von)"
)
_NEGATION = re.compile(rf"{_NEGATING_PHRASE}\b|^(?:no|sin|0) \D")
_NEGATING_HEADING = re.compile(rf"{_NEGATING_PHRASE}$")
_CLAIM = re.compile(r"\b(?:enriched|infused|formulated|made|packed) with\b|^with\b", re.IGNORECASE)
_FOOTNOTE_WORDS = frozenset({"from", "of", "essential", "essentielles"})
_COLOR_INDEX = re.compile(r"c[il] \d{5}")


@dataclass(slots=True)
class Candidate:
    """A stretch of the label that is either an entry or prose."""

    text: str
    match: NameMatch | None
    starts_sentence: bool
    precedes_colon: bool
    is_may_contain: bool
    sources: frozenset[str]


def remove_prose(candidates: list[Candidate]) -> list[Candidate]:
    """Keep the entries. Text that is not clearly prose stays, as an unrecognized entry."""
    candidates = _skip_opening_claim(candidates)
    entries: list[Candidate] = []
    follows_prose = is_negated = False
    has_starred_entries = any(each.match and each.text.startswith("*") for each in candidates)
    for index, candidate in enumerate(candidates):
        if candidate.starts_sentence or (candidate.match and candidate.match.inci_name == "AQUA"):
            is_negated = False
        if candidate.match:
            if not is_negated:
                entries.append(candidate)
                follows_prose = False
            continue
        words = split_words(REMARK.sub(" ", candidate.text)) or split_words(candidate.text)
        if _NEGATION.search(" ".join(words)) and (candidate.starts_sentence or follows_prose):
            is_negated = True  # "Free from parabens, mineral oil and dimethicone."
        if _is_code(words) or _is_heading(candidate, words):
            if candidate.precedes_colon and _NEGATING_HEADING.search(" ".join(words)):
                is_negated = True  # "Free from: parabens, dimethicone."
            elif candidate.starts_sentence and index + 1 < len(candidates):
                candidates[index + 1].starts_sentence = True  # "Directions: wet hair, lather."
            continue
        is_footnote = not has_starred_entries and _is_footnote(candidate, words)
        is_prose = is_negated or is_footnote or _is_prose(candidate, words, follows_prose)
        if not is_prose:
            entries.append(candidate)
        # An aside between two commas does not end the list.
        follows_prose = is_prose and (candidate.starts_sentence or follows_prose)
    return entries


def _skip_opening_claim(candidates: list[Candidate]) -> list[Candidate]:
    """Drop "Enriched with argan oil and keratin." when a list that starts with water follows it."""
    if not (candidates and _CLAIM.search(candidates[0].text)):
        return candidates
    for index, candidate in enumerate(candidates[1:], start=1):
        if candidate.starts_sentence:
            is_list_start = candidate.match and candidate.match.inci_name == "AQUA"
            return candidates[index:] if is_list_start else candidates
    return candidates


def _is_code(words: list[str]) -> bool:
    """Return whether `words` is a batch code, a number or a stray letter."""
    if _COLOR_INDEX.search(" ".join(words)):
        return False
    return all(word.isdigit() or (len(word) == 1 and word.isascii()) for word in words)


def _is_heading(candidate: Candidate, words: list[str]) -> bool:
    return candidate.precedes_colon and not _has_name_ending(words)


def _has_name_ending(words: list[str]) -> bool:
    last_word = next((word for word in reversed(words) if not word.isdigit()), "")
    return lexicon.is_name_ending(last_word) and last_word not in lexicon.PROSE_WORDS


def _is_footnote(candidate: Candidate, words: list[str]) -> bool:
    if not (candidate.starts_sentence and candidate.text.startswith("*")):
        return False
    return not (_has_name_ending(words) and _FOOTNOTE_WORDS.isdisjoint(words))


def _is_prose(candidate: Candidate, words: list[str], follows_prose: bool) -> bool:
    looks_like_name = _has_name_ending(words) or not lexicon.FORM_WORDS.isdisjoint(words)
    if lexicon.QUALIFIERS.issuperset(words) or (follows_prose and not looks_like_name):
        return True
    # Between two entries, one everyday word is not enough to discard the text.
    is_outside_list = candidate.starts_sentence or follows_prose
    return lexicon.count_prose_words(words) > (0 if is_outside_list else 1)
