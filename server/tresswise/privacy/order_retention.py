"""What happens to the orders of a deleted account."""

import uuid
from datetime import datetime, timedelta

import sqlalchemy as sa
from flask import current_app

from tresswise.database import db, get_utc_now
from tresswise.orders.locks import lock_order
from tresswise.orders.models import Order, OrderEventType, OrderStatus
from tresswise.orders.state_machine import apply_event
from tresswise.payments.gateway import RefundStatus
from tresswise.payments.models import Payment, Refund

IN_TRANSIT_STATUSES = (OrderStatus.PAID, OrderStatus.SHIPPED)


def anonymize_order(order_id: uuid.UUID, address_expires_at: datetime) -> None:
    """An order in transit keeps its address until its delivery or `address_expires_at`."""
    order = lock_order(order_id)
    if order.status == OrderStatus.PENDING_PAYMENT:
        apply_event(order, OrderEventType.CANCELLED)
    order.user_id = None
    order.idempotency_key = None
    if order.status in IN_TRANSIT_STATUSES:
        order.address_expires_at = address_expires_at
    else:
        clear_address(order)


def clear_address(order: Order) -> None:
    order.address_values = None
    order.tracking_number = None
    order.address_expires_at = None


def list_order_ids_with_expired_address() -> list[uuid.UUID]:
    query = sa.select(Order.id).where(
        Order.address_expires_at.is_not(None),
        (Order.address_expires_at <= get_utc_now()) | Order.status.not_in(IN_TRANSIT_STATUSES),
    )
    return list(db.session.scalars(query))


def erase_order_address(order_id: uuid.UUID) -> None:
    order = lock_order(order_id)
    if order.status == OrderStatus.PAID:
        # It can no longer be shipped, so it is refunded.
        apply_event(order, OrderEventType.CANCELLED)
    clear_address(order)


def delete_orders_past_retention() -> None:
    """Keep an order while it is in transit, its payment can change or its refund is owed."""
    cutoff = get_utc_now() - timedelta(days=current_app.config["ORDER_RETENTION_DAYS"])
    is_unsettled = Payment.next_check_at.is_not(None) | Payment.refund.has(
        Refund.status != RefundStatus.SUCCEEDED
    )
    db.session.execute(
        sa.delete(Order).where(
            Order.user_id.is_(None),
            Order.created_at < cutoff,
            Order.address_expires_at.is_(None),
            ~Order.payments.any(is_unsettled),
        )
    )
