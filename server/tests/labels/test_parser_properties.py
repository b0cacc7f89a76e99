import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.labels import NAMES, PARSER, read_names
from tresswise.labels.normalization import normalize_name
from tresswise.labels.parser import MAX_LABEL_LENGTH

INCI_NAMES = sorted(set(NAMES.values()))
PUNCTUATION = [*"()[],.;:/*-+&%\n 12", " and ", "may contain", "Ingredients:", "free from "]

label_like_texts = st.lists(st.sampled_from([*NAMES, *PUNCTUATION * 3]) | st.text(max_size=5)).map(
    "".join
)
ingredient_lists = st.lists(st.sampled_from(INCI_NAMES), min_size=1, max_size=30, unique=True)
unknown_names = st.from_regex(r"Zx[a-z]{4,10}( Extract| Oil)?", fullmatch=True)
separators = st.sampled_from([", ", "; ", " • ", "\n", " - "])


@settings(deadline=None, max_examples=500)
@given(st.text() | label_like_texts)
def test_any_text_gives_well_formed_entries(text):
    for entry in PARSER.parse(text):
        assert entry.raw_text
        assert entry.inci_name is None or entry.inci_name in INCI_NAMES


@settings(deadline=None)
@given(ingredient_lists, separators, st.sampled_from([str.upper, str.lower, str.title]))
def test_known_names_are_read_back_in_order(inci_names, separator, change_case):
    assert read_names(change_case(separator.join(inci_names))) == inci_names


@settings(deadline=None)
@given(ingredient_lists, unknown_names, separators, st.data())
def test_unknown_name_is_never_dropped(inci_names, unknown_name, separator, data):
    index = data.draw(st.integers(0, len(inci_names)))
    label = separator.join([*inci_names[:index], unknown_name, *inci_names[index:]])

    assert read_names(label) == [*inci_names[:index], f"?{unknown_name}", *inci_names[index:]]


@settings(deadline=None)
@given(st.integers(0, 999).filter(lambda number: number != 12))
def test_number_is_never_corrected(number):
    assert PARSER.parse(f"PEG-{number} Dimethicone")[0].inci_name is None


@given(st.text())
def test_normalization_is_idempotent(text):
    assert normalize_name(normalize_name(text)) == normalize_name(text)


@pytest.mark.parametrize("name", ["水", "Вода", "정제수", "ماء", "पानी"])
def test_name_in_any_script_has_a_key(name):
    assert normalize_name(name)


@pytest.mark.parametrize("unit", ["(", "()", "1,", "a/", "aqua and ", "(aqua, (mica, ", "ﷺ"])
def test_longest_repetitive_text_is_parsed(unit):
    entries = PARSER.parse((unit * MAX_LABEL_LENGTH)[:MAX_LABEL_LENGTH])

    assert len(entries) <= 3


def test_text_over_the_limit_is_refused():
    with pytest.raises(ValueError, match="the limit is 10000"):
        PARSER.parse("a" * (MAX_LABEL_LENGTH + 1))
