import uuid
from collections.abc import Collection, Sequence

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import build_any_id, db
from tresswise.errors import ApiError, NotFoundError
from tresswise.ingredients.library import IngredientFacts, LabelIngredient, get_library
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


def load_product_label(product_id: uuid.UUID) -> list[LabelIngredient]:
    facts_by_id = get_library().facts_by_id
    rows = db.session.execute(
        sa.select(ProductIngredient.__table__)
        .where(ProductIngredient.product_id == product_id)
        .order_by(ProductIngredient.label_index)
    )
    return [
        LabelIngredient(
            raw_text=row.raw_text,
            facts=facts_by_id.get(row.ingredient_id),
            is_corrected=row.is_corrected,
            is_may_contain=row.is_may_contain,
            sources=frozenset(row.sources),
        )
        for row in rows
    ]


def load_avoided_ingredients(
    product_ids: Collection[uuid.UUID],
) -> dict[uuid.UUID, list[IngredientFacts]]:
    """Return each product's ingredients that a Journey avoids, in label order."""
    avoided_by_id = get_library().journey_avoided_by_id
    rows = db.session.execute(
        sa.select(ProductIngredient.product_id, ProductIngredient.ingredient_id)
        .where(ProductIngredient.product_id == build_any_id(product_ids))
        .where(ProductIngredient.ingredient_id == build_any_id(avoided_by_id))
        .order_by(ProductIngredient.label_index)
    )
    ingredients: dict[uuid.UUID, list[IngredientFacts]] = {key: [] for key in product_ids}
    for product_id, ingredient_id in rows:
        ingredients[product_id].append(avoided_by_id[ingredient_id])
    return ingredients
