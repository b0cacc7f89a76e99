import uuid
from collections.abc import Sequence

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.errors import ApiError, NotFoundError
from tresswise.ingredients.library import LabelIngredient, get_library
from tresswise.products.barcodes import convert_to_gtin
from tresswise.products.indexing import index_products
from tresswise.products.models import Product, ProductIngredient


def save_products(products: Sequence[Product]) -> None:
    """Add or update `products`, then parse their labels and rebuild their derived rows."""
    db.session.add_all(products)
    library = get_library(lock=True)
    # Locks the rows in key order, and picks up columns that another transaction has changed.
    db.session.scalars(
        sa.select(Product)
        .where(Product.id.in_([product.id for product in products]))
        .order_by(Product.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()
    index_products(products, library)


def build_visibility_condition(user: User | None) -> sa.ColumnElement[bool]:
    is_public = Product.owner_id.is_(None)
    return is_public | (Product.owner_id == user.id) if user else is_public


def get_visible_product(product_id: uuid.UUID, user: User | None) -> Product:
    """An inactive product stays visible, because shelves and orders link to it."""
    product = db.session.scalar(
        sa.select(Product).where(Product.id == product_id, build_visibility_condition(user))
    )
    if product is None:
        raise NotFoundError
    return product


def get_product_by_barcode(barcode: str, user: User | None) -> Product:
    product = db.session.scalar(
        sa.select(Product)
        .where(Product.gtin == convert_to_gtin(barcode), Product.active)
        .where(build_visibility_condition(user))
        .order_by(Product.owner_id.nulls_last())
        .limit(1)
    )
    if product is None:
        raise ApiError(404, "unknown_barcode", "We don't know this barcode yet.")
    return product


def load_product_labels(product_ids: Sequence[uuid.UUID]) -> dict[uuid.UUID, list[LabelIngredient]]:
    facts_by_id = get_library().facts_by_id
    rows = db.session.execute(
        sa.select(ProductIngredient.__table__)
        .where(ProductIngredient.product_id.in_(product_ids))
        .order_by(ProductIngredient.product_id, ProductIngredient.label_index)
    )
    labels: dict[uuid.UUID, list[LabelIngredient]] = {product_id: [] for product_id in product_ids}
    for row in rows:
        facts = facts_by_id.get(row.ingredient_id)
        labels[row.product_id].append(
            LabelIngredient(
                row.raw_text, facts, row.is_corrected, row.is_may_contain, frozenset(row.sources)
            )
        )
    return labels
