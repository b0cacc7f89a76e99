"""Finds the one ingredient that a piece of text names."""

import itertools
import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping
from typing import NamedTuple

from tresswise.labels.lexicon import (
    FORM_WORDS,
    LOOKALIKE_WORDS,
    PLANT_PARTS,
    PROSE_WORDS,
    QUALIFIERS,
    is_common_name,
)
from tresswise.labels.normalization import join_words, split_words
from tresswise.labels.spelling import SpellingCorrector
from tresswise.labels.variants import (
    DENATURED_ALCOHOL,
    generate_denatured_alcohol_names,
    generate_variants,
)

MAX_NAME_LENGTH = 400
MAX_NAME_WORD_COUNT = 14
MAX_MISSPELLED_WORD_COUNT = 3
MIN_CORRECTED_NAME_LENGTH = 6

REMARK = re.compile(
    r"""
    (?=\()(?<![-/])(?<!bis)(?<!poly)    # These make the parenthesis part of a chemical name,
    (?:(?<=.)|(?=\([^()]*\)\W*$))       # as does opening a name.
    \(((?:[^()]|\([^()]*\))*)\)(?!-\w)
    """,
    re.IGNORECASE | re.VERBOSE,
)
# What optical character recognition makes of a letter inside a word.
_LETTERS = {"0": "o", "1": "l", "rn": "m", "ll": "il"}
_MISREAD_LETTER = re.compile(
    r"(?<=[a-z])[01](?=[a-z]{2})|(?<=[a-z]{2}[oy])1\b|(?<=[uo])rn\b|(?<=\bo)ll\b",
    re.IGNORECASE,
)
_ORIGIN = re.compile(
    r"^(?:\w+ ){1,2}(?:derived|based|free) (?!from|of )|^\w+ (?=fragrance oil$)"
    r"| (?:derived |sourced |made )?from .*$|^fatty (?=\w+yl alcohol$)"
)


class NameMatch(NamedTuple):
    inci_name: str
    is_corrected: bool = False


