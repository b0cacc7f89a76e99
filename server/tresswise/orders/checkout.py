"""Prices a cart for an address, and turns it into an order that holds its stock."""

import uuid
from dataclasses import asdict, dataclass

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.addresses.models import Address
from tresswise.addresses.operations import get_owned_address
from tresswise.carts.cart import Cart, load_cart
from tresswise.carts.operations import load_cart_items
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.orders.locks import lock_order, lock_products
from tresswise.orders.models import Order, OrderEvent, OrderEventType, OrderItem, OrderStatus
from tresswise.orders.state_machine import apply_event
from tresswise.orders.stock import reserve_stock
from tresswise.services import get_services
from tresswise.shipping.models import ShippingRate
from tresswise.shipping.operations import find_shipping_rate


@dataclass(frozen=True)
class Quote:
    cart: Cart
    # Null without an address, or when the store does not ship to its country.
    shipping: ShippingRate | None
    is_payment_available: bool

    @property
    def total_minor(self) -> int | None:
        return self.cart.subtotal_minor + self.shipping.price_minor if self.shipping else None


def build_quote(user: User, address: Address | None) -> Quote:
    return Quote(
        cart=load_cart(user),
        shipping=find_shipping_rate(address.country) if address else None,
        is_payment_available=get_services().payment_gateway is not None,
    )


def find_unpaid_order(user: User) -> Order | None:
    return db.session.scalar(
        sa.select(Order).where(
            Order.user_id == user.id, Order.status == OrderStatus.PENDING_PAYMENT
        )
    )


def place_order(
    user: User, address_id: uuid.UUID, expected_total_minor: int, idempotency_key: uuid.UUID
) -> Order:
    """Create an unpaid order from the cart. It replaces the user's earlier unpaid order."""
    lock_user(user)
    repeated_order = db.session.scalar(
        sa.select(Order).where(Order.user_id == user.id, Order.idempotency_key == idempotency_key)
    )
    address = get_owned_address(user, address_id)
    if repeated_order:
        validate_repeated_request(repeated_order, address, expected_total_minor)
        return repeated_order

    product_ids = set(load_cart_items(user))
    if unpaid_order := find_unpaid_order(user):
        product_ids.update(lock_order(unpaid_order.id).quantities_by_product_id)
    lock_products(product_ids)

    quote = build_quote(user, address)
    validate_quote(quote, expected_total_minor)
    if unpaid_order:
        replace_order(unpaid_order)

    order = build_order(quote, address)
    order.user_id = user.id
    order.idempotency_key = idempotency_key
    db.session.add(order)
    reserve_stock(order)
    return order


def replace_order(order: Order) -> None:
    if order.is_payment_processing:
        raise ApiError(
            409,
            "payment_processing",
            f"Your bank is still processing the payment for order {order.number}.",
        )
    apply_event(order, OrderEventType.REPLACED)
    db.session.flush()


def validate_repeated_request(order: Order, address: Address, expected_total_minor: int) -> None:
    if order.address != address.postal_address or order.total_minor != expected_total_minor:
        raise ApiError(
            409, "idempotency_key_reused", "Your order has changed. Please check it and try again."
        )


def validate_quote(quote: Quote, expected_total_minor: int) -> None:
    if not quote.cart.lines:
        raise ApiError(409, "cart_empty", "Your cart is empty.")
    for line in quote.cart.lines:
        if line.stock_problem:
            raise ApiError(
                409,
                "insufficient_stock",
                line.stock_problem,
                details={
                    "productId": str(line.product.id),
                    "availableQuantity": line.available_quantity,
                },
            )
    if quote.shipping is None:
        raise ApiError(409, "shipping_unavailable", "We can't ship here yet")
    if quote.total_minor != expected_total_minor:
        raise ApiError(
            409,
            "total_changed",
            "The total has changed since you saw it.",
            details={"totalMinor": quote.total_minor, "currency": quote.cart.currency},
        )


def build_order(quote: Quote, address: Address) -> Order:
    assert quote.shipping is not None
    status = OrderStatus.PENDING_PAYMENT
    return Order(
        status=status,
        address_values=asdict(address.postal_address),
        country=address.country,
        shipping_minor=quote.shipping.price_minor,
        total_minor=quote.total_minor,
        currency=quote.cart.currency,
        items=[
            OrderItem(
                line_index=line_index,
                product_id=line.product.id,
                name=line.product.name,
                brand=line.product.brand,
                quantity=line.quantity,
                price_minor=line.price_minor,
            )
            for line_index, line in enumerate(quote.cart.lines)
        ],
        events=[OrderEvent(event_index=0, type=OrderEventType.PLACED, status=status)],
    )
