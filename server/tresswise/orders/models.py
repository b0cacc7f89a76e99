import enum
import uuid
from datetime import datetime, timedelta
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tresswise.accounts.models import User
from tresswise.addresses.postal_address import PostalAddress
from tresswise.database import CreatedAtMixin, IdMixin, Model, get_utc_now
from tresswise.payments.gateway import PaymentStatus
from tresswise.payments.models import Payment, Refund
from tresswise.products.models import Product

PAYMENT_PERIOD = timedelta(minutes=30)
CANCELLATION_PERIOD = timedelta(hours=1)


class OrderStatus(enum.StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"
    FAILED = "failed"


class OrderEventType(enum.StrEnum):
    PLACED = "placed"
    PAYMENT_SUCCEEDED = "payment_succeeded"
    PAYMENT_DECLINED = "payment_declined"
    PAYMENT_MISMATCHED = "payment_mismatched"
    EXPIRED = "expired"
    CANCELLED = "cancelled"
    REPLACED = "replaced"
    SHIPPED = "shipped"
    DELIVERED = "delivered"


class Order(IdMixin, CreatedAtMixin, Model):
    """Only `state_machine.apply_event` changes `status`.

    The personal columns are `user_id`, `address_values`, `tracking_number` and
    `idempotency_key`. Anonymization sets them to null.
    """

    __tablename__ = "orders"
    __table_args__ = (
        sa.UniqueConstraint("user_id", "idempotency_key"),
        sa.Index(None, "user_id", "serial_number"),
        sa.Index(None, "status", "created_at"),
        sa.Index(
            "uq_orders_one_unpaid_per_user",
            "user_id",
            unique=True,
            postgresql_where=sa.text("status = 'pending_payment'"),
        ),
    )

    serial_number: Mapped[int] = mapped_column(sa.BigInteger, sa.Identity(start=10001), unique=True)
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("users.id", ondelete="SET NULL")
    )
    idempotency_key: Mapped[uuid.UUID | None]
    status: Mapped[OrderStatus]
    # The fields of a PostalAddress. `country` outlives them, for tax records.
    address_values: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    country: Mapped[str]
    # Set while the order of a deleted account is in transit: when its address must be erased.
    address_expires_at: Mapped[datetime | None] = mapped_column(index=True)
    shipping_minor: Mapped[int] = mapped_column(sa.BigInteger)
    total_minor: Mapped[int] = mapped_column(sa.BigInteger)
    currency: Mapped[str]
    paid_at: Mapped[datetime | None]
    # The reference of the payment that paid for the order.
    payment_ref: Mapped[str | None]
    tracking_number: Mapped[str | None]

    user: Mapped[User | None] = relationship()
    items: Mapped[list["OrderItem"]] = relationship(
        order_by="OrderItem.line_index", cascade="all, delete-orphan", passive_deletes=True
    )
    events: Mapped[list["OrderEvent"]] = relationship(
        order_by="OrderEvent.event_index", cascade="all, delete-orphan", passive_deletes=True
    )
    payments: Mapped[list[Payment]] = relationship(
        back_populates="order", order_by=Payment.created_at, passive_deletes="all"
    )

    @property
    def number(self) -> str:
        return f"TW-{self.serial_number}"

    @property
    def address(self) -> PostalAddress | None:
        return PostalAddress(**self.address_values) if self.address_values else None

    @property
    def subtotal_minor(self) -> int:
        return self.total_minor - self.shipping_minor

    @property
    def quantities_by_product_id(self) -> dict[uuid.UUID, int]:
        return {item.product_id: item.quantity for item in self.items}

    @property
    def expires_at(self) -> datetime:
        return self.created_at + PAYMENT_PERIOD

    @property
    def cancellable_until(self) -> datetime | None:
        if self.status == OrderStatus.PAID and self.paid_at:
            return self.paid_at + CANCELLATION_PERIOD
        return None

    @property
    def can_cancel(self) -> bool:
        if self.cancellable_until:
            return get_utc_now() <= self.cancellable_until
        return self.status == OrderStatus.PENDING_PAYMENT

    @property
    def issued_payment(self) -> Payment | None:
        """The payment whose page the shopper was given."""
        return next((payment for payment in self.payments if payment.page_url), None)

    @property
    def is_payment_processing(self) -> bool:
        return any(payment.status == PaymentStatus.PROCESSING for payment in self.payments)

    @property
    def refunds(self) -> list[Refund]:
        return [payment.refund for payment in self.payments if payment.refund]


class OrderItem(Model):
    """A line as it was sold: later edits of the product change none of its columns."""

    __tablename__ = "order_items"

    order_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("orders.id", ondelete="CASCADE"), primary_key=True
    )
    line_index: Mapped[int] = mapped_column(primary_key=True)
    product_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("products.id"), index=True)
    name: Mapped[str]
    brand: Mapped[str]
    quantity: Mapped[int]
    price_minor: Mapped[int]

    product: Mapped[Product] = relationship()

    @property
    def total_minor(self) -> int:
        return self.price_minor * self.quantity


class OrderEvent(CreatedAtMixin, Model):
    """One transition. `status` is the order's status after it."""

    __tablename__ = "order_events"

    order_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("orders.id", ondelete="CASCADE"), primary_key=True
    )
    event_index: Mapped[int] = mapped_column(primary_key=True)
    type: Mapped[OrderEventType]
    status: Mapped[OrderStatus]
