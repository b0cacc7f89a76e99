"""The largest factors of a match, in the user's words."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from tresswise.ingredients.library import IngredientFacts, LabelIngredient
from tresswise.matching.contributions import weigh_ingredients

POSITIVE_REASON_COUNT = 3
NEGATIVE_REASON_COUNT = 2

HAIR_DESCRIPTIONS = {
    "curl_1": "straight hair",
    "curl_2": "wavy hair",
    "curl_3": "curly hair",
    "curl_4": "coily hair",
    "thickness_fine": "fine strands",
    "thickness_medium": "medium strands",
    "thickness_coarse": "coarse strands",
    "damage_none": "undamaged hair",
    "damage_low": "lightly damaged hair",
    "damage_medium": "damaged hair",
    "damage_high": "very damaged hair",
    "porosity_low": "low-porosity hair",
    "porosity_medium": "medium-porosity hair",
    "porosity_high": "high-porosity hair",
    "elasticity_low": "hair that snaps easily",
    "elasticity_medium": "hair with medium elasticity",
    "elasticity_high": "hair with high elasticity",
    "density_low": "low-density hair",
    "density_medium": "medium-density hair",
    "density_high": "dense hair",
    "treated_yes": "coloured or treated hair",
    "treated_no": "untreated hair",
}


@dataclass(frozen=True)
class Reason:
    ingredient_id: uuid.UUID
    text: str


def describe_factor(facts: IngredientFacts, feature_values: Sequence[str], sign: int) -> Reason:
    """Name the feature on which the ingredient has its largest effect in the direction `sign`."""
    strongest_value = max(feature_values, key=lambda value: sign * facts.good_for.get(value, 0))
    name, hair = facts.display_name, HAIR_DESCRIPTIONS[strongest_value]
    if sign < 0:
        text = f"{name} {facts.drawback or 'may not work well'} on {hair}."
    elif facts.benefit:
        text = f"{name} {facts.benefit}, which suits {hair}."
    else:
        text = f"{name} suits {hair}."
    return Reason(facts.id, text)


def select_reasons(
    label: Sequence[LabelIngredient], feature_values: Sequence[str], sign: int
) -> list[Reason]:
    """Return the factors in the direction `sign`, largest first, one for each class phrase."""
    factors = [
        (sign * weight * sum(facts.good_for.get(value, 0) for value in feature_values), facts)
        for facts, weight in weigh_ingredients(label)
    ]
    factors.sort(key=lambda factor: -factor[0])
    reasons_by_phrase: dict[str, Reason] = {}
    for effect, facts in factors:
        if effect <= 0:
            break
        phrase = (facts.benefit if sign > 0 else facts.drawback) or facts.inci_name
        reasons_by_phrase.setdefault(phrase, describe_factor(facts, feature_values, sign))
    return list(reasons_by_phrase.values())


def list_reasons(
    label: Sequence[LabelIngredient], feature_values: Sequence[str]
) -> tuple[list[Reason], list[Reason]]:
    """Return the positive and the negative reasons."""
    return (
        select_reasons(label, feature_values, 1)[:POSITIVE_REASON_COUNT],
        select_reasons(label, feature_values, -1)[:NEGATIVE_REASON_COUNT],
    )
