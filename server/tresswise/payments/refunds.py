"""Records what the processor answered about a refund."""

import logging
import uuid
from datetime import timedelta

import sqlalchemy as sa

from tresswise.database import db, get_utc_now
from tresswise.orders.locks import lock_order
from tresswise.orders.notifications import announce_refund
from tresswise.payments.gateway import RefundState, RefundStatus
from tresswise.payments.models import Refund, create_refund_reference

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 60
MAX_FAILURE_COUNT = 3


def claim_next_due_refund() -> Refund | None:
    """Schedule the next attempt before making this one, so that a crash only delays the refund."""
    refund = db.session.scalar(
        sa.select(Refund)
        .where(Refund.status == RefundStatus.PENDING, Refund.next_attempt_at <= get_utc_now())
        .order_by(Refund.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if refund:
        delay_minutes = min(2**refund.attempt_count, MAX_RETRY_DELAY_MINUTES)
        refund.attempt_count += 1
        refund.next_attempt_at = get_utc_now() + timedelta(minutes=delay_minutes)
    return refund


def lock_refund(refund_id: uuid.UUID) -> Refund:
    lock_order(db.session.get_one(Refund, refund_id).payment.order_id)
    return db.session.get_one(Refund, refund_id, with_for_update=True, populate_existing=True)


def record_refund_state(refund_id: uuid.UUID, reference: str, state: RefundState) -> None:
    """Apply the answer for `reference`, unless another worker has applied it already."""
    refund = lock_refund(refund_id)
    if refund.status != RefundStatus.PENDING or refund.reference != reference:
        return

    if state.status == RefundStatus.SUCCEEDED:
        refund.status = RefundStatus.SUCCEEDED
        announce_refund(refund)
    elif state.status == RefundStatus.FAILED:
        refund.failure_count += 1
        refund.error_code = state.error_code
        refund.reference = create_refund_reference()
        if refund.failure_count >= MAX_FAILURE_COUNT:
            refund.status = RefundStatus.FAILED
            logger.error("Refund %s needs an editor: error code %s", refund.id, state.error_code)
