"""Combines the advice rows that apply to a profile into the steps of its routine.

A step takes its frequency, technique and reason each from the row of highest priority that has
one, and the tips of all its rows. A step that lacks one of the three is left out of the routine.
"""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from tresswise.routines.models import RoutineAdvice, RoutineStep


@dataclass(frozen=True)
class StepAdvice:
    step: RoutineStep
    frequency: str
    technique: str
    reason: str
    tips: list[str]
    # Empty unless every row of the step has been reviewed.
    reviews: list[dict[str, object]]


def list_reviews(rows: Sequence[RoutineAdvice]) -> list[dict[str, object]]:
    reviews = [review for row in rows if (review := row.review)]
    if len(reviews) < len(rows):
        return []
    return list({review["reviewer_name"]: review for review in reviews}.values())


def combine_rows(step: RoutineStep, rows: Sequence[RoutineAdvice]) -> StepAdvice | None:
    """`rows` are in order of descending priority."""
    frequency = next((row.frequency for row in rows if row.frequency), None)
    technique = next((row.technique for row in rows if row.technique), None)
    reason = next((row.reason for row in rows if row.reason), None)
    if not (frequency and technique and reason):
        return None
    tips = [row.tip for row in rows if row.tip]
    return StepAdvice(step, frequency, technique, reason, tips, list_reviews(rows))


def build_step_advice(
    rows: Sequence[RoutineAdvice], feature_values: Collection[str]
) -> list[StepAdvice]:
    applicable_rows = sorted(
        (row for row in rows if not row.feature_value or row.feature_value in feature_values),
        key=lambda row: (-row.priority, row.key),
    )
    steps = (
        combine_rows(step, [row for row in applicable_rows if row.step == step])
        for step in RoutineStep
    )
    return [step for step in steps if step]
