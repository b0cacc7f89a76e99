"""What a label adds to the match for each feature value. Pure: no database, no commerce."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from tresswise.ingredients.library import IngredientFacts, LabelIngredient
from tresswise.ingredients.models import ExclusionGroup
from tresswise.matching.features import FEATURE_VALUES

# Ingredients are listed by falling concentration, so each weighs this share of the one before.
WEIGHT_DECAY = 0.7
# Contributions are stored as integers, in thousandths of a `good_for` unit.
CONTRIBUTION_SCALE = 1000

GROUP_BITS = {group.value: 1 << index for index, group in enumerate(ExclusionGroup)}


@dataclass(frozen=True)
class LabelSummary:
    contributions: dict[str, int]
    journey_avoid_count: int
    exclusion_group_mask: int
    is_banned_in_eu: bool
    is_fully_recognized: bool
    # False when no entry is recognized, which leaves nothing to base a match on.
    is_scored: bool


def weigh_ingredients(label: Sequence[LabelIngredient]) -> list[tuple[IngredientFacts, float]]:
    """The weights of a label sum to 1, so that its length earns nothing."""
    entries = [entry for entry in label if not entry.is_may_contain]
    weights = [WEIGHT_DECAY**index for index in range(len(entries))]
    total_weight = sum(weights)
    return [
        (entry.facts, weight / total_weight)
        for entry, weight in zip(entries, weights, strict=True)
        if entry.facts
    ]


def compute_contributions(label: Sequence[LabelIngredient]) -> dict[str, int]:
    totals = dict.fromkeys(FEATURE_VALUES, 0.0)
    for facts, weight in weigh_ingredients(label):
        for feature_value, effect in facts.good_for.items():
            totals[feature_value] += weight * effect
    return {value: round(total * CONTRIBUTION_SCALE) for value, total in totals.items()}


def build_group_mask(groups: Iterable[str]) -> int:
    return sum(GROUP_BITS[group] for group in set(groups))


def summarize_label(label: Sequence[LabelIngredient]) -> LabelSummary:
    recognized = [entry.facts for entry in label if entry.facts]
    return LabelSummary(
        contributions=compute_contributions(label),
        journey_avoid_count=sum(facts.journey_avoid for facts in recognized),
        exclusion_group_mask=build_group_mask(
            group for entry in label for group in entry.exclusion_groups
        ),
        is_banned_in_eu=any(facts.banned_in_eu for facts in recognized),
        is_fully_recognized=0 < len(recognized) == len(label),
        is_scored=bool(recognized),
    )
