import logging

import sqlalchemy as sa
from flask import request

from tresswise.api import Blueprint
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.orders.settlement import settle_payment
from tresswise.payments.gateway import GatewayError, InvalidWebhookError
from tresswise.payments.models import Payment
from tresswise.payments.operations import require_payment_gateway, schedule_refund_check
from tresswise.rate_limits import limiter

logger = logging.getLogger(__name__)

blueprint = Blueprint("payments", __name__, url_prefix="/payments")


@blueprint.post("/webhook")
# The rate limiter counts in Redis, and a payment must be recorded while Redis is down.
@limiter.exempt
@blueprint.response(204)
def receive_webhook() -> None:
    """Receive the processor's signed notice that a payment or refund has changed.

    The notice only names the record. Its state is fetched from the processor, so a repeated or
    reordered notice is harmless.
    """
    gateway = require_payment_gateway()
    try:
        subject = gateway.verify_webhook(request.get_data(), request.headers)
    except InvalidWebhookError as error:
        logger.warning("Webhook refused: %s", error)
        raise ApiError(400, "invalid_webhook", "The webhook could not be verified.") from None

    if subject and subject.kind == "refund":
        schedule_refund_check(subject.reference)
    elif subject:
        settle_notified_payment(subject.reference)
    db.session.commit()


def settle_notified_payment(reference: str) -> None:
    payment = db.session.scalar(sa.select(Payment).where(Payment.reference == reference))
    if payment is None:
        logger.warning("Webhook ignored: payment %s was not created by this store", reference)
        return
    try:
        settle_payment(payment)
    except GatewayError as error:
        # The processor sends the webhook again, and reconciliation checks the payment anyway.
        logger.warning("Webhook for %s deferred: %s", reference, error)
        raise ApiError.from_status(503) from None
