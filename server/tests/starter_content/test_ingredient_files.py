"""The data files are consistent with each other and with the rubric."""

import re
import tomllib
from collections import Counter

import pytest

from tresswise.ingredients.models import ExclusionGroup
from tresswise.ingredients.rubric import load_safety_rubric
from tresswise.labels.normalization import normalize_name
from tresswise.matching.features import FEATURE_VALUES
from tresswise.starter_content import STARTER_CONTENT_DIRECTORY
from tresswise.starter_content.ingredient_loader import read_csv_rows, split_cell

CLASSES = tomllib.loads(
    (STARTER_CONTENT_DIRECTORY / "ingredient_classes.toml").read_text(encoding="utf-8")
)
ROWS = [
    row
    for path in sorted(STARTER_CONTENT_DIRECTORY.glob("ingredients/*.csv"))
    for row in read_csv_rows(path)
]
ROWS_BY_NAME = {row["inci_name"]: row for row in ROWS}
RATED_ROWS = [row for row in ROWS if row["safety_score"]]


def list_names(rows):
    return [row["inci_name"] for row in rows]


def get_effects(row):
    overrides = (pair.split("=") for pair in split_cell(row["good_for"]))
    return CLASSES[row["class"]]["good_for"] | {key: float(effect) for key, effect in overrides}


def is_journey_avoided(row):
    class_default = CLASSES[row["class"]]["journey_avoid"]
    return {"yes": True, "no": False, "": class_default}[row["journey_avoid"]]


def test_library_rates_at_least_1200_ingredients():
    assert len(RATED_ROWS) >= 1200


def test_no_name_or_alias_belongs_to_two_ingredients():
    key_counts = Counter(
        key
        for row in ROWS
        for key in {
            normalize_name(name) for name in [row["inci_name"], *split_cell(row["aliases"])]
        }
    )

    assert [key for key, count in key_counts.items() if count > 1] == []


@pytest.mark.parametrize("column", ["common_name", "function", "class", "explanation"])
def test_rated_ingredient_is_fully_described(column):
    assert list_names(row for row in RATED_ROWS if not row[column]) == []


def test_score_is_that_of_the_rubric_row():
    scores = {key: str(row.score) for key, row in load_safety_rubric().items()} | {"": ""}

    assert (
        list_names(row for row in ROWS if row["safety_score"] != scores[row["safety_basis"]]) == []
    )


def test_banned_flag_agrees_with_the_rubric_row():
    flagged = list_names(row for row in ROWS if row["banned_in_eu"] == "yes")

    assert flagged == list_names(row for row in ROWS if row["safety_basis"] == "banned")


def test_effects_name_a_feature_value_and_stay_in_range():
    effects = {effect for row in ROWS for effect in get_effects(row).items()}

    assert {key for key, _ in effects} <= set(FEATURE_VALUES)
    assert max(abs(effect) for _, effect in effects) <= 2


@pytest.mark.parametrize(("phrase", "sign"), [("benefit", 1), ("drawback", -1)])
def test_every_effect_has_a_phrase_for_its_reason(phrase, sign):
    affected_classes = {
        row["class"] for row in ROWS if any(sign * value > 0 for value in get_effects(row).values())
    }

    assert [key for key in affected_classes if not CLASSES[key][phrase]] == []


def test_avoided_ingredient_has_a_reason():
    avoided_rows = filter(is_journey_avoided, ROWS)

    assert all(row["avoid_reason"] or CLASSES[row["class"]]["avoid_reason"] for row in avoided_rows)


@pytest.mark.parametrize(
    ("inci_name", "expected"),
    [
        ("SODIUM LAURETH SULFATE", True),
        ("ZINC COCO-SULFATE", True),
        ("AMODIMETHICONE", True),
        ("CYCLOPENTASILOXANE", True),
        ("DIMETHICONE CROSSPOLYMER", True),
        ("ALCOHOL", True),
        ("ISOPROPYL ALCOHOL", True),
        ("PARAFFINUM LIQUIDUM", True),
        ("CERA ALBA", True),
        ("SYNTHETIC WAX", True),
        ("CETEARYL ALCOHOL", False),
        ("BENZYL ALCOHOL", False),
        ("BEHENTRIMONIUM METHOSULFATE", False),
        ("MAGNESIUM SULFATE", False),
        ("DISODIUM LAURETH SULFOSUCCINATE", False),
        ("PEG-12 DIMETHICONE", False),
        ("EMULSIFYING WAX", False),
    ],
)
def test_journey_rule(inci_name, expected):
    assert is_journey_avoided(ROWS_BY_NAME[inci_name]) is expected


@pytest.mark.parametrize(
    ("inci_name", "expected"),
    [
        ("BUTYLPHENYL METHYLPROPIONAL", "yes"),
        ("ZINC PYRITHIONE", "yes"),
        ("HYDROXYISOHEXYL 3-CYCLOHEXENE CARBOXALDEHYDE", "yes"),
        ("CYCLOTETRASILOXANE", "yes"),
        ("PETROLATUM", ""),
        ("CITRUS LIMON PEEL OIL", ""),
        ("STYRENE/ACRYLATES COPOLYMER", ""),
        ("CI 14700", ""),
    ],
)
def test_only_an_outright_ban_is_flagged(inci_name, expected):
    assert ROWS_BY_NAME[inci_name]["banned_in_eu"] == expected


def test_exclusion_groups_are_the_ones_that_users_can_choose():
    groups = {group for row in ROWS for group in split_cell(row["exclusion_groups"])}

    assert groups == set(ExclusionGroup)


@pytest.mark.parametrize(
    ("column", "pattern", "group"),
    [
        ("inci_name", r"COCOS |COCAM|COCOYL|COCOATE|COCO-|COCONUT", "coconut"),
        ("inci_name", r"\bWHEAT|TRITICUM", "wheat"),
        ("inci_name", r"PROTEIN|KERATIN|COLLAGEN", "protein"),
        ("inci_name", r"ISOTHIAZOLINONE", "isothiazolinone"),
        ("inci_name", r"HYDANTOIN|AZOLIDINYL UREA|FORMALDEHYDE", "formaldehyde_releaser"),
        ("safety_basis", r"formaldehyde_releaser", "formaldehyde_releaser"),
        ("safety_basis", r"declared_allergen|fragrance_material", "fragrance"),
        ("class", r"fragrance|essential_oil", "fragrance"),
    ],
)
def test_exclusion_group_covers_its_whole_family(column, pattern, group):
    family = [row for row in ROWS if re.search(pattern, row[column])]

    assert family
    assert list_names(row for row in family if group not in row["exclusion_groups"]) == []


@pytest.mark.parametrize("inci_name", ["THEOBROMA CACAO SEED BUTTER", "ZEA MAYS SILK EXTRACT"])
def test_lookalike_name_joins_no_exclusion_group(inci_name):
    assert ROWS_BY_NAME[inci_name]["exclusion_groups"] == ""
