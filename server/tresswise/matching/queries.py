"""SQL over `product_contributions` that ranks products for one user."""

import functools
import uuid
from collections.abc import Collection, Sequence

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from tresswise.database import build_any_id, db
from tresswise.matching.context import MatchContext
from tresswise.matching.contributions import build_group_mask
from tresswise.matching.models import product_contributions
from tresswise.matching.scoring import build_score_expression
from tresswise.products.models import ProductCategory, ProductIngredient

columns = product_contributions.c

# The best products of a category that are checked for excluded ingredients in a first attempt.
CANDIDATE_COUNT = 300

# A label with an unrecognized entry might hide an avoided ingredient.
IS_JOURNEY_APPROVED = (columns.journey_avoid_count == 0) & columns.is_fully_recognized


@functools.lru_cache(maxsize=256)
def build_product_score(context: MatchContext) -> sa.ColumnElement[int]:
    """A product without a score ranks and filters as 0."""
    score = build_score_expression(
        [columns[value] for value in context.feature_values],
        columns.journey_avoid_count if context.is_journey_active else sa.literal(0),
    )
    return sa.case((columns.is_scored, score), else_=0)


def build_match_order(context: MatchContext) -> list[sa.ColumnElement]:
    """Ties break on the product's ID, which is random."""
    return [build_product_score(context).desc(), columns.product_id]


def build_excluded_group_condition(context: MatchContext) -> sa.ColumnElement[bool]:
    if not context.excluded_groups:
        return sa.false()
    return columns.exclusion_group_mask.bitwise_and(build_group_mask(context.excluded_groups)) != 0


def build_excluded_ingredient_condition(
    context: MatchContext, product_id: sa.ColumnElement[uuid.UUID]
) -> sa.ColumnElement[bool]:
    if not context.excluded_ingredient_ids:
        return sa.false()
    return sa.exists().where(
        ProductIngredient.product_id == product_id,
        ProductIngredient.ingredient_id == build_any_id(context.excluded_ingredient_ids),
    )


@functools.lru_cache(maxsize=256)
def build_recommendation_query(context: MatchContext, is_journey_approved: bool) -> sa.Select:
    requested = (
        sa.func.unnest(sa.bindparam("categories", type_=ARRAY(sa.Text)))
        .table_valued("category")
        .render_derived()
    )
    ranked = (
        sa.select(columns.product_id, build_product_score(context).label("score"))
        .where(
            columns.category == requested.c.category,
            columns.is_listed,
            columns.is_scored,
            columns.price_minor.is_not(None),
            ~columns.is_banned_in_eu,
            columns.product_id != sa.all_(sa.bindparam("omitted_ids", type_=ARRAY(sa.Uuid))),
            IS_JOURNEY_APPROVED if is_journey_approved else sa.true(),
            ~build_excluded_group_condition(context),
        )
        .order_by(*build_match_order(context))
        .limit(sa.bindparam("candidate_count", type_=sa.Integer))
        .correlate(requested)
        .subquery()
    )
    # Filtering after the sort reads labels only until `limit` products have passed.
    best_in_category = (
        sa.select(ranked)
        .where(~build_excluded_ingredient_condition(context, ranked.c.product_id))
        .order_by(ranked.c.score.desc(), ranked.c.product_id)
        .limit(sa.bindparam("limit", type_=sa.Integer))
        .lateral()
    )
    return (
        sa.select(best_in_category.c.product_id)
        .select_from(requested.join(best_in_category, sa.true()))
        .order_by(best_in_category.c.score.desc(), best_in_category.c.product_id)
    )


def find_recommended_product_ids(
    context: MatchContext,
    categories: Sequence[ProductCategory],
    *,
    limit: int,
    omitted_product_ids: Collection[uuid.UUID] = (),
    is_journey_approved: bool = False,
) -> list[uuid.UUID]:
    """Return up to `limit` products on sale for each category, best match first.

    Products with an excluded ingredient or one banned in the EU are never included.
    """
    query = build_recommendation_query(context, is_journey_approved)
    parameters = {
        "categories": [category.value for category in categories],
        "omitted_ids": list(omitted_product_ids),
        "limit": limit,
    }
    product_ids = db.session.scalars(
        query, {**parameters, "candidate_count": CANDIDATE_COUNT}
    ).all()
    if context.excluded_ingredient_ids and len(product_ids) < limit * len(categories):
        # A null limit sorts the whole category.
        product_ids = db.session.scalars(query, {**parameters, "candidate_count": None}).all()
    return list(product_ids)
