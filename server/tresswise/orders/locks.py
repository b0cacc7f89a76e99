"""Every transaction that changes an order locks in this order: user, order, products by ID.

An order's lock also guards its payments, and a user's lock guards the cart. No lock is held
during a request to the payment processor.
"""

import uuid
from collections.abc import Iterable

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.errors import NotFoundError
from tresswise.orders.models import Order
from tresswise.products.models import Product


def lock_order(order_id: uuid.UUID) -> Order:
    """Lock the order and its user, if it still has one, and discard everything read before."""
    db.session.flush()
    owner_id = sa.select(Order.user_id).where(Order.id == order_id).scalar_subquery()
    db.session.execute(
        sa.select(User.id).where(User.id == owner_id).with_for_update(key_share=True)
    )
    db.session.expire_all()
    order = db.session.scalar(
        sa.select(Order).where(Order.id == order_id).with_for_update(key_share=True)
    )
    if order is None:
        raise NotFoundError
    return order


def lock_products(product_ids: Iterable[uuid.UUID]) -> list[Product]:
    db.session.flush()
    return list(
        db.session.scalars(
            sa.select(Product)
            .where(Product.id.in_(list(product_ids)))
            .order_by(Product.id)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
    )
