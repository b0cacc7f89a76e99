import pytest

from tests.support.labels import PARSER, read_names


def read_sources(label):
    return {entry.inci_name: set(entry.sources) for entry in PARSER.parse(label) if entry.sources}


@pytest.mark.parametrize(
    "label",
    [
        "Aqua, Glycerin (coconut), Mica",
        "Aqua, Glycerin (Palm Kernel & Coconut), Mica",
        "Aqua, Coconut-derived Glycerin, Mica",
        "Aqua, Glycerin derived from coconut, Mica",
        "Aqua, Glycerin, derived from coconut, Mica",
        "Aqua, Glycerin*, Mica**. *Derived from coconut oil. **From India.",
        "Aqua, Glycerin, Mica, Glycerin (issue de la noix de coco)",
    ],
)
def test_stated_origin_belongs_to_its_ingredient(label):
    assert read_sources(label) == {"GLYCERIN": {"coconut"}}


@pytest.mark.parametrize(
    "remark", ["wheat-free", "not derived from wheat", "without coconut", "from buckwheat"]
)
def test_denied_or_different_origin_is_no_source(remark):
    assert read_sources(f"Aqua, Tocopherol ({remark})") == {}


def test_origin_note_is_not_an_entry():
    assert read_names("Aqua, Tocopherol, from wheat, Mica") == ["AQUA", "TOCOPHEROL", "MICA"]


def test_ingredient_that_runs_on_from_a_note_is_not_dropped():
    assert len(read_names("Aqua, from coconut Glycerin, Mica")) == 3
