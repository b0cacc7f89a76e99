import uuid
from typing import Any

from tresswise.addresses.operations import get_owned_address
from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.orders import checkout, operations, payment_pages, schemas
from tresswise.orders.models import Order
from tresswise.orders.settlement import settle_unpaid_order
from tresswise.payments.models import Payment
from tresswise.payments.operations import require_payment_gateway

PAGE_SIZE = 20

blueprint = Blueprint("orders", __name__)


@blueprint.get("/checkout")
@require_user
@blueprint.arguments(schemas.QuoteQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.QuoteSchema)
def get_quote(address_id: uuid.UUID | None) -> checkout.Quote:
    """Price the cart with shipping to an address. Import duties are not included."""
    user = get_current_user()
    return checkout.build_quote(user, get_owned_address(user, address_id) if address_id else None)


@blueprint.post("/orders")
@require_user
@blueprint.arguments(schemas.OrderHeadersSchema, location="headers", as_kwargs=True)
@blueprint.arguments(schemas.OrderRequestSchema, as_kwargs=True)
@blueprint.response(201, schemas.OrderSchema)
def place_order(
    idempotency_key: uuid.UUID, address_id: uuid.UUID, expected_total_minor: int
) -> Order:
    """Turn the cart into an unpaid order, which holds its stock for 30 minutes.

    Error codes: `cart_empty`, `insufficient_stock`, `shipping_unavailable`, `total_changed`,
    `idempotency_key_reused`, `payment_processing`, `payment_unavailable`,
    `checkout_unavailable`.
    """
    require_payment_gateway()
    user = get_current_user()
    # An earlier order that was paid unnoticed must empty the cart, not be replaced.
    if unpaid_order := checkout.find_unpaid_order(user):
        if not settle_unpaid_order(unpaid_order):
            raise ApiError(
                503,
                "payment_unavailable",
                "We can't check the payment for your earlier order just now. Please try again.",
            )
        db.session.commit()

    order = checkout.place_order(user, address_id, expected_total_minor, idempotency_key)
    db.session.commit()
    return operations.get_owned_order(user, order.id)


@blueprint.get("/orders")
@require_user
@blueprint.arguments(schemas.OrderListQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.OrderPageSchema)
def list_orders(cursor: int | None) -> dict[str, Any]:
    """List the user's orders, newest first."""
    orders = operations.list_orders(
        get_current_user(), before_serial_number=cursor, limit=PAGE_SIZE + 1
    )
    page = orders[:PAGE_SIZE]
    return {"items": page, "next_cursor": page[-1].serial_number if orders[PAGE_SIZE:] else None}


@blueprint.get("/orders/<uuid:order_id>")
@require_user
@blueprint.response(200, schemas.OrderSchema)
def get_order(order_id: uuid.UUID) -> Order:
    """Get an order with its timeline."""
    return operations.get_owned_order(get_current_user(), order_id)


@blueprint.post("/orders/<uuid:order_id>/payment")
@require_user
@blueprint.arguments(schemas.PaymentPageRequestSchema, as_kwargs=True)
@blueprint.response(200, schemas.PaymentPageSchema)
def get_payment_page(order_id: uuid.UUID, return_url: str) -> Payment:
    """Get the processor's page on which to pay. Every call returns the same page.

    Error codes: `invalid_order_status`, `order_expired`, `payment_unavailable`.
    """
    order = operations.get_owned_order(get_current_user(), order_id)
    payment = payment_pages.prepare_payment(order.id)
    db.session.commit()
    if payment.page_url is None:
        payment = payment_pages.issue_payment_page(payment, return_url)
        db.session.commit()
    return payment


@blueprint.post("/orders/<uuid:order_id>/refresh")
@require_user
@blueprint.response(200, schemas.OrderSchema)
def refresh_order(order_id: uuid.UUID) -> Order:
    """Get an order, first asking the processor about its payment if it is unpaid."""
    user = get_current_user()
    settle_unpaid_order(operations.get_owned_order(user, order_id))
    db.session.commit()
    return operations.get_owned_order(user, order_id)


@blueprint.post("/orders/<uuid:order_id>/cancel")
@require_user
@blueprint.response(200, schemas.OrderSchema)
def cancel_order(order_id: uuid.UUID) -> Order:
    """Cancel an unpaid order, or refund one that was paid within the last hour.

    Error codes: `cancellation_closed`, `invalid_order_status`.
    """
    user = get_current_user()
    operations.cancel_order(operations.get_owned_order(user, order_id).id)
    db.session.commit()
    return operations.get_owned_order(user, order_id)
