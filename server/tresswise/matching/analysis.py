"""The full verdict on one label for one user, for Product Detail and Label check alike."""

import enum
from collections.abc import Sequence
from typing import Any

from tresswise.ingredients.library import LabelIngredient
from tresswise.matching.context import MatchContext
from tresswise.matching.contributions import LabelSummary, summarize_label
from tresswise.matching.reasons import list_reasons
from tresswise.matching.scoring import JOURNEY_PENALTY_POINTS, score_label


class JourneyStatus(enum.StrEnum):
    APPROVED = "approved"
    NOT_APPROVED = "not_approved"
    # No avoided ingredient was found, but some entries are unrecognized.
    UNCHECKED = "unchecked"


def get_journey_status(journey_avoid_count: int, is_fully_recognized: bool) -> JourneyStatus:
    if journey_avoid_count:
        return JourneyStatus.NOT_APPROVED
    return JourneyStatus.APPROVED if is_fully_recognized else JourneyStatus.UNCHECKED


def is_lower_confidence(context: MatchContext, is_fully_recognized: bool) -> bool:
    return bool(context.unknown_features) or not is_fully_recognized


def describe_entry(entry: LabelIngredient, context: MatchContext) -> dict[str, Any]:
    facts = entry.facts
    return {
        "raw_text": entry.raw_text,
        "is_corrected": entry.is_corrected,
        "is_may_contain": entry.is_may_contain,
        "ingredient_id": facts.id if facts else None,
        "inci_name": facts.inci_name if facts else None,
        "display_name": facts.display_name if facts else entry.raw_text,
        "function": facts.function if facts else None,
        "safety_score": facts.safety_score if facts else None,
        "journey_avoid": bool(facts and facts.journey_avoid),
        "banned_in_eu": bool(facts and facts.banned_in_eu),
        "is_excluded": context.is_excluded(entry),
    }


def describe_match(
    label: Sequence[LabelIngredient], summary: LabelSummary, context: MatchContext
) -> dict[str, Any]:
    positive_reasons, negative_reasons = list_reasons(label, context.feature_values)
    penalized_count = summary.journey_avoid_count if context.is_journey_active else 0
    return {
        "score": score_label(
            summary, context.feature_values, is_journey_active=context.is_journey_active
        ),
        "profile_version": context.profile_version,
        "is_lower_confidence": is_lower_confidence(context, summary.is_fully_recognized),
        "unknown_features": context.unknown_features,
        "positive_reasons": positive_reasons,
        "negative_reasons": negative_reasons,
        "journey_deduction_points": penalized_count * JOURNEY_PENALTY_POINTS,
    }


def analyze_label(label: Sequence[LabelIngredient], context: MatchContext) -> dict[str, Any]:
    summary = summarize_label(label)
    entries = [describe_entry(entry, context) for entry in label]
    can_match = context.has_profile and summary.is_scored
    return {
        "ingredients": entries,
        "match": describe_match(label, summary, context) if can_match else None,
        "journey_status": get_journey_status(
            summary.journey_avoid_count, summary.is_fully_recognized
        ),
        "journey_avoid_count": summary.journey_avoid_count,
        "is_journey_active": context.is_journey_active,
        "is_banned_in_eu": summary.is_banned_in_eu,
        "is_fully_recognized": summary.is_fully_recognized,
        "has_excluded_ingredient": any(entry["is_excluded"] for entry in entries),
        "has_exclusions": context.has_exclusions,
    }
