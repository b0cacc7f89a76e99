import uuid
from collections.abc import Collection

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, insert

from tresswise.database import db
from tresswise.ingredients.library import invalidate_library
from tresswise.ingredients.models import Ingredient, IngredientAlias
from tresswise.jobs import enqueue_after_commit
from tresswise.products.models import ProductIngredient, StaleProduct
from tresswise.products.tasks import reindex_stale_products

MAX_SEARCH_RESULT_COUNT = 20


def publish_library_change(
    ingredient_ids: Collection[uuid.UUID] = (), *, has_new_names: bool = False
) -> None:
    """Call after every edit of an ingredient, alias or class, in the same transaction.

    A job then reindexes the products that contain `ingredient_ids` and, with `has_new_names`,
    those whose label has an entry that was unrecognized or only approximately matched.
    """
    invalidate_library()
    id_array = sa.literal(list(ingredient_ids), ARRAY(sa.Uuid))
    is_affected = ProductIngredient.ingredient_id == sa.any_(id_array)
    if has_new_names:
        is_affected |= ProductIngredient.ingredient_id.is_(None) | ProductIngredient.is_corrected
    product_ids = sa.select(ProductIngredient.product_id).where(is_affected).distinct()
    db.session.execute(
        insert(StaleProduct).from_select(["product_id"], product_ids).on_conflict_do_nothing()
    )
    enqueue_after_commit(reindex_stale_products)


def search_ingredient_ids(text: str) -> list[uuid.UUID]:
    """Find ingredients by INCI name, common name or alias: rated and short names first."""
    alias_matches = sa.select(IngredientAlias.ingredient_id).where(
        IngredientAlias.name.icontains(text, autoescape=True)
    )
    query = (
        sa.select(Ingredient.id)
        .where(
            Ingredient.inci_name.icontains(text, autoescape=True)
            | Ingredient.common_name.icontains(text, autoescape=True)
            | Ingredient.id.in_(alias_matches)
        )
        .order_by(
            Ingredient.safety_score.is_(None),
            sa.func.length(sa.func.coalesce(Ingredient.common_name, Ingredient.inci_name)),
            Ingredient.inci_name,
        )
        .limit(MAX_SEARCH_RESULT_COUNT)
    )
    return list(db.session.scalars(query))
