"""Gets an order's payment page, in two transactions around the request to the processor.

Concurrent requests, or a retry after a lost reply, each create a payment at the processor. The
shopper only ever gets the page of one of them, so only that one can be paid.
"""

import logging
import uuid
from datetime import timedelta

from tresswise.database import db, get_utc_now
from tresswise.errors import ApiError
from tresswise.orders.locks import lock_order
from tresswise.orders.models import Order, OrderStatus
from tresswise.orders.state_machine import InvalidTransitionError
from tresswise.payments.gateway import GatewayError, PaymentRequest
from tresswise.payments.models import Payment
from tresswise.payments.operations import require_payment_gateway

logger = logging.getLogger(__name__)

FIRST_CHECK_DELAY = timedelta(minutes=1)


def lock_payable_order(order_id: uuid.UUID) -> Order:
    order = lock_order(order_id)
    if order.status != OrderStatus.PENDING_PAYMENT:
        raise InvalidTransitionError(order)
    if order.expires_at <= get_utc_now():
        raise ApiError(409, "order_expired", "The time to pay for this order has run out.")
    return order


def prepare_payment(order_id: uuid.UUID) -> Payment:
    """Return the payment that already has a page, or a new one to commit."""
    order = lock_payable_order(order_id)
    if order.issued_payment:
        return order.issued_payment
    payment = Payment(order=order, next_check_at=get_utc_now() + FIRST_CHECK_DELAY)
    db.session.add(payment)
    return payment


def issue_payment_page(payment: Payment, return_url: str) -> Payment:
    """Create `payment` at the processor. A concurrent request's payment may be returned instead."""
    order = payment.order
    request = PaymentRequest(
        reference=payment.reference,
        amount_minor=order.total_minor,
        currency=order.currency,
        description=f"Tresswise order {order.number}",
        return_url=return_url,
        lifetime=order.expires_at - get_utc_now(),
    )
    try:
        page_url = require_payment_gateway().create_payment(request)
    except GatewayError as error:
        logger.warning("No payment page for order %s: %s", order.id, error)
        raise ApiError(
            503,
            "payment_unavailable",
            "We couldn't open the payment page. You haven't been charged. Please try again.",
        ) from None

    if issued_payment := lock_payable_order(order.id).issued_payment:
        return issued_payment
    payment.page_url = page_url
    return payment
