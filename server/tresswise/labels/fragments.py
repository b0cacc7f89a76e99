"""Cuts a label at its separators, after removing codes, amounts and links."""

import html
import re
import unicodedata
from dataclasses import dataclass

_FULLWIDTH_OFFSET = 0xFEE0
_CHARACTER_REPLACEMENTS = str.maketrans(
    {chr(code + _FULLWIDTH_OFFSET): chr(code) for code in range(ord("!"), ord("~") + 1)}
    | dict.fromkeys("¹²³⁴⁵⁶⁷⁸⁹⁰†‡°^✝☆★♦⁺", "*")
    | dict.fromkeys("•·●▪■◦‣⋅∙・|¦、،\t", ";")
    | dict.fromkeys("‐‑‒−", "-")
    | dict.fromkeys("[{［【", "(")
    | dict.fromkeys("]}］】", ")")
    | dict.fromkeys("\r\v\f\x85\u2028\u2029", "\n")
    | dict.fromkeys('™®©"“”«»_\x00\x01\x02', " ")
    | dict.fromkeys("\u00ad\u200b\u200c\u200d\u200e\u200f\u2060\ufeff")
    | {"。": ". ", "\\": "/", "–": " - ", "—": " - "}
)
_LINE_BREAK_TAG = re.compile(r"<(?:br|/p|/li|/div) ?/?>", re.IGNORECASE)
_TAG = re.compile(r"</?[a-z][^<>]{0,200}>", re.IGNORECASE)
_SPACES = re.compile(r"[^\S\n]{2,}|[^\S\n ]")
_NOISE = re.compile(
    r"""
    \b(?:
        (?:https?:|www\.)[^\s,;]*  # links
        | [\w.@-]{1,60}\.(?:com|net|co\.uk)\b[^\s,;]*
        | f\.?\ ?[il1]\.?\ ?l\b\.?[ :\#]*[a-z]{0,2}\d[\w/]*  # formula codes
        | (?<=\ )(?:3|6|9|12|18|24|30|36)\ ?m(?=\W*$)  # shelf life
        | (?<![-/])(?:\d{1,3}[-.,]){0,3}\d{1,4}\ ?  # amounts
          (?:%|(?:mg|mcg|gms?|g|ml|ppm|ppb)\b)(?:\ ?[wv]/[wv]\b)?
        | q\.\ ?s\b\.?
    )""",
    re.IGNORECASE | re.VERBOSE,
)
_NOISE_PLACEHOLDER = re.compile(r"\([<>≤ ]*\0 ?\)|[:<>≤]? ?\0")
_FOOTNOTE_NUMBER = re.compile(r"\((?:\d|\*+)\)")
_MAY_CONTAIN = re.compile(
    r"(?=[(mpk+±])(?:\(? ?(?:may (?:also )?contain|peut contenir|puede contener|pode conter"
    r"|pu[oò] contenere|kann enthalten|\+ ?/ ?-|±)[ :/)]*)+",
    re.IGNORECASE,
)
_HEADING = re.compile(
    r"\b(?:ingr[eé]di[eë]nt(?:s|es|i|en|e)?|ingredienser|ingr|inci|inhaltsstoffe|bestandteile"
    r"|zutaten|composition|composi[cç][aã]o|composici[oó]n|sk[lł]ad(?:niki)?|состав|coctab)\b",
    re.IGNORECASE,
)
_HIGHLIGHT = re.compile(r"\b(?:key|hero|star|organic|natural|certified) $", re.IGNORECASE)
_BLEND_JOINER = re.compile(r"\( ?(?:and|et|und|y|&) ?\)|\band/or\b", re.IGNORECASE)
_LIST_MARKER = re.compile(r"^ ?(?:\d{1,2}[.)]|-) ", re.MULTILINE)
_NUMBERED_LIST_START = re.compile(r"(?:[^,:]{0,30}:)?\s*1[.)] ")
_INLINE_NUMBER = re.compile(r" \d{1,2}[.)] ")
_WRAPPED_LINE = re.compile(r"(?<![.\n])\n(?![\n*])")
_PARENTHESIS = re.compile(r"[()]")
_SEPARATOR = re.compile(
    r"""
    [()\x01\x02;!?\n]
    | :(?:(?<!\d:)|(?!\d))                               # not in Pigment Red 57:1
    | ,(?:(?<!\d,)|(?!\d))(?:(?<!\bn,)|(?!n\b))           # not in 1,2-Hexanediol or N,N-Bis
    | \.(?:(?<!\d\.)|(?!\d))                              # not in 0.5
      (?<!\bno\.)(?<!\bext\.)(?<!\bvit\.)(?<!\bvar\.)(?<!\bc\.)(?<!\bc\.i\.)(?<!\bst\.)
    | \ [-+]\                                             # a spaced hyphen
    | \ (?=\*+\ ?\w)                                      # before a footnote marker
    """,
    re.IGNORECASE | re.VERBOSE,
)
# Control characters that stand for structure in cleaned text.
_MAY_CONTAIN_START = "\x01"
_GROUP_END = "\x02"
_PRINTED_SEPARATORS = {_MAY_CONTAIN_START: ",", _GROUP_END: ")"}
_SENTENCE_ENDINGS = frozenset(".!?\n")
MAX_REMARK_LENGTH = 300


