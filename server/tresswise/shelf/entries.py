"""A user's shelf, with each item's product summary and forecast."""

import uuid
from collections import defaultdict
from dataclasses import dataclass
from datetime import date

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.matching.context import MatchContext
from tresswise.products.models import ProductCategory
from tresswise.products.summaries import ProductSummary, summarize_products
from tresswise.shelf.forecast import Forecast, Pack, calculate_forecast, select_history
from tresswise.shelf.models import ShelfItem, ShelfStatus


@dataclass(frozen=True)
class ShelfEntry:
    id: uuid.UUID
    status: ShelfStatus
    opened_at: date | None
    used_up_at: date | None
    pack_size_ml: int | None
    order_id: uuid.UUID | None
    product: ProductSummary
    forecast: Forecast | None

    @property
    def expected_empty_at(self) -> date | None:
        return self.forecast.expected_empty_at if self.forecast else None


def build_pack(item: ShelfItem, product: ProductSummary) -> Pack | None:
    """Return None for an unopened or disliked item."""
    if item.opened_at is None or item.status == ShelfStatus.DISLIKED:
        return None
    return Pack(
        category=product.category,
        pack_size_ml=item.pack_size_ml or product.pack_size_ml,
        opened_at=item.opened_at,
        measured_at=item.used_up_at or item.measured_at or item.opened_at,
        measured_percent=0 if item.used_up_at else item.measured_percent or 100,
    )


def load_shelf(user: User, context: MatchContext) -> list[ShelfEntry]:
    """Return every item, newest first, from at most two queries."""
    items = db.session.scalars(
        sa.select(ShelfItem)
        .where(ShelfItem.user_id == user.id)
        .order_by(ShelfItem.created_at.desc(), ShelfItem.id)
    ).all()
    if not items:
        return []
    summaries = summarize_products(list({item.product_id for item in items}), context)
    products = {product.id: product for product in summaries}
    packs = {item.id: build_pack(item, products[item.product_id]) for item in items}

    used_up_packs: dict[ProductCategory, list[Pack]] = defaultdict(list)
    for pack in packs.values():
        if pack and pack.measured_percent == 0:
            used_up_packs[pack.category].append(pack)
    histories = {key: select_history(key, used_up_packs[key]) for key in ProductCategory}

    today = user.get_local_date()
    entries = []
    for item in items:
        product = products[item.product_id]
        forecast = None
        if item.status == ShelfStatus.IN_USE and (pack := packs[item.id]):
            forecast = calculate_forecast(pack, histories[pack.category], today)
        entries.append(
            ShelfEntry(
                id=item.id,
                status=item.status,
                opened_at=item.opened_at,
                used_up_at=item.used_up_at,
                pack_size_ml=item.pack_size_ml or product.pack_size_ml,
                order_id=item.order_id,
                product=product,
                forecast=forecast,
            )
        )
    return entries
