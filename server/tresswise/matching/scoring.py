"""The match score: one SQL expression for lists, product detail and pasted labels."""

from collections.abc import Iterable

import sqlalchemy as sa

from tresswise.database import db
from tresswise.matching.contributions import CONTRIBUTION_SCALE, LabelSummary

NEUTRAL_SCORE = 50
POINTS_PER_GOOD_FOR_UNIT = 35
JOURNEY_PENALTY_POINTS = 15


def build_score_expression(
    contributions: Iterable[sa.ColumnElement[int]], journey_avoid_count: sa.ColumnElement[int]
) -> sa.ColumnElement[int]:
    """`contributions` holds one term for each of the user's known feature values."""
    # Widened from smallint, which would overflow. Adding half the divisor rounds to a point.
    total = sa.type_coerce(sum(contributions, start=sa.literal(0, sa.Integer)), sa.Integer)
    offset = NEUTRAL_SCORE * CONTRIBUTION_SCALE + CONTRIBUTION_SCALE // 2
    points = (total * POINTS_PER_GOOD_FOR_UNIT + offset) // CONTRIBUTION_SCALE
    return sa.func.greatest(
        0, sa.func.least(100, points) - journey_avoid_count * JOURNEY_PENALTY_POINTS
    )


def score_label(
    summary: LabelSummary, feature_values: Iterable[str], *, is_journey_active: bool
) -> int:
    score = build_score_expression(
        [sa.literal(summary.contributions[value]) for value in feature_values],
        sa.literal(summary.journey_avoid_count if is_journey_active else 0),
    )
    return db.session.execute(sa.select(score)).scalar_one()