@dataclass(slots=True)
class Fragment:
    """The text between two separators."""

    text: str
    separator: str  # The one that follows the text.
    starts_sentence: bool
    is_may_contain: bool
    sources: frozenset[str] = frozenset()  # From the notes on its origin.


def clean_text(text: str) -> str:
    """Reduce markup and typography to plain separators, and remove what names no ingredient."""
    text = html.unescape(text).replace("\r\n", "\n")
    text = _TAG.sub(" ", _LINE_BREAK_TAG.sub("\n", text))
    text = unicodedata.normalize("NFC", text).translate(_CHARACTER_REPLACEMENTS)
    text = _SPACES.sub(" ", text).replace(" \n", "\n")
    if _NUMBERED_LIST_START.match(text):
        text = _INLINE_NUMBER.sub(";", text)
    text = _LIST_MARKER.sub(";", text)
    if text.count(",") + text.count(";") > text.count("\n"):
        text = _WRAPPED_LINE.sub(" ", text)
    text, noise_count = _NOISE.subn("\0", text)
    if noise_count:
        text = _NOISE_PLACEHOLDER.sub("", text)
    text = _MAY_CONTAIN.sub(_MAY_CONTAIN_START, _FOOTNOTE_NUMBER.sub("*", text))
    return _replace_unbalanced_parentheses(_BLEND_JOINER.sub(";", text))


def _replace_unbalanced_parentheses(text: str) -> str:
    open_indexes: list[int] = []
    unbalanced_indexes: list[int] = []
    for match in _PARENTHESIS.finditer(text):
        if match[0] == "(":
            open_indexes.append(match.start())
        elif not open_indexes:
            unbalanced_indexes.append(match.start())
        elif match.start() - (open_index := open_indexes.pop()) > MAX_REMARK_LENGTH:
            unbalanced_indexes += [open_index, match.start()]
    if not open_indexes and not unbalanced_indexes:
        return text
    characters = list(text)
    for index in open_indexes + unbalanced_indexes:
        characters[index] = ";" if characters[index] == "(" else _GROUP_END
    return "".join(characters)


def find_heading(text: str) -> re.Match[str] | None:
    """Find the word that opens the list: "Ingredients" at the start or before a colon."""
    for match in _HEADING.finditer(text):
        line_start = text[max(match.start() - 30, 0) : match.start()].rsplit("\n")[-1]
        if _HIGHLIGHT.search(line_start):
            continue
        has_colon = re.match(r"[^,.;:]{0,40}:", text[match.end() : match.end() + 41])
        if has_colon or match[0].isupper() or not re.search(r"[^\W\d]{2}|\*", line_start):
            return match
    return None


def remove_headings(text: str) -> str:
    return _HEADING.sub("", text)


def split_fragments(text: str) -> list[Fragment]:
    """Cut cleaned text at every separator outside parentheses."""
    fragments: list[Fragment] = []
    start = depth = 0
    starts_sentence, is_may_contain = True, False
    for match in _SEPARATOR.finditer(text + "\n"):
        separator = match[0]
        depth += (separator == "(") - (separator == ")")
        if depth > 0 or separator == ")":
            continue
        if fragment_text := text[start : match.start()].strip(" -/"):
            printed = _PRINTED_SEPARATORS.get(separator, separator)
            fragments.append(Fragment(fragment_text, printed, starts_sentence, is_may_contain))
            starts_sentence = False
        start = match.end()
        if separator in _SENTENCE_ENDINGS or (separator == " " and fragment_text):
            starts_sentence = True
        if separator in (_MAY_CONTAIN_START, _GROUP_END):
            is_may_contain = separator == _MAY_CONTAIN_START
    return fragments
