"""The starter rules rank typical formulas as a formulator would."""

import pytest

from tests.support.profile_factories import HairProfileFactory

pytestmark = pytest.mark.usefixtures("starter_content")

FINE_HAIR = {"curl_pattern": "1", "thickness": "fine", "damage": "none", "porosity": "low"}
COILY_HAIR = {"curl_pattern": "4B", "thickness": "coarse", "damage": "high", "porosity": "high"}
LIGHT_CONDITIONER = "Aqua, Aloe Barbadensis Leaf Juice, Cetyl Alcohol, Cetrimonium Chloride"
RICH_CONDITIONER = "Aqua, Cetearyl Alcohol, Butyrospermum Parkii Butter, Behentrimonium Chloride"
MILD_SHAMPOO = "Aqua, Sodium Cocoyl Isethionate, Cocamidopropyl Betaine, Glycerin"
SULFATE_SHAMPOO = "Aqua, Sodium Lauryl Sulfate, Cocamidopropyl Betaine, Glycerin"


def get_match(client, label_text):
    return client.post("/labels/analyze", json={"text": label_text}).json["match"]


@pytest.mark.parametrize(
    ("hair", "suitable_label", "unsuitable_label"),
    [
        (FINE_HAIR, LIGHT_CONDITIONER, RICH_CONDITIONER),
        (COILY_HAIR, RICH_CONDITIONER, LIGHT_CONDITIONER),
        (COILY_HAIR, MILD_SHAMPOO, SULFATE_SHAMPOO),
    ],
)
def test_suitable_formula_scores_clearly_higher(
    client, user, hair, suitable_label, unsuitable_label
):
    HairProfileFactory(user_id=user.id, **hair)

    suitable, unsuitable = get_match(client, suitable_label), get_match(client, unsuitable_label)

    assert suitable["score"] >= unsuitable["score"] + 15


def test_two_ingredients_of_a_class_give_one_reason(client, user):
    HairProfileFactory(user_id=user.id, **COILY_HAIR)

    match = get_match(client, "Aqua, Cetyl Alcohol, Stearyl Alcohol")

    assert [reason["text"] for reason in match["positiveReasons"]] == [
        "Cetyl alcohol adds slip and softness, which suits coily hair."
    ]


def test_undamaged_coily_hair_with_medium_strands_prefers_a_rich_conditioner(client, user):
    HairProfileFactory(user_id=user.id, curl_pattern="4B", thickness="medium", damage="none")

    rich, light = get_match(client, RICH_CONDITIONER), get_match(client, LIGHT_CONDITIONER)

    assert rich["score"] > light["score"]
