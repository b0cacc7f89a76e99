"""A user's shelf, with each item's product summary and forecast."""

import uuid
from dataclasses import dataclass
from datetime import date

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.matching.context import MatchContext
from tresswise.products.models import Product, ProductCategory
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


def build_pack(item: ShelfItem, category: ProductCategory, pack_size_ml: int | None) -> Pack | None:
    """Return None for an unopened or disliked item. `pack_size_ml` is the product's."""
    if item.opened_at is None or item.status == ShelfStatus.DISLIKED:
        return None
    return Pack(
        category=category,
        pack_size_ml=item.pack_size_ml or pack_size_ml,
        opened_at=item.opened_at,
        measured_at=item.used_up_at or item.measured_at or item.opened_at,
        measured_percent=0 if item.used_up_at else item.measured_percent or 100,
    )


def calculate_forecasts(packs: dict[uuid.UUID, Pack], today: date) -> dict[uuid.UUID, Forecast]:
    """Forecast each pack that is not used up, by item ID."""
    used_up_packs = [pack for pack in packs.values() if pack.measured_percent == 0]
    histories = {category: select_history(category, used_up_packs) for category in ProductCategory}
    return {
        item_id: calculate_forecast(pack, histories[pack.category], today)
        for item_id, pack in packs.items()
        if pack.measured_percent > 0
    }


def load_shelf(
    user: User, context: MatchContext, *, include_used_up: bool = True
) -> list[ShelfEntry]:
    """Return the items, newest first, from at most two queries."""
    rows = db.session.execute(
        sa.select(ShelfItem, Product.category, Product.pack_size_ml)
        .join(Product)
        .where(ShelfItem.user_id == user.id)
        .order_by(ShelfItem.created_at.desc(), ShelfItem.id)
    ).all()
    items = [item for item, *_ in rows if include_used_up or item.status != ShelfStatus.USED_UP]
    if not items:
        return []

    packs = {
        item.id: pack
        for item, category, pack_size_ml in rows
        if (pack := build_pack(item, category, pack_size_ml))
    }
    forecasts = calculate_forecasts(packs, user.get_local_date())
    summaries = summarize_products(list({item.product_id for item in items}), context)
    products = {product.id: product for product in summaries}
    return [
        ShelfEntry(
            id=item.id,
            status=item.status,
            opened_at=item.opened_at,
            used_up_at=item.used_up_at,
            pack_size_ml=item.pack_size_ml or product.pack_size_ml,
            order_id=item.order_id,
            product=product,
            forecast=forecasts.get(item.id),
        )
        for item in items
        # Another request can delete a private product between the two queries.
        if (product := products.get(item.product_id))
    ]
