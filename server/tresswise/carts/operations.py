"""Changes to a cart. Stock is not checked here: a short line stays, and blocks checkout."""

import uuid
from collections.abc import Mapping

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.carts.models import MAX_QUANTITY, CartItem
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.products.operations import get_visible_product

MAX_LINE_COUNT = 50


def load_cart_items(user: User) -> dict[uuid.UUID, CartItem]:
    items = db.session.scalars(
        sa.select(CartItem)
        .where(CartItem.user_id == user.id)
        .execution_options(populate_existing=True)
    )
    return {item.product_id: item for item in items}


def lock_cart_item(user: User, product_id: uuid.UUID) -> CartItem:
    """Return the product's line, or add one whose quantity the caller must raise from 0."""
    lock_user(user)
    items = load_cart_items(user)
    if product_id in items:
        return items[product_id]

    if not get_visible_product(product_id, user).is_for_sale:
        raise ApiError(409, "not_for_sale", "This product isn't for sale.")
    if len(items) >= MAX_LINE_COUNT:
        raise ApiError(
            409, "cart_full", f"Your cart can hold up to {MAX_LINE_COUNT} different products."
        )
    item = CartItem(user_id=user.id, product_id=product_id, quantity=0)
    db.session.add(item)
    return item


def add_to_cart(user: User, product_id: uuid.UUID, quantity: int) -> None:
    item = lock_cart_item(user, product_id)
    if item.quantity + quantity > MAX_QUANTITY:
        raise ApiError(409, "quantity_limit", f"You can order up to {MAX_QUANTITY} of a product.")
    item.quantity += quantity


def set_cart_quantity(user: User, product_id: uuid.UUID, quantity: int) -> None:
    lock_cart_item(user, product_id).quantity = quantity


def remove_from_cart(user: User, product_id: uuid.UUID) -> None:
    lock_user(user)
    db.session.execute(
        sa.delete(CartItem).where(CartItem.user_id == user.id, CartItem.product_id == product_id)
    )


def subtract_from_cart(user: User, quantities: Mapping[uuid.UUID, int]) -> None:
    """Keep whatever the user added after ordering. The caller holds the user's lock."""
    for product_id, item in load_cart_items(user).items():
        remaining_quantity = item.quantity - quantities.get(product_id, 0)
        if remaining_quantity > 0:
            item.quantity = remaining_quantity
        else:
            db.session.delete(item)
