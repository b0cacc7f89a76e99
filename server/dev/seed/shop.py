"""Shipping rates, and the test shopper's address and past orders."""

import uuid
from datetime import timedelta

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.addresses.models import Address
from tresswise.addresses.operations import create_address
from tresswise.addresses.postal_address import PostalAddress
from tresswise.carts.operations import add_to_cart
from tresswise.database import db, get_utc_now
from tresswise.mail.models import OutgoingEmail
from tresswise.orders.checkout import build_quote, place_order
from tresswise.orders.models import Order, OrderEventType
from tresswise.orders.operations import mark_order_delivered, mark_order_shipped
from tresswise.orders.state_machine import apply_event
from tresswise.products.models import Product, ProductCategory
from tresswise.shipping.models import ShippingRate

# Price in minor units, fewest and most working days, and countries.
SHIPPING_ZONES = [
    (490, 2, 4, "AT BE CZ DE DK ES FI FR IE IT LU NL PL PT SE"),
    (690, 3, 6, "BG CH CY EE GB GR HR HU LT LV MT NO RO SI SK"),
    (1190, 5, 9, "AE CA HK IL JP KR SG US"),
    (1690, 7, 15, "AU BR CL CO GH IN JM KE MA MX MY NG NZ PH SA TH TR TT TW ZA"),
]

SHOPPER_ADDRESS = PostalAddress(
    name="Amara Okafor", line1="14 Larkspur Row", city="London", postal_code="E8 3PB", country="GB"
)


def seed_shipping_rates() -> None:
    db.session.add_all(
        ShippingRate(country=country, price_minor=price_minor, min_days=min_days, max_days=max_days)
        for price_minor, min_days, max_days, countries in SHIPPING_ZONES
        for country in countries.split()
    )


def seed_paid_order(shopper: User, address: Address, categories: list[ProductCategory]) -> Order:
    for category in categories:
        product_id = db.session.scalars(
            sa.select(Product.id)
            .where(Product.category == category, Product.price_minor > 0, Product.stock > 10)
            .where(Product.active)
            .order_by(sa.func.md5(Product.name + Product.brand))
            .limit(1)
        ).one()
        add_to_cart(shopper, product_id, 1)
    total_minor = build_quote(shopper, address).total_minor
    order = place_order(shopper, address.id, total_minor, uuid.uuid4())
    apply_event(order, OrderEventType.PAYMENT_SUCCEEDED)
    return order


def backdate_order(order: Order, age: timedelta) -> None:
    """Also closes the cancellation period: the fake processor has no payment to refund."""
    offsets = [timedelta(0), timedelta(minutes=2), timedelta(hours=21), timedelta(days=4, hours=3)]
    order.created_at = get_utc_now() - age
    for event, offset in zip(order.events, offsets, strict=False):
        event.created_at = order.created_at + offset
    order.paid_at = order.events[1].created_at


def seed_shop(shopper: User) -> None:
    """Call after the products are seeded."""
    seed_shipping_rates()
    address = create_address(shopper, SHOPPER_ADDRESS)

    delivered_order = seed_paid_order(shopper, address, [ProductCategory.MASK, ProductCategory.OIL])
    mark_order_shipped(delivered_order.id, "RR204861935GB")
    mark_order_delivered(delivered_order.id)
    backdate_order(delivered_order, timedelta(days=24))

    shipped_order = seed_paid_order(shopper, address, [ProductCategory.LEAVE_IN])
    mark_order_shipped(shipped_order.id, "RR771503428GB")
    backdate_order(shipped_order, timedelta(days=3))

    paid_order = seed_paid_order(shopper, address, [ProductCategory.STYLER])
    backdate_order(paid_order, timedelta(hours=5))
    db.session.execute(sa.delete(OutgoingEmail).where(OutgoingEmail.user_id == shopper.id))
