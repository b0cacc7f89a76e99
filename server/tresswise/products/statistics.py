"""Figures over the whole catalog, which are refreshed periodically and after an import."""

import sqlalchemy as sa

from tresswise.database import db
from tresswise.products.models import CommonIngredient, Product, ProductIngredient

COMMON_INGREDIENT_COUNT = 1000


def analyze_product_tables() -> None:
    """Until autovacuum notices a bulk import, PostgreSQL plans for the tables' earlier size."""
    db.session.execute(sa.text("ANALYZE product_contributions, product_ingredients, products"))


def recount_common_ingredients() -> None:
    # Serializes concurrent recounts, and lets searches read on.
    db.session.execute(sa.text("LOCK TABLE common_ingredients IN EXCLUSIVE MODE"))
    db.session.execute(sa.delete(CommonIngredient))
    counts = (
        sa.select(ProductIngredient.ingredient_id, sa.func.count())
        .join(Product)
        .where(Product.owner_id.is_(None), ProductIngredient.ingredient_id.is_not(None))
        .group_by(ProductIngredient.ingredient_id)
        .order_by(sa.func.count().desc())
        .limit(COMMON_INGREDIENT_COUNT)
    )
    db.session.execute(
        sa.insert(CommonIngredient).from_select(["ingredient_id", "product_count"], counts)
    )
