"""Finds the names in a fragment that has no separators, or only slashes."""

import itertools
import re

from tresswise.labels import lexicon
from tresswise.labels.normalization import join_words, split_words
from tresswise.labels.pieces import Piece
from tresswise.labels.slashes import merge_slashed_pieces
from tresswise.labels.vocabulary import MAX_NAME_WORD_COUNT, REMARK, NameMatch, Vocabulary

MIN_LIST_NAME_COUNT = 3
MAX_KEY_LENGTH = 120
NAME_PENALTY = 0.1  # Each covered token scores 1, so this only breaks ties.

# A hyphen between two words ends a token, since some labels use it as their separator.
_TOKEN = re.compile(
    r"[^\s/,*]+?(?:(?<=[a-z]{3})-(?=[a-z]{4}|p[ep]g-\d)|(?=[\s/,*]|$))", re.IGNORECASE
)


def split_names(text: str, vocabulary: Vocabulary) -> list[tuple[str, NameMatch | None]]:
    """Return the consecutive parts of `text`, each with the ingredient that it names."""
    tokens = _split_tokens(text)
    if len(tokens) < 2:
        return [(text, None)]
    pieces = _find_longest_names(tokens, vocabulary)
    pieces = _merge_unsafe_splits(pieces, vocabulary)
    for piece, following in itertools.pairwise(pieces):
        piece.end = following.start
    if len(pieces) > 1:
        pieces[0].start, pieces[-1].end = 0, len(text)
        for piece in pieces:
            piece.match = piece.match or vocabulary.find(text[piece.start : piece.end])
    pieces = merge_slashed_pieces(pieces)
    if len(pieces) < 2:
        return [(text, pieces[0].match)]
    return [(text[piece.start : piece.end].strip(" ,/-"), piece.match) for piece in pieces]


def _split_tokens(text: str) -> list[Piece]:
    masked_text = REMARK.sub(lambda remark: " " * len(remark[0]), text)
    tokens: list[Piece] = []
    for match in _TOKEN.finditer(masked_text):
        if words := split_words(match[0]):
            gap = masked_text[tokens[-1].end : match.start()] if tokens else ""
            tokens.append(Piece(match.start(), match.end(), words, gap))
    return tokens


def _find_longest_names(tokens: list[Piece], vocabulary: Vocabulary) -> list[Piece]:
    """Choose the names that cover the most tokens, and of those the fewest names."""
    corrected_words = [list(map(vocabulary.corrector.correct, token.words)) for token in tokens]
    scores = [0.0] * (len(tokens) + 1)
    choices: list[tuple[int, NameMatch | None]] = [
        (index + 1, None) for index in range(len(tokens))
    ]
    for start in reversed(range(len(tokens))):
        scores[start] = scores[start + 1]
        key = corrected_key = ""
        for end in range(start + 1, min(start + MAX_NAME_WORD_COUNT, len(tokens)) + 1):
            key = join_words(tokens[end - 1].words, key)
            if len(key) > MAX_KEY_LENGTH:
                break
            corrected_key = join_words(corrected_words[end - 1], corrected_key)
            exact_name = vocabulary.inci_names_by_key.get(key)
            inci_name = exact_name or vocabulary.inci_names_by_key.get(corrected_key)
            score = scores[end] + end - start - NAME_PENALTY
            if inci_name and score >= scores[start]:
                scores[start] = score
                choices[start] = (end, NameMatch(inci_name, is_corrected=exact_name is None))
    pieces: list[Piece] = []
    start = 0
    while start < len(tokens):
        end, match = choices[start]
        words = [word for token in tokens[start:end] for word in token.words]
        first = tokens[start]
        pieces.append(Piece(first.start, tokens[end - 1].end, words, first.gap, match))
        start = end
    return pieces


def _merge_unsafe_splits(pieces: list[Piece], vocabulary: Vocabulary) -> list[Piece]:
    """Undo each split that may cut one unknown name in two, as in "PEG-99 | Dimethicone"."""
    runs: list[Piece] = []
    for piece in pieces:
        if runs and not (runs[-1].match or piece.match or _is_separated(runs[-1], piece)):
            runs[-1].extend(piece, None)
        else:
            runs.append(piece)
    names = {run.match.inci_name for run in runs if run.match and "/" not in run.gap}
    is_list = len(names) >= MIN_LIST_NAME_COUNT
    merged: list[Piece] = []
    for run in runs:
        merged.append(run)
        while len(merged) > 1 and not _can_split(merged[-2], merged[-1], is_list, vocabulary):
            merged[-2].extend(merged.pop(), None)
    return merged


def _is_separated(left: Piece, right: Piece) -> bool:
    if "," in right.gap:  # A comma between digits, which may belong to the name.
        return left.match is not None or (right.match is not None and len(left.words) > 1)
    return "/" in right.gap or "*" in right.gap


def _can_split(left: Piece, right: Piece, is_list: bool, vocabulary: Vocabulary) -> bool:
    last_word, first_word = left.words[-1], right.words[0]
    if "*" in right.gap and lexicon.is_dependent(first_word):
        return False
    if _is_separated(left, right):
        return True
    if left.words[-2:-1] in (["peg"], ["ppg"]) and last_word.isdigit():
        return is_list and right.match is not None and not vocabulary.can_follow(first_word)
    if left.match and right.match:
        return left.match.inci_name == right.match.inci_name or _can_split_names(
            left.words, right.words, is_list, vocabulary
        )
    if left.match:
        return _can_split_after_name(left.words, right.words, is_list, vocabulary)
    if right.match:
        return _can_split_before_name(left.words, right.words, is_list, vocabulary)
    return False


def _can_split_names(
    left: list[str], right: list[str], is_list: bool, vocabulary: Vocabulary
) -> bool:
    if len(right) == 1 and lexicon.is_dependent(right[0]):
        return is_list and not vocabulary.can_precede(left[-1])
    if is_list:
        return True
    if right[-1] in lexicon.DERIVATIVE_WORDS:
        return False
    is_complete = len(left) > 1 and lexicon.is_name_ending(left[-1])
    return is_complete or not (vocabulary.can_precede(left[-1]) and vocabulary.can_follow(right[0]))


def _can_split_after_name(
    name: list[str], unknown: list[str], is_list: bool, vocabulary: Vocabulary
) -> bool:
    if lexicon.is_dependent(unknown[0]) or unknown[0] == "free":
        return False
    if _is_code(unknown):
        return True
    if not is_list:
        return lexicon.count_prose_words(unknown if len(name) > 1 else unknown[:1]) > 0
    may_continue = len(name) == 1 and vocabulary.can_precede(name[0])
    return not (may_continue and (len(unknown) == 1 or unknown[0].isdigit()))


def _can_split_before_name(
    unknown: list[str], name: list[str], is_list: bool, vocabulary: Vocabulary
) -> bool:
    if _is_code(unknown) or (name == ["aqua"] and lexicon.count_prose_words(unknown) > 0):
        return True
    if lexicon.ends_with_modifier(unknown):
        return False
    is_complete = lexicon.is_name_ending(unknown[-1])
    is_always_first = not vocabulary.can_follow(name[0])
    if not is_list:
        return is_complete and is_always_first and len(unknown) > 1
    return (
        is_complete or is_always_first or (len(name) > 1 and vocabulary.is_usually_first(name[0]))
    )


def _is_code(words: list[str]) -> bool:
    has_long_number = any(len(word) > 3 and word.isdigit() for word in words)
    return has_long_number and all(word.isdigit() or len(word) == 1 for word in words)
