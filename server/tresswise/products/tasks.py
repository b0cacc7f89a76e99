from datetime import timedelta

import sqlalchemy as sa

from tresswise.database import db
from tresswise.ingredients.library import get_library
from tresswise.jobs import periodic_task
from tresswise.products.indexing import index_products
from tresswise.products.models import Product, StaleProduct
from tresswise.products.statistics import analyze_product_tables, recount_common_ingredients

BATCH_SIZE = 250


@periodic_task(timedelta(hours=1))
def refresh_catalog_statistics() -> None:
    analyze_product_tables()
    db.session.commit()
    recount_common_ingredients()
    db.session.commit()


@periodic_task(timedelta(minutes=1))
def reindex_stale_products() -> None:
    while reindex_next_batch():
        db.session.commit()


def reindex_next_batch() -> bool:
    """Return False when no stale product is left."""
    library = get_library(lock=True)
    products = db.session.scalars(
        sa.select(Product)
        .join(StaleProduct)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    ).all()
    if products:
        index_products(products, library)
        product_ids = [product.id for product in products]
        db.session.execute(sa.delete(StaleProduct).where(StaleProduct.product_id.in_(product_ids)))
    return bool(products)
