"""`Product.stock` counts the units that no order holds. It changes only by deltas, under lock."""

import uuid

from tresswise.errors import ApiError, NotFoundError
from tresswise.orders.locks import lock_products
from tresswise.orders.models import Order
from tresswise.products.models import MAX_STOCK, Product


def reserve_stock(order: Order) -> None:
    quantities = order.quantities_by_product_id
    for product in lock_products(quantities):
        product.stock -= quantities[product.id]


def return_stock(order: Order) -> None:
    quantities = order.quantities_by_product_id
    for product in lock_products(quantities):
        product.stock += quantities[product.id]


def adjust_stock(product_id: uuid.UUID, delta: int) -> Product:
    """Add `delta` units, which may be negative, so that a stale form cannot undo a sale."""
    products = lock_products([product_id])
    if not products:
        raise NotFoundError
    (product,) = products
    if not 0 <= product.stock + delta <= MAX_STOCK:
        raise ApiError(
            409,
            "invalid_stock_change",
            f"Stock is {product.stock:,}, so it can't change by {delta:+,}.",
        )
    product.stock += delta
    return product
