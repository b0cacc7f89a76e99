"""These rows hold no personal data, so they stay unchanged when an order is anonymized."""

import secrets
import uuid
from datetime import datetime
from typing import TYPE_CHECKING

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tresswise.database import CreatedAtMixin, IdMixin, Model, get_utc_now
from tresswise.payments.gateway import PaymentStatus, RefundStatus

if TYPE_CHECKING:
    from tresswise.orders.models import Order

# With its prefix, a reference has the 30 characters that Hyperswitch's replies declare.
REFERENCE_BYTE_COUNT = 13


def create_payment_reference() -> str:
    return f"pay_{secrets.token_hex(REFERENCE_BYTE_COUNT)}"


def create_refund_reference() -> str:
    return f"ref_{secrets.token_hex(REFERENCE_BYTE_COUNT)}"


class Payment(IdMixin, CreatedAtMixin, Model):
    """One payment at the processor. It is committed before the processor hears of it."""

    __tablename__ = "payments"
    __table_args__ = (
        sa.Index(None, "next_check_at", postgresql_where=sa.text("next_check_at IS NOT NULL")),
    )

    order_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("orders.id", ondelete="CASCADE"), index=True
    )
    reference: Mapped[str] = mapped_column(unique=True, default=create_payment_reference)
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.OPEN)
    # Set on at most one payment of an order: the one whose page the shopper was given.
    page_url: Mapped[str | None]
    # When reconciliation next asks the processor. Null once the status cannot change.
    next_check_at: Mapped[datetime | None]

    order: Mapped["Order"] = relationship(back_populates="payments")
    refund: Mapped["Refund | None"] = relationship(back_populates="payment", passive_deletes="all")


class PaymentEvent(IdMixin, CreatedAtMixin, Model):
    """A change of a payment's status, as the processor reported it."""

    __tablename__ = "payment_events"

    payment_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("payments.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[PaymentStatus]
    amount_minor: Mapped[int] = mapped_column(sa.BigInteger)
    currency: Mapped[str]


class Refund(IdMixin, CreatedAtMixin, Model):
    """Money owed to a shopper. It is committed with the change that caused it."""

    __tablename__ = "refunds"
    __table_args__ = (sa.Index(None, "status", "next_attempt_at"),)

    payment_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("payments.id", ondelete="CASCADE"), unique=True
    )
    amount_minor: Mapped[int] = mapped_column(sa.BigInteger)
    currency: Mapped[str]
    status: Mapped[RefundStatus] = mapped_column(default=RefundStatus.PENDING)
    # The idempotency key at the processor. It changes only after the processor reports a failure.
    reference: Mapped[str] = mapped_column(unique=True, default=create_refund_reference)
    attempt_count: Mapped[int] = mapped_column(default=0)
    failure_count: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[str | None]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    payment: Mapped[Payment] = relationship(back_populates="refund")
