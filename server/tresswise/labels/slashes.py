"""Decides what a slash means: a translation, part of one name, or a separator."""

import itertools

from tresswise.labels import lexicon
from tresswise.labels.pieces import Piece

MIN_SLASHED_LIST_NAME_COUNT = 3
MAX_TRANSLATION_WORD_COUNT = 8

# Labels print these in many languages, and no longer name ends with them after a slash.
_TRANSLATED_NAMES = ("AQUA", "PARFUM", "CI ")
_COMPOUND_WORDS = ("polymer", "ferment", "esters", "peptide")


def merge_slashed_pieces(pieces: list[Piece]) -> list[Piece]:
    """Merge the pieces that slashes join into one entry, unless they name different things."""
    groups: list[list[Piece]] = []
    for piece in pieces:
        if groups and "/" in piece.gap:
            groups[-1].append(piece)
        else:
            groups.append([piece])
    return [piece for group in groups for piece in _merge_group(group)]


def _merge_group(group: list[Piece]) -> list[Piece]:
    is_one_name = _is_compound_name(group)
    is_list = len(_get_inci_names(group)) >= MIN_SLASHED_LIST_NAME_COUNT
    merged = [group[0]]
    for piece in group[1:]:
        if is_one_name:
            merged[-1].extend(piece, None)
        elif _is_synonym(merged[-1], piece, is_list):
            merged[-1].extend(piece, merged[-1].match or piece.match)
        else:
            merged.append(piece)
    return merged


def _get_inci_names(group: list[Piece]) -> set[str]:
    return {piece.match.inci_name for piece in group if piece.match}


def _is_compound_name(group: list[Piece]) -> bool:
    """Return whether the slashes belong to one name that the vocabulary lacks."""
    if all(piece.gap.startswith(" ") and piece.gap.endswith(" ") for piece in group[1:]):
        return False
    names = _get_inci_names(group)
    unknown_words = [word for piece in group if not piece.match for word in piece.words]
    if not unknown_words:
        return len(names) == 2 and (
            group[-1].words[-1].endswith("polymer") or group[0].words[-1] in lexicon.PLANT_PARTS
        )
    if any(word.endswith(_COMPOUND_WORDS) for word in unknown_words):
        return True
    if any(_is_cut_short(left, right) for left, right in itertools.pairwise(group)):
        return True
    if len(names) >= MIN_SLASHED_LIST_NAME_COUNT and group[0].match and group[-1].match:
        return False
    if len(names) != 1:
        return True
    if names.pop().startswith(_TRANSLATED_NAMES):
        return False
    if len({piece.words[-1] for piece in group}) == 1 and group[0].words[-1] in lexicon.FORM_WORDS:
        return False  # Olea Europaea Oil/Olive Fruit Oil
    if group[0].match is None or group[-1].words[-1] in ("extract", "ester", "water", "base"):
        return True
    return any(map(_is_chemical_name, group[1:]))


def _is_cut_short(left: Piece, right: Piece) -> bool:
    """Return whether a side of the slash is incomplete: Leaf/Stem Extract, Caprylic/Capric."""
    if right.match is None and lexicon.is_dependent(right.words[0]):
        return True
    if left.words[-1] in lexicon.PLANT_PARTS:
        return True
    return left.words[-1].isdigit() and not (left.match and left.match.inci_name.startswith("CI "))


def _is_chemical_name(piece: Piece) -> bool:
    """Return whether `piece` is an unknown name of INCI's own kind, not a translation."""
    is_translation = not {"d", "de", "di"}.isdisjoint(piece.words)
    has_ending = lexicon.NAME_ENDING.search(piece.words[-1]) is not None
    return piece.match is None and has_ending and not is_translation


def _is_synonym(left: Piece, right: Piece, is_list: bool) -> bool:
    if left.match and right.match:
        names = (left.match.inci_name, right.match.inci_name)
        is_color_with_name = sum(name.startswith("CI ") for name in names) == 1
        return names[0] == names[1] or (is_color_with_name and not is_list)
    if is_list:
        return False
    if not (left.match or right.match):
        return True
    unknown = right if left.match else left
    if len(unknown.words) > MAX_TRANSLATION_WORD_COUNT:
        return False
    return len(unknown.words) == 1 or not _is_chemical_name(unknown)
