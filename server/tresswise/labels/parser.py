"""Turns the text of a label into its ingredients. Uses neither the database nor Flask."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, replace

from tresswise.labels import lexicon
from tresswise.labels.fragments import (
    Fragment,
    clean_text,
    find_heading,
    remove_headings,
    split_fragments,
)
from tresswise.labels.normalization import build_name_key, split_words
from tresswise.labels.prose import Candidate, remove_prose
from tresswise.labels.segmentation import split_names
from tresswise.labels.sources import attach_origin_notes, find_sources
from tresswise.labels.vocabulary import REMARK, NameMatch, Vocabulary

MAX_LABEL_LENGTH = 10_000
MAX_JOINED_FRAGMENT_COUNT = 3
MAX_MARKETING_NAME_COUNT = 7
MAX_REMARK_DEPTH = 2
# Covers several pigments, so a color index in parentheses after it is the more exact name.
COLLECTIVE_PIGMENT_NAME = "IRON OXIDES"

_CONNECTOR = re.compile(r"(?:^| )(?:and|et|und|&) ", re.IGNORECASE)
_REMARK_SEPARATOR = re.compile(r"[,;&]| and | - ", re.IGNORECASE)
_PARTIAL_LIST_HEADING = re.compile(r"(?:other|inactive|base|autres|non-medicinal) $", re.IGNORECASE)

Name = tuple[str, NameMatch | None]


@dataclass(frozen=True, slots=True)
class LabelEntry:
    raw_text: str
    inci_name: str | None
    is_corrected: bool = False
    is_may_contain: bool = False
    # The allergenic plants that the label says it is made from, as exclusion group names.
    sources: frozenset[str] = frozenset()


class LabelParser:
    def __init__(self, names: Mapping[str, str]) -> None:
        """`names` maps every INCI name and alias to its canonical INCI name.

        Of two names that differ only in case, spacing or punctuation, the later one wins.
        """
        self._vocabulary = Vocabulary(names)

    def has_name(self, name: str) -> bool:
        """Return whether `name` is a known name, alias or regular variant of one."""
        return build_name_key(name) in self._vocabulary.inci_names_by_key

    def parse(self, text: str) -> list[LabelEntry]:
        """Return the entries in label order. A repeated ingredient keeps its first index."""
        if len(text) > MAX_LABEL_LENGTH:
            raise ValueError(f"text has {len(text)} characters; the limit is {MAX_LABEL_LENGTH}")
        entries: dict[str | tuple[str, ...], LabelEntry] = {}
        for candidate in self._read_label(clean_text(text)):
            inci_name, is_corrected = candidate.match or (None, False)
            raw_text = " ".join(candidate.text.split())
            key = inci_name or tuple(split_words(raw_text))
            entry = LabelEntry(raw_text, inci_name, is_corrected, candidate.is_may_contain)
            entry = entries.setdefault(key, entry)
            if sources := candidate.sources | find_sources(raw_text):
                entries[key] = replace(entry, sources=entry.sources | sources)
        return list(entries.values())

    def _read_label(self, text: str) -> list[Candidate]:
        heading = find_heading(text)
        if heading is None:
            return self._read_list(text)
        preface_text = text[: heading.start()]
        preface = self._read_list(preface_text + ":")
        body = self._read_list(remove_headings(text[heading.end() :]))
        inci_names = {entry.match.inci_name for entry in preface if entry.match}
        is_marketing = lexicon.count_prose_words(split_words(preface_text)) > 0
        is_part_of_list = (
            _PARTIAL_LIST_HEADING.search(preface_text[-20:])
            or "AQUA" in inci_names
            or len(inci_names) > (MAX_MARKETING_NAME_COUNT if is_marketing else 1)
            or not any(entry.match for entry in body)
        )
        return preface + body if is_part_of_list else body

    def _read_list(self, text: str, depth: int = 0) -> list[Candidate]:
        candidates: list[Candidate] = []
        for fragment, match in self._join_fragments(attach_origin_notes(split_fragments(text))):
            names: list[Name] = (
                [(fragment.text, match)] if match else self._read_fragment(fragment.text)
            )
            if _is_sentence_about_ingredient(fragment, names):
                names = [(fragment.text, None)]
            if "(" in fragment.text and depth < MAX_REMARK_DEPTH:
                names = [each for name in names for each in self._read_remarks(name, depth)]
            candidates += (
                Candidate(
                    *name,
                    starts_sentence=fragment.starts_sentence and index == 0,
                    precedes_colon=fragment.separator == ":" and index == len(names) - 1,
                    is_may_contain=fragment.is_may_contain,
                    sources=fragment.sources,
                )
                for index, name in enumerate(names)
            )
        return remove_prose(candidates)

    def _join_fragments(
        self, fragments: list[Fragment]
    ) -> Iterator[tuple[Fragment, NameMatch | None]]:
        """Yield each fragment with its exact match, rejoining names that a separator cut."""
        matches = [self._vocabulary.find_exact(fragment.text) for fragment in fragments]
        start = 0
        while start < len(fragments):
            fragment, match, next_start = fragments[start], matches[start], start + 1
            for end in range(min(start + MAX_JOINED_FRAGMENT_COUNT, len(fragments)), start + 1, -1):
                if all(matches[start:end]):
                    break
                *leading, last = fragments[start:end]
                text = "".join(f"{each.text}{each.separator} " for each in leading) + last.text
                joined_match = self._vocabulary.find_rejoined(text)
                if joined_match:
                    fragment = replace(
                        fragment, text=text, separator=last.separator, sources=last.sources
                    )
                    match, next_start = joined_match, end
                    break
            yield fragment, match
            start = next_start

    def _read_fragment(self, text: str) -> list[Name]:
        if match := self._vocabulary.find(text):
            return [(text, match)]
        parts = _split_at_connectors(text)
        if parts == [text]:
            return split_names(text, self._vocabulary)
        names = [name for part in parts for name in self._read_fragment(part)]
        is_sentence = names and not names[0][1] and lexicon.count_prose_words(split_words(parts[0]))
        return names if any(match for _, match in names) and not is_sentence else [(text, None)]

    def _read_remarks(self, name: Name, depth: int) -> list[Name]:
        """Read what the parentheses of an entry hold: a synonym, or a list of its components."""
        text, match = name
        if match and match.inci_name == COLLECTIVE_PIGMENT_NAME:
            pigments = self._read_list(";".join(REMARK.findall(text)), depth + 1)
            if any(each.match for each in pigments):
                return [(each.text, each.match) for each in pigments]

        components: list[Name] = []
        for remark in REMARK.finditer(text):
            has_separator = _REMARK_SEPARATOR.search(remark[1]) is not None
            if match and match.inci_name != "PARFUM" and not has_separator:
                continue
            entries = self._read_list(remark[1], depth + 1)
            inner_matches = {each.match.inci_name: each.match for each in entries if each.match}
            if match:
                inner_matches.pop(match.inci_name, None)
            is_list = has_separator and len(inner_matches) > (0 if len(entries) > 2 else 1)
            if is_list or (inner_matches and match and match.inci_name == "PARFUM"):
                components += ((each.text, each.match) for each in entries)
            elif len(inner_matches) == 1 and not match and _is_synonym_remark(text, remark):
                match = inner_matches.popitem()[1]
        if components and not match:
            title_words = split_words(REMARK.sub(" ", text))
            if lexicon.FORM_WORDS.isdisjoint(title_words[-1:]):
                return components  # Preservative (Phenoxyethanol, Benzoic Acid)
        return [(text, match), *components]


def _is_sentence_about_ingredient(fragment: Fragment, names: list[Name]) -> bool:
    """Return whether `fragment` reads like "Shea butter softens your hair"."""
    if len(names) != 2 or not fragment.starts_sentence or fragment.separator == ":":
        return False
    text, match = names[1]
    return match is None and text[:1].islower() and lexicon.count_prose_words(split_words(text)) > 0


def _split_at_connectors(text: str) -> list[str]:
    """Cut `text` at each "and" or "&" outside parentheses."""
    masked_text = REMARK.sub(lambda remark: "_" * len(remark[0]), text)
    connectors = list(_CONNECTOR.finditer(masked_text))
    starts = [0, *(connector.end() for connector in connectors)]
    ends = [*(connector.start() for connector in connectors), len(text)]
    return [text[start:end] for start, end in zip(starts, ends, strict=True) if start < end]


def _is_synonym_remark(text: str, remark: re.Match[str]) -> bool:
    """Return whether `remark` names the whole entry, as in "Brilliant Blue (CI 42090)"."""
    if split_words(REMARK.sub("", text[remark.end() :])):
        return False
    # "Ascorbyl Linoleate (Vitamin C)" and "Cetyl Laurate (Coconut Oil)" name only a source.
    outer_words = split_words(REMARK.sub(" ", text[: remark.start()]))
    return lexicon.is_common_name(outer_words) or remark[1].upper().startswith("CI")
