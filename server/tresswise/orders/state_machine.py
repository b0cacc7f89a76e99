"""The one place where an order's status changes, together with every effect of the change."""

import logging

from tresswise.carts.operations import subtract_from_cart
from tresswise.database import get_utc_now
from tresswise.errors import ApiError
from tresswise.orders.models import Order, OrderEvent, OrderEventType, OrderStatus
from tresswise.orders.notifications import announce_event
from tresswise.orders.stock import return_stock
from tresswise.payments.operations import request_refund

logger = logging.getLogger(__name__)

TRANSITIONS = {
    OrderStatus.PENDING_PAYMENT: {
        OrderEventType.PAYMENT_SUCCEEDED: OrderStatus.PAID,
        OrderEventType.PAYMENT_DECLINED: OrderStatus.FAILED,
        OrderEventType.PAYMENT_MISMATCHED: OrderStatus.FAILED,
        OrderEventType.EXPIRED: OrderStatus.FAILED,
        OrderEventType.CANCELLED: OrderStatus.CANCELLED,
        OrderEventType.REPLACED: OrderStatus.CANCELLED,
    },
    OrderStatus.PAID: {
        OrderEventType.SHIPPED: OrderStatus.SHIPPED,
        OrderEventType.CANCELLED: OrderStatus.CANCELLED,
    },
    OrderStatus.SHIPPED: {OrderEventType.DELIVERED: OrderStatus.DELIVERED},
}
# No transition leaves these, which is why stock returns exactly once.
CLOSED_STATUSES = {OrderStatus.CANCELLED, OrderStatus.FAILED}

STATUS_DESCRIPTIONS = {
    OrderStatus.PENDING_PAYMENT: "hasn't been paid for yet",
    OrderStatus.PAID: "has been paid for and not yet shipped",
    OrderStatus.SHIPPED: "has already been shipped",
    OrderStatus.DELIVERED: "has already been delivered",
    OrderStatus.CANCELLED: "has been cancelled",
    OrderStatus.FAILED: "wasn't paid for and is closed",
}


class InvalidTransitionError(ApiError):
    def __init__(self, order: Order) -> None:
        super().__init__(
            409,
            "invalid_order_status",
            f"This order {STATUS_DESCRIPTIONS[order.status]}.",
            details={"status": order.status},
        )


def validate_event(order: Order, event_type: OrderEventType) -> None:
    if event_type not in TRANSITIONS.get(order.status, {}):
        raise InvalidTransitionError(order)


def apply_event(order: Order, event_type: OrderEventType) -> None:
    """The caller holds the order's lock."""
    validate_event(order, event_type)
    new_status = TRANSITIONS[order.status][event_type]
    logger.info("Order %s: %s, from %s to %s", order.id, event_type, order.status, new_status)
    order.events.append(
        OrderEvent(event_index=len(order.events), type=event_type, status=new_status)
    )
    order.status = new_status
    if new_status == OrderStatus.PAID:
        complete_purchase(order)
    elif new_status in CLOSED_STATUSES:
        close_order(order)
    announce_event(order, event_type)


def complete_purchase(order: Order) -> None:
    order.paid_at = get_utc_now()
    if order.user:
        subtract_from_cart(order.user, order.quantities_by_product_id)


def close_order(order: Order) -> None:
    return_stock(order)
    for payment in order.payments:
        if payment.reference == order.payment_ref:
            request_refund(payment, order.total_minor, order.currency)
        elif payment.next_check_at:
            # Reconciliation voids the payment if its page is still open.
            payment.next_check_at = get_utc_now()
