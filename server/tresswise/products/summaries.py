"""Products as one user sees them in any list: catalog, Home, shelf, routine, cart."""

import functools
import uuid
from collections.abc import Sequence
from dataclasses import dataclass

import sqlalchemy as sa
from flask import current_app
from sqlalchemy.dialects.postgresql import ARRAY

from tresswise.database import db
from tresswise.errors import NotFoundError
from tresswise.matching.analysis import JourneyStatus, get_journey_status, is_lower_confidence
from tresswise.matching.context import MatchContext
from tresswise.matching.models import product_contributions
from tresswise.matching.queries import (
    build_excluded_group_condition,
    build_excluded_ingredient_condition,
    build_product_score,
)
from tresswise.media.models import MediaFile
from tresswise.products.models import Product, ProductCategory


@dataclass(frozen=True)
class MatchSummary:
    score: int
    profile_version: int
    is_lower_confidence: bool


@dataclass(frozen=True)
class ProductSummary:
    id: uuid.UUID
    name: str
    brand: str
    category: ProductCategory
    image: MediaFile | None
    pack_size_ml: int | None
    price_minor: int | None
    currency: str
    is_in_stock: bool
    is_private: bool
    journey_status: JourneyStatus
    journey_avoid_count: int
    is_journey_active: bool
    is_banned_in_eu: bool
    is_fully_recognized: bool
    has_excluded_ingredient: bool
    match: MatchSummary | None


@functools.lru_cache(maxsize=256)
def build_summary_query(context: MatchContext) -> sa.Select:
    """Selects columns, because loading `Product` instances takes several times as long."""
    columns = product_contributions.c
    has_excluded_ingredient = sa.or_(
        build_excluded_group_condition(context),
        build_excluded_ingredient_condition(context, columns.product_id),
    )
    return (
        sa.select(
            Product.id,
            Product.name,
            Product.brand,
            Product.category,
            MediaFile,
            Product.pack_size_ml,
            Product.price_minor,
            Product.stock,
            Product.owner_id,
            columns.is_listed,
            columns.journey_avoid_count,
            columns.is_banned_in_eu,
            columns.is_fully_recognized,
            columns.is_scored,
            has_excluded_ingredient.label("has_excluded_ingredient"),
            build_product_score(context).label("score"),
        )
        .join_from(Product, product_contributions)
        .outerjoin(Product.image)
        .where(Product.id == sa.any_(sa.bindparam("product_ids", type_=ARRAY(sa.Uuid))))
    )


def summarize_products(
    product_ids: Sequence[uuid.UUID], context: MatchContext
) -> list[ProductSummary]:
    """Return a summary for each ID, in order, from one query. Visibility is not checked."""
    rows = db.session.execute(build_summary_query(context), {"product_ids": list(product_ids)})
    currency = current_app.config["STORE_CURRENCY"]
    summaries = {row["id"]: build_summary(row, context, currency) for row in rows.mappings()}
    return [summaries[product_id] for product_id in product_ids if product_id in summaries]


def summarize_product(product_id: uuid.UUID, context: MatchContext) -> ProductSummary:
    """Raise NotFoundError if another request has deleted the product."""
    summaries = summarize_products([product_id], context)
    if not summaries:
        raise NotFoundError
    return summaries[0]


def build_summary(row: sa.RowMapping, context: MatchContext, currency: str) -> ProductSummary:
    match = None
    if context.profile_version is not None and row["is_scored"]:
        match = MatchSummary(
            score=row["score"],
            profile_version=context.profile_version,
            is_lower_confidence=is_lower_confidence(context, row["is_fully_recognized"]),
        )
    return ProductSummary(
        id=row["id"],
        name=row["name"],
        brand=row["brand"],
        category=row["category"],
        image=row["MediaFile"],
        pack_size_ml=row["pack_size_ml"],
        price_minor=row["price_minor"] if row["is_listed"] else None,
        currency=currency,
        is_in_stock=row["stock"] > 0,
        is_private=row["owner_id"] is not None,
        journey_status=get_journey_status(row["journey_avoid_count"], row["is_fully_recognized"]),
        journey_avoid_count=row["journey_avoid_count"],
        is_journey_active=context.is_journey_active,
        is_banned_in_eu=row["is_banned_in_eu"],
        is_fully_recognized=row["is_fully_recognized"],
        has_excluded_ingredient=row["has_excluded_ingredient"],
        match=match,
    )
