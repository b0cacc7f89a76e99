import uuid
from collections.abc import Collection

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tresswise.database import build_any_id, db
from tresswise.ingredients.library import invalidate_library
from tresswise.jobs import enqueue_after_commit
from tresswise.products.models import ProductIngredient, StaleProduct
from tresswise.products.tasks import reindex_stale_products


def publish_library_change(
    ingredient_ids: Collection[uuid.UUID] = (), *, has_new_names: bool = False
) -> None:
    """Call after every edit of an ingredient, alias or class, in the same transaction.

    A job then reindexes the products that contain `ingredient_ids` and, with `has_new_names`,
    those whose label has an entry that was unrecognized or only approximately matched.
    """
    invalidate_library()
    is_affected = ProductIngredient.ingredient_id == build_any_id(ingredient_ids)
    if has_new_names:
        is_affected |= ProductIngredient.ingredient_id.is_(None) | ProductIngredient.is_corrected
    product_ids = sa.select(ProductIngredient.product_id).where(is_affected).distinct()
    db.session.execute(
        insert(StaleProduct).from_select(["product_id"], product_ids).on_conflict_do_nothing()
    )
    enqueue_after_commit(reindex_stale_products)
