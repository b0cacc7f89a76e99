"""What shoppers and editors do with an existing order."""

import uuid

import sqlalchemy as sa
from sqlalchemy.orm import selectinload

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.errors import ApiError, InvalidFieldsError, NotFoundError
from tresswise.jobs import enqueue_after_commit
from tresswise.orders.locks import lock_order
from tresswise.orders.models import Order, OrderEventType, OrderItem, OrderStatus
from tresswise.orders.state_machine import apply_event, validate_event
from tresswise.orders.tasks import reconcile_payments
from tresswise.payments.models import Payment
from tresswise.products.models import Product

MAX_TRACKING_NUMBER_LENGTH = 100


def select_owned_orders(user: User) -> sa.Select[tuple[Order]]:
    return (
        sa.select(Order)
        .where(Order.user_id == user.id)
        .options(
            selectinload(Order.items).joinedload(OrderItem.product).joinedload(Product.image),
            selectinload(Order.events),
            selectinload(Order.payments).joinedload(Payment.refund),
        )
        .execution_options(populate_existing=True)
    )


def get_owned_order(user: User, order_id: uuid.UUID) -> Order:
    order = db.session.scalar(select_owned_orders(user).where(Order.id == order_id))
    if order is None:
        raise NotFoundError
    return order


def list_orders(user: User, *, before_serial_number: int | None, limit: int) -> list[Order]:
    query = select_owned_orders(user).order_by(Order.serial_number.desc()).limit(limit)
    if before_serial_number is not None:
        query = query.where(Order.serial_number < before_serial_number)
    return list(db.session.scalars(query))


def cancel_order(order_id: uuid.UUID) -> None:
    """Cancel for the shopper. Repeating the request changes nothing."""
    order = lock_order(order_id)
    if order.status == OrderStatus.CANCELLED:
        return
    if order.status == OrderStatus.PAID and not order.can_cancel:
        raise ApiError(
            409, "cancellation_closed", "Orders can only be cancelled within an hour of payment."
        )
    apply_event(order, OrderEventType.CANCELLED)
    enqueue_after_commit(reconcile_payments)


def mark_order_shipped(order_id: uuid.UUID, tracking_number: str) -> Order:
    tracking_number = tracking_number.strip()
    if not 0 < len(tracking_number) <= MAX_TRACKING_NUMBER_LENGTH:
        raise InvalidFieldsError(
            {"trackingNumber": [f"Use 1 to {MAX_TRACKING_NUMBER_LENGTH} characters."]}
        )
    order = lock_order(order_id)
    validate_event(order, OrderEventType.SHIPPED)
    order.tracking_number = tracking_number
    apply_event(order, OrderEventType.SHIPPED)
    return order


def mark_order_delivered(order_id: uuid.UUID) -> Order:
    order = lock_order(order_id)
    apply_event(order, OrderEventType.DELIVERED)
    return order
