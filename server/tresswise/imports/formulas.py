"""Keeps CSV cells from being run as spreadsheet formulas, reversibly."""

import re

# Leading apostrophes count, so that text which already looks escaped survives a round trip.
_FORMULA_START = re.compile(r"'*\s*[=+\-@＝＋－＠]")


def escape_formula(text: str) -> str:
    return f"'{text}" if _FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and _FORMULA_START.match(text) else text
