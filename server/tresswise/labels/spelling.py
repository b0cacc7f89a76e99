"""Spelling correction of single words that never turns one chemical into another."""

import functools
import re
from collections import Counter, defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

MIN_WORD_LENGTH = 4
MIN_ISOLATED_WORD_LENGTH = 6
MIN_TWO_EDIT_WORD_LENGTH = 9
MIN_LONG_WORD_LENGTH = 14
MAX_WORD_LENGTH = 50
MAX_CANDIDATE_COUNT = 4
CACHED_WORD_COUNT = 4096

# The parts of chemical nomenclature that carry meaning. A word that spells one of them is taken
# at its word: "sulfite" is not a misspelling of "sulfate", nor "ethyl" of "methyl".
_MORPHEME = re.compile(
    r"""(?=(
        meth|(?<!m)eth(?=yl|ox|an|ic|en|er)|prop|but|pent|hex|hept|oct|non|dec|dodec|undec
        |capr[oy]|capri|laur[aeioy]|myr|cet[aeoy]|palm|stear[aeioy]|ole[aiy]|linole[ain]|behen
        |benz[aeioy]|phen[aeoy]|cinnam|acet|lact|malt|mal[aei]|gl[uy]c|glyc[eiy]|sorb|xyl|ox[aiy]
        |chlor|brom|fluor|iod|nitr|sulf[aiou]|phosph[aio]|thio|ami[dn]|imi[dn]|hydroxy|carb
        |soy|coc[ao]|corn|uron
        |iso|neo|cyclo|poly|mono|tetra|tri|^di|^bi|^de(?=hydr)|^[dlmnopt](?=amin|phen|but)
        |(?:at|it|id|an|en|on|os|as)e$|(?<![ct])ine$|[ao]l$|[aeio]n[ao]l$|o?yl$|ic$|eth$|ium$
    ))""",
    re.VERBOSE,
)


# Letters that optical character recognition confuses, reduced to one of them.
_SIMILAR_SHAPES = str.maketrans("ijeog", "llccc")


def _get_shape(word: str) -> str:
    return word.replace("rn", "m").translate(_SIMILAR_SHAPES)


def _is_safe_correction(word: str, candidate: str, distance: int) -> bool:
    if _ignore_french_spelling(word) == _ignore_french_spelling(candidate):
        return True
    if distance > 1:
        # Two free edits separate many real chemicals, such as carnitine and carnosine.
        is_misread = OSA.distance(_get_shape(word), _get_shape(candidate)) < distance
        is_long = len(word) >= MIN_LONG_WORD_LENGTH and abs(len(word) - len(candidate)) < 2
        if not (is_misread or is_long):
            return False
    return Counter(_MORPHEME.findall(word)) <= Counter(_MORPHEME.findall(candidate))


def _ignore_french_spelling(word: str) -> str:
    """Equate "hydroxyde" with "hydroxide" and "maltodextrine" with "maltodextrin"."""
    return re.sub("(?<=in)e$", "", word.replace("yde", "ide").replace("lyz", "liz"))


class SpellingCorrector:
    def __init__(self, words: Iterable[str]) -> None:
        self._words = frozenset(words)
        self._words_by_length: dict[int, list[str]] = defaultdict(list)
        for word in sorted(self._words):
            if len(word) >= MIN_WORD_LENGTH and not word.isdigit():
                self._words_by_length[len(word)].append(word)
        self.find_candidates = functools.lru_cache(CACHED_WORD_COUNT)(self._find_candidates)

    def is_correctable(self, word: str) -> bool:
        """Known words, numbers and abbreviations are never corrected."""
        return (
            MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH
            and word not in self._words
            and not word.isdigit()
        )

    def _find_candidates(self, word: str) -> list[tuple[str, int]]:
        """Return the safe corrections of `word` with their edit distances, nearest first."""
        max_distance = 1 if len(word) < MIN_TWO_EDIT_WORD_LENGTH else 2
        candidates = [
            (candidate, int(distance))
            for length in range(len(word) - max_distance, len(word) + max_distance + 1)
            for candidate, distance, _ in process.extract(
                word,
                self._words_by_length.get(length, ()),
                scorer=OSA.distance,
                score_cutoff=max_distance,
            )
            if _is_safe_correction(word, candidate, distance)
        ]
        return sorted(candidates, key=lambda pair: pair[1])[:MAX_CANDIDATE_COUNT]

    def correct(self, word: str) -> str:
        """Return the one nearest correction of a long `word`, or else `word` itself."""
        if len(word) < MIN_ISOLATED_WORD_LENGTH or not self.is_correctable(word):
            return word
        candidates = self.find_candidates(word)
        is_ambiguous = len(candidates) > 1 and candidates[0][1] == candidates[1][1]
        return word if is_ambiguous or not candidates else candidates[0][0]