class Vocabulary:
    def __init__(self, names: Mapping[str, str]) -> None:
        self.inci_names_by_key: dict[str, str] = {}
        self._words_by_inci_name: dict[str, set[str]] = defaultdict(set)
        self._oils_by_plant: dict[str, set[str]] = defaultdict(set)
        self._word_counts: Counter[str] = Counter()
        self._first_word_counts: Counter[str] = Counter()
        self._last_word_counts: Counter[str] = Counter()
        self._variants: dict[str, str] = {}
        for name, inci_name in names.items():
            if words := split_words(name):
                self._add_name(words, inci_name)
        self.inci_names_by_key = self._variants | self.inci_names_by_key
        if DENATURED_ALCOHOL in self._words_by_inci_name:
            for name in generate_denatured_alcohol_names():
                self.inci_names_by_key[join_words(name.split())] = DENATURED_ALCOHOL
        # Most entries are spelled exactly like a name, and need no normalization.
        self._matches_by_text = {
            name.lower(): NameMatch(found_name)
            for name in (*names, *self._words_by_inci_name)
            if (found_name := self._get_inci_name(split_words(name)))
        }
        self.corrector = SpellingCorrector(
            [*self._word_counts, *QUALIFIERS, *PLANT_PARTS, *LOOKALIKE_WORDS, *PROSE_WORDS]
        )

    def _add_name(self, words: list[str], inci_name: str) -> None:
        self.inci_names_by_key[join_words(words)] = inci_name
        self._words_by_inci_name[inci_name].update(words)
        self._word_counts.update(words)
        self._first_word_counts[words[0]] += 1
        self._last_word_counts[words[-1]] += 1
        if words[-1] == "oil":
            plant_words = [word for word in words[:-1] if word not in PLANT_PARTS]
            if len(plant_words) > 1:
                self._oils_by_plant[join_words(plant_words)].add(inci_name)
        for variant in generate_variants(" ".join(words)):
            self._variants[join_words(variant.split())] = inci_name

    def can_precede(self, word: str) -> bool:
        """Return whether some name has another word after `word`."""
        return self._word_counts[word] > self._last_word_counts[word]

    def can_follow(self, word: str) -> bool:
        """Return whether some name has another word before `word`."""
        return self._word_counts[word] > self._first_word_counts[word]

    def is_usually_first(self, word: str) -> bool:
        return self._first_word_counts[word] * 2 > self._word_counts[word]

    def find_exact(self, text: str) -> NameMatch | None:
        """Look `text` up as written, then without its remarks in parentheses."""
        if match := self._matches_by_text.get(text.lower()):
            return match
        inci_name = self._get_inci_name(split_words(text))
        if inci_name is None and "(" in text:
            inci_name = self._get_inci_name(split_words(REMARK.sub(" ", text)))
        return NameMatch(inci_name) if inci_name else None

    def find_rejoined(self, text: str) -> NameMatch | None:
        """Look up a name that a stray separator or parenthesis may have cut, with no correction."""
        if match := self.find_exact(text):
            return match
        inci_name = self._find_with_common_name(split_words(text))
        return NameMatch(inci_name) if inci_name else None

    def find(self, text: str) -> NameMatch | None:
        """Look `text` up, allowing for qualifiers, common names and misspellings."""
        if len(text) > MAX_NAME_LENGTH:
            return None
        readings = [
            words
            for reading in _generate_readings(text)
            for words in _generate_unqualified(split_words(reading))
            if 0 < len(words) <= MAX_NAME_WORD_COUNT
        ]
        for words in readings:
            if inci_name := self._get_inci_name(words) or self._find_with_common_name(words):
                return NameMatch(inci_name)
        for words in readings:
            if inci_name := self._find_misspelled(words) or self._find_oil_without_part(words):
                return NameMatch(inci_name, is_corrected=True)
        if _MISREAD_LETTER.search(text):
            match = self.find(_MISREAD_LETTER.sub(lambda found: _LETTERS[found[0].lower()], text))
            return NameMatch(match.inci_name, is_corrected=True) if match else None
        return None

    def _get_inci_name(self, words: list[str]) -> str | None:
        return self.inci_names_by_key.get(join_words(words))

    def _find_with_common_name(self, words: list[str]) -> str | None:
        """Read "Cocos Nucifera Coconut Oil", whose extra words belong to one of its aliases."""
        if len(words) < 4 or words[-1] not in FORM_WORDS:
            return None
        for start, length in itertools.product((0, 2, 3), (1, 2)):
            extra_words = set(words[start : start + length])
            remaining_words = words[:start] + words[start + length :]
            inci_name = self._get_inci_name(remaining_words)
            if (
                inci_name
                and len(remaining_words) > 2
                and extra_words <= self._words_by_inci_name[inci_name] - PLANT_PARTS - FORM_WORDS
                and remaining_words == split_words(inci_name)
            ):
                return inci_name
        return None

    def _find_oil_without_part(self, words: list[str]) -> str | None:
        """Read "Argania Spinosa Oil", provided that only one oil of that plant is known."""
        oils = self._oils_by_plant.get(join_words(words[:-1]), ()) if words[-1] == "oil" else ()
        return next(iter(oils)) if len(oils) == 1 else None

    def _find_misspelled(self, words: list[str]) -> str | None:
        misspelled_count = sum(map(self.corrector.is_correctable, words))
        if not 0 < misspelled_count <= MAX_MISSPELLED_WORD_COUNT:
            return None
        if sum(map(len, words)) < MIN_CORRECTED_NAME_LENGTH:
            return None
        options = [
            self.corrector.find_candidates(word)
            if self.corrector.is_correctable(word)
            else [(word, 0)]
            for word in words
        ]
        names_by_distance = defaultdict(set)
        for combination in itertools.product(*options):
            if inci_name := self._get_inci_name([word for word, _ in combination]):
                names_by_distance[sum(distance for _, distance in combination)].add(inci_name)
        if not names_by_distance:
            return None
        nearest_names = names_by_distance[min(names_by_distance)]
        return nearest_names.pop() if len(nearest_names) == 1 else None


def _generate_readings(text: str) -> Iterator[str]:
    """Yield the names that a text with a remark in parentheses may stand for, likeliest first."""
    remark = REMARK.search(text)
    if remark is None:
        yield text
        return
    before, after = text[: remark.start()], REMARK.sub(" ", text[remark.end() :])
    yield f"{before} {after}"  # Cocos Nucifera (Coconut) Oil
    yield text  # Cetyl (Alcohol)
    before_words, remark_words = split_words(before), split_words(remark[1])
    if len(remark_words) < 2 or not is_common_name(before_words):
        return  # Hydrogenated Palm (Elaeis Guineensis) Oil is not Elaeis Guineensis Oil.
    if split_words(after):
        yield f"{remark[1]} {after}"  # Rosemary (Rosmarinus Officinalis) Leaf Oil
        return
    yield f"{before} {' '.join(remark_words[1:])}"  # Butyrospermum Parkii (Shea Butter)
    if before_words and before_words[-1] in FORM_WORDS:
        yield f"{remark[1]} {before_words[-1]}"  # Argan Oil (Argania Spinosa Kernel)


def _generate_unqualified(words: list[str]) -> Iterator[list[str]]:
    """Yield `words`, then `words` without what only describes grade or origin."""
    yield words
    remaining_words = _ORIGIN.sub("", " ".join(words)).replace("essential oil", "oil").split()
    while remaining_words and remaining_words[-1] in QUALIFIERS - {"100"}:
        remaining_words = remaining_words[:-1]
    if remaining_words != words:
        yield remaining_words
    for index, word in enumerate(remaining_words[:MAX_NAME_WORD_COUNT]):
        if word not in QUALIFIERS:
            break
        yield remaining_words[index + 1 :]
