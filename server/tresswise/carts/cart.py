"""A user's cart at current prices and stock."""

import uuid
from dataclasses import dataclass

import sqlalchemy as sa
from flask import current_app
from sqlalchemy.orm import joinedload

from tresswise.accounts.models import User
from tresswise.carts.models import MAX_QUANTITY, CartItem
from tresswise.database import db
from tresswise.orders.models import Order, OrderItem, OrderStatus
from tresswise.products.models import Product


@dataclass(frozen=True)
class CartLine:
    product: Product
    quantity: int
    # Held by this user's unpaid order, which a new order replaces.
    reserved_quantity: int

    @property
    def available_quantity(self) -> int:
        if not self.product.is_for_sale:
            return 0
        return min(self.product.stock + self.reserved_quantity, MAX_QUANTITY)

    @property
    def price_minor(self) -> int | None:
        return self.product.price_minor if self.product.is_for_sale else None

    @property
    def total_minor(self) -> int:
        return (self.price_minor or 0) * self.quantity

    @property
    def stock_problem(self) -> str | None:
        if self.quantity <= self.available_quantity:
            return None
        if not self.product.is_for_sale:
            return "No longer for sale"
        if self.available_quantity == 0:
            return "Out of stock"
        return f"Only {self.available_quantity} available"


@dataclass(frozen=True)
class Cart:
    lines: list[CartLine]
    currency: str
    unpaid_order_id: uuid.UUID | None

    @property
    def item_count(self) -> int:
        return sum(line.quantity for line in self.lines)

    @property
    def subtotal_minor(self) -> int:
        return sum(line.total_minor for line in self.lines)

    @property
    def can_check_out(self) -> bool:
        return bool(self.lines) and not any(line.stock_problem for line in self.lines)


def load_cart(user: User) -> Cart:
    items = db.session.scalars(
        sa.select(CartItem)
        .where(CartItem.user_id == user.id)
        .order_by(CartItem.created_at, CartItem.product_id)
        .options(joinedload(CartItem.product).joinedload(Product.image))
    ).all()
    reservations = db.session.scalars(
        sa.select(OrderItem)
        .join(Order)
        .where(Order.user_id == user.id, Order.status == OrderStatus.PENDING_PAYMENT)
    ).all()
    reserved_quantities = {item.product_id: item.quantity for item in reservations}
    return Cart(
        lines=[
            CartLine(item.product, item.quantity, reserved_quantities.get(item.product_id, 0))
            for item in items
        ],
        currency=current_app.config["STORE_CURRENCY"],
        unpaid_order_id=reservations[0].order_id if reservations else None,
    )
