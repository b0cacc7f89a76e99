"""Brings an order in line with the processor's record of its payments.

Webhooks, the app's status request and reconciliation all end here, in any order and any number
of times.
"""

import logging
from datetime import datetime, timedelta

from tresswise.database import db, get_utc_now
from tresswise.orders.locks import lock_order
from tresswise.orders.models import Order, OrderEventType, OrderStatus
from tresswise.orders.state_machine import apply_event
from tresswise.payments.gateway import GatewayError, PaymentState, PaymentStatus
from tresswise.payments.models import Payment, PaymentEvent
from tresswise.payments.operations import request_refund
from tresswise.services import get_services

logger = logging.getLogger(__name__)

MIN_CHECK_INTERVAL = timedelta(minutes=1)
MAX_CHECK_INTERVAL = timedelta(hours=6)
# How long a payment that is neither paid nor with the bank is watched for a late success.
WATCH_PERIOD = timedelta(days=2)

FAILURE_EVENTS = {
    PaymentStatus.DECLINED: OrderEventType.PAYMENT_DECLINED,
    PaymentStatus.VOIDED: OrderEventType.EXPIRED,
}


def settle_payment(payment: Payment) -> None:
    """Call with no lock held; returns with the order locked. Raises GatewayError."""
    gateway = get_services().payment_gateway
    if gateway is None:
        raise GatewayError(f"No payment gateway is configured to check {payment.reference}")
    state = gateway.fetch_payment(payment.reference)

    order = lock_order(payment.order_id)
    # A slower request may bring an older state, and a success is final.
    if state and payment.status not in (state.status, PaymentStatus.SUCCEEDED):
        record_payment_state(order, payment, state)
    if is_payment_final(payment):
        payment.next_check_at = None


def settle_unpaid_order(order: Order) -> bool:
    """Settle the payment that the shopper was given. Return False if the processor is down."""
    if order.status == OrderStatus.PENDING_PAYMENT and order.issued_payment:
        try:
            settle_payment(order.issued_payment)
        except GatewayError as error:
            logger.warning("Order %s not settled: %s", order.id, error)
            return False
    return True


def record_payment_state(order: Order, payment: Payment, state: PaymentState) -> None:
    payment.status = state.status
    db.session.add(
        PaymentEvent(
            payment_id=payment.id,
            status=state.status,
            amount_minor=state.amount_minor,
            currency=state.currency,
        )
    )
    is_order_unpaid = order.status == OrderStatus.PENDING_PAYMENT
    if state.status == PaymentStatus.SUCCEEDED:
        accept_or_refund_payment(order, payment, state)
    elif is_order_unpaid and state.status in FAILURE_EVENTS:
        apply_event(order, FAILURE_EVENTS[state.status])


def accept_or_refund_payment(order: Order, payment: Payment, state: PaymentState) -> None:
    if order.status != OrderStatus.PENDING_PAYMENT:
        request_refund(payment, state.amount_minor, state.currency)
    elif (state.amount_minor, state.currency) != (order.total_minor, order.currency):
        logger.error("Payment %s does not match order %s: %s", payment.reference, order.id, state)
        apply_event(order, OrderEventType.PAYMENT_MISMATCHED)
        request_refund(payment, state.amount_minor, state.currency)
    else:
        order.payment_ref = payment.reference
        apply_event(order, OrderEventType.PAYMENT_SUCCEEDED)


def is_payment_final(payment: Payment) -> bool:
    if payment.status == PaymentStatus.PROCESSING:
        return False
    return (
        payment.status == PaymentStatus.SUCCEEDED
        or get_utc_now() > payment.created_at + WATCH_PERIOD
    )


def get_next_check_time(payment: Payment) -> datetime:
    """Check a young payment often and an old one rarely."""
    now = get_utc_now()
    interval = (now - payment.created_at) / 2
    return now + min(max(interval, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
