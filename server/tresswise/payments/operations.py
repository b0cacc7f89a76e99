import uuid

import sqlalchemy as sa

from tresswise.database import db, get_utc_now
from tresswise.errors import ApiError
from tresswise.jobs import enqueue_after_commit
from tresswise.payments.gateway import PaymentGateway, RefundStatus
from tresswise.payments.models import Payment, Refund
from tresswise.payments.refunds import lock_refund
from tresswise.payments.tasks import submit_due_refunds
from tresswise.services import get_services


def require_payment_gateway() -> PaymentGateway:
    gateway = get_services().payment_gateway
    if gateway is None:
        raise ApiError(503, "checkout_unavailable", "Checkout is unavailable at the moment.")
    return gateway


def request_refund(payment: Payment, amount_minor: int, currency: str) -> None:
    """The caller holds the order's lock."""
    db.session.add(Refund(payment=payment, amount_minor=amount_minor, currency=currency))
    enqueue_after_commit(submit_due_refunds)


def schedule_refund_check(reference: str) -> None:
    db.session.execute(
        sa.update(Refund).where(Refund.reference == reference).values(next_attempt_at=get_utc_now())
    )
    enqueue_after_commit(submit_due_refunds)


def retry_failed_refund(refund_id: uuid.UUID) -> Refund:
    refund = lock_refund(refund_id)
    if refund.status != RefundStatus.FAILED:
        raise ApiError(409, "refund_not_failed", "This refund is already under way or complete.")
    refund.status = RefundStatus.PENDING
    refund.attempt_count = 0
    refund.failure_count = 0
    refund.next_attempt_at = get_utc_now()
    enqueue_after_commit(submit_due_refunds)
    return refund
