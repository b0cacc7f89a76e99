"""Postal codes typed in any case, spacing or digit script, rewritten in the country's form."""

import unicodedata
from collections.abc import Iterator

from tresswise.addresses.countries import CountryRules

SEPARATORS = " -"


def compact_postal_code(text: str) -> str:
    """Keep ASCII letters and digits. Other scripts' digits become ASCII; their letters stay."""
    return "".join(
        str(unicodedata.digit(character, character))
        for character in unicodedata.normalize("NFKC", text).upper()
        # Japanese keyboards type U+30FC, a letter, in place of a hyphen.
        if character.isalnum() and character != "\u30fc"
    )


def copy_separators(code: str, example: str) -> str:
    """Insert the separators of `example` at the same distances from the end."""
    for distance, character in enumerate(reversed(example)):
        if character in SEPARATORS and 0 < distance < len(code):
            code = code[:-distance] + character + code[-distance:]
    return code


def generate_spellings(code: str, examples: tuple[str, ...]) -> Iterator[str]:
    for example in examples:
        yield copy_separators(code, example)
    yield code
    for index in range(1, len(code)):
        for separator in SEPARATORS:
            yield code[:index] + separator + code[index:]


def normalize_postal_code(text: str, rules: CountryRules) -> str | None:
    """Return None when no spelling of `text` is a postal code of the country."""
    if rules.postal_code_pattern is None:
        return text.upper()

    typed_code = compact_postal_code(text)
    # People add or omit the country's prefix: "SE-114 55", or "1073" for "LV-1073".
    unprefixed_code = typed_code.removeprefix(compact_postal_code(rules.postal_code_prefix))
    for code in (typed_code, unprefixed_code, rules.code + typed_code):
        for spelling in generate_spellings(code, rules.postal_code_examples):
            if rules.postal_code_pattern.fullmatch(spelling):
                return spelling
    return None
