"""What the store needs from a card processor."""

import enum
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal, Protocol

from werkzeug.datastructures import Headers


class PaymentStatus(enum.StrEnum):
    # The shopper has not paid yet.
    OPEN = "open"
    # Submitted to the bank, with no result yet.
    PROCESSING = "processing"
    SUCCEEDED = "succeeded"
    # A processor may let the shopper try again, so a declined payment can still succeed.
    DECLINED = "declined"
    # Cancelled or expired at the processor.
    VOIDED = "voided"


class RefundStatus(enum.StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


@dataclass(frozen=True)
class PaymentRequest:
    reference: str
    amount_minor: int
    currency: str
    description: str
    return_url: str
    lifetime: timedelta


@dataclass(frozen=True)
class PaymentState:
    """The processor's record. For a succeeded payment, `amount_minor` is the amount taken."""

    status: PaymentStatus
    amount_minor: int
    currency: str


@dataclass(frozen=True)
class RefundState:
    status: RefundStatus
    error_code: str | None = None


@dataclass(frozen=True)
class WebhookSubject:
    kind: Literal["payment", "refund"]
    reference: str


class GatewayError(Exception):
    """The processor gave no usable answer. The request may or may not have taken effect."""


class InvalidWebhookError(Exception):
    """The webhook's signature is wrong, or its body is malformed."""


class PaymentGateway(Protocol):
    """Every method except `verify_webhook` can raise GatewayError."""

    def create_payment(self, request: PaymentRequest) -> str:
        """Return the URL of the page on which the shopper pays."""

    def fetch_payment(self, reference: str) -> PaymentState | None:
        """Return None when the processor has no such payment."""

    def void_payment(self, reference: str) -> None:
        """Close the payment page. Has no effect on a payment that can no longer be voided."""

    def submit_refund(
        self, reference: str, payment_reference: str, amount_minor: int
    ) -> RefundState:
        """Create the refund unless `reference` exists, and return its current state."""

    def verify_webhook(self, body: bytes, headers: Headers) -> WebhookSubject | None:
        """Return what changed, or None for other topics. Raises InvalidWebhookError."""
