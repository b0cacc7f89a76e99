from datetime import timedelta

import httpx
import pytest
import sqlalchemy as sa

from tests.support import shop
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.payments.models import Refund
from tresswise.payments.operations import retry_failed_refund
from tresswise.payments.refunds import MAX_FAILURE_COUNT
from tresswise.payments.tasks import submit_due_refunds


@pytest.fixture
def order(client, processor, product, clock):
    return shop.create_paid_order(client, processor, product)


def cancel_order(client, order):
    assert client.post(f"/orders/{order['id']}/cancel").status_code == 200


def list_refund_statuses(client, order):
    return [refund["status"] for refund in shop.fetch_order(client, order)["refunds"]]


def run_refund_sweeps(clock, count):
    for _ in range(count):
        clock.shift(timedelta(hours=1, minutes=1))
        submit_due_refunds()


def set_payment_status(processor, status):
    processor.force_payment(processor.charges[0]["payment_link"]["link"], status=status)


def test_refund_is_announced_once(client, services, processor, order, clock):
    cancel_order(client, order)
    processor.deliver_webhooks()
    run_refund_sweeps(clock, 2)

    subjects = [email.subject for email in services.mailer.sent_emails]
    assert subjects.count(f"Your order {order['number']} has been refunded") == 1


def test_refund_survives_a_long_processor_outage(client, processor, order, clock):
    processor.is_available = False
    cancel_order(client, order)
    run_refund_sweeps(clock, 10)
    assert list_refund_statuses(client, order) == ["pending"]

    processor.is_available = True
    run_refund_sweeps(clock, 1)

    assert (list_refund_statuses(client, order), len(processor.refunds)) == (["succeeded"], 1)


def test_refund_whose_reply_was_lost_is_not_sent_twice(client, processor, order, clock):
    def lose_refund_reply(request):
        if request.method == "POST":
            raise httpx.ReadTimeout("The reply was lost")

    processor.before_reply = lose_refund_reply
    cancel_order(client, order)

    run_refund_sweeps(clock, 1)

    assert (list_refund_statuses(client, order), len(processor.refunds)) == (["succeeded"], 1)


def test_refund_survives_a_lost_job(client, processor, order, stopped_worker):
    cancel_order(client, order)
    assert processor.refunds == []

    submit_due_refunds()

    assert list_refund_statuses(client, order) == ["succeeded"]


def get_failed_refund():
    return db.session.scalars(sa.select(Refund).filter_by(status="failed")).one()


def test_refund_that_the_processor_keeps_refusing_goes_to_editors(client, processor, order, clock):
    set_payment_status(processor, "review")
    cancel_order(client, order)

    run_refund_sweeps(clock, MAX_FAILURE_COUNT)

    refund = get_failed_refund()
    assert (refund.payment.order.number, refund.error_code) == (order["number"], "IR_14")


def test_editor_can_retry_a_failed_refund(client, processor, order, clock):
    set_payment_status(processor, "review")
    cancel_order(client, order)
    run_refund_sweeps(clock, MAX_FAILURE_COUNT)
    set_payment_status(processor, "succeeded")

    retry_failed_refund(get_failed_refund().id)
    db.session.commit()

    assert list_refund_statuses(client, order) == ["succeeded"]


def test_completed_refund_cannot_be_retried(client, order):
    cancel_order(client, order)
    (refund,) = shop.fetch_order(client, order)["refunds"]

    with pytest.raises(ApiError, match="already under way or complete"):
        retry_failed_refund(refund["id"])
