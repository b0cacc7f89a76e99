"""Settles the orders that no webhook and no shopper came back for."""

import logging
import uuid
from datetime import timedelta

import sqlalchemy as sa

from tresswise.database import db, get_utc_now
from tresswise.jobs import periodic_task
from tresswise.orders.locks import lock_order
from tresswise.orders.models import PAYMENT_PERIOD, Order, OrderEventType, OrderStatus
from tresswise.orders.settlement import get_next_check_time, settle_payment, settle_unpaid_order
from tresswise.orders.state_machine import apply_event
from tresswise.payments.gateway import GatewayError, PaymentStatus
from tresswise.payments.models import Payment
from tresswise.services import get_services

logger = logging.getLogger(__name__)

# How long an order that may have been paid keeps its stock while the processor is unreachable.
OUTAGE_GRACE_PERIOD = timedelta(days=1)


@periodic_task(timedelta(minutes=1))
def reconcile_payments() -> None:
    """Stop at the first processor error, so that an outage does not occupy the worker."""
    gateway = get_services().payment_gateway
    while gateway and (payment := claim_next_due_payment()):
        db.session.commit()
        try:
            settle_payment(payment)
            db.session.commit()
            is_abandoned = payment.order.status != OrderStatus.PENDING_PAYMENT
            if is_abandoned and payment.status == PaymentStatus.OPEN:
                gateway.void_payment(payment.reference)
        except GatewayError as error:
            logger.warning("Payment %s not reconciled: %s", payment.reference, error)
            return


def claim_next_due_payment() -> Payment | None:
    payment = db.session.scalar(
        sa.select(Payment)
        .where(Payment.next_check_at <= get_utc_now())
        .order_by(Payment.next_check_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if payment:
        payment.next_check_at = get_next_check_time(payment)
    return payment


@periodic_task(timedelta(minutes=1))
def expire_unpaid_orders() -> None:
    overdue_orders = db.session.scalars(
        sa.select(Order)
        .where(Order.status == OrderStatus.PENDING_PAYMENT)
        .where(Order.created_at <= get_utc_now() - PAYMENT_PERIOD)
        .order_by(Order.created_at)
    ).all()
    for order in overdue_orders:
        is_settled = settle_unpaid_order(order)
        if is_settled or get_utc_now() > order.expires_at + OUTAGE_GRACE_PERIOD:
            expire_order(order.id)
        db.session.commit()


def expire_order(order_id: uuid.UUID) -> None:
    order = lock_order(order_id)
    if order.status == OrderStatus.PENDING_PAYMENT:
        apply_event(order, OrderEventType.EXPIRED)
