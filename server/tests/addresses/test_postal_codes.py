import pytest

from tresswise.addresses.countries import COUNTRY_NAMES, get_country_rules
from tresswise.addresses.postal_codes import compact_postal_code, normalize_postal_code


@pytest.mark.parametrize(
    ("country", "typed_code", "expected_code"),
    [
        ("GB", "sw1a1aa", "SW1A 1AA"),
        ("GB", "e 8  3pb", "E8 3PB"),
        ("CA", "h3z-2y7", "H3Z 2Y7"),
        ("NL", "1012js", "1012 JS"),
        ("US", "94607", "94607"),
        ("US", "94607 1234", "94607-1234"),
        ("PL", "00950", "00-950"),
        ("PT", "1000 001", "1000-001"),
        ("JP", "〒１５４ー００２３", "154-0023"),
        ("SE", "se-114 55", "11455"),
        ("LV", "1073", "LV-1073"),
        ("SA", "١١٥٦٤", "11564"),
    ],
)
def test_postal_code_is_rewritten_in_the_countrys_form(country, typed_code, expected_code):
    assert normalize_postal_code(typed_code, get_country_rules(country)) == expected_code


@pytest.mark.parametrize(
    ("country", "typed_code"), [("GB", "12345"), ("US", "9460"), ("DE", "101150"), ("FR", "-")]
)
def test_invalid_postal_code_is_refused(country, typed_code):
    assert normalize_postal_code(typed_code, get_country_rules(country)) is None


def test_every_countrys_examples_are_accepted_in_lower_case_without_separators():
    refused_examples = [
        (country, example)
        for country in COUNTRY_NAMES
        for example in get_country_rules(country).postal_code_examples
        if not normalize_postal_code(
            compact_postal_code(example).lower(), get_country_rules(country)
        )
    ]

    assert refused_examples == []
