"""Queries for the label entries that name no known ingredient. Private products never count."""

from collections.abc import Sequence

import sqlalchemy as sa

from tresswise.admin.models import DismissedLabelEntry
from tresswise.database import db
from tresswise.ingredients.models import Ingredient, IngredientAlias
from tresswise.products.models import Product, ProductIngredient

# Longer text is prose, not a name.
MAX_ENTRY_LENGTH = 200
EXAMPLE_COUNT = 5
SUGGESTION_COUNT = 8

ENTRY_TEXT = sa.func.lower(ProductIngredient.raw_text)
IS_UNRECOGNIZED = ProductIngredient.ingredient_id.is_(None) & ~sa.exists().where(
    Product.id == ProductIngredient.product_id, Product.owner_id.is_not(None)
)


def list_unrecognized_entries(
    *, limit: int, offset: int = 0, search: str = ""
) -> Sequence[sa.Row[tuple[str, int]]]:
    """Return each `text` in lower case with its `product_count`, the most frequent first."""
    counts = (
        sa.select(ENTRY_TEXT.label("text"), sa.func.count().label("product_count"))
        .where(IS_UNRECOGNIZED)
        .group_by(ENTRY_TEXT)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    # An entry that has just become a name leaves the list before its products are reindexed.
    settled_texts = (
        DismissedLabelEntry.text,
        sa.func.lower(IngredientAlias.name),
        sa.func.lower(Ingredient.inci_name),
    )
    return db.session.execute(
        sa.select(counts)
        .where(
            sa.func.length(counts.c.text) <= MAX_ENTRY_LENGTH,
            counts.c.text.icontains(search, autoescape=True),
            *(~sa.exists().where(text == counts.c.text) for text in settled_texts),
        )
        .order_by(counts.c.product_count.desc(), counts.c.text)
        .limit(limit)
        .offset(offset)
    ).all()


def list_example_products(text: str) -> Sequence[Product]:
    product_ids = sa.select(ProductIngredient.product_id).where(
        IS_UNRECOGNIZED, ENTRY_TEXT.in_([text])
    )
    return db.session.scalars(
        sa.select(Product).where(Product.id.in_(product_ids.limit(EXAMPLE_COUNT)))
    ).all()


def list_similar_ingredients(text: str) -> Sequence[Ingredient]:
    similarity = sa.func.greatest(
        sa.func.similarity(Ingredient.inci_name, text),
        sa.func.similarity(Ingredient.common_name, text),
    )
    return db.session.scalars(
        sa.select(Ingredient).order_by(similarity.desc()).limit(SUGGESTION_COUNT)
    ).all()
