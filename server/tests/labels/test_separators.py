import pytest

from tests.support.labels import PARSER, read_names


@pytest.mark.parametrize(
    "separator",
    [",", " , ", ",,", ";", " • ", "·", " | ", ". ", ".", " - ", " – ", "\n", "\r\n", "\t", "，",
     "、", " / ", "/", " ", " (and) ", " & ", " and ", " + ", "<br>", ",&nbsp;", "\n- "],
)  # fmt: skip
def test_separator_divides_entries(separator):
    label = separator.join(["Aqua", "Cetyl Alcohol", "Polysorbate 20", "Glycerin"])

    assert read_names(label) == ["AQUA", "CETYL ALCOHOL", "POLYSORBATE 20", "GLYCERIN"]


def test_numbered_list_loses_its_numbers():
    assert read_names("1. Aqua\n2. Polysorbate 20\n3) Urea") == ["AQUA", "POLYSORBATE 20", "UREA"]


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("Urea, 1,2-Hexanediol", ["UREA", "1,2-HEXANEDIOL"]),
        ("Urea, 1, 2-Hexanediol", ["UREA", "1,2-HEXANEDIOL"]),
        ("Laureth-4,1,2-Hexanediol", ["LAURETH-4", "1,2-HEXANEDIOL"]),
        ("Toluene-2,5-Diamine,Urea", ["TOLUENE-2,5-DIAMINE", "UREA"]),
        ("CI 77491,77492", ["CI 77491", "CI 77492"]),
        ("Cocamidopropyl, Betaine", ["COCAMIDOPROPYL BETAINE"]),
        ("Urea, 2,3-Zorbanediol", ["UREA", "?2,3-Zorbanediol"]),
        (
            "N,N-Bis(2-Hydroxyethyl)-p-Phenylenediamine Sulfate",
            ["N,N-BIS(2-HYDROXYETHYL)-P-PHENYLENEDIAMINE SULFATE"],
        ),
    ],
)
def test_comma_inside_name_does_not_divide_it(label, expected):
    assert read_names(label) == expected


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("Caprylic/Capric Triglyceride", "CAPRYLIC/CAPRIC TRIGLYCERIDE"),
        ("Caprylic / Capric Triglyceride", "CAPRYLIC/CAPRIC TRIGLYCERIDE"),
        ("PEG/PPG-18/18 Dimethicone", "PEG/PPG-18/18 DIMETHICONE"),
        ("Aqua/Water/Eau", "AQUA"),
        ("Wasser/Aqua", "AQUA"),
        ("Paraffinum Liquidum / Mineral Oil / Huile minérale", "PARAFFINUM LIQUIDUM"),
        ("Argania Spinosa Kernel Oil/Argan Oil", "ARGANIA SPINOSA KERNEL OIL"),
        ("CI 42090/Blue 1", "CI 42090"),
    ],
)
def test_slash_inside_entry_does_not_divide_it(label, expected):
    assert read_names(f"{label}, Urea") == [expected, "UREA"]


@pytest.mark.parametrize(
    "label",
    [
        "Aqua, Cetyl\nAlcohol, Guar Hydroxypropyl-\ntrimonium Chloride, Urea",
        "Aqua\nCetyl\nAlcohol\nGuar Hydroxy\npropyltrimonium Chloride\nUrea",
        "Aqua, CetylAlcohol, Guar Hy droxypropyltrimonium Chloride, Urea",
    ],
)
def test_name_broken_across_lines_is_rejoined(label):
    expected = ["AQUA", "CETYL ALCOHOL", "GUAR HYDROXYPROPYLTRIMONIUM CHLORIDE", "UREA"]

    assert read_names(label) == expected


def test_abbreviation_period_does_not_divide_name():
    label = "Alcohol Denat. FD&C Blue No. 1. C.I. 77491."

    assert read_names(label) == ["ALCOHOL DENAT.", "CI 42090", "CI 77491"]


