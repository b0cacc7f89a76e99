"""Products as one user sees them in any list: catalog, Home, shelf, routine, cart."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

import sqlalchemy as sa
from flask import current_app
from sqlalchemy.orm import defer, joinedload

from tresswise.database import db
from tresswise.matching.analysis import JourneyStatus, get_journey_status, is_lower_confidence
from tresswise.matching.context import MatchContext
from tresswise.matching.models import product_contributions
from tresswise.matching.queries import build_exclusion_conditions, build_product_score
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


def summarize_products(
    product_ids: Sequence[uuid.UUID], context: MatchContext
) -> list[ProductSummary]:
    """Return a summary for each ID, in order, from one query. Visibility is not checked."""
    columns = product_contributions.c
    rows = db.session.execute(
        sa.select(
            Product,
            columns.journey_avoid_count,
            columns.is_banned_in_eu,
            columns.is_fully_recognized,
            columns.is_scored,
            sa.or_(sa.false(), *build_exclusion_conditions(context)).label("is_excluded"),
            build_product_score(context).label("score"),
        )
        .join(product_contributions)
        .where(Product.id.in_(product_ids))
        .options(defer(Product.label_text), joinedload(Product.image))
    )
    summaries = {row.Product.id: build_summary(row, context) for row in rows}
    return [summaries[product_id] for product_id in product_ids if product_id in summaries]


def build_summary(row: sa.Row, context: MatchContext) -> ProductSummary:
    product: Product = row.Product
    match = None
    if context.profile_version is not None and row.is_scored:
        match = MatchSummary(
            score=row.score,
            profile_version=context.profile_version,
            is_lower_confidence=is_lower_confidence(context, row.is_fully_recognized),
        )
    return ProductSummary(
        id=product.id,
        name=product.name,
        brand=product.brand,
        category=product.category,
        image=product.image,
        pack_size_ml=product.pack_size_ml,
        price_minor=product.price_minor if product.is_for_sale else None,
        currency=current_app.config["STORE_CURRENCY"],
        is_in_stock=product.stock > 0,
        is_private=product.owner_id is not None,
        journey_status=get_journey_status(row.journey_avoid_count, row.is_fully_recognized),
        journey_avoid_count=row.journey_avoid_count,
        is_journey_active=context.is_journey_active,
        is_banned_in_eu=row.is_banned_in_eu,
        is_fully_recognized=row.is_fully_recognized,
        has_excluded_ingredient=row.is_excluded,
        match=match,
    )
