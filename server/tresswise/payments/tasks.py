import logging
from datetime import timedelta

from tresswise.database import db
from tresswise.jobs import periodic_task
from tresswise.payments.gateway import GatewayError
from tresswise.payments.refunds import claim_next_due_refund, record_refund_state
from tresswise.services import get_services

logger = logging.getLogger(__name__)


@periodic_task(timedelta(minutes=1))
def submit_due_refunds() -> None:
    gateway = get_services().payment_gateway
    while gateway and (refund := claim_next_due_refund()):
        reference, payment_reference = refund.reference, refund.payment.reference
        db.session.commit()
        try:
            state = gateway.submit_refund(reference, payment_reference, refund.amount_minor)
        except GatewayError as error:
            logger.warning("Attempt %d of refund %s: %s", refund.attempt_count, refund.id, error)
            return
        record_refund_state(refund.id, reference, state)
        db.session.commit()