def test_label_without_separators_prefers_longest_names():
    label = "AQUA / WATER PEG-12 DIMETHICONE COCOS NUCIFERA (COCONUT) OIL ALCOHOL DENAT BETAINE"

    assert read_names(label) == [
        "AQUA",
        "PEG-12 DIMETHICONE",
        "COCOS NUCIFERA OIL",
        "ALCOHOL DENAT.",
        "BETAINE",
    ]


def test_name_before_a_missing_comma_is_not_taken_for_a_common_name():
    label = "Glyceryl Stearate Cocos Nucifera (Coconut) Oil"

    assert read_names(label) == ["GLYCERYL STEARATE", "COCOS NUCIFERA OIL"]


def test_unspaced_hyphens_divide_a_list():
    assert read_names("Aqua-Coco-Glucoside-Glycerin") == ["AQUA", "COCO-GLUCOSIDE", "GLYCERIN"]


def test_one_missing_comma_is_restored():
    assert read_names("Aqua, Citric Acid Linalool") == ["AQUA", "CITRIC ACID", "LINALOOL"]


@pytest.mark.parametrize(
    "label",
    [
        "Aqua (Water, Glycerin, Urea",
        "Aqua Water), Glycerin, Urea",
        "Aqua (Water), Glycerin (vegetable, Urea",
        "Aqua [Water, Eau), Glycerin)), ((Urea",
    ],
)
def test_unbalanced_parenthesis_hides_no_entry(label):
    assert read_names(label) == ["AQUA", "GLYCERIN", "UREA"]


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("Parfum (Limonene)", ["PARFUM", "LIMONENE"]),
        ("Preservative (Phenoxyethanol, Benzoic Acid)", ["PHENOXYETHANOL", "BENZOIC ACID"]),
        ("Tocopheryl Acetate (Vitamin E)", ["TOCOPHERYL ACETATE"]),
        ("Water (Aqua, Eau)", ["AQUA"]),
    ],
)
def test_parentheses_add_only_components(label, expected):
    assert read_names(label) == expected


@pytest.mark.parametrize(
    "label",
    [
        "Mica. May contain: CI 77491, CI 77492",
        "Mica, +/- CI 77491, CI 77492",
        "Mica [+/- CI 77491, CI 77492]",
        "Mica, May Contain/Peut contenir (±): Iron Oxides (CI 77491, CI 77492)",
    ],
)
def test_may_contain_entries_are_marked(label):
    entries = [(entry.inci_name, entry.is_may_contain) for entry in PARSER.parse(label)]

    assert entries == [("MICA", False), ("CI 77491", True), ("CI 77492", True)]


def test_may_contain_ends_at_its_bracket():
    assert not PARSER.parse("Mica [+/- CI 77491], Parfum")[-1].is_may_contain


def test_repeated_ingredient_keeps_its_first_index():
    assert read_names("Aqua, Urea, Water, Mica") == ["AQUA", "UREA", "MICA"]


@pytest.mark.parametrize(
    "label", ["1. Aqua 2. Polysorbate 20 3. Mica", "INCI: 1) Aqua 2) Polysorbate 20 3) Mica"]
)
def test_numbers_separate_a_list_on_one_line(label):
    assert read_names(label) == ["AQUA", "POLYSORBATE 20", "MICA"]


@pytest.mark.parametrize("name", ["Cocos Nucifera Coconut) Oil", "Cocos Nucifera (Coconut Oil"])
def test_lone_parenthesis_does_not_cut_a_name(name):
    assert read_names(f"Aqua, {name}, Mica") == ["AQUA", "COCOS NUCIFERA OIL", "MICA"]


def test_hyphen_separates_a_name_from_a_following_peg():
    expected = ["AQUA", "GLYCERIN", "PEG-12 DIMETHICONE", "MICA"]

    assert read_names("AQUA-GLYCERIN-PEG-12 DIMETHICONE-MICA") == expected


def test_color_indexes_replace_their_collective_name():
    assert read_names("Mica, Iron Oxides (CI 77491, CI 77492)") == ["MICA", "CI 77491", "CI 77492"]
